import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { SessionContext, useSessionStore } from "@/core/auth";
import { ClientConfigContext, useClientConfigQuery } from "@/core/config/clientConfig";
import { useLanguageSync } from "@/features/account";
import { useEditSync } from "@/features/editor";
import { usePurchaseSync } from "@/features/plans";
import { QueryFallback, Screen } from "@/shared/components";

// Not `fullScreenModal`: iOS then detaches the root view, whose safe area insets miss a rotation,
// and shows any screen pushed above it, such as by a deep link, as a page sheet.
const MODAL_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 300,
  gestureEnabled: false,
} as const;

/** A deep link opens above the tabs, so its back button leads to Home. */
export const signedInSettings = { anchor: "(tabs)" };

export function SignedInLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  const configQuery = useClientConfigQuery();
  if (!session) return null;
  if (!configQuery.data) {
    return (
      <Screen>
        <QueryFallback query={configQuery} />
      </Screen>
    );
  }
  return (
    <SessionContext value={session}>
      <ClientConfigContext value={configQuery.data}>
        <BackgroundSync />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="projects/[projectId]/description" options={MODAL_OPTIONS} />
          <Stack.Screen name="projects/[projectId]/capture" options={MODAL_OPTIONS} />
          <Stack.Screen name="documents/[documentId]/blocks/[blockId]" options={MODAL_OPTIONS} />
        </Stack>
      </ClientConfigContext>
    </SessionContext>
  );
}

/** A separate component, so that sync state never re-renders the navigator. */
function BackgroundSync(): ReactNode {
  useEditSync();
  useLanguageSync();
  usePurchaseSync();
  return null;
}
