import { z } from "zod";
import { isEverydayWord } from "../text/english";
import { PhraseTable } from "../text/phrase-table";
import type { Token } from "../text/words";
import { lineages, phrasesSchema, readKnowledgeFolder } from "./files";

const occupationSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  plural: z.string(),
  is: z.string().optional(),
  near: phrasesSchema,
  titles: phrasesSchema,
  heads: phrasesSchema,
  areas: phrasesSchema,
  at: z
    .array(
      z.strictObject({ industries: phrasesSchema, titles: phrasesSchema, heads: phrasesSchema, areas: phrasesSchema }),
    )
    .default([]),
  industries: phrasesSchema,
  duty: z.string(),
  leads: z.string().optional(),
  terms: phrasesSchema,
  buys: phrasesSchema,
});
export type Occupation = z.infer<typeof occupationSchema>;

export interface TitleMeaning {
  id: string;
  form: "title" | "head" | "area";
  /** The industries where the phrase has this meaning; absent where it has it everywhere. */
  at?: string[];
}

export const occupationList = readKnowledgeFolder("occupations", z.array(occupationSchema)).flat();
export const occupations = new Map(occupationList.map((occupation) => [occupation.id, occupation]));
export const occupationLineage = lineages(occupations, (occupation) => occupation.is);
export const isKindOf = (id: string, broader: string): boolean => occupationLineage(id).includes(broader);

/** The industries where people of this occupation, or of any kind of it, mostly work. */
export function homesOf(id: string): string[] {
  const own = occupations.get(id)?.industries ?? [];
  return own.length > 0
    ? own
    : [...new Set(occupationList.filter((other) => other.is === id).flatMap((other) => other.industries))];
}

export const titlePhrases = new PhraseTable<TitleMeaning>();
/** Words for the work itself, as a job summary or a request for help would put it. */
export const workTerms = new PhraseTable<string>();
export const purchases = new PhraseTable<string>();

for (const occupation of occupationList) {
  const { id } = occupation;
  const everywhere = { ...occupation, industries: undefined };
  for (const { industries: at, titles, heads, areas } of [everywhere, ...occupation.at]) {
    titlePhrases.add(titles, { id, form: "title", at });
    titlePhrases.add(heads, { id, form: "head", at });
    titlePhrases.add(areas, { id, form: "area", at });
  }
  // An everyday word such as "it" or "people" is an area of work only beside a rank.
  workTerms.add([...occupation.terms, ...occupation.areas.filter((area) => !isEverydayWord(area))], id);
  purchases.add(occupation.buys, id);
}

/** The occupations that running text names outright. */
export const titlesIn = (tokens: readonly Token[]): string[] =>
  titlePhrases
    .scan(tokens, ({ at, form }) => !at && form !== "area")
    .flatMap(({ meanings }) => meanings.map(({ id }) => id));

/** The occupations that running text names or describes. */
export const workIn = (tokens: readonly Token[]): string[] => [
  ...new Set([...titlesIn(tokens), ...workTerms.meaningsIn(tokens)]),
];
