import { z } from "zod";
import { PhraseTable } from "../text/phrase-table";
import { phrasesSchema, readKnowledgeFolder } from "./files";

const entrySchema = z.strictObject({
  name: z.coerce.string(),
  aka: phrasesSchema,
  domain: z.string().optional(),
  partOf: z.coerce.string().optional(),
});
export type Employer = z.infer<typeof entrySchema> & { industry: string };

export const employerList: Employer[] = readKnowledgeFolder("employers", z.record(z.string(), z.array(entrySchema)))
  .flatMap((file) => Object.entries(file))
  .flatMap(([industry, entries]) => entries.map((entry) => ({ ...entry, industry })));

export const employerNames = new PhraseTable<Employer>();
for (const employer of employerList) {
  employerNames.add(
    [employer.name, ...employer.aka].map((name) => name.replace(/^the /i, "")),
    employer,
  );
}

const nameByDomain = new Map(employerList.map(({ domain, name }) => [domain, name]));
export const employerAtDomain = (domain: string): string | undefined => nameByDomain.get(domain);
