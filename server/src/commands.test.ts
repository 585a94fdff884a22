import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { testServer } from "../testing";
import { createStorage } from "../testing/database";
import { dumpTables, fullAccount } from "../testing/full-account";
import { runCli } from "../testing/process";
import { openDatabase } from "./db/connection";

vi.setConfig({ testTimeout: 180_000 });

const run = (args: string[], settings = {}, input?: string) => runCli(args, settings, input).ended;

/** PostgreSQL's tools work on a whole database. */
async function emptyStorage() {
  const storage = await createStorage("database");
  onTestFinished(storage.remove);
  return storage.settings;
}

test("--help lists the commands", async () => {
  const { code, output } = await run(["--help"]);
  expect(code).toBe(0);
  for (const name of ["serve", "backup", "restore", "reset-password", "check-directory"])
    expect(output).toContain(name);
});

test("a bad setting stops the server with its name", async () => {
  expect(await run(["serve"], { PORT: "eighty" })).toMatchObject({ code: 1, output: expect.stringContaining("PORT") });
});

test("a backup of a running server restores to the same rows, and neither command overwrites anything", async () => {
  const server = await testServer({ isolation: "database" });
  await fullAccount(server, "quokka");
  const file = join(server.settings.DATA_DIR, "backup");
  expect(await run(["backup", file], server.settings)).toMatchObject({ code: 0 });
  expect(statSync(file).mode & 0o077).toBe(0);

  const target = await emptyStorage();
  expect(await run(["restore", file], target)).toMatchObject({ code: 0 });
  const restored = await openDatabase(target);
  onTestFinished(() => restored.destroy());
  expect(await dumpTables(restored)).toEqual(await dumpTables(server.context.db));

  await server.signUp();
  const current = await dumpTables(server.context.db);
  const refused = { code: 1, output: expect.stringContaining("already exists") };
  const again = await Promise.all(["backup", "restore"].map((command) => run([command, file], server.settings)));
  expect(again).toMatchObject([refused, refused]);
  expect(await dumpTables(server.context.db)).toEqual(current);
});

test("a file that is no backup restores nothing", async () => {
  const target = await emptyStorage();
  const file = join(target.DATA_DIR, "notes.txt");
  writeFileSync(file, "Not a backup");
  expect((await run(["restore", file], target)).code).toBe(1);
  expect(readdirSync(target.DATA_DIR)).toEqual(["notes.txt"]);
});

test("reset-password sets a random password, or one from standard input", async () => {
  const server = await testServer();
  const email = "ann@example.com";
  await server.client().call("POST", "/auth/register", { email, password: "plum-harbour-41" });
  const statusWith = async (password) =>
    (await server.client().send("POST", "/auth/login", { email, password })).status;

  const { output } = await run(["reset-password", "Ann@example.com"], server.settings);
  expect(await statusWith(output.match(/New password: (\S+)/)[1])).toBe(200);
  await run(["reset-password", email, "--stdin"], server.settings, "quince meadow 77\n");
  expect(await statusWith("quince meadow 77")).toBe(200);
  expect((await run(["reset-password", "bo@example.com"], server.settings)).code).toBe(1);
});

test("check-directory names each bad line", async () => {
  const file = join((await emptyStorage()).DATA_DIR, "directory.jsonl");
  writeFileSync(file, '{"ref":"1","fullName":"Ann Lee"}\n{"ref":"2"}\n');
  const { code, output } = await run(["check-directory", file]);
  expect(code).toBe(1);
  expect(output).toMatch(/line 2 .*fullName/);
  expect(output).toContain("Profiles that would load: 1");
});
