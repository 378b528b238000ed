// Fast Refresh needs this import first, so both entries import this file first.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";

import { type Services, ServicesContext } from "@/core/services";

const routeContext = require.context("../app");

/** `overlay` is for a service that draws its own interface above the app. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
      {overlay}
    </ServicesContext>
  ));
}
