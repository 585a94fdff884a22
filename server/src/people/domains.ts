import freeMailDomains from "email-providers/all.json" with { type: "json" };
import { getDomain } from "tldts";
import { wordsOf } from "./names";

const FREE_MAIL = new Set([...freeMailDomains, "fastmail.com", "online.no", "ziggo.nl"]);

/** The registered domain of an address, unless it is a free-mail service's, an ISP's or an alumni address. */
export function workDomainOf(email: string): string | undefined {
  const host = email.slice(email.lastIndexOf("@") + 1).toLowerCase();
  const domain = getDomain(host);
  return domain && !FREE_MAIL.has(domain) && !FREE_MAIL.has(host) && !/^alum/.test(host) ? domain : undefined;
}

/** People keep the addresses of former employers, so a contact names a domain only if it reads like their company. */
export function isNamedAfter(domain: string, company: string): boolean {
  const label = wordsOf(domain.slice(0, domain.indexOf("."))).join("");
  const words = wordsOf(company).filter((word) => word !== "the");
  const [first = ""] = words;
  if (first.length > 3 && label.includes(first)) return true;
  // An abbreviation: the label's letters come in order in the name.
  let at = 0;
  for (const letter of words.join("")) if (letter === label[at]) at++;
  return at === label.length && label[0] === first[0];
}
