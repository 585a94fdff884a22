import type { Recommendation, RecommendationPatch } from "@networking/core";
import type { Db } from "./connection";
import { fromJson, toJson } from "./tables/columns";
import type { RecommendationRow } from "./tables/feed";

/** A card without what is read afresh from its person. */
export interface StoredCard extends Omit<Recommendation, "person" | "source" | "fitScore"> {
  deviceFacts: string[];
}

type CardFilter = Partial<Pick<RecommendationRow, "id" | "goalId" | "personId" | "batchDate" | "status">>;

/** Newest batch first, each in its own order. */
export async function findCards(db: Db, userId: string, filter: CardFilter): Promise<StoredCard[]> {
  const rows = await db
    .selectFrom("recommendations")
    .selectAll()
    .where((eb) => eb.and({ ...filter, userId }))
    .orderBy("batchDate", "desc")
    .orderBy("position")
    .execute();
  return rows.map((row) => ({
    ...row,
    ...fromJson(row.verdict),
    deviceFacts: fromJson(row.deviceFacts),
    dismissReason: row.dismissReason ?? undefined,
  }));
}

export async function insertBatch(tx: Db, userId: string, cards: StoredCard[], now: string): Promise<void> {
  const rows = cards.map(({ scores, reasons, gaps, deviceFacts, ...card }, position) => ({
    ...card,
    userId,
    position,
    verdict: toJson({ scores, reasons, gaps }),
    deviceFacts: toJson(deviceFacts),
    statusSince: now,
  }));
  await tx.insertInto("recommendations").values(rows).execute();
}

/** Everyone ever shown for the goal, oldest card first. */
export function listShowings(db: Db, goalId: string) {
  return db
    .selectFrom("recommendations")
    .select(["personId", "batchDate", "status", "statusSince"])
    .where("goalId", "=", goalId)
    .orderBy("batchDate")
    .execute();
}

/** Sets all of a person's cards for a goal. Setting a status again leaves its time as it was. */
export async function setCardStatus(
  tx: Db,
  { goalId, personId }: Pick<StoredCard, "goalId" | "personId">,
  { status, dismissReason }: RecommendationPatch,
  now: string,
): Promise<void> {
  await tx
    .updateTable("recommendations")
    .set((eb) => ({
      status,
      statusSince: eb.case().when("status", "=", status).then(eb.ref("statusSince")).else(now).end(),
      dismissReason: (status === "dismissed" && dismissReason) || null,
    }))
    .where("personId", "=", personId)
    .where("goalId", "=", goalId)
    .execute();
}
