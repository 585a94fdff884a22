import { isHonorific, wordsOf } from "../people/names";
import type { RawContact } from "./contact";

const WHOSE = "(work|business|home|personal|primary|secondary|other|contact|mobile|cell|office)?";

/** Headings, in lower case without spaces or punctuation. */
const HEADINGS = {
  fullName: /^(fullname|displayname|contactname)$/,
  name: /^(name|contact)$/,
  first: /^(firstname|givenname|first|forename)$/,
  middle: /^(middlename|additionalname)$/,
  last: /^(lastname|familyname|last|surname)$/,
  jobTitle: /^((current)?(jobtitle|position|role)|organi[sz]ation1?title|designation)$/,
  title: /^title$/,
  company: /^((current)?(company|employer)(name)?|organi[sz]ation1?(name)?|org)$/,
  email: new RegExp(`^${WHOSE}e?mails?\\d*(address|addresses|value)?\\d*$`),
  phone: new RegExp(`^${WHOSE}(phones?|telephone|tel|mobile|cell)\\d*(numbers?|no|value)?\\d*$`),
  url: /^((profile|linkedin|linkedinprofile)(url|link)?|url|(personal)?web(site|page)\d*(value)?)$/,
};
type Field = keyof typeof HEADINGS;

/** The field of each column, where it holds one. */
export type Columns = (Field | undefined)[];

const FIELDS = Object.keys(HEADINGS) as Field[];
const PERSONAL: Columns = ["fullName", "first", "last", "email", "phone"];
const MAX_HEADING = 50;

export function columnsOf(headings: string[]): Columns {
  return headings.map((heading) => {
    const plain = heading.length > MAX_HEADING ? "" : wordsOf(heading).join("");
    return FIELDS.find((field) => HEADINGS[field].test(plain));
  });
}

/** How many fields a header names, or 0 if it is no header of contacts: any list may have a "Name". */
export function weightOf(columns: Columns): number {
  const hasName = columns.includes("name");
  const isContacts =
    PERSONAL.some((field) => columns.includes(field)) ||
    (hasName && (columns.length === 1 || columns.includes("company") || columns.includes("jobTitle")));
  return isContacts ? new Set(columns.filter(Boolean)).size : 0;
}

export function contactIn(cells: string[], columns: Columns): RawContact {
  const all = (field: Field) => cells.filter((cell, at) => cell && columns[at] === field);
  const one = (field: Field) => all(field)[0];
  const several = (field: Field, separator: RegExp) => all(field).flatMap((cell) => cell.split(separator));
  const joined = (...fields: Field[]) => fields.flatMap(all).join(" ");
  const parts = joined("first", "middle", "last");
  // Beside only a "Surname" or only a "First Name", "Name" may be the other half.
  const isHalf = columns.includes("first") !== columns.includes("last") && !one("name")?.includes(parts);
  // Outlook's "Title" is Dr. or Ms.
  const title = columns.includes("jobTitle") ? one("jobTitle") : all("title").find((cell) => !isHonorific(cell));
  return {
    fullName: one("fullName") ?? (isHalf ? joined("first", "name", "middle", "last") : (one("name") ?? parts)),
    title,
    company: one("company"),
    emails: several("email", /:::|[,;\s]/).filter((text) => text.includes("@")),
    phones: several("phone", /:::|\n|[,;] ?(?=[+(])|[,;] /),
    urls: several("url", /:::|\s/),
  };
}
