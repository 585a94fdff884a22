import type { Feed, Recommendation, User } from "@networking/core";
import type { Context } from "../context";
import { lacksBatch, makeBatch } from "./batches";
import { dueDay, localDay } from "./calendar";
import { cardsOfDay, savedCards } from "./cards";
import { requireGoal } from "./goals";

/**
 * The latest batch, or an earlier day's by its `date`. Today's is made first if it is missing and either it is the
 * goal's first, the daily time has passed, or `date` asks for it.
 */
export async function getFeed(context: Context, user: User, goalId: string, date?: string): Promise<Feed> {
  const { db, now } = context;
  let goal = await requireGoal(db, user.id, goalId);
  const today = localDay(user, now());
  const isPast = date !== undefined && date < today;
  const isWanted = !goal.lastBatchDate || date === today || dueDay(user, now()) === today;

  if (!isPast && isWanted && lacksBatch(goal, today)) {
    const emptyCause = await makeBatch(context, user, goal, today);
    if (emptyCause) return { batchDate: today, recommendations: [], emptyCause };
    goal = await requireGoal(db, user.id, goalId);
  }
  const batchDate = isPast ? date : (goal.lastBatchDate ?? today);
  return { batchDate, recommendations: await cardsOfDay(db, user.id, batchDate, goalId) };
}

export async function getSaved({ db }: Context, user: User, goalId: string): Promise<Recommendation[]> {
  await requireGoal(db, user.id, goalId);
  return savedCards(db, user.id, goalId);
}
