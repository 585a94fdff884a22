import { contactOf } from "../providers/profile";
import { remembered } from "../remembered";
import { isNamedAfter } from "./domains";
import { type Identity, identityOf } from "./identity";
import type { DeviceCard, Employer, Facts, FromDevice } from "./person";
import { cardsOf, ownCardsOf, profileOf, workDomainsIn } from "./profile";

// The keys under which a person is indexed, beside those of their Identity.
export const printKey = (print: string) => `print:${print}`;
export const formerIdKey = (id: string) => `former:${id}`;
export const cardKey = (card: Pick<DeviceCard, "installationId" | "deviceContactId">) =>
  `card:${card.installationId}/${card.deviceContactId ?? ""}`;
export const installationKey = ({ installationId, hidden }: FromDevice) =>
  `${hidden ? "hidden" : "shown"}:${installationId}`;
/** Held by those who say whose domain it is. */
export const employerKey = (domain: string) => `employer:${domain}`;
/** Held by those who have an address at the domain and no company. */
export const employeeKey = (domain: string) => `employee:${domain}`;

/** Such a key must list all its holders, however many. */
export const isGroupKey = (key: string): boolean => /^(hidden|shown|employee):/.test(key);

/** From the user's own cards, hidden ones too: a hidden contact must not come in a second time. */
export const ownIdentityOf = remembered(
  ({ file, device }: Facts): Identity => identityOf(file ? [file, ...device] : device),
);

export const fullIdentityOf = remembered((facts: Facts): Identity => {
  const { provider, file, device } = facts;
  if (!provider) return ownIdentityOf(facts);
  return identityOf([contactOf(provider), ...(file ? [file] : []), ...device], provider.ref);
});

/** The domains whose company this person's own details give away. */
export function employersNamedBy(facts: Facts): Employer[] {
  const cards = cardsOf(facts);
  const { company: name, installationId } = cards.find(({ company }) => company) ?? {};
  if (!name) return [];
  return cards.flatMap((card) =>
    workDomainsIn([card])
      .filter((domain) => isNamedAfter(domain, name))
      .map((domain) => ({
        domain,
        company: { name, news: [] },
        installationId: installationId ?? card.installationId,
      })),
  );
}

export const keysOf = remembered((facts: Facts): Set<string> => {
  const { device, employer, prints, formerIds } = facts;
  return new Set([
    ...fullIdentityOf(facts).keys,
    ...prints.map(printKey),
    ...formerIds.map(formerIdKey),
    ...device.filter(({ deviceContactId }) => deviceContactId).map(cardKey),
    ...[...device, ...(employer?.installationId ? [employer] : [])].map(installationKey),
    ...employersNamedBy(facts).map(({ domain }) => employerKey(domain)),
    ...(profileOf(facts).company ? [] : workDomainsIn(ownCardsOf(facts)).map(employeeKey)),
  ]);
});
