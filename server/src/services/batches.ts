import { randomUUID } from "node:crypto";
import { type EmptyCause, hasCriteria, type User } from "@networking/core";
import type { Context } from "../context";
import type { Db } from "../db/connection";
import { findGoal, type StoredGoal, setBatchTimes } from "../db/goals";
import { findPeople } from "../db/people";
import { insertBatch, listShowings, type StoredCard } from "../db/recommendations";
import { findUser } from "../db/users";
import { writeAs } from "../db/write-as";
import type { Candidate, ExplainedMatch, Match } from "../matching/types";
import { DAY, instantAfter } from "../time";
import { nextBatchTime } from "./calendar";
import { deviceFactsIn } from "./device-facts";
import { explainShortlist } from "./explaining";
import { loadNetwork } from "./network";
import { findNewPeople, keepNewPerson } from "./new-people";
import { getProgress } from "./people";
import { fillPlaces, needsNewPeople } from "./selection";

const HIDDEN_AFTER_CONTACT = 30 * DAY;

interface Shortlists {
  contacts: ExplainedMatch[];
  newPeople: ExplainedMatch[];
}

/** Once a day has its batch, neither it nor an earlier day gets another, wherever the user travels. */
export const lacksBatch = (goal: StoredGoal, day: string): boolean =>
  goal.status === "active" && (goal.lastBatchDate ?? "") < day;

/** Call under the user's lock, where their daily time is read afresh: it may have changed during the batch. */
export async function scheduleAfter(tx: Db, goal: StoredGoal, day: string, now: Date): Promise<void> {
  const user = await findUser(tx, { id: goal.userId });
  if (user) await setBatchTimes(tx, goal.id, { nextBatchAt: nextBatchTime(user, day, now) });
}

async function loadHistory(db: Db, goalId: string, now: Date) {
  const showings = await listShowings(db, goalId);
  const contactedBy = instantAfter(now, -HIDDEN_AFTER_CONTACT);
  const excluded = new Set(
    showings
      .filter(({ status, statusSince }) => (status === "contacted" ? statusSince > contactedBy : status !== "new"))
      .map(({ personId }) => personId),
  );
  return {
    lastShown: new Map(showings.map(({ personId, batchDate }) => [personId, batchDate])),
    isEligible: ({ candidate }: Match) => !excluded.has(candidate.id),
  };
}

function whyNobody(network: readonly Candidate[], lacksSource: boolean): EmptyCause {
  if (network.length === 0) return "no_contacts";
  if (network.filter(({ profile }) => profile.currentRole).length < network.length / 2) return "few_known_roles";
  return lacksSource ? "no_new_people_source" : "no_match";
}

async function drawShortlists(context: Context, user: User, goal: StoredGoal): Promise<Shortlists | EmptyCause> {
  const { lastShown, isEligible } = await loadHistory(context.db, goal.id, context.now());
  const query = { description: goal.description, criteria: goal.criteria };
  const score = async (candidates: readonly Candidate[]) =>
    (await context.matching.scorer.score(query, candidates)).filter(isEligible);
  const shortlist = (matches: Match[]) => explainShortlist(context, query, matches, lastShown);
  /** Undefined where they are wanted, but there is no source of them. */
  async function newPeopleBeside(contacts: Match[]): Promise<ExplainedMatch[] | undefined> {
    if (!user.includeNewPeople || !goal.includeNewPeople || !needsNewPeople(contacts)) return [];
    const strangers = await findNewPeople(context, user.id, goal.criteria);
    return strangers && shortlist(await score(strangers));
  }

  const network = await loadNetwork(context, user.id);
  const matches = await score(network);
  // Side by side, to wait for a language model once. Explaining can still leave too few strong contacts.
  const [contacts, foreseen] = await Promise.all([shortlist(matches), newPeopleBeside(matches)]);
  const newPeople = needsNewPeople(matches) ? foreseen : await newPeopleBeside(contacts);
  if (contacts.length === 0 && !newPeople?.length) return whyNobody(network, !newPeople);
  return { contacts, newPeople: newPeople ?? [] };
}

/** Scoring held no lock, so people may have been dismissed, merged or imported since. */
async function chooseCards(tx: Db, goal: StoredGoal, shortlists: Shortlists, now: Date): Promise<ExplainedMatch[]> {
  const { lastShown, isEligible } = await loadHistory(tx, goal.id, now);
  const stored = await findPeople(
    tx,
    goal.userId,
    shortlists.contacts.map(({ candidate }) => candidate.id),
  );
  const { contacts: chosen, newPeople } = fillPlaces(
    shortlists.contacts.filter((match) => isEligible(match) && stored.some(({ id }) => id === match.candidate.id)),
    shortlists.newPeople.filter(isEligible),
    lastShown,
  );
  for (const match of newPeople) {
    if (await keepNewPerson(tx, goal.userId, match.candidate, now)) chosen.push(match);
  }
  return chosen;
}

function toCard(goalId: string, batchDate: string, { candidate, scores, reasons, gaps }: ExplainedMatch): StoredCard {
  const about = { personId: candidate.id, deviceFacts: deviceFactsIn(candidate.profile) };
  return { id: randomUUID(), goalId, batchDate, status: "new", scores, reasons, gaps, ...about };
}

/** Makes the goal's batch for a day, unless a racing request does. An empty one is not stored: its cause is given. */
export async function makeBatch(context: Context, user: User, goal: StoredGoal, day: string) {
  const { db, now } = context;
  const { total, settled } = await getProgress(context, user.id);
  if (settled < total) return "enriching";
  const shortlists = hasCriteria(goal.criteria) ? await drawShortlists(context, user, goal) : "no_criteria";
  if (typeof shortlists === "string") return shortlists;

  return writeAs(db, user, async (tx): Promise<EmptyCause | undefined> => {
    const current = await findGoal(tx, user.id, goal.id);
    if (!current || !lacksBatch(current, day)) return undefined;
    const cards = (await chooseCards(tx, goal, shortlists, now())).map((match) => toCard(goal.id, day, match));
    if (cards.length === 0) return "no_match";
    await insertBatch(tx, user.id, cards, now().toISOString());
    await setBatchTimes(tx, goal.id, { lastBatchDate: day });
    await scheduleAfter(tx, goal, day, now());
    return undefined;
  });
}
