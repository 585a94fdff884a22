import { useState } from "react";
import { type FormErrors, placeFailure } from "@/logic/form-errors";
import { type GoalChanges, goalEdit, goalTitle, realChanges } from "@/logic/goal-form";
import { BLANK_GOAL, type LocalGoal } from "@/logic/with-edits";
import { chooseGoal, latestGoal, useGoals } from "@/stores/goals";
import { submit } from "@/stores/replay";
import { randomId } from "@/utils/ids";
import { useTask } from "../shared/use-task";

interface Typing {
  /** The goal when the typing began, so that an edit arriving from another phone meanwhile is noticed. */
  start?: LocalGoal;
  changes: GoalChanges;
}

/** Edits the goal with this id, or makes a new one. */
export function useGoalForm(goalId: string | undefined, onSaved?: (outcome: "saved" | "queued") => void) {
  const [newId] = useState(randomId);
  const id = goalId ?? newId;
  const goals = useGoals();
  const saved = goals.data?.find((goal) => goal.id === id);
  const [draft, setDraft] = useState<Typing>();
  const [errors, setErrors] = useState<FormErrors>({});
  const [atLimit, setAtLimit] = useState(false);

  const start = draft ? draft.start : saved;
  const values = { ...(start ?? BLANK_GOAL), ...draft?.changes };

  const save = useTask(
    async () => {
      const { edit, errors: invalid = {} } = goalEdit(id, start, draft?.changes ?? {});
      setErrors(invalid);
      if (!edit) return;
      const outcome = await submit(edit, goalTitle(values));
      // What was typed during the wait is kept.
      setDraft((latest) => (latest && latest !== draft ? { ...latest, start: latestGoal(id) } : undefined));
      if (!start) chooseGoal(id);
      onSaved?.(outcome);
    },
    async (failure) => {
      if (failure.code === "goal_limit") return setAtLimit(true);
      if (failure.code !== "edit_clash") return setErrors(placeFailure(failure, ["description", "title"]));
      await goals.reload();
      setDraft((latest) => latest && { ...latest, start: latestGoal(id) ?? latest.start });
      setErrors({ form: "This goal was changed on another device. Save again to keep your version." });
    },
  );

  function change(changes: GoalChanges) {
    setDraft({ start, changes: { ...draft?.changes, ...changes } });
    setErrors({});
  }

  const isDirty = Object.keys(realChanges(start ?? BLANK_GOAL, draft?.changes ?? {})).length > 0;
  return { goals, saved: start && saved, values, errors, isDirty, change, save, atLimit, setAtLimit };
}
