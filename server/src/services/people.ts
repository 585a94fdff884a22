import {
  type contactLinkSchema,
  MAX_PEOPLE,
  type notesPatchSchema,
  type PeopleQuery,
  type Person,
  type Progress,
} from "@networking/core";
import type { z } from "zod";
import type { Context } from "../context";
import type { Db } from "../db/connection";
import { queueLookups } from "../db/lookups";
import {
  countContacts,
  countProgress,
  findPeople,
  findPerson,
  listContacts,
  setNotes,
  walkContacts,
} from "../db/people";
import { editPeople } from "../db/roster";
import { type Owner, writeAs } from "../db/write-as";
import { withOwnFacts } from "../people/lookups";
import { wordsOf } from "../people/names";
import type { StoredPerson } from "../people/person";
import { displayNameOf } from "../people/profile";
import { withDeviceCard } from "../people/revisions";
import { detailOf, summaryOf } from "../people/view";
import { notFound, Refusal, tooManyPeople } from "../refusal";
import { DAY, instantAfter } from "../time";
import { pageOf, readCursor } from "./cursor";

const PAGE_SIZE = 100;
const MAX_SEARCH_WORDS = 8;
const RECENTLY = 30 * DAY;

/** Refuses another user's person, and one known only from a phone whose permission is revoked. */
export async function requirePerson(db: Db, userId: string, id: string): Promise<StoredPerson> {
  const person = await findPerson(db, userId, id);
  if (!person || !displayNameOf(person.facts)) throw notFound("person");
  return person;
}

export const getProgress = ({ db }: Context, userId: string): Promise<Progress> => countProgress(db, userId);

export async function listPeople({ db, now }: Context, userId: string, query: PeopleQuery) {
  const { limit = PAGE_SIZE, cursor, q = "", filter } = query;
  const words = wordsOf(q).slice(0, MAX_SEARCH_WORDS);
  if (q.trim() && words.length === 0) return { people: [], nextCursor: null };
  const changedSince = instantAfter(now(), -RECENTLY);
  const listed = await listContacts(db, userId, {
    limit: limit + 1,
    after: readCursor(cursor),
    words,
    filter,
    changedSince,
  });
  const { items, nextCursor } = pageOf(listed, limit, ({ sortKey, id }) => [sortKey, id]);
  const people = await findPeople(
    db,
    userId,
    items.map(({ id }) => id),
  );
  return { people: people.map(summaryOf), nextCursor };
}

/** Opening a contact who is still waiting for a first lookup puts them at the front. */
export async function openPerson({ db, wake }: Context, userId: string, id: string): Promise<Person> {
  const person = await requirePerson(db, userId, id);
  if (person.enrichment !== "none") return detailOf(person);
  await queueLookups(db, [person.id]);
  wake("enrichment");
  return detailOf({ ...person, enrichment: "pending" });
}

/** Without `personIds`, asks again about everyone with missing details. */
export async function enrichPeople(context: Context, owner: Owner, personIds?: string[]): Promise<Progress> {
  const { db, wake } = context;
  if (personIds) {
    const people = await findPeople(db, owner.id, personIds);
    if (people.length < personIds.length) throw notFound("person");
    await writeAs(db, owner, (tx) => queueLookups(tx, personIds));
  } else {
    let place = 0;
    for await (const ids of walkContacts(db, owner.id, { limit: PAGE_SIZE, filter: "missing_details" })) {
      await writeAs(db, owner, (tx) => queueLookups(tx, ids, place));
      place += ids.length;
    }
  }
  wake("enrichment");
  return getProgress(context, owner.id);
}

export function updateNotes({ db }: Context, owner: Owner, id: string, edit: z.infer<typeof notesPatchSchema>) {
  return writeAs(db, owner, async (tx) => {
    const person = await requirePerson(tx, owner.id, id);
    const { notes, baseNotes = person.notes ?? "" } = edit;
    if (![baseNotes, notes].includes(person.notes ?? "")) {
      throw new Refusal("edit_clash", "These notes were changed elsewhere since you started editing", "notes");
    }
    await setNotes(tx, person.id, notes);
    return detailOf({ ...person, notes: notes || undefined });
  });
}

/** Remembers the id of the contact that the phone has just made, so that its next sync adds nobody. */
export function addToContacts({ db, now }: Context, owner: Owner, id: string, link: z.infer<typeof contactLinkSchema>) {
  const { installationId, deviceContactId } = link;
  return writeAs(db, owner, async (tx) => {
    const person = await requirePerson(tx, owner.id, id);
    if (person.isContact) return detailOf(person);
    if ((await countContacts(tx, owner.id)) >= MAX_PEOPLE) throw tooManyPeople();
    const card = { fullName: displayNameOf(person.facts), emails: [], phones: [], urls: [] };
    const { facts } =
      installationId && deviceContactId
        ? withDeviceCard(person.facts, { ...card, installationId, deviceContactId }, () => true)
        : person;
    const contact = withOwnFacts(person, facts, now());
    await editPeople(tx, owner.id, { ids: [person.id], now: now() }, (roster) => roster.put(contact));
    return detailOf(contact);
  });
}
