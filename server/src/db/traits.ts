import type { Db } from "./connection";
import type { PeopleTables } from "./tables/people";

type TraitsRow = PeopleTables["personTraits"];

export async function findTraits(db: Db, personIds: string[]): Promise<Map<string, TraitsRow>> {
  const rows = await db.selectFrom("personTraits").selectAll().where("personId", "in", personIds).execute();
  return new Map(rows.map((row) => [row.personId, row]));
}

/** Fails if one of the people has been deleted. */
export async function saveTraits(db: Db, rows: TraitsRow[]): Promise<void> {
  await db
    .insertInto("personTraits")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("personId").doUpdateSet((eb) => ({
        digest: eb.ref("excluded.digest"),
        traits: eb.ref("excluded.traits"),
      })),
    )
    .execute();
}
