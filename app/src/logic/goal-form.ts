import { type GoalFields, type GoalPatch, newGoalSchema } from "@networking/core";
import type { Edit } from "./edits";
import { errorsOf, type FormErrors } from "./form-errors";
import { BLANK_GOAL, type LocalGoal } from "./with-edits";

export type GoalChanges = Partial<GoalFields>;

/** A goal written offline has no title until the server makes one. */
export const goalTitle = ({ title, description }: Pick<GoalFields, "title" | "description">): string =>
  title || description;

export const activeGoals = <T extends LocalGoal>(goals: T[]): T[] => goals.filter(({ status }) => status === "active");

const pick = (fields: GoalChanges, keep: (key: keyof GoalFields) => boolean): GoalChanges =>
  Object.fromEntries(Object.entries(fields).filter(([key]) => keep(key as keyof GoalFields)));

const comparable = (value: unknown) => JSON.stringify(typeof value === "string" ? value.trim() : value);

export const realChanges = (saved: GoalFields, changes: GoalChanges): GoalChanges =>
  pick(changes, (key) => comparable(changes[key]) !== comparable(saved[key]));

/** Only what changed is sent, so that two phones editing different fields don't clash. */
export function goalPatch(saved: LocalGoal, changes: GoalChanges): GoalPatch {
  // An edit still waiting may make the server write the title and chips anew, which is no clash.
  const isKnown = (key: keyof GoalFields) =>
    !(key === "title" && saved.unsynced) && !(key === "criteria" && saved.unparsed);
  const base = pick(saved, (key) => key in changes && isKnown(key));
  // Rewording replaces the chips, which must not cost those edited on another phone.
  const replacesChips = "description" in changes && !changes.criteria;
  return { ...changes, base: replacesChips ? { ...base, criteria: saved.criteria } : base };
}

export function goalEdit(id: string, saved: LocalGoal | undefined, changes: GoalChanges) {
  const start = saved ?? BLANK_GOAL;
  const changed = realChanges(start, changes);
  const parsed = newGoalSchema.safeParse({ description: start.description, ...changed });
  if (!parsed.success) return { errors: errorsOf(parsed.error) satisfies FormErrors };
  const trimmed = pick(parsed.data, (key) => key in changed);
  const edit: Edit = saved
    ? { call: "updateGoal", id, body: goalPatch(saved, trimmed) }
    : { call: "createGoal", body: { ...parsed.data, id } };
  return { edit };
}

export function savedMessage(outcome: "saved" | "queued", hasTodaysBatch: boolean): string {
  if (outcome === "queued") return "Saved on this device. It syncs when you're back online.";
  return hasTodaysBatch ? "Saved. Applies from tomorrow." : "Saved. Check the chips: they decide whom we look for.";
}
