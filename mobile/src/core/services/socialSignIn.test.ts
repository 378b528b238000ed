import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";

import { googleSignIn, ignoreSignInRedirect } from "./socialSignIn";

jest.mock("expo-auth-session", () => ({
  AuthRequest: jest.fn(),
  Prompt: {},
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "id-token" })),
  fetchUserInfoAsync: async () => ({ email: "inventor@gmail.com" }),
}));

function mockPrompt(result: object) {
  const request = { codeVerifier: "verifier", promptAsync: async () => result };
  jest.mocked(AuthRequest).mockImplementation(() => request as unknown as AuthRequest);
}

it("exchanges the authorization code and the PKCE verifier for an ID token", async () => {
  mockPrompt({ type: "success", params: { code: "code-1" } });

  const identity = await googleSignIn.requestIdentity();

  expect(identity).toEqual({ idToken: "id-token", email: "inventor@gmail.com" });
  expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toMatchObject({
    code: "code-1",
    extraParams: { code_verifier: "verifier" },
  });
});

it.each([{ type: "dismiss" }, { type: "error", params: { error: "access_denied" } }])(
  "treats %j as a cancellation",
  async (result) => {
    mockPrompt(result);

    expect(await googleSignIn.requestIdentity()).toBeNull();
  },
);

it.each([
  ["app.wherein.mobile:/oauthredirect?code=code-1", null],
  ["wherein://credits", "wherein://credits"],
])("routes the system link %s to %s", (path, expectedPath) => {
  expect(ignoreSignInRedirect({ path })).toBe(expectedPath);
});
