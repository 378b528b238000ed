import { type FullConfig, request } from "@playwright/test";

const BUILD_TIMEOUT_MS = 900_000;

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const client = await request.newContext({
    baseURL: config.projects[0].use.baseURL,
    timeout: BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get("/")).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  await client.get(bundlePath);
  await client.dispose();
}
