import type { AccountTables } from "./accounts";
import type { FeedTables } from "./feed";
import type { GoalTables } from "./goals";
import type { PeopleTables } from "./people";

export type Tables = AccountTables & GoalTables & PeopleTables & FeedTables;
