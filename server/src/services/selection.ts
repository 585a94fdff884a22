import { BATCH_SIZE, fitScoreOf, STRONG_FIT } from "@networking/core";
import type { Match } from "../matching/types";

const ENOUGH_STRONG_CONTACTS = 5;
const CONTESTED_PLACES = 5;

/** The day on which each person was last shown for the goal. */
export type LastShown = ReadonlyMap<string, string>;

const fitOf = (match: Match) => fitScoreOf(match.scores);
const isStrong = (match: Match) => fitOf(match) >= STRONG_FIT;
const byFit = <M extends Match>(matches: readonly M[]) => matches.toSorted((a, b) => fitOf(b) - fitOf(a));

/**
 * The order in which people get a place: strong fits before the rest; within each, those not yet shown, then those
 * shown longest ago. Among equals the goal's asks take turns, each best first. Ties keep the given order.
 */
export function queueForPlaces<M extends Match>(matches: readonly M[], lastShown: LastShown): M[] {
  const turnsTaken = new Map<string, number>();
  return byFit(matches)
    .map((match) => {
      const tier = `${isStrong(match) ? 0 : 1} ${lastShown.get(match.candidate.id) ?? ""}`;
      const line = `${tier} ${match.ask}`;
      const turn = turnsTaken.get(line) ?? 0;
      turnsTaken.set(line, turn + 1);
      return { match, tier, turn };
    })
    .sort((a, b) => (a.tier === b.tier ? a.turn - b.turn : a.tier < b.tier ? -1 : 1))
    .map(({ match }) => match);
}

export const needsNewPeople = (contacts: readonly Match[]): boolean =>
  contacts.filter(isStrong).length < ENOUGH_STRONG_CONTACTS;

/** One day's cards from people who may all be shown, each group listed by fit. */
export function fillPlaces<M extends Match>(contacts: readonly M[], newPeople: readonly M[], lastShown: LastShown) {
  const first = (count: number, matches: readonly M[]) => queueForPlaces(matches, lastShown).slice(0, count);
  const seated = first(BATCH_SIZE, contacts);
  // Strangers never push the user's own contacts below half of a batch.
  const openToNewPeople = needsNewPeople(contacts) ? Math.max(CONTESTED_PLACES, BATCH_SIZE - seated.length) : 0;
  const chosen = new Set(first(BATCH_SIZE, [...seated, ...first(openToNewPeople, newPeople)]));
  const list = (matches: readonly M[]) => byFit(matches.filter((match) => chosen.has(match)));
  return { contacts: list(contacts), newPeople: list(newPeople) };
}
