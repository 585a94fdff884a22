import type { Findings } from "../findings/assess";
import { bestOf, MET } from "../findings/finding";
import { inSector, sharedWords, similarity, topicIn } from "../findings/topic";
import type { Ask } from "../goal/asks";
import type { Topic } from "../goal/topics";
import type { Passage, Traits } from "../traits";
import type { Profile } from "../types";
import { nameOf, quoted } from "./wording";

/** From here up a passage has enough to do with a topic to be quoted for it. */
const BEARS_ON = 0.6;
/** The same for a passage that is like the goal as a whole. */
const BEARS_ON_IF_ALIKE = 0.35;
/** From this cosine up, a passage is about the same thing as the goal. */
const ALIKE = 0.3;

/** One person, one ask, and what was found. */
export interface Case {
  ask: Ask;
  profile: Profile;
  traits: Traits;
  findings: Findings;
  /** The fit is high enough for a looser tie to the goal to be worth telling. */
  isLikely: boolean;
}

/** What joins a passage to a topic of the ask. */
export interface Link {
  topic: Topic;
  passage: Passage;
  value: number;
  /** The passage holds the topic's own words. */
  isExact: boolean;
  /** The topic as a sentence may name it. */
  name: string;
}

export const isLikeGoal = ({ ask, traits }: Case, passage: Passage | undefined): boolean =>
  similarity(ask.wording, passage, traits) >= ALIKE;

/** The topic of the ask that these passages show best, if any. */
export function linkIn(about: Case, passages: readonly Passage[], topics?: readonly Topic[]): Link | undefined {
  const { ask, traits, isLikely } = about;
  if (!topics)
    return (
      linkIn(about, passages, ask.sectorFocus > 0.5 ? [...ask.background, ...ask.sectors] : ask.background) ??
      (isLikely || passages.some((one) => isLikeGoal(about, one)) ? linkIn(about, passages, ask.context) : undefined)
    );
  const link = bestOf(topics, (topic) =>
    bestOf(passages, (passage) => {
      const words = sharedWords(topic, passage);
      const isExact = words > 0.99;
      // Half of a phrase is no link: a school does not relate to "failing school".
      const isBridged =
        passage.subjects.some((subject) => topic.subjects.includes(subject)) ||
        (topic.namedShare > 0.99 && inSector(topic.industries, passage));
      if (!topic.isNounPhrase && (!isExact || topic.stems.length < 2)) return undefined;
      if (
        !isExact &&
        !isBridged &&
        (!isLikely ||
          (passage.about === "company"
            ? ask.sectorFocus < 1 || words > 0 || !passage.vector
            : passage.about === "title" || similarity(topic, passage, traits) < ALIKE))
      )
        return undefined;
      return { topic, passage, isExact, value: Math.max(topicIn(topic, passage, traits), isExact ? MET : 0) };
    }),
  );
  if (!link || link.value < (isLikeGoal(about, link.passage) ? BEARS_ON_IF_ALIKE : BEARS_ON)) return undefined;
  return { ...link, name: link.isExact ? quoted(link.topic) : nameOf(link.topic) };
}
