import { z } from "zod";

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();
/** A day on the user's own calendar, as YYYY-MM-DD. */
export const daySchema = z.iso.date();

/** Where a stored fact came from. */
export const sourceSchema = z.enum(["device", "file", "provider"]);
export type Source = z.infer<typeof sourceSchema>;

export const errorCodeSchema = z.enum([
  "signed_out",
  "wrong_credentials",
  "not_found",
  "goal_limit",
  "edit_clash",
  "data_deleted",
  "too_large",
  "invalid",
  "too_fast",
  "generation_failed",
  "storage_full",
  "internal",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const refusalSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string(), field: z.string().optional() }),
});

/**
 * The app sends the user's `dataEpoch` in this header. "Delete all my data" raises the epoch, so a write queued
 * before it, on any phone, is refused with `data_deleted` and brings nothing back.
 */
export const DATA_EPOCH_HEADER = "x-data-epoch";
