import { appendAnswer, hasAnswer, isAnswerTooShort } from "./answers";

it("appends an answer as its own paragraph", () => {
  expect(appendAnswer("The arm folds.\n", " The spring is steel. ")).toBe(
    "The arm folds.\n\nThe spring is steel.",
  );
});

it("does not append the same answer twice", () => {
  const description = "The arm folds.\n\nThe spring is steel.";

  expect(appendAnswer(description, "The spring is steel.")).toBe(description);
});

it("does not treat part of a paragraph as an added answer", () => {
  expect(hasAnswer("The spring is steel or bronze.", "The spring is steel")).toBe(false);
});

it("does not treat a blank line as an added answer", () => {
  expect(hasAnswer("The arm folds.\n\nIt locks.", "")).toBe(false);
});

it.each([
  ["3 degrees", "en", true],
  ["The taper is 3 degrees.", "en", false],
  ["是的", "zh-Hans", true],
  ["套筒由铝制成。", "zh-Hans", false],
] as const)("reports whether %s (%s) is too short: %s", (answer, language, expected) => {
  expect(isAnswerTooShort(answer, language)).toBe(expected);
});
