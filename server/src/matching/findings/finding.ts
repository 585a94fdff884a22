import type { Passage } from "../traits";

/** One criterion held against one person. */
export interface Finding {
  /** The chip. */
  criterion: string;
  /** From 0, unmet, to 1, met. */
  value: number;
  /** The profile says nothing either way, and `value` is a neutral guess. */
  isUnknown?: boolean;
  /** Where the profile shows it. */
  passage?: Passage;
  /** The occupation or industry through which it is met. */
  through?: string;
}

/** From here up a criterion counts as met, and below `PARTLY_MET` as unmet. */
export const MET = 0.7;
export const PARTLY_MET = 0.4;
/** From this strength up, a reading of a title or an employer is taken as fact. */
export const SURE = 0.75;

/** 0 up to `from`, 1 from `to`, and a straight line between. */
export const ramp = (value: number, from: number, to: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));
export const between = (floor: number, share: number): number => floor + (1 - floor) * share;
/** Two independent signs, taken together. */
export const either = (one: number, other: number): number => one + other - one * other;

export function bestOf<Item, Found extends { value: number }>(
  items: readonly Item[],
  find: (item: Item) => Found | undefined,
): Found | undefined {
  let best: Found | undefined;
  for (const item of items) {
    const found = find(item);
    if (found && (!best || found.value > best.value)) best = found;
  }
  return best;
}
