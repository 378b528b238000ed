import { buildRun, DESCRIPTION } from "@testing/factories";
import { renderApp } from "@testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import type { Schemas } from "@/core/api";

function buildElement(overrides: Partial<Schemas["ElementRisk"]> = {}): Schemas["ElementRisk"] {
  return {
    name: "motor mount",
    level: "low",
    summary: "Nothing to worry about",
    reason: "No supplied claim concerns the mount.",
    quotes: [],
    isUnverified: false,
    questions: ["Does the supplier indemnify us?"],
    searchTerms: ["motor bracket"],
    ...overrides,
  };
}

async function openResult(overrides: Partial<Schemas["FtoOutput"]> = {}) {
  const run = buildRun({
    tool: "fto",
    status: "done",
    input: { tool: "fto", productDescription: DESCRIPTION },
    output: {
      tool: "fto",
      sources: [],
      isCompared: true,
      elements: [buildElement()],
      ...overrides,
    },
  });
  await renderApp("/runs/run-1", { routes: { "GET /runs/run-1": run } });
  await screen.findByText("Motor mount");
}

it("qualifies a low level in its own words, whatever the model wrote", async () => {
  await openResult();

  expect(screen.getByRole("button", { name: /Motor mount/ })).toHaveTextContent(
    "Motor mountOther patents may still cover itLow here",
  );
});

it("expands an element to its questions for counsel", async () => {
  await openResult();

  fireEvent.press(screen.getByRole("button", { name: /Motor mount/, expanded: false }));

  expect(screen.getByText("Does the supplier indemnify us?")).toBeOnTheScreen();
});

it("does not report 'no close match' when a low level is unverified", async () => {
  await openResult({ elements: [buildElement({ isUnverified: true })] });

  expect(screen.getByRole("heading", { name: "Look closer at the motor mount" })).toBeOnTheScreen();
});

it("says that the levels only rank the search when no patent was supplied", async () => {
  await openResult({ isCompared: false });

  expect(screen.getByText(/these levels only rank where to search first/)).toBeOnTheScreen();
});

it("names a file that had no text to compare", async () => {
  await openResult({ sources: [{ filename: "figure.png", hasText: false, claimCount: 0 }] });

  expect(screen.getByText("figure.png")).toBeOnTheScreen();
  expect(screen.getByText(/^Not compared/)).toBeOnTheScreen();
});
