import { rmSync } from "node:fs";
import { join } from "node:path";
import { ROOT, readJson } from "./run.mjs";

const manifest = readJson(join(ROOT, "package.json"));
/** The installed command. It lies as deep as server/src, so both find the web build at one relative path. */
export const COMMAND = join(ROOT, manifest.bin[manifest.name]);

/** Bundles the project's own TypeScript. Libraries stay out, and are installed as the package's dependencies. */
export async function bundleServer() {
  const { build } = await import("esbuild");
  const outdir = join(COMMAND, "..");
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["server/src/cli.ts", "server/src/matching/sentence-model/embedder-process.ts"],
    entryNames: "[name]",
    outdir,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20.19",
    packages: "external",
    alias: { "@networking/core": "./core/src/index.ts" },
    logLevel: "warning",
  });
}
