import { activeGoals } from "@/logic/goal-form";
import { loadServerInfo, refreshUser, restoreServerInfo } from "./account";
import { refreshScreens } from "./connection-store";
import { resyncIfDue, reviewAccess } from "./contacts-store";
import { restoreSession } from "./local-account";
import { replay } from "./replay";
import { keepPeopleOf, load } from "./resources";
import { currentUser, useSession } from "./session-store";

const UPDATES_KEPT_WITH_PEOPLE = 20;

async function readDevice(): Promise<void> {
  try {
    await Promise.all([restoreSession(), restoreServerInfo()]);
    // Before anything is shown, since the cache may hold what a revoked permission hides.
    if (currentUser()) await reviewAccess();
  } finally {
    useSession.setState({ restored: true });
  }
}

let restoring: Promise<void> | undefined;

/** Reads the device's storage, once. */
export function restore(): Promise<void> {
  restoring ??= readDevice().catch(() => {});
  return restoring;
}

async function fillCache(): Promise<void> {
  const [{ goals }, { updates }] = await Promise.all([load("goals"), load("updates")]);
  // Asking for a feed makes its first batch, which is left until the user looks at it.
  for (const { id } of activeGoals(goals).filter(({ lastBatchDate }) => lastBatchDate)) {
    const lists = await Promise.all([load("feed", id), load("saved", id)]);
    await keepPeopleOf(lists.flatMap(({ recommendations }) => recommendations));
  }
  await keepPeopleOf(updates.slice(0, UPDATES_KEPT_WITH_PEOPLE));
}

async function bringUpToDate(): Promise<void> {
  if (currentUser()) await reviewAccess();
  await loadServerInfo();
  if (!currentUser()) return;
  // A deletion on another phone is learnt of first, and a time zone that the server refuses stops nothing.
  await refreshUser().catch(() => {});
  await replay();
  refreshScreens();
  await resyncIfDue();
  await fillCache();
}

let lastRun = Promise.resolve(true);

/** Brings the device and the server up to date with each other. Safe to repeat; false where it didn't finish. */
export function catchUp(): Promise<boolean> {
  lastRun = lastRun.then(bringUpToDate).then(
    () => true,
    () => false,
  );
  return lastRun;
}

export const catchUpUnattended = (): Promise<boolean> => restore().then(catchUp);
