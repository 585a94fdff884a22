import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import type { DbSettings } from "../src/db/connection";

const { TEST_DATABASE_URL } = process.env;
export const onPostgres = Boolean(TEST_DATABASE_URL);

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export type Isolation = "schema" | "database";

/** An empty place for data: a folder, and with TEST_DATABASE_URL a PostgreSQL schema or database of its own. */
export async function createStorage(isolation: Isolation = "schema") {
  const settings: DbSettings = { DATA_DIR: mkdtempSync(join(tmpdir(), "networking-test-")) };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  if (TEST_DATABASE_URL) {
    await administer(`create ${isolation} ${name}`);
    const url = new URL(TEST_DATABASE_URL);
    if (isolation === "schema") url.searchParams.set("options", `-csearch_path=${name}`);
    else url.pathname = name;
    settings.DATABASE_URL = url.href;
  }
  return {
    settings,
    async remove(): Promise<void> {
      rmSync(settings.DATA_DIR, { recursive: true, force: true });
      if (onPostgres) await administer(`drop ${isolation} ${name} ${isolation === "schema" ? "cascade" : "(force)"}`);
    },
  };
}
