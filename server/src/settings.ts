import { fileURLToPath } from "node:url";
import { z } from "zod";

const optionalText = z.string().optional();
const optionalUrl = z.url({ protocol: /^https?$/ }).optional();
const commaList = z
  .string()
  .transform((list) => list.split(",").map((item) => item.trim()))
  .default([]);

const settingsSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    DATA_DIR: z.string().default("data"),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    WEB_DIR: z.string().default(fileURLToPath(new URL("../../app/dist", import.meta.url))),
    TRUSTED_PROXIES: commaList,
    LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),

    DIRECTORY_FILE: optionalText,
    PROFILE_PROVIDER_URL: optionalUrl,
    PROFILE_PROVIDER_TOKEN: optionalText,

    MODEL_DIR: optionalText,
    SENTENCE_MODEL: z.enum(["on", "off"]).default("on"),
    AI_BASE_URL: optionalUrl,
    AI_MODEL: optionalText,
    AI_API_KEY: optionalText,

    GOOGLE_WEB_CLIENT_ID: optionalText,
    GOOGLE_IOS_CLIENT_ID: optionalText,
    GOOGLE_ANDROID_CLIENT_ID: optionalText,
  })
  .refine(({ AI_BASE_URL, AI_MODEL }) => !AI_BASE_URL === !AI_MODEL, "Set AI_BASE_URL and AI_MODEL together");

export type Settings = z.infer<typeof settingsSchema>;

/** A variable that is set but empty counts as not set. */
export function readSettings(env: Record<string, string | undefined> = process.env): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
