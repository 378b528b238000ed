import type { SharedFile } from "@/core/services/sharing";

import type { Schemas } from ".";
import { callApi, sendRequest } from "./client";
import { ignoreNotFound } from "./errors";
import type { paths } from "./schema";

export type Run = Schemas["RunResponse"];
export type RunSummary = Schemas["RunSummary"];
export type RunRequest = Schemas["RunRequest"];
export type Tool = Schemas["Tool"];
export type ToolInput<Name extends Tool = Tool> = Extract<RunRequest["input"], { tool: Name }>;
export type ToolOutput<Name extends Tool = Tool> = Extract<Run["output"], { tool: Name }>;
export type ExportOptions = NonNullable<
  paths["/runs/{run_id}/export"]["get"]["parameters"]["query"]
>;

const EXPORT_TIMEOUT_MS = 60_000;

export function startRun(body: RunRequest): Promise<Run> {
  return callApi((api) => api.POST("/runs", { body }));
}

export function getRun(runId: string): Promise<Run> {
  return callApi((api) => api.GET("/runs/{run_id}", { params: { path: { run_id: runId } } }));
}

export function deleteRun(runId: string): Promise<void> {
  const params = { path: { run_id: runId } };
  return callApi((api) => api.DELETE("/runs/{run_id}", { params })).catch(ignoreNotFound);
}

export function listRuns(
  projectId: string,
  tool: Tool | null,
  cursor: string | null,
): Promise<Schemas["RunPage"]> {
  const params = { path: { project_id: projectId }, query: { tool, cursor } };
  return callApi((api) => api.GET("/projects/{project_id}/runs", { params }));
}

export function exportRunText(runId: string): Promise<string> {
  const params = { path: { run_id: runId }, query: { format: "txt" as const } };
  return callApi((api) => api.GET("/runs/{run_id}/export", { params, parseAs: "text" }));
}

export async function exportRunFile(runId: string, query: ExportOptions): Promise<SharedFile> {
  const params = { path: { run_id: runId }, query };
  const { data, response } = await sendRequest(
    (api) => api.GET("/runs/{run_id}/export", { params, parseAs: "arrayBuffer" }),
    { timeoutMs: EXPORT_TIMEOUT_MS },
  );
  const [, encodedName = ""] = response.headers.get("Content-Disposition")?.split(/UTF-8''/i) ?? [];
  const [mediaType = ""] = response.headers.get("Content-Type")?.split(";") ?? [];
  return { filename: decodeURIComponent(encodedName), mediaType, content: new Uint8Array(data) };
}

export function getDraftText(
  runId: string,
  part: Schemas["DraftTextPart"],
): Promise<Schemas["DraftText"]> {
  const params = { path: { run_id: runId }, query: { part } };
  return callApi((api) => api.GET("/runs/{run_id}/text", { params }));
}
