import { buildRun, CREATED_AT } from "@testing/factories";
import { pressButton, renderApp } from "@testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Schemas } from "@/core/api";
import type { TranslationDocument } from "@/core/api/documents";
import { openToolForm } from "@/features/runs";

describe("the form", () => {
  async function fillForm(text: string) {
    await renderApp("/tools/translation?projectId=project-1");
    await screen.findByRole("button", { name: /Foldable drone arm/ });
    fireEvent.changeText(screen.getByLabelText("Text to translate"), text);
  }

  it("counts a surrogate pair as one character", async () => {
    await fillForm("𠮷".repeat(2000));

    expect(screen.getByRole("button", { name: /^Run/ })).toHaveTextContent(/1 credit$/);
  });

  it("refuses text over the limit with its count", async () => {
    await fillForm("a".repeat(50_001));

    expect(screen.getByRole("button", { name: /^Run/ })).toBeDisabled();
    expect(screen.getByText(/has 50,001 characters, and the limit is 50,000/)).toBeOnTheScreen();
  });

  it("disables Run when source and target languages match", async () => {
    await fillForm("The arm folds.");

    await pressButton(/^From/);
    fireEvent.press(screen.getByRole("radio", { name: "English" }));

    expect(await screen.findByRole("button", { name: /^Run/ })).toBeDisabled();
  });

  it("swaps the languages", async () => {
    await fillForm("The arm folds.");

    await pressButton("Swap languages");

    expect(screen.getByRole("button", { name: /^From/ })).toHaveTextContent(/English/);
    expect(screen.getByRole("button", { name: /^To/ })).toHaveTextContent(/简体中文/);
  });

  it("is ready to run with a draft in the interface language", async () => {
    await renderApp("/");

    await act(async () =>
      openToolForm("translation", "project-1", {
        key: "claims",
        input: { sourceText: "1. An arm comprising a hinge.", sourceLanguage: "en" },
      }),
    );

    expect(await screen.findByRole("button", { name: /^Run/ })).toBeEnabled();
  });
});

describe("the result", () => {
  const FINDING: Schemas["SegmentFinding"] = {
    id: "finding-1",
    code: "changed_number",
    severity: "error",
    blockId: "segment-300",
    sourceSpan: { start: 4, end: 7 },
    span: { start: 3, end: 6 },
    sourceExcerpt: "300",
    excerpt: "800",
    expectedTerm: null,
  };
  const TRANSLATION: Schemas["Translation"] = {
    kind: "translation",
    sourceLanguage: "en",
    language: "ja",
    glossary: [{ sourceTerm: "sleeve", targetTerm: "スリーブ", origin: "invention" }],
    segments: Array.from({ length: 500 }, (_, index) => ({
      id: `segment-${index}`,
      kind: "paragraph",
      number: null,
      sourceLabel: "",
      sourceText: `Arm ${index}`,
      text: `アーム${index}`,
    })),
  };

  async function openResult(overrides: Partial<TranslationDocument> = {}) {
    const document: TranslationDocument = {
      kind: "translation",
      id: "document-1",
      runId: "run-1",
      version: 1,
      editedAt: CREATED_AT,
      body: TRANSLATION,
      findings: [],
      dismissedFindings: [],
      ...overrides,
    };
    const run = buildRun({
      tool: "translation",
      status: "done",
      documentId: document.id,
      output: { tool: "translation", translation: TRANSLATION },
    });
    await renderApp("/runs/run-1", {
      routes: { "GET /runs/run-1": run, "GET /documents/document-1": document },
    });
    await screen.findByText("アーム0");
  }

  it("renders only the start of a long translation", async () => {
    await openResult();

    expect(screen.queryByText("アーム499")).not.toBeOnTheScreen();
  });

  it("hides the source in the translation view", async () => {
    await openResult();

    fireEvent.press(screen.getByRole("radio", { name: "Translation" }));

    expect(screen.queryByText("Arm 0")).not.toBeOnTheScreen();
  });

  it("lists the glossary in the terms view", async () => {
    await openResult();

    fireEvent.press(screen.getByRole("radio", { name: "Terms" }));

    expect(screen.getByText("スリーブ")).toBeOnTheScreen();
  });

  it("brings a distant finding into view with the filter", async () => {
    await openResult({ findings: [FINDING] });

    await pressButton("Show only marked passages");

    expect(screen.getByText("“300” became “800”")).toBeOnTheScreen();
  });

  it("does not say that numbers match when a finding was only dismissed", async () => {
    await openResult({ dismissedFindings: [FINDING] });

    expect(screen.queryByText("Numbers match")).not.toBeOnTheScreen();
    expect(screen.getByText("1 dismissed")).toBeOnTheScreen();
  });
});
