import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildProject, CREDENTIALS } from "@testing/factories";
import { mockApi } from "@testing/mockApi";

import { configureApi, queryClient } from "@/core/api";
import { getProject } from "@/core/api/projects";
import type { Services } from "@/core/services";

import { endSession, restoreSession, useSessionStore } from "./session";

async function signIn(deleteValue = async () => {}) {
  const services = {
    tokenStore: { readValue: async () => JSON.stringify(CREDENTIALS), deleteValue },
    sharing: { deleteSharedFiles: () => {} },
  } as Services;
  configureApi({
    baseUrl: "http://api.test",
    getToken: () => useSessionStore.getState().session?.token,
    onUnauthorized: () => {},
    onReachabilityChange: () => {},
  });
  await restoreSession(services);
  return services;
}

it("rejects a response that arrives after sign-out", async () => {
  const services = await signIn();
  mockApi({
    "GET /projects/project-1": () => endSession(services, "signOut").then(() => buildProject()),
  });

  await expect(getProject("project-1")).rejects.toMatchObject({ code: "unauthorized" });
});

it("stores nothing after sign-out when the root layout has mounted twice", async () => {
  const services = await signIn();
  await restoreSession(services);
  await endSession(services, "signOut");

  queryClient.setQueryData(["project"], buildProject());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("erases the user's items when the token cannot be deleted", async () => {
  const services = await signIn(() => Promise.reject(new Error("keychain is unavailable")));
  queryClient.setQueryData(["project"], buildProject());

  await endSession(services, "signOut");

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
