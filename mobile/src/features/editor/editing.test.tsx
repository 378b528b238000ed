import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildDraftDocument } from "@testing/documents";
import { buildRun, CREDENTIALS } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { advanceTime, renderApp, setConnected } from "@testing/renderApp";
import { act, fireEvent, screen } from "expo-router/testing-library";

import type { Schemas } from "@/core/api";
import type { DocumentUpdate } from "@/core/api/documents";
import { startSession } from "@/core/auth";

import { openEditor } from "./navigation";
import { AUTOSAVE_DELAY_MS, RETRY_DELAY_MS } from "./sync/editQueue";
import { useDocumentQuery } from "./sync/useDocumentQuery";

// The read view calls this hook on each of its renders.
jest.mock("./sync/useDocumentQuery", () => {
  const actual = jest.requireActual("./sync/useDocumentQuery");
  return { ...actual, useDocumentQuery: jest.fn(actual.useDocumentQuery) };
});

const EDITOR_URL = "/documents/document-1/blocks/claim-1";
const PATCH_ROUTE = "PATCH /documents/document-1";

/** Applies set_text as the server does: once per request ID, and only to its base text. */
function createServer(document = buildDraftDocument({ claims: ["An arm."] })) {
  const requestIds = new Set<string>();
  const claim = document.body.claims[0]!;
  function applyUpdate({ requestId, operations }: DocumentUpdate) {
    if (requestIds.has(requestId)) return document;
    const { baseText, text } = operations[0] as Schemas["SetTextOperation"];
    if (baseText !== claim.text) return buildErrorResponse(409, "edit_conflict");
    requestIds.add(requestId);
    claim.text = text;
    document.version++;
    return document;
  }
  const output = { tool: "drafting", draft: document.body } as const;
  const routes = {
    "GET /runs/run-1": buildRun({ status: "done", documentId: document.id, output }),
    "GET /documents/document-1": document,
    [PATCH_ROUTE]: applyUpdate,
  };
  return { claim, routes, applyUpdate };
}

async function renderEditor() {
  const server = createServer();
  const app = await renderApp(EDITOR_URL, { routes: server.routes });
  await screen.findByDisplayValue("An arm.");
  return { ...app, server };
}

async function renderEditorOverDraft(server = createServer()) {
  await renderApp("/runs/run-1", { routes: server.routes });
  await screen.findByText("An arm.");
  await act(async () => openEditor("document-1", "claim-1"));
  await advanceTime(1_000);
}

async function typeText(text: string, delayMs = AUTOSAVE_DELAY_MS) {
  fireEvent.changeText(screen.getByDisplayValue(/^/), text);
  await advanceTime(delayMs);
}

it("saves a burst of keystrokes in one request", async () => {
  const { api, server } = await renderEditor();

  await typeText("An arm h", 100);
  await typeText("An arm hinge");

  expect(server.claim.text).toBe("An arm hinge");
  expect(api.listRequestBodies(PATCH_ROUTE)).toHaveLength(1);
});

it.each([
  ["Saving…", 100],
  ["Saved", AUTOSAVE_DELAY_MS],
])("shows %p %i ms after a keystroke", async (expectedStatus, delayMs) => {
  await renderEditor();

  await typeText("A boom.", delayMs);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it("re-renders no part of a 30-claim, 15,000-word read view while typing and saving", async () => {
  const claims = ["An arm.", ...Array<string>(29).fill("The arm of claim 1, being red.")];
  const paragraphs = Array<string>(150).fill("A sleeve locks the arm. ".repeat(20));
  const server = createServer(buildDraftDocument({ claims, paragraphs }));
  await renderEditorOverDraft(server);
  expect(useDocumentQuery).toHaveBeenCalled();
  jest.mocked(useDocumentQuery).mockClear();

  await typeText("A boom.");

  expect(server.claim.text).toBe("A boom.");
  expect(useDocumentQuery).not.toHaveBeenCalled();
});

it("shows unsynced text in the read view", async () => {
  await renderEditorOverDraft();
  await setConnected(false);
  await typeText("A boom.");

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(await screen.findByText("A boom.")).toBeOnTheScreen();
  expect(screen.getByText(/Your edits are safe on this device/)).toBeOnTheScreen();
});

it("follows the server's newer text until the first keystroke", async () => {
  const { server } = await renderEditor();
  screen.unmount();
  server.claim.text = "A tablet's arm.";

  await renderApp(EDITOR_URL, { routes: server.routes });

  expect(await screen.findByDisplayValue("A tablet's arm.")).toBeOnTheScreen();
});

describe("typed text", () => {
  it("syncs when the connection returns", async () => {
    const { server } = await renderEditor();
    await setConnected(false);
    await typeText("A boom.");
    expect(screen.getByText("Waiting for a connection")).toBeOnTheScreen();

    await setConnected(true);
    await advanceTime(0);

    expect(server.claim.text).toBe("A boom.");
  });

  it("survives an app that closes before the autosave, and syncs from Home", async () => {
    const { server } = await renderEditor();
    await typeText("A boom.", 0);
    screen.unmount();
    await advanceTime(RETRY_DELAY_MS);
    expect(server.claim.text).toBe("An arm.");

    await renderApp("/", { routes: server.routes });

    expect(server.claim.text).toBe("A boom.");
  });

  it("survives a lost response, also when typing continued", async () => {
    const { api, server } = await renderEditor();
    api.routes[PATCH_ROUTE] = jest.fn(server.applyUpdate).mockImplementationOnce((update) => {
      server.applyUpdate(update);
      throw new TypeError("Network request failed");
    });
    await typeText("A boom");

    await typeText("A boom and a pin.", 2 * RETRY_DELAY_MS);

    expect(server.claim.text).toBe("A boom and a pin.");
  });

  it("survives typing while a save is in flight", async () => {
    const { api, server } = await renderEditor();
    api.routes[PATCH_ROUTE] = (update: DocumentUpdate) =>
      new Promise((resolve) => setTimeout(() => resolve(server.applyUpdate(update)), 2_000));
    await typeText("A boom");

    await typeText("A boom and a pin.", 5_000);

    expect(server.claim.text).toBe("A boom and a pin.");
    expect(screen.getByDisplayValue("A boom and a pin.")).toBeOnTheScreen();
  });

  it("survives a server error", async () => {
    const { api, server } = await renderEditor();
    api.routes[PATCH_ROUTE] = buildErrorResponse(503, "service_unavailable");
    await typeText("A boom.");

    api.routes[PATCH_ROUTE] = server.applyUpdate;
    await advanceTime(RETRY_DELAY_MS);

    expect(server.claim.text).toBe("A boom.");
  });

  it.each([
    ["syncs after a 401 when the same user signs in", "user-1", "A boom."],
    ["is not sent after a 401 when another user signs in", "user-2", "An arm."],
  ])("%s", async (_name, id, expected) => {
    const { api, services, server } = await renderEditor();
    api.routes[PATCH_ROUTE] = buildErrorResponse(401, "unauthorized");
    await typeText("A boom.");
    expect(screen.queryByDisplayValue("A boom.")).toBeNull();

    api.routes[PATCH_ROUTE] = server.applyUpdate;
    await act(() => startSession(services, { token: "new", user: { ...CREDENTIALS.user, id } }));
    await advanceTime(RETRY_DELAY_MS);
    await advanceTime(0);

    expect(server.claim.text).toBe(expected);
  });

  it("stays in the editor after a conflict and a restart", async () => {
    const { server } = await renderEditor();
    server.claim.text = "A tablet's arm.";
    await typeText("A boom.");
    screen.unmount();

    await renderApp(EDITOR_URL, { routes: server.routes });

    expect(await screen.findByDisplayValue("A boom.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Review" })).toBeOnTheScreen();
  });

  it("is saved once the user has shortened it to the limit", async () => {
    const { api, server } = await renderEditor();
    api.routes[PATCH_ROUTE] = buildErrorResponse(422, "text_too_long", { limit: 9, length: 12 });
    await typeText("A long boom.");
    expect(screen.getByText("The text has 12 characters, and the limit is 9.")).toBeOnTheScreen();

    api.routes[PATCH_ROUTE] = server.applyUpdate;
    await typeText("A boom.");

    expect(server.claim.text).toBe("A boom.");
  });

  it("is reported as not saved when the device is offline and cannot store it", async () => {
    await renderEditor();
    await setConnected(false);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"));

    await typeText("A boom.");

    expect(screen.getByText(/This device couldn’t store your edits/)).toBeOnTheScreen();
  });

  it("stays on screen when its document was deleted", async () => {
    const { api } = await renderEditor();
    const response = buildErrorResponse(404, "not_found", { resource: "document" });
    api.routes[PATCH_ROUTE] = api.routes["GET /documents/document-1"] = response;

    await typeText("A boom.", RETRY_DELAY_MS);

    expect(screen.getByText(/Copy your text to keep it/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("A boom.")).toBeOnTheScreen();
  });
});
