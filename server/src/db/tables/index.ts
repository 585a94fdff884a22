import type { AccountTables } from "./accounts";
import type { GoalTables } from "./goals";

export type Tables = AccountTables & GoalTables;
