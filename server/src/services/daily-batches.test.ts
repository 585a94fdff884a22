import { expect, test } from "vitest";
import { hold, namesIn, userWithGoal } from "../../testing/scenario";
import { DAY, HOUR, MINUTE } from "../time";

async function start(scenario = {}) {
  const story = await userWithGoal({ contacts: { ann: 70 }, ...scenario });
  /** Runs the scheduler at an instant, and gives the days that then have a batch. */
  async function daysAt(instant: string) {
    story.server.clock.set(instant);
    await story.server.runJobs();
    return story.batchDates();
  }
  return { ...story, daysAt };
}

test("the first batch waits for the feed on the day of saving, and the scheduler takes over from the next", async () => {
  const { daysAt } = await start({ now: "2027-03-01T06:00:00Z" });
  expect(await daysAt("2027-03-01T09:00:00Z")).toEqual([]);
  expect(await daysAt("2027-03-02T07:59:00Z")).toEqual([]);
  expect(await daysAt("2027-03-02T08:00:00Z")).toEqual(["2027-03-02"]);
});

test("before the daily time the feed shows the last batch, and only a pull makes today's", async () => {
  const { server, feed, daysAt } = await start({ now: "2027-03-01T06:00:00Z" });
  const first = await feed();
  server.clock.advance(DAY);
  expect(await feed()).toEqual(first);
  expect(await feed("2027-03-03")).toEqual(first);
  expect((await feed("2027-03-02")).batchDate).toBe("2027-03-02");
  expect(await feed("2027-03-01")).toEqual(first);
  expect((await feed("2027-02-20")).recommendations).toEqual([]);
  expect(await daysAt("2027-03-02T08:00:00Z")).toEqual(["2027-03-01", "2027-03-02"]);
});

test("in Auckland the batch and its date follow the user's day", async () => {
  const { feed, daysAt } = await start({ timeZone: "Pacific/Auckland", now: "2027-03-01T12:00:00Z" });
  expect((await feed()).batchDate).toBe("2027-03-02");
  expect(await daysAt("2027-03-02T18:59:00Z")).toEqual(["2027-03-02"]);
  expect(await daysAt("2027-03-02T19:00:00Z")).toEqual(["2027-03-02", "2027-03-03"]);
});

test.each([
  ["forward", "2027-03-26", ["2027-03-27T08", "2027-03-28T07", "2027-03-29T07"]],
  ["back", "2027-10-29", ["2027-10-30T07", "2027-10-31T08", "2027-11-01T08"]],
])("as London's clocks go %s, each day has one batch at 08:00", async (_, day, expected) => {
  const { server, batchDates } = await start({ timeZone: "Europe/London", now: `${day}T12:00:00Z` });
  const madeAt = [];
  for (let hours = 0; hours < 72; hours++) {
    server.clock.advance(HOUR);
    await server.runJobs();
    if ((await batchDates()).length > madeAt.length) madeAt.push(server.context.now().toISOString().slice(0, 13));
  }
  expect(madeAt).toEqual(expected);
  expect(await batchDates()).toEqual(expected.map((hour) => hour.slice(0, 10)));
});

test("flying west over the date line gives no second batch for a day", async () => {
  const { user, feed, daysAt } = await start({ timeZone: "Pacific/Auckland", now: "2027-03-01T20:00:00Z" });
  const batch = await feed();
  await user.call("PATCH", "/me", { timeZone: "America/Los_Angeles" });
  expect(await feed("2027-03-01")).toEqual(batch);
  expect(await daysAt("2027-03-02T16:00:00Z")).toEqual(["2027-03-02"]);
  expect(await daysAt("2027-03-03T16:00:00Z")).toEqual(["2027-03-02", "2027-03-03"]);
});

test("a new daily time applies to the next batch, and repeats none", async () => {
  const { user, feed, daysAt } = await start();
  await feed();
  await user.call("PATCH", "/me", { dailyTime: "05:00" });
  expect(await daysAt("2027-03-02T05:00:00Z")).toHaveLength(2);
  await user.call("PATCH", "/me", { dailyTime: "18:00" });
  expect(await daysAt("2027-03-02T18:00:00Z")).toHaveLength(2);
  expect(await daysAt("2027-03-03T17:59:00Z")).toHaveLength(2);
  expect(await daysAt("2027-03-03T18:00:00Z")).toHaveLength(3);
});

test("days on which the server was down, or the goal archived, are not made up for", async () => {
  const { user, goal, daysAt } = await start();
  expect(await daysAt("2027-03-05T07:00:00Z")).toEqual([]);
  expect(await daysAt("2027-03-05T08:00:00Z")).toEqual(["2027-03-05"]);
  await user.call("PATCH", `/goals/${goal.id}`, { status: "archived" });
  expect(await daysAt("2027-03-06T09:00:00Z")).toEqual(["2027-03-05"]);
  await user.call("PATCH", `/goals/${goal.id}`, { status: "active" });
  expect(await daysAt("2027-03-07T09:00:00Z")).toEqual(["2027-03-05", "2027-03-07"]);
});

test("a day with no match is tried once, and the next day again", async () => {
  const { sync, daysAt } = await start({ contacts: { ann: 10 } });
  expect(await daysAt("2027-03-02T08:00:00Z")).toEqual([]);
  await sync({ bo: 70 });
  expect(await daysAt("2027-03-02T09:00:00Z")).toEqual([]);
  expect(await daysAt("2027-03-03T08:00:00Z")).toEqual(["2027-03-03"]);
});

test("a batch that fails is tried again a minute later", async () => {
  const { server, daysAt } = await start();
  const { scorer } = server.context.matching;
  const { score } = scorer;
  scorer.score = () => Promise.reject(new Error("down"));
  expect(await daysAt("2027-03-02T08:00:00Z")).toEqual([]);
  scorer.score = score;
  expect(await daysAt("2027-03-02T08:00:59Z")).toEqual([]);
  expect(await daysAt("2027-03-02T08:01:00Z")).toEqual(["2027-03-02"]);
});

test("a worker that hangs loses its lease, and adds nothing when it wakes", async () => {
  const { server, feed, daysAt, batchDates } = await start();
  const { scorer } = server.context.matching;
  const { score } = scorer;
  const scoring = hold(scorer, "score");
  const hung = daysAt("2027-03-02T08:00:00Z");
  await scoring.reached;
  scorer.score = score;
  await server.runJobs();
  expect(await batchDates()).toEqual([]);
  server.clock.advance(MINUTE);
  await server.runJobs();
  expect(await batchDates()).toEqual(["2027-03-02"]);
  scoring.release();
  expect(await hung).toEqual(["2027-03-02"]);
  expect(namesIn(await feed())).toEqual(["ann"]);
});
