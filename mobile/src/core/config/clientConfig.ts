import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";

import { callApi, type Schemas } from "@/core/api";

export type ClientConfig = Schemas["ClientConfig"];

export const ClientConfigContext = createContext<ClientConfig | null>(null);

export function useClientConfigQuery(): UseQueryResult<ClientConfig> {
  return useQuery({
    queryKey: ["client-config"],
    queryFn: () => callApi((api) => api.GET("/client-config")),
  });
}

/** The server's costs, limits and tiers. Signed-in screens render only after they have loaded. */
export function useClientConfig(): ClientConfig {
  const config = use(ClientConfigContext);
  if (!config) throw new Error("useClientConfig must be called inside ClientConfigContext");
  return config;
}
