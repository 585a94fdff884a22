import type { Db } from "./connection";

/** Counts one more attempt and gives the total. The first attempt opens a window that ends at `expiresAt`. */
export async function countAttempt(db: Db, emailHash: string, now: string, expiresAt: string): Promise<number> {
  await db
    .deleteFrom("passwordAttempts")
    .where("emailHash", "=", emailHash)
    .where((eb) => eb("expiresAt", "<=", now).or("count", "<=", 0))
    .execute();
  const { count } = await db
    .insertInto("passwordAttempts")
    .values({ emailHash, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column("emailHash").doUpdateSet((eb) => ({ count: eb("passwordAttempts.count", "+", 1) })),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  return count;
}

export async function uncountAttempt(db: Db, emailHash: string): Promise<void> {
  await db
    .updateTable("passwordAttempts")
    .set((eb) => ({ count: eb("count", "-", 1) }))
    .where("emailHash", "=", emailHash)
    .execute();
}

export async function deleteAttempts(db: Db, emailHash: string): Promise<void> {
  await db.deleteFrom("passwordAttempts").where("emailHash", "=", emailHash).execute();
}

export async function deleteExpiredAttempts(db: Db, now: string): Promise<void> {
  await db.deleteFrom("passwordAttempts").where("expiresAt", "<=", now).execute();
}
