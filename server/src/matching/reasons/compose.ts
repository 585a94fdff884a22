import { MAX_REASON_LENGTH, type Reason } from "@networking/core";
import type { Topic } from "../goal/topics";
import { fieldText, sourceOfField } from "../profile-fields";
import type { Case } from "./case";
import { cutShort, quotableParts, whole } from "./excerpt";

/** A quote cut shorter than this says too little. */
const MIN_QUOTE_ROOM = 50;
export const QUOTE = "\u0000";

/** A reason with how much it would tell the user, from 0 to 1. */
export interface Draft extends Reason {
  weight: number;
}

interface Claim extends Omit<Draft, "text" | "evidence"> {
  /** Fields that the sentence rests on, quoted whole. */
  fields: (string | false | undefined)[];
  /** The field to quote from where a fact has `QUOTE`, and the topic to choose its words by. */
  excerpt?: { field: string; topic?: Topic };
  /** The fact and why it matters, each from its fullest wording to its shortest. */
  facts: (string | false | undefined)[];
  endings: (string | false | undefined)[];
}

/** Joins a fact and an ending within the length limit. The fact is shortened before the ending loses the goal's words. */
export function compose(
  { profile }: Case,
  { fields, excerpt: from, facts, endings, ...rest }: Claim,
): Draft | undefined {
  const cite = (field: string, quote = fieldText(profile, field)?.trim()) =>
    quote && /[\p{L}\p{N}]/u.test(quote) ? [{ field, quote, source: sourceOfField(profile, field) }] : [];
  const evidence = fields.flatMap((field) => (field ? cite(field) : []));
  const sentences = endings.flatMap((ending) =>
    facts.flatMap((fact) => (fact && ending ? [`${fact}, ${ending}.`.replace(/\s+/g, " ")] : [])),
  );
  if (!from) {
    const text = sentences.find(({ length }) => length <= MAX_REASON_LENGTH);
    return text === undefined ? undefined : { ...rest, text, evidence };
  }
  const parts = quotableParts(fieldText(profile, from.field) ?? "", from.topic);
  const roomIn = (sentence: string) => MAX_REASON_LENGTH - sentence.length - 1;
  const partFor = (sentence: string) => parts.find(({ length }) => length <= roomIn(sentence));
  const sentence = sentences.find(partFor) ?? sentences.toSorted((a, b) => a.length - b.length)[0];
  if (!sentence || (!partFor(sentence) && roomIn(sentence) < MIN_QUOTE_ROOM)) return undefined;
  const part = partFor(sentence);
  const { quote, shown } = part ? whole(part) : cutShort(parts.at(-1) ?? "", roomIn(sentence), from.topic);
  if (!quote) return undefined;
  return { ...rest, text: sentence.replace(QUOTE, () => shown), evidence: [...cite(from.field, quote), ...evidence] };
}
