import { runCommand } from "./commands";

await runCommand(["serve"]);
