// Installs the package outside the checkout, from a tarball and from git, and uses the command that each gives.
// The git install takes the last commit, without uncommitted changes.
import assert from "node:assert/strict";
import { exec } from "node:child_process";
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { connectionsFile } from "../harness/files";
import { startServerProcess } from "../harness/server-process";
import { COMMAND } from "./package.mjs";
import { npm, ROOT, readJson } from "./run.mjs";

const { name } = readJson(join(ROOT, "package.json"));
const INVESTOR = {
  fullName: "Maren Okafor",
  currentRole: "General Partner",
  company: { name: "Harrowmere Ventures", news: [] },
};

async function checkInstall(source: string, folder: string): Promise<void> {
  mkdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  // `npm run` hands its own settings down, and a user's shell has none of them.
  const env = Object.fromEntries(Object.entries(process.env).filter(([key]) => !/^(npm_|INIT_CWD$)/.test(key)));
  const shell = async (line: string, settings = {}) =>
    (await promisify(exec)(line, { cwd: folder, env: { ...env, ...settings } })).stdout;
  const command = `"${join(folder, "node_modules", ".bin", name)}"`;

  await shell(`npm install "${source}"`);
  assert.match(await shell(`${command} --help`), /serve.*backup.*restore.*reset-password/s);

  const server = await startServerProcess([join(folder, "node_modules", name, relative(ROOT, COMMAND)), "serve"]);
  try {
    const { client } = server;
    assert.equal((await client.call("health")).sentenceModel, "loaded");
    const page = await (await fetch(client.url)).text();
    const assets = await fetch(new URL(page.match(/<script src="([^"]+)"/)?.[1] ?? "/no-script", client.url));
    assert.equal(assets.status, 200, "The web app's script is served");
    for (const [, path = ""] of (await assets.text()).matchAll(/"(\/assets\/[^"]+\.(?:ttf|png))"/g)) {
      assert.equal((await fetch(new URL(path, client.url))).status, 200, `${path} is served`);
    }

    const user = await client.signUp("operator@example.com");
    await user.call("importContacts", { body: connectionsFile([INVESTOR]) });
    await user.enriched();
    const goal = await user.call("createGoal", { body: { description: "Raising a seed round for a fintech app" } });
    const { recommendations } = await user.call("getFeed", { query: { goalId: goal.id } });
    assert.equal(recommendations[0]?.person.fullName, INVESTOR.fullName);

    const { DATA_DIR, DATABASE_URL } = server.env;
    await shell(`${command} backup backup.sqlite`, { DATA_DIR, DATABASE_URL });
    assert.ok(existsSync(join(folder, "backup.sqlite")));
    assert.match(
      await shell(`${command} reset-password operator@example.com`, { DATA_DIR, DATABASE_URL }),
      /New password/,
    );
  } finally {
    await server.stop();
  }
  console.log(`Installed and ran from ${source}`);
}

const scratch = mkdtempSync(join(tmpdir(), "networking-install-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));

npm(["pack", "--silent", "--pack-destination", scratch]);
const [tarball = ""] = readdirSync(scratch);
await Promise.all([
  checkInstall(join(scratch, tarball), join(scratch, "from-tarball")),
  checkInstall(`git+${pathToFileURL(ROOT)}`, join(scratch, "from-git")),
]);
