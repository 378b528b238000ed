import { buildPage, buildRun, CREATED_AT } from "@testing/factories";
import { buildErrorResponse, type MockRoutes } from "@testing/mockApi";
import { advanceTime, renderApp } from "@testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import type { DraftCheck } from "@/core/api/draftChecks";

const CLAIM_TEXT = "1. An arm comprising a sleeve.";
const DRAFT_RUN = {
  ...buildRun({ id: "draft-1", status: "done" }),
  claimCount: 1,
  editedAt: CREATED_AT,
};

function buildCheck(overrides: Partial<DraftCheck> = {}): DraftCheck {
  const claims = [{ number: 1, parentNumbers: [], isDeleted: false }];
  return { language: "en", office: "US", claims, findings: [], skippedChecks: [], ...overrides };
}

async function openForm(routes: MockRoutes = {}) {
  const { api } = await renderApp("/tools/mock-exam?projectId=project-1", {
    routes: { "POST /draft-checks": buildCheck(), ...routes },
  });
  await screen.findByText("Foldable drone arm");
  return api;
}

async function pasteDraft() {
  fireEvent.press(screen.getByRole("radio", { name: "Pasted text" }));
  fireEvent.changeText(screen.getByLabelText("Your draft"), CLAIM_TEXT);
  await advanceTime(400);
}

async function startExam() {
  fireEvent.press(await screen.findByRole("button", { name: /^Run/, disabled: false }));
  fireEvent.press(await screen.findByRole("button", { name: "Start the exam" }));
  await advanceTime(0);
}

it("disables Run when the text has no claims", async () => {
  await openForm({ "POST /draft-checks": buildCheck({ claims: [] }) });

  await pasteDraft();

  await screen.findByText("No claims found");
  expect(screen.getByRole("button", { name: /^Run/ })).toBeDisabled();
});

it("preselects the office of the draft's language", async () => {
  await openForm({ "POST /draft-checks": buildCheck({ language: "ja", office: "JP" }) });

  await pasteDraft();

  expect(await screen.findByText("Japan")).toBeOnTheScreen();
});

it("checks the draft again for another office", async () => {
  const api = await openForm();
  await pasteDraft();

  fireEvent.press(screen.getByRole("button", { name: /Patent office/ }));
  fireEvent.press(await screen.findByRole("radio", { name: "Europe" }));
  await advanceTime(0);

  expect(api.listRequestBodies("POST /draft-checks").at(-1)).toMatchObject({ office: "EP" });
});

it("sends only the selected source", async () => {
  const api = await openForm({ "GET /projects/project-1/runs": buildPage(DRAFT_RUN) });
  await pasteDraft();

  fireEvent.press(screen.getByRole("radio", { name: "Patent draft" }));
  await startExam();

  expect(api.listRequestBodies("POST /runs")).toMatchObject([
    { attachmentIds: [], input: { draftText: null, draftRunId: "draft-1" } },
  ]);
});

it("retries a free check that failed", async () => {
  const api = await openForm({
    "POST /draft-checks": buildErrorResponse(429, "rate_limited", { minutes: 1 }),
  });
  await pasteDraft();
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  api.routes["POST /draft-checks"] = buildCheck();

  fireEvent.press(retryButton);

  expect(await screen.findByText("1 claim found")).toBeOnTheScreen();
});
