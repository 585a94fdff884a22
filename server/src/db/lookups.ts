import { sql } from "kysely";
import { slicesOf } from "../pacing";
import { dueAtOnce } from "../people/lookups";
import { type Db, isSqlite } from "./connection";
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

const makeDue = (tx: Db, ids: string[], place: number) =>
  tx
    .updateTable("people")
    .set({ enrichment: "pending", nextLookupAt: dueAtOnce(place), lease: null })
    .where("id", "in", ids)
    .where("isContact", "=", 1);

/** Leaves out the enriched, who are refreshed at most weekly, and lookups that are already running. */
export async function queueLookups(tx: Db, ids: string[], place = 0): Promise<void> {
  if (ids.length > 0) await makeDue(tx, ids, place).where("enrichment", "not in", ["enriched", "pending"]).execute();
}

/** Those who hold these keys have no company, and a colleague has just named it. */
export async function queueEmployees(tx: Db, userId: string, keys: string[]): Promise<void> {
  for (const ids of slicesOf(await idsHolding(tx, userId, keys), 1000)) {
    await makeDue(tx, ids, 0).where("enrichment", "in", ["enriched", "not_found"]).execute();
  }
}
