import { z } from "zod";
import { type Contact, tidyContact } from "../importers/contact";
import { areDifferentPeople, type Identity, identityOf, linkBetween, sharedKinds } from "../people/identity";
import { remembered } from "../remembered";
import type { Lookup, ProviderProfile } from "./types";

const trimmed = z.string().trim();
const required = trimmed.min(1).max(300);
/** Null and blank mean not known. */
const optional = trimmed.nullish().transform((text) => text || undefined);
const text = optional.transform((given) => given ?? "");
const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((list) => list ?? undefined);

const methods = listOf(z.object({ value: trimmed, verified: z.boolean().nullish().transform(Boolean) }));
const company = z.object({
  name: text,
  domain: optional,
  industry: optional,
  sizeRange: optional,
  fundingStage: optional,
  description: optional,
  news: listOf(z.object({ title: trimmed, date: text, summary: text })).transform((news) => news ?? []),
});

export const profileSchema: z.ZodType<ProviderProfile> = z.object({
  ref: required,
  fullName: required,
  headline: optional,
  currentRole: optional,
  location: optional,
  profileUrl: optional,
  emails: methods,
  phones: methods,
  company: company.nullish().transform((facts) => (facts?.name ? facts : undefined)),
  experience: listOf(z.object({ title: text, company: text, start: optional, end: optional, summary: optional })),
  activity: listOf(z.object({ date: text, text: trimmed })),
});

export const contactOf = remembered((profile: ProviderProfile): Contact => {
  const { fullName, currentRole: title, company, emails = [], phones = [], profileUrl } = profile;
  const methods = tidyContact({
    emails: emails.map(({ value }) => value),
    phones: phones.map(({ value }) => value),
    urls: profileUrl ? [profileUrl] : [],
  });
  return { ...methods, fullName, title, company: company?.name };
});

export interface KnownProfile {
  profile: ProviderProfile;
  identity: Identity;
}

export const withIdentity = remembered(
  (profile: ProviderProfile): KnownProfile => ({
    profile,
    identity: identityOf([contactOf(profile)], profile.ref),
  }),
);

export const identityIn = ({ profileUrls: urls, phones, ...rest }: Lookup): Identity =>
  identityOf([{ ...rest, urls, phones: phones.map((number) => ({ value: number, number })) }]);

/** The one profile that is this person. Where two might be, neither is. */
export function pickProfile(person: Lookup, profiles: KnownProfile[]): ProviderProfile | undefined {
  const sought = identityIn(person);
  const isOnlyANumber = !person.fullName && !person.company;
  const tests: ((known: KnownProfile) => boolean)[] = [
    ({ profile, identity }) => profile.ref === person.ref && !areDifferentPeople(sought, identity),
    ({ identity }) => linkBetween(sought, identity) === "sure",
    ({ identity }) => linkBetween(sought, identity) === "company",
    ({ identity }) => isOnlyANumber && sharedKinds(sought, identity).includes("phone"),
  ];
  for (const test of tests) {
    const [first, second] = profiles.filter(test);
    if (first) return second ? undefined : first.profile;
  }
  return undefined;
}
