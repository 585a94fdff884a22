// Everything in scripts/ that runs before the install may import only Node's own modules.
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = dirname(dirname(fileURLToPath(import.meta.url)));

/** @typedef {import("node:child_process").SpawnSyncOptions} RunOptions */

/** Set-up talks on stderr, so that stdout holds only the command's own result. @type {RunOptions} */
export const ASIDE = { stdio: ["ignore", 2, 2] };

/** Runs a program in the project's root, and exits if it fails. @type {(file: string, args: string[], options?: RunOptions) => void} */
export function run(file, args, options = {}) {
  const { status, error } = spawnSync(file, args, {
    cwd: ROOT,
    stdio: "inherit",
    ...options,
    env: { ...process.env, ...options.env },
  });
  if (status === 0) return;
  console.error(`Failed: ${[file, ...args].join(" ")}${error ? ` (${error.message})` : ""}`);
  process.exit(status ?? 1);
}

/** Through Node, because on Windows `npm` is a batch file that needs a shell. @type {(args: string[], options?: RunOptions) => void} */
export function npm(args, options) {
  const script = process.env.npm_execpath;
  if (!script) throw new Error("Start this script with `npm run`");
  run(process.execPath, [script, ...args], options);
}

/** @param {string} file */
export const readJson = (file) => JSON.parse(readFileSync(file, "utf8"));

/** The script behind an installed package's command. @type {(packageName: string, command?: string) => string} */
export function scriptOf(packageName, command = packageName) {
  const manifest = createRequire(join(ROOT, "app", "package.json")).resolve(`${packageName}/package.json`);
  return join(dirname(manifest), readJson(manifest).bin[command]);
}
