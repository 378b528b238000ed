import { buildCredits, buildPage, buildProject, buildRun, DESCRIPTION } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { pressButton, renderApp, setConnected } from "@testing/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

const FORM_URL = "/tools/drafting?projectId=project-1";

async function openForm(routes = {}) {
  const app = await renderApp(FORM_URL, { routes });
  await screen.findByRole("button", { name: /Foldable drone arm/ });
  return app;
}

it("starts from the project's description", async () => {
  await openForm();

  expect(screen.getByLabelText("Describe the invention")).toHaveDisplayValue(DESCRIPTION);
});

it("refuses a description under 50 characters", async () => {
  await openForm({ "GET /projects/project-1": buildProject({ description: "A hinge." }) });

  await pressButton(/^Run/);

  expect(await screen.findByRole("alert")).toHaveTextContent("Write at least 50 characters.");
});

it("keeps typed text when the app restarts", async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText("Describe the invention"), "A tapered sleeve");
  screen.unmount();

  await openForm();

  expect(screen.getByLabelText("Describe the invention")).toHaveDisplayValue("A tapered sleeve");
});

it("reopens for its own project after the user switched to another", async () => {
  const otherProject = buildProject({ id: "project-2", title: "Cold plate" });
  const routes = {
    "GET /projects": buildPage(otherProject),
    "GET /projects/project-2": otherProject,
  };
  await openForm(routes);
  await pressButton(/Foldable drone arm/);
  fireEvent.press(await screen.findByRole("radio", { name: /Cold plate/ }));
  screen.unmount();

  await renderApp(FORM_URL, { routes });

  expect(await screen.findByRole("button", { name: /Foldable drone arm/ })).toBeOnTheScreen();
});

it("drops the description that it copied from a project since deleted", async () => {
  await openForm();
  screen.unmount();

  await renderApp(FORM_URL, {
    routes: { "GET /projects/project-1": buildErrorResponse(404, "not_found") },
  });

  await waitFor(() =>
    expect(screen.getByLabelText("Describe the invention")).toHaveDisplayValue(""),
  );
});

it("names the AI provider before the run starts", async () => {
  await openForm();

  await pressButton(/^Run/);

  expect(await screen.findByText(/Your text goes to Test AI/)).toBeOnTheScreen();
});

it("offers Plans when the balance is insufficient", async () => {
  await openForm({ "GET /credits": buildCredits(5) });

  await pressButton(/^Run/);

  expect(
    await screen.findByRole("heading", { name: "You need 15 more credits" }),
  ).toBeOnTheScreen();
});

it("repeats the run ID when it retries after a lost response", async () => {
  const startRun = jest
    .fn()
    .mockRejectedValueOnce(new Error("connection reset"))
    .mockResolvedValue(buildRun());
  const { api } = await openForm({ "POST /runs": startRun, "GET /runs/run-1": buildRun() });
  await pressButton(/^Run/);
  await pressButton("Start drafting");
  await screen.findByText(/Couldn’t reach Wherein/);

  await pressButton("Start drafting");

  await screen.findByRole("heading", { name: "Waiting to start" });
  const [firstRequest, secondRequest] = api.listRequestBodies("POST /runs");
  expect(secondRequest).toEqual(firstRequest);
});

it("disables Run when offline", async () => {
  await openForm();

  await setConnected(false);

  expect(screen.getByRole("button", { name: /^Run/ })).toBeDisabled();
});
