import { sql } from "kysely";
import { type Db, isSqlite } from "./connection";

// SQLite zeroes a deleted row, but older copies stay in its log, and in the gaps of pages that were once rebalanced.
// Only rewriting the file removes them. The file's `user_version` is 1 while that is owed, so a crash forgets nothing.

/** Call in the transaction that deletes a user's data. */
export async function markForScrub(tx: Db): Promise<void> {
  if (isSqlite(tx)) await sql`pragma user_version = 1`.execute(tx);
}

/** Every query waits for the rewrite, so a file over `maxBytes` only has its log emptied, and stays marked. */
export async function scrub(db: Db, maxBytes = Number.POSITIVE_INFINITY): Promise<void> {
  if (!isSqlite(db)) return;
  await db.connection().execute(async (connection) => {
    async function pragma(text: string): Promise<number | undefined> {
      const { rows } = await sql<Record<string, number>>`pragma ${sql.raw(text)}`.execute(connection);
      return Object.values(rows[0] ?? {})[0];
    }
    const emptyLog = async () => (await pragma("wal_checkpoint(truncate)")) === 0;
    if (!(await pragma("user_version")) || !(await emptyLog())) return;
    if (Number(await pragma("page_count")) * Number(await pragma("page_size")) > maxBytes) return;
    await sql`vacuum`.execute(connection);
    if (await emptyLog()) await pragma("user_version = 0");
  });
}
