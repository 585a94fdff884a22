// Brings a checkout up to date for a command: `node scripts/set-up.mjs dependencies web browser`.
import { installIfStale, isInstalled } from "./dependencies.mjs";
import { buildWebIfStale } from "./expo.mjs";
import { bundleServer } from "./package.mjs";

/** @type {Record<string, () => unknown>} */
const steps = {
  dependencies: installIfStale,
  "first-install": () => isInstalled() || installIfStale(),
  web: buildWebIfStale,
  server: bundleServer,
  browser: async () => (await import("./browser.mjs")).installBrowserIfMissing(),
};

for (const name of process.argv.slice(2)) {
  const step = steps[name];
  if (!step) throw new Error(`Unknown step "${name}". Choose from: ${Object.keys(steps).join(", ")}`);
  await step();
}
