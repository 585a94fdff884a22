import type { Reading } from "../traits";

/** Each id once, at its greatest strength, the surest first. */
export function strongest(readings: readonly Reading[]): Reading[] {
  const sorted = readings.filter(([, strength]) => strength > 0).sort((a, b) => b[1] - a[1]);
  return sorted
    .filter(([id], at) => sorted.findIndex(([other]) => other === id) === at)
    .map(([id, strength]) => [id, Math.round(strength * 100) / 100]);
}
