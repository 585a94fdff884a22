import { z } from "zod";
import { PhraseTable } from "../text/phrase-table";
import { lineages, phrasesSchema, readKnowledgeFolder } from "./files";

const industrySchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  parent: z.string().optional(),
  one: z.string(),
  field: z.string(),
  near: phrasesSchema,
  names: phrasesSchema,
  cues: phrasesSchema,
  hints: phrasesSchema,
  terms: phrasesSchema,
  buyers: phrasesSchema,
});
export type Industry = z.infer<typeof industrySchema>;

export const industryList = readKnowledgeFolder("industries", z.array(industrySchema)).flat();
export const industries = new Map(industryList.map((industry) => [industry.id, industry]));
export const industryLineage = lineages(industries, (industry) => industry.parent);
export const isWithin = (id: string, broader: string): boolean => industryLineage(id).includes(broader);

export const industryNames = new PhraseTable<string>();
export const employerNameCues = new PhraseTable<{ id: string; sure: boolean }>();
/** Names together with products and subjects: everything that shows a text to be about a sector. */
export const sectorTerms = new PhraseTable<string>();

for (const { id, names, cues, hints, terms } of industryList) {
  industryNames.add(names, id);
  employerNameCues.add(cues, { id, sure: true });
  employerNameCues.add(hints, { id, sure: false });
  sectorTerms.add([...names, ...terms], id);
}
