import { expect, test } from "vitest";
import { dueDay, localDay, nextBatchTime } from "./calendar";

const london = (dailyTime: string) => ({ timeZone: "Europe/London", dailyTime });

test("the day is the user's, not the server's", () => {
  const at = new Date("2027-03-01T12:00:00Z");
  expect(localDay({ timeZone: "Pacific/Auckland" }, at)).toBe("2027-03-02");
  expect(localDay({ timeZone: "Pacific/Pago_Pago" }, at)).toBe("2027-03-01");
});

test.each([
  ["08:00 as clocks go forward", "08:00", "2027-03-27", "2027-03-28T07:00:00.000Z"],
  ["08:00 as clocks go back", "08:00", "2027-10-30", "2027-10-31T08:00:00.000Z"],
  ["a skipped time", "01:30", "2027-03-27", "2027-03-28T01:30:00.000Z"],
  ["a repeated time", "01:30", "2027-10-30", "2027-10-31T00:30:00.000Z"],
])("the next batch in London: %s", (_, dailyTime, today, expected) => {
  expect(nextBatchTime(london(dailyTime), today, new Date(`${today}T12:00:00Z`))).toBe(expected);
});

test("missed days are skipped", () => {
  const now = new Date("2027-01-20T06:00:00Z");
  expect(nextBatchTime(london("08:00"), "2027-01-10", now)).toBe("2027-01-20T08:00:00.000Z");
});

test.each([
  ["08:00", "2027-01-20T07:59:00Z", undefined],
  ["08:00", "2027-01-20T08:00:00Z", "2027-01-20"],
  ["23:59", "2027-01-21T00:02:00Z", "2027-01-20"],
  ["23:59", "2027-01-21T01:02:00Z", undefined],
])("with a daily time of %s, at %s the day due is %s", (dailyTime, now, expected) => {
  expect(dueDay(london(dailyTime), new Date(now))).toBe(expected);
});
