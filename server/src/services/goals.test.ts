import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { fixedMatching, testServer } from "../../testing";
import { GenerationError } from "../matching/types";

const SEED = "Raising a seed round";
const HIRE = "Hiring a designer";

async function start() {
  const matching = fixedMatching();
  const { parse } = matching.parser;
  matching.parser.parse = async (description) => {
    if (description.includes("garbled")) throw new GenerationError("not JSON");
    const { title, criteria } = await parse(description);
    return { title, criteria: { ...criteria, roles: [description.split(" ").at(-1)] } };
  };
  const server = await testServer({ matching });
  const user = await server.signUp();
  return {
    server,
    user,
    create: (fields = {}) => user.call("POST", "/goals", { description: SEED, ...fields }),
    patch: (id: string, fields: object) => user.send("PATCH", `/goals/${id}`, fields),
    list: async () => (await user.call("GET", "/goals")).goals,
  };
}

describe("saving a goal", () => {
  test("parses it, and generates a title only when there is none", async () => {
    const { create, list } = await start();
    const goal = await create({ description: `  ${SEED} `, title: " " });
    expect(goal).toMatchObject({ title: SEED, description: SEED, status: "active", includeNewPeople: true });
    expect(goal.criteria.roles).toEqual(["round"]);
    expect(await list()).toEqual([goal]);
    expect((await create({ title: "Money" })).title).toBe("Money");
  });

  test.each([
    [{ description: "Hello" }, "description"],
    [{ description: `  ${"x".repeat(9)}   ` }, "description"],
    [{ description: "x".repeat(501) }, "description"],
    [{ description: SEED, title: "x".repeat(61) }, "title"],
    [{ description: SEED, id: "1" }, "id"],
  ])("refuses %j and saves nothing", async (fields, field) => {
    const { user, list } = await start();
    expect(await user.send("POST", "/goals", fields)).toMatchObject({ status: 422, body: { error: { field } } });
    expect(await list()).toEqual([]);
  });

  test("says so when the parser fails, and saves nothing", async () => {
    const { user, list } = await start();
    const { body } = await user.send("POST", "/goals", { description: "A garbled answer" });
    expect(body.error).toEqual({ code: "generation_failed", message: "Couldn't generate, try again" });
    expect(await list()).toEqual([]);
  });
});

describe("the limit of five active goals", () => {
  test("holds against racing requests", async () => {
    const { user, list } = await start();
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => user.send("POST", "/goals", { description: SEED })),
    );
    expect(replies.filter(({ status, body }) => status === 409 && body.error.code === "goal_limit")).toHaveLength(3);
    expect(await list()).toHaveLength(5);
  });

  test("counts restoring, but not archived goals, edits or a repeated request", async () => {
    const { create, patch } = await start();
    const [first] = await Promise.all([1, 2, 3, 4, 5].map(() => create()));
    const archived = await create({ status: "archived" });
    expect((await create({ id: first.id })).id).toBe(first.id);
    expect((await patch(first.id, { title: "Renamed" })).status).toBe(200);
    expect((await patch(archived.id, { status: "active" })).status).toBe(409);
    await patch(first.id, { status: "archived" });
    expect((await patch(archived.id, { status: "active" })).status).toBe(200);
  });
});

describe("editing a goal", () => {
  test("a new description renews the chips and a generated title, but not the user's title", async () => {
    const { create, patch } = await start();
    const [generated, named] = [await create(), await create({ title: "Money" })];
    const renewed = { criteria: { roles: ["designer"] }, title: HIRE };
    expect((await patch(generated.id, { description: HIRE })).body).toMatchObject(renewed);
    expect((await patch(named.id, { description: HIRE })).body.title).toBe("Money");
    expect((await patch(named.id, { title: "" })).body.title).toBe(HIRE);
  });

  test("edited chips stay through later edits of other fields", async () => {
    const { create, patch } = await start();
    const { id } = await create();
    await patch(id, { criteria: { roles: ["Angel"] } });
    const { body } = await patch(id, { description: SEED, title: "Money" });
    expect(body.criteria.roles).toEqual(["Angel"]);
  });

  test("a deleted goal is gone", async () => {
    const { user, create, patch, list } = await start();
    const { id } = await create();
    expect((await user.send("DELETE", `/goals/${id}`)).status).toBe(204);
    expect((await patch(id, { title: "Late" })).status).toBe(404);
    expect(await list()).toEqual([]);
  });
});

describe("edits made offline", () => {
  test("create, edit and archive give one archived goal with the edit, even if each is sent twice", async () => {
    const { create, patch, list } = await start();
    const id = randomUUID();
    const queue = [
      () => create({ id }),
      () => patch(id, { description: HIRE, title: "Design", base: { description: SEED, title: "" } }),
      () => patch(id, { status: "archived", base: { status: "active" } }),
    ];
    for (const send of [...queue.flatMap((step) => [step, step]), ...queue]) {
      expect((await send()).status).not.toBe(409);
    }
    expect(await list()).toMatchObject([{ id, description: HIRE, title: "Design", status: "archived" }]);
  });

  test("a creation sent again does not bring back a goal that another phone has deleted", async () => {
    const { user, create, list } = await start();
    const { id } = await create({ id: randomUUID() });
    await user.call("DELETE", `/goals/${id}`);
    expect((await user.send("POST", "/goals", { id, description: SEED })).status).toBe(404);
    expect(await list()).toEqual([]);
  });

  test("a creation sent again succeeds while the parser is down", async () => {
    const { server, create } = await start();
    const goal = await create({ id: randomUUID() });
    server.context.matching.parser.parse = () => Promise.reject(new GenerationError("no answer"));
    expect(await create({ id: goal.id })).toEqual(goal);
  });

  test("one that would overwrite another phone's edit is refused whole", async () => {
    const { create, patch, list } = await start();
    const { id } = await create();
    const { body: online } = await patch(id, { description: HIRE, base: { description: SEED } });
    const late = await patch(id, { description: "Finding a lawyer", title: "Law", base: { description: SEED } });
    expect(late).toMatchObject({ status: 409, body: { error: { code: "edit_clash", field: "description" } } });
    expect(await list()).toEqual([online]);
  });

  test("edits of different fields both stay", async () => {
    const { create, patch } = await start();
    const { id, criteria } = await create();
    await patch(id, { title: "Money", base: { title: SEED } });
    const { body } = await patch(id, { description: HIRE, base: { description: SEED, criteria } });
    expect(body).toMatchObject({ title: "Money", description: HIRE });
  });

  test("a new description does not replace chips that another phone has edited", async () => {
    const { create, patch } = await start();
    const { id, criteria } = await create();
    await patch(id, { criteria: { roles: ["Angel"] }, base: { criteria } });
    const late = await patch(id, { description: HIRE, base: { description: SEED, criteria } });
    expect(late.body.error).toMatchObject({ code: "edit_clash", field: "criteria" });
  });

  test("chips edited after an offline rewording do not replace those edited on another phone", async () => {
    const { create, patch } = await start();
    const { id, criteria } = await create();
    await patch(id, { criteria: { ...criteria, regions: ["Oslo"] }, base: { criteria } });
    const { body } = await patch(id, { criteria: { ...criteria, regions: ["Lima"] }, base: {} });
    expect(body.error).toMatchObject({ code: "edit_clash", field: "criteria" });
  });

  test("two rewordings in a row do not clash over chips that the phone never saw", async () => {
    const { create, patch } = await start();
    const { id, criteria } = await create();
    await patch(id, { description: HIRE, base: { description: SEED, criteria } });
    const { body } = await patch(id, { description: "Finding a lawyer", base: { description: HIRE, criteria } });
    expect(body.criteria.roles).toEqual(["lawyer"]);
  });
});
