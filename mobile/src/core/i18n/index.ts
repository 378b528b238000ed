// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18n from "i18next";
import { initReactI18next } from "react-i18next";

import { usePreferences } from "@/core/storage/preferences";

import { type Language, selectLanguage } from "./languages";
import { resources } from "./resources";

const deviceLanguage = selectLanguage(getLocales());

void i18n.use(initReactI18next).init({
  resources,
  lng: deviceLanguage,
  fallbackLng: "en",
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => void i18n.changeLanguage(language ?? deviceLanguage));

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language ?? deviceLanguage);
}

export function setLanguage(language: Language): void {
  usePreferences.setState({ language });
}

export { i18n };
export { type Language, LANGUAGE_NAMES, LANGUAGES } from "./languages";
