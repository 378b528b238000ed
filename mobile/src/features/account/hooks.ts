import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { revokeToken } from "@/core/api/auth";
import { deleteUser, updateUser } from "@/core/api/user";
import { endSession, useSession } from "@/core/auth";
import { useLanguage } from "@/core/i18n";
import { useIsOnline } from "@/core/network";
import { useServices } from "@/core/services";

const SYNCED_LANGUAGE_ITEM = "synced-language";

/** Saves the interface language to the account. A change made offline is sent on reconnection. */
export function useLanguageSync(): void {
  const { user, storage } = useSession();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: saveUser, data: savedUser } = useMutation({
    mutationFn: updateUser,
    onSuccess: (response) => storage.setItem(SYNCED_LANGUAGE_ITEM, response.language),
  });
  const syncedLanguage =
    savedUser?.language ?? storage.getItem(SYNCED_LANGUAGE_ITEM) ?? user.language;
  useEffect(() => {
    if (isOnline && language !== syncedLanguage) saveUser({ language });
  }, [isOnline, language, syncedLanguage, saveUser]);
}

export function useSignOut(): () => void {
  const services = useServices();
  return () => {
    // Signing out never waits for the server. Offline, the token is only erased from the device.
    revokeToken().catch(() => {});
    void endSession(services, "signOut");
  };
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: deleteUser, onSuccess: () => endSession(services, "signOut") });
}
