import type { GoalFields } from "@networking/core";
import { create } from "zustand";
import { type Draft, remedyFor } from "@/logic/drafts";
import { overriding, waitingEdits } from "@/logic/edits";
import { goalPatch, goalTitle } from "@/logic/goal-form";
import { goalsWithEdits, type LocalGoal } from "@/logic/with-edits";
import { randomId } from "@/utils/ids";
import { peek } from "./cache-store";
import { queued, useWaitingEdits } from "./queue-store";
import { resend, submit } from "./replay";
import { type Resource, useResource } from "./use-resource";

/** The goal that the feed shows. */
export const useChosenGoal = create<{ goalId?: string }>(() => ({}));
export const chooseGoal = (goalId: string): void => useChosenGoal.setState({ goalId });

export function useGoals(): Resource<LocalGoal[]> {
  const { data, ...resource } = useResource("goals");
  const goals = goalsWithEdits(data?.goals ?? [], useWaitingEdits());
  return { ...resource, data: data || goals.length > 0 ? goals : undefined };
}

export const latestGoal = (id: string): LocalGoal | undefined =>
  goalsWithEdits(peek("goals")?.goals ?? [], waitingEdits(queued())).find((goal) => goal.id === id);

export const setGoalStatus = (goal: LocalGoal, status: GoalFields["status"]) =>
  submit({ call: "updateGoal", id: goal.id, body: goalPatch(goal, { status }) }, goalTitle(goal));

export const deleteGoal = (goal: LocalGoal) => submit({ call: "deleteGoal", id: goal.id }, goalTitle(goal));

export function remedyDraft(draft: Draft): Promise<void> {
  const { edit } = draft;
  const remedy = remedyFor(draft);
  if (remedy === "recreate" && edit.call === "updateGoal") {
    const { base: _, description = "", ...fields } = edit.body;
    return resend(draft, { call: "createGoal", body: { ...fields, description, id: randomId() } });
  }
  return resend(draft, remedy === "override" ? overriding(edit) : edit);
}
