import type { components } from "./schema";

/** The server's codes, and the app's own for a request that got no response. */
export type ErrorCode =
  components["schemas"]["ErrorResponse"]["code"] | "network_error" | "request_timeout";

/** A failed request. `status` is 0 when no response arrived. The app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly params: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

/** For a deletion: an earlier attempt or another device may already have performed it. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, "not_found")) throw error;
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
