import { randomUUID } from "node:crypto";
import type { User, UserPatch } from "@networking/core";
import type { Context } from "../context";
import { listGoals, setBatchTimes } from "../db/goals";
import { type Credential, insertUser, patchUser } from "../db/users";
import { writeAs } from "../db/write-as";
import { checkTimeZone, doneThrough, nextBatchTime } from "./calendar";

type Newcomer = Pick<User, "email"> & Partial<Pick<User, "timeZone" | "displayName">>;

/** Undefined if the credential already has an account. */
export async function createUser({ db, now }: Context, newcomer: Newcomer, credential: Credential) {
  const user: User = {
    id: randomUUID(),
    email: newcomer.email,
    displayName: newcomer.displayName,
    createdAt: now().toISOString(),
    dailyTime: "08:00",
    timeZone: checkTimeZone(newcomer.timeZone ?? "UTC"),
    notificationsOn: true,
    includeNewPeople: true,
    onboardingDone: false,
    dataEpoch: 0,
  };
  return (await insertUser(db, user, credential)) ? user : undefined;
}

export function updateUser({ db, now }: Context, before: User, patch: UserPatch): Promise<User> {
  const checked = patch.timeZone === undefined ? patch : { ...patch, timeZone: checkTimeZone(patch.timeZone) };
  return writeAs(db, before, async (tx) => {
    const user = await patchUser(tx, before.id, checked);
    if (patch.dailyTime || patch.timeZone) {
      for (const goal of await listGoals(tx, user.id)) {
        await setBatchTimes(tx, goal.id, { nextBatchAt: nextBatchTime(user, doneThrough(user, goal), now()) });
      }
    }
    return user;
  });
}

/** Signing in tells the server where the user's device is now. */
export async function followTimeZone(context: Context, user: User, timeZone = user.timeZone): Promise<User> {
  return timeZone === user.timeZone ? user : updateUser(context, user, { timeZone });
}
