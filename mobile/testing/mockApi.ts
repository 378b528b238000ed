import { buildCredits, buildPage, buildProject, CLIENT_CONFIG } from "./factories";

/** A JSON body, a Response, or a function of the request body that returns or throws either. */
export type MockRoutes = Record<`${string} /${string}`, unknown>;

export interface MockApi {
  /** Mutable: a test may replace a route between two requests. */
  routes: MockRoutes;
  listRequestBodies: (route: keyof MockRoutes) => unknown[];
}

const DEFAULT_ROUTES: MockRoutes = {
  "GET /health": { status: "ok" },
  "GET /client-config": CLIENT_CONFIG,
  "GET /credits": buildCredits(100),
  "GET /subscription": { subscription: null },
  "GET /projects": buildPage(buildProject()),
  "GET /projects/project-1": buildProject(),
  "GET /projects/project-1/runs": buildPage(),
  "GET /projects/project-1/attachments": { items: [] },
};

export function buildErrorResponse(status: number, code: string, params = {}): Response {
  return new Response(JSON.stringify({ code, message: code, params }), { status });
}

/** Replaces `fetch`. An unlisted route returns 404. */
export function mockApi(overrides: MockRoutes = {}): MockApi {
  const routes = { ...DEFAULT_ROUTES, ...overrides };
  const requests: { route: string; body: unknown }[] = [];

  async function handleRequest(request: Request): Promise<Response> {
    const route = `${request.method} ${new URL(request.url).pathname}` as keyof MockRoutes;
    const text = await request.text();
    const body: unknown = text ? JSON.parse(text) : undefined;
    requests.push({ route, body });
    const handler = route in routes ? routes[route] : buildErrorResponse(404, "not_found");
    const result: unknown = typeof handler === "function" ? await handler(body, request) : handler;
    return result instanceof Response ? result.clone() : new Response(JSON.stringify(result));
  }

  globalThis.fetch = handleRequest as typeof fetch;
  return {
    routes,
    listRequestBodies: (route) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}
