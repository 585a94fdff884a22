export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The stored form of an instant, whose text order is its time order. */
export const instantAfter = (from: Date, ms: number): string => new Date(from.getTime() + ms).toISOString();
