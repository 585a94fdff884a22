import { z } from "zod";
import { daySchema, idSchema, sourceSchema } from "./common";

export const MIN_FIT = 40;
/** From here up, the user would want to contact the person. */
export const STRONG_FIT = 60;
export const BATCH_SIZE = 10;
export const MAX_REASONS = 4;
export const MAX_REASON_LENGTH = 160;

const shareSchema = z.number().min(0).max(1);
export const scoresSchema = z.object({ role: shareSchema, experience: shareSchema, company: shareSchema });
export type Scores = z.infer<typeof scoresSchema>;

/** Whole-number weights keep halves exact: with 0.4, 0.35 and 0.25, scores of 1, 0.5, 0 would round to 57, not 58. */
export const exactFit = ({ role, experience, company }: Scores): number => 40 * role + 35 * experience + 25 * company;
export const fitScoreOf = (scores: Scores): number => Math.round(exactFit(scores));

export const evidenceSchema = z.object({
  /** A path into the profile: `currentRole`, `company.description`, `experience.1.summary`. */
  field: z.string(),
  quote: z.string(),
  source: sourceSchema,
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const reasonSchema = z.object({
  kind: z.enum(["experience", "responsibility", "company"]),
  text: z.string(),
  criterion: z.string(),
  /** `typical` where the claim is inferred from a title or a name. */
  basis: z.enum(["stated", "typical"]),
  evidence: z.array(evidenceSchema),
});
export type Reason = z.infer<typeof reasonSchema>;

const recommendationStatusSchema = z.enum(["new", "saved", "dismissed", "contacted"]);

export const recommendationSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  personId: idSchema,
  batchDate: daySchema,
  fitScore: z.int().min(0).max(100),
  scores: scoresSchema,
  reasons: z.array(reasonSchema),
  gaps: z.array(z.string()),
  source: z.enum(["contact", "new"]),
  status: recommendationStatusSchema,
  dismissReason: z.string().optional(),
  person: z.object({ fullName: z.string(), currentRole: z.string().optional(), companyName: z.string().optional() }),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

export const recommendationPatchSchema = z.object({
  status: recommendationStatusSchema,
  dismissReason: z.string().trim().max(200, "Use at most 200 characters").optional(),
});
export type RecommendationPatch = z.infer<typeof recommendationPatchSchema>;

export const emptyCauseSchema = z.enum([
  "enriching",
  "no_criteria",
  "no_contacts",
  "few_known_roles",
  "no_new_people_source",
  "no_match",
]);
export type EmptyCause = z.infer<typeof emptyCauseSchema>;

export const feedSchema = z.object({
  batchDate: daySchema,
  /** Dismissed cards are left out. */
  recommendations: z.array(recommendationSchema),
  /** Why no batch could be made. Absent where there is one, even if all its cards are dismissed. */
  emptyCause: emptyCauseSchema.optional(),
});
export type Feed = z.infer<typeof feedSchema>;
