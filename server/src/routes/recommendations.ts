import { cardsOfPerson, updateCard } from "../services/cards";
import { getFeed, getSaved } from "../services/feed";
import type { Routes } from "./types";

export const recommendationRoutes = {
  getFeed: ({ context, user, query }) => getFeed(context, user, query.goalId, query.date),
  listSaved: async ({ context, user, query }) => ({ recommendations: await getSaved(context, user, query.goalId) }),
  listPersonCards: async ({ context, user, id }) => ({ recommendations: await cardsOfPerson(context, user, id) }),
  updateRecommendation: ({ context, user, id, body }) => updateCard(context, user, id, body),
} satisfies Partial<Routes>;
