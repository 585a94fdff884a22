import { criteriaSchema } from "@networking/core";
import Fastify, { type RouteHandlerMethod } from "fastify";
import { expect, onTestFinished, test } from "vitest";
import { DANA } from "../../testing/address-book";
import { loadProvider } from ".";
import { serviceProvider } from "./service";

const SOUGHT = { fullName: "Dana Reyes", emails: ["dana@acme.example"], phones: [], profileUrls: [] };

async function serve(handler: RouteHandlerMethod): Promise<string> {
  const service = Fastify({ forceCloseConnections: true }).post("/v1/:call", handler);
  onTestFinished(() => service.close());
  return `${await service.listen({ host: "127.0.0.1", port: 0 })}/v1/`;
}

test("lookups and searches follow the contract", async () => {
  const requests: unknown[] = [];
  const url = await serve(async ({ url: path, headers, body }) => {
    requests.push([path, headers.authorization, body]);
    return { profile: DANA, profiles: [DANA] };
  });
  const provider = await loadProvider({ PROFILE_PROVIDER_URL: url, PROFILE_PROVIDER_TOKEN: "secret" }, console);
  const criteria = criteriaSchema.parse({ roles: ["Investor"] });
  expect([await provider.lookUp(SOUGHT), await provider.search?.(criteria)]).toEqual([DANA, [DANA]]);
  expect(requests).toEqual([
    ["/v1/lookup", "Bearer secret", SOUGHT],
    ["/v1/search", "Bearer secret", { criteria, limit: 200 }],
  ]);
});

test.each([
  ["nobody", null],
  ["a namesake", { ...DANA, emails: [] }],
])("an answer of %s is not found", async (_, profile) => {
  expect(await serviceProvider({ url: await serve(async () => ({ profile })) }).lookUp(SOUGHT)).toBeUndefined();
});

test.each<[string, RouteHandlerMethod]>([
  ["an error", (_, reply) => reply.code(503).send({ profile: null })],
  ["a redirect", (_, reply) => reply.redirect("/v1/elsewhere", 307)],
  ["no JSON", async () => "<html>"],
  ["a malformed profile", async () => ({ profile: { fullName: "Dana Reyes" } })],
  ["silence", () => new Promise(() => {})],
  ["a body that never ends", (_, reply) => void reply.hijack().raw.write("{")],
])("%s fails the lookup", async (_, handler) => {
  await expect(serviceProvider({ url: await serve(handler), timeoutMs: 300 }).lookUp(SOUGHT)).rejects.toThrow();
});
