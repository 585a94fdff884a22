import { createHash, randomBytes } from "node:crypto";
import type { Session, User } from "@networking/core";
import type { Context } from "../context";
import { deleteIdleSessions, deleteSessions, findSession, insertSession, touchSession } from "../db/sessions";
import { Refusal } from "../refusal";
import { DAY, HOUR, instantAfter } from "../time";

const IDLE_LIMIT = 30 * DAY;

export const sha256 = (text: string): string => createHash("sha256").update(text).digest("base64url");

export async function openSession({ db, now }: Context, user: User): Promise<Session> {
  const token = randomBytes(32).toString("base64url");
  await insertSession(db, { tokenHash: sha256(token), userId: user.id, lastUsedAt: now().toISOString() });
  return { token, user };
}

export async function authenticate({ db, now, log }: Context, token: string): Promise<User> {
  const tokenHash = sha256(token);
  const session = await findSession(db, tokenHash, instantAfter(now(), -IDLE_LIMIT));
  if (!session) throw new Refusal("signed_out", "Sign in to continue");
  // Hourly, so that reading costs no write; and reading still works on a full disk.
  if (session.lastUsedAt < instantAfter(now(), -HOUR)) {
    await touchSession(db, tokenHash, now().toISOString()).catch((err) => log.warn({ err }, "Session not renewed"));
  }
  return session.user;
}

export const closeSession = ({ db }: Context, token: string) => deleteSessions(db, { tokenHash: sha256(token) });

export const forgetIdleSessions = ({ db, now }: Context) => deleteIdleSessions(db, instantAfter(now(), -IDLE_LIMIT));
