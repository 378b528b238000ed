import { joinLines } from "./text";

it.each([
  ["a hinge; and\na sleeve", "a hinge; and a sleeve"],
  ["힌지; 및\n슬리브", "힌지; 및 슬리브"],
  ["铰链；以及\n套筒", "铰链；以及套筒"],
  ["ヒンジと、\nスリーブ", "ヒンジと、スリーブ"],
])("joins the lines of %j as %j", (text, expected) => {
  expect(joinLines(text)).toBe(expected);
});
