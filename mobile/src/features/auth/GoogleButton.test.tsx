import { CREDENTIALS } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { renderApp } from "@testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import type { SocialSignIn } from "@/core/services/socialSignIn";

const GOOGLE_BUTTON = { name: "Continue with Google" };
const IDENTITY = { idToken: "id-token", email: "inventor@example.com" };

async function continueWithGoogle(requestIdentity: SocialSignIn["requestIdentity"]) {
  const { api } = await renderApp("/welcome", {
    isSignedIn: false,
    services: { socialSignIn: { isAvailable: true, requestIdentity } },
    routes: {
      "POST /auth/code/request": {},
      "POST /auth/social": ({ code }: { code?: string }) =>
        code ? CREDENTIALS : buildErrorResponse(403, "email_code_required"),
    },
  });
  fireEvent.press(await screen.findByRole("button", GOOGLE_BUTTON));
  return api;
}

it("is hidden when the platform has no client ID", async () => {
  await renderApp("/welcome", { isSignedIn: false });

  await screen.findByRole("button", { name: "Send me a code" });

  expect(screen.queryByRole("button", GOOGLE_BUTTON)).toBeNull();
});

it("sends the e-mail code with the ID token when the server asks for one", async () => {
  const api = await continueWithGoogle(async () => IDENTITY);

  fireEvent.changeText(await screen.findByLabelText("Six-digit code"), "123456");

  await screen.findByLabelText("Balance: 100 credits");
  expect(api.listRequestBodies("POST /auth/social")[1]).toEqual({
    provider: "google",
    idToken: "id-token",
    language: "en",
    code: "123456",
  });
});

it("suggests an e-mail code when Google's flow fails", async () => {
  await continueWithGoogle(() => Promise.reject(new Error("invalid_client")));

  expect(await screen.findByRole("alert")).toHaveTextContent(/or use an e-mail code/);
});
