import type { User, UserPatch } from "@networking/core";
import type { Db } from "./connection";
import type { UserRow } from "./tables/accounts";
import { toFlag } from "./tables/columns";

export type Credential = { passwordHash: string } | { googleSubject: string };

export function toUser({ passwordHash: _hash, googleSubject: _subject, ...row }: UserRow): User {
  return {
    ...row,
    displayName: row.displayName || undefined,
    notificationsOn: row.notificationsOn === 1,
    includeNewPeople: row.includeNewPeople === 1,
    onboardingDone: row.onboardingDone === 1,
  };
}

const toColumns = (user: User) => ({
  ...user,
  notificationsOn: toFlag(user.notificationsOn),
  includeNewPeople: toFlag(user.includeNewPeople),
  onboardingDone: toFlag(user.onboardingDone),
});

/** False if the email or the Google subject already has an account. */
export async function insertUser(db: Db, user: User, credential: Credential): Promise<boolean> {
  const inserted = await db
    .insertInto("users")
    .values({ ...toColumns(user), ...credential })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function findUser(db: Db, by: { id: string } | { googleSubject: string }): Promise<User | undefined> {
  const row = await db
    .selectFrom("users")
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
  return row && toUser(row);
}

export async function findPasswordAccount(db: Db, email: string) {
  const row = await db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .where("passwordHash", "is not", null)
    .executeTakeFirst();
  return row?.passwordHash ? { user: toUser(row), passwordHash: row.passwordHash } : undefined;
}

/** Call under the user's lock. */
export async function patchUser(tx: Db, id: string, patch: UserPatch & Partial<Pick<User, "dataEpoch">>) {
  const row = await tx.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
  const user: User = { ...toUser(row), ...patch };
  await tx.updateTable("users").set(toColumns(user)).where("id", "=", id).execute();
  return user;
}

export async function setPasswordHash(db: Db, id: string, passwordHash: string): Promise<void> {
  await db.updateTable("users").set({ passwordHash }).where("id", "=", id).execute();
}

/** Everything that the user owns goes with them. */
export async function removeUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom("users").where("id", "=", id).execute();
}
