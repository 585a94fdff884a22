import { z } from "zod";
import { PhraseTable } from "../text/phrase-table";
import { wordSet } from "../text/words";
import { phrasesSchema, readKnowledge } from "./files";
import { occupationLineage } from "./occupations";

const kindIdSchema = z.enum([
  ...["raise", "borrow", "grant", "sponsor", "exit", "sell", "supply", "partner"],
  ...["hire", "job", "press", "speaker", "cofounder", "interview", "advice", "meet"],
] as const);
export type KindId = z.infer<typeof kindIdSchema>;

const kindSchema = z.strictObject({
  id: kindIdSchema,
  cues: phrasesSchema,
  offers: phrasesSchema,
  roles: phrasesSchema,
  servedBy: phrasesSchema,
  soughtAt: phrasesSchema,
  signs: z.string().optional(),
  sectorFocus: z.number(),
  usesContext: z.boolean().default(false),
  favoursSeniors: z.boolean().default(false),
  aims: phrasesSchema,
  says: z.record(z.enum(["fits", "helps", "knows", "seasoned"]), z.string()),
});
export type GoalKind = z.infer<typeof kindSchema>;

export const kindList = readKnowledge("goal-kinds.yaml", z.array(kindSchema));
export const goalKinds = Object.fromEntries(kindList.map((kind) => [kind.id, kind])) as Record<KindId, GoalKind>;

/** The kind of goal that people of this occupation are usually wanted for. */
export function kindServedBy(occupation: string): KindId | undefined {
  const nearest = occupationLineage(occupation).map((id) => kindList.find((kind) => kind.servedBy.includes(id)));
  return nearest.find(Boolean)?.id;
}

const functionSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  industries: phrasesSchema,
  kind: kindIdSchema,
  titles: phrasesSchema,
  occupations: z.record(z.string(), z.number()),
  leaders: z.number(),
  managers: z.number(),
  others: z.number(),
});
export type RoleFunction = z.infer<typeof functionSchema>;

export const functionList = readKnowledge("functions.yaml", z.array(functionSchema));
export const functionTitles = new PhraseTable<RoleFunction>();
for (const entry of functionList) functionTitles.add(entry.titles, entry);

const SIGNALS = ["own", "wantVerbs", "want", "detail", "exclude", "weakExclude", "aside", "another"] as const;
const WORD_LISTS = [
  "personWords",
  "dutyVerbs",
  "formerWords",
  "organisationWords",
  "cultureWords",
  "leftWords",
  "alumniWords",
] as const;
const grammar = readKnowledge("goal-grammar.yaml", z.record(z.enum([...SIGNALS, ...WORD_LISTS]), phrasesSchema));

export type Cue = { signal: (typeof SIGNALS)[number] | "offer" } | { signal: "kind"; kind: KindId };
export const goalCues = new PhraseTable<Cue>();
for (const { id, cues, offers } of kindList) {
  goalCues.add(cues, { signal: "kind", kind: id });
  goalCues.add(offers, { signal: "offer" });
}
for (const signal of SIGNALS) goalCues.add(grammar[signal], { signal });

export const personWords = wordSet(grammar.personWords);
export const dutyVerbs = wordSet(grammar.dutyVerbs);
export const formerWords = wordSet(grammar.formerWords);
export const organisationWords = wordSet(grammar.organisationWords);
export const cultureWords = wordSet(grammar.cultureWords);
export const leftWords = wordSet(grammar.leftWords);
export const alumniWords = wordSet(grammar.alumniWords);
