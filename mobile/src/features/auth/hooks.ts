import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { create } from "zustand";

import { hasErrorCode, type Schemas } from "@/core/api";
import { requestCode, verifyCode } from "@/core/api/auth";
import { verifyIdToken } from "@/core/api/socialSignIn";
import { startSession } from "@/core/auth";
import { setLanguage, useLanguage } from "@/core/i18n";
import { type Services, useServices } from "@/core/services";
import type { SocialIdentity } from "@/core/services/socialSignIn";
import { usePreferences } from "@/core/storage/preferences";

/** The Google identity that the next e-mail code links. An ID token must stay out of the URL. */
export const useUnlinkedIdentity = create<SocialIdentity | null>(() => null);

export function clearUnlinkedIdentity(): void {
  useUnlinkedIdentity.setState(null, true);
}

/** Without a language preference on the device, the account's language applies. */
async function completeSignIn(
  services: Services,
  credentials: Schemas["SignInResponse"],
): Promise<void> {
  if (usePreferences.getState().language === null) setLanguage(credentials.user.language);
  await startSession(services, credentials);
}

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const language = useLanguage();
  return useMutation({ mutationFn: (email) => requestCode({ email, language }) });
}

export function useVerifyCodeMutation(email: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  const language = useLanguage();
  const idToken = useUnlinkedIdentity()?.idToken;
  return useMutation({
    mutationFn: async (code) => {
      const credentials = idToken
        ? await verifyIdToken({ provider: "google", idToken, language, code })
        : await verifyCode({ email, code });
      await completeSignIn(services, credentials);
    },
  });
}

/** Resolves to the identity if it still needs the e-mail code that was sent, otherwise to null. */
export function useGoogleSignInMutation(): UseMutationResult<SocialIdentity | null, Error, void> {
  const services = useServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: async () => {
      const identity = await services.socialSignIn.requestIdentity();
      if (!identity) return null;
      const { idToken, email } = identity;
      try {
        const credentials = await verifyIdToken({ provider: "google", idToken, language });
        await completeSignIn(services, credentials);
        return null;
      } catch (error) {
        if (!hasErrorCode(error, "email_code_required")) throw error;
        await requestCode({ email, language });
        useUnlinkedIdentity.setState(identity, true);
        return identity;
      }
    },
  });
}
