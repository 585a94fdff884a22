import { expect, test } from "vitest";
import { MAX_ENTRIES, MAX_TOTAL_CHARS, overBudget } from "./cache-budget";

test("the oldest entry goes first, and an essential one last", () => {
  const entry = (savedAt, essential = false) => ({ chars: MAX_TOTAL_CHARS / 2, savedAt, essential });
  expect(overBudget({ feed: entry(1, true), older: entry(2), newer: entry(3) })).toEqual(["older"]);
});

test("many small entries are bounded too", () => {
  const entries = Array.from({ length: MAX_ENTRIES + 1 }, (_, savedAt) => ({ chars: 1, savedAt, essential: false }));
  expect(overBudget({ ...entries })).toEqual(["0"]);
});
