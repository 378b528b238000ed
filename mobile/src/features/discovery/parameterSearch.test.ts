import { searchParameters } from "./parameterSearch";

const PARAMETERS = [
  { number: 14, name: "Strength", explanation: "How well it resists breaking." },
  { number: 21, name: "Power", explanation: "How quickly energy is delivered." },
  { number: 22, name: "Loss of energy", explanation: "Energy wasted as heat." },
];

function searchNumbers(search: string) {
  return searchParameters(PARAMETERS, search).map(({ number }) => number);
}

it("lists every parameter for a blank search", () => {
  expect(searchNumbers(" ")).toEqual([14, 21, 22]);
});

it("ranks a match in the name above a match in the explanation", () => {
  expect(searchNumbers("ENERGY")).toEqual([22, 21]);
});

it("requires every word, in any order", () => {
  expect(searchNumbers("heat energy")).toEqual([22]);
});

it("finds a number typed in full-width digits", () => {
  expect(searchNumbers("１４")).toEqual([14]);
});
