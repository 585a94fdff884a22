import type { ContactMethod, Person, PersonSummary } from "@networking/core";
import { tidyContact } from "../importers/contact";
import { companyKey, isSharedCompany } from "../matching/respelling";
import { idFrom } from "./digest";
import { addressOf } from "./identity";
import { wordsOf } from "./names";
import type { Facts, StoredPerson } from "./person";
import { cardsOf, displayNameOf, profileOf } from "./profile";

/** PostgreSQL indexes no more than about 2,700 bytes a row. */
const MAX_SEARCH_BYTES = 1800;
const MAX_SORT_LENGTH = 40;

export function summaryOf({
  id,
  userId,
  isContact,
  facts,
  notes,
  enrichment,
  enrichedAt,
}: StoredPerson): PersonSummary {
  const { currentRole, company, headline, location } = profileOf(facts);
  return {
    id,
    userId,
    isContact,
    deviceContactId: facts.device.find((card) => card.deviceContactId && !card.hidden)?.deviceContactId,
    fullName: displayNameOf(facts) ?? "",
    headline,
    currentRole,
    companyId: company && idFrom(isSharedCompany(company.name) ? userId : id, companyKey(company.name)),
    companyName: company?.name,
    location,
    enrichment,
    enrichedAt,
    notes,
    externalRef: facts.provider?.ref,
  };
}

/** Each address once: as the provider verified it, else as the user has it. */
function methodsOf({ id: personId, facts }: StoredPerson): ContactMethod[] {
  const { provider } = facts;
  const verified = (methods: { value: string; verified: boolean }[] = []) =>
    methods.filter((method) => method.verified).map(({ value }) => value);
  const vouched = tidyContact({ emails: verified(provider?.emails), phones: verified(provider?.phones), urls: [] });
  const cards = [
    { ...vouched, source: "provider" as const, verified: true },
    ...cardsOf(facts)
      .toReversed()
      .map((card) => ({ ...card, verified: false })),
  ];
  const methods = new Map<string, ContactMethod>();
  for (const { emails, phones, urls, source, verified } of cards) {
    const add = (type: ContactMethod["type"], value: string, key: string) => {
      const lastCheckedAt = source === "provider" ? provider?.checkedAt : undefined;
      const id = idFrom(personId, type, key);
      if (!methods.has(id)) methods.set(id, { id, personId, type, value, verified, source, lastCheckedAt });
    };
    for (const email of emails) add("email", email, email.toLowerCase());
    for (const { value, number } of phones) add("phone", value, number ?? value);
    for (const url of urls) add("profile_url", url, Object.values(addressOf(url)).join(""));
  }
  return [...methods.values()].sort((a, b) => a.type.localeCompare(b.type));
}

export function detailOf(person: StoredPerson): Person {
  const summary = summaryOf(person);
  const { experience, company } = profileOf(person.facts);
  return {
    ...summary,
    experience,
    company: company && summary.companyId ? { ...company, id: summary.companyId } : undefined,
    contactMethods: methodsOf(person),
  };
}

/** What the contacts list sorts, filters and searches by. Hidden values are not in it. */
export function listingOf(facts: Facts) {
  const { currentRole, company, headline, location } = profileOf(facts);
  const cards = cardsOf(facts);
  const texts = [
    ...cards.flatMap((card) => [card.fullName, card.title, card.company]),
    company?.name,
    ...cards.flatMap(({ emails }) => emails),
    ...cards.flatMap(({ phones }) => phones.flatMap(({ value, number }) => [value.replace(/\D/g, ""), number])),
    displayNameOf(facts),
    location,
    headline,
  ];
  const words = [...new Set(wordsOf(texts.join(" ")))].join(" ");
  return {
    sortKey: [...wordsOf(displayNameOf(facts) ?? "").join(" ")].slice(0, MAX_SORT_LENGTH).join(""),
    searchText: Buffer.from(words).toString("utf8", 0, MAX_SEARCH_BYTES),
    details: [currentRole, company].filter(Boolean).length,
  };
}
