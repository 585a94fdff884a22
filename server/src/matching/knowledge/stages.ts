import { z } from "zod";
import { PhraseTable } from "../text/phrase-table";
import type { Token } from "../text/words";
import { phrasesSchema, readKnowledge } from "./files";

/** An inclusive range of stage positions, or of head counts. */
export type Span = [low: number, high: number];

/** Spans are stored as JSON, which has no Infinity. */
const NO_LIMIT = 1e7;

const file = readKnowledge(
  "stages.yaml",
  z.strictObject({
    stages: z.array(z.strictObject({ name: z.string(), phrases: phrasesSchema })),
    sizes: z.array(z.strictObject({ phrases: phrasesSchema, min: z.number(), max: z.number().default(NO_LIMIT) })),
    usualStages: z.record(z.string(), phrasesSchema),
  }),
);

export const stagePhrases = new PhraseTable<number>();
export const sizePhrases = new PhraseTable<Span>();
for (const [position, { phrases }] of file.stages.entries()) stagePhrases.add(phrases, position);
for (const { phrases, min, max } of file.sizes) sizePhrases.add(phrases, [min, max]);

const spanOf = (values: number[]): Span | undefined =>
  values.length > 0 ? [Math.min(...values), Math.max(...values)] : undefined;

export const stagesIn = (tokens: readonly Token[]): Span | undefined => spanOf(stagePhrases.meaningsIn(tokens));

/** The stage that a company's `fundingStage` field names, where "Public" needs no further word. */
export function fundingStageOf(label: string, tokens: readonly Token[]): Span | undefined {
  const position = file.stages.findIndex(({ name }) => name.toLowerCase() === label.toLowerCase());
  return position >= 0 ? [position, position] : stagesIn(tokens);
}

export const usualStages = new Map(
  Object.entries(file.usualStages).map(([id, names]) => [
    id,
    spanOf(names.map((name) => file.stages.findIndex((stage) => stage.name === name))),
  ]),
);

/** Reads "51-200", "10,001+" and "under 50 people". */
export function headCountIn(text: string): Span | undefined {
  const [first, second] = [...text.matchAll(/\d[\d,]*/g)].map(([digits]) => Number(digits.replaceAll(",", "")));
  if (first === undefined) return undefined;
  if (second !== undefined) return [first, second];
  return /under|fewer|less|below|up to|</i.test(text) ? [1, first] : [first, NO_LIMIT];
}

/** How many steps lie between two spans; 0 where they overlap. */
export const distanceBetween = ([low, high]: Span, [otherLow, otherHigh]: Span): number =>
  Math.max(0, low - otherHigh, otherLow - high);
