import type { Evidence, Person, Source } from "@networking/core";
import { joined } from "@/utils/words";

/** How much of a field is shown on each side of its quote. */
const CONTEXT_CHARS = 80;

const SOURCE_NAMES: Record<Source, string> = {
  device: "your phone's contacts",
  file: "your contacts file",
  provider: "the profile directory",
};

const FIELD_NAMES: Partial<Record<string, string>> = {
  currentRole: "Current role",
  headline: "Headline",
  location: "Location",
  activity: "Recent post",
  company: "Company",
  "company.industry": "Company's industry",
  "company.sizeRange": "Company's size",
  "company.fundingStage": "Company's stage",
  "company.description": "Company's description",
  "company.news": "Company news",
};

export interface Quotation {
  before: string;
  quote: string;
  after: string;
  /** The field and its source, in words. */
  origin: string;
}

function fieldName(field: string, person: Person | undefined): string {
  const [head = "", second] = field.split(".");
  if (head !== "experience") return FIELD_NAMES[`${head}.${second}`] ?? FIELD_NAMES[head] ?? "Profile";
  const job = person?.experience[Number(second)];
  return job ? joined([job.title, job.company], " at ") : "Career history";
}

const valueAt = (field: string, person: Person | undefined): unknown =>
  field.split(".").reduce<unknown>((value, key) => (value as Record<string, unknown> | undefined)?.[key], person);

/** Sets a quote among the words around it, where the profile on hand still holds it. */
export function quotationOf({ field, quote, source }: Evidence, person: Person | undefined): Quotation {
  const value = valueAt(field, person);
  const isCurrent = typeof value === "string" && value.includes(quote);
  const [before = "", ...rest] = isCurrent ? value.split(quote) : [];
  const after = rest.join(quote);
  return {
    before: before.length > CONTEXT_CHARS ? before.slice(-CONTEXT_CHARS).replace(/^\S*\s?/, "…") : before,
    quote,
    after: after.length > CONTEXT_CHARS ? after.slice(0, CONTEXT_CHARS).replace(/\s?\S*$/, "…") : after,
    // Jobs are known by position, which a newer profile may have shifted.
    origin: `${fieldName(field, isCurrent ? person : undefined)}, from ${SOURCE_NAMES[source]}`,
  };
}
