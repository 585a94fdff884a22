import { slicesOf } from "../pacing";
import { MAX_HOLDERS } from "../people/identity";
import { isGroupKey } from "../people/keys";
import type { Db } from "./connection";

/** Keeps a statement within both databases' limits on parameters. */
const KEYS_A_STATEMENT = 2000;

export interface HeldKey {
  key: string;
  personId: string;
}

const keysOfUser = (db: Db, userId: string) =>
  db.selectFrom("personKeys").select(["key", "personId"]).where("userId", "=", userId);

async function findKeys(db: Db, userId: string, keys: string[]): Promise<HeldKey[]> {
  const found: HeldKey[][] = [];
  for (const slice of slicesOf([...new Set(keys)], KEYS_A_STATEMENT)) {
    found.push(await keysOfUser(db, userId).where("key", "in", slice).execute());
  }
  return found.flat();
}

export async function idsHolding(db: Db, userId: string, keys: string[]): Promise<string[]> {
  return [...new Set((await findKeys(db, userId, keys)).map(({ personId }) => personId))];
}

/** For a group key, whose holders may be many. */
export async function someIdsHolding(db: Db, userId: string, key: string, limit: number): Promise<string[]> {
  return (await keysOfUser(db, userId).where("key", "=", key).limit(limit).execute()).map(({ personId }) => personId);
}

export async function addKeys(tx: Db, userId: string, keys: HeldKey[]): Promise<void> {
  const holders = new Map<string, number>();
  const hold = (key: string) => holders.set(key, (holders.get(key) ?? 0) + 1).get(key) ?? 0;
  const limited = keys.map(({ key }) => key).filter((key) => !isGroupKey(key));
  for (const { key } of await findKeys(tx, userId, limited)) hold(key);
  const rows = keys.filter(({ key }) => isGroupKey(key) || hold(key) <= MAX_HOLDERS).map((row) => ({ userId, ...row }));
  for (const slice of slicesOf(rows, KEYS_A_STATEMENT)) {
    await tx
      .insertInto("personKeys")
      .values(slice)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function removeKeys(tx: Db, personId: string, keys: string[]): Promise<void> {
  await tx.deleteFrom("personKeys").where("personId", "=", personId).where("key", "in", keys).execute();
}
