import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { fireEvent, screen } from "@testing-library/react-native";
import { act, renderRouter } from "expo-router/testing-library";

import { queryClient } from "@/core/api";
import { useSessionStore } from "@/core/auth";
import { type Services, ServicesContext } from "@/core/services";
import { deviceServices } from "@/core/services/deviceServices";
import type { TokenStore } from "@/core/services/tokenStore";
import { usePreferences } from "@/core/storage/preferences";

import { CREDENTIALS } from "./factories";
import { type MockApi, mockApi, type MockRoutes } from "./mockApi";

export const SHEET_ANIMATION_MS = 300;

interface RenderOptions {
  routes?: MockRoutes;
  services?: Partial<Services>;
  isSignedIn?: boolean;
}

function createMemoryTokenStore(initialValue: string | null): TokenStore {
  let storedValue = initialValue;
  return {
    readValue: async () => storedValue,
    writeValue: async (value) => void (storedValue = value),
    deleteValue: async () => void (storedValue = null),
  };
}

/** Advances the fake timers that `renderApp` installs, and settles the promises that follow. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Also advances past the closing animation of a sheet that the press closes. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(0);
  await advanceTime(SHEET_ANIMATION_MS);
}

export async function setConnected(isConnected: boolean): Promise<void> {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  await act(async () => listener?.({ isConnected } as NetInfoState));
}

/** Starts the whole app at `url`. Calling it again in a test is a restart: AsyncStorage stays. */
export async function renderApp(
  url: string,
  { routes, services: serviceOverrides, isSignedIn = true }: RenderOptions = {},
): Promise<{ api: MockApi; services: Services }> {
  useSessionStore.getState().session?.disconnectCache();
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferences.setState(usePreferences.getInitialState());
  queryClient.clear();

  const api = mockApi(routes);
  const services: Services = {
    ...deviceServices,
    apiBaseUrl: "http://api.test",
    tokenStore: createMemoryTokenStore(isSignedIn ? JSON.stringify(CREDENTIALS) : null),
    sharing: { shareText: jest.fn(), shareFile: jest.fn(), deleteSharedFiles: jest.fn() },
    ...serviceOverrides,
  };
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await setConnected(true);
  await advanceTime(0);
  return { api, services };
}
