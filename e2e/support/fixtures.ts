import { test as base } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import { API_BASE_URL_KEY, SESSION_KEY } from "../../mobile/dev/browser/storageKeys";
import { resources } from "../../mobile/src/core/i18n/resources";
import { Account, type Schemas } from "./account";
import { startApiServer } from "./apiServer";

const LANGUAGE_BY_LOCALE: Record<string, Schemas["Language"]> = {
  "en-US": "en",
  "zh-CN": "zh-Hans",
  "zh-TW": "zh-Hant",
  "ko-KR": "ko",
  "ja-JP": "ja",
};

interface Fixtures {
  /** The interface language, from the browser's locale. */
  language: Schemas["Language"];
  /** The app's strings in that language. */
  t: TFunction;
  /** A new user with the starter credits. The page opens signed in as this user. */
  account: Account;
  /** The sample invention in the interface language, and a 12-claim drafting input for it. */
  sample: {
    title: string;
    description: string;
    problemStatement: string;
    draftingInput: Schemas["DraftingInput"];
  };
  /** Makes the API unreachable for the page, which can still load the app itself. */
  setOffline: (isOffline: boolean) => Promise<void>;
}

export const test = base.extend<Fixtures, { apiUrl: string }>({
  apiUrl: [
    // Playwright reads a fixture's dependencies from this pattern, so it cannot be omitted.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  context: async ({ context, apiUrl }, provide) => {
    await context.addInitScript(
      ([key, url]) => localStorage.setItem(key, url),
      [API_BASE_URL_KEY, apiUrl],
    );
    // Metro's sockets would reload the page when a source file changes during a test.
    await context.routeWebSocket(/\/(hot|message)/, () => {});
    await provide(context);
  },

  language: ({ locale }, provide) => provide(LANGUAGE_BY_LOCALE[locale ?? "en-US"]),

  t: async ({ language }, provide) =>
    provide(
      await createInstance().init({
        resources,
        lng: language,
        interpolation: { escapeValue: false },
      }),
    ),

  account: async ({ context, apiUrl, language }, provide) => {
    const account = await Account.create(apiUrl, language);
    await context.addInitScript(
      ([key, session]) => {
        // Only on the first load, so that a reload after signing out stays signed out.
        if (localStorage.getItem("test.hasSignedIn")) return;
        localStorage.setItem("test.hasSignedIn", "true");
        localStorage.setItem(key, session);
      },
      [SESSION_KEY, JSON.stringify(account.credentials)],
    );
    await provide(account);
    await account.setModelMode("ok");
    await account.api.dispose();
  },

  sample: async ({ request, apiUrl, language }, provide) => {
    const response = await request.get(`${apiUrl}/dev/sample-invention`, { params: { language } });
    const { title, description, fieldOfArt, problemStatement } = await response.json();
    await provide({
      title,
      description,
      problemStatement,
      draftingInput: { tool: "drafting", description, fieldOfArt, claimCount: 12 },
    });
  },

  setOffline: async ({ context, apiUrl }, provide) =>
    provide(async (isOffline) => {
      if (isOffline) {
        await context.route(`${apiUrl}/**`, (route) => route.abort("internetdisconnected"));
      } else {
        await context.unroute(`${apiUrl}/**`);
      }
      for (const page of context.pages()) {
        await page.evaluate((isOnline) => {
          Object.defineProperty(navigator, "onLine", { value: isOnline, configurable: true });
          (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(
            new Event("change"),
          );
        }, !isOffline);
      }
    }),
});

export { expect } from "@playwright/test";
