import type { User } from "@networking/core";
import type { Context } from "../context";
import { removeGoals } from "../db/goals";
import { deleteNetwork } from "../db/networks";
import { deleteAttempts } from "../db/password-attempts";
import { markForScrub, scrub } from "../db/scrub";
import { patchUser, removeUser } from "../db/users";
import { writeAs } from "../db/write-as";
import { sha256 } from "./sessions";

const MAX_BYTES_SCRUBBED_AT_ONCE = 64 * 2 ** 20;

/** Housekeeping does what this leaves: a large file, or one on a disk too full to copy it. */
const scrubIfQuick = ({ db, log }: Context) =>
  scrub(db, MAX_BYTES_SCRUBBED_AT_ONCE).catch((err) => log.warn({ err }, "The database file is still to be scrubbed"));

/** Raising the epoch defeats every write that began, or was queued on a phone, before now. */
export async function deleteData(context: Context, user: User): Promise<User> {
  const emptied = await writeAs(context.db, user, async (tx) => {
    await deleteNetwork(tx, user.id);
    await removeGoals(tx, user.id);
    await markForScrub(tx);
    return patchUser(tx, user.id, { dataEpoch: user.dataEpoch + 1 });
  });
  await scrubIfQuick(context);
  return emptied;
}

export async function deleteAccount(context: Context, user: User): Promise<void> {
  await context.db.transaction().execute(async (tx) => {
    await removeUser(tx, user.id);
    await deleteAttempts(tx, sha256(user.email));
    await markForScrub(tx);
  });
  await scrubIfQuick(context);
}
