import { z } from "zod";
import { PhraseTable } from "../text/phrase-table";
import { phrasesSchema, readKnowledgeFolder } from "./files";

const subjectSchema = z.strictObject({ name: z.coerce.string(), terms: phrasesSchema });
export const subjectList = readKnowledgeFolder("subjects", z.array(subjectSchema)).flat();

/** Phrases that show the same experience or specialism, by the subject's position: "IPO" and "took the company public". */
export const subjectTerms = new PhraseTable<number>();
for (const [position, { terms }] of subjectList.entries()) subjectTerms.add(terms, position);
