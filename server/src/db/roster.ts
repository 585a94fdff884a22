import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { slicesOf } from "../pacing";
import { employeeKey, employerKey, employersNamedBy, fullIdentityOf, keysOf } from "../people/keys";
import type { StoredPerson } from "../people/person";
import { displayNameOf, profileOf } from "../people/profile";
import { Roster } from "../people/roster";
import { listingOf } from "../people/view";
import { insertEvents } from "./change-events";
import type { Db } from "./connection";
import { queueEmployees } from "./lookups";
import { patchNetwork } from "./networks";
import { findPeople } from "./people";
import { addKeys, type HeldKey, idsHolding, removeKeys } from "./person-keys";
import { toFlag, toJson } from "./tables/columns";
import type { PersonRow } from "./tables/people";

const PEOPLE_A_STATEMENT = 500;

function toRow(person: StoredPerson): PersonRow {
  const { isContact, facts, notes = null, enrichedAt = null, nextLookupAt = null, lease = null } = person;
  const isListed = toFlag(isContact && displayNameOf(facts) !== undefined);
  const columns = { isContact: toFlag(isContact), facts: toJson(facts), notes, enrichedAt, nextLookupAt, lease };
  return { ...person, ...columns, isListed, ...listingOf(facts) };
}

async function upsertPeople(tx: Db, people: StoredPerson[]): Promise<void> {
  for (const rows of slicesOf(people.map(toRow), PEOPLE_A_STATEMENT)) {
    const columns = (Object.keys(rows[0] ?? {}) as (keyof PersonRow)[]).filter(
      (name) => !["id", "userId"].includes(name),
    );
    await tx
      .insertInto("people")
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet((eb) => Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]))),
      )
      .execute();
  }
}

async function mergeRows(tx: Db, keptId: string, goneId: string): Promise<void> {
  // Where both had a card in one batch, one that the user has not acted on can go.
  for (const [personId, otherId] of [
    [goneId, keptId],
    [keptId, goneId],
  ] as const) {
    const others = tx.selectFrom("recommendations").select(["goalId", "batchDate"]).where("personId", "=", otherId);
    await tx
      .deleteFrom("recommendations")
      .where("personId", "=", personId)
      .where("status", "=", "new")
      .where(sql<boolean>`("goalId", "batchDate") in ${others}`)
      .execute();
  }
  for (const table of ["recommendations", "briefs", "outreach", "changeEvents"] as const) {
    await tx.updateTable(table).set({ personId: keptId }).where("personId", "=", goneId).execute();
  }
  await tx.deleteFrom("people").where("id", "=", goneId).execute();
}

async function reindex(tx: Db, userId: string, edited: StoredPerson[], roster: Roster): Promise<void> {
  const added: HeldKey[] = [];
  const newlyNamed: string[] = [];
  for (const { id, facts } of edited) {
    const before = roster.loaded.get(id)?.facts;
    if (before === facts) continue;
    const [had, has] = [before ? keysOf(before) : new Set<string>(), keysOf(facts)];
    const lost = [...had].filter((key) => !has.has(key));
    if (lost.length > 0) await removeKeys(tx, id, lost);
    for (const key of has) if (!had.has(key)) added.push({ key, personId: id });
    for (const { domain } of employersNamedBy(facts)) if (!had.has(employerKey(domain))) newlyNamed.push(domain);
  }
  await addKeys(tx, userId, added);
  await queueEmployees(tx, userId, newlyNamed.map(employeeKey));
}

/** What a network in memory holds of a person. A refresh that finds nothing new leaves it as it is. */
function placeInNetwork({ isContact, facts }: Partial<StoredPerson> = {}): string {
  return isContact && facts
    ? JSON.stringify([!displayNameOf(facts), profileOf(facts), ...fullIdentityOf(facts).keys])
    : "";
}

/** Loads the people with these ids or keys, lets `edit` change them or add others, and saves the difference. */
export async function editPeople(
  tx: Db,
  userId: string,
  { ids = [], keys = [], now }: { ids?: string[]; keys?: string[]; now: Date },
  edit: (roster: Roster) => void | Promise<void>,
): Promise<Roster> {
  const wanted = new Set([...ids, ...(await idsHolding(tx, userId, keys))]);
  const roster = new Roster(await findPeople(tx, userId, [...wanted], true));
  await edit(roster);
  const edited = [...roster.current.values()].filter(
    (person) => JSON.stringify(person) !== JSON.stringify(roster.loaded.get(person.id)),
  );
  await upsertPeople(tx, edited);
  for (const { keptId, goneId } of roster.merges) await mergeRows(tx, keptId, goneId);
  await reindex(tx, userId, edited, roster);
  await insertEvents(tx, userId, roster.changes, now.toISOString());
  const isOutdated =
    roster.merges.length > 0 || edited.some((one) => placeInNetwork(one) !== placeInNetwork(roster.loaded.get(one.id)));
  if (isOutdated) await patchNetwork(tx, userId, { version: randomUUID() });
  return roster;
}
