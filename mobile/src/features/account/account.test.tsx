import { buildDraftDocument } from "@testing/documents";
import { CREDENTIALS } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { advanceTime, renderApp, setConnected } from "@testing/renderApp";
import { buildSubscription } from "@testing/subscriptions";
import { fireEvent, screen } from "@testing-library/react-native";

const WELCOME_BUTTON = { name: "Send me a code" };
const DELETE_BUTTON = { name: "Delete my account" };

async function pressSignOut() {
  fireEvent.press(await screen.findByRole("button", { name: /^Sign out/ }));
}

async function confirmSignOut() {
  await pressSignOut();
  const [, sheetButton] = screen.getAllByRole("button", { name: "Sign out" });
  fireEvent.press(sheetButton!);
}

async function typeConfirmation(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Type “DELETE” to confirm"), text);
}

it("sends a language that was chosen offline once the connection returns", async () => {
  const routes = { "PATCH /me": { ...CREDENTIALS.user, language: "ja" } };
  const { api } = await renderApp("/settings", { routes });
  const option = await screen.findByRole("radio", { name: "日本語" });
  await setConnected(false);
  fireEvent.press(option);
  await screen.findByRole("heading", { name: "設定" });

  await setConnected(true);
  await advanceTime(10);

  expect(api.listRequestBodies("PATCH /me")).toEqual([{ language: "ja" }]);
});

it("revokes the token on sign-out", async () => {
  const revokeToken = jest.fn((_body, request: Request) => request.headers.get("Authorization"));
  await renderApp("/settings", { routes: { "POST /auth/sign-out": revokeToken } });

  await confirmSignOut();

  await screen.findByRole("button", WELCOME_BUTTON);
  expect(revokeToken).toHaveReturnedWith("Bearer test-token");
});

it("signs out when the server cannot be reached", async () => {
  const routes = { "POST /auth/sign-out": () => Promise.reject(new Error("network is down")) };
  const { services } = await renderApp("/settings", { routes });

  await confirmSignOut();

  await screen.findByRole("button", WELCOME_BUTTON);
  expect(await services.tokenStore.readValue()).toBeNull();
});

it("says that signing out erases unsaved text", async () => {
  await renderApp("/settings");

  await pressSignOut();

  expect(screen.getByText(/haven’t run or saved is erased/)).toBeOnTheScreen();
});

it("warns before signing out with unsynced edits", async () => {
  const routes = {
    "GET /documents/document-1": buildDraftDocument({ claims: ["An arm."] }),
    "PATCH /documents/document-1": buildErrorResponse(503, "service_unavailable"),
  };
  await renderApp("/documents/document-1/blocks/claim-1", { routes });
  fireEvent.changeText(await screen.findByDisplayValue("An arm."), "A folding arm.");
  await advanceTime(5_000);
  screen.unmount();
  await renderApp("/settings", { routes });

  await pressSignOut();

  expect(await screen.findByText("Some edits haven’t synced")).toBeOnTheScreen();
});

it("disables deletion until the whole word is typed", async () => {
  await renderApp("/delete-account");

  await typeConfirmation("DELET");

  expect(screen.getByRole("button", DELETE_BUTTON)).toBeDisabled();
});

it("accepts the word in any case and width", async () => {
  await renderApp("/delete-account");

  await typeConfirmation("ｄｅｌｅｔｅ ");

  expect(screen.getByRole("button", DELETE_BUTTON)).toBeEnabled();
});

it("warns that a renewing subscription continues after deletion", async () => {
  await renderApp("/delete-account", { routes: { "GET /subscription": buildSubscription() } });
  await advanceTime(100);

  expect(screen.getByText("Your subscription continues")).toBeOnTheScreen();
});

it("stays signed in when deletion fails", async () => {
  const routes = { "DELETE /me": buildErrorResponse(503, "service_unavailable") };
  const { services } = await renderApp("/delete-account", { routes });
  await typeConfirmation("DELETE");

  fireEvent.press(screen.getByRole("button", DELETE_BUTTON));

  expect(await screen.findByRole("alert")).toHaveTextContent(/unavailable right now/);
  expect(await services.tokenStore.readValue()).not.toBeNull();
});
