import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect } from "kysely";
import pg from "pg";
import type { Settings } from "../settings";
import { migrate } from "./migrate";
import type { Tables } from "./tables";
import { withoutNul } from "./without-nul";

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type DbSettings = Pick<Settings, "DATA_DIR" | "DATABASE_URL">;

export const sqliteFileIn = (dataDir: string): string => join(dataDir, "networking.sqlite");

function connectSqlite(dataDir: string): Db {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqliteFileIn(dataDir));
  for (const pragma of ["journal_mode = WAL", "synchronous = FULL", "secure_delete = ON", "foreign_keys = ON"]) {
    database.pragma(pragma);
  }
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

function connectPostgres(connectionString: string): Db {
  // Counts and sums arrive as text otherwise.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A broken connection fails its query and is replaced. Unheard, its error event would end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [withoutNul] });
}

export async function openDatabase({ DATA_DIR, DATABASE_URL }: DbSettings): Promise<Db> {
  const db = DATABASE_URL ? connectPostgres(DATABASE_URL) : connectSqlite(DATA_DIR);
  await migrate(db, isSqlite(db));
  return db;
}

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

export const isDiskFull = ({ code }: { code?: unknown }): boolean => code === "SQLITE_FULL" || code === "53100";
