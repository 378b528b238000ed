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

it("disables Run without a jurisdiction", async () => {
  await openForm();

  fireEvent.press(screen.getByRole("checkbox", { name: "United States" }));

  expect(await screen.findByText("Choose at least one place.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Run/ })).toBeDisabled();
});
