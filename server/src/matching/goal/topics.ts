import { industryNames, sectorTerms } from "../knowledge/industries";
import { titlePhrases, workTerms } from "../knowledge/occupations";
import { subjectTerms } from "../knowledge/subjects";
import { midSentence } from "../text/casing";
import { isGrammarWord, stemOf, wordWeight } from "../text/english";
import { type Token, tokenize } from "../text/words";

/** A chip as something to look for in a profile's text: by its words, by what they belong to, and by meaning. */
export interface Topic {
  label: string;
  /** The label as it stands inside a sentence. */
  said: string;
  /** Stems between spaces, each with its share of the topic. */
  stems: [stem: string, share: number][];
  /** Industries that it names outright, and those that its words merely belong to. */
  industries: string[];
  sectors: string[];
  work: string[];
  /** The occupations that it names outright. */
  titles: string[];
  namesTitle: boolean;
  subjects: number[];
  /** How much of it the named industries cover: all of "hospitals", half of "veterinary hospitals". */
  namedShare: number;
  vector?: Int8Array;
}

const weigh = (tokens: readonly Token[]): number => tokens.reduce((sum, { key }) => sum + wordWeight(key), 0);

export function toTopic(label: string, tokens: readonly Token[] = tokenize(label)): Topic {
  const words = tokens.filter(({ key }) => !isGrammarWord(key));
  const total = weigh(words) || 1;
  // In "solar installers" the last name is the industry; the others qualify it.
  const named = industryNames.scan(tokens).at(-1);
  const meanings = titlePhrases.scan(tokens, ({ at }) => !at).flatMap((hit) => hit.meanings);
  const titles = meanings.map(({ id }) => id);
  return {
    label,
    said: midSentence(label),
    stems: words.map((token) => [` ${stemOf(token)} `, wordWeight(token.key) / total]),
    industries: named?.meanings ?? [],
    sectors: [...new Set(sectorTerms.meaningsIn(tokens))],
    work: [...new Set([...titles, ...workTerms.meaningsIn(tokens)])],
    titles,
    namesTitle: meanings.some(({ form }) => form !== "area"),
    subjects: [...new Set(subjectTerms.meaningsIn(tokens))],
    namedShare: named ? Math.min(1, weigh(tokens.slice(named.from, named.to)) / total) : 0,
  };
}
