import { buildFinding } from "@testing/documents";

import type { Finding } from "@/core/api/documents";

import { buildFindingMarks, buildFindingQuote } from "./marks";

function buildExcerptFinding(text: string, excerpt: string): Finding {
  const start = text.indexOf(excerpt);
  const span = { start, end: start + excerpt.length };
  return buildFinding({ span, excerpt });
}

it.each([
  [
    "The folding arm of claim 1, wherein the spring urges the sleeve toward the hinge.",
    "…claim 1, wherein the spring urges the sleeve…",
  ],
  ["On the spring.", "On the spring."],
  [
    `${"𠮷".repeat(20)}、the spring、${"𠮷".repeat(20)}`,
    `…${"𠮷".repeat(8)}、the spring、${"𠮷".repeat(8)}…`,
  ],
])("quotes whole words and characters around the excerpt of %j", (text, expected) => {
  expect(buildFindingQuote(buildExcerptFinding(text, "the spring"), text).text).toBe(expected);
});

it("quotes only the excerpt without the block's text", () => {
  const finding = buildExcerptFinding("The folding arm of claim 1, with the spring.", "the spring");

  expect(buildFindingQuote(finding).text).toBe("the spring");
});

it("puts the marks of errors before those of warnings", () => {
  const span = { start: 0, end: 1 };

  const marks = buildFindingMarks([
    { span, severity: "warning" },
    { span, severity: "error" },
  ]);

  expect(marks.map(({ tone }) => tone)).toEqual(["accent", "warning"]);
});
