import { buildCredits } from "@testing/factories";
import { buildErrorResponse, type MockRoutes } from "@testing/mockApi";
import { advanceTime, pressButton, renderApp, setConnected } from "@testing/renderApp";
import { buildSubscription } from "@testing/subscriptions";
import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Subscription } from "@/core/api/subscription";
import { endSession } from "@/core/auth";

import { FakeBilling } from "../../../dev/billing/FakeBilling";

const REPORT_ROUTE = "POST /subscription/purchases";
const STORE_OUTAGE = { [REPORT_ROUTE]: buildErrorResponse(503, "store_unavailable") };

async function openPlans(routes: MockRoutes = {}, storeChoice: string | null = "purchased") {
  const app = await renderApp("/plans", {
    routes: { [REPORT_ROUTE]: buildSubscription(), ...routes },
    services: { billing: new FakeBilling(jest.fn().mockResolvedValue(storeChoice)) },
  });
  await screen.findByText("$29.99");
  return app;
}

it("computes the annual saving from the store's prices", async () => {
  await openPlans();

  fireEvent.press(screen.getByRole("radio", { name: "Annual" }));

  expect(screen.getByRole("radio", { name: /^Pro/ })).toHaveTextContent(/\$799\.99.*Save 17%/);
});

it("lists the tiers when the store is unavailable", async () => {
  await renderApp("/plans");

  await screen.findByText("The store is unavailable");

  expect(screen.getAllByText(/credits a month$/)).toHaveLength(3);
});

it("disables Subscribe when the store is unavailable", async () => {
  await renderApp("/plans");

  await screen.findByText("The store is unavailable");

  expect(screen.getByRole("button", { name: "Subscribe to Standard" })).toBeDisabled();
});

it("disables Subscribe when offline", async () => {
  await openPlans();

  await setConnected(false);

  expect(screen.getByRole("button", { name: "Subscribe to Standard" })).toBeDisabled();
});

it.each<[string, string, Partial<Subscription>]>([
  ["Standard ends on Feb 5, 2099", "Turn renewal back on", { status: "cancelled", renewal: null }],
  ["Your last payment failed", "Update payment method", { status: "past_due" }],
  ["Standard ended on Feb 5, 2099", "Subscribe to Standard", { status: "expired" }],
])("shows %p and offers %p", async (notice, action, overrides) => {
  await openPlans({ "GET /subscription": buildSubscription(overrides) });

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: action })).toBeEnabled();
});

it.each([
  [/^Pro/, /^Starts today with 1,000 credits/],
  [/^Lite/, /^Starts on Feb 5, 2099/],
])("says when a change to %p starts", async (tier, expectedTerms) => {
  await openPlans({ "GET /subscription": buildSubscription() });

  fireEvent.press(screen.getByRole("radio", { name: tier }));

  expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
});

it("blocks a change to a plan from the other store", async () => {
  await openPlans({ "GET /subscription": buildSubscription({ store: "google_play" }) });

  fireEvent.press(screen.getByRole("radio", { name: /^Pro/ }));

  expect(screen.getByRole("button", { name: "Change to Pro" })).toBeDisabled();
});

it("shows the new balance after a purchase", async () => {
  const { api } = await openPlans();
  api.routes["GET /credits"] = buildCredits(400);

  await pressButton("Subscribe to Standard");

  await pressButton("Back");
  expect(await screen.findByLabelText("Balance: 400 credits")).toBeOnTheScreen();
});

it("shows a declined payment as an error", async () => {
  await openPlans({}, "failed");

  await pressButton("Subscribe to Standard");

  expect(screen.getByRole("alert")).toHaveTextContent(/The purchase didn’t go through/);
});

it("shows no error when the user dismisses the store's sheet", async () => {
  await openPlans({}, null);

  await pressButton("Subscribe to Standard");

  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.getByRole("button", { name: "Subscribe to Standard" })).toBeEnabled();
});

it("confirms a pending purchase once the store approves it", async () => {
  await openPlans({}, "pending");
  await pressButton("Subscribe to Standard");
  await screen.findByText("Waiting for the store");

  await advanceTime(10_000);

  expect(await screen.findByText("You’re on Standard")).toBeOnTheScreen();
});

it("says when there is nothing to restore", async () => {
  await openPlans();

  await pressButton("Restore purchases");

  expect(screen.getByRole("alert")).toHaveTextContent(/no Wherein plan to restore/);
});

it("reports the store's purchase again on restore", async () => {
  const { api } = await openPlans();
  await pressButton("Subscribe to Standard");

  await pressButton("Restore purchases");

  const [purchase, ...laterReports] = api.listRequestBodies(REPORT_ROUTE);
  expect(laterReports).toEqual([purchase]);
});

describe("an unconfirmed purchase", () => {
  it("is retried until the server confirms it", async () => {
    const { api } = await openPlans(STORE_OUTAGE);
    await pressButton("Subscribe to Standard");
    await advanceTime(600_000);
    await screen.findByText("Confirming your purchase");

    api.routes[REPORT_ROUTE] = buildSubscription();
    await advanceTime(120_000);

    expect(screen.getByText("You’re on Standard")).toBeOnTheScreen();
  });

  it("is reported again after a restart", async () => {
    const firstStart = await openPlans(STORE_OUTAGE);
    await pressButton("Subscribe to Standard");
    screen.unmount();

    const secondStart = await openPlans();

    const [purchase] = firstStart.api.listRequestBodies(REPORT_ROUTE);
    expect(secondStart.api.listRequestBodies(REPORT_ROUTE)).toEqual([purchase]);
  });

  it("is not retried after its session has ended", async () => {
    const { api, services } = await openPlans(STORE_OUTAGE);
    await pressButton("Subscribe to Standard");

    await act(() => endSession(services, "expired"));
    await advanceTime(600_000);

    expect(api.listRequestBodies(REPORT_ROUTE)).toHaveLength(1);
  });

  it("is dropped with a message when it belongs to another account", async () => {
    const { api } = await openPlans({
      [REPORT_ROUTE]: buildErrorResponse(409, "purchase_claimed"),
    });

    await pressButton("Subscribe to Standard");
    await advanceTime(600_000);

    expect(screen.getByRole("alert")).toHaveTextContent(/belongs to another Wherein account/);
    expect(api.listRequestBodies(REPORT_ROUTE)).toHaveLength(1);
  });
});
