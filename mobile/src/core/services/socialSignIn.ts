import { AuthRequest, exchangeCodeAsync, fetchUserInfoAsync, Prompt } from "expo-auth-session";
import { Platform } from "react-native";

import { appConfig } from "@/core/config/appConfig";

export interface SocialIdentity {
  idToken: string;
  /** For display and for requesting a code. The server reads the address from `idToken`. */
  email: string;
}

export interface SocialSignIn {
  isAvailable: boolean;
  /** Resolves to null when the user cancels. */
  requestIdentity: () => Promise<SocialIdentity | null>;
}

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
  userInfoEndpoint: "https://openidconnect.googleapis.com/v1/userinfo",
};
// Google requires the application ID as the scheme, and app.json registers it.
const REDIRECT_URI = "app.wherein.mobile:/oauthredirect";
const CLIENT_ID =
  Platform.select({ ios: appConfig.googleIosClientId, android: appConfig.googleAndroidClientId }) ??
  "";

/** Android also delivers the sign-in redirect to the router, which must not navigate to it. */
export function ignoreSignInRedirect({ path }: { path: string }): string | null {
  return path.startsWith(REDIRECT_URI) ? null : path;
}

/** The authorization code flow with PKCE, in the system browser. */
export const googleSignIn: SocialSignIn = {
  isAvailable: CLIENT_ID !== "",
  async requestIdentity() {
    const client = { clientId: CLIENT_ID, redirectUri: REDIRECT_URI };
    const request = new AuthRequest({
      ...client,
      scopes: ["openid", "email"],
      prompt: Prompt.SelectAccount,
    });
    const result = await request.promptAsync(GOOGLE_ENDPOINTS);
    if (result.type === "error" && result.params.error !== "access_denied") {
      throw new Error(`Google authorization failed with ${result.error?.code}`);
    }
    if (result.type !== "success" || !result.params.code) return null;
    const tokens = await exchangeCodeAsync(
      {
        ...client,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier ?? "" },
      },
      GOOGLE_ENDPOINTS,
    );
    if (!tokens.idToken) throw new Error("Google's token response has no id_token");
    const { email } = await fetchUserInfoAsync(tokens, GOOGLE_ENDPOINTS);
    return { idToken: tokens.idToken, email };
  },
};
