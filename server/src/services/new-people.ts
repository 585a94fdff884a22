import type { Criteria } from "@networking/core";
import type { Context } from "../context";
import type { Db } from "../db/connection";
import { editPeople } from "../db/roster";
import type { Candidate, Matching, Profile } from "../matching/types";
import { pacedSlicesOf } from "../pacing";
import { idFrom } from "../people/digest";
import { type Identity, linkBetween, refKey } from "../people/identity";
import { NO_FACTS } from "../people/person";
import { profileOf } from "../people/profile";
import { withIdentity } from "../providers/profile";
import type { ProviderProfile } from "../providers/types";
import { remembered } from "../remembered";
import { withTraits } from "./candidates";
import { loadContactIdentities } from "./network";

const SLICE = 100;
/** A new person's id is the user's half, then the profile's, so that it is stable and costs nothing to make. */
const HALF_AN_ID = 18;

interface Reading extends Omit<Candidate, "id"> {
  given: ProviderProfile;
  identity: Identity;
  idEnd: string;
  isSkimmed?: boolean;
}

const readingsOf = remembered((_: Matching) => new WeakMap<ProviderProfile, Reading>());
const givenAs = new WeakMap<Profile, ProviderProfile>();

const isFullyRead = ({ matching }: Context, given: ProviderProfile): boolean => {
  const reading = readingsOf(matching).get(given);
  return reading !== undefined && !reading.isSkimmed;
};

/** In a hurry, unread profiles are only skimmed: a batch must not wait for a large directory to be embedded. */
async function read(context: Context, profiles: readonly ProviderProfile[], isHurried = false): Promise<void> {
  const skim = isHurried ? context.matching.reader.skim : undefined;
  const readings = readingsOf(context.matching);
  const unread = profiles
    .filter((given) => (skim ? !readings.has(given) : !isFullyRead(context, given)))
    .map((given) => ({
      given,
      profile: profileOf({ ...NO_FACTS, provider: { ...given, checkedAt: "" } }),
      identity: withIdentity(given).identity,
      idEnd: idFrom(given.ref).slice(HALF_AN_ID),
    }));
  const skimmed = skim && unread.map((item) => ({ ...item, traits: skim(item.profile), isSkimmed: true }));
  for (const reading of skimmed ?? (await withTraits(context, unread))) {
    readings.set(reading.given, reading);
    givenAs.set(reading.profile, reading.given);
  }
}

/** Reads a slice of the directory ahead of the first search. False once all of it is read. */
export async function readAhead(context: Context): Promise<boolean> {
  const { directory = [] } = context.provider;
  const from = directory.findIndex((given) => !isFullyRead(context, given));
  if (from >= 0) await read(context, directory.slice(from, from + SLICE));
  return from >= 0;
}

/** People who may serve the criteria and are not the user's contacts. Undefined where there is no source of them. */
export async function findNewPeople(
  context: Context,
  userId: string,
  criteria: Criteria,
): Promise<Candidate[] | undefined> {
  const { provider, matching, log } = context;
  const found = await provider.search?.(criteria).catch((err: unknown) => {
    log.warn({ err }, "The search for new people failed");
    return provider.directory ?? [];
  });
  if (!found) return undefined;
  const contacts = await loadContactIdentities(context, userId);
  const isContact = (identity: Identity) =>
    contacts.holdersOf(identity.keys).some((contact) => linkBetween(contact.identity, identity));
  const idStart = idFrom(userId).slice(0, HALF_AN_ID);
  const candidates = new Map<string, Candidate>();
  for await (const slice of pacedSlicesOf(found, SLICE)) {
    await read(context, slice, found.length > SLICE);
    for (const { profile, traits, identity, idEnd } of slice.flatMap(
      (given) => readingsOf(matching).get(given) ?? [],
    )) {
      if (!isContact(identity)) candidates.set(idEnd, { id: idStart + idEnd, profile, traits });
    }
  }
  return [...candidates.values()];
}

/**
 * Stores a candidate from `findNewPeople`, so that a card can refer to them. Call it in the batch's `writeAs`.
 * False if they have become a contact meanwhile, and must not be shown as new.
 */
export async function keepNewPerson(tx: Db, userId: string, { id, profile }: Candidate, now: Date): Promise<boolean> {
  const given = givenAs.get(profile);
  if (!given) throw new Error("Only a candidate from findNewPeople can be kept");
  let isNew = false;
  await editPeople(tx, userId, { ids: [id], keys: [refKey(given.ref)], now }, (roster) => {
    isNew = ![...roster.loaded.values()].some(({ isContact }) => isContact);
    if (!isNew) return;
    const checkedAt = now.toISOString();
    const facts = { ...NO_FACTS, provider: { ...given, checkedAt } };
    const { notes } = roster.loaded.get(id) ?? {};
    roster.put({
      id,
      userId,
      isContact: false,
      facts,
      notes,
      enrichment: "enriched",
      enrichedAt: checkedAt,
      failures: 0,
    });
  });
  return isNew;
}
