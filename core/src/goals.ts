import { z } from "zod";
import { daySchema, idSchema, instantSchema } from "./common";

export const MAX_ACTIVE_GOALS = 5;
export const MAX_GOAL_TITLE = 60;
export const MAX_GOAL_DESCRIPTION = 500;
export const MAX_CHIP_LENGTH = 80;
export const MAX_CHIPS_PER_KIND = 12;

const chipSchema = z.string().trim().min(1).max(MAX_CHIP_LENGTH, `Use at most ${MAX_CHIP_LENGTH} characters`);
const chipListSchema = z
  .array(chipSchema)
  .max(MAX_CHIPS_PER_KIND, `Use at most ${MAX_CHIPS_PER_KIND} chips`)
  .default([]);

/** Whom a goal needs. Every value is a chip in plain words, which the user may edit. */
export const criteriaSchema = z.object({
  roles: chipListSchema,
  industries: chipListSchema,
  seniority: chipListSchema,
  regions: chipListSchema,
  /** A funding stage or a company size. */
  stage: chipSchema.optional(),
  companies: chipListSchema,
  /** What the person has done or knows. */
  background: chipListSchema,
  exclude: chipListSchema,
});
export type Criteria = z.infer<typeof criteriaSchema>;

/** False where the goal names nobody to look for; exclusions alone find no one. */
export function hasCriteria({ exclude: _, stage, ...lists }: Criteria): boolean {
  return stage !== undefined || Object.values(lists).some((chips) => chips.length > 0);
}

export const goalDescriptionSchema = z
  .string()
  .trim()
  .min(10, "Describe your goal in at least 10 characters")
  .max(MAX_GOAL_DESCRIPTION, `Describe your goal in at most ${MAX_GOAL_DESCRIPTION} characters`);

const goalFieldsSchema = z.object({
  /** Generated when blank. */
  title: z.string().trim().max(MAX_GOAL_TITLE, `Use at most ${MAX_GOAL_TITLE} characters`),
  description: goalDescriptionSchema,
  /** Parsed from the description when a new description comes without criteria. */
  criteria: criteriaSchema,
  includeNewPeople: z.boolean(),
  status: z.enum(["active", "archived"]),
});
export type GoalFields = z.infer<typeof goalFieldsSchema>;

export const goalSchema = goalFieldsSchema.extend({
  id: idSchema,
  userId: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** Cards in today's batch that are not dismissed. */
  todayCount: z.int(),
  /** Where this is today, an edit applies from tomorrow. */
  lastBatchDate: daySchema.optional(),
});
export type Goal = z.infer<typeof goalSchema>;

export const newGoalSchema = goalFieldsSchema.partial().extend({
  /** Chosen by the app, so that a queued request is safe to repeat. */
  id: idSchema.optional(),
  description: goalDescriptionSchema,
});
export type NewGoal = z.infer<typeof newGoalSchema>;

export const goalPatchSchema = goalFieldsSchema.partial().extend({
  /** The edited fields as the editor last saw them. One that has since changed to a third value is an `edit_clash`. */
  base: goalFieldsSchema.partial().optional(),
});
export type GoalPatch = z.infer<typeof goalPatchSchema>;
