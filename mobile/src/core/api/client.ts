import createClient, { type Client } from "openapi-fetch";

import { ApiError } from "./errors";
import type { components, paths } from "./schema";

const DEFAULT_TIMEOUT_MS = 15_000;

interface ApiConnection {
  baseUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

interface RequestOptions {
  timeoutMs?: number;
}

type ErrorBody = components["schemas"]["ErrorResponse"];
type Operation<Data> = (
  api: Client<paths>,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

let connection: ApiConnection;

export function configureApi(value: ApiConnection): void {
  connection = value;
}

function buildHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** For native modules that send their own request, such as an upload or an image view. */
export function getAuthorizedTarget(path: string): {
  uri: string;
  headers: Record<string, string>;
} {
  return { uri: connection.baseUrl + path, headers: buildHeaders(connection.getToken()) };
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === "object" && body !== null && "code" in body;
}

/** Converts an error response. A 401 for the current token also ends the session. */
export function createResponseError(
  status: number,
  body: unknown,
  sentToken = connection.getToken(),
): ApiError {
  if (status === 401 && sentToken === connection.getToken()) connection.onUnauthorized();
  if (isErrorBody(body)) return new ApiError(status, body.code, body.message, body.params);
  return new ApiError(status, "service_unavailable", `HTTP ${status} without an error body`);
}

/** Resolves to the data and the response of a successful request; otherwise throws ApiError. */
export async function sendRequest<Data>(
  operation: Operation<Data>,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<{ data: Data; response: Response }> {
  const token = connection.getToken();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const api = createClient<paths>({
    baseUrl: connection.baseUrl,
    headers: buildHeaders(token),
    signal: controller.signal,
  });
  const { data, error, response } = await operation(api)
    .catch((cause: unknown) => {
      // expo/fetch rejects an abort with a plain Error, so the signal tells the two cases apart.
      if (controller.signal.aborted) {
        throw new ApiError(0, "request_timeout", `no response within ${timeoutMs} ms`);
      }
      connection.onReachabilityChange(false);
      throw new ApiError(0, "network_error", String(cause));
    })
    .finally(() => clearTimeout(timer));
  connection.onReachabilityChange(true);
  // The caller would cache this user's data for whoever signs in next.
  if (token && token !== connection.getToken()) {
    throw new ApiError(401, "unauthorized", "the session ended before the response arrived");
  }
  if (!response.ok) throw createResponseError(response.status, error, token);
  return { data: data as Data, response };
}

export async function callApi<Data>(
  operation: Operation<Data>,
  options?: RequestOptions,
): Promise<Data> {
  return (await sendRequest(operation, options)).data;
}
