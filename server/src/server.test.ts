import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createStorage, onPostgres } from "../testing/database";
import { localService, serve } from "../testing/process";
import { hold } from "../testing/scenario";
import { openDatabase } from "./db/connection";

vi.setConfig({ testTimeout: 180_000 });
const PATIENTLY = { timeout: 90_000 };
const SEED_ROUND = { description: "Raising a seed round" };

const investors = (count: number) =>
  Buffer.from(
    [
      "name,email,title,company",
      ...Array.from({ length: count }, (_, n) => `Ann Lee${n},ann${n}@example.com,General Partner,Fund${n} Ventures`),
    ].join("\n"),
  );

/** Real server processes share this storage, and a provider that knows nobody. */
async function deployment() {
  const storage = await createStorage();
  const db = await openDatabase(storage.settings);
  onTestFinished(() => db.destroy().then(storage.remove));
  const lookups: string[] = [];
  const provider = { lookup: async () => ({ profile: null }), search: async () => ({ profiles: [] }) };
  const PROFILE_PROVIDER_URL = await localService((path, { emails }) => {
    if (path === "/lookup") lookups.push(emails[0]);
    return provider[path.slice(1)]();
  });
  return {
    db,
    provider,
    lookups,
    start: (settings = {}) => serve({ ...storage.settings, PROFILE_PROVIDER_URL, ...settings }),
    /** As if the minute of a dead server's leases had passed. */
    expireLeases: () => db.updateTable("people").set({ nextLookupAt: "2000" }).where("lease", "is not", null).execute(),
  };
}

const enriched = (server, token: string, total: number) =>
  expect
    .poll(async () => (await server.send("GET", "/people/progress", { token })).body, { ...PATIENTLY, interval: 250 })
    .toEqual({ total, settled: total, found: total });

test("a kill during an import loses nothing acknowledged, and sending the file again completes it", async () => {
  const { db, start, expireLeases } = await deployment();
  const first = await start({ PROFILE_PROVIDER_URL: "" });
  const { token } = await first.register();
  const goal = await first.send("POST", "/goals", { token, body: SEED_ROUND });
  const cutOff = first.send("POST", "/contacts/import", { token, body: investors(4000) }).catch(() => "cut off");
  await vi.waitUntil(() => db.selectFrom("people").select("id").limit(1).executeTakeFirst(), {
    ...PATIENTLY,
    interval: 5,
  });
  await first.signal("SIGKILL");
  expect(await cutOff).toBe("cut off");

  await expireLeases();
  const second = await start({ PROFILE_PROVIDER_URL: "" });
  expect((await second.send("GET", "/goals", { token })).body.goals).toEqual([goal.body]);
  await second.send("POST", "/contacts/import", { token, body: investors(4000) });
  await enriched(second, token, 4000);
});

test("enrichment and a batch that a kill cuts off are resumed", async () => {
  const { provider, start, expireLeases } = await deployment();
  const lookup = hold(provider, "lookup");
  const first = await start();
  const { token } = await first.register();
  const { body: goal } = await first.send("POST", "/goals", { token, body: SEED_ROUND });
  await first.send("POST", "/contacts/import", { token, body: investors(3) });
  await lookup.reached;
  await first.signal("SIGKILL");
  lookup.release();

  await expireLeases();
  const second = await start();
  await enriched(second, token, 3);
  const search = hold(provider, "search");
  const askFeed = (server) => server.send("GET", `/recommendations?goalId=${goal.id}`, { token });
  const cutOff = askFeed(second).catch(() => "cut off");
  await search.reached;
  await second.signal("SIGKILL");
  search.release();
  expect(await cutOff).toBe("cut off");
  expect((await askFeed(await start())).body.recommendations).toHaveLength(3);
});

test("on SIGTERM the server takes no new request, answers the running one, and exits cleanly", async () => {
  const { provider, start } = await deployment();
  const server = await start();
  const { token } = await server.register();
  const { body: goal } = await server.send("POST", "/goals", { token, body: SEED_ROUND });
  const search = hold(provider, "search");
  const running = server.send("GET", `/recommendations?goalId=${goal.id}`, { token });
  await search.reached;

  const ended = server.signal("SIGTERM");
  await vi.waitUntil(async () => (await server.send("GET", "/health").catch(() => ({}))).status !== 200, PATIENTLY);
  search.release();
  expect((await running).status).toBe(200);
  expect((await ended).code).toBe(0);
});

test("a language model that answers nonsense gives a clear refusal, and saves nothing", async () => {
  const AI_BASE_URL = await localService(async () => ({ choices: [{ message: { content: "Certainly!" } }] }));
  const server = await (await deployment()).start({ AI_BASE_URL, AI_MODEL: "local" });
  const { token } = await server.register();
  const { body } = await server.send("POST", "/goals", { token, body: SEED_ROUND });
  expect(body.error).toEqual({ code: "generation_failed", message: "Couldn't generate, try again" });
  expect((await server.send("GET", "/goals", { token })).body.goals).toEqual([]);
  expect(server.output()).not.toMatch(/seed round/i);
});

describe.runIf(onPostgres)("two servers on one PostgreSQL", () => {
  test("start together on an empty database, and share the wrong-password count", async () => {
    const storage = await createStorage();
    onTestFinished(storage.remove);
    const servers = await Promise.all([serve(storage.settings), serve(storage.settings)]);
    const { credentials } = await servers[0].register();
    const guess = (n: number) =>
      servers[n % 2].send("POST", "/auth/login", { body: { ...credentials, password: "no" } });
    const replies = await Promise.all(Array.from({ length: 14 }, (_, n) => guess(n)));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
  });

  test("never double a lookup or a batch, and one goes on when the other is killed", async () => {
    const { db, provider, lookups, start, expireLeases } = await deployment();
    const servers = await Promise.all([start(), start()]);
    const users = await Promise.all(servers.map((server) => server.register()));
    const [{ token }] = users;
    await Promise.all(
      servers.map((server, n) => server.send("POST", "/contacts/import", { ...users[n], body: investors(200) })),
    );
    for (const user of users) await enriched(servers[0], user.token, 200);
    expect(lookups).toHaveLength(400);

    const create = (n: number) => servers[n % 2].send("POST", "/goals", { token, body: SEED_ROUND });
    const goals = (await Promise.all(Array.from({ length: 8 }, (_, n) => create(n)))).flatMap(
      ({ body }) => body.id ?? [],
    );
    expect(goals).toHaveLength(5);
    await db.updateTable("users").set({ dailyTime: "00:00" }).execute();
    await db.updateTable("goals").set({ createdAt: "2020-01-01T00:00:00.000Z", nextBatchAt: "2020" }).execute();
    const askBoth = (id: string) =>
      servers.map((server) => server.send("GET", `/recommendations?goalId=${id}`, { token }));
    for (const [one, other] of await Promise.all(goals.slice(1).map((id) => Promise.all(askBoth(id))))) {
      expect(one).toEqual(other);
    }
    await expect.poll(() => db.selectFrom("recommendations").select("id").execute(), PATIENTLY).toHaveLength(50);

    const lookup = hold(provider, "lookup");
    await servers[0].send("POST", "/contacts/import", { token, body: investors(300) });
    await lookup.reached;
    await servers[0].signal("SIGKILL");
    lookup.release();
    await expireLeases();
    await enriched(servers[1], token, 300);
  });
});
