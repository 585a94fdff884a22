import { type DestinationStream, type Logger, pino } from "pino";
import type { Settings } from "./settings";

/** An error's message and details can quote a user's data, so only its kind and place are logged. */
function describeError(error: Error & { code?: unknown }) {
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim();
  return { type: error.constructor.name, code: error.code, frames };
}

export function createLog(level: Settings["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, destination);
}
