// npm runs `prepare` before it packs, and it is the only script that runs when the package is installed from git.
import { realpathSync } from "node:fs";
import { ROOT, run } from "./run.mjs";

const { npm_command: command = "", INIT_CWD = ROOT } = process.env;
// It also runs after a plain install inside a checkout, which needs no build.
const isInstallInCheckout = !["pack", "publish"].includes(command) && realpathSync(INIT_CWD).startsWith(ROOT);

if (!isInstallInCheckout) run(process.execPath, ["scripts/set-up.mjs", "dependencies", "web", "server"]);
