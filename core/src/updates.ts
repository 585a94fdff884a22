import { z } from "zod";
import { idSchema, instantSchema } from "./common";

export const changeEventSchema = z.object({
  id: idSchema,
  personId: idSchema,
  personName: z.string(),
  type: z.enum(["role", "company", "funding_news", "activity"]),
  oldValue: z.string().optional(),
  newValue: z.string(),
  /** The headline that came with a new funding stage. */
  news: z.string().optional(),
  detectedAt: instantSchema,
  /** Active goals that the change serves. Each `why` names its goal. */
  relevance: z.array(z.object({ goalId: idSchema, why: z.string() })),
  read: z.boolean(),
});
export type ChangeEvent = z.infer<typeof changeEventSchema>;
