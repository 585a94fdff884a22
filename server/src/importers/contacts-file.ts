import { type ImportReport, MAX_PEOPLE } from "@networking/core";
import { Refusal, tooManyPeople } from "../refusal";
import { type Contact, labelOf, tidyContact } from "./contact";
import { readCsv } from "./csv";
import { decodeText } from "./text";
import { isVcard, readVcards } from "./vcard";

/** Counts blank and skipped rows too. */
const MAX_ROWS = 2 * MAX_PEOPLE;

const OTHER_KINDS: [opening: RegExp, advice: string][] = [
  [/^\s*$/, "This file is empty"],
  [/^PK\p{Cc}/u, "This is a ZIP archive or a workbook. Unzip it, or save it as CSV, and choose that file"],
  [/^ÐÏ\p{Cc}à/u, "This is an Excel or Word document. Save it as CSV and choose that file"],
  [/^%PDF/, "This is a PDF. Choose a CSV or vCard file"],
  [/\0/, "This isn't a text file. Choose a CSV or vCard file, saved as UTF-8"],
];

/** Reads the whole file before anything is stored, so a bad one imports nothing. */
export async function readContactsFile(bytes: Uint8Array, region?: string) {
  const text = decodeText(bytes);
  const advice = OTHER_KINDS.find(([opening]) => opening.test(text.slice(0, 200)))?.[1];
  if (advice) throw new Refusal("invalid", advice);

  const contacts: Contact[] = [];
  const skipped: ImportReport["skipped"] = [];
  await (isVcard(text) ? readVcards : readCsv)(text, ({ row, contact: raw, reason }) => {
    const contact = raw && tidyContact(raw, region);
    if (contact && labelOf(contact)) contacts.push(contact);
    else if (contact || reason) skipped.push({ row, reason: reason ?? "Has no name, company, email, phone or link" });
    if (contacts.length > MAX_PEOPLE) throw tooManyPeople();
    if (row > MAX_ROWS) throw new Refusal("too_large", `A file may have up to ${MAX_ROWS.toLocaleString("en")} rows`);
  });
  if (contacts.length === 0) {
    const cause = skipped[0] ? `. Row ${skipped[0].row}: ${skipped[0].reason}` : "";
    throw new Refusal("invalid", `This file holds no contacts${cause}`);
  }
  return { contacts, skipped };
}
