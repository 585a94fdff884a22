import { randomUUID } from "node:crypto";
import type { Db } from "./connection";
import type { NetworkRow } from "./tables/people";

export const findNetwork = (db: Db, userId: string): Promise<NetworkRow | undefined> =>
  db.selectFrom("networks").selectAll().where("userId", "=", userId).executeTakeFirst();

export async function patchNetwork(tx: Db, userId: string, patch: Partial<NetworkRow>): Promise<void> {
  await tx
    .insertInto("networks")
    .values({ userId, version: randomUUID(), ...patch })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(patch))
    .execute();
}

/** Removes the user's people, with all that hangs on them. */
export async function deleteNetwork(tx: Db, userId: string): Promise<void> {
  await tx.deleteFrom("people").where("userId", "=", userId).execute();
  await tx.deleteFrom("networks").where("userId", "=", userId).execute();
}
