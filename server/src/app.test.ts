import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MAX_FILE_BYTES } from "@networking/core";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { testServer } from "../testing";
import { onPostgres } from "../testing/database";
import { hold, namesIn, userWithGoal } from "../testing/scenario";
import { DAY } from "./time";

const refusal = (status: number, code: string) => ({ status, body: { error: { code, message: expect.any(String) } } });

test("whatever is wrong with a request, the answer has the API's refusal shape", async () => {
  const user = await (await testServer()).signUp();
  const sendText = (text: string, type: string) => user.send("POST", "/goals", text, { "content-type": type });
  expect(await user.send("GET", "/nowhere")).toEqual(refusal(404, "not_found"));
  expect(await user.send("GET", "/people/%E0%A4%A")).toEqual(refusal(404, "not_found"));
  expect(await sendText("{ cut off", "application/json")).toEqual(refusal(422, "invalid"));
  expect(await sendText("<goal/>", "text/xml")).toEqual(refusal(422, "invalid"));
  expect(await user.send("POST", "/goals")).toEqual(refusal(422, "invalid"));
  expect(await user.send("POST", "/contacts/import", { file: "no" })).toEqual(refusal(422, "invalid"));
});

test.each(["application/json", "application/x-www-form-urlencoded"])(
  "a call that needs no body may name the type %s and send none",
  async (type) => {
    const user = await (await testServer()).signUp();
    const statusOf = async (method, url) => (await user.send(method, url, undefined, { "content-type": type })).status;
    expect(await statusOf("POST", "/goals")).toBe(422);
    expect(await statusOf("POST", "/people/enrich")).toBe(200);
    expect(await statusOf("DELETE", "/me/data")).toBeLessThan(300);
    expect(await statusOf("POST", "/auth/logout")).toBe(204);
  },
);

test("the OpenAPI document says that an import takes a file's bytes", async () => {
  const { paths } = await (await testServer()).client().call("GET", "/openapi.json");
  const { requestBody, parameters } = paths["/contacts/import"].post;
  expect(requestBody.content).toEqual({ "application/octet-stream": { schema: { type: "string", format: "binary" } } });
  expect(parameters).toMatchObject([{ name: "region" }]);
});

test("/health and /info describe the server, with no demo account unless one is handed in", async () => {
  const visitor = (await testServer()).client();
  expect(await visitor.call("GET", "/health")).toEqual({ directoryProfiles: 0, sentenceModel: "absent" });
  expect(await visitor.call("GET", "/info")).toEqual({ googleClientIds: {} });
  const demo = { email: "demo@example.com", password: "made-up" };
  const demoServer = await testServer({ about: { directoryProfiles: 0, demo } });
  expect((await demoServer.client().call("GET", "/info")).demo).toEqual(demo);
});

test("the web build is served beside the API, and only a loopback origin may call from elsewhere", async () => {
  const webDir = mkdtempSync(join(tmpdir(), "web-"));
  onTestFinished(() => rmSync(webDir, { recursive: true }));
  writeFileSync(join(webDir, "index.html"), "<title>App</title>");
  const { app } = await testServer({ webDir });
  expect((await app.inject("/")).body).toBe("<title>App</title>");
  expect((await app.inject("/missing.js")).json().error.code).toBe("not_found");

  const allowed = async (origin: string) => {
    const headers = { origin, "access-control-request-method": "PATCH" };
    return (await app.inject({ method: "OPTIONS", url: "/me", headers })).headers["access-control-allow-origin"];
  };
  expect(await allowed("http://localhost:8081")).toBe("http://localhost:8081");
  expect(await allowed("http://localhost.example.com:8081")).toBeUndefined();
});

test("closing doesn't wait for a socket that has sent no request", async () => {
  const server = await testServer();
  const { hostname, port } = new URL(await server.listen());
  const socket = connect(Number(port), hostname);
  onTestFinished(() => void socket.destroy());
  await once(server.app.server, "connection");
  await Promise.all([server.app.close(), once(socket, "close")]);
  expect(socket.destroyed).toBe(true);
});

describe("limits", () => {
  test("a user has 1,200 calls a minute, over all routes", async () => {
    const server = await testServer({ perMinute: undefined });
    const [busy, calm] = [await server.signUp(), await server.signUp()];
    for (let n = 0; n < 1200; n++) await busy.call("GET", "/me");
    expect(await busy.send("GET", "/goals")).toEqual(refusal(429, "too_fast"));
    expect((await calm.send("GET", "/goals")).status).toBe(200);
  });

  test("an address has 30 sign-ins or sign-ups a minute, and only a trusted proxy can name another", async () => {
    const { app } = await testServer({ perMinute: undefined, trustedProxies: ["192.0.2.9"] });
    const knock = async (url: string, remoteAddress: string, forwardedFor: string) => {
      const headers = { "x-forwarded-for": forwardedFor };
      return (await app.inject({ method: "POST", url, remoteAddress, headers, payload: {} })).statusCode;
    };
    for (let n = 0; n < 30; n++) {
      expect(await knock(n % 2 ? "/auth/login" : "/auth/register", "192.0.2.1", `198.51.100.${n}`)).toBe(422);
    }
    expect(await knock("/auth/google", "192.0.2.1", "198.51.100.99")).toBe(429);
    expect(await knock("/auth/login", "192.0.2.9", "192.0.2.1")).toBe(429);
    expect(await knock("/auth/login", "192.0.2.9", "192.0.2.2")).toBe(422);
  });

  test("a file over 50 MB, or any other body over 1 MB, is too large", async () => {
    const user = await (await testServer()).signUp();
    const tooLarge = refusal(413, "too_large");
    expect(await user.send("POST", "/contacts/import", Buffer.alloc(MAX_FILE_BYTES + 1))).toEqual(tooLarge);
    expect(await user.send("POST", "/goals", { description: "x".repeat(2 ** 20) })).toEqual(tooLarge);
  });
});

describe("faults", () => {
  test.skipIf(onPostgres)("on a full disk writes are refused whole, reads go on, and room ends it", async () => {
    const { server, user, feed } = await userWithGoal({ contacts: { ann: 70 } });
    const [{ personId }] = (await feed()).recommendations;
    const limitPages = (count: number) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.context.db);
    const saveNotes = () => user.send("PATCH", `/people/${personId}`, { notes: "x".repeat(10_000) });

    await limitPages(1);
    server.clock.advance(DAY / 12);
    expect(await saveNotes()).toEqual(refusal(507, "storage_full"));
    expect((await user.call("GET", `/people/${personId}`)).notes).toBeUndefined();
    expect(namesIn(await feed())).toEqual(["ann"]);
    await limitPages(1e6);
    expect((await saveNotes()).status).toBe(200);
  });

  test("a provider that hangs holds up nobody else's scheduled batch", async () => {
    const { server, batchDates } = await userWithGoal({ contacts: { ann: 70 } });
    const lookup = hold(server.context.provider, "lookUp");
    const other = await server.signUp();
    await other.call("POST", "/contacts/import", Buffer.from("name,email\nBo Ek,bo@example.com\n"));
    await server.listen();
    await lookup.reached;
    server.clock.advance(DAY);
    server.context.wake("batches");
    await expect.poll(batchDates, { timeout: 30_000 }).toEqual(["2027-03-02"]);
    lookup.release();
  });
});
