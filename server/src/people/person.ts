import type { CompanyFacts, EnrichmentState, Source } from "@networking/core";
import type { Contact } from "../importers/contact";
import type { ProviderProfile } from "../providers/types";

/** Marks what came from a phone. It is hidden while that phone's contacts permission is revoked. */
export interface FromDevice {
  installationId?: string;
  hidden?: boolean;
}

export interface DeviceCard extends Contact, FromDevice {
  installationId: string;
  /** Absent once the phone has given the id to someone else. */
  deviceContactId?: string;
  /** When it arrived, if that was in a full page: its sync then goes on in later requests. */
  pagedAt?: string;
}

export const TEXT_FIELDS = ["fullName", "title", "company"] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

/** All the files' rows about one person. */
export interface FileCard extends Contact {
  /** The file that last gave each field. Within one file, the first row to give it wins. */
  givenBy: Partial<Record<TextField, string>>;
  /** Titles and companies that earlier files had. */
  former: string[];
}

/** The company behind a work email's domain. It is from a device where a colleague's card named it. */
export interface Employer extends FromDevice {
  domain: string;
  company: CompanyFacts;
}

/** What each source says of a person. No source overwrites another. */
export interface Facts {
  /** Most recently changed first. A phone may hold several cards for one person. */
  device: DeviceCard[];
  file?: FileCard;
  provider?: ProviderProfile & { checkedAt: string };
  employer?: Employer;
  /** Digests of the rows and cards already taken in, by which even a bare name is known again. */
  prints: string[];
  /** New roles and companies already announced, and by whom. */
  announced: { value: string; by: string }[];
  /** Ids of the records merged into this one, which a phone may still use. */
  formerIds: string[];
}

export const NO_FACTS: Facts = { device: [], prints: [], announced: [], formerIds: [] };

export interface StoredPerson {
  id: string;
  userId: string;
  isContact: boolean;
  facts: Facts;
  notes?: string;
  enrichment: EnrichmentState;
  enrichedAt?: string;
  /** Lookups that have failed in a row. */
  failures: number;
  /** Absent for someone who is not a contact. Moving it a minute ahead is the lease on a lookup. */
  nextLookupAt?: string;
  /** Names the running lookup. An answer to any other is dropped. */
  lease?: string;
}

export interface Change {
  type: "role" | "company" | "funding_news" | "activity";
  source: Source;
  installationId?: string;
  oldValue?: string;
  newValue: string;
  news?: string;
}
