import { buildCredits, CREATED_AT } from "@testing/factories";
import { renderApp } from "@testing/renderApp";
import { buildSubscription } from "@testing/subscriptions";
import { fireEvent, screen } from "@testing-library/react-native";

import type { Schemas } from "@/core/api";

import { formatNextExpiry, isExpiringSoon } from "./expiry";

type LedgerEntry = Schemas["LedgerEntryResponse"];

function buildEntry(reason: LedgerEntry["reason"], delta: number): LedgerEntry {
  const links = { runId: null, projectTitle: null, lotSource: null, tier: null };
  return { id: reason, reason, delta, tool: "drafting", createdAt: CREATED_AT, ...links };
}

function buildLot(remaining: number, dayCount: number): Schemas["CreditLotResponse"] {
  const expiry = new Date();
  expiry.setDate(expiry.getDate() + dayCount);
  const times = { grantedAt: CREATED_AT, expiresAt: expiry.toISOString() };
  return { id: "lot-1", source: "monthly", amount: 300, remaining, ...times };
}

it.each([
  [30, true],
  [31, false],
])("warns about a lot that expires in %i days: %s", (dayCount, expected) => {
  expect(isExpiringSoon(buildLot(25, dayCount))).toBe(expected);
});

it("sums the lots that expire on the earliest day", () => {
  const lots = [buildLot(5, 10), buildLot(20, 10), buildLot(300, 40)];

  expect(formatNextExpiry(lots)).toMatch(/^25 expire on /);
});

it("shows the next refill", async () => {
  await renderApp("/credits", { routes: { "GET /subscription": buildSubscription() } });

  expect(await screen.findByText("Standard · 300 more on Feb 5, 2099")).toBeOnTheScreen();
});

it("lists a finished run once, without its capture entry", async () => {
  const ledger = [buildEntry("capture", 0), buildEntry("reserve", -20)];

  await renderApp("/credits", { routes: { "GET /credits": { ...buildCredits(5), ledger } } });

  expect(await screen.findByText(/^[+−]\d+$/)).toHaveTextContent("−20");
});

it("loads the next page at the end of the history", async () => {
  const getPage = (_body: unknown, request: Request) =>
    request.url.includes("cursor=page-2")
      ? { ...buildCredits(5), ledger: [buildEntry("reserve", -20)] }
      : { ...buildCredits(5), ledger: [buildEntry("refund", 20)], nextCursor: "page-2" };
  await renderApp("/credits", { routes: { "GET /credits": getPage } });

  fireEvent(await screen.findByText("Refund"), "endReached");

  expect(await screen.findByText("Patent draft")).toBeOnTheScreen();
});
