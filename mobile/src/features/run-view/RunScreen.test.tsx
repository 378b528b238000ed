import { buildRun } from "@testing/factories";
import { advanceTime, renderApp } from "@testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { AppState, type AppStateStatus } from "react-native";

import type { Run } from "@/core/api/runs";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const RUN_ROUTE = "GET /runs/run-1";
const RUNNING_RUN = buildRun({
  status: "running",
  progress: { stage: "writing", completedCount: 3, totalCount: 6 },
});
const FAILED_RUN = buildRun({ status: "failed", error: "timeout" });

async function openRun(run: Run) {
  const { api } = await renderApp("/runs/run-1", { routes: { [RUN_ROUTE]: run } });
  await screen.findByText(/First-pass draft, not legal advice/);
  return api;
}

function setAppState(state: AppStateStatus) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([event]) => event === "change");
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => jest.mocked(Haptics.notificationAsync).mockClear());
afterEach(() => setAppState("active"));

it("shows the progress that the server reports", async () => {
  await openRun(RUNNING_RUN);

  expect(screen.getByText("3 of 6")).toBeOnTheScreen();
});

it("names the cause of a failure", async () => {
  await openRun(FAILED_RUN);

  expect(screen.getByText(/took longer than three minutes/)).toBeOnTheScreen();
});

it("plays a haptic when the run finishes on screen", async () => {
  const api = await openRun(RUNNING_RUN);
  api.routes[RUN_ROUTE] = FAILED_RUN;

  await advanceTime(2_100);

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

it("plays no haptic for a run that finished earlier", async () => {
  await openRun(FAILED_RUN);

  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

it("pauses polling in the background", async () => {
  const api = await openRun(RUNNING_RUN);

  setAppState("background");
  await advanceTime(10_000);

  expect(api.listRequestBodies(RUN_ROUTE)).toHaveLength(1);
});

it("resumes polling in the foreground", async () => {
  const api = await openRun(RUNNING_RUN);
  setAppState("background");
  api.routes[RUN_ROUTE] = FAILED_RUN;

  setAppState("active");
  await advanceTime(2_100);

  expect(screen.getByText("Credits refunded")).toBeOnTheScreen();
});
