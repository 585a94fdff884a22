import type { User } from "@networking/core";
import { dataDeleted } from "../refusal";
import type { Db } from "./connection";

/** A user as of when the work began: read the epoch no later than the data that the write comes from. */
export type Owner = Pick<User, "id" | "dataEpoch">;

/**
 * Runs `work` in a transaction that holds the user's lock, so one user's writes never interleave, even across servers.
 * Refuses with `data_deleted` if their data or account has been deleted since `owner` was read.
 *
 * SQLite has one connection: inside `work`, use only `tx`, and wait for nothing else.
 */
export function writeAs<T>(db: Db, owner: Owner, work: (tx: Db) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable("users")
      .set({ dataEpoch: owner.dataEpoch })
      .where("id", "=", owner.id)
      .where("dataEpoch", "=", owner.dataEpoch)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw dataDeleted();
    return work(tx);
  });
}
