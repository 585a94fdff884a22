import { readdirSync, readFileSync } from "node:fs";
import { load } from "js-yaml";
import { z } from "zod";

// The package bundles this module into server/dist.
const KNOWLEDGE_FOLDER = new URL(
  import.meta.url.endsWith(".ts") ? "../../../knowledge/" : "../knowledge/",
  import.meta.url,
);

/** YAML reads a bare 401 or 1099 as a number. */
export const phrasesSchema = z.array(z.coerce.string()).default([]);

const readText = (file: string): string => readFileSync(new URL(file, KNOWLEDGE_FOLDER), "utf8");

export function readKnowledge<Schema extends z.ZodType>(file: string, schema: Schema): z.output<Schema> {
  const result = schema.safeParse(load(readText(file), { filename: file }));
  if (!result.success) throw new Error(`knowledge/${file}: ${z.prettifyError(result.error)}`);
  return result.data;
}

export function readKnowledgeFolder<Schema extends z.ZodType>(folder: string, schema: Schema): z.output<Schema>[] {
  return knowledgeFiles(folder).map((file) => readKnowledge(`${folder}/${file}`, schema));
}

function knowledgeFiles(folder: string): string[] {
  return readdirSync(new URL(`${folder}/`, KNOWLEDGE_FOLDER), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".yaml"))
    .sort();
}

export const knowledgeTexts = (): string[] => knowledgeFiles(".").map(readText);

/** Each entry's id followed by those of its ancestors, nearest first. */
export function lineages<Entry extends { id: string }>(
  entries: Map<string, Entry>,
  parentOf: (entry: Entry) => string | undefined,
): (id: string) => string[] {
  const climb = (id: string | undefined): string[] => {
    const entry = id === undefined ? undefined : entries.get(id);
    return entry ? [entry.id, ...climb(parentOf(entry))] : [];
  };
  const all = new Map([...entries.keys()].map((id) => [id, climb(id)]));
  return (id) => all.get(id) ?? [];
}
