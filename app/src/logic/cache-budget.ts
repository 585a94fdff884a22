// Android gives AsyncStorage about 6 MB in all and 2 MB an entry, and the queue must always find room.
export const MAX_ENTRY_CHARS = 250_000;
export const MAX_TOTAL_CHARS = 1_500_000;
export const MAX_ENTRIES = 400;

export interface Footprint {
  chars: number;
  savedAt: number;
  /** Goes last. */
  essential: boolean;
}

/** The keys to drop so that the rest fit, oldest first to go. */
export function overBudget(entries: Record<string, Footprint>): string[] {
  const keptFirst = Object.entries(entries).sort(
    ([, a], [, b]) => Number(b.essential) - Number(a.essential) || b.savedAt - a.savedAt,
  );
  let total = 0;
  return keptFirst.flatMap(([key, { chars }], index) => {
    total += chars;
    return total > MAX_TOTAL_CHARS || index >= MAX_ENTRIES ? key : [];
  });
}
