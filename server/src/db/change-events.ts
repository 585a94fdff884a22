import type { ChangeEvent } from "@networking/core";
import { sql } from "kysely";
import { v7 as timeOrderedId } from "uuid";
import type { Change } from "../people/person";
import type { Db } from "./connection";
import { fromJson, toFlag, toJson } from "./tables/columns";
import type { ChangeEventRow } from "./tables/people";

export interface StoredEvent extends Omit<ChangeEvent, "personName">, Pick<ChangeEventRow, "source" | "relevanceOf"> {}

export async function insertEvents(
  tx: Db,
  userId: string,
  changes: (Change & { personId: string })[],
  detectedAt: string,
) {
  if (changes.length === 0) return;
  const unread = { userId, detectedAt, isHidden: 0, isRead: 0, relevanceOf: "" } as const;
  const relevance = toJson<ChangeEvent["relevance"]>([]);
  await tx
    .insertInto("changeEvents")
    .values(changes.map((change) => ({ id: timeOrderedId(), ...change, ...unread, relevance })))
    .execute();
}

/** Newest first. */
export async function listEvents(
  db: Db,
  userId: string,
  limit: number,
  after?: [string, string],
): Promise<StoredEvent[]> {
  const events = db.selectFrom("changeEvents").selectAll().where("userId", "=", userId).where("isHidden", "=", 0);
  const rows = await (after ? events.where(sql<boolean>`("detectedAt", "id") < (${after[0]}, ${after[1]})`) : events)
    .orderBy("detectedAt", "desc")
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    ...row,
    oldValue: row.oldValue ?? undefined,
    news: row.news ?? undefined,
    relevance: fromJson(row.relevance),
    read: row.isRead === 1,
  }));
}

/** False if the user has no such event. */
export async function setEventRead(db: Db, userId: string, id: string, isRead: boolean): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("changeEvents")
    .set({ isRead: toFlag(isRead) })
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function saveRelevance(tx: Db, events: StoredEvent[]): Promise<void> {
  for (const { id, relevance, relevanceOf } of events) {
    await tx
      .updateTable("changeEvents")
      .set({ relevance: toJson(relevance), relevanceOf })
      .where("id", "=", id)
      .execute();
  }
}

export async function setEventsHidden(tx: Db, personIds: string[], installationId: string, isHidden: boolean) {
  await tx
    .updateTable("changeEvents")
    .set({ isHidden: toFlag(isHidden) })
    .where("personId", "in", personIds)
    .where("installationId", "=", installationId)
    .execute();
}
