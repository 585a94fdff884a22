import { z } from "zod";
import { phrasesSchema, readKnowledge } from "./knowledge/files";
import { joinKeys, phraseKey, type Token, tokenize, wordSet } from "./text/words";

const names = readKnowledge(
  "company-names.yaml",
  z.strictObject({ legalForms: phrasesSchema, unitWords: phrasesSchema, noCompany: phrasesSchema }),
);
const legalForms = wordSet(names.legalForms);
const unitWords = wordSet(names.unitWords);
const noCompany = wordSet(names.noCompany);
const chiefTitles = new Map(Object.entries(readKnowledge("chief-titles.yaml", z.record(z.string(), z.string()))));
const TITLE_GLUE = wordSet(["of", "and", "the", "for"]);

/** A company's name without "The" and its legal form. */
export function companyTokens(name: string): Token[] {
  const tokens = tokenize(name);
  if (tokens.length > 1 && tokens[0]?.key === "the") tokens.shift();
  while (tokens.length > 1 && legalForms.has(tokens.at(-1)?.key ?? "")) tokens.pop();
  return tokens;
}

export const companyKey = (name: string): string => joinKeys(companyTokens(name)) || name.trim();

/** A word that names a part of a company, as "Europe" and "Holdings" do, and not another company. */
export const isUnitWord = (key: string): boolean => unitWords.has(key) || legalForms.has(key);

/** False for "Self-employed", "Stealth" and the like, which many unrelated people give as their company. */
export const isSharedCompany = (name: string): boolean => phraseKey(name) !== "" && !noCompany.has(companyKey(name));

function titleKey(title: string): string {
  const words = tokenize(title).flatMap(({ key }) => tokenize(chiefTitles.get(key) ?? key).map((token) => token.key));
  // Tokens fold the grades of vice president together, but a step between them is a promotion.
  const grade = /\b([sea])\.?vp\b/i.exec(title)?.[1]?.toLowerCase();
  if (grade) words.push({ s: "senior", e: "executive" }[grade] ?? "assistant");
  return words
    .filter((word) => !TITLE_GLUE.has(word))
    .sort()
    .join(" ");
}

/** True for "Sr. VP, Sales" and "Senior Vice President of Sales". */
export const isSameTitle = (one: string, other: string): boolean => titleKey(one) === titleKey(other);
