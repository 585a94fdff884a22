import type { Session } from "@networking/core";
import { errors, jwtVerify } from "jose";
import { z } from "zod";
import type { Context } from "../context";
import { findUser } from "../db/users";
import { Refusal } from "../refusal";
import { createUser, followTimeZone } from "./accounts";
import { openSession } from "./sessions";

export const GOOGLE_KEYS_URL = new URL("https://www.googleapis.com/oauth2/v3/certs");

const claimsSchema = z.object({ sub: z.string().min(1), email: z.string().toLowerCase(), name: z.string().optional() });

const rejected = () => new Refusal("wrong_credentials", "Google couldn't confirm that sign-in. Try again");

async function readIdToken({ google, now }: Context, idToken: string) {
  const audience = Object.values(google.clientIds).filter(Boolean);
  if (audience.length === 0) throw new Refusal("invalid", "Google sign-in isn't set up on this server");
  const { payload } = await jwtVerify(idToken, google.keys, {
    algorithms: ["RS256"],
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    audience,
    requiredClaims: ["exp"],
    currentDate: now(),
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? rejected() : error;
  });
  const claims = claimsSchema.safeParse(payload);
  if (!claims.success) throw rejected();
  return claims.data;
}

/** The account is the token's subject. An equal email never joins it to another account. */
export async function logInWithGoogle(context: Context, idToken: string, timeZone?: string): Promise<Session> {
  const { sub: googleSubject, email, name } = await readIdToken(context, idToken);
  const user =
    (await createUser(context, { email, displayName: name, timeZone }, { googleSubject })) ??
    (await findUser(context.db, { googleSubject }));
  if (!user) throw rejected();
  return openSession(context, await followTimeZone(context, user, timeZone));
}
