import { api, errorCodeSchema, idSchema, newGoalSchema } from "@networking/core";
import { z } from "zod";

const id = z.string();

/** The calls that wait in the queue while offline. Each is safe to send twice. */
const editSchema = z.discriminatedUnion("call", [
  z.object({ call: z.literal("createGoal"), body: newGoalSchema.extend({ id: idSchema }) }),
  z.object({ call: z.literal("updateGoal"), id, body: api.updateGoal.body }),
  z.object({ call: z.literal("deleteGoal"), id }),
  z.object({ call: z.literal("updateRecommendation"), id, body: api.updateRecommendation.body }),
  z.object({ call: z.literal("updateNotes"), id, body: api.updateNotes.body }),
  z.object({ call: z.literal("addToContacts"), id, body: api.addToContacts.body }),
  z.object({ call: z.literal("logOutreach"), body: api.logOutreach.body }),
  z.object({ call: z.literal("markUpdate"), id, body: api.markUpdate.body }),
  z.object({ call: z.literal("updateMe"), body: api.updateMe.body }),
  z.object({ call: z.literal("setContactAccess"), body: api.setContactAccess.body }),
]);
export type Edit = z.infer<typeof editSchema>;

export const queuedEditSchema = z.object({
  key: z.string(),
  order: z.number(),
  dataEpoch: z.int(),
  /** Names the goal or person, should the edit come back as a draft. */
  subject: z.string(),
  edit: editSchema,
  /** Makes the edit a draft: kept and shown, but neither sent nor applied. */
  refusal: z.object({ code: errorCodeSchema, message: z.string() }).optional(),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

export const waitingEdits = (queue: QueuedEdit[]): Edit[] =>
  queue.flatMap(({ edit, refusal }) => (refusal ? [] : edit));

export function goalIdOf(edit: Edit): string | undefined {
  if (edit.call === "createGoal") return edit.body.id;
  return edit.call === "updateGoal" || edit.call === "deleteGoal" ? edit.id : undefined;
}

/**
 * A goal that the server refused to create can't be edited there, so its later edits are folded into the request.
 * Undefined where one of them deletes it.
 */
export function foldIntoCreation(creation: Edit & { call: "createGoal" }, later: Edit[]): Edit | undefined {
  let { body } = creation;
  for (const edit of later) {
    if (edit.call === "deleteGoal") return undefined;
    if (edit.call !== "updateGoal") continue;
    const { base: _, ...fields } = edit.body;
    body = { ...body, ...fields };
  }
  return { call: "createGoal", body };
}

/** The same edit, to be applied whatever has changed meanwhile. */
export function overriding(edit: Edit): Edit {
  if (edit.call === "updateGoal") return { ...edit, body: { ...edit.body, base: undefined } };
  if (edit.call === "updateNotes") return { ...edit, body: { notes: edit.body.notes } };
  return edit;
}
