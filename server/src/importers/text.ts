import { isUtf8 } from "node:buffer";
import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";

/** A byte order mark wins. What is not UTF-8 comes from Outlook or Excel on Windows. */
export function decodeText(bytes: Uint8Array, charset = ""): string {
  const named = normalizeEncoding(charset)?.replace("replacement", "utf-8");
  return legacyHookDecode(bytes, named ?? (isUtf8(bytes) ? "utf-8" : "windows-1252"));
}
