import { isDeepStrictEqual } from "node:util";
import type { GoalFields, GoalPatch } from "@networking/core";
import type { StoredGoal } from "../db/goals";

type Edit = Partial<GoalFields>;

/** The goal after an edit. `parsed` is the parser's reading of the description that the goal will then have. */
export function applyEdit(goal: StoredGoal, edit: Edit, parsed: StoredGoal["parsed"]): StoredGoal {
  const isReworded = edit.description !== undefined && edit.description !== goal.description;
  const reading = isReworded ? parsed : goal.parsed;
  const title = edit.title ?? goal.title;
  return {
    ...goal,
    ...edit,
    parsed: reading,
    // A generated title follows the description.
    title: title === "" || title === goal.parsed.title ? reading.title : title,
    criteria: edit.criteria ?? (isReworded ? reading.criteria : goal.criteria),
  };
}

/** A field that the edit would overwrite although it has changed since the editor saw it. */
export function findClash(goal: StoredGoal, edited: StoredGoal, patch: GoalPatch): keyof GoalFields | undefined {
  const { base = {} } = patch;
  // Nobody wrote a generated title, or chips that a new description is about to replace, so nobody loses them.
  const isUnwritten = (field: keyof GoalFields) =>
    (field === "title" || (field === "criteria" && !patch.criteria)) &&
    isDeepStrictEqual(goal[field], goal.parsed[field]);

  // Chips edited offline after a rewording come with no base, since the phone never saw the new ones.
  const isBlind = patch.base !== undefined && patch.criteria !== undefined && base.criteria === undefined;
  if (isBlind && ![goal.parsed.criteria, edited.criteria].some((chips) => isDeepStrictEqual(chips, goal.criteria)))
    return "criteria";

  return (Object.keys(base) as (keyof GoalFields)[]).find(
    (field) =>
      ![base[field], edited[field]].some((value) => isDeepStrictEqual(value, goal[field])) && !isUnwritten(field),
  );
}
