import type { User } from "@networking/core";
import { Temporal } from "temporal-polyfill";
import { Refusal } from "../refusal";
import { HOUR } from "../time";

// Days are YYYY-MM-DD on the user's own calendar, so they compare as text.
type Routine = Pick<User, "timeZone" | "dailyTime">;

export function checkTimeZone(timeZone: string): string {
  try {
    return Temporal.Now.zonedDateTimeISO(timeZone).timeZoneId;
  } catch {
    throw new Refusal("invalid", "That time zone isn't known", "timeZone");
  }
}

export function localDay({ timeZone }: Pick<User, "timeZone">, at: Date): string {
  return Temporal.Instant.fromEpochMilliseconds(at.getTime()).toZonedDateTimeISO(timeZone).toPlainDate().toString();
}

/** A time that a clock change skips comes an hour later; one that it repeats counts the first time. */
function dailyInstant({ timeZone, dailyTime }: Routine, day: Temporal.PlainDate | string): Date {
  return new Date(Temporal.PlainDate.from(day).toZonedDateTime({ timeZone, plainTime: dailyTime }).epochMilliseconds);
}

/** The day whose daily time has come. Yesterday still counts for an hour, or a late 23:59 batch would be skipped. */
export function dueDay(user: Routine, now: Date): string | undefined {
  const days = [now, new Date(now.getTime() - HOUR)].map((at) => localDay(user, at));
  return days.find((day) => dailyInstant(user, day) <= now);
}

/** The daily time on the day after `doneThrough`. Missed days are not made up for. */
export function nextBatchTime(user: Routine, doneThrough: string, now: Date): string {
  const today = localDay(user, now);
  const day = doneThrough < today ? today : Temporal.PlainDate.from(doneThrough).add({ days: 1 });
  return dailyInstant(user, day).toISOString();
}

/** The last day that needs no scheduled batch. On the day a goal is saved, its batch waits for the feed to ask. */
export function doneThrough(user: Routine, goal: { createdAt: string; lastBatchDate?: string }): string {
  return goal.lastBatchDate ?? localDay(user, new Date(goal.createdAt));
}
