import { accountRoutes } from "./accounts";
import { goalRoutes } from "./goals";
import type { Routes } from "./types";

export const routes: Partial<Routes> = {
  ...accountRoutes,
  ...goalRoutes,
};
