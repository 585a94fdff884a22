import { sql } from "kysely";
import type { Db } from "./connection";
import { migrations } from "./migrations";

const MIGRATION_LOCK = 7_301_001;

/** Kysely's Migrator uses no transaction on SQLite, where a crash would leave half a migration. */
export async function migrate(db: Db, onSqlite: boolean): Promise<void> {
  await db.transaction().execute(async (tx) => {
    if (!onSqlite) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await sql`create table if not exists migrations (name text primary key)`.execute(tx);
    const { rows } = await sql<{ name: string }>`select name from migrations`.execute(tx);
    if (rows.some(({ name }) => !(name in migrations))) {
      throw new Error("This database was written by a newer version of the server");
    }
    for (const [name, apply] of Object.entries(migrations)) {
      if (rows.some((row) => row.name === name)) continue;
      await apply(tx.schema, { bytes: onSqlite ? "blob" : "bytea" });
      await sql`insert into migrations (name) values (${name})`.execute(tx);
    }
  });
}
