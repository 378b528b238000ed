import {
  createHistory,
  findChangeEnd,
  recordKeystroke,
  redoStep,
  type TextHistory,
  undoStep,
} from "./textHistory";

function typeTexts(texts: string[], intervalMs = 100): TextHistory {
  return texts.reduce(
    (history, text, index) => recordKeystroke(history, text, index * intervalMs),
    createHistory(""),
  );
}

it("undoes one word at a time", () => {
  expect(undoStep(typeTexts(["a", "a ", "a p", "a pi", "a pin"])).text).toBe("a ");
});

it("starts a step after a pause", () => {
  expect(undoStep(typeTexts(["套", "套筒"], 2_000)).text).toBe("套");
});

it("undoes a deletion apart from the typing before it", () => {
  expect(undoStep(typeTexts(["p", "pi", "pin", "pi", "p"])).text).toBe("pin");
});

it("redoes an undone step", () => {
  expect(redoStep(undoStep(typeTexts(["pin"]))).text).toBe("pin");
});

it("drops the redo steps when typing resumes", () => {
  expect(recordKeystroke(undoStep(typeTexts(["pin"])), "r", 100).future).toEqual([]);
});

it.each([
  ["a pin.", "a long pin.", 7],
  ["a long pin.", "a pin.", 2],
  ["bo.", "boo.", 3],
])("puts the caret after the change from %j to %j", (previousText, text, expected) => {
  expect(findChangeEnd(previousText, text)).toBe(expected);
});
