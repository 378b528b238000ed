import { renderApp } from "@testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function openForm() {
  await renderApp("/tools/strategy?projectId=project-1");
  await screen.findByRole("button", { name: /Foldable drone arm/ });
}

it("preselects only the office of the interface language", async () => {
  await openForm();

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent("United States");
});

it("refuses a run without a jurisdiction", async () => {
  await openForm();
  fireEvent.press(screen.getByRole("checkbox", { name: "United States" }));

  fireEvent.press(screen.getByRole("button", { name: /^Run/ }));

  expect(await screen.findByRole("alert")).toHaveTextContent("Choose at least one place.");
});
