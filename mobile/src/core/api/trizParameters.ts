import type { Schemas } from ".";
import { callApi } from "./client";

export type TrizEntry = Schemas["TrizEntry"];

export async function listTrizParameters(language: Schemas["Language"]): Promise<TrizEntry[]> {
  const { items } = await callApi((api) =>
    api.GET("/triz-parameters", { params: { query: { language } } }),
  );
  return items;
}
