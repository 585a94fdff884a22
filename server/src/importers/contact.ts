import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";

export const MAX_METHODS = 20;
const MAX_TEXT = 300;
const MIN_DIGITS = 7;

/** The one shape of a phone's card, a file's row and a provider's profile. */
export interface Contact {
  fullName?: string;
  title?: string;
  company?: string;
  emails: string[];
  /** `number` is E.164 where the country is known, else the digits. A short code has none. */
  phones: { value: string; number?: string }[];
  urls: string[];
}

export interface RawContact {
  fullName?: string | null;
  title?: string | null;
  company?: string | null;
  emails: string[];
  phones: string[];
  urls: string[];
}

/** A file's row or card: a contact, or the reason that it is skipped, or neither where it is blank. */
export interface Entry {
  row: number;
  contact?: RawContact;
  reason?: string;
}

export type FormatReader = (text: string, take: (entry: Entry) => void) => Promise<void>;

function tidyText(text: string | null | undefined): string | undefined {
  const visible = text?.slice(0, MAX_TEXT).replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, "");
  const tidy = visible?.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();
  return tidy && !/^(-+|#?n\/a|NULL)$/i.test(tidy) ? tidy.normalize() : undefined;
}

const tidyEmail = (text: string) => /[^\s<>()",;:@]+@[^\s<>()",;:@?]+\.[\p{L}\d-]+/u.exec(text)?.[0];

function tidyPhone(text: string): string | undefined {
  // A spreadsheet guards a number as '+1… or ="+1…", or else rounds it to 1.41556E+10, which dials a stranger.
  const value = text.replace(/^(tel:|'|=")|"$/gi, "");
  return /\p{Nd}/u.test(value) && !/\dE\+?\d+$/i.test(value) ? value : undefined;
}

function numberOf(value: string, region = ""): string | undefined {
  const digits = value.replace(/\D/g, "");
  if (digits.length < MIN_DIGITS) return undefined;
  const country = region.toUpperCase();
  const local = parsePhoneNumberFromString(value, isSupportedCountry(country) ? country : undefined);
  // Spreadsheets also drop the plus sign.
  const phone = !local?.isPossible() && digits.length > 10 ? parsePhoneNumberFromString(`+${digits}`) : local;
  return phone?.isPossible() ? phone.number + (phone.ext ? `x${phone.ext}` : "") : digits;
}

function tidyUrl(text: string): string | undefined {
  const url = /^[\w-]+(\.[\w-]+)+(\/|$)/.test(text) ? `https://${text}` : text;
  return /^https?:\/\/\S+$/i.test(url) && URL.canParse(url) ? url : undefined;
}

function tidyList(values: string[], tidy: (text: string) => string | undefined): string[] {
  const filled = values.filter(Boolean).slice(0, MAX_METHODS);
  return [...new Set(filled.flatMap((value) => tidy(tidyText(value) ?? "") ?? []))];
}

/** Drops values that are not what their field says. `region` is the country of numbers without a prefix. */
export function tidyContact(raw: RawContact, region?: string): Contact {
  return {
    fullName: tidyText(raw.fullName),
    title: tidyText(raw.title),
    company: tidyText(raw.company),
    emails: tidyList(raw.emails, tidyEmail),
    phones: tidyList(raw.phones, tidyPhone).map((value) => ({ value, number: numberOf(value, region) })),
    urls: tidyList(raw.urls, tidyUrl),
  };
}

export const methodsIn = ({ emails, phones, urls }: Contact): string[] => [
  ...emails,
  ...phones.map(({ value }) => value),
  ...urls,
];

/** What a contact is shown by. Undefined where there is nothing to keep. */
export const labelOf = (contact: Contact): string | undefined =>
  contact.fullName ?? contact.company ?? methodsIn(contact)[0];
