import type { Schemas } from ".";
import { callApi } from "./client";

export type DraftCheck = Schemas["DraftCheckResponse"];

export function checkDraft(body: Schemas["DraftCheckRequest"]): Promise<DraftCheck> {
  return callApi((api) => api.POST("/draft-checks", { body }));
}
