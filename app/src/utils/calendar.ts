const twoDigits = (value: number) => String(value).padStart(2, "0");

/** The day on the device's calendar, as YYYY-MM-DD. */
export const dayOf = (date: Date): string =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export const today = (): string => dayOf(new Date());

export const clockTimeOf = (date: Date): string => `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;

/** Noon keeps the day whatever the zone or a clock change does. */
export const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

export const todayAt = (clockTime: string): Date => new Date(`${today()}T${clockTime}:00`);

/** Writes out YYYY-MM-DD or YYYY-MM. Sources give other forms too, which are shown as they came. */
export function dateLabel(value: string): string {
  if (!/^\d{4}-\d{2}(-\d{2})?$/.test(value)) return value;
  const hasDay = value.length > "YYYY-MM".length;
  const date = noonOf(hasDay ? value : `${value}-01`);
  if (Number.isNaN(date.getTime())) return value;
  return date.toLocaleDateString(undefined, { day: hasDay ? "numeric" : undefined, month: "short", year: "numeric" });
}

export const instantLabel = (instant: string): string => dateLabel(dayOf(new Date(instant)));

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const deviceRegion = (): string | undefined =>
  /-([A-Z]{2})\b/.exec(Intl.DateTimeFormat().resolvedOptions().locale)?.[1];
