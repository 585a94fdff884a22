import type { Reading } from "../traits";

/**
 * Makes a function that finds which of a job's readings comes closest to a list of wanted ids. An ask holds the same
 * list against thousands of people, so each id's closeness to a list is worked out once.
 */
export function closestReading(closeness: (held: string, wanted: string) => number) {
  const byList = new WeakMap<readonly string[], Map<string, number>>();
  return (readings: readonly Reading[], wanted: readonly string[]): { value: number; through?: string } => {
    const best = { value: 0, through: undefined as string | undefined };
    if (wanted.length === 0) return best;
    let known = byList.get(wanted);
    if (!known) {
      known = new Map();
      byList.set(wanted, known);
    }
    for (const [id, strength] of readings) {
      let near = known.get(id);
      if (near === undefined) {
        near = Math.max(...wanted.map((other) => closeness(id, other)));
        known.set(id, near);
      }
      if (strength * near > best.value) [best.value, best.through] = [strength * near, id];
    }
    return best;
  };
}
