import { execFile } from "node:child_process";
import { chmodSync, existsSync, mkdirSync, renameSync, rmSync } from "node:fs";
import { dirname } from "node:path";
import { promisify } from "node:util";
import Sqlite from "better-sqlite3";
import { type DbSettings, sqliteFileIn } from "./connection";

/** Other users of the machine can read a command line, so the password goes through the environment. */
async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = "";
  await promisify(execFile)(tool, ["--no-owner", "--no-privileges", `--dbname=${url.href}`, ...args], { env });
}

/** A consistent copy, even while a server writes. Fails on a damaged file, or one that isn't this server's. */
function copySqlite(from: string, to: string): void {
  const source = new Sqlite(from, { fileMustExist: true });
  try {
    source.prepare("select name from migrations").all();
    source.prepare("vacuum into ?").run(to);
  } finally {
    source.close();
  }
}

/** The file appears whole or not at all, and never replaces another. */
async function createFile(path: string, write: (draft: string) => void | Promise<void>): Promise<void> {
  if (existsSync(path)) throw new Error(`${path} already exists. Move it aside first`);
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const draft = `${path}.${process.pid}.partial`;
  try {
    await write(draft);
    chmodSync(draft, 0o600);
    renameSync(draft, path);
  } finally {
    rmSync(draft, { force: true });
  }
}

export function backUp({ DATA_DIR, DATABASE_URL }: DbSettings, file: string): Promise<void> {
  return createFile(file, (draft) =>
    DATABASE_URL
      ? runPostgresTool("pg_dump", DATABASE_URL, ["--format=custom", `--file=${draft}`])
      : copySqlite(sqliteFileIn(DATA_DIR), draft),
  );
}

/** Only into an empty data folder or database, so a slip of the hand overwrites nothing. */
export function restore({ DATA_DIR, DATABASE_URL }: DbSettings, file: string): Promise<void> {
  return DATABASE_URL
    ? runPostgresTool("pg_restore", DATABASE_URL, ["--single-transaction", "--", file])
    : createFile(sqliteFileIn(DATA_DIR), (draft) => copySqlite(file, draft));
}
