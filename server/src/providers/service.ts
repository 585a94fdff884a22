import { z } from "zod";
import { SECOND } from "../time";
import { pickProfile, profileSchema, withIdentity } from "./profile";
import type { ProfileProvider } from "./types";

const MAX_SEARCH_RESULTS = 200;

const lookupReply = z.object({ profile: profileSchema.nullable() });
const searchReply = z.object({ profiles: z.array(profileSchema) });

export interface ServiceOptions {
  url: string;
  token?: string;
  timeoutMs?: number;
}

/** The operator's own service, under the contract in docs/directory.md. */
export function serviceProvider({ url, token, timeoutMs = 10 * SECOND }: ServiceOptions) {
  async function post<Reply>(path: string, body: object, schema: z.ZodType<Reply>): Promise<Reply> {
    const response = await fetch(`${url.replace(/\/$/, "")}/${path}`, {
      method: "POST",
      headers: { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    if (!response.ok) throw Object.assign(new Error("The provider refused"), { code: response.status });
    return schema.parse(JSON.parse(text));
  }
  return {
    concurrency: 8,
    async lookUp(person) {
      const { profile } = await post("lookup", person, lookupReply);
      // Checked again here, so that a service which guesses can't pass off a namesake.
      return profile ? pickProfile(person, [withIdentity(profile)]) : undefined;
    },
    async search(criteria) {
      const { profiles } = await post("search", { criteria, limit: MAX_SEARCH_RESULTS }, searchReply);
      return profiles.slice(0, MAX_SEARCH_RESULTS);
    },
  } satisfies ProfileProvider;
}
