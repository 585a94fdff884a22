import { accountRoutes } from "./accounts";
import { briefRoutes } from "./briefs";
import { goalRoutes } from "./goals";
import { peopleRoutes } from "./people";
import { recommendationRoutes } from "./recommendations";
import { statusRoutes } from "./status";
import type { Routes } from "./types";
import { updateRoutes } from "./updates";

export const routes: Routes = {
  ...accountRoutes,
  ...briefRoutes,
  ...goalRoutes,
  ...recommendationRoutes,
  ...peopleRoutes,
  ...statusRoutes,
  ...updateRoutes,
};
