import { DATA_EPOCH_HEADER } from "@networking/core";
import { describe, expect, test } from "vitest";
import { testServer } from "../../testing";
import { dumpTables, fullAccount } from "../../testing/full-account";
import { hold, userWithGoal } from "../../testing/scenario";

const SECRET = "quokka";
const DATA_DELETED = { status: 409, body: { error: { code: "data_deleted" } } };

describe.each([
  ["/me/data", ["passwordAttempts", "sessions", "users"]],
  ["/me", []],
])("DELETE %s", (path, tablesKept) => {
  test("leaves nothing in any table, and other users as they were", async () => {
    const server = await testServer();
    await fullAccount(server, "other");
    const before = await dumpTables(server.context.db);
    const tablesWithMore = async () => {
      const dump = await dumpTables(server.context.db);
      expect(Object.values(dump).flat()).toEqual(expect.arrayContaining(Object.values(before).flat()));
      return Object.keys(dump).filter((table) => dump[table].length > before[table].length);
    };
    const user = await fullAccount(server, SECRET);
    await server.client().send("POST", "/auth/login", { email: user.user.email, password: "wrong" });
    expect([...(await tablesWithMore()), "migrations"].sort()).toEqual(Object.keys(before).sort());

    await user.call("DELETE", path);
    expect((await tablesWithMore()).sort()).toEqual(tablesKept);
    expect((await user.send("GET", "/me")).status).toBe(tablesKept.length > 0 ? 200 : 401);
  });
});

describe("deleting data wins over", () => {
  test("an edit queued on a second phone, which can still sign out", async () => {
    const { user } = await userWithGoal();
    const { dataEpoch } = await user.call("DELETE", "/me/data");
    const create = (epoch: number) =>
      user.send("POST", "/goals", { description: "Queued while offline" }, { [DATA_EPOCH_HEADER]: `${epoch}` });
    expect(await create(user.user.dataEpoch)).toMatchObject(DATA_DELETED);
    expect(await user.call("GET", "/goals")).toEqual({ goals: [] });
    expect((await create(dataEpoch)).status).toBe(200);
    expect((await user.send("POST", "/auth/logout", undefined, { [DATA_EPOCH_HEADER]: "0" })).status).toBe(204);
  });

  test("a goal that is being parsed", async () => {
    const { server, user } = await userWithGoal();
    const parsing = hold(server.context.matching.parser, "parse");
    const saving = user.send("POST", "/goals", { description: "Saved too late" });
    await parsing.reached;
    await user.call("DELETE", "/me/data");
    parsing.release();
    expect(await saving).toMatchObject(DATA_DELETED);
    expect(await user.call("GET", "/goals")).toEqual({ goals: [] });
  });

  test("a scheduled batch that is about to store new people", async () => {
    const { server, user } = await userWithGoal({ strangers: { ann: 90 } });
    const explaining = hold(server.context.matching.scorer, "explain");
    server.clock.set("2027-03-02T08:00:00Z");
    const jobs = server.runJobs();
    await explaining.reached;
    await user.call("DELETE", "/me/data");
    explaining.release();
    await jobs;
    expect(await dumpTables(server.context.db)).toMatchObject({ people: [], recommendations: [], networks: [] });
  });

  test("contacts still held in memory", async () => {
    const { user, feed } = await userWithGoal({ contacts: { ann: 90 } });
    await feed();
    await user.call("DELETE", "/me/data");
    const { id } = await user.call("POST", "/goals", { description: "Starting afresh" });
    expect((await user.call("GET", `/recommendations?goalId=${id}`)).emptyCause).toBe("no_contacts");
  });
});
