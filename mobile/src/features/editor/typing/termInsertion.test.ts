import { buildDraftDocument } from "@testing/documents";

import { insertTerm, listBlockTerms, rankTerms } from "./termInsertion";

it.each([
  ["en", "wherein|.", "the boom", "wherein the boom|."],
  ["en", "wherein |slides", "the boom", "wherein the boom| slides"],
  ["en", "The bo|", "the boom", "The boom|"],
  ["en", "against|", "the boom", "against the boom|"],
  ["ko", "있어서,|은", "상기 붐", "있어서, 상기 붐|은"],
  ["ja", "、前記|は", "前記ブーム", "、前記ブーム|は"],
  ["zh-Hans", "位于|。", "所述臂杆", "位于所述臂杆|。"],
] as const)("inserts a term at the caret in %s: %s", (language, input, term, expected) => {
  const start = input.indexOf("|");

  const { text, caret } = insertTerm(input.replace("|", ""), { start, end: start }, term, language);

  expect(`${text.slice(0, caret)}|${text.slice(caret)}`).toBe(expected);
});

it("ranks first the term that is being typed", () => {
  expect(rankTerms(["the boom", "the sleeve"], "wherein the sl")).toEqual([
    "the sleeve",
    "the boom",
  ]);
});

it("offers a claim its most cited term first", () => {
  const document = buildDraftDocument({
    claims: ["An arm.", "The arm of claim 1, on the sleeve."],
  });

  expect(listBlockTerms(document, "claim-2")).toEqual(["the sleeve", "the boom"]);
});

it("offers a paragraph each part with its numeral", () => {
  expect(listBlockTerms(buildDraftDocument(), "paragraph-1")).toEqual(["sleeve 120"]);
});
