import { listUpdates, markUpdate } from "../services/updates";
import type { Routes } from "./types";

export const updateRoutes = {
  listUpdates: ({ context, user, query }) => listUpdates(context, user, query.cursor),
  markUpdate: ({ context, user, id, body }) => markUpdate(context, user.id, id, body.read),
} satisfies Partial<Routes>;
