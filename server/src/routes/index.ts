import { accountRoutes } from "./accounts";
import { goalRoutes } from "./goals";
import { peopleRoutes } from "./people";
import { statusRoutes } from "./status";
import type { Routes } from "./types";

export const routes: Partial<Routes> = {
  ...accountRoutes,
  ...goalRoutes,
  ...peopleRoutes,
  ...statusRoutes,
};
