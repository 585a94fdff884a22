import { readdirSync, readFileSync } from "node:fs";
import type { CompanyFacts, DeviceContact } from "@networking/core";
import { load } from "js-yaml";
import { z } from "zod";
import type { ProviderProfile } from "../server/src/providers/types";

const FOLDER = new URL("./network/", import.meta.url);
const COMPANIES_FILE = "companies.yaml";
const DAY_MS = 24 * 60 * 60 * 1000;
/** Just past the week after which an enriched contact is looked up again. */
export const DAYS_SINCE_IMPORT = 8;

const text = z.string();
const optional = text.optional();

const companySchema = z.strictObject({
  name: text,
  domain: text,
  industry: text,
  sizeRange: text,
  description: text,
  fundingStage: optional,
  formerStage: optional,
  news: z.array(z.strictObject({ daysAgo: z.int(), title: text, summary: text })).default([]),
});

const personSchema = z.strictObject({
  fullName: text,
  /**
   * `contact`: in the address book with a title, and in the directory. `email`: in the address book as a bare address,
   * so that enrichment has something to fill in. `unlisted`: in the address book only. `stranger`: in the directory only.
   */
  knownAs: z.enum(["contact", "email", "unlisted", "stranger"]).default("stranger"),
  title: optional,
  company: optional,
  since: optional,
  summary: optional,
  location: optional,
  email: optional,
  phone: optional,
  verified: z.array(z.enum(["email", "phone"])).default([]),
  earlier: z
    .array(z.strictObject({ title: text, company: text, start: text, end: text, summary: optional }))
    .default([]),
  // These three have happened since the import, and fill the Updates screen.
  formerTitle: optional,
  formerCompany: optional,
  post: optional,
});
type DemoPerson = z.infer<typeof personSchema>;

const read = <Item extends z.ZodType>(file: string, item: Item) =>
  z.array(item).parse(load(readFileSync(new URL(file, FOLDER), "utf8")));

const companies = read(COMPANIES_FILE, companySchema);
const people = readdirSync(FOLDER)
  .filter((file) => file.endsWith(".yaml") && file !== COMPANIES_FILE)
  .flatMap((file) => read(file, personSchema));

export const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS);
const dayOf = (days: number) => daysAgo(days).toISOString().slice(0, 10);

export type Moment = "at import" | "today";

function companyFacts(name: string, moment: Moment): CompanyFacts {
  const known = companies.find((company) => company.name === name);
  if (!known) return { name, news: [] };
  const { formerStage, news, ...facts } = known;
  return {
    ...facts,
    ...(moment === "at import" && formerStage && { fundingStage: formerStage }),
    news: news
      .filter((item) => moment === "today" || item.daysAgo > DAYS_SINCE_IMPORT)
      .map(({ daysAgo, ...item }) => ({ ...item, date: dayOf(daysAgo) })),
  };
}

function profileOf(person: DemoPerson, moment: Moment): ProviderProfile {
  const { fullName, location, email, phone, verified, since: start, summary, post } = person;
  const isPast = moment === "at import";
  const title = (isPast && person.formerTitle) || person.title;
  const company = (isPast && person.formerCompany) || person.company;
  const ref = fullName.toLowerCase().replaceAll("ø", "o").replaceAll(" ", "-");
  return {
    ref,
    fullName,
    location,
    currentRole: title,
    headline: title && `${title} at ${company}`,
    profileUrl: `https://profiles.example/in/${ref}`,
    emails: email ? [{ value: email, verified: verified.includes("email") }] : [],
    phones: phone ? [{ value: phone, verified: verified.includes("phone") }] : [],
    company: company ? companyFacts(company, moment) : undefined,
    experience: title && company ? [{ title, company, start, summary }, ...person.earlier] : [],
    activity: post && !isPast ? [{ date: dayOf(1), text: post }] : [],
  };
}

export const directoryAt = (moment: Moment): ProviderProfile[] =>
  people.filter(({ knownAs }) => knownAs !== "unlisted").map((person) => profileOf(person, moment));

/** The demo user's phone, as it was at the import. */
export const addressBook: DeviceContact[] = people
  .filter(({ knownAs }) => knownAs !== "stranger")
  .map((person) => {
    const { ref, fullName, currentRole, company } = profileOf(person, "at import");
    return {
      deviceContactId: ref,
      fullName,
      ...(person.knownAs !== "email" && { jobTitle: currentRole, company: company?.name }),
      emails: person.email ? [person.email] : [],
      phones: person.phone ? [person.phone] : [],
    };
  });
