import { existsSync } from "node:fs";
import type { Socket } from "node:net";
import { resolve } from "node:path";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import staticFiles from "@fastify/static";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Context } from "./context";
import { notFound } from "./refusal";
import { routes } from "./routes";
import { mountRoutes, type RateLimits } from "./routes/mount";
import { refuse } from "./routes/refuse";
import { MINUTE } from "./time";

export interface AppOptions {
  /** The app's web build, served beside the API if the folder exists. */
  webDir?: string;
  trustedProxies?: string[];
  perMinute?: RateLimits;
}

/** Expo's dev server is the only other origin that the web app runs on. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Closing waits for every connection, and Node ends only those that are resting after an answer just then. */
function closeWithoutLingering(app: FastifyInstance): void {
  // Browsers open sockets ahead of need.
  const unused = new Set<Socket>();
  app.server.on("connection", (socket) => unused.add(socket.once("close", () => unused.delete(socket))));
  app.server.on("request", ({ socket }) => unused.delete(socket));
  app.addHook("preClose", async () => {
    for (const socket of unused) socket.destroy();
    // A busy one would be kept alive after its answer.
    app.server.keepAliveTimeout = 1;
  });
}

export async function buildApp(context: Context, options: AppOptions = {}): Promise<FastifyInstance> {
  const { webDir, trustedProxies = [], perMinute = { callsPerUser: 1200, signInsPerAddress: 30 } } = options;
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // A request's address can hold a contact search.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    requestTimeout: 5 * MINUTE,
    frameworkErrors: (_, request, reply) => refuse(notFound("address"), request, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound("address"), request, reply));
  closeWithoutLingering(app);

  await app.register(helmet, {
    // HTTPS is a proxy's job, and the app must also load over plain HTTP on a home network.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    // Other hosts under the operator's domain are not this server's to pin to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    // Google's sign-in window answers through its opener.
    crossOriginOpenerPolicy: false,
  });
  await app.register(cors, { origin: LOOPBACK_ORIGIN, methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Networking assistant API", version: "1" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  if (webDir && existsSync(webDir)) await app.register(staticFiles, { root: resolve(webDir) });

  mountRoutes(app, context, routes, perMinute);
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
  return app;
}
