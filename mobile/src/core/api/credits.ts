import type { Schemas } from ".";
import { callApi } from "./client";

export type Credits = Schemas["CreditsResponse"];

export function getCredits(cursor: string | null): Promise<Credits> {
  return callApi((api) => api.GET("/credits", { params: { query: { cursor } } }));
}
