import type { Schemas } from ".";
import { callApi } from "./client";

export function requestCode(body: Schemas["CodeRequest"]): Promise<void> {
  return callApi((api) => api.POST("/auth/code/request", { body }));
}

export function verifyCode(body: Schemas["CodeVerification"]): Promise<Schemas["SignInResponse"]> {
  return callApi((api) => api.POST("/auth/code/verify", { body }));
}

export function revokeToken(): Promise<void> {
  return callApi((api) => api.POST("/auth/sign-out"));
}
