import { buildDraftDocument, buildFinding } from "@testing/documents";
import { buildProject, buildRun, DESCRIPTION } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { advanceTime, pressButton, renderApp, setConnected } from "@testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import type { Finding } from "@/core/api/documents";

const QUESTION = "Is the taper angle 3 degrees?";
const ANSWER = "The taper has a half angle of 4 degrees.";

function buildDocument(findings: Finding[] = []) {
  const document = buildDraftDocument();
  document.body.questions = [QUESTION];
  document.analysis.findings = findings;
  return document;
}

function renderDraft(document = buildDocument(), routes = {}) {
  const output = { tool: "drafting" as const, draft: document.body };
  return renderApp("/runs/run-1", {
    routes: {
      "GET /runs/run-1": buildRun({ status: "done", documentId: document.id, output }),
      "GET /runs/run-1/export": "Exported text",
      "GET /documents/document-1": document,
      "PATCH /projects/project-1": buildProject,
      ...routes,
    },
  });
}

async function selectTab(name: RegExp) {
  fireEvent.press(await screen.findByRole("tab", { name }));
  await advanceTime(0);
}

async function typeAnswer(answer: string) {
  await selectTab(/Checks/);
  await pressButton(/taper angle/);
  fireEvent.changeText(screen.getByLabelText("Your answer"), answer);
}

describe("text", () => {
  it("counts claims, independent claims and words", async () => {
    await renderDraft();

    expect(await screen.findByText("3 claims, 1 independent · 41 words")).toBeOnTheScreen();
  });

  it("counts characters in a Japanese draft", async () => {
    const document = buildDocument();
    document.body.language = "ja";

    await renderDraft(document);

    expect(await screen.findByText(/41 characters/)).toBeOnTheScreen();
  });

  it("hides the dependents of a collapsed claim", async () => {
    await renderDraft();

    await pressButton("Dependents of claim 1");

    expect(screen.queryByText(/The arm of claim/)).toBeNull();
    expect(screen.getByRole("button", { name: "Show 2 dependent claims" })).toBeOnTheScreen();
  });

  it("names every parent of a multiple dependent claim", async () => {
    const document = buildDocument();
    document.analysis.claims[2]!.parentNumbers = [1, 2];

    await renderDraft(document);

    expect(await screen.findByText("Depends on claims 1–2")).toBeOnTheScreen();
  });

  it("shows one tag for findings with the same label", async () => {
    await renderDraft(
      buildDocument([buildFinding(), buildFinding({ id: "finding-2", code: "added_measurement" })]),
    );

    expect(await screen.findAllByText("Not in your description")).toHaveLength(1);
  });

  it("opens a claim's sheet", async () => {
    await renderDraft();

    await pressButton(/further comprising a spring/);

    expect(screen.getByRole("heading", { name: "Claim 2" })).toBeOnTheScreen();
  });

  it("opens the editor on a block that is chosen after Edit", async () => {
    await renderDraft();
    await selectTab(/Description/);
    await pressButton("Edit");

    await pressButton(/^Title/);

    expect(await screen.findByDisplayValue("Folding arm")).toBeOnTheScreen();
  });

  it("loads the draft on a retry after a failure", async () => {
    const route = "GET /documents/document-1";
    const { api } = await renderDraft(buildDocument(), {
      [route]: buildErrorResponse(500, "internal_error"),
    });
    await screen.findByRole("heading", { name: "Patent draft" });
    await advanceTime(2_000);
    api.routes[route] = buildDocument();

    await pressButton("Try again");

    expect(await screen.findByText("Folding arm")).toBeOnTheScreen();
  });
});

describe("checks", () => {
  it("expands a collapsed claim for Go to text", async () => {
    await renderDraft(buildDocument([buildFinding()]));
    await pressButton("Dependents of claim 1");
    await selectTab(/Checks/);

    await pressButton("Go to text");

    expect(screen.getByText("The arm of claim 2, wherein the spring is coiled.")).toBeOnTheScreen();
  });

  it("lists errors before warnings", async () => {
    await renderDraft(
      buildDocument([
        buildFinding(),
        buildFinding({ id: "finding-2", code: "self_reference", severity: "error" }),
      ]),
    );

    await selectTab(/Checks/);

    expect(screen.getAllByText(/^(Fix|Confirm)$/)[0]).toHaveTextContent("Fix");
  });

  it("shows a dismissed finding again", async () => {
    const { api } = await renderDraft(
      { ...buildDocument(), dismissedFindings: [buildFinding()] },
      { "PATCH /documents/document-1": { ...buildDocument([buildFinding()]), version: 1 } },
    );
    await selectTab(/Checks/);
    await pressButton("Dismissed (1)");

    await pressButton("Show again");

    expect(screen.getByRole("heading", { name: "1 to confirm" })).toBeOnTheScreen();
    expect(api.listRequestBodies("PATCH /documents/document-1")).toMatchObject([
      { operations: [{ type: "dismiss_finding", findingId: "finding-1", isDismissed: false }] },
    ]);
  });

  it("lists a skipped check when nothing was found", async () => {
    const document = buildDocument();
    document.analysis.skippedChecks = [{ code: "added_feature", reason: "no_disclosure" }];
    await renderDraft(document);

    await selectTab(/Checks/);

    expect(screen.getByText("There is no description of yours to compare with.")).toBeOnTheScreen();
  });

  it("does not report a draft with unsynced edits as clear", async () => {
    await renderDraft();
    await pressButton("Edit");
    await pressButton(/^Title/);
    await setConnected(false);
    fireEvent.changeText(screen.getByDisplayValue("Folding arm"), "Locking arm");
    await pressButton("Done");

    await selectTab(/Checks/);

    expect(screen.getByText("Your latest edits aren’t checked yet")).toBeOnTheScreen();
    expect(screen.queryByText("No open findings")).toBeNull();
  });
});

describe("questions", () => {
  it("keeps a typed answer when the app restarts", async () => {
    await renderDraft();
    await typeAnswer(ANSWER);
    screen.unmount();

    await renderDraft();
    await selectTab(/Checks/);

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  });

  it("appends only the answer to the latest description on the server", async () => {
    const { api } = await renderDraft();
    await typeAnswer(ANSWER);
    api.routes["GET /projects/project-1"] = buildProject({ description: "Edited on a tablet." });

    await pressButton("Add to the project");

    expect(api.listRequestBodies("PATCH /projects/project-1")).toEqual([
      { description: `Edited on a tablet.\n\n${ANSWER}` },
    ]);
  });

  it("starts an empty description from the run's input", async () => {
    const { api } = await renderDraft(buildDocument(), {
      "GET /projects/project-1": buildProject({ description: "" }),
    });
    await typeAnswer(ANSWER);

    await pressButton("Add to the project");

    expect(api.listRequestBodies("PATCH /projects/project-1")).toEqual([
      { description: `${DESCRIPTION}\n\n${ANSWER}` },
    ]);
  });

  it("refuses an answer that means nothing without its question", async () => {
    await renderDraft();
    await typeAnswer("Yes");

    await pressButton("Add to the project");

    expect(screen.getByRole("alert")).toHaveTextContent(/Write a full sentence/);
  });

  it("refuses an answer that would exceed the description's limit", async () => {
    await renderDraft(buildDocument(), {
      "GET /projects/project-1": buildProject({ description: "a".repeat(19_959) }),
    });
    await typeAnswer(ANSWER);

    await pressButton("Add to the project");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /20,001 characters, and the limit is 20,000/,
    );
  });

  it("offers the run's input for the new draft when the project's description differs", async () => {
    await renderDraft(buildDocument(), {
      "GET /projects/project-1": buildProject({ description: "A short note." }),
    });
    await typeAnswer(ANSWER);
    await pressButton("Add to the project");

    await pressButton("Use that text with the answers");

    expect(screen.getByLabelText("Describe the invention")).toHaveDisplayValue(
      `${DESCRIPTION}\n\n${ANSWER}`,
    );
  });
});

describe("menu", () => {
  it("opens the translation form with the claims", async () => {
    await renderDraft(buildDocument(), { "GET /runs/run-1/text": { text: "1. An arm." } });
    await screen.findByText("Folding arm");
    await pressButton("More actions");

    await pressButton("Translate the claims");

    expect(await screen.findByDisplayValue("1. An arm.")).toBeOnTheScreen();
  });

  it("reports a failure to load the text to translate", async () => {
    await renderDraft(buildDocument(), {
      "GET /runs/run-1/text": buildErrorResponse(500, "internal_error"),
    });
    await screen.findByText("Folding arm");
    await pressButton("More actions");

    await pressButton("Translate the description");

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });
});
