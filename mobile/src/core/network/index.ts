import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";

import { callApi } from "@/core/api";

const HEALTH_CHECK_INTERVAL_MS = 3_000;

// NetInfo's own reachability test would contact a third party; only our server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

const useNetworkStore = create(() => ({ isConnected: true, isServerReachable: true }));

export function setServerReachable(isServerReachable: boolean): void {
  useNetworkStore.setState({ isServerReachable });
}

/** False when the device has no network or the last request did not reach the server. */
export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isConnected && state.isServerReachable);
}

/** Tells React Query when the app is online and in the foreground, which controls all polling. */
export function useNetworkMonitor(): void {
  const { isConnected, isServerReachable } = useNetworkStore();

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      // A suspended app misses network changes.
      if (state === "active") void NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      NetInfo.addEventListener((state) =>
        useNetworkStore.setState({
          isConnected: state.isConnected !== false,
          isServerReachable: true,
        }),
      ),
    [],
  );

  useEffect(() => {
    onlineManager.setOnline(isConnected && isServerReachable);
    if (!isConnected || isServerReachable) return;
    // The API client reports the outcome of each check through `setServerReachable`.
    const checkHealth = (): void => void callApi((api) => api.GET("/health")).catch(() => {});
    const timer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected, isServerReachable]);
}
