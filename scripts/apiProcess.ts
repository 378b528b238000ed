import type { ChildProcess } from "node:child_process";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

export const SERVER_DIRECTORY = path.join(__dirname, "../server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

const POLL_INTERVAL_MS = 200;

/** Resolves to true once the API answers, or to false if its process exits first. */
export async function waitUntilHealthy(api: ChildProcess, baseUrl: string): Promise<boolean> {
  while (api.exitCode === null && api.signalCode === null) {
    const response = await fetch(`${baseUrl}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
