import { splitClaimLines } from "./claimLines";

it("drops blank lines and typed indentation", () => {
  const lines = splitClaimLines("An arm comprising:\r\n\n  a boom;\n\u3000a sleeve.", []);

  expect(lines.map((line) => line.text)).toEqual(["An arm comprising:", "a boom;", "a sleeve."]);
});

it("makes a mark relative to its line", () => {
  const lines = splitClaimLines("An arm:\n  the boom.", [{ start: 10, end: 18, tone: "accent" }]);

  expect(lines.map((line) => line.marks)).toEqual([[], [{ start: 0, end: 8, tone: "accent" }]]);
});

it("splits a mark that spans a line break", () => {
  const lines = splitClaimLines("a boom\na sleeve", [{ start: 2, end: 8 }]);

  expect(lines.map((line) => line.marks)).toEqual([[{ start: 2, end: 6 }], [{ start: 0, end: 1 }]]);
});
