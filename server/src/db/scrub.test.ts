import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { testServer } from "../../testing";
import { onPostgres } from "../../testing/database";
import { fullAccount } from "../../testing/full-account";
import { markForScrub, scrub } from "./scrub";
import { removeUser } from "./users";

async function start() {
  const server = await testServer();
  const { DATA_DIR } = server.settings;
  const user = await fullAccount(server, "quokka", 200);
  await fullAccount(server, "other", 200);
  // The copies that rebalancing leaves are a matter of chance. With this off, there are sure to be some.
  await sql`pragma secure_delete = off`.execute(server.context.db);
  const isOnDisk = () =>
    readdirSync(DATA_DIR).some((file) => /quokka/i.test(readFileSync(join(DATA_DIR, file), "latin1")));
  return { server, user, isOnDisk };
}

describe.skipIf(onPostgres)("the SQLite file and its log", () => {
  test.each(["/me/data", "/me"])("hold nothing of the user once DELETE %s has answered", async (path) => {
    const { user, isOnDisk } = await start();
    expect(isOnDisk()).toBe(true);
    await user.call("DELETE", path);
    expect(isOnDisk()).toBe(false);
  });

  test("are scrubbed by housekeeping where they were too large to do at once", async () => {
    const { server, user, isOnDisk } = await start();
    const { db } = server.context;
    await removeUser(db, user.user.id);
    await markForScrub(db);
    await scrub(db, 1);
    expect(isOnDisk()).toBe(true);
    await server.runJobs();
    expect(isOnDisk()).toBe(false);
  });
});
