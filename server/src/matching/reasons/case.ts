import { MAX_REASON_LENGTH, type Reason } from "@networking/core";
import type { Findings } from "../findings/assess";
import { bestOf, MET } from "../findings/finding";
import { inSector, sharedWords, topicIn } from "../findings/topic";
import type { Ask } from "../goal/asks";
import type { Topic } from "../goal/topics";
import { fieldText, sourceOfField } from "../profile-fields";
import type { Passage, Traits } from "../traits";
import type { Profile } from "../types";
import { excerpt } from "./wording";

/** A quote cut shorter than this says too little. */
const MIN_QUOTE_ROOM = 45;
/** From here up a passage has enough to do with a topic to be quoted for it. */
const BEARS_ON = 0.5;

/** One person, one ask, and what was found. */
export interface Case {
  ask: Ask;
  profile: Profile;
  traits: Traits;
  findings: Findings;
}

/** A reason with how much it would tell the user, from 0 to 1. */
export interface Draft extends Reason {
  weight: number;
}

export interface Link {
  topic: Topic;
  passage: Passage;
  value: number;
  /** The passage holds the topic's own words, or plainly lies in the industry that it names. */
  isExact: boolean;
}

/** The topic of the ask that these passages show best, if any. */
export function linkIn(
  { ask, traits }: Case,
  passages: readonly Passage[],
  topics?: readonly Topic[],
): Link | undefined {
  const link = bestOf(topics ?? [...ask.background, ...ask.sectors], (topic) =>
    bestOf(passages, (passage) => {
      const isExact =
        sharedWords(topic, passage) > 0.99 ||
        (topic.namedShare > 0.99 && passage.about === "company" && Boolean(inSector(topic.industries, passage)));
      return { topic, passage, isExact, value: Math.max(topicIn(topic, passage, traits), isExact ? MET : 0) };
    }),
  );
  return link && link.value >= BEARS_ON ? link : undefined;
}

interface Claim extends Omit<Draft, "text" | "evidence"> {
  /** Fields that the sentence rests on, quoted whole. */
  fields: (string | undefined)[];
  /** A field to quote a part of, where the sentence has `{quote}`. */
  quoted?: { field: string; topic?: Topic };
  /** Wordings from the fullest to the shortest. The first that fits is used. */
  wordings: (string | false | undefined)[];
}

export function draft({ profile }: Case, { fields, quoted, wordings, ...rest }: Claim): Draft | undefined {
  const cite = (field: string, quote = fieldText(profile, field)?.trim()) =>
    quote ? [{ field, quote, source: sourceOfField(profile, field) }] : [];
  const evidence = fields.flatMap((field) => (field ? cite(field) : []));
  const source = quoted && fieldText(profile, quoted.field);
  const fitting = wordings.flatMap((wording) => {
    if (!wording) return [];
    if (!quoted) return wording.length <= MAX_REASON_LENGTH ? [{ ...rest, text: wording, evidence, isCut: false }] : [];
    const room = MAX_REASON_LENGTH - wording.length + "{quote}".length - 2;
    if (!source || room < Math.min(MIN_QUOTE_ROOM, source.length)) return [];
    const { quote, shown } = excerpt(source, room, quoted.topic);
    const text = wording.replace("{quote}", () => shown);
    return quote
      ? [{ ...rest, text, evidence: [...cite(quoted.field, quote), ...evidence], isCut: shown.includes("…") }]
      : [];
  });
  const { isCut: _, ...chosen } = fitting.find(({ isCut }) => !isCut) ?? fitting.at(-1) ?? { isCut: false };
  return "text" in chosen ? chosen : undefined;
}
