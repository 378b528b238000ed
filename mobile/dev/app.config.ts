import type { ExpoConfig } from "expo/config";

import appJson from "../app.json";

const { name, slug, version, scheme } = appJson.expo;

/** dev/ is a second Expo project, because only package.json's `main` can select the entry. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
  extra: {
    termsUrl: "https://example.com/terms",
    privacyUrl: "https://example.com/privacy",
    googleIosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: process.env.GOOGLE_ANDROID_CLIENT_ID,
  },
};

export default config;
