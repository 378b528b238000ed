import type { SocialSignIn } from "@/core/services/socialSignIn";

/** Asks for an address in place of Google's page. Only the dev server accepts the token. */
export const browserSocialSignIn: SocialSignIn = {
  isAvailable: true,
  async requestIdentity() {
    const email = window.prompt("Test Google account", "inventor@gmail.com")?.trim();
    return email ? { idToken: `fake:${email}`, email } : null;
  },
};
