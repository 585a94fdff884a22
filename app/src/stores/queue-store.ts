import { useMemo } from "react";
import { create } from "zustand";
import { type Draft, draftsOf } from "@/logic/drafts";
import { type Edit, type QueuedEdit, queuedEditSchema, waitingEdits } from "@/logic/edits";
import { decode, readAllUnder, removeStored, userPrefix, writeStored } from "@/services/storage";
import { randomId } from "@/utils/ids";
import { currentUser } from "./session-store";

/** Edits that the server hasn't taken yet, in order. Each is stored apart, so that damage to one spares the rest. */
export const useQueue = create<{ queue: QueuedEdit[] }>(() => ({ queue: [] }));

export const queued = (): QueuedEdit[] => useQueue.getState().queue;

export function useWaitingEdits(): Edit[] {
  const { queue } = useQueue();
  return useMemo(() => waitingEdits(queue), [queue]);
}

export const useDrafts = (): Draft[] => draftsOf(useQueue().queue);

const queuePrefix = (userId: string) => `${userPrefix(userId)}queue/`;

export function newEntry(edit: Edit, subject: string): QueuedEdit | undefined {
  const user = currentUser();
  const order = (queued().at(-1)?.order ?? 0) + 1;
  return user && { key: queuePrefix(user.id) + randomId(), order, dataEpoch: user.dataEpoch, subject, edit };
}

/** Adds or replaces an entry. False where the device couldn't store it. */
export function putEntry(entry: QueuedEdit): Promise<boolean> {
  const others = queued().filter(({ key }) => key !== entry.key);
  useQueue.setState({ queue: [...others, entry].sort((a, b) => a.order - b.order) });
  return writeStored(entry.key, entry);
}

export function removeEntries(entries: QueuedEdit[]): Promise<void> {
  const keys = entries.map(({ key }) => key);
  useQueue.setState({ queue: queued().filter(({ key }) => !keys.includes(key)) });
  return removeStored(keys).catch(() => {});
}

/** Edits made before the user's data was deleted are dropped. Returns how many entries were damaged. */
export async function openQueue(userId: string, dataEpoch: number): Promise<number> {
  const stored = await readAllUnder(queuePrefix(userId));
  const readable = stored.flatMap(({ text }) => decode(text, queuedEditSchema) ?? []);
  const queue = readable.filter((entry) => entry.dataEpoch === dataEpoch).sort((a, b) => a.order - b.order);
  useQueue.setState({ queue });
  const keptKeys = new Set(queue.map(({ key }) => key));
  await removeStored(stored.flatMap(({ key }) => (keptKeys.has(key) ? [] : key))).catch(() => {});
  return stored.length - readable.length;
}

export const closeQueue = (): void => useQueue.setState({ queue: [] });
