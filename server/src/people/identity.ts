import type { Contact } from "../importers/contact";
import { companyKey, isSharedCompany } from "../matching/respelling";
import { areCompatibleNames, namePartsOf } from "./names";

const SHARED_MAILBOX = new RegExp(
  `^(${[
    "info|contact|contactus|hello|hi|hey|mail|email|office|admin|team|all|staff|general|reception|frontdesk",
    "sales|support|help|helpdesk|service|customerservice|enquiries|inquiries|bookings?|reservations|orders",
    "accounts|accounting|billing|finance|invoices|legal|hr|jobs|careers|recruiting|press|media|marketing|events",
    "partners|founders|pitch|deals|studio|shop|family|noreply|donotreply|none|noemail|webmaster|post|kontakt",
  ].join("|")})([._+-](\\w{2}|team|desk))?@|^no-reply@`,
);
const PERSONAL_PATH = /^\/((in|pub|profile|u|users?)\/.|@.|profile\.php\?)/;
const COMPANY_PATH = /^(\/[a-z]{2}(-[a-z]{2})?)?(\/(about|contact|home|index|team|people)(-us|\.\w+)?)?$|^\/company\//;

/** A key that more people than this hold, as a switchboard is, tells nobody apart and is no longer indexed. */
export const MAX_HOLDERS = 20;

/**
 * What tells one person from another. A key is `kind:value`.
 * `email`, `profile` and `ref` name a person alone; `mailbox`, `page` and `phone` need the names to agree;
 * `colleague` is a name at a company.
 */
export interface Identity {
  /** The parts of the fullest name. */
  name: string[];
  keys: Set<string>;
}

/** `company` is a name plus a company, which two people may share. */
export type Link = "sure" | "company" | undefined;

export const refKey = (ref: string) => `ref:${ref}`;
const kindOf = (key: string): string => key.slice(0, key.indexOf(":"));

export function addressOf(link: string): { site: string; path: string } {
  const { hostname, pathname, searchParams } = new URL(link);
  const id = searchParams.get("id");
  return {
    site: hostname.replace(/^(www|m|[a-z]{2})\.(?=.+\.)/, ""),
    path: pathname.toLowerCase().replace(/\/$/, "") + (id ? `?${id}` : ""),
  };
}

function urlKeys(link: string): string[] {
  const { site, path } = addressOf(link);
  return COMPANY_PATH.test(path) ? [] : [`${PERSONAL_PATH.test(path) ? "profile" : "page"}:${site}${path}`];
}

export function colleagueKeys({ fullName, company }: Contact): string[] {
  const parts = namePartsOf(fullName);
  if (!company || !isSharedCompany(company) || parts.length === 0) return [];
  return [`colleague:${parts[0]} ${parts.at(-1)}@${companyKey(company)}`];
}

function keysIn(contact: Contact): string[] {
  const emails = contact.emails.map((email) => email.toLowerCase());
  return [
    ...emails.map((email) => `${SHARED_MAILBOX.test(email) ? "mailbox" : "email"}:${email}`),
    ...contact.phones.flatMap(({ number }) => (number ? `phone:${number}` : [])),
    ...contact.urls.flatMap(urlKeys),
    ...colleagueKeys(contact),
  ];
}

export function identityOf(contacts: Contact[], ref?: string): Identity {
  const names = contacts.map(({ fullName }) => namePartsOf(fullName));
  return {
    name: names.sort((a, b) => b.join(" ").length - a.join(" ").length)[0] ?? [],
    keys: new Set([...contacts.flatMap(keysIn), ...(ref ? [refKey(ref)] : [])]),
  };
}

/** The provider counts as a site too. */
const siteOf = (key: string) => (kindOf(key) === "ref" ? "provider" : /^(?:profile|page):([^/?]+)/.exec(key)?.[1]);

/** True where both have a profile on one site, and not the same one. */
export function areDifferentPeople(one: Identity, other: Identity): boolean {
  const sitesIn = (keys: Iterable<string>) => [...keys].flatMap((key) => siteOf(key) ?? []);
  const agreed = sitesIn([...one.keys].filter((key) => other.keys.has(key)));
  const theirs = sitesIn(other.keys);
  return sitesIn(one.keys).some((site) => theirs.includes(site) && !agreed.includes(site));
}

export const sharedKinds = (one: Identity, other: Identity): string[] =>
  [...one.keys].filter((key) => other.keys.has(key)).map(kindOf);

export const sharePersonalKey = (one: Identity, other: Identity): boolean =>
  sharedKinds(one, other).some((kind) => ["email", "profile", "ref"].includes(kind));

export function linkBetween(one: Identity, other: Identity): Link {
  const kinds = sharedKinds(one, other);
  if (kinds.length === 0 || areDifferentPeople(one, other)) return undefined;
  if (sharePersonalKey(one, other)) return "sure";
  const areNameless = one.name.length + other.name.length === 0;
  if (!areNameless && !areCompatibleNames(one.name, other.name)) return undefined;
  return kinds.every((kind) => kind === "colleague") ? "company" : "sure";
}

export class IdentityIndex<Item extends { identity: Identity }> {
  size = 0;
  private readonly holders = new Map<string, Item[]>();

  add(item: Item): void {
    this.size++;
    for (const key of item.identity.keys) {
      const holders = this.holders.get(key) ?? [];
      if (holders.length < MAX_HOLDERS) this.holders.set(key, [...holders, item]);
    }
  }

  holdersOf(keys: Iterable<string>): Item[] {
    return [...new Set([...keys].flatMap((key) => this.holders.get(key) ?? []))];
  }
}
