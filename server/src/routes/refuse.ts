import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDiskFull } from "../db/connection";
import { GenerationError } from "../matching/types";
import { notFound, Refusal } from "../refusal";

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { validation: [issue] = [], statusCode = 500 } = error;
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".") || undefined;
    // A reference that is no id at all names nothing. A new object's own `id` is the client's to get right.
    if (issue.params.format === "uuid" && field !== "id") return notFound("item");
    return new Refusal("invalid", issue.message ?? "That isn't valid", field);
  }
  if (statusCode === 413) return new Refusal("too_large", "That is too large to send. A file may be up to 50 MB");
  if (statusCode === 429) return new Refusal("too_fast", "Too many requests. Wait a minute and try again");
  if (statusCode < 500) return new Refusal("invalid", "The request couldn't be read");
  if (isDiskFull(error)) return new Refusal("storage_full", "The server is out of space, so this wasn't saved");
  if (error instanceof GenerationError) return new Refusal("generation_failed", "Couldn't generate, try again");
  return new Refusal("internal", "Something went wrong on the server. Try again");
}

/** Answers any failure in the API's one refusal shape. */
export function refuse(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, field } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, message);
  return reply.code(status).send({ error: { code, message, field } });
}
