import { z } from "zod";
import { instantSchema } from "./common";

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email("Enter a valid email address"));
const dailyTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time such as 08:00");
const timeZoneSchema = z.string().max(64);

export const newPasswordSchema = z.string().min(8, "Use at least 8 characters").max(256, "Use at most 256 characters");

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema.optional(),
});

export const loginSchema = registrationSchema.extend({
  password: z.string().min(1, "Enter your password").max(256, "Use at most 256 characters"),
});

export const googleLoginSchema = z.object({ idToken: z.string().max(8192), timeZone: timeZoneSchema.optional() });

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().optional(),
  createdAt: instantSchema,
  dailyTime: dailyTimeSchema,
  timeZone: z.string(),
  notificationsOn: z.boolean(),
  includeNewPeople: z.boolean(),
  onboardingDone: z.boolean(),
  dataEpoch: z.int(),
});
export type User = z.infer<typeof userSchema>;

export const userPatchSchema = z
  .object({
    displayName: z.string().trim().max(100, "Use at most 100 characters"),
    dailyTime: dailyTimeSchema,
    timeZone: timeZoneSchema,
    notificationsOn: z.boolean(),
    includeNewPeople: z.boolean(),
    onboardingDone: z.boolean(),
  })
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** What the app needs to know about its server before anyone signs in. */
export const serverInfoSchema = z.object({
  googleClientIds: z.object({ web: z.string(), ios: z.string(), android: z.string() }).partial(),
  /** Present on a demo server, whose people are fictional and whose data is thrown away. */
  demo: z.object({ email: z.string(), password: z.string() }).optional(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
