import { expect, test } from "vitest";
import { searchOnHand, skippedLines } from "./contact-list";

const zoe = { fullName: "Zoë Brandt", currentRole: "Partner", companyName: "Northbeam" };
const ann = { fullName: "Ann Lee", currentRole: "Nurse" };

test("contacts on hand are found by any words, without accents", () => {
  expect(searchOnHand([zoe, ann], { q: "north ZOE" })).toEqual([zoe]);
  expect(searchOnHand([zoe, ann], { filter: "missing_details" })).toEqual([ann]);
});

test("what only the server can know is left unanswered", () => {
  expect(searchOnHand([zoe], { q: "ann" })).toBeUndefined();
  expect(searchOnHand([zoe], { filter: "changed_recently" })).toBeUndefined();
});

test("skipped rows are grouped by reason", () => {
  const skipped = [2, 3, 4, 5, 6, 7, 8]
    .map((row) => ({ row, reason: "Empty" }))
    .concat({ row: 9, reason: "Cut short" });
  expect(skippedLines({ skipped })).toEqual(["Rows 2, 3, 4, 5, 6 and 2 more: Empty", "Row 9: Cut short"]);
});
