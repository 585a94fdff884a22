import { joined } from "@/utils/words";
import { chipsOf } from "./chips";
import { type Edit, goalIdOf, type QueuedEdit } from "./edits";
import type { GoalChanges } from "./goal-form";

export type Draft = QueuedEdit & Required<Pick<QueuedEdit, "refusal">>;
export type Remedy = "archive" | "override" | "recreate" | "retry";

export const REMEDY_LABELS: Record<Remedy, string> = {
  archive: "Archive a goal",
  override: "Keep my version",
  recreate: "Save as a new goal",
  retry: "Try again",
};

export const draftsOf = (queue: QueuedEdit[]): Draft[] => queue.filter((entry): entry is Draft => !!entry.refusal);

export const isGoalDraft = ({ edit }: QueuedEdit): boolean => goalIdOf(edit) !== undefined;

export function remedyFor({ edit, refusal: { code } }: Draft): Remedy | undefined {
  if (code === "goal_limit") return "archive";
  if (code === "edit_clash") return "override";
  if (code === "not_found") return edit.call === "updateGoal" && edit.body.description ? "recreate" : undefined;
  return code === "invalid" ? undefined : "retry";
}

const describeGoalChanges = ({ title, description, criteria, includeNewPeople, status }: GoalChanges) =>
  joined(
    [
      title && `Title: ${title}`,
      description,
      criteria &&
        `Chips: ${
          joined(
            chipsOf(criteria).map(({ text }) => text),
            ", ",
          ) || "none"
        }`,
      includeNewPeople !== undefined && `Include new people: ${includeNewPeople ? "on" : "off"}`,
      status && `Make it ${status}`,
    ],
    "\n",
  );

/** What the user wrote or did, in full, so that none of it is lost with the draft. */
export function describeEdit(edit: Edit): string {
  switch (edit.call) {
    case "createGoal":
    case "updateGoal":
      return describeGoalChanges(edit.body);
    case "deleteGoal":
      return "Delete this goal";
    case "updateRecommendation":
      return joined([`Mark as ${edit.body.status}`, edit.body.dismissReason], ": ");
    case "updateNotes":
      return edit.body.notes || "Clear the notes";
    case "addToContacts":
      return "Add to your contacts";
    case "logOutreach":
      return `Record outreach by ${edit.body.method}`;
    case "markUpdate":
      return `Mark an update as ${edit.body.read ? "read" : "unread"}`;
    case "updateMe":
      return "Change your settings";
    case "setContactAccess":
      return `${edit.body.granted ? "Show" : "Hide"} details from this phone's contacts`;
  }
}
