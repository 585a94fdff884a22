import { LRUCache } from "lru-cache";
import pluralize from "pluralize";
import { z } from "zod";
import { phrasesSchema, readKnowledge } from "../knowledge/files";

export interface Token {
  /** The form that phrases are compared in: lower case, singular, spelled out. */
  key: string;
  start: number;
  end: number;
  /** What stands between this word and the one before. */
  gap: string;
}

const spelling = readKnowledge(
  "spelling.yaml",
  z.strictObject({ shortForms: z.record(z.string(), z.string()), keepPlural: phrasesSchema }),
);
const foreignWords = Object.entries(readKnowledge("foreign-titles.yaml", z.record(z.string(), phrasesSchema)));
const shortForms = new Map([
  ...Object.entries(spelling.shortForms),
  ...foreignWords.flatMap(([english, words]) => words.map((word) => [word, english] as const)),
]);
const keepPlural = new Set(spelling.keepPlural);

const WORD = /(?:\p{L}\.){2,}|[\p{L}\p{N}\p{M}]+(?:['’]\p{L}+)?(?:\+\+|#)?|&/gu;
const BRITISH_ENDINGS: [RegExp, string][] = [
  [/(?<=\w{3})is(e|ed|er|ing|ation|ational)$/, "iz$1"],
  [/(?<=\w{3})our(al|ist)?$/, "or$1"],
  [/(?<=\w{2}[tb])re$/, "er"],
  [/(?<=[pnh])ae(?=[dsm]\w)/, "e"],
  [/(?<=\w{3}e)ll(?=ing|or|er|ed)/, "l"],
];

export const foldAccents = (text: string): string => text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();

function singular(word: string): string {
  if (word.length < 3 || !word.endsWith("s") || keepPlural.has(word)) return word.replace(/(?<=\w{4})men$/, "man");
  return pluralize.singular(word);
}

const keysOfWord = new LRUCache<string, string[]>({
  max: 100_000,
  memoMethod(raw) {
    const plain = foldAccents(raw).replaceAll(".", "").replace("’", "'").replace(/'s$/, "");
    const spelledOut = shortForms.get(plain) ?? shortForms.get(singular(plain)) ?? plain;
    return spelledOut
      .split(" ")
      .map((word) => BRITISH_ENDINGS.reduce((key, [ending, folded]) => key.replace(ending, folded), singular(word)));
  },
});

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: raw, index: start } of text.matchAll(WORD)) {
    const end = start + raw.length;
    for (const key of keysOfWord.memo(raw)) {
      const previous = tokens.at(-1);
      // One word, so that a vice president is never read as a president.
      if (key === "president" && previous?.key === "vice") Object.assign(previous, { key: "vp", end });
      else tokens.push({ key, start, end, gap: text.slice(previous?.end ?? 0, start) });
    }
  }
  return tokens;
}

export const joinKeys = (tokens: readonly Token[]): string => tokens.map((token) => token.key).join(" ");
export const phraseKey = (text: string): string => joinKeys(tokenize(text));
export const textOf = (text: string, tokens: readonly Token[]): string =>
  text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
export const wordSet = (words: readonly string[]): Set<string> => new Set(words.map(phraseKey));

/** Whether punctuation parts this word from the one before. A hyphen or an abbreviation's stop does not. */
export const isParted = (token: Token): boolean => /[,;:|/()[\]•·@–—\n]|\s-|-\s/.test(token.gap);

export function splitBefore<Item>(items: readonly Item[], startsPart: (item: Item) => boolean): Item[][] {
  const parts: Item[][] = [];
  for (const item of items) {
    if (parts.length === 0 || startsPart(item)) parts.push([]);
    parts.at(-1)?.push(item);
  }
  return parts;
}

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
