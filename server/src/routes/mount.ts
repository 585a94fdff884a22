import type { SwaggerTransform } from "@fastify/swagger";
import { api, DATA_EPOCH_HEADER, type Endpoint, MAX_FILE_BYTES, refusalSchema, type User } from "@networking/core";
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Context } from "../context";
import { dataDeleted, Refusal } from "../refusal";
import { authenticate } from "../services/sessions";
import { MINUTE } from "../time";
import type { Routes } from "./types";

declare module "fastify" {
  interface FastifyRequest {
    user?: User;
  }
}

export interface RateLimits {
  callsPerUser: number;
  signInsPerAddress: number;
}

const FILE_TYPE = "application/octet-stream";

const tokenOf = (request: FastifyRequest) => request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? "";

function describe(name: string, { path, open, query, body, reply }: Endpoint): FastifySchema {
  return {
    operationId: name,
    security: open ? [] : [{ session: [] }],
    ...(path.includes(":id") && { params: z.object({ id: z.string() }) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply ? { 200: reply } : { 204: z.undefined() }), default: refusalSchema },
  };
}

async function refuseStaleWrite({ method, headers, user }: FastifyRequest): Promise<void> {
  const epoch = headers[DATA_EPOCH_HEADER];
  if (method !== "GET" && epoch !== undefined && Number(epoch) !== user?.dataEpoch) throw dataDeleted();
}

/** Some clients name a type for a body that they don't send, and Fastify would refuse to parse that. */
async function forgetTypeOfNoBody({ raw: { headers } }: FastifyRequest): Promise<void> {
  if (!Number(headers["content-length"]) && !headers["transfer-encoding"]) delete headers["content-type"];
}

/** A file has no zod schema, so the OpenAPI document is told of it here. */
const describeUpload: SwaggerTransform = (route) => {
  const { schema, url } = jsonSchemaTransform(route);
  return { url, schema: { ...schema, consumes: [FILE_TYPE], body: { type: "string", format: "binary" } } };
};

/** Serves every call of the `api` table. Guards run on the headers alone, before a body is read. */
export function mountRoutes(app: FastifyInstance, context: Context, routes: Routes, perMinute: RateLimits) {
  app.decorateRequest("user");
  app.addContentTypeParser(FILE_TYPE, { parseAs: "buffer" }, async (_: FastifyRequest, bytes: Buffer) => bytes);

  const limitSignIns = app.rateLimit({ max: perMinute.signInsPerAddress, timeWindow: MINUTE });
  const limitCalls = app.rateLimit({
    max: perMinute.callsPerUser,
    timeWindow: MINUTE,
    keyGenerator: ({ user }) => user?.id ?? "",
  });
  async function identify(request: FastifyRequest): Promise<void> {
    request.user = await authenticate(context, tokenOf(request));
  }
  function guardsOf(endpoint: Endpoint) {
    if (endpoint.open) return endpoint.method === "POST" ? [limitSignIns] : [];
    // A phone that missed a deletion must still be able to leave, or to delete again.
    const isExit = [api.logout, api.deleteData, api.deleteAccount].some((exit) => exit === endpoint);
    return isExit ? [identify, limitCalls] : [identify, limitCalls, refuseStaleWrite];
  }

  for (const name of Object.keys(routes) as (keyof Routes)[]) {
    const endpoint: Endpoint = api[name];
    // `Routes` ties each handler to the schemas that Fastify has just checked the request against.
    const handle = routes[name] as (call: object) => Promise<unknown>;
    app.route<{ Params: { id?: string } }>({
      method: endpoint.method,
      url: endpoint.path,
      schema: describe(name, endpoint),
      ...(endpoint.upload
        ? { bodyLimit: MAX_FILE_BYTES, config: { swaggerTransform: describeUpload } }
        : { preParsing: forgetTypeOfNoBody }),
      onRequest: guardsOf(endpoint),
      async handler(request, reply) {
        const { user, params, query, body } = request;
        if (endpoint.upload && !Buffer.isBuffer(body)) throw new Refusal("invalid", `Send the file as ${FILE_TYPE}`);
        const answer = await handle({ context, user, token: tokenOf(request), id: params.id, query, body });
        reply.header("cache-control", "no-store");
        return endpoint.reply ? answer : reply.code(204).send();
      },
    });
  }
}
