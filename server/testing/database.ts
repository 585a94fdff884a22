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

/** An empty place for data: a folder, and with TEST_DATABASE_URL a PostgreSQL schema of its own. */
export async function createStorage(): Promise<{ settings: DbSettings; remove(): Promise<void> }> {
  const settings: DbSettings = { DATA_DIR: mkdtempSync(join(tmpdir(), "networking-test-")) };
  const schema = `test_${randomUUID().replaceAll("-", "")}`;
  if (TEST_DATABASE_URL) {
    await administer(`create schema ${schema}`);
    const url = new URL(TEST_DATABASE_URL);
    url.searchParams.set("options", `-csearch_path=${schema}`);
    settings.DATABASE_URL = url.href;
  }
  return {
    settings,
    async remove() {
      rmSync(settings.DATA_DIR, { recursive: true, force: true });
      if (onPostgres) await administer(`drop schema ${schema} cascade`);
    },
  };
}
