import { type ChangeEvent, hasCriteria } from "@networking/core";
import type { Context } from "../context";
import { listEvents, type StoredEvent, saveRelevance, setEventRead } from "../db/change-events";
import { listGoals, type StoredGoal } from "../db/goals";
import { findPeople } from "../db/people";
import { type Owner, writeAs } from "../db/write-as";
import type { Candidate, Profile } from "../matching/types";
import { digestOf } from "../people/digest";
import { displayNameOf, profileOf } from "../people/profile";
import { stillHolds, whyLine } from "../people/why";
import { notFound } from "../refusal";
import { withTraits } from "./candidates";
import { pageOf, readCursor } from "./cursor";
import { explain } from "./explaining";

const PAGE_SIZE = 30;

interface Entry {
  event: StoredEvent;
  personName: string;
  /** As the source of the change sees the person. */
  profile: Profile;
}

/** Grounded reasons by candidate, for those who would reach the goal's feed. */
async function reasonsFor(context: Context, goal: StoredGoal, candidates: Candidate[]) {
  const isAskable = hasCriteria(goal.criteria) && candidates.length > 0;
  const matches = isAskable ? await context.matching.scorer.score(goal, candidates) : [];
  return new Map((await explain(context, goal, matches)).map(({ candidate, reasons }) => [candidate.id, reasons]));
}

/** Brings `relevance` up to date with the active goals and the profiles, and stores it for the next time. */
async function refreshRelevance(context: Context, owner: Owner, entries: Entry[]): Promise<void> {
  const goals = await listGoals(context.db, owner.id, "active");
  const asked = [
    context.matching.reader.version,
    goals.map(({ id, title, description, criteria }) => [id, title, description, criteria]),
  ];
  const stale = entries
    .map((entry) => ({ ...entry, id: entry.event.id, digest: digestOf(JSON.stringify([asked, entry.profile])) }))
    .filter(({ event, digest }) => event.relevanceOf !== digest);
  if (stale.length === 0) return;
  // Cleared first, so that a failure below leaves no line about a goal that is gone.
  for (const { event } of stale) event.relevance = [];

  const current = goals.length > 0 ? stale.filter(({ event, profile }) => stillHolds(event, profile)) : [];
  const candidates = (await withTraits(context, current)).map(({ id, profile, traits }) => ({ id, profile, traits }));
  const verdicts = await Promise.all(goals.map((goal) => reasonsFor(context, goal, candidates)));
  for (const { event, digest } of stale) {
    const relevance = goals.flatMap(({ id: goalId, title }, at) => {
      const why = whyLine(event.type, title, verdicts[at]?.get(event.id) ?? []);
      return why ? { goalId, why } : [];
    });
    Object.assign(event, { relevance, relevanceOf: digest });
  }
  await writeAs(context.db, owner, (tx) =>
    saveRelevance(
      tx,
      stale.map(({ event }) => event),
    ),
  );
}

export async function listUpdates(context: Context, owner: Owner, cursor?: string) {
  const { db, log } = context;
  const listed = await listEvents(db, owner.id, PAGE_SIZE + 1, readCursor(cursor));
  const { items, nextCursor } = pageOf(listed, PAGE_SIZE, ({ detectedAt, id }) => [detectedAt, id]);
  const people = await findPeople(
    db,
    owner.id,
    items.map(({ personId }) => personId),
  );
  const entries = items.flatMap((event): Entry[] => {
    const facts = people.find(({ id }) => id === event.personId)?.facts;
    const personName = facts && displayNameOf(facts);
    return personName ? [{ event, personName, profile: profileOf(facts, event.source) }] : [];
  });
  // The changes are worth showing even while their why lines can't be written.
  await refreshRelevance(context, owner, entries).catch((err) => log.warn({ err }, "Why lines were not updated"));

  const updates = entries.map(({ event, personName }): ChangeEvent => ({ ...event, personName }));
  return { updates, nextCursor };
}

export async function markUpdate({ db }: Context, userId: string, id: string, read: boolean): Promise<void> {
  if (!(await setEventRead(db, userId, id, read))) throw notFound("update");
}
