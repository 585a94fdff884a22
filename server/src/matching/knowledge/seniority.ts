import { z } from "zod";
import { PhraseTable } from "../text/phrase-table";
import type { Token } from "../text/words";
import { phrasesSchema, readKnowledge } from "./files";

export const LEVEL = { trainee: 0, junior: 1, staff: 2, senior: 3, director: 4, vp: 5, chief: 6 } as const;
const levelNames = Object.keys(LEVEL) as (keyof typeof LEVEL)[];

const seniority = readKnowledge(
  "seniority.yaml",
  z.strictObject({
    levels: z.record(z.enum(levelNames), z.strictObject({ words: phrasesSchema, asked: phrasesSchema })),
    noRank: phrasesSchema,
  }),
);

export const rankWords = new PhraseTable<number | "none">();
export const askedLevels = new PhraseTable<number>();
rankWords.add(seniority.noRank, "none");
for (const name of levelNames) {
  rankWords.add(seniority.levels[name].words, LEVEL[name]);
  askedLevels.add(seniority.levels[name].asked, LEVEL[name]);
}

/** The level that a title's rank words give, if it has any. "Junior" and "Intern" outweigh the word that they qualify. */
export function levelOf(tokens: readonly Token[]): number | undefined {
  const levels = rankWords.meaningsIn(tokens).filter((level) => level !== "none");
  if (levels.length === 0) return undefined;
  const lowest = Math.min(...levels);
  const highest = Math.max(...levels);
  // In "Director of Student Support" the junior word is what the job deals with.
  if (lowest >= LEVEL.staff || (levels[0] ?? 0) >= LEVEL.director) return highest;
  const isDeputy = tokens[0]?.key === "assistant" && highest >= LEVEL.senior;
  return isDeputy ? Math.max(LEVEL.senior, highest - 2) : Math.max(lowest, highest - 3);
}
