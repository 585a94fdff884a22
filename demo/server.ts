import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createLocalJWKSet } from "jose";
import { ApiClient, PASSWORD } from "../harness/api-client";
import { directoryFile } from "../harness/files";
import { buildApp } from "../server/src/app";
import type { Context } from "../server/src/context";
import { openDatabase } from "../server/src/db/connection";
import { backgroundJobs } from "../server/src/jobs";
import { createLog } from "../server/src/log";
import { loadMatching } from "../server/src/matching";
import { directoryProvider } from "../server/src/providers/directory";
import { Scheduler } from "../server/src/scheduler";
import { type RunningServer, startServer } from "../server/src/server";
import type { Settings } from "../server/src/settings";
import { addressBook, DAYS_SINCE_IMPORT, daysAgo, directoryAt } from "./network";

export const DEMO_ACCOUNT = { email: "demo@example.com", password: PASSWORD };
export const DEMO_GOALS = [
  "Raising a seed round for a fintech app",
  "Selling patient billing software to hospital CFOs and revenue cycle leaders",
  "Hiring a senior backend engineer with payments experience in New York",
];

/**
 * Signs up and imports through the API of a server whose clock stands a week back. The demo server then finds the
 * contacts due for a refresh, and detects the week's changes as it would any others.
 */
async function importLastWeek(settings: Settings): Promise<void> {
  const scheduler = new Scheduler();
  const context: Context = {
    now: () => daysAgo(DAYS_SINCE_IMPORT),
    db: await openDatabase(settings),
    matching: await loadMatching({
      modelDir: settings.MODEL_DIR,
      sentenceModel: settings.SENTENCE_MODEL === "on",
      log: console.log,
    }),
    provider: directoryProvider(directoryAt("at import")),
    google: { clientIds: {}, keys: createLocalJWKSet({ keys: [] }) },
    about: { directoryProfiles: 0 },
    log: createLog("warn"),
    wake: (job) => scheduler.wake(job),
  };
  const app = await buildApp(context);
  scheduler.start(context, backgroundJobs);
  try {
    const client = new ApiClient(await app.listen({ host: "127.0.0.1", port: 0 }));
    const user = await client.signUp(DEMO_ACCOUNT.email, Intl.DateTimeFormat().resolvedOptions().timeZone);
    await user.call("syncContacts", { body: { installationId: "demo", contacts: addressBook } });
    await user.enriched();
    for (const description of DEMO_GOALS) await user.call("createGoal", { body: { description } });
  } finally {
    await Promise.all([app.close(), scheduler.stop()]);
    await Promise.all([context.matching.close(), context.db.destroy()]);
  }
}

/** The real server on a fictional network, in a folder that goes when the process ends. */
export async function startDemoServer(operatorSettings: Settings): Promise<RunningServer> {
  const folder = mkdtempSync(join(tmpdir(), "networking-demo-"));
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  const DIRECTORY_FILE = join(folder, "directory.jsonl");
  const settings = {
    ...operatorSettings,
    DATA_DIR: folder,
    DIRECTORY_FILE,
    DATABASE_URL: undefined,
    PROFILE_PROVIDER_URL: undefined,
  };
  writeFileSync(DIRECTORY_FILE, directoryFile(directoryAt("today")));
  await importLastWeek(settings);
  return startServer(settings, DEMO_ACCOUNT);
}
