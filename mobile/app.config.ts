import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the deployment's values, which come from the environment at build time, to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    extra: {
      apiBaseUrl: process.env.API_BASE_URL,
      termsUrl: process.env.TERMS_URL,
      privacyUrl: process.env.PRIVACY_URL,
      googleIosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
      googleAndroidClientId: process.env.GOOGLE_ANDROID_CLIENT_ID,
    },
  };
}
