import type { Schemas } from "@/core/api";
import type { Language } from "@/core/i18n";

export type Office = Schemas["Office"];

export const OFFICES = ["US", "EP", "CN", "TW", "KR", "JP"] as const satisfies Office[];

/** The office that a form preselects for each interface language. */
export const DEFAULT_OFFICES: Record<Language, Office> = {
  en: "US",
  "zh-Hans": "CN",
  "zh-Hant": "TW",
  ko: "KR",
  ja: "JP",
};
