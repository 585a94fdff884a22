import { expect, test } from "./fixtures";
import { INVESTOR } from "./people";

// Each case: a moment on the first day, then the next day's 08:00 in UTC.
const CASES = [
  {
    name: "a user in Pacific/Auckland gets batches by their own day, not the server's",
    timeZone: "Pacific/Auckland",
    now: "2027-03-01T20:00:00Z",
    firstDay: "2027-03-02",
    mornings: { "2027-03-03": "2027-03-02T19:00:00Z" },
  },
  {
    name: "08:00 in Europe/London stays 08:00 across a clock change, with one batch a day",
    timeZone: "Europe/London",
    now: "2027-03-26T12:00:00Z",
    firstDay: "2027-03-26",
    mornings: {
      "2027-03-27": "2027-03-27T08:00:00Z",
      "2027-03-28": "2027-03-28T07:00:00Z",
      "2027-03-29": "2027-03-29T07:00:00Z",
    },
  },
];

for (const { name, timeZone, now, firstDay, mornings } of CASES) {
  test(name, async ({ start }) => {
    const world = await start({ now });
    const { api, phone } = await world.signedIn({ timeZone, contacts: [INVESTOR] });
    // Listing goals makes no batch, so this shows what the scheduler has done.
    const lastBatchDate = async () => (await api.call("listGoals")).goals[0].lastBatchDate;
    await expect(phone.text("Today · 1 person")).toBeVisible();
    expect(await lastBatchDate()).toBe(firstDay);

    let dayBefore = firstDay;
    for (const [day, eightOClock] of Object.entries(mornings)) {
      await world.travelTo(new Date(Date.parse(eightOClock) - 60_000).toISOString());
      await phone.launch();
      await expect(phone.text(/^These are from .* daily at 08:00\.$/)).toBeVisible();
      expect(await lastBatchDate()).toBe(dayBefore);

      await world.travelTo(eightOClock);
      await expect.poll(lastBatchDate).toBe(day);
      await phone.launch();
      await expect(phone.text("Today · 1 person")).toBeVisible();
      dayBefore = day;
    }
  });
}
