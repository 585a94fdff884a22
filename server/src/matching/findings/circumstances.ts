import type { Ask } from "../goal/asks";
import { kilometresBetween, type Place } from "../knowledge/places";
import { distanceBetween, type Span, usualStages } from "../knowledge/stages";
import type { Traits } from "../traits";
import { bestOf, type Finding, ramp } from "./finding";

const NEUTRAL = 0.6;
const SAME_STATE = 0.4;
const SAME_COUNTRY = 0.15;
/** Where the profile names only the country or state that the wanted place lies in. */
const MAY_BE_THERE = 0.6;
const COMMUTE_KM = 90;

export function liesIn(place: Place, wanted: Place): number {
  if (place.country !== wanted.country) return 0;
  if (!wanted.state) return 1;
  if (!place.state) return MAY_BE_THERE;
  const sameState = place.state === wanted.state;
  if (!wanted.circle) return sameState ? 1 : SAME_COUNTRY;
  if (!place.circle) return sameState ? MAY_BE_THERE : SAME_COUNTRY;
  const near =
    1 - ramp(kilometresBetween(place.circle, wanted.circle), wanted.circle.km, wanted.circle.km + COMMUTE_KM);
  // England and the like are too large for a shared state to mean much.
  return Math.max(near, sameState && place.country !== "GB" ? SAME_STATE : SAME_COUNTRY);
}

/** Someone who lives elsewhere but works on the place ("investing across Kenya") nearly meets it. */
export function findPlace(ask: Ask, { place, passages }: Traits): Finding | undefined {
  return bestOf(ask.regions, ({ label: criterion, places, stems }): Finding => {
    const value = place ? places.reduce((most, wanted) => Math.max(most, liesIn(place, wanted)), 0) : 0;
    const passage = value < 0.9 ? passages.find((one) => one.about !== "past" && one.stems.includes(stems)) : undefined;
    if (passage) return { criterion, value: 0.9, passage };
    return place && places.length > 0 ? { criterion, value } : { criterion, value: NEUTRAL, isUnknown: true };
  });
}

const nearness = (held: Span, wanted: Span): number => Math.max(0, 1 - 0.6 * distanceBetween(held, wanted));

/** For someone raising money the stage is the one that the person invests at; otherwise it is their employer's. */
export function findStage({ stage, kind }: Ask, traits: Traits): Finding | undefined {
  if (!stage) return undefined;
  const { label: criterion, stages, headCount } = stage;
  const unknown = { criterion, value: NEUTRAL, isUnknown: true };
  if (headCount) {
    const held = traits.headCount;
    if (!held) return unknown;
    const overlap = Math.min(held[1], headCount[1]) - Math.max(held[0], headCount[0]);
    return { criterion, value: overlap > 0 ? 1 : overlap > -2 ? 0.5 : 0 };
  }
  if (!stages) return undefined;
  const stated = bestOf(traits.passages, (passage) =>
    passage.stages && (passage.about !== "past" || kind.id !== "raise")
      ? { criterion, value: nearness(passage.stages, stages), passage }
      : undefined,
  );
  if (kind.id !== "raise") {
    const own = traits.fundingStage && { criterion, value: nearness(traits.fundingStage, stages) };
    return bestOf([own, kind.id === "hire" || !own ? stated : undefined], (found) => found) ?? unknown;
  }
  const [through = ""] = traits.current.occupations.find(([id]) => usualStages.has(id)) ?? [];
  const usual = usualStages.get(through);
  return stated ?? (usual ? { criterion, value: 0.85 * nearness(usual, stages), through } : unknown);
}
