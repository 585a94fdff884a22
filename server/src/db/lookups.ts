import { sql } from "kysely";
import { slicesOf } from "../pacing";
import { type Db, isSqlite } from "./connection";
import { contactsOf } from "./people";
import { idsHolding } from "./person-keys";

export interface Lease {
  id: string;
  from: string;
  until: string;
  limit: number;
}

/** Leases the contacts who are due. A first lookup shows as pending; a refresh leaves the state as it is. */
export function claimDueLookups(db: Db, lease: Lease): Promise<{ id: string; userId: string }[]> {
  const due = db
    .selectFrom("people")
    .select("id")
    .where("nextLookupAt", "<=", lease.from)
    .orderBy("nextLookupAt")
    .limit(lease.limit)
    .$if(!isSqlite(db), (query) => query.forNoKeyUpdate().skipLocked());
  return db
    .with(
      (cte) => cte("due").materialized(),
      () => due,
    )
    .updateTable("people")
    .set({
      nextLookupAt: lease.until,
      lease: lease.id,
      enrichment: sql`case enrichment when 'none' then 'pending' else enrichment end`,
    })
    .where("id", "in", (eb) => eb.selectFrom("due").select("due.id"))
    .returning(["people.id", "userId"])
    .execute();
}

/**
 * Someone is waiting for these lookups, so their due time is long past, and in order of `place` within the request.
 * They come before every refresh, and one user's small import does not wait for the whole of another's large one.
 */
const makeDue = (tx: Db, ids: string[], place: number) =>
  tx
    .updateTable("people")
    .set({ enrichment: "pending", nextLookupAt: new Date(place).toISOString(), lease: null })
    .where("id", "in", ids)
    .where("isContact", "=", 1);

/** Leaves out the enriched, who are refreshed at most weekly, and lookups that are already running. */
export async function queueLookups(tx: Db, ids: string[], place = 0): Promise<void> {
  if (ids.length > 0) await makeDue(tx, ids, place).where("enrichment", "not in", ["enriched", "pending"]).execute();
}

/** Queues some of the contacts that an upload has left in state `none`. True if there may be more. */
export async function queueWaiting(tx: Db, userId: string, place: number, limit: number): Promise<boolean> {
  const rows = await contactsOf(tx, userId).select("id").where("enrichment", "=", "none").limit(limit).execute();
  await queueLookups(
    tx,
    rows.map(({ id }) => id),
    place,
  );
  return rows.length === limit;
}

/** Those who hold these keys have no company, and a colleague has just named it. */
export async function queueEmployees(tx: Db, userId: string, keys: string[]): Promise<void> {
  for (const ids of slicesOf(await idsHolding(tx, userId, keys), 1000)) {
    await makeDue(tx, ids, 0).where("enrichment", "in", ["enriched", "not_found"]).execute();
  }
}
