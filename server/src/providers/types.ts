import type { CompanyFacts, Criteria, Job } from "@networking/core";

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
  fullName?: string;
  company?: string;
  emails: string[];
  phones: string[];
  profileUrls: string[];
}

export interface ProfileProvider {
  /** Undefined for a person who is not known. Rejects if the lookup fails. */
  lookUp(person: Lookup): Promise<ProviderProfile | undefined>;
  search(criteria: Criteria): Promise<ProviderProfile[]>;
}
