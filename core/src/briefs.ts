import { z } from "zod";
import { daySchema, idSchema, instantSchema } from "./common";

export const meetingTypeSchema = z.enum(["investor", "sales", "candidate", "other"]);
export type MeetingType = z.infer<typeof meetingTypeSchema>;

export const briefRequestSchema = z.object({
  personId: idSchema,
  meetingType: meetingTypeSchema,
  goalId: idSchema.optional(),
  meetingDate: daySchema.optional(),
});
export type BriefRequest = z.infer<typeof briefRequestSchema>;

export const briefSchema = briefRequestSchema.extend({
  id: idSchema,
  summary: z.string(),
  talkingPoints: z.array(z.string()),
  companyUpdates: z.array(z.string()),
  createdAt: instantSchema,
});
export type Brief = z.infer<typeof briefSchema>;
