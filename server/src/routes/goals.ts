import { createGoal, deleteGoal, getGoals, updateGoal } from "../services/goals";
import type { Routes } from "./types";

export const goalRoutes = {
  listGoals: async ({ context, user }) => ({ goals: await getGoals(context, user) }),
  createGoal: ({ context, user, body }) => createGoal(context, user, body),
  updateGoal: ({ context, user, id, body }) => updateGoal(context, user, id, body),
  deleteGoal: ({ context, user, id }) => deleteGoal(context, user, id),
} satisfies Partial<Routes>;
