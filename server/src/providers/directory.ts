import { open } from "node:fs/promises";
import type { CompanyFacts } from "@networking/core";
import { getDomain } from "tldts";
import { companyKey } from "../matching/respelling";
import { IdentityIndex, refKey } from "../people/identity";
import { identityIn, type KnownProfile, pickProfile, profileSchema, withIdentity } from "./profile";
import type { ProfileProvider, ProviderProfile } from "./types";

function parseLine(line: string): ProviderProfile | string {
  try {
    const { data, error } = profileSchema.safeParse(JSON.parse(line));
    return data ?? error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("; ");
  } catch {
    return "not JSON";
  }
}

/** Reads JSON Lines. A later line replaces an earlier one with its `ref`. A bad line is reported, and the rest load. */
export async function readDirectory(file: string, report: (problem: string) => void): Promise<ProviderProfile[]> {
  const profiles = new Map<string, ProviderProfile>();
  let number = 0;
  for await (const line of (await open(file)).readLines()) {
    number++;
    if (!line.trim()) continue;
    const profile = parseLine(line.trim());
    if (typeof profile === "string") report(`Directory line ${number} was skipped: ${profile}`);
    else profiles.set(profile.ref, profile);
  }
  return [...profiles.values()];
}

/** A domain that two companies give names neither. */
function companiesByDomain(profiles: readonly ProviderProfile[]): Map<string, CompanyFacts | undefined> {
  const companies = new Map<string, CompanyFacts | undefined>();
  for (const { company } of profiles) {
    const domain = company?.domain && getDomain(company.domain);
    if (!domain) continue;
    if (!companies.has(domain)) companies.set(domain, company);
    else if (companyKey(companies.get(domain)?.name ?? "") !== companyKey(company.name))
      companies.set(domain, undefined);
  }
  return companies;
}

export function directoryProvider(profiles: readonly ProviderProfile[]): ProfileProvider {
  const index = new IdentityIndex<KnownProfile>();
  for (const profile of profiles) index.add(withIdentity(profile));
  const companies = companiesByDomain(profiles);
  return {
    async lookUp(person) {
      const keys = [...identityIn(person).keys, ...(person.ref ? [refKey(person.ref)] : [])];
      return pickProfile(person, index.holdersOf(keys));
    },
    search: profiles.length > 0 ? async () => profiles : undefined,
    directory: profiles,
    companyAt: (domain) => companies.get(domain),
  };
}
