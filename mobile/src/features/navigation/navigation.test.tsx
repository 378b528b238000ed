import { buildCredits, buildPage, buildRun, CREATED_AT } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { advanceTime, pressButton, renderApp } from "@testing/renderApp";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

const NOT_FOUND = buildErrorResponse(404, "not_found");
const RUN_SUMMARY = { ...buildRun({ status: "done" }), claimCount: 12, editedAt: null };
const RESERVATION = { runId: "run-1", reason: "reserve", delta: -20, createdAt: CREATED_AT };
const REFUND = { ...RESERVATION, reason: "refund", delta: 20 };

it("opens a screen once for a double tap", async () => {
  await renderApp("/");
  const row = await screen.findByRole("button", { name: /Foldable drone arm/ });

  fireEvent.press(row);
  fireEvent.press(row);
  await pressButton("Back");

  expect(await screen.findByRole("heading", { name: "Recent projects" })).toBeOnTheScreen();
});

it("shows an edited draft's claim count on return to its project", async () => {
  const { api } = await renderApp("/projects/project-1", {
    routes: { "GET /projects/project-1/runs": buildPage(RUN_SUMMARY) },
  });
  await pressButton(/12 claims/);
  api.routes["GET /projects/project-1/runs"] = buildPage({ ...RUN_SUMMARY, claimCount: 13 });

  await pressButton("Back");

  expect(await screen.findByText(/13 claims/)).toBeOnTheScreen();
});

it("hides a run that was deleted from a screen above it", async () => {
  const { api } = await renderApp("/runs/run-1", {
    routes: { "GET /runs/run-1": buildRun({ status: "failed" }), "DELETE /runs/run-1": {} },
  });
  await screen.findByText("Credits refunded");
  act(() => router.push("/runs/run-1"));
  await pressButton("More actions");
  await pressButton("Delete run");
  const deleteButton = await screen.findByRole("button", { name: "Delete" });
  api.routes["GET /runs/run-1"] = NOT_FOUND;

  fireEvent.press(deleteButton);

  expect(await screen.findByRole("heading", { name: "Nothing here" })).toBeOnTheScreen();
});

it("deletes a project that another device has already deleted", async () => {
  const { api } = await renderApp("/projects", {
    routes: { "DELETE /projects/project-1": NOT_FOUND },
  });
  await pressButton("Actions for Foldable drone arm");
  await pressButton("Delete project");
  api.routes["GET /projects"] = buildPage();

  await pressButton("Delete");

  expect(await screen.findByRole("heading", { name: "No projects yet" })).toBeOnTheScreen();
});

it("shows a refund on Home when a run fails after the user has left it", async () => {
  const { api } = await renderApp("/", {
    routes: { "GET /credits": { ...buildCredits(10), ledger: [RESERVATION] } },
  });
  await screen.findByLabelText("Balance: 10 credits");
  api.routes["GET /credits"] = { ...buildCredits(30), ledger: [REFUND, RESERVATION] };

  await advanceTime(5_000);

  expect(await screen.findByLabelText("Balance: 30 credits")).toBeOnTheScreen();
});

it("does not poll the balance once every run is settled", async () => {
  const { api } = await renderApp("/", {
    routes: { "GET /credits": { ...buildCredits(30), ledger: [REFUND, RESERVATION] } },
  });
  await screen.findByLabelText("Balance: 30 credits");

  await advanceTime(20_000);

  expect(api.listRequestBodies("GET /credits")).toHaveLength(1);
});
