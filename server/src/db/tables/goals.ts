import type { Criteria, GoalFields } from "@networking/core";
import type { Flag, Json } from "./columns";

export interface GoalRow extends Pick<GoalFields, "title" | "description" | "status"> {
  id: string;
  userId: string;
  criteria: Json<Criteria>;
  /** What the parser made of the description. A title or criteria that differ from it are the user's own. */
  parsed: Json<Pick<GoalFields, "title" | "criteria">>;
  includeNewPeople: Flag;
  createdAt: string;
  updatedAt: string;
  lastBatchDate: string | null;
  /** When the scheduler next looks at the goal. Moving it a minute ahead is the scheduler's lease. */
  nextBatchAt: string;
}

export interface GoalTables {
  goals: GoalRow;
  /** A phone that never heard the answer to a creation sends it again, which must not undo a later deletion. */
  deletedGoals: { userId: string; id: string };
}
