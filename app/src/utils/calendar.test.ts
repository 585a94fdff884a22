import { afterEach, expect, test, vi } from "vitest";
import { dateLabel, dayOf, noonOf } from "./calendar";

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["Pacific/Auckland", "2027-03-02"],
  ["America/Los_Angeles", "2027-03-01"],
])("days are local days in %s", (zone, day) => {
  vi.stubEnv("TZ", zone);
  expect(dayOf(new Date("2027-03-01T20:00:00Z"))).toBe(day);
  expect(dayOf(noonOf("2027-03-14"))).toBe("2027-03-14");
});

test("a date in another form is shown as it came", () => {
  expect(["2019", "Spring 2020", "2019-13"].map(dateLabel)).toEqual(["2019", "Spring 2020", "2019-13"]);
});
