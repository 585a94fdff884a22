import type { Db } from "../db/connection";
import { findPeople } from "../db/people";
import type { Profile } from "../matching/types";
import type { Facts, StoredPerson } from "../people/person";
import { cardsOf, displayNameOf, profileOf } from "../people/profile";

/** A card or a brief: stored text, with those of its person's facts that a phone's contacts gave. */
interface Writing {
  personId: string;
  deviceFacts: string[];
}

export function deviceFactsIn({ currentRole, company, sources }: Profile): string[] {
  return [sources.currentRole === "device" && currentRole, sources.company === "device" && company?.name].filter(
    (fact) => typeof fact === "string",
  );
}

function mayShow({ deviceFacts }: Writing, facts: Facts): boolean {
  const name = displayNameOf(facts);
  if (!name) return false;
  if (![...facts.device, facts.employer].some((source) => source?.hidden)) return true;
  const stillShown = [name, profileOf(facts).company?.name, ...cardsOf(facts).flatMap((c) => [c.title, c.company])];
  return deviceFacts.every((fact) => stillShown.includes(fact));
}

/** Pairs each text with its person, leaving out those that would give away what a revoked permission hides. */
export async function withoutRevoked<W extends Writing>(db: Db, userId: string, writings: W[]) {
  const people = await findPeople(db, userId, [...new Set(writings.map(({ personId }) => personId))]);
  const byId = new Map(people.map((person) => [person.id, person]));
  return writings.flatMap((writing): [W, StoredPerson][] => {
    const person = byId.get(writing.personId);
    return person && mayShow(writing, person.facts) ? [[writing, person]] : [];
  });
}
