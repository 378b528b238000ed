import { buildRedline } from "./redline";

const PART_FORMATS = { unchanged: "$", removed: "[-$]", added: "[+$]" };

it.each([
  ["en", "a short pin.", "a shorter pin.", "a [-short][+shorter] pin."],
  ["en", "a short pin here", "a long rod here", "a [-short pin][+long rod] here"],
  ["en", "", "A pin.", "[+A pin.]"],
  ["ko", "상기 슬리브는 붐에", "상기 슬리브가 붐에", "상기 [-슬리브는][+슬리브가] 붐에"],
  ["zh-Hans", "所述套筒滑动", "所述套管滑动", "所述套[-筒][+管]滑动"],
  ["ja", "𠮷のピン", "𠮟のピン", "[-𠮷][+𠮟]のピン"],
] as const)("compares in %s: %j with %j", (language, oldText, newText, expected) => {
  const parts = buildRedline(oldText, newText, language);

  expect(parts.map(({ kind, text }) => PART_FORMATS[kind].replace("$", text)).join("")).toBe(
    expected,
  );
});

it("shows two unrelated long texts as one replacement", () => {
  const parts = buildRedline("甲".repeat(20_000), "乙".repeat(20_000), "zh-Hans");

  expect(parts.map(({ kind }) => kind)).toEqual(["removed", "added"]);
});
