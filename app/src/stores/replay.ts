import { type Draft, isGoalDraft } from "@/logic/drafts";
import { type Edit, foldIntoCreation, goalIdOf, type QueuedEdit } from "@/logic/edits";
import { asFailure, Failure } from "@/logic/failure";
import { refreshScreens, useConnection } from "./connection-store";
import { deliver } from "./deliver";
import { newEntry, putEntry, queued, removeEntries } from "./queue-store";
import { showToast, toastFailure } from "./toast-store";

/** Edits whose author is still looking at the form. A refusal goes back to the form instead of becoming a draft. */
const watched = new Map<string, Failure | undefined>();

async function setAside(entry: QueuedEdit, refusal: Draft["refusal"]): Promise<void> {
  const { edit } = entry;
  const later = queued().filter((other) => other.order > entry.order && goalIdOf(other.edit) === goalIdOf(edit));
  if (edit.call === "createGoal" && later.length > 0) {
    const folded = foldIntoCreation(
      edit,
      later.map((other) => other.edit),
    );
    // Folded, it may now be accepted, as a sixth goal is once it has been archived.
    if (folded) await putEntry({ ...entry, edit: folded });
    return removeEntries(folded ? later : [entry, ...later]);
  }
  await putEntry({ ...entry, refusal });
  showToast(`An edit wasn't saved. It's kept as a draft in ${isGoalDraft(entry) ? "Goals" : "Settings"}.`);
}

/** False where nothing more can be sent for now. */
async function send(entry: QueuedEdit): Promise<boolean> {
  try {
    await deliver(entry.edit);
    await removeEntries([entry]);
  } catch (error) {
    const failure = asFailure(error);
    const { code, message } = failure;
    if (code === "unreachable" || code === "too_fast" || code === "signed_out" || code === "superseded") return false;
    if (watched.has(entry.key)) watched.set(entry.key, failure);
    if (watched.has(entry.key) || code === "data_deleted") await removeEntries([entry]);
    else await setAside(entry, { code, message });
  }
  return true;
}

async function sendWaiting(): Promise<void> {
  const next = () => queued().find(({ refusal }) => !refusal);
  let changed = false;
  for (let entry = next(); entry && useConnection.getState().online && (await send(entry)); entry = next()) {
    changed = true;
  }
  if (changed) refreshScreens();
}

let lastReplay = Promise.resolve();

/** Sends the waiting edits one at a time, in the order they were made. */
export function replay(): Promise<void> {
  lastReplay = lastReplay.then(sendWaiting, sendWaiting);
  return lastReplay;
}

/** Stores an edit, then sends it if it can. Throws the server's refusal, and keeps nothing of a refused edit. */
export async function submit(edit: Edit, subject: string): Promise<"saved" | "queued"> {
  const entry = newEntry(edit, subject);
  if (!entry) throw new Failure("signed_out", "Sign in again.");
  watched.set(entry.key, undefined);
  const isStored = await putEntry(entry);
  await replay();
  const refusal = watched.get(entry.key);
  watched.delete(entry.key);
  if (refusal) throw refusal;
  if (!queued().includes(entry)) return "saved";
  if (isStored) return "queued";
  await removeEntries([entry]);
  throw new Failure("storage_full", "This device has no room to keep the edit. Try again when you're online.");
}

/** For an edit made in one tap, which has no form to show a refusal in. */
export const submitQuietly = (edit: Edit, subject: string): Promise<unknown> =>
  submit(edit, subject).catch(toastFailure);

/** Puts a draft back in the queue, as the given edit. */
export async function resend({ refusal: _, ...entry }: Draft, edit = entry.edit): Promise<void> {
  await putEntry({ ...entry, edit });
  await replay();
}
