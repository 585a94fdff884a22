import type { OutreachLog } from "@networking/core";
import type { Db } from "./connection";

const outreachOf = (db: Db, userId: string) => db.selectFrom("outreach").selectAll().where("userId", "=", userId);

/** Gives the user's entry with this id, whether new or stored before. */
export async function insertOutreach(db: Db, userId: string, entry: OutreachLog): Promise<OutreachLog | undefined> {
  await db
    .insertInto("outreach")
    .values({ ...entry, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return outreachOf(db, userId).where("id", "=", entry.id).executeTakeFirst();
}

/** Newest first. */
export function listOutreach(db: Db, userId: string, personId?: string): Promise<OutreachLog[]> {
  const entries = outreachOf(db, userId).orderBy("at", "desc").orderBy("id");
  return (personId ? entries.where("personId", "=", personId) : entries).execute();
}
