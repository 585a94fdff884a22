import type { User } from "@networking/core";
import type { Context } from "../context";
import { emptyWriteLog } from "../db/connection";
import { removeGoals } from "../db/goals";
import { deleteNetwork } from "../db/networks";
import { deleteAttempts } from "../db/password-attempts";
import { patchUser, removeUser } from "../db/users";
import { writeAs } from "../db/write-as";
import { sha256 } from "./sessions";

/** Raising the epoch defeats every write that began, or was queued on a phone, before now. */
export async function deleteData({ db }: Context, user: User): Promise<User> {
  const emptied = await writeAs(db, user, async (tx) => {
    await deleteNetwork(tx, user.id);
    await removeGoals(tx, user.id);
    return patchUser(tx, user.id, { dataEpoch: user.dataEpoch + 1 });
  });
  await emptyWriteLog(db);
  return emptied;
}

export async function deleteAccount({ db }: Context, user: User): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await removeUser(tx, user.id);
    await deleteAttempts(tx, sha256(user.email));
  });
  await emptyWriteLog(db);
}
