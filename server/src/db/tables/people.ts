import type { ChangeEvent, EnrichmentState, Source } from "@networking/core";
import type { Facts } from "../../people/person";
import type { Flag, Json } from "./columns";

export interface PersonRow {
  id: string;
  userId: string;
  isContact: Flag;
  facts: Json<Facts>;
  notes: string | null;
  enrichment: EnrichmentState;
  enrichedAt: string | null;
  failures: number;
  nextLookupAt: string | null;
  lease: string | null;

  // Derived from `facts`, for the contacts list.
  /** A contact with something to show. */
  isListed: Flag;
  sortKey: string;
  searchText: string;
  /** How many of role and company are known. */
  details: number;
}

export interface NetworkRow {
  userId: string;
  /** Changes whenever a copy of the user's contacts in a server's memory would be out of date. */
  version: string;
  /** When the user last started an import or a sync. */
  importedAt: string | null;
  /** The country of the user's phone, for files that come without one. */
  region: string | null;
}

export interface ChangeEventRow {
  id: string;
  userId: string;
  personId: string;
  type: ChangeEvent["type"];
  source: Source;
  installationId: string | null;
  isHidden: Flag;
  oldValue: string | null;
  newValue: string;
  news: string | null;
  detectedAt: string;
  isRead: Flag;
  relevance: Json<ChangeEvent["relevance"]>;
  /** A digest of the goals and the profile that `relevance` was worked out from. */
  relevanceOf: string;
}

export interface PeopleTables {
  networks: NetworkRow;
  people: PersonRow;
  personKeys: { userId: string; key: string; personId: string };
  /** `digest` is of the reader's version and the profile that it read. */
  personTraits: { personId: string; digest: string; traits: Uint8Array };
  changeEvents: ChangeEventRow;
}
