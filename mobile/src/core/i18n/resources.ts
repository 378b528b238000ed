import en from "./locales/en";
import ja from "./locales/ja";
import ko from "./locales/ko";
import zhHans from "./locales/zh-Hans";
import zhHant from "./locales/zh-Hant";

export const resources = {
  en: { translation: en },
  "zh-Hans": { translation: zhHans },
  "zh-Hant": { translation: zhHant },
  ko: { translation: ko },
  ja: { translation: ja },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
