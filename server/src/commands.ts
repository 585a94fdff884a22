import { randomBytes } from "node:crypto";
import { text } from "node:stream/consumers";
import { Command } from "commander";
import { backUp, restore } from "./db/backup";
import { openDatabase } from "./db/connection";
import { readDirectory } from "./providers/directory";
import { startServer, stopOnSignal } from "./server";
import { resetPassword } from "./services/passwords";
import { readSettings } from "./settings";

const program = new Command("ai-networking-assistant")
  .description("The networking assistant's server. Settings come from the environment: see docs/server.md.")
  .showHelpAfterError();

program
  .command("serve")
  .description("serve the API and the web app")
  .action(async () => {
    const server = await startServer(readSettings());
    stopOnSignal(server);
    console.log(`Ready at ${server.url}`);
  });

program
  .command("backup <file>")
  .description("copy all data to a new file; safe while the server runs")
  .action(async (file: string) => {
    await backUp(readSettings(), file);
    console.log(`Backed up to ${file}`);
  });

program
  .command("restore <file>")
  .description("restore a backup into an empty DATA_DIR or PostgreSQL database")
  .action(async (file: string) => {
    await restore(readSettings(), file);
    console.log(`Restored from ${file}`);
  });

program
  .command("reset-password <email>")
  .description("give an account a new random password, and sign it out everywhere")
  .option("--stdin", "read the new password from standard input instead")
  .action(async (email: string, { stdin }: { stdin?: true }) => {
    const password = stdin ? (await text(process.stdin)).replace(/\r?\n$/, "") : randomBytes(12).toString("base64url");
    const db = await openDatabase(readSettings());
    await resetPassword(db, email.trim().toLowerCase(), password).finally(() => db.destroy());
    console.log(stdin ? "Password changed" : `New password: ${password}`);
  });

program
  .command("check-directory <file>")
  .description("report the lines of a directory file that the server would skip")
  .action(async (file: string) => {
    const profiles = await readDirectory(file, (problem) => {
      console.error(problem);
      process.exitCode = 1;
    });
    console.log(`Profiles that would load: ${profiles.length}`);
  });

/** A failure is printed as its message alone, and ends the process. */
export async function runCommand(args: string[]): Promise<void> {
  await program.parseAsync(args, { from: "user" }).catch((error: Error) => {
    console.error(error.message || error);
    process.exit(1);
  });
}
