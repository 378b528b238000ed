import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

/** Every variant but light and dark captures only the tests tagged @main. */
const MAIN_SCREEN_VARIANTS = {
  small: { viewport: { width: 320, height: 640 } },
  "tablet-portrait": { viewport: { width: 820, height: 1180 } },
  "tablet-landscape": { viewport: { width: 1180, height: 820 } },
  "zh-Hans": { locale: "zh-CN" },
  "zh-Hant": { locale: "zh-TW" },
  ko: { locale: "ko-KR" },
  ja: { locale: "ja-JP" },
};

export default defineConfig(baseConfig, {
  testDir: "screenshots",
  testIgnore: [],
  timeout: 300_000,
  projects: [
    { name: "light" },
    { name: "dark", use: { colorScheme: "dark" } },
    ...Object.entries(MAIN_SCREEN_VARIANTS).map(([name, use]) => ({ name, use, grep: /@main/ })),
  ],
});
