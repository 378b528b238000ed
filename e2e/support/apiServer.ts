import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { PYTHON_PATH, SERVER_DIRECTORY, waitUntilHealthy } from "../../scripts/apiProcess";

interface ApiServer {
  url: string;
  stop: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Starts the dev API on its own temporary database. */
export async function startApiServer(): Promise<ApiServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    PYTHON_PATH,
    ["-m", "dev", "--temporary", "--host", "127.0.0.1", "--port", String(port)],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, SAMPLE_LATENCY_SECONDS: "0.05" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  if (!(await waitUntilHealthy(child, url))) {
    throw new Error(`API exited with code ${child.exitCode}`);
  }
  return {
    url,
    stop: async () => {
      child.kill();
      await once(child, "exit");
    },
  };
}
