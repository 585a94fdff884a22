import { emptyCauseSchema } from "@networking/core";
import { expect, test } from "vitest";
import { dailyCards, emptyFeedOf, lacksToday, savedCards } from "./feed-view";

const card = (id, status = "new") => ({ id, status });
const mark = (id, status) => ({ call: "updateRecommendation", id, body: { status } });

test("every cause of an empty feed has its own words and something to do", () => {
  const causes = emptyCauseSchema.options.filter((cause) => cause !== "enriching");
  const states = causes.map((emptyCause) => emptyFeedOf({ emptyCause }));
  expect(new Set(states.map(({ body }) => body)).size).toBe(causes.length);
  expect(states.every(({ remedy }) => remedy)).toBe(true);
  expect(emptyFeedOf({ emptyCause: "few_known_roles" })?.remedy).toBe("importFile");
});

test("a waiting dismissal hides a card, and its undo brings it back", () => {
  expect(dailyCards([card("a")], [mark("a", "dismissed")])).toEqual([]);
  expect(dailyCards([card("a")], [mark("a", "dismissed"), mark("a", "new")])).toEqual([card("a")]);
});

test("the Saved view follows waiting edits, and shows no card twice", () => {
  const saved = [card("old", "saved"), card("both", "saved"), card("unsaved", "saved")];
  const daily = [card("both", "saved"), card("fresh"), card("plain")];
  const shown = savedCards(saved, daily, [mark("fresh", "saved"), mark("unsaved", "new")]);
  expect(shown.map(({ id }) => id)).toEqual(["old", "both", "fresh"]);
});

test("only a feed without today's batch lacks it, even after flying west", () => {
  expect(lacksToday({ batchDate: "2027-03-01" }, "2027-03-02")).toBe(true);
  expect(lacksToday({ batchDate: "2027-03-02", emptyCause: "no_match" }, "2027-03-02")).toBe(true);
  expect(lacksToday({ batchDate: "2027-03-02" }, "2027-03-02")).toBe(false);
  expect(lacksToday({ batchDate: "2027-03-03" }, "2027-03-02")).toBe(false);
});
