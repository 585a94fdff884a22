import type { Context } from "../context";
import { claimDueGoals, findGoal } from "../db/goals";
import { findUser } from "../db/users";
import { writeAs } from "../db/write-as";
import type { BackgroundJob } from "../scheduler";
import { instantAfter, MINUTE, SECOND } from "../time";
import { makeBatch, scheduleAfter } from "./batches";
import { doneThrough, dueDay } from "./calendar";

/** Side by side, since a language model or a search for new people mostly waits. */
const GOALS_A_TURN = 3;

/** A goal that is not rescheduled here, whether it failed or waits for an import, is due again when its lease ends. */
async function serveGoal(context: Context, { id, userId }: { id: string; userId: string }): Promise<void> {
  const { db, now } = context;
  const user = await findUser(db, { id: userId });
  const goal = await findGoal(db, userId, id);
  if (!user || !goal) return;
  const done = doneThrough(user, goal);
  const day = dueDay(user, now()) ?? done;
  if (day <= done) return writeAs(db, user, (tx) => scheduleAfter(tx, goal, done, now()));

  const emptyCause = await makeBatch(context, user, goal, day);
  if (emptyCause && emptyCause !== "enriching") await writeAs(db, user, (tx) => scheduleAfter(tx, goal, day, now()));
}

export const dailyBatchJob: BackgroundJob = {
  name: "batches",
  everyMs: 5 * SECOND,
  async run(context) {
    const now = context.now();
    const lease = { from: now.toISOString(), until: instantAfter(now, MINUTE), limit: GOALS_A_TURN };
    const claimed = await claimDueGoals(context.db, lease);
    await Promise.all(
      claimed.map((goal) => serveGoal(context, goal).catch((err) => context.log.warn({ err }, "A daily batch failed"))),
    );
    return claimed.length > 0;
  },
};
