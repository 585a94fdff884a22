import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { ASIDE, ROOT, run, scriptOf } from "./run.mjs";

export const APP_DIR = join(ROOT, "app");
export const WEB_DIR = join(APP_DIR, "dist");
const BUILT_FROM = join(ROOT, "node_modules", ".cache", "web-build-hash");
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|__mocks__|.*\.test\.tsx?)$/;

/** @type {(platforms: string[], outputDir: string) => void} */
export function exportApp(platforms, outputDir) {
  const args = platforms.flatMap((platform) => ["--platform", platform]);
  // Hermes has no compiler for Linux on Arm.
  if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");
  // Without --clear, Metro's cache keeps the settings of an earlier build.
  run(process.execPath, [scriptOf("expo"), "export", ...args, "--clear", "--output-dir", outputDir], {
    ...ASIDE,
    cwd: APP_DIR,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** @type {(folder: string) => string[]} */
function sourcesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : [join(folder, entry.name)]));
}

function hashOfSources() {
  const hash = createHash("sha256");
  hash.update(JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"))));
  for (const file of [...sourcesIn(APP_DIR), ...sourcesIn(join(ROOT, "core")), join(ROOT, "package-lock.json")]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

export function buildWebIfStale() {
  const hash = hashOfSources();
  const isBuilt = existsSync(join(WEB_DIR, "index.html")) && existsSync(BUILT_FROM);
  if (isBuilt && readFileSync(BUILT_FROM, "utf8") === hash) return;
  console.error("Building the web app.");
  rmSync(BUILT_FROM, { force: true });
  exportApp(["web"], WEB_DIR);
  mkdirSync(dirname(BUILT_FROM), { recursive: true });
  writeFileSync(BUILT_FROM, hash);
}
