import { randomUUID } from "node:crypto";
import type { User } from "@networking/core";
import type { Context } from "../context";
import { type Credential, insertUser } from "../db/users";

type Newcomer = Pick<User, "email"> & Partial<Pick<User, "timeZone" | "displayName">>;

/** Undefined if the credential already has an account. */
export async function createUser({ db, now }: Context, newcomer: Newcomer, credential: Credential) {
  const user: User = {
    id: randomUUID(),
    email: newcomer.email,
    displayName: newcomer.displayName,
    createdAt: now().toISOString(),
    dailyTime: "08:00",
    timeZone: newcomer.timeZone ?? "UTC",
    notificationsOn: true,
    includeNewPeople: true,
    onboardingDone: false,
    dataEpoch: 0,
  };
  return (await insertUser(db, user, credential)) ? user : undefined;
}
