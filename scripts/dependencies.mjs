import { existsSync } from "node:fs";
import { join } from "node:path";
import { ASIDE, npm, ROOT, readJson } from "./run.mjs";

/** npm writes this list of what it installed last of all, so a broken install has none. */
const INSTALLED_LIST = join(ROOT, "node_modules", ".package-lock.json");

export const isInstalled = () => existsSync(INSTALLED_LIST);

function matchesLockFile() {
  const installed = readJson(INSTALLED_LIST).packages;
  /** @type {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>} */
  const locked = readJson(join(ROOT, "package-lock.json")).packages;
  return Object.entries(locked).every(
    ([path, { version, optional, devOptional }]) =>
      path === "" || (path in installed ? installed[path].version === version : optional || devOptional),
  );
}

export function installIfStale() {
  if (isInstalled() && matchesLockFile()) return;
  console.error("Installing dependencies. The first time takes a few minutes.");
  const command = isInstalled() ? ["install", "--no-save"] : ["ci"];
  // The flags undo what `NODE_ENV=production`, `npm install -g` and `npm pack --dry-run` hand down.
  npm([...command, "--include=dev", "--no-global", "--no-dry-run", "--no-audit", "--no-fund"], ASIDE);
}
