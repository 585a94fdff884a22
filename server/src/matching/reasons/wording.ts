import type { Job } from "@networking/core";
import type { Ask } from "../goal/asks";
import type { Topic } from "../goal/topics";
import { employerNames } from "../knowledge/employers";
import { occupations } from "../knowledge/occupations";
import { placeNames } from "../knowledge/places";
import { isEnglishWord, stemText } from "../text/english";
import { tokenize } from "../text/words";

export const NUMBER_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"];

/** A chip as it stands inside a sentence: only names and acronyms keep their capital. */
export function midSentence(label: string): string {
  const first = tokenize(label).slice(0, 1);
  const isName =
    !isEnglishWord(first[0]?.key ?? "") && placeNames.exact(first).length + employerNames.exact(first).length > 0;
  return isName || /^\S*.\p{Lu}|^.[-\d\s]/u.test(label) ? label : label.charAt(0).toLowerCase() + label.slice(1);
}

/** "Seed" and "Seed stage" both read "seed round" after "your". */
function roundOf(stage: string): string {
  const name = stage.replace(/\s+(stage|round|funding)$/i, "");
  return /^series/i.test(name)
    ? name.replace(/\b[a-z]$/, (letter) => letter.toUpperCase())
    : `${midSentence(name)} round`;
}

/** The clause that says why a fact matters for this kind of goal, with the goal's own words filled in. */
export function consequence(ask: Ask, which: keyof Ask["kind"]["says"], subject?: Topic): string {
  const [wanted] = ask.roles.flatMap((role) => role.occupations);
  const values: Record<string, string | undefined> = {
    stage: ask.stage?.stages && /seed|series/i.test(ask.stage.label) ? roundOf(ask.stage.label) : undefined,
    offer: ask.offer && `your ${midSentence(ask.offer)}`,
    subject: subject && midSentence(subject.label),
    wanted: ask.roles.length === 1 ? occupations.get(wanted ?? "")?.plural : undefined,
  };
  return ask.kind.says[which].replace(/\{(\w+)\|([^}]*)\}/g, (_, name: string, usual: string) => values[name] ?? usual);
}

const monthsOf = (date: string): number => Number(date.slice(0, 4)) * 12 + (Number(date.slice(5, 7)) || 1);

/** Whole years in a job that has ended. */
export function yearsIn({ start, end }: Job): number {
  return start && end ? Math.floor((monthsOf(end) - monthsOf(start)) / 12) || 0 : 0;
}

export const inYears = (years: number): string => `${NUMBER_WORDS[years - 1] ?? years} years`;

export interface Excerpt {
  /** An unbroken run of whole words from the text. */
  quote: string;
  /** The same in quotation marks, showing where it was cut short. */
  shown: string;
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
  if (quote.length <= room) return { quote, shown: `“${quote}”` };

  const words = [...quote.matchAll(/\S+/g)];
  const windows = words.map(({ index }) => {
    const end = words.findLast((word) => word.index + word[0].length - index <= room - 2);
    return { index, text: trim(quote.slice(index, end ? end.index + end[0].length : index)) };
  });
  const best = windows.reduce((most, window) => (relevance(window.text) > relevance(most.text) ? window : most));
  const cut = trim(best.text.replace(/(\s(and|or|of|for|to|the|a|an|in|with|at|on|from|&))+$/i, ""));
  return { quote: cut, shown: `“${best.index > 0 ? "…" : ""}${cut}${quote.endsWith(cut) ? "" : "…"}”` };
}
