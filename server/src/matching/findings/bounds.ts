import type { Ask } from "../goal/asks";
import type { Findings } from "./assess";
import { MET, PARTLY_MET } from "./finding";
import type { Signals } from "./signals";

/** The log-odds of being a clear fit at which a card is worth showing, and at which it is worth acting on. */
export const SHOWN_FROM = -4;
export const STRONG_FROM = 0.5;
const PLAINLY_MET = 0.88;
const RANK_SUITS = 0.85;
/** Up to this many words, the parser is sure enough of a goal for its chips alone to settle a case. */
const PLAIN_ASK_WORDS = 6;
const LITTLE_DOUBT = 0.1;
const NOTHING_OF_ROLE = 0.2;

/** Bounds that keep the order of those they move, so that they make no ties. */
const atLeast = (odds: number, floor: number): number => Math.max(odds, floor + 0.2 / (1 + Math.exp(floor - odds)));
const below = (odds: number, ceiling: number): number =>
  Math.min(odds, ceiling - 0.1 - 0.4 / (1 + Math.exp(odds - ceiling - 1)));

/** The profile plainly says something other than what a criterion asks. */
function isContradicted({ role, place }: Findings, { asked, helps, hurts }: Signals): boolean {
  const isOtherTrade =
    helps.kinship < PARTLY_MET && helps.pastRole < PARTLY_MET && (hurts.otherWork > 0 || hurts.runsOtherFirm > 0);
  const isFarAway = place !== undefined && !place.isUnknown && place.value < 0.2;
  return (
    (asked.trade > 0 && isOtherTrade && role.value < MET) ||
    (asked.part > 0 && role.value < 0.5) ||
    hurts.otherIndustry > 0 ||
    hurts.stillInRole >= MET ||
    role.rank < 0.5 ||
    isFarAway
  );
}

/** Plain cases, which no fitted weight may overrule. */
export function bounded(odds: number, ask: Ask, findings: Findings, signals: Signals): number {
  const { helps, hurts } = signals;
  const { role, employer, place, stage } = findings;
  const asked = [ask.roles.length > 0 ? role : undefined, employer, place, stage].filter(
    (finding) => finding !== undefined,
  );
  const isShort = ask.wording.stems.length <= PLAIN_ASK_WORDS;
  // A nurse earns nothing for her hospital when the ask is hospital CIOs.
  const hasNothingOfRole =
    hurts.otherWork + hurts.runsOtherFirm > 0 && role.value < NOTHING_OF_ROLE && helps.pastRole < PARTLY_MET;
  const isSureOfAsk =
    isShort || (ask.kind.id === "hire" && ask.doubt <= LITTLE_DOUBT && ask.wording.stems.length <= 2 * PLAIN_ASK_WORDS);
  if (isSureOfAsk && hasNothingOfRole) return below(odds, SHOWN_FROM - 0.5);
  if (isContradicted(findings, signals)) return below(odds, STRONG_FROM);

  const meetsAll =
    asked.length > 0 &&
    asked.every(({ value, isUnknown }) => value >= PLAINLY_MET && !isUnknown) &&
    role.rank >= RANK_SUITS;
  if (meetsAll && isShort && ask.background.length === 0 && (!role.role?.plays || role.isNamed))
    return atLeast(odds, STRONG_FROM);
  const missesNothing = asked.every(
    ({ value, isUnknown }) => isUnknown || value >= PARTLY_MET || ask.sectorFocus === 1,
  );
  return helps.kinship >= PLAINLY_MET && missesNothing ? atLeast(odds, SHOWN_FROM) : odds;
}
