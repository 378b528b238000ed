import { listFakePlans } from "./prices";

it.each([
  ["US", "en-US", "$9.99"],
  ["CN", "zh-CN", "¥68"],
  ["TW", "en-TW", "NT$320"],
  ["KR", "ko-KR", "₩14,000"],
  ["JP", "ja-JP", "￥1,500"],
])("prices the fake plans in the currency of %s", (regionCode, languageTag, expectedPrice) => {
  expect(listFakePlans(regionCode, languageTag)[0]?.formattedPrice).toBe(expectedPrice);
});
