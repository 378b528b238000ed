import { buildRun } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { advanceTime, pressButton, renderApp } from "@testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import type { Schemas } from "@/core/api";

const STRENGTH = { number: 14, name: "Strength", explanation: "How well it resists breaking." };
const SPEED = { number: 9, name: "Speed", explanation: "How fast it moves." };
const DYNAMICS = { number: 15, name: "Dynamics", explanation: "Let it move." };

function openForm(parametersResponse: unknown = { items: [SPEED, STRENGTH] }) {
  return renderApp("/tools/discovery?projectId=project-1", {
    routes: {
      "GET /triz-parameters": parametersResponse,
      "POST /runs": buildRun(),
      "GET /runs/run-1": buildRun(),
    },
  });
}

async function openResult(verdict: Schemas["DirectionVerdict"]) {
  const output: Schemas["DiscoveryOutput"] = {
    tool: "discovery",
    contradiction: { improving: STRENGTH, worsening: SPEED, statement: "", isInferred: true },
    idealResult: "",
    directions: [
      {
        principle: DYNAMICS,
        title: "Sliding sleeve",
        summary: "A sleeve takes the load.",
        features: ["A tapered bore"],
        verdict,
        reason: "It takes up its own wear.",
        nextStep: "Print three sleeves.",
      },
    ],
    verdictNote: "",
    principles: [DYNAMICS],
    principleBasis: "matrix_cell",
    principleNote: "",
  };
  const run = buildRun({ tool: "discovery", status: "done", output });
  await renderApp("/runs/run-1", { routes: { "GET /runs/run-1": run } });
  await screen.findByRole("heading", { name: "Sliding sleeve" });
}

async function selectParameter(rowName: RegExp, parameterName: RegExp) {
  await pressButton(rowName);
  fireEvent.press(await screen.findByRole("radio", { name: parameterName }));
  await advanceTime(1000);
}

it("sends the selected contradiction", async () => {
  const { api } = await openForm();
  await selectParameter(/^Improve/, /Strength/);
  await selectParameter(/^Gets worse/, /Speed/);

  await pressButton(/^Run/);
  await pressButton("Find directions");

  await screen.findByRole("heading", { name: "Waiting to start" });
  expect(api.listRequestBodies("POST /runs")).toMatchObject([
    { input: { contradiction: { improving: 14, worsening: 9 } } },
  ]);
});

it("disables Run while the contradiction has one parameter", async () => {
  await openForm();

  await selectParameter(/^Improve/, /Strength/);

  expect(screen.getByText(/Choose both sides/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Run/ })).toBeDisabled();
});

it("clears a selected parameter", async () => {
  await openForm();
  await selectParameter(/^Improve/, /Strength/);

  await pressButton(/^Improve/);
  await pressButton("Clear selection");

  expect(await screen.findByRole("button", { name: /^Improve/ })).toHaveTextContent(/Choose/);
});

it("loads the parameters on retry after a failure", async () => {
  const { api } = await openForm(buildErrorResponse(500, "internal_error"));
  await pressButton(/^Improve/);
  await advanceTime(5000);
  api.routes["GET /triz-parameters"] = { items: [STRENGTH] };

  await pressButton("Try again");

  expect(await screen.findByRole("radio", { name: /Strength/ })).toBeOnTheScreen();
});

it("shows a direction's next step under Details", async () => {
  await openResult("go");

  await pressButton(/^Details/);

  expect(screen.getByText("Print three sleeves.")).toBeOnTheScreen();
});

it("does not offer to draft a declined direction", async () => {
  await openResult("decline");

  expect(screen.queryByRole("button", { name: /^Draft this direction/ })).toBeNull();
});

it("restores a removed direction when the user drafts it again", async () => {
  await openResult("go");
  await pressButton(/^Draft this direction/);
  await pressButton("Remove direction");
  await pressButton("Back");

  await pressButton(/^Draft this direction/);

  expect(await screen.findByText("Direction from Discovery")).toBeOnTheScreen();
});
