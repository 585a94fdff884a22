import { distance } from "fastest-levenshtein";
import { employerNames } from "../knowledge/employers";
import { goalCues } from "../knowledge/goal-kinds";
import { sectorTerms } from "../knowledge/industries";
import { purchases, titlePhrases, workTerms } from "../knowledge/occupations";
import { placeNames } from "../knowledge/places";
import { isEnglishWord, isForeignWord } from "../text/english";
import { foldAccents, phraseKey } from "../text/words";

const MIN_LENGTH = 5;
/** The share of a goal's words that must be English for it to be read at all. */
const MIN_ENGLISH = 0.5;
/** A small word of another language outweighs this many that English shares with it. */
const FOREIGN_WEIGHT = 3;

const tradeWords = new Set(
  [titlePhrases, goalCues, sectorTerms, workTerms, purchases].flatMap(({ words }) => [...words]),
);
const isKnown = (word: string): boolean => {
  const [key = ""] = phraseKey(word).split(" ");
  return (
    isEnglishWord(word) ||
    isEnglishWord(key) ||
    [tradeWords, employerNames.words, placeNames.words].some((words) => words.has(key))
  );
};

const isSwap = (one: string, other: string): boolean =>
  distance(one, other) === 2 && [...one].sort().join() === [...other].sort().join();

function nearestWord(word: string): string | undefined {
  for (const plural of word.endsWith("s") ? ["", "s"] : [""]) {
    const stem = word.slice(0, word.length - plural.length);
    const alike = [...tradeWords].filter((known) => known[0] === stem[0] && Math.abs(known.length - stem.length) <= 1);
    const found = alike.find((known) => distance(known, stem) === 1) ?? alike.find((known) => isSwap(known, stem));
    if (found) return found + plural;
  }
}

/** Mends words one slip away from a known one. A capital inside a sentence marks a name, which is left alone. */
export function mendSpelling(text: string): string {
  return text.replace(/\p{L}+/gu, (word, at: number) => {
    const plain = foldAccents(word);
    const isName = at > 0 && word !== word.toLowerCase();
    return word.length < MIN_LENGTH || isName || isKnown(plain) ? word : (nearestWord(plain) ?? word);
  });
}

/** Names, acronyms and jargon are no sign either way, so only lower-case words are counted. */
export function isEnglish(text: string): boolean {
  const words = text.match(/(?<![\p{L}'’])[\p{Ll}\p{Lo}]{2,}/gu) ?? [];
  const foreign = words.filter((word) => isForeignWord(word) || !/\p{Script=Latin}/u.test(word));
  const english = words.filter((word) => isEnglishWord(word) || tradeWords.has(phraseKey(word)));
  return (
    foreign.length * FOREIGN_WEIGHT <= english.length &&
    (words.length < 3 || english.length / words.length >= MIN_ENGLISH)
  );
}
