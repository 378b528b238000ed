import { LANGUAGES, selectLanguage } from "./languages";
import { resources } from "./resources";

function flattenStrings(value: unknown, key = ""): [string, string][] {
  if (typeof value === "string") return [[key, value]];
  return Object.entries(value as object).flatMap(([name, child]) =>
    flattenStrings(child, `${key}.${name}`),
  );
}

/** Only English has a singular form. */
function listStrings(language: keyof typeof resources) {
  return flattenStrings(resources[language].translation).filter(([key]) => !key.endsWith("_one"));
}

function getPlaceholdersByKey(language: keyof typeof resources) {
  return Object.fromEntries(
    listStrings(language).map(([key, text]) => [key, new Set(text.match(/\{\{\w+/g))]),
  );
}

it.each(LANGUAGES.slice(1))("has the English keys and placeholders in %s", (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
});

it.each([
  [["ko-KR"], "ko"],
  [["zh-CN"], "zh-Hans"],
  [["zh-HK"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["zh-Hant-US"], "zh-Hant"],
  [["de-DE", "ja-JP"], "ja"],
  [["de-DE"], "en"],
])("selects for the device locales %s the language %s", (tags, expected) => {
  const locales = tags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.slice(0, 2),
  }));

  expect(selectLanguage(locales)).toBe(expected);
});
