import type { components } from "./schema";

export type Schemas = components["schemas"];

export { callApi, configureApi } from "./client";
export { ApiError, hasErrorCode } from "./errors";
export { queryClient, TRANSIENT_QUERY_OPTIONS } from "./queryClient";
export { queryKeys } from "./queryKeys";
