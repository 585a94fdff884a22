import type { ProfileProvider, ProviderProfile } from "../src/providers/types";

/** Knows the given profiles by email, and offers them all as new people. Change the array to change its answers. */
export function fixedProvider(profiles: ProviderProfile[] = []): ProfileProvider {
  return {
    lookUp: async ({ emails }) => profiles.find((known) => known.emails?.some(({ value }) => emails.includes(value))),
    search: async () => profiles,
  };
}
