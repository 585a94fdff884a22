import type { Topic } from "../goal/topics";
import { stemText } from "../text/english";
import { tokenize } from "../text/words";

const SENTENCE_END = /(?<=[a-z\d)]{2}[.!?])\s+(?=\p{Lu})|\n+/u;
const CLAUSE_END = /;\s+/;
/** How much more of the topic a later run of words must hold to be quoted in place of the opening. */
const WORTH_SKIPPING_TO = 0.3;

export interface Excerpt {
  /** An unbroken run of whole words from the text. */
  quote: string;
  /** The same in quotation marks, showing where it was cut short. */
  shown: string;
}

const trim = (part: string): string => part.trim().replace(/[\s.,;:!–—-]+$/, "");

function mostRelevant(parts: string[], topic: Topic | undefined, margin = 0): string {
  if (parts.length <= 1 || !topic) return parts[0] ?? "";
  const rated = parts.map((part) => {
    const stems = stemText(tokenize(part));
    return { part, share: topic.stems.reduce((sum, [stem, share]) => sum + (stems.includes(stem) ? share : 0), 0) };
  });
  return rated.reduce((best, next) => (next.share > best.share + margin ? next : best)).part;
}

/** The text, then its sentence that says most about a topic, then that sentence's best clause. */
export function quotableParts(text: string, topic?: Topic): string[] {
  const narrow = (whole: string, boundary: RegExp) =>
    mostRelevant(whole.split(boundary).map(trim).filter(Boolean), topic);
  const sentence = narrow(text, SENTENCE_END);
  return [trim(text), sentence, narrow(sentence, CLAUSE_END)].filter((part) => !part.includes("\n"));
}

export const whole = (quote: string): Excerpt => ({ quote, shown: `“${quote}”` });

/** The run of words within `room` characters that says most about a topic. */
export function cutShort(text: string, room: number, topic?: Topic): Excerpt {
  const words = [...text.matchAll(/\S+/g)];
  const runs = words.map(({ index }) => {
    const end = words.findLast((word) => word.index + word[0].length - index <= room - 2);
    return trim(text.slice(index, end ? end.index + end[0].length : index));
  });
  const best = mostRelevant(runs, topic, WORTH_SKIPPING_TO);
  const quote = trim(best.replace(/(\s(and|or|of|for|to|the|a|an|in|with|at|on|from|&))+$/i, ""));
  return { quote, shown: `“${text.startsWith(quote) ? "" : "…"}${quote}${text.endsWith(quote) ? "" : "…"}”` };
}
