/** Exports the production iOS and Android bundles, and checks their size and their sources. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const MAX_BUNDLE_BYTES = 7_000_000;
const PLATFORMS = ["ios", "android"];
const DEV_SOURCE = /(^|\/)mobile\/(dev|testing)\//;
// The Hermes compiler has no build for Linux on Arm, where the JavaScript bundle is checked.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function exportBundles(outputDirectory: string): void {
  const options = [
    "--source-maps",
    "--output-dir",
    outputDirectory,
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ];
  execFileSync("npx", ["expo", "export", ...options], {
    cwd: path.join(__dirname, "../mobile"),
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"),
  );
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  const byteCount = statSync(bundlePath).size;

  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} sources`);
  if (!sources.some((source) => source.endsWith("mobile/index.ts"))) {
    throw new Error(`${platform} bundle does not contain the production entry`);
  }
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle contains ${devSources.join(", ")}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, got ${byteCount}`,
    );
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "wherein-export-"));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
