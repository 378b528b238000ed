import type { Schemas } from ".";
import { callApi } from "./client";

export function verifyIdToken(
  body: Schemas["SocialSignInRequest"],
): Promise<Schemas["SignInResponse"]> {
  return callApi((api) => api.POST("/auth/social", { body }));
}
