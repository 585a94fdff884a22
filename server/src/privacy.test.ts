import { randomUUID } from "node:crypto";
import { api } from "@networking/core";
import { expect, test } from "vitest";
import { type TestServer, testServer } from "../testing";
import { dumpTables, fullAccount } from "../testing/full-account";

const SECRET = "quokka";

async function operationsOf(server: TestServer) {
  const { paths } = await server.client().call("GET", "/openapi.json");
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() })),
  );
}

const withoutNull = (schema) => schema?.anyOf?.[0] ?? schema;
const bodySchemaOf = (operation) => withoutNull(operation.requestBody?.content["application/json"]?.schema);

/** The least that a schema accepts. */
function sampleOf(schema) {
  if (schema.enum) return schema.enum[0];
  if (schema.type === "object") {
    return Object.fromEntries((schema.required ?? []).map((name) => [name, sampleOf(schema.properties[name])]));
  }
  const byFormat = { uuid: randomUUID(), "date-time": "2027-03-01T12:00:00Z", date: "2027-03-01" };
  const byType = { string: "x".repeat(schema.minLength ?? 1), boolean: true, integer: 1, array: [] };
  return byFormat[schema.format] ?? byType[schema.type];
}

/** The parameters and body fields through which a call names a stored record. */
function referencesOf(operation): string[] {
  const fields = Object.entries(bodySchemaOf(operation)?.properties ?? {});
  return [
    ...(operation.parameters ?? []).map(({ name }) => name).filter((name) => /^id$|Id$/.test(name)),
    ...fields
      .filter(([name, field]) => name !== "id" && (field.items ?? field).format === "uuid")
      .map(([name]) => name),
  ];
}

/** Sends a valid request, whose references are taken from `ids`. */
function attempt(client, operation, ids: Record<string, string>) {
  const schema = bodySchemaOf(operation);
  const [body, query] = [schema && sampleOf(schema), new URLSearchParams()];
  for (const name of referencesOf(operation).filter((name) => name !== "id")) {
    const id = ids[name] ?? randomUUID();
    const field = schema?.properties[name];
    if (field) body[name] = field.items ? [id] : id;
    else query.set(name, id);
  }
  return client.send(operation.method, `${operation.path.replace("{id}", encodeURIComponent(ids.id))}?${query}`, body);
}

test("the OpenAPI document lists every call", async () => {
  const operations = await operationsOf(await testServer());
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(api).sort());
});

test("only signing in and the server's own status work without a session", async () => {
  const server = await testServer();
  const answered = new Set();
  for (const operation of await operationsOf(server)) {
    for (const visitor of [server.client(), server.client("made-up")]) {
      const { body } = await attempt(visitor, operation, { id: randomUUID() });
      if (body?.error?.code !== "signed_out") answered.add(operation.path);
    }
  }
  expect([...answered].sort()).toEqual(["/auth/google", "/auth/login", "/auth/register", "/health", "/info"]);
});

test("no call shows or changes another user's records, and their ids are as unknown as nonsense", async () => {
  const server = await testServer();
  const victim = await fullAccount(server, SECRET);
  const before = Object.values(await dumpTables(server.context.db)).flat();

  for (const operation of (await operationsOf(server)).filter(({ security }) => security.length > 0)) {
    const intruder = await fullAccount(server, "other");
    const references = referencesOf(operation);
    const replies = [];
    for (const name of references) {
      const sendAll = (ids: string[]) =>
        Promise.all(ids.map((id) => attempt(intruder, operation, { ...intruder.ids, [name]: id })));
      const refused = await sendAll([...Object.values(victim.ids), "1 OR 1=1", "\0", "x".repeat(300)]);
      expect(new Set(refused.map(({ status }) => status)), `${operation.operationId}: ${name}`).toEqual(new Set([404]));
      // The same request works with one of the caller's own ids, so the refusals above were about ownership.
      const own = await sendAll(Object.values(intruder.ids));
      expect(Math.min(...own.map(({ status }) => status)), `${operation.operationId}: ${name}`).toBeLessThan(300);
      replies.push(...refused, ...own);
    }
    if (references.length === 0) replies.push(await attempt(intruder, operation, {}));
    expect(JSON.stringify(replies), operation.operationId).not.toMatch(new RegExp(`${SECRET}|${victim.user.id}`, "i"));
  }
  expect(Object.values(await dumpTables(server.context.db)).flat()).toEqual(expect.arrayContaining(before));
});

test("a new record can't take the id of another user's", async () => {
  const server = await testServer();
  const [victim, intruder] = [await fullAccount(server, SECRET), await fullAccount(server, "other")];
  const goal = { id: victim.ids.goalId, description: "Taking over a goal" };
  const entry = {
    id: victim.ids.outreachId,
    personId: intruder.ids.personId,
    method: "phone",
    at: "2027-03-01T00:00:00Z",
  };
  expect((await intruder.send("POST", "/goals", goal)).status).toBe(404);
  expect((await intruder.send("POST", "/outreach", entry)).status).toBe(404);
});

test("the log holds no token, contact or goal, even where an error quotes one", async () => {
  const server = await testServer();
  const user = await fullAccount(server, SECRET);
  await user.call("GET", `/people?q=${SECRET}`);
  await user.send("GET", `/${SECRET}`);
  await user.send("POST", "/goals", { description: SECRET });
  await user.send("POST", "/auth/login", { email: `${SECRET}@example.com`, password: SECRET });

  const fail = async (input) => {
    throw Object.assign(new Error(`Failed on\n${JSON.stringify(input)}`, { cause: input }), { detail: input });
  };
  server.context.matching.parser.parse = server.context.matching.scorer.score = server.context.provider.lookUp = fail;
  const failure = await user.send("POST", "/goals", { description: `More money for ${SECRET}` });
  server.clock.set("2027-03-10T12:00:00Z");
  await server.runJobs();

  expect(failure.status).toBe(500);
  expect(server.logLines.filter((line) => line.includes('"err"')).length).toBeGreaterThanOrEqual(3);
  expect(server.logLines.join("") + JSON.stringify(failure)).not.toMatch(new RegExp(`${SECRET}|${user.token}`, "i"));
});
