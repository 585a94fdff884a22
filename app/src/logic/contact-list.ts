import type { ImportReport, PeopleQuery, PersonSummary } from "@networking/core";
import { counted, joined, withoutAccents } from "@/utils/words";

export type ContactSearch = Pick<PeopleQuery, "q" | "filter">;

/** Searches the contacts on hand, while the server's answer is on its way or out of reach. */
export function searchOnHand(people: PersonSummary[], { q = "", filter }: ContactSearch): PersonSummary[] | undefined {
  if (filter === "changed_recently") return undefined;
  const words = withoutAccents(q).split(/\s+/);
  const found = people.filter(({ fullName, currentRole, companyName }) => {
    const text = withoutAccents(joined([fullName, currentRole, companyName]));
    return words.every((word) => text.includes(word)) && !(filter && currentRole && companyName);
  });
  // Not all contacts are on hand, so finding none proves nothing.
  return found.length > 0 ? found : undefined;
}

export function emptyContacts({ q, filter }: ContactSearch): { title: string; body: string } {
  if (q) return { title: "Nobody found", body: `No contact ${filter ? "under this filter " : ""}matches “${q}”.` };
  if (filter === "missing_details")
    return { title: "No missing details", body: "No contact lacks a role or a company." };
  if (filter) return { title: "No recent changes", body: "Nobody's role or company has changed in the last 30 days." };
  return {
    title: "No contacts yet",
    body: "Import your professional network's connections export, a Google or Outlook CSV, or a vCard file.",
  };
}

export const importSummary = ({ added, updated, skipped }: ImportReport): string =>
  joined(
    [
      `${counted(added, "contact")} added`,
      `${updated.toLocaleString("en-US")} updated`,
      skipped.length > 0 && `${counted(skipped.length, "row")} skipped`,
    ],
    ", ",
  );

const ROWS_NAMED = 5;

/** One line for each reason, naming its first few rows. */
export function skippedLines({ skipped }: ImportReport): string[] {
  const rowsByReason = new Map<string, number[]>();
  for (const { row, reason } of skipped) {
    if (!rowsByReason.get(reason)?.push(row)) rowsByReason.set(reason, [row]);
  }
  return [...rowsByReason].map(([reason, rows]) => {
    const more = rows.length > ROWS_NAMED ? ` and ${rows.length - ROWS_NAMED} more` : "";
    return `${rows.length === 1 ? "Row" : "Rows"} ${rows.slice(0, ROWS_NAMED).join(", ")}${more}: ${reason}`;
  });
}
