import { createBrief, getBriefs } from "../services/briefs";
import { getOutreach, logOutreach } from "../services/outreach";
import type { Routes } from "./types";

export const briefRoutes = {
  createBrief: ({ context, user, body }) => createBrief(context, user, body),
  listBriefs: async ({ context, user, query }) => ({ briefs: await getBriefs(context, user, query.personId) }),
  logOutreach: ({ context, user, body }) => logOutreach(context, user, body),
  listOutreach: async ({ context, user, query }) => ({ outreach: await getOutreach(context, user, query.personId) }),
} satisfies Partial<Routes>;
