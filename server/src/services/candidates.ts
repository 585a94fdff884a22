import type { Context } from "../context";
import { findTraits, saveTraits } from "../db/traits";
import { packTraits, unpackTraits } from "../matching/traits";
import type { Candidate, Profile } from "../matching/types";
import { pacedSlicesOf } from "../pacing";
import { digestOf } from "../people/digest";
import type { StoredPerson } from "../people/person";
import { profileOf } from "../people/profile";

const READ_SLICE = 50;

/** Gives each item the traits of its profile. */
export async function withTraits<Item extends { profile: Profile }>({ matching }: Context, items: readonly Item[]) {
  const read: (Item & Pick<Candidate, "traits">)[] = [];
  for await (const slice of pacedSlicesOf(items, READ_SLICE)) {
    const traits = await matching.reader.read(slice.map(({ profile }) => profile));
    read.push(...slice.flatMap((item, at) => (traits[at] ? { ...item, traits: traits[at] } : [])));
  }
  return read;
}

/** Uses stored traits where neither the profile nor the reader has changed, and reads and stores the rest. */
export async function candidatesOf(context: Context, people: StoredPerson[]): Promise<Candidate[]> {
  const { db, matching, log } = context;
  if (people.length === 0) return [];
  const stored = await findTraits(
    db,
    people.map(({ id }) => id),
  );
  const entries = people.map(({ id, facts }) => {
    const profile = profileOf(facts);
    return { id, profile, digest: digestOf(matching.reader.version + JSON.stringify(profile)) };
  });
  const stale = entries.filter(({ id, digest }) => stored.get(id)?.digest !== digest);
  const fresh = await withTraits(context, stale);
  if (fresh.length > 0) {
    const rows = fresh.map(({ id, digest, traits }) => ({ personId: id, digest, traits: packTraits(traits) }));
    for (const row of rows) stored.set(row.personId, row);
    // They can always be read again, so a full disk or a deletion meanwhile is no failure.
    await saveTraits(db, rows).catch((err) => log.warn({ err }, "Traits were not stored"));
  }
  return entries.flatMap(({ id, profile }) => {
    const row = stored.get(id);
    return row ? { id, profile, traits: unpackTraits(row.traits) } : [];
  });
}
