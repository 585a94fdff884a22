import type { ContactMethod } from "@networking/core";
import { joined } from "@/utils/words";

function dialled(value: string): string | undefined {
  const [number = "", extension] = value.replace(/^(\s*\+\d+\s*)\(0\)/, "$1").split(/(?:ext\.?=?|x)\s*(?=\d)/i);
  // Letters stand for digits or are a remark, and * or # would run a carrier's command.
  if (!/^[+\d\s().\-/;,\p{Pd}\p{Cf}]+$/u.test(number) || !/\d/.test(number)) return undefined;
  const digits = number.replace(/[^\d+,]/g, "").replace(/,$/, "");
  return `tel:${joined([digits, extension?.replace(/\D.*/s, "")], ",")}`;
}

function webAddress(value: string): string | undefined {
  try {
    const url = new URL(/^[a-z][a-z\d+-]*:/i.test(value) ? value : `https://${value}`);
    return url.protocol === "https:" || url.protocol === "http:" ? url.href : undefined;
  } catch {
    return undefined;
  }
}

/** A mailto:, tel: or http(s): link, or nothing where the value can't safely be one. */
export function outreachLink({ type, value }: Pick<ContactMethod, "type" | "value">): string | undefined {
  if (type === "phone") return dialled(value);
  if (type === "profile_url") return webAddress(value.trim());
  return `mailto:${value.trim().split("@").map(encodeURIComponent).join("@")}`;
}
