import type { PeopleQuery, Progress } from "@networking/core";
import { sql } from "kysely";
import { pacer } from "../pacing";
import { formerIdKey } from "../people/keys";
import type { StoredPerson } from "../people/person";
import { type Db, isSqlite } from "./connection";
import { idsHolding } from "./person-keys";
import { fromJson } from "./tables/columns";

const COLUMNS = [
  "id",
  "userId",
  "isContact",
  "facts",
  "notes",
  "enrichment",
  "enrichedAt",
  "failures",
  "nextLookupAt",
  "lease",
] as const;

/** In the order of `ids`, leaving out what is not the user's. `lock` keeps other servers from leasing them meanwhile. */
export async function findPeople(
  db: Db,
  userId: string,
  ids: readonly string[],
  lock = false,
): Promise<StoredPerson[]> {
  if (ids.length === 0) return [];
  // Given the user too, SQLite would walk all their people rather than fetch these.
  const rows = await db
    .selectFrom("people")
    .select(COLUMNS)
    .where("id", "in", ids)
    .$if(lock && !isSqlite(db), (query) => query.forNoKeyUpdate())
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = byId.get(id);
    if (row?.userId !== userId) return [];
    return {
      ...row,
      isContact: row.isContact === 1,
      facts: fromJson(row.facts),
      notes: row.notes ?? undefined,
      enrichedAt: row.enrichedAt ?? undefined,
      nextLookupAt: row.nextLookupAt ?? undefined,
      lease: row.lease ?? undefined,
    };
  });
}

/** Follows a merge, so the result's id may differ. */
export async function findPerson(db: Db, userId: string, id: string): Promise<StoredPerson | undefined> {
  const [person] = await findPeople(db, userId, [id]);
  return person ?? (await findPeople(db, userId, await idsHolding(db, userId, [formerIdKey(id)])))[0];
}

export const contactsOf = (db: Db, userId: string) =>
  db.selectFrom("people").where("userId", "=", userId).where("isListed", "=", 1);

export interface ListQuery {
  limit: number;
  after?: [sortKey: string, id: string];
  /** Letters and digits only, so that none is a wildcard. */
  words?: string[];
  filter?: PeopleQuery["filter"];
  changedSince?: string;
}

export function listContacts(db: Db, userId: string, query: ListQuery) {
  const { limit, after, words = [], filter, changedSince = "" } = query;
  let list = contactsOf(db, userId).select(["sortKey", "id"]).orderBy("sortKey").orderBy("id").limit(limit);
  if (after) list = list.where(sql<boolean>`("sortKey", "id") > (${after[0]}, ${after[1]})`);
  for (const word of words) list = list.where("searchText", "like", `%${word}%`);
  if (filter === "missing_details") list = list.where("details", "<", 2);
  if (filter === "changed_recently") {
    const events = db.selectFrom("changeEvents").select("personId").where("userId", "=", userId);
    list = list.where("id", "in", events.where("isHidden", "=", 0).where("detectedAt", ">=", changedSince));
  }
  return list.execute();
}

/** Every contact on the list, a slice at a time. */
export async function* walkContacts(db: Db, userId: string, query: ListQuery): AsyncGenerator<string[]> {
  const pause = pacer();
  let page = await listContacts(db, userId, query);
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page.map(({ id }) => id);
    await pause();
    page = await listContacts(db, userId, { ...query, after: [last.sortKey, last.id] });
  }
}

export async function countContacts(db: Db, userId: string): Promise<number> {
  const { count } = await contactsOf(db, userId)
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

export async function countProgress(db: Db, userId: string): Promise<Progress> {
  const groups = await contactsOf(db, userId)
    .select((eb) => ["enrichment", "details", eb.fn.countAll<number>().as("count")])
    .groupBy(["enrichment", "details"])
    .execute();
  const sum = (counted: typeof groups) => counted.reduce((total, { count }) => total + count, 0);
  const settled = groups.filter(({ enrichment }) => enrichment !== "none" && enrichment !== "pending");
  return {
    total: sum(groups),
    settled: sum(settled),
    found: sum(settled.filter(({ details }) => details > 0)),
  };
}

export async function setNotes(tx: Db, id: string, notes: string): Promise<void> {
  await tx
    .updateTable("people")
    .set({ notes: notes || null })
    .where("id", "=", id)
    .execute();
}
