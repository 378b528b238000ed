import type { Services } from "@/core/services";

import { browserSharing } from "./sharing";
import { browserSocialSignIn } from "./socialSignIn";
import { API_BASE_URL_KEY, SESSION_KEY } from "./storageKeys";
import { applyPreviewStyles } from "./styles";
import { browserUploader } from "./uploader";

/** Stand-ins for the native modules that do not run in the browser preview. */
export function createBrowserServices(defaultApiBaseUrl: string): Partial<Services> {
  applyPreviewStyles();
  return {
    apiBaseUrl: localStorage.getItem(API_BASE_URL_KEY) ?? defaultApiBaseUrl,
    tokenStore: {
      readValue: async () => localStorage.getItem(SESSION_KEY),
      writeValue: async (value) => localStorage.setItem(SESSION_KEY, value),
      deleteValue: async () => localStorage.removeItem(SESSION_KEY),
    },
    sharing: browserSharing,
    socialSignIn: browserSocialSignIn,
    uploader: browserUploader,
    setColorScheme: (scheme) => {
      document.documentElement.style.colorScheme = scheme === "unspecified" ? "light dark" : scheme;
    },
  };
}
