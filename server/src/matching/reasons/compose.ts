import { MAX_REASON_LENGTH, type Reason } from "@networking/core";
import type { Topic } from "../goal/topics";
import { fieldText, sourceOfField } from "../profile-fields";
import type { Case } from "./case";
import { excerpt } from "./excerpt";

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
  const source = fieldText(profile, from.field) ?? "";
  const quoting = sentences.flatMap((sentence) => {
    const room = MAX_REASON_LENGTH - sentence.length - 1;
    return room < Math.min(MIN_QUOTE_ROOM, source.length)
      ? []
      : [{ sentence, room, ...excerpt(source, room, from.topic) }];
  });
  const chosen = quoting.find(({ isCut }) => !isCut) ?? quoting.toSorted((a, b) => b.room - a.room)[0];
  if (!chosen?.quote) return undefined;
  return {
    ...rest,
    text: chosen.sentence.replace(QUOTE, () => chosen.shown),
    evidence: [...cite(from.field, chosen.quote), ...evidence],
  };
}
