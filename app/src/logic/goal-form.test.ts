import { expect, test } from "vitest";
import { goalEdit } from "./goal-form";
import { BLANK_GOAL, goalsWithEdits } from "./with-edits";

const id = "3f0e5b0a-6d0c-4f5e-9a53-0d6b1b7a9c11";
const saved = { ...BLANK_GOAL, id, todayCount: 0, title: "Seed", description: "Raising a seed round" };

test("a description is measured after trimming", () => {
  expect(goalEdit(id, undefined, { description: "  Money      " }).errors).toHaveProperty("description");
  expect(goalEdit(id, undefined, { description: ` ${"x".repeat(500)} ` }).errors).toBeUndefined();
  expect(goalEdit(id, saved, { title: "x".repeat(61) }).errors).toEqual({ title: "Use at most 60 characters" });
});

test("a new goal carries its id and no chips, so that the server parses it", () => {
  expect(goalEdit(id, undefined, { description: "Hiring a designer " }).edit).toEqual({
    call: "createGoal",
    body: { id, description: "Hiring a designer" },
  });
});

test("an edit sends only what changed, with all that it replaces", () => {
  expect(goalEdit(id, saved, { title: "Seed ", description: "Raising a Series A" }).edit?.body).toEqual({
    description: "Raising a Series A",
    base: { description: "Raising a seed round", criteria: saved.criteria },
  });
});

test("an unsynced goal claims to know no title, which the server may yet write", () => {
  expect(goalEdit(id, { ...saved, unsynced: true }, { title: "Mine" }).edit?.body).toEqual({ title: "Mine", base: {} });
});

test("edited chips say what they replace, unless a waiting rewording is about to replace it", () => {
  const criteria = { ...saved.criteria, regions: ["Lisbon"] };
  const baseAfter = (body) =>
    goalEdit(id, goalsWithEdits([saved], [{ call: "updateGoal", id, body }])[0], { criteria }).edit?.body.base;
  expect(baseAfter({ includeNewPeople: false })).toEqual({ criteria: saved.criteria });
  expect(baseAfter({ description: "Raising a Series A" })).toEqual({});
});
