import { type DestinationStream, type Logger, pino } from "pino";
import type { Settings } from "./settings";

/** An error's message and details can quote a user's data, so only its kind and place are logged. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  // The stack opens with the message, or with what the message was before a library reworded it.
  const lines = (error.stack ?? "").replace(`: ${error.message}`, "").split("\n");
  const frames = lines.filter((line) => line.startsWith("    at ")).join("\n");
  return { type: error.constructor.name, code: "code" in error ? error.code : undefined, frames };
}

export function createLog(level: Settings["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, destination);
}
