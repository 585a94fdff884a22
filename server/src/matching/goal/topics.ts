import { industryNames, sectorTerms } from "../knowledge/industries";
import { titlesIn, workIn, workTerms } from "../knowledge/occupations";
import { subjectTerms } from "../knowledge/subjects";
import { midSentence } from "../text/casing";
import { isEverydayWord, isGrammarWord, stemOf, wordWeight } from "../text/english";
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
  /** It ends in a known term or is an acronym, so a sentence can be about it. */
  isNounPhrase: boolean;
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
  const known = [sectorTerms, workTerms, subjectTerms].flatMap(
    (table) => table.scan(tokens) as { from: number; to: number }[],
  );
  const isLoose = tokens.length === 1 && isEverydayWord(tokens[0]?.key ?? "") && !named;
  return {
    label,
    said: midSentence(label),
    stems: words.map((token) => [` ${stemOf(token)} `, wordWeight(token.key) / total]),
    industries: named?.meanings ?? [],
    sectors: [...new Set(sectorTerms.meaningsIn(tokens))],
    work: workIn(tokens),
    titles: titlesIn(tokens),
    isNounPhrase: !isLoose && (known.some(({ to }) => to === tokens.length) || /^\S*[A-Z\d]\S*[A-Z\d]\S*$/.test(label)),
    subjects: [...new Set(subjectTerms.meaningsIn(tokens))],
    namedShare: named ? Math.min(1, weigh(tokens.slice(named.from, named.to)) / total) : 0,
  };
}
