import { randomUUID } from "node:crypto";
import { type Goal, type GoalPatch, goalSchema, MAX_ACTIVE_GOALS, type NewGoal, type User } from "@networking/core";
import type { Context } from "../context";
import type { Db } from "../db/connection";
import { findGoal, insertGoal, listGoals, removeGoal, replaceGoal, type StoredGoal, wasGoalDeleted } from "../db/goals";
import { writeAs } from "../db/write-as";
import { notFound, Refusal } from "../refusal";
import { localDay, nextBatchTime } from "./calendar";
import { cardsOfDay } from "./cards";
import { applyEdit, findClash } from "./goal-edits";

export async function requireGoal(db: Db, userId: string, id: string): Promise<StoredGoal> {
  const goal = await findGoal(db, userId, id);
  if (!goal) throw notFound("goal");
  return goal;
}

const parsedSchema = goalSchema.pick({ title: true, criteria: true });

/** Checked before it is stored: one goal that breaks the API's schema would break the whole list. */
async function parseGoal({ matching }: Context, description: string): Promise<StoredGoal["parsed"]> {
  return parsedSchema.parse(await matching.parser.parse(description));
}

/** Gives the function that turns a stored goal into the API's. */
async function presenter({ db, now }: Context, user: User): Promise<(goal: StoredGoal) => Goal> {
  const cards = await cardsOfDay(db, user.id, localDay(user, now()));
  return (goal) => ({ ...goal, todayCount: cards.filter(({ goalId }) => goalId === goal.id).length });
}

/** Call after the write, under the user's lock: the refusal rolls the write back. */
async function enforceGoalLimit(tx: Db, userId: string): Promise<void> {
  if ((await listGoals(tx, userId, "active")).length > MAX_ACTIVE_GOALS) {
    throw new Refusal("goal_limit", `You can have ${MAX_ACTIVE_GOALS} active goals. Archive one first`);
  }
}

export async function getGoals(context: Context, user: User): Promise<Goal[]> {
  return (await listGoals(context.db, user.id)).map(await presenter(context, user));
}

async function addGoal(context: Context, user: User, request: NewGoal): Promise<StoredGoal> {
  const { db, now } = context;
  const parsed = await parseGoal(context, request.description);
  const goal: StoredGoal = {
    id: request.id ?? randomUUID(),
    userId: user.id,
    title: request.title || parsed.title,
    description: request.description,
    criteria: request.criteria ?? parsed.criteria,
    parsed,
    includeNewPeople: request.includeNewPeople ?? true,
    status: request.status ?? "active",
    createdAt: now().toISOString(),
    updatedAt: now().toISOString(),
    nextBatchAt: nextBatchTime(user, localDay(user, now()), now()),
  };
  return writeAs(db, user, async (tx) => {
    if (await wasGoalDeleted(tx, user.id, goal.id)) throw new Refusal("not_found", "This goal has since been deleted");
    if (await insertGoal(tx, goal)) await enforceGoalLimit(tx, user.id);
    return requireGoal(tx, user.id, goal.id);
  });
}

/** Repeating a request with the same `id` gives the goal as it now is, and never brings a deleted one back. */
export async function createGoal(context: Context, user: User, request: NewGoal): Promise<Goal> {
  const earlier = request.id ? await findGoal(context.db, user.id, request.id) : undefined;
  const goal = earlier ?? (await addGoal(context, user, request));
  return (await presenter(context, user))(goal);
}

export async function updateGoal(context: Context, user: User, id: string, patch: GoalPatch): Promise<Goal> {
  const { db, now } = context;
  const { base: _, ...edit } = patch;
  const before = await requireGoal(db, user.id, id);
  const { description = before.description } = edit;
  const parsed = description === before.description ? before.parsed : await parseGoal(context, description);

  const saved = await writeAs(db, user, async (tx) => {
    const goal = await requireGoal(tx, user.id, id);
    const edited = { ...applyEdit(goal, edit, parsed), updatedAt: now().toISOString() };
    const clash = findClash(goal, edited, patch);
    if (clash) throw new Refusal("edit_clash", "This goal was changed on another device", clash);
    await replaceGoal(tx, edited);
    await enforceGoalLimit(tx, user.id);
    return edited;
  });
  return (await presenter(context, user))(saved);
}

export async function deleteGoal({ db }: Context, user: User, id: string): Promise<void> {
  if (!(await writeAs(db, user, (tx) => removeGoal(tx, user.id, id)))) throw notFound("goal");
}
