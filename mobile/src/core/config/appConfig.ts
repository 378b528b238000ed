import Constants from "expo-constants";

/** The values that app.config.ts reads from the environment at build time. */
interface AppConfig {
  apiBaseUrl?: string;
  termsUrl?: string;
  privacyUrl?: string;
  googleIosClientId?: string;
  googleAndroidClientId?: string;
}

export const appConfig: AppConfig = Constants.expoConfig?.extra ?? {};
export const appVersion = Constants.expoConfig?.version ?? "";

export function requireApiBaseUrl(): string {
  if (!appConfig.apiBaseUrl) throw new Error("API_BASE_URL must be set when the app is built");
  return appConfig.apiBaseUrl;
}
