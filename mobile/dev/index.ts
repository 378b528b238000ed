import { registerApp } from "@/registerApp";

import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";

import { deviceServices } from "@/core/services/deviceServices";

import { FakeBilling } from "./billing/FakeBilling";
import { FakeStoreSheet, requestStoreChoice } from "./billing/FakeStoreSheet";
import { createBrowserServices } from "./browser/services";

const API_PORT = 8000;

// The API runs on the machine that serves the bundle.
const apiHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL ?? `http://${apiHost}:${API_PORT}`;

registerApp(
  {
    ...deviceServices,
    apiBaseUrl,
    billing: new FakeBilling(requestStoreChoice),
    ...(Platform.OS === "web" && createBrowserServices(apiBaseUrl)),
  },
  createElement(FakeStoreSheet),
);
