import type { CompanyFacts, Criteria, Job } from "@networking/core";

/** A line of the directory. */
export interface ProviderProfile {
  ref: string;
  fullName: string;
  headline?: string;
  currentRole?: string;
  location?: string;
  profileUrl?: string;
  emails?: { value: string; verified: boolean }[];
  phones?: { value: string; verified: boolean }[];
  company?: CompanyFacts;
  experience?: Job[];
  activity?: { date: string; text: string }[];
}

export interface Lookup {
  /** The profile that an earlier lookup found. */
  ref?: string;
  fullName?: string;
  company?: string;
  emails: string[];
  /** E.164 where the country is known. */
  phones: string[];
  profileUrls: string[];
}

export interface ProfileProvider {
  /** Undefined for a person who is not known. Rejects if the lookup fails, or takes longer than ten seconds. */
  lookUp(person: Lookup): Promise<ProviderProfile | undefined>;
  /** People who may meet the criteria; the Scorer ranks them. Absent where there is no source of new people. */
  search?(criteria: Criteria): Promise<readonly ProviderProfile[]>;
  /** The profiles held in memory, which are read ahead of the first search. */
  directory?: readonly ProviderProfile[];
  companyAt?(domain: string): CompanyFacts | undefined;
  /** How many lookups may run at once. Absent where they cost nothing. */
  concurrency?: number;
}
