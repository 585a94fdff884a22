// What the server last said, as it will be once the waiting edits arrive.
import {
  type ChangeEvent,
  criteriaSchema,
  type Goal,
  type GoalFields,
  type Person,
  type Recommendation,
  type User,
} from "@networking/core";
import type { Edit } from "./edits";

export type LocalGoal = GoalFields &
  Pick<Goal, "id" | "todayCount" | "lastBatchDate"> & {
    unsynced?: boolean;
    /** The server is yet to read the description, and will write the chips anew. */
    unparsed?: boolean;
  };

export const BLANK_GOAL: GoalFields = {
  title: "",
  description: "",
  criteria: criteriaSchema.parse({}),
  includeNewPeople: true,
  status: "active",
};

export function goalsWithEdits(goals: LocalGoal[], edits: Edit[]): LocalGoal[] {
  return edits.reduce((current, edit) => {
    if (edit.call === "createGoal" && !current.some(({ id }) => id === edit.body.id)) {
      return current.concat({ ...BLANK_GOAL, ...edit.body, todayCount: 0, unsynced: true, unparsed: true });
    }
    if (edit.call === "updateGoal") {
      const { base: _, ...fields } = edit.body;
      const marks = {
        unsynced: true,
        ...(fields.description && { unparsed: true }),
        ...(fields.criteria && { unparsed: false }),
      };
      return current.map((goal) => (goal.id === edit.id ? { ...goal, ...fields, ...marks } : goal));
    }
    return edit.call === "deleteGoal" ? current.filter(({ id }) => id !== edit.id) : current;
  }, goals);
}

const patched = <T extends object>(value: T, edits: Edit[], patchOf: (edit: Edit) => Partial<T> | false): T =>
  Object.assign({}, value, ...edits.map(patchOf));

export const cardWithEdits = (card: Recommendation, edits: Edit[]): Recommendation =>
  patched(card, edits, (edit) => edit.call === "updateRecommendation" && edit.id === card.id && edit.body);

export const personWithEdits = (person: Person, edits: Edit[]): Person =>
  patched(person, edits, (edit) => {
    if (edit.call === "updateNotes") return edit.id === person.id && { notes: edit.body.notes };
    return edit.call === "addToContacts" && edit.id === person.id && { isContact: true };
  });

export const changeWithEdits = (change: ChangeEvent, edits: Edit[]): ChangeEvent =>
  patched(change, edits, (edit) => edit.call === "markUpdate" && edit.id === change.id && edit.body);

export const userWithEdits = (user: User, edits: Edit[]): User =>
  patched(user, edits, (edit) => edit.call === "updateMe" && edit.body);

/** Replaces the item with the same id, or adds it at the end. */
export const upserted = <T extends { id: string }>(items: T[], item: T): T[] =>
  items.some(({ id }) => id === item.id) ? items.map((old) => (old.id === item.id ? item : old)) : [...items, item];
