import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { queryClient } from "@/core/api";
import { useSessionStore } from "@/core/auth";
import { useNetworkMonitor } from "@/core/network";
import { useServices } from "@/core/services";
import { usePreferences } from "@/core/storage/preferences";
import { useColors, useIsDark } from "@/core/theme";

import { useAppStartup } from "./useAppStartup";

export function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const appearance = usePreferences((preferences) => preferences.appearance);
  const { setColorScheme } = useServices();
  const { background } = useColors();
  const isDark = useIsDark();
  useNetworkMonitor();
  // The keyboard, pickers and share sheet follow the native color scheme.
  useEffect(
    () => setColorScheme(appearance === "system" ? "unspecified" : appearance),
    [appearance, setColorScheme],
  );

  if (!isReady) return null;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
            <StatusBar style={isDark ? "light" : "dark"} />
            <Stack screenOptions={{ headerShown: false, title: "Wherein" }}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="welcome" />
                <Stack.Screen name="sign-in-code" />
              </Stack.Protected>
            </Stack>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
