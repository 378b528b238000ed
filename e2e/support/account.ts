import { randomUUID } from "node:crypto";

import { type APIRequestContext, expect, request } from "@playwright/test";

import type { components } from "../../mobile/src/core/api/schema";

export type Schemas = components["schemas"];
type Run = Schemas["RunResponse"];
type RunRequest = Schemas["RunRequest"];

const DAY_MS = 24 * 60 * 60 * 1000;

/** A new user, with the API calls that arrange a test. */
export class Account {
  private constructor(
    readonly api: APIRequestContext,
    readonly credentials: Schemas["SignInResponse"],
  ) {}

  static async create(apiUrl: string, language: Schemas["Language"]): Promise<Account> {
    const email = `inventor-${randomUUID().slice(0, 6)}@example.com`;
    const options = { baseURL: apiUrl, failOnStatusCode: true };
    const anonymousApi = await request.newContext(options);
    await anonymousApi.post("/auth/code/request", { data: { email, language } });
    const { code } = await (
      await anonymousApi.get("/dev/sign-in-code", { params: { email } })
    ).json();
    const credentials = await (
      await anonymousApi.post("/auth/code/verify", { data: { email, code } })
    ).json();
    await anonymousApi.dispose();
    const extraHTTPHeaders = { Authorization: `Bearer ${credentials.token}`, Connection: "close" };
    return new Account(await request.newContext({ ...options, extraHTTPHeaders }), credentials);
  }

  async getJson<Body>(path: string): Promise<Body> {
    return (await this.api.get(path)).json();
  }

  async getBalance(): Promise<number> {
    return (await this.getJson<Schemas["CreditsResponse"]>("/credits")).balance;
  }

  /** `ageDays` backdates the lot. */
  async grantCredits(amount: number, { ageDays }: { ageDays?: number } = {}): Promise<void> {
    const grantedAt = ageDays ? new Date(Date.now() - ageDays * DAY_MS) : undefined;
    await this.api.post("/dev/credits", {
      data: { email: this.credentials.user.email, amount, grantedAt },
    });
  }

  async setModelMode(mode: "ok" | "error" | "timeout" | "malformed"): Promise<void> {
    await this.api.put("/dev/language-model", { data: { mode } });
  }

  async createProject(
    title = "Foldable drone arm",
    description = "",
  ): Promise<Schemas["ProjectResponse"]> {
    return (await this.api.post("/projects", { data: { title, description } })).json();
  }

  /** Grants the run's cost and starts it, by default in a new project and the user's language. */
  async startRun(input: RunRequest["input"], overrides: Partial<RunRequest> = {}): Promise<Run> {
    const { toolCosts } = await this.getJson<Schemas["ClientConfig"]>("/client-config");
    const data: RunRequest = {
      id: randomUUID(),
      projectId: overrides.projectId ?? (await this.createProject()).id,
      outputLanguage: this.credentials.user.language,
      expectedCost: toolCosts[input.tool],
      input,
      ...overrides,
    };
    await this.grantCredits(data.expectedCost);
    return (await this.api.post("/runs", { data })).json();
  }

  /** Like `startRun`, but resolves once the run is done or has failed. */
  async finishRun(input: RunRequest["input"], overrides: Partial<RunRequest> = {}): Promise<Run> {
    const { id } = await this.startRun(input, overrides);
    const getRun = (): Promise<Run> => this.getJson(`/runs/${id}`);
    await expect.poll(async () => (await getRun()).status).toMatch(/done|failed/);
    return getRun();
  }
}
