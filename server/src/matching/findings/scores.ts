import { exactFit, MIN_FIT, type Scores, STRONG_FIT } from "@networking/core";
import type { Ask } from "../goal/asks";
import type { Traits } from "../traits";
import type { Findings } from "./assess";
import { bounded, SHOWN_FROM, STRONG_FROM } from "./bounds";
import FITTED from "./fitted-weights.json" with { type: "json" };
import { type Signals, signalsOf } from "./signals";

/** How fast the fit nears 100 above a strong one. */
const STRONG_SLOPE = 0.5;

/** A title and an employer's name are all that is known, as after most imports. */
const isBare = ({ passages }: Traits): boolean =>
  passages.every(({ about, fields }) => about === "title" || (about === "company" && fields.length === 1));

/** Weights are fitted apart for each of these, since the same signal tells more where less else is known. */
export function weightSetFor(ask: Ask, traits: Traits): keyof typeof FITTED {
  const hasModel = ask.wording.vector !== undefined && traits.vectors.length > 0;
  if (isBare(traits)) return hasModel ? "bare" : "bareWithoutModel";
  return hasModel ? "full" : "fullWithoutModel";
}

export function logOdds(signals: Signals, weights: Record<keyof Signals, Record<string, number>>): number {
  let sum = 0;
  for (const group of ["asked", "helps", "hurts"] as const) {
    const values: Record<string, number> = signals[group];
    for (const name in values) sum += (values[name] ?? 0) * (weights[group][name] ?? 0);
  }
  return sum;
}

function fitFrom(odds: number): number {
  if (odds >= STRONG_FROM) return 100 - (100 - STRONG_FIT) * Math.exp(-STRONG_SLOPE * (odds - STRONG_FROM));
  return Math.max(0, STRONG_FIT - ((STRONG_FIT - MIN_FIT) * (STRONG_FROM - odds)) / (STRONG_FROM - SHOWN_FROM));
}

/** What each side shows by itself. A side that the ask leaves open follows those that it constrains. */
function sidesOf(ask: Ask, { role, pastRole, employer, background, stage }: Findings, { helps }: Signals): Scores {
  const topic = background.length > 0 ? Math.max(...background.map(({ value }) => value)) : undefined;
  const held = ask.roles.length > 0 ? role.value * role.rank : undefined;
  const open = held ?? employer?.value ?? topic ?? role.value;
  const career = Math.max(open, pastRole?.value ?? 0);
  return {
    role: open,
    experience: topic === undefined ? career : (topic + career) / 2,
    // A venture firm is half of what a fintech founder asks of a company, even with its sectors unknown.
    company:
      Math.max(employer?.value ?? topic ?? open, ask.sectorFocus > 0.8 ? helps.home / 2 : 0) *
      (stage ? (1 + stage.value) / 2 : 1),
  };
}

/** Moves the three sides together, keeping their order, until the spec's formula gives this fit. */
function spread(sides: Scores, fit: number): Scores {
  const own = exactFit(sides);
  const moved = (side: number) => (fit <= own ? (side * fit) / own : 1 - ((1 - side) * (100 - fit)) / (100 - own));
  const rounded = (side: number) => Math.round(1000 * moved(side)) / 1000 || 0;
  return { role: rounded(sides.role), experience: rounded(sides.experience), company: rounded(sides.company) };
}

export function scoresOf(ask: Ask, findings: Findings, traits: Traits): Scores {
  const signals = signalsOf(ask, findings, traits);
  const odds = logOdds(signals, FITTED[weightSetFor(ask, traits)]);
  return spread(sidesOf(ask, findings, signals), fitFrom(bounded(odds, ask, findings, signals)));
}
