import { splitIntoParts } from "./textParts";

it("gives empty text one part to type in", () => {
  expect(splitIntoParts("")).toEqual([""]);
});

it("splits long text after a paragraph", () => {
  const paragraph = `${"word ".repeat(800)}\n`;

  expect(splitIntoParts(paragraph.repeat(3))).toEqual([paragraph, paragraph, paragraph]);
});

it("never splits a surrogate pair", () => {
  expect(splitIntoParts(`a${"𠮷".repeat(3000)}`)).toEqual([`a${"𠮷".repeat(2999)}`, "𠮷"]);
});
