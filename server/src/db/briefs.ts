import type { Brief } from "@networking/core";
import type { Db } from "./connection";
import { fromJson, toJson } from "./tables/columns";

const HISTORY_LENGTH = 200;

export interface StoredBrief extends Brief {
  deviceFacts: string[];
}

export async function insertBrief(tx: Db, userId: string, brief: StoredBrief): Promise<void> {
  const { summary, talkingPoints, companyUpdates, deviceFacts, ...columns } = brief;
  const content = toJson({ summary, talkingPoints, companyUpdates });
  await tx
    .insertInto("briefs")
    .values({ ...columns, userId, content, deviceFacts: toJson(deviceFacts) })
    .execute();
}

/** The latest ones, newest first. */
export async function findBriefs(db: Db, userId: string, personId?: string): Promise<StoredBrief[]> {
  const rows = await db
    .selectFrom("briefs")
    .selectAll()
    .where((eb) => eb.and(personId ? { userId, personId } : { userId }))
    .orderBy("createdAt", "desc")
    .limit(HISTORY_LENGTH)
    .execute();
  return rows.map((row) => ({
    ...row,
    ...fromJson(row.content),
    deviceFacts: fromJson(row.deviceFacts),
    goalId: row.goalId ?? undefined,
    meetingDate: row.meetingDate ?? undefined,
  }));
}
