/** Starts the dev API and then Expo. Expo owns the terminal, so its QR code and keys work. */
import { type ChildProcess, spawn } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { PYTHON_PATH, SERVER_DIRECTORY, waitUntilHealthy } from "./apiProcess";

const API_PORT = 8000;
const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt";

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

/** When one process exits, the other is stopped too. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

async function main(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);

  const api = superviseChild(
    spawn(PYTHON_PATH, ["-m", "dev", "--port", String(API_PORT)], {
      cwd: SERVER_DIRECTORY,
      stdio: ["ignore", "inherit", "inherit"],
    }),
  );
  if (!(await waitUntilHealthy(api, `http://127.0.0.1:${API_PORT}`))) return;

  const expoArguments = [
    require.resolve("expo/bin/cli"),
    "start",
    "dev",
    "--dev-client",
    ...process.argv.slice(2),
  ];
  superviseChild(
    spawn(process.execPath, expoArguments, {
      cwd: path.join(__dirname, "../mobile"),
      stdio: "inherit",
    }),
  );
}

void main();
