import AsyncStorage from "@react-native-async-storage/async-storage";
import { CREDENTIALS } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { advanceTime, renderApp } from "@testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import { extractCode } from "./CodeInput";

function openCodeScreen(verifyResponse: unknown) {
  return renderApp("/sign-in-code?email=inventor%40example.com", {
    isSignedIn: false,
    routes: { "POST /auth/code/verify": verifyResponse },
  });
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText("Six-digit code"), code);
}

it.each(["482913", "482 913", "４８２９１３", "Valid for 10 minutes: 482913"])(
  "reads the code in %s",
  (text) => {
    expect(extractCode(text)).toBe("482913");
  },
);

it("verifies the code for an address with a plus sign", async () => {
  const routes = { "POST /auth/code/request": null, "POST /auth/code/verify": CREDENTIALS };
  const { api } = await renderApp("/", { isSignedIn: false, routes });
  fireEvent.changeText(await screen.findByLabelText("E-mail"), " inventor+arm@example.com ");
  fireEvent.press(screen.getByRole("button", { name: "Send me a code" }));
  await screen.findByLabelText("Six-digit code");

  enterCode("482913");

  await screen.findByText("Draft a patent");
  expect(api.listRequestBodies("POST /auth/code/verify")).toEqual([
    { email: "inventor+arm@example.com", code: "482913" },
  ]);
});

it("shows a wrong code inline", async () => {
  await openCodeScreen(buildErrorResponse(400, "code_incorrect", { remaining: 4 }));

  enterCode("000000");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "That code isn’t right. Attempts left: 4.",
  );
});

it("reports a timeout after 15 seconds", async () => {
  await openCodeScreen(
    (_body: unknown, { signal }: Request) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  enterCode("482913");

  await advanceTime(15_001);

  expect(await screen.findByRole("alert")).toHaveTextContent("That took too long. Try again.");
});

it("enables resending after the countdown", async () => {
  await openCodeScreen(CREDENTIALS);
  expect(screen.getByRole("button", { name: "Send a new code in 30 s" })).toBeDisabled();

  await advanceTime(30_000);

  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
});

describe("after a 401", () => {
  async function expireSession() {
    const app = await renderApp("/", {
      routes: { "GET /credits": buildErrorResponse(401, "unauthorized") },
    });
    await screen.findByText("You’ve been signed out");
    return app;
  }

  it("clears the token", async () => {
    const { services } = await expireSession();

    expect(await services.tokenStore.readValue()).toBeNull();
  });

  it("clears the offline cache", async () => {
    await expireSession();

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes("query:"))).toEqual([]);
  });
});
