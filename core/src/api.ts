import { z } from "zod";
import {
  googleLoginSchema,
  loginSchema,
  registrationSchema,
  serverInfoSchema,
  sessionSchema,
  userPatchSchema,
  userSchema,
} from "./accounts";
import { briefRequestSchema, briefSchema } from "./briefs";
import { daySchema, idSchema } from "./common";
import { goalPatchSchema, goalSchema, newGoalSchema } from "./goals";
import {
  contactAccessSchema,
  contactLinkSchema,
  contactSyncSchema,
  importReportSchema,
  notesPatchSchema,
  outreachSchema,
  peopleQuerySchema,
  personSchema,
  personSummarySchema,
  progressSchema,
  syncReportSchema,
} from "./people";
import { feedSchema, recommendationPatchSchema, recommendationSchema } from "./recommendations";
import { changeEventSchema } from "./updates";

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** `:id` is the only path parameter. */
  path: string;
  /** Needs no session token. */
  open?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes, sent as application/octet-stream. */
  upload?: true;
  /** Absent where the answer is 204. */
  reply?: z.ZodType;
}

const healthSchema = z.object({
  directoryProfiles: z.int(),
  sentenceModel: z.enum(["loaded", "absent"]),
});
const byPerson = z.object({ personId: z.string().optional() });

/** Every call of the API. The server's routes and the app's client are both typed from this table. */
export const api = {
  health: { method: "GET", path: "/health", open: true, reply: healthSchema },
  serverInfo: { method: "GET", path: "/info", open: true, reply: serverInfoSchema },

  register: { method: "POST", path: "/auth/register", open: true, body: registrationSchema, reply: sessionSchema },
  login: { method: "POST", path: "/auth/login", open: true, body: loginSchema, reply: sessionSchema },
  googleLogin: { method: "POST", path: "/auth/google", open: true, body: googleLoginSchema, reply: sessionSchema },
  logout: { method: "POST", path: "/auth/logout" },
  getMe: { method: "GET", path: "/me", reply: userSchema },
  updateMe: { method: "PATCH", path: "/me", body: userPatchSchema, reply: userSchema },
  deleteData: { method: "DELETE", path: "/me/data", reply: userSchema },
  deleteAccount: { method: "DELETE", path: "/me" },

  listGoals: { method: "GET", path: "/goals", reply: z.object({ goals: z.array(goalSchema) }) },
  createGoal: { method: "POST", path: "/goals", body: newGoalSchema, reply: goalSchema },
  updateGoal: { method: "PATCH", path: "/goals/:id", body: goalPatchSchema, reply: goalSchema },
  deleteGoal: { method: "DELETE", path: "/goals/:id" },

  getFeed: {
    method: "GET",
    path: "/recommendations",
    query: z.object({ goalId: z.string(), date: daySchema.optional() }),
    reply: feedSchema,
  },
  listSaved: {
    method: "GET",
    path: "/recommendations/saved",
    query: z.object({ goalId: z.string() }),
    reply: z.object({ recommendations: z.array(recommendationSchema) }),
  },
  updateRecommendation: {
    method: "PATCH",
    path: "/recommendations/:id",
    body: recommendationPatchSchema,
    reply: recommendationSchema,
  },

  syncContacts: { method: "POST", path: "/contacts/sync", body: contactSyncSchema, reply: syncReportSchema },
  importContacts: {
    method: "POST",
    path: "/contacts/import",
    query: contactSyncSchema.pick({ region: true }),
    upload: true,
    reply: importReportSchema,
  },
  setContactAccess: { method: "PUT", path: "/contacts/access", body: contactAccessSchema },

  listPeople: {
    method: "GET",
    path: "/people",
    query: peopleQuerySchema,
    reply: z.object({ people: z.array(personSummarySchema), nextCursor: z.string().nullable() }),
  },
  getProgress: { method: "GET", path: "/people/progress", reply: progressSchema },
  /** Without `personIds`, enriches every contact with missing details. */
  enrichPeople: {
    method: "POST",
    path: "/people/enrich",
    body: z.object({ personIds: z.array(idSchema).max(500).optional() }).nullish(),
    reply: progressSchema,
  },
  getPerson: { method: "GET", path: "/people/:id", reply: personSchema },
  updateNotes: { method: "PATCH", path: "/people/:id", body: notesPatchSchema, reply: personSchema },
  /** The person's latest card for each active goal: "Why they fit" for a person opened from outside the feed. */
  listPersonCards: {
    method: "GET",
    path: "/people/:id/recommendations",
    reply: z.object({ recommendations: z.array(recommendationSchema) }),
  },
  addToContacts: { method: "POST", path: "/people/:id/contact", body: contactLinkSchema, reply: personSchema },

  logOutreach: { method: "POST", path: "/outreach", body: outreachSchema, reply: outreachSchema },
  listOutreach: {
    method: "GET",
    path: "/outreach",
    query: byPerson,
    reply: z.object({ outreach: z.array(outreachSchema) }),
  },

  listUpdates: {
    method: "GET",
    path: "/updates",
    query: peopleQuerySchema.pick({ cursor: true }),
    reply: z.object({ updates: z.array(changeEventSchema), nextCursor: z.string().nullable() }),
  },
  markUpdate: { method: "PATCH", path: "/updates/:id", body: z.object({ read: z.boolean() }) },

  createBrief: { method: "POST", path: "/briefs", body: briefRequestSchema, reply: briefSchema },
  listBriefs: { method: "GET", path: "/briefs", query: byPerson, reply: z.object({ briefs: z.array(briefSchema) }) },
} as const satisfies Record<string, Endpoint>;

export type Api = typeof api;
