import type { Goal, GoalFields } from "@networking/core";
import { type Db, isSqlite } from "./connection";
import { fromJson, toFlag, toJson } from "./tables/columns";
import type { GoalRow } from "./tables/goals";

export interface StoredGoal extends Omit<Goal, "todayCount"> {
  parsed: Pick<GoalFields, "title" | "criteria">;
  nextBatchAt: string;
}

const toGoal = (row: GoalRow): StoredGoal => ({
  ...row,
  criteria: fromJson(row.criteria),
  parsed: fromJson(row.parsed),
  includeNewPeople: row.includeNewPeople === 1,
  lastBatchDate: row.lastBatchDate ?? undefined,
});

const toColumns = (goal: StoredGoal) => ({
  ...goal,
  criteria: toJson(goal.criteria),
  parsed: toJson(goal.parsed),
  includeNewPeople: toFlag(goal.includeNewPeople),
});

const goalsOf = (db: Db, userId: string) => db.selectFrom("goals").selectAll().where("userId", "=", userId);

/** Oldest first. */
export async function listGoals(db: Db, userId: string, status?: Goal["status"]): Promise<StoredGoal[]> {
  const goals = goalsOf(db, userId).orderBy("createdAt").orderBy("id");
  return (await (status ? goals.where("status", "=", status) : goals).execute()).map(toGoal);
}

export async function findGoal(db: Db, userId: string, id: string): Promise<StoredGoal | undefined> {
  const row = await goalsOf(db, userId).where("id", "=", id).executeTakeFirst();
  return row && toGoal(row);
}

/** False if the id is taken. */
export async function insertGoal(db: Db, goal: StoredGoal): Promise<boolean> {
  const inserted = await db
    .insertInto("goals")
    .values(toColumns(goal))
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function replaceGoal(db: Db, goal: StoredGoal): Promise<void> {
  await db.updateTable("goals").set(toColumns(goal)).where("id", "=", goal.id).execute();
}

export async function setBatchTimes(
  db: Db,
  id: string,
  times: Partial<Pick<GoalRow, "lastBatchDate" | "nextBatchAt">>,
) {
  await db.updateTable("goals").set(times).where("id", "=", id).execute();
}

/** False if the user has no such goal. */
export async function removeGoal(tx: Db, userId: string, id: string): Promise<boolean> {
  const result = await tx.deleteFrom("goals").where("userId", "=", userId).where("id", "=", id).executeTakeFirst();
  if (result.numDeletedRows === 0n) return false;
  await tx.insertInto("deletedGoals").values({ userId, id }).execute();
  return true;
}

export async function wasGoalDeleted(db: Db, userId: string, id: string): Promise<boolean> {
  const deleted = db.selectFrom("deletedGoals").select("id").where("userId", "=", userId).where("id", "=", id);
  return (await deleted.executeTakeFirst()) !== undefined;
}

export async function removeGoals(tx: Db, userId: string): Promise<void> {
  await tx.deleteFrom("goals").where("userId", "=", userId).execute();
  await tx.deleteFrom("deletedGoals").where("userId", "=", userId).execute();
}

/** Leases active goals that are due. One user's come together, while their contacts are still in memory. */
export function claimDueGoals(db: Db, lease: { from: string; until: string; limit: number }) {
  const due = db
    .selectFrom("goals")
    .select("id")
    .where("status", "=", "active")
    .where("nextBatchAt", "<=", lease.from)
    .orderBy("nextBatchAt")
    .orderBy("userId")
    .limit(lease.limit)
    .$if(!isSqlite(db), (query) => query.forUpdate().skipLocked());
  // Materialised, or PostgreSQL may run the selection more than once and lease more than the limit.
  return db
    .with(
      (cte) => cte("due").materialized(),
      () => due,
    )
    .updateTable("goals")
    .set({ nextBatchAt: lease.until })
    .where("id", "in", (eb) => eb.selectFrom("due").select("due.id"))
    .returning(["id", "userId"])
    .execute();
}
