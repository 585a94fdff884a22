import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Context } from "./context";
import { notFound } from "./refusal";
import { routes } from "./routes";
import { mountRoutes, type RateLimits } from "./routes/mount";
import { refuse } from "./routes/refuse";

export interface AppOptions {
  perMinute?: RateLimits;
}

export async function buildApp(context: Context, options: AppOptions = {}): Promise<FastifyInstance> {
  const { perMinute = { callsPerUser: 1200, signInsPerAddress: 30 } } = options;
  const app = Fastify({ loggerInstance: context.log as FastifyBaseLogger, disableRequestLogging: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound("address"), request, reply));
  await app.register(helmet);
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, { openapi: {}, transform: jsonSchemaTransform });
  mountRoutes(app, context, routes, perMinute);
  return app;
}
