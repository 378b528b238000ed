import type { Locale } from "expo-localization";

import type { Schemas } from "@/core/api";

export type Language = Schemas["Language"];

/** Each name is in its own script, so a user can find theirs from any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  ko: "한국어",
  ja: "日本語",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)/;

/** Returns the first supported language among the device's locales, or English. */
export function selectLanguage(locales: Pick<Locale, "languageCode" | "languageTag">[]): Language {
  for (const { languageCode, languageTag } of locales) {
    if (languageCode === "zh") {
      return TRADITIONAL_CHINESE_TAG.test(languageTag) ? "zh-Hant" : "zh-Hans";
    }
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return "en";
}
