import { expect, test } from "vitest";
import { describeEdit, remedyFor } from "./drafts";
import { foldIntoCreation, overriding } from "./edits";
import { goalsWithEdits } from "./with-edits";

const create = { call: "createGoal", body: { id: "g", description: "Hiring a designer" } };
const reword = { call: "updateGoal", id: "g", body: { description: "Hiring two", base: { description: "Hiring" } } };
const archive = { call: "updateGoal", id: "g", body: { status: "archived" } };
const remove = { call: "deleteGoal", id: "g" };

test("waiting edits show in order, and a creation that has landed isn't shown twice", () => {
  const goals = goalsWithEdits([], [create, reword, archive]);
  expect(goals).toMatchObject([{ id: "g", description: "Hiring two", status: "archived", unsynced: true }]);
  expect(goalsWithEdits(goals, [create])).toEqual(goals);
  expect(goalsWithEdits(goals, [remove])).toEqual([]);
});

test("a refused creation takes in its later edits, and goes with its deletion", () => {
  expect(foldIntoCreation(create, [reword, archive])?.body).toEqual({
    id: "g",
    description: "Hiring two",
    status: "archived",
  });
  expect(foldIntoCreation(create, [reword, remove])).toBeUndefined();
});

test("keeping one's own version drops the base", () => {
  expect(overriding(reword).body).toEqual({ description: "Hiring two" });
  expect(overriding({ call: "updateNotes", id: "p", body: { notes: "b", baseNotes: "a" } }).body).toEqual({
    notes: "b",
  });
});

test.each([
  ["goal_limit", create, "archive"],
  ["edit_clash", reword, "override"],
  ["not_found", reword, "recreate"],
  ["not_found", archive, undefined],
  ["invalid", create, undefined],
  ["internal", create, "retry"],
])("a draft refused with %s gets a way out that can work", (code, edit, remedy) => {
  expect(remedyFor({ edit, refusal: { code } })).toBe(remedy);
});

test("a draft shows all that the user wrote", () => {
  const body = { title: "Design", description: "Hiring a designer", criteria: { roles: ["Designer"], stage: "Seed" } };
  expect(describeEdit({ ...reword, body })).toBe("Title: Design\nHiring a designer\nChips: Designer, Seed");
});
