import {
  criteriaSchema,
  evidenceSchema,
  MAX_GOAL_TITLE,
  MAX_REASON_LENGTH,
  reasonSchema,
  scoresSchema,
} from "@networking/core";
import { z } from "zod";
import { titleFor } from "../goal/title";
import { allFields, sourceOfField } from "../profile-fields";
import type { GoalParser, Profile, Scorer } from "../types";
import { askForJson, type LanguageModelSettings } from "./chat";

const MAX_FIELD_LENGTH = 600;
const ADDRESS_OR_NUMBER = /[^\s@]+@[^\s@]+\.\w+|https?:\/\/\S+|\+?(?:\d[\s().-]{0,2}){8,}\d/g;

const PARSE = `You read a professional's networking goal and say whom they need, not which words they used.
Leave out their own role and product. Give empty lists where the goal is too vague to name anyone.
Answer {"title": at most ${MAX_GOAL_TITLE} characters, "criteria": {"roles": [], "industries": [], "seniority": [], "regions": [],
"companies": [], "background": [what the person has done], "exclude": [], "stage": a funding stage or company size, or null}}.
Each list holds short English phrases.`;

const EXPLAIN = `You judge how well each person serves a networking goal. Use only the fields given.
Answer {"people": [{"key", "scores": {"role", "experience", "company"}, "reasons": [...]}]} with every person's key once.
Scores run from 0 to 1 and say how well that side of the person serves this goal.
A reason is {"kind": "experience" | "responsibility" | "company", "text", "criterion", "basis": "stated" | "typical",
"evidence": [{"field", "quote"}]}. Give one to four, the most telling first, and never pad.
"text" is one plain sentence of at most ${MAX_REASON_LENGTH} characters, with no gendered pronoun, that joins a fact to the goal and says why it
matters. Word what you infer from a title or a name as usual, not as known, with basis "typical". Each quote is verbatim from its field.`;

const parsedSchema = z.object({
  title: z.string().trim().max(MAX_GOAL_TITLE).catch(""),
  criteria: criteriaSchema.extend({ stage: z.preprocess((stage) => stage || undefined, criteriaSchema.shape.stage) }),
});

const verdictSchema = z.object({
  key: z.coerce.number(),
  scores: scoresSchema,
  reasons: z.array(reasonSchema.extend({ evidence: z.array(evidenceSchema.omit({ source: true })) })),
});

function professionalFields(profile: Profile): Record<string, string> {
  const fields = allFields(profile).filter(([field]) => !/^company\.(domain|id|news)/.test(field));
  return Object.fromEntries(
    fields.map(([field, text]) => [field, text.slice(0, MAX_FIELD_LENGTH).replace(ADDRESS_OR_NUMBER, "[removed]")]),
  );
}

export const languageModelParser = (settings: LanguageModelSettings): GoalParser => ({
  async parse(description) {
    const { title, criteria } = await askForJson(settings, {
      instructions: PARSE,
      data: { goal: description },
      schema: parsedSchema,
    });
    return { title: title || titleFor(description, criteria), criteria };
  },
});

/** The default engine finds the shortlist and its gaps; the model scores and explains it. */
export const languageModelScorer = (settings: LanguageModelSettings, engine: Scorer): Scorer => ({
  score: engine.score,
  async explain(goal, shortlist) {
    if (shortlist.length === 0) return [];
    const { people } = await askForJson(settings, {
      instructions: EXPLAIN,
      data: {
        goal: goal.description,
        criteria: goal.criteria,
        people: shortlist.map(({ candidate }, key) => ({ key, fields: professionalFields(candidate.profile) })),
      },
      schema: z.object({
        people: z.array(verdictSchema).refine((all) => shortlist.every((_, key) => all.some((one) => one.key === key))),
      }),
    });
    return (await engine.explain(goal, shortlist)).map((match, key) => {
      const { scores = match.scores, reasons = [] } = people.find((verdict) => verdict.key === key) ?? {};
      const sourced = reasons.map((reason) => ({
        ...reason,
        evidence: reason.evidence.map((item) => ({
          ...item,
          source: sourceOfField(match.candidate.profile, item.field),
        })),
      }));
      return { ...match, scores, reasons: sourced };
    });
  },
});
