import { type contactSyncSchema, type ImportReport, MAX_PEOPLE, SYNC_PAGE_SIZE } from "@networking/core";
import type { z } from "zod";
import type { Context } from "../context";
import { setEventsHidden } from "../db/change-events";
import type { Db } from "../db/connection";
import { queueWaiting } from "../db/lookups";
import { findNetwork, patchNetwork } from "../db/networks";
import { countContacts, findPeople } from "../db/people";
import { idsHolding, someIdsHolding } from "../db/person-keys";
import { editPeople } from "../db/roster";
import { type Owner, writeAs } from "../db/write-as";
import { labelOf, tidyContact } from "../importers/contact";
import { readContactsFile } from "../importers/contacts-file";
import { pacedSlicesOf, pacer } from "../pacing";
import { installationKey } from "../people/keys";
import { withOwnFacts } from "../people/lookups";
import { placeOf, type Row } from "../people/placement";
import { withAccess } from "../people/revisions";
import { Roster } from "../people/roster";
import { Upload, type UploadContent } from "../people/upload";
import { dataDeleted, tooManyPeople } from "../refusal";

/** Small enough that other requests hardly wait for the database. */
const SLICE = 50;
const QUEUE_SLICE = 500;

const keysIn = (rows: Row[]) => rows.flatMap(({ keys }) => keys);

/** Near the limit, finds out how many rows are new before storing any. */
async function checkRoom(db: Db, userId: string, rows: Row[]): Promise<void> {
  let room = MAX_PEOPLE - (await countContacts(db, userId));
  if (rows.length <= room) return;
  for await (const slice of pacedSlicesOf(rows, SLICE)) {
    const roster = new Roster(await findPeople(db, userId, await idsHolding(db, userId, keysIn(slice))));
    const isKnown = (row: Row) =>
      Object.values(placeOf(row, roster.holdersOf(row.keys)))
        .flat()
        .some((one) => one.isContact);
    room -= slice.filter((row) => !isKnown(row)).length;
    if (room < 0 && !slice.every(isKnown)) throw tooManyPeople();
  }
}

async function startEnrichment({ db, wake }: Context, owner: Owner): Promise<void> {
  const pause = pacer();
  const queueFrom = (place: number) => writeAs(db, owner, (tx) => queueWaiting(tx, owner.id, place, QUEUE_SLICE));
  for (let place = 0; await queueFrom(place); place += QUEUE_SLICE) await pause();
  wake("enrichment");
}

/** Stores a slice at a time. If the server dies in between, sending the upload again completes it. */
async function store(context: Context, owner: Owner, content: UploadContent) {
  const { db, now } = context;
  const upload = new Upload(owner.id, content, now());
  const rows: Row[] = [];
  for await (const slice of pacedSlicesOf(content.contacts, SLICE)) {
    rows.push(...slice.map((contact) => upload.rowOf(contact)));
  }
  rows.sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order));
  await checkRoom(db, owner.id, rows);

  const storeAll = async (some: Row[], step: "offer" | "settle") => {
    for await (const slice of pacedSlicesOf(some, SLICE)) {
      await writeAs(db, owner, (tx) =>
        editPeople(tx, owner.id, { keys: keysIn(slice), now: now() }, (roster) => {
          for (const row of slice) upload[step](row, roster);
        }),
      );
    }
  };
  await storeAll(rows, "offer");
  await storeAll(upload.waitingRows(), "settle");
  await startEnrichment(context, owner);
  return upload.report();
}

/** Notes that the user has started an import, and gives the country that its numbers belong to. */
function beginImport({ db, now }: Context, owner: Owner, region?: string): Promise<string | undefined> {
  return writeAs(db, owner, async (tx) => {
    await patchNetwork(tx, owner.id, { importedAt: now().toISOString(), region });
    return (await findNetwork(tx, owner.id))?.region ?? undefined;
  });
}

export async function importContacts(
  context: Context,
  owner: Owner,
  file: Buffer,
  region?: string,
): Promise<ImportReport> {
  const known = (await findNetwork(context.db, owner.id))?.region ?? undefined;
  const { contacts, skipped } = await readContactsFile(file, region ?? known);
  await beginImport(context, owner);
  const fileId = Buffer.from(await crypto.subtle.digest("SHA-256", new Uint8Array(file))).toString("base64url", 0, 9);
  return { ...(await store(context, owner, { fileId, contacts })), skipped };
}

export async function syncContacts(context: Context, owner: Owner, page: z.output<typeof contactSyncSchema>) {
  const { installationId, background } = page;
  if (background && owner.dataEpoch > 0 && !(await findNetwork(context.db, owner.id))?.importedAt) throw dataDeleted();
  const region = await beginImport(context, owner, page.region);
  await setContactAccess(context, owner, installationId, true);
  const pagedAt = page.contacts.length === SYNC_PAGE_SIZE ? context.now().toISOString() : undefined;
  const cards = page.contacts.map(({ deviceContactId, jobTitle: title, ...rest }) => ({
    ...tidyContact({ ...rest, title }, region),
    installationId,
    deviceContactId,
    pagedAt,
  }));
  return store(context, owner, { contacts: cards.filter(labelOf) });
}

/** Hides what one phone has uploaded, or shows it again. With nothing to change, it costs one query. */
export async function setContactAccess(context: Context, owner: Owner, installationId: string, granted: boolean) {
  const { db, now } = context;
  const pause = pacer();
  const nextSlice = () => someIdsHolding(db, owner.id, installationKey({ installationId, hidden: granted }), SLICE);
  for (let ids = await nextSlice(); ids.length > 0; ids = await nextSlice()) {
    await writeAs(db, owner, async (tx) => {
      await editPeople(tx, owner.id, { ids, now: now() }, (roster) => {
        for (const person of roster.loaded.values()) {
          roster.put(withOwnFacts(person, withAccess(person.facts, installationId, granted), now()));
        }
      });
      await setEventsHidden(tx, ids, installationId, !granted);
    });
    if (granted) await startEnrichment(context, owner);
    await pause();
  }
}
