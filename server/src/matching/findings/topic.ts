import type { Topic } from "../goal/topics";
import { isWithin } from "../knowledge/industries";
import { isKindOf } from "../knowledge/occupations";
import { cosine } from "../sentence-model/vectors";
import type { Passage, Traits } from "../traits";
import { bestOf, between, either, type Finding, ramp } from "./finding";
import { WEIGHTS } from "./weights";

const ACTIVITY_PASSAGE = 0.6;

/** The share of a topic's words that a passage holds. */
export function sharedWords({ stems }: Topic, passage: Passage): number {
  let sum = 0;
  for (const [stem, share] of stems) if (passage.stems.includes(stem)) sum += share;
  return sum;
}

export function similarity(
  { vector }: Pick<Topic, "vector">,
  passage: Passage | undefined,
  { vectors }: Traits,
): number {
  return vector && passage?.vector !== undefined && vectors.length > 0 ? cosine(vector, vectors, passage.vector) : 0;
}

/** The cosine between a topic and the whole profile; undefined without the sentence model. */
export const overallSimilarity = ({ vector }: Pick<Topic, "vector">, { vectors }: Traits): number | undefined =>
  vector && vectors.length > 0 ? cosine(vector, vectors, 0) : undefined;

export const inSector = (wanted: readonly string[], passage: Passage): string | undefined =>
  passage.sectors.find((id) => wanted.some((wide) => isWithin(id, wide)));

function sharedKnowledge(topic: Topic, passage: Passage): number {
  const named = inSector(topic.industries, passage) ? WEIGHTS.namedSector * between(0.5, topic.namedShare) : 0;
  const sector = named || (inSector(topic.sectors, passage) ? WEIGHTS.sharedSector : 0);
  const sharesWork = passage.work.some((id) => topic.work.some((wide) => isKindOf(id, wide)));
  const sharesSubject = passage.subjects.some((subject) => topic.subjects.includes(subject));
  return Math.max(sector, sharesWork ? WEIGHTS.sharedWork : 0, sharesSubject ? WEIGHTS.sharedSubject : 0);
}

export function topicIn(topic: Topic, passage: Passage, traits: Traits): number {
  const meaning = WEIGHTS.meaning * ramp(similarity(topic, passage, traits), WEIGHTS.meaningFrom, WEIGHTS.meaningTo);
  return either(either(WEIGHTS.words * sharedWords(topic, passage) ** 1.5, sharedKnowledge(topic, passage)), meaning);
}

function weightOf({ about, fields }: Passage): number {
  if (about === "company" && fields.length === 1) return WEIGHTS.namePassage;
  return about === "activity" ? ACTIVITY_PASSAGE : WEIGHTS[`${about}Passage`];
}

/** The passage that shows a topic best. */
export function findTopic(topic: Topic, traits: Traits, passages = traits.passages): Finding {
  const found = bestOf(passages, (passage) => ({
    criterion: topic.label,
    value: weightOf(passage) * topicIn(topic, passage, traits),
    passage,
  }));
  return found ?? { criterion: topic.label, value: 0, isUnknown: true };
}
