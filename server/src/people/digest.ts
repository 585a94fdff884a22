import { hash } from "node:crypto";

export const digestOf = (content: string | Uint8Array): string => hash("sha256", content, "base64url").slice(0, 16);

/** A UUID (version 8) that is always the same for the same parts. */
export function idFrom(...parts: string[]): string {
  const hex = hash("sha256", JSON.stringify(parts));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}
