import type { Db } from "./connection";
import type { AccountTables } from "./tables/accounts";
import { toUser } from "./users";

export async function insertSession(db: Db, session: AccountTables["sessions"]): Promise<void> {
  await db.insertInto("sessions").values(session).execute();
}

export async function findSession(db: Db, tokenHash: string, usedAfter: string) {
  const row = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .selectAll("users")
    .select("lastUsedAt")
    .where("tokenHash", "=", tokenHash)
    .where("lastUsedAt", ">", usedAfter)
    .executeTakeFirst();
  if (!row) return undefined;
  const { lastUsedAt, ...user } = row;
  return { lastUsedAt, user: toUser(user) };
}

export async function touchSession(db: Db, tokenHash: string, lastUsedAt: string): Promise<void> {
  await db.updateTable("sessions").set({ lastUsedAt }).where("tokenHash", "=", tokenHash).execute();
}

export async function deleteSessions(db: Db, by: { tokenHash: string } | { userId: string }): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where((eb) => eb.and(by))
    .execute();
}

export async function deleteIdleSessions(db: Db, usedBy: string): Promise<void> {
  await db.deleteFrom("sessions").where("lastUsedAt", "<=", usedBy).execute();
}
