import { newPasswordSchema, type Session } from "@networking/core";
import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import type { Context } from "../context";
import type { Db } from "../db/connection";
import { countAttempt, deleteAttempts, uncountAttempt } from "../db/password-attempts";
import { deleteSessions } from "../db/sessions";
import { findPasswordAccount, setPasswordHash } from "../db/users";
import { Refusal } from "../refusal";
import { instantAfter, MINUTE } from "../time";
import { createUser, followTimeZone } from "./accounts";
import { openSession, sha256 } from "./sessions";

const MAX_WRONG_PASSWORDS = 10;
const ATTEMPT_WINDOW = 15 * MINUTE;

interface SignIn {
  email: string;
  password: string;
  timeZone?: string;
}

// Keyboards differ in how they compose accented letters.
const canonical = (password: string) => password.normalize("NFKC");
/** Argon2id, with the library's defaults. */
const hashPassword = (password: string) => hash(canonical(password));

function hashNewPassword(password: string): Promise<string> {
  const [fault] = newPasswordSchema.safeParse(password).error?.issues ?? [];
  if (fault) throw new Refusal("invalid", fault.message, "password");
  const plain = password.toLowerCase();
  // The list leaves out repeats and runs, which its own library finds by pattern.
  const isPattern = /^(.{1,4})\1+$/.test(plain) || "abcdefghijklmnopqrstuvwxyz 01234567890 9876543210".includes(plain);
  if (isPattern || dictionary["passwords-common"].includes(plain)) {
    throw new Refusal("invalid", "That password is too common. Choose another", "password");
  }
  return hashPassword(password);
}

export async function register(context: Context, { password, ...newcomer }: SignIn): Promise<Session> {
  const user = await createUser(context, newcomer, { passwordHash: await hashNewPassword(password) });
  if (!user) throw new Refusal("invalid", "That email already has an account. Sign in instead", "email");
  return openSession(context, user);
}

export async function logIn(context: Context, { email, password, timeZone }: SignIn): Promise<Session> {
  const { db, now } = context;
  // Counted before the check and taken back on success, so that parallel guesses can't outrun the limit.
  const attempts = await countAttempt(db, sha256(email), now().toISOString(), instantAfter(now(), ATTEMPT_WINDOW));
  if (attempts > MAX_WRONG_PASSWORDS) throw new Refusal("too_fast", "Too many wrong passwords. Wait 15 minutes");

  const account = await findPasswordAccount(db, email);
  // An unknown email takes as long as a wrong password.
  if (!account) await hashPassword(password);
  if (!account || !(await verify(account.passwordHash, canonical(password)))) {
    throw new Refusal("wrong_credentials", "Wrong email or password");
  }
  await uncountAttempt(db, sha256(email));
  return openSession(context, await followTimeZone(context, account.user, timeZone));
}

/** Also signs the user out everywhere, and lifts a lock-out. */
export async function resetPassword(db: Db, email: string, password: string): Promise<void> {
  const account = await findPasswordAccount(db, email);
  if (!account) throw new Refusal("not_found", "No password account has that email");
  const passwordHash = await hashNewPassword(password);
  await db.transaction().execute(async (tx) => {
    await setPasswordHash(tx, account.user.id, passwordHash);
    await deleteSessions(tx, { userId: account.user.id });
    await deleteAttempts(tx, sha256(email));
  });
}
