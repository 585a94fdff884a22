import type { Source } from "@networking/core";
import { type Contact, labelOf } from "../importers/contact";
import { companyKey } from "../matching/respelling";
import type { Profile } from "../matching/types";
import { contactOf } from "../providers/profile";
import { remembered } from "../remembered";
import { workDomainOf } from "./domains";
import type { Facts, FromDevice } from "./person";

export type SourcedCard = Contact & FromDevice & { source: Source };

export const isSameCompany = (one: string, other: string): boolean =>
  one === other || companyKey(one) === companyKey(other);

/** What the user gave, and may be shown: a file's values before a device's. */
export const ownCardsOf = remembered(({ file, device }: Facts): SourcedCard[] => {
  const shown = device.filter(({ hidden }) => !hidden).map((card) => ({ source: "device" as const, ...card }));
  return file ? [{ source: "file", ...file }, ...shown] : shown;
});

export function cardsOf(facts: Facts): SourcedCard[] {
  const own = ownCardsOf(facts);
  return facts.provider ? [{ source: "provider", ...contactOf(facts.provider) }, ...own] : own;
}

export const workDomainsIn = (cards: Contact[]): string[] =>
  cards.flatMap(({ emails }) => emails.flatMap((email) => workDomainOf(email) ?? []));

/** Undefined for someone known only from a phone whose permission is revoked. */
export function displayNameOf(facts: Facts): string | undefined {
  if (facts.provider) return facts.provider.fullName;
  const cards = ownCardsOf(facts);
  return cards.find(({ fullName }) => fullName)?.fullName ?? cards.map(labelOf)[0];
}

function employerOf({ employer }: Facts, own: SourcedCard[]) {
  const card = employer && !employer.hidden && own.find((one) => workDomainsIn([one]).includes(employer.domain));
  return card ? { facts: employer.company, source: employer.installationId ? "device" : card.source } : undefined;
}

/** The provider's values, then a file's, then a device's, unless the `preferred` source has its own. */
export function profileOf(facts: Facts, preferred?: Source): Profile {
  const { provider } = facts;
  const own = ownCardsOf(facts);
  const positions = [
    { source: "provider" as const, title: provider?.currentRole, company: provider?.company?.name },
    ...own,
  ].sort((a, b) => Number(b.source === preferred) - Number(a.source === preferred));
  const employed = positions.find(({ company }) => company);
  // One source's title at another source's company would be a job that nobody has reported.
  const titled = positions.find(
    ({ title, company }) => title && (!company || isSameCompany(company, employed?.company ?? company)),
  );
  const employer = employerOf(facts, own);
  const name = employed?.company ?? employer?.facts.name;
  const about = [provider?.company, employer?.facts].find((known) => known && name && isSameCompany(known.name, name));
  return {
    currentRole: titled?.title,
    headline: provider?.headline,
    location: provider?.location,
    company: name ? { news: [], ...about, name } : undefined,
    experience: provider?.experience ?? [],
    activity: provider?.activity ?? [],
    sources: { currentRole: titled?.source, company: employed?.source ?? employer?.source },
  };
}
