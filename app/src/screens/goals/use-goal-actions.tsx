import { useState } from "react";
import { asFailure } from "@/logic/failure";
import { goalTitle } from "@/logic/goal-form";
import type { LocalGoal } from "@/logic/with-edits";
import { deleteGoal, setGoalStatus } from "@/stores/goals";
import { toastFailure } from "@/stores/toast-store";
import { Confirm } from "../shared/Confirm";
import { GoalLimitSheet } from "./GoalLimitSheet";

/** Archiving, restoring and deleting a goal. Render `sheets` for the questions that they may ask. */
export function useGoalActions(onDeleted?: () => void) {
  const [restoring, setRestoring] = useState<LocalGoal>();
  const [deleting, askToDelete] = useState<LocalGoal>();

  const toggleArchived = (goal: LocalGoal) =>
    setGoalStatus(goal, goal.status === "active" ? "archived" : "active").catch((error) =>
      asFailure(error).code === "goal_limit" ? setRestoring(goal) : toastFailure(error),
    );

  const sheets = (
    <>
      {restoring && (
        <GoalLimitSheet onArchived={() => toggleArchived(restoring)} onClose={() => setRestoring(undefined)} />
      )}
      {deleting && (
        <Confirm
          title="Delete this goal?"
          body={`“${goalTitle(deleting)}” and all its recommendations, saved ones too, will be deleted. Your contacts stay.`}
          confirmLabel="Delete for good"
          action={() => deleteGoal(deleting).then(onDeleted)}
          onClose={() => askToDelete(undefined)}
        />
      )}
    </>
  );
  return { toggleArchived, askToDelete, sheets };
}
