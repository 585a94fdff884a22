import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { type Db, isSqlite } from "../src/db/connection";
import type { TestServer } from "./server";

/** A user with every kind of record, and `secret` in each text that they gave. */
export async function fullAccount(server: TestServer, secret: string, contactCount = 3) {
  const user = await server.signUp();
  async function importAs(title: string): Promise<void> {
    const rows = Array.from({ length: contactCount }, (_, n) => `Ann ${secret}${n},${secret}${n}@example.com,${title}`);
    await user.call("POST", "/contacts/import", Buffer.from(["name,email,title", ...rows].join("\n")));
    await server.runJobs();
  }
  const phoneContact = { deviceContactId: secret, fullName: `Bo ${secret}`, company: `${secret} Ltd` };
  await user.call("POST", "/contacts/sync", { installationId: secret, contacts: [phoneContact] });
  await importAs(`Analyst ${secret}`);
  const abandoned = await user.call("POST", "/goals", { description: `Hiring for ${secret}` });
  await user.call("DELETE", `/goals/${abandoned.id}`);
  const goal = await user.call("POST", "/goals", { description: `Raising money for ${secret}` });
  await importAs(`Partner ${secret}`);

  const [card] = (await user.call("GET", `/recommendations?goalId=${goal.id}`)).recommendations;
  const { personId } = card;
  await user.call("PATCH", `/recommendations/${card.id}`, { status: "saved" });
  await user.call("PATCH", `/people/${personId}`, { notes: `Met at ${secret}` });
  const brief = await user.call("POST", "/briefs", { personId, goalId: goal.id, meetingType: "other" });
  const at = server.context.now().toISOString();
  const outreach = await user.call("POST", "/outreach", { id: randomUUID(), personId, method: "email", at });
  const [update] = (await user.call("GET", "/updates")).updates;
  const ids: Record<string, string> = {
    goalId: goal.id,
    personId,
    cardId: card.id,
    briefId: brief.id,
    outreachId: outreach.id,
    updateId: update.id,
  };
  return { ...user, ids };
}

/** Every row of every table that exists, so that a new table is covered unasked. */
export async function dumpTables(db: Db): Promise<Record<string, string[]>> {
  const tables = isSqlite(db)
    ? sql<{ name: string }>`select name from sqlite_schema where type = 'table'`
    : sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  const dump: Record<string, string[]> = {};
  for (const { name } of (await tables.execute(db)).rows) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}
