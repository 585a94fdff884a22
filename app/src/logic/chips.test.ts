import { expect, test } from "vitest";
import { chipsOf, withChip, withoutChip } from "./chips";
import { BLANK_GOAL } from "./with-edits";

const criteria = { ...BLANK_GOAL.criteria, roles: ["Investor"], stage: "Seed" };

test("a chip is never there twice, and a goal has one stage", () => {
  expect(withChip(criteria, { kind: "roles", text: " investor " }).criteria?.roles).toEqual(["investor"]);
  expect(withChip(criteria, { kind: "stage", text: "Series A" }).criteria?.stage).toBe("Series A");
  expect(chipsOf(withoutChip(criteria, { kind: "stage", text: "Seed" }))).toEqual([
    { kind: "roles", text: "Investor" },
  ]);
});

test("a blank, overlong or thirteenth chip is refused with the reason", () => {
  const full = { ...criteria, roles: Array.from({ length: 12 }, (_, n) => `Role ${n}`) };
  expect(withChip(criteria, { kind: "roles", text: " " }).error).toBe("Type a word or two");
  expect(withChip(criteria, { kind: "roles", text: "x".repeat(81) }).error).toBe("Use at most 80 characters");
  expect(withChip(full, { kind: "roles", text: "One more" }).error).toBe("Use at most 12 chips");
});
