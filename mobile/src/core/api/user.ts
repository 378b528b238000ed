import type { Schemas } from ".";
import { callApi } from "./client";

export function updateUser(body: Schemas["UserUpdate"]): Promise<Schemas["UserResponse"]> {
  return callApi((api) => api.PATCH("/me", { body }));
}

export function deleteUser(): Promise<void> {
  return callApi((api) => api.DELETE("/me"));
}
