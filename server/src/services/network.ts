import { LRUCache } from "lru-cache";
import type { Context } from "../context";
import { findNetwork } from "../db/networks";
import { findPeople, walkContacts } from "../db/people";
import type { Candidate } from "../matching/types";
import { type Identity, IdentityIndex } from "../people/identity";
import { fullIdentityOf } from "../people/keys";
import type { StoredPerson } from "../people/person";
import { HOUR } from "../time";
import { candidatesOf } from "./candidates";

const SLICE = 200;
const MAX_PEOPLE_IN_MEMORY = 60_000;

/** Everything is read again after a change, on whichever server, since the version lives in the database. */
function heldPerVersion<Value>(
  read: (context: Context, userId: string) => Promise<Value>,
  sizeOf: (value: Value) => number,
) {
  // Idle copies expire, so that deleted data does not stay in memory.
  const copies = new LRUCache<string, { version: string; value: Promise<Value> }>({
    maxSize: MAX_PEOPLE_IN_MEMORY,
    ttl: HOUR,
    ttlAutopurge: true,
  });
  return async (context: Context, userId: string): Promise<Value> => {
    const version = `${(await findNetwork(context.db, userId))?.version} ${context.matching.reader.version}`;
    const held = copies.get(userId);
    if (held?.version === version) return held.value;

    const copy = { version, value: read(context, userId) };
    copies.set(userId, copy, { size: 1 });
    const value = await copy.value.catch((error: unknown) => {
      copies.delete(userId);
      throw error;
    });
    if (copies.peek(userId) === copy)
      copies.set(userId, { ...copy }, { size: Math.min(sizeOf(value) + 1, MAX_PEOPLE_IN_MEMORY) });
    return value;
  };
}

async function* allContacts({ db }: Context, userId: string): AsyncGenerator<StoredPerson[]> {
  for await (const ids of walkContacts(db, userId, { limit: SLICE })) yield findPeople(db, userId, ids);
}

/** The user's contacts, ready to be scored. The same array comes back until one of them changes. */
export const loadNetwork = heldPerVersion(
  async (context, userId): Promise<readonly Candidate[]> => {
    const candidates: Candidate[] = [];
    for await (const people of allContacts(context, userId)) candidates.push(...(await candidatesOf(context, people)));
    return candidates;
  },
  ({ length }) => length,
);

/** Who the user's contacts are, to keep them out of the new people. */
export const loadContactIdentities = heldPerVersion(
  async (context, userId) => {
    const identities = new IdentityIndex<{ identity: Identity }>();
    for await (const people of allContacts(context, userId)) {
      for (const { facts } of people) identities.add({ identity: fullIdentityOf(facts) });
    }
    return identities;
  },
  ({ size }) => size,
);
