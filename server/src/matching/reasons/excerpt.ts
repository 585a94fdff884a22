import type { Topic } from "../goal/topics";
import { stemText } from "../text/english";
import { tokenize } from "../text/words";

export interface Excerpt {
  /** An unbroken run of whole words from the text. */
  quote: string;
  /** The same in quotation marks, showing where it was cut short. */
  shown: string;
  isCut: boolean;
}

/** The part of a text that says most about a topic, within `room` characters. */
export function excerpt(text: string, room: number, topic?: Topic): Excerpt {
  const relevance = (part: string) => {
    const stems = stemText(tokenize(part));
    return (topic?.stems ?? []).reduce((sum, [stem, share]) => sum + (stems.includes(stem) ? share : 0), 0);
  };
  const trim = (part: string) => part.trim().replace(/[\s.,;:!–—-]+$/, "");
  let quote = trim(text);
  for (const boundary of [/(?<=[a-z\d)]{2}[.!?])\s+(?=\p{Lu})|\n+/u, /;\s+/]) {
    if (quote.length <= room && !quote.includes("\n")) break;
    const parts = quote.split(boundary).map(trim).filter(Boolean);
    quote = parts.reduce((best, part) => (relevance(part) > relevance(best) ? part : best), parts[0] ?? "");
  }
  if (quote.length <= room) return { quote, shown: `“${quote}”`, isCut: false };

  const words = [...quote.matchAll(/\S+/g)];
  const windows = words.map(({ index }) => {
    const end = words.findLast((word) => word.index + word[0].length - index <= room - 2);
    return { index, text: trim(quote.slice(index, end ? end.index + end[0].length : index)) };
  });
  const best = windows.reduce((most, window) => (relevance(window.text) > relevance(most.text) + 0.3 ? window : most));
  const cut = trim(best.text.replace(/(\s(and|or|of|for|to|the|a|an|in|with|at|on|from|&))+$/i, ""));
  return { quote: cut, isCut: true, shown: `“${best.index > 0 ? "…" : ""}${cut}${quote.endsWith(cut) ? "" : "…"}”` };
}
