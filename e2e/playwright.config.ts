import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const APP_PORT = 8091;

/** Without either, Playwright uses the browser from `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, "chromium")).find(existsSync)
  );
}

export default defineConfig({
  testIgnore: ["screenshots/**", "benchmarks/**"],
  outputDir: "../test-results",
  globalSetup: "./support/buildBundle.ts",
  reporter: "list",
  workers: 2,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  webServer: {
    command: `npx expo start dev --no-dev --port ${APP_PORT}`,
    cwd: "../mobile",
    port: APP_PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
    env: { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});
