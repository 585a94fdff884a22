import type { EnrichmentState } from "@networking/core";
import type { Lookup } from "../providers/types";
import { DAY, instantAfter, MINUTE } from "../time";
import type { Facts, StoredPerson } from "./person";
import { ownCardsOf, profileOf } from "./profile";

const REFRESH_AFTER = 7 * DAY;
const NOT_FOUND_RETRY_AFTER = 30 * DAY;
const BACKOFF = [MINUTE, 10 * MINUTE];

/** Whom to ask the provider about. Undefined where nothing may be sent. */
export function lookupOf(facts: Facts): Lookup | undefined {
  const cards = ownCardsOf(facts);
  const { ref } = facts.provider ?? {};
  if (cards.length === 0 && !ref) return undefined;
  return {
    ref,
    fullName: cards.find(({ fullName }) => fullName)?.fullName,
    company: cards.find(({ company }) => company)?.company,
    emails: [...new Set(cards.flatMap(({ emails }) => emails))],
    phones: [...new Set(cards.flatMap(({ phones }) => phones.flatMap(({ number }) => number ?? [])))],
    profileUrls: [...new Set(cards.flatMap(({ urls }) => urls))],
  };
}

function stateOf(facts: Facts): EnrichmentState {
  const { currentRole, company } = profileOf(facts);
  return currentRole || company ? "enriched" : "not_found";
}

export function lookedUp(person: StoredPerson, facts: Facts, now: Date): StoredPerson {
  const enrichment = stateOf(facts);
  const isEnriched = enrichment === "enriched";
  return {
    ...person,
    facts,
    enrichment,
    enrichedAt: isEnriched ? now.toISOString() : person.enrichedAt,
    failures: 0,
    nextLookupAt: instantAfter(now, isEnriched ? REFRESH_AFTER : NOT_FOUND_RETRY_AFTER),
    lease: undefined,
  };
}

export function failed(person: StoredPerson, now: Date): StoredPerson {
  const nextLookupAt = instantAfter(now, BACKOFF[person.failures] ?? DAY);
  return { ...person, enrichment: "failed", failures: person.failures + 1, nextLookupAt, lease: undefined };
}

/**
 * A contact whose own cards have changed is looked up again only if that could find someone not yet found.
 * They wait in state `none` for the upload to end, or for a minute if it dies.
 */
export function withOwnFacts(person: StoredPerson, facts: Facts, now: Date): StoredPerson {
  const contact = { ...person, facts, isContact: true };
  const lookup = lookupOf(facts);
  if (!facts.provider && lookup && JSON.stringify(lookup) !== JSON.stringify(lookupOf(person.facts))) {
    return { ...contact, enrichment: "none", failures: 0, nextLookupAt: instantAfter(now, MINUTE), lease: undefined };
  }
  const isSettled = person.enrichment === "enriched" || person.enrichment === "not_found";
  return {
    ...contact,
    enrichment: isSettled ? stateOf(facts) : person.enrichment,
    nextLookupAt: person.nextLookupAt ?? instantAfter(new Date(person.enrichedAt ?? now), REFRESH_AFTER),
  };
}
