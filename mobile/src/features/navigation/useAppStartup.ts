import { loadAsync as loadFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { configureApi } from "@/core/api";
import { endSession, restoreSession, useSessionStore } from "@/core/auth";
import { setServerReachable } from "@/core/network";
import { type Services, useServices } from "@/core/services";
import { usePreferences } from "@/core/storage/preferences";
import { fontAssets } from "@/core/theme";

async function initializeApp(services: Services): Promise<void> {
  configureApi({
    baseUrl: services.apiBaseUrl,
    getToken: () => useSessionStore.getState().session?.token,
    onUnauthorized: () => void endSession(services, "expired"),
    onReachabilityChange: setServerReachable,
  });
  // The app still works if a step fails: with system fonts, default settings or a new sign-in.
  await Promise.allSettled([
    loadFonts(fontAssets),
    usePreferences.persist.rehydrate(),
    restoreSession(services),
  ]);
}

/** Reads what the first screen needs from the device, with no request. Returns true when done. */
export function useAppStartup(): boolean {
  const services = useServices();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void initializeApp(services).then(() => setIsReady(true));
  }, [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
