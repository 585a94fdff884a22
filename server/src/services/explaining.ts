import { BATCH_SIZE, fitScoreOf, MAX_REASONS, MIN_FIT } from "@networking/core";
import type { Context } from "../context";
import { groundedReasons } from "../matching/grounding";
import type { ExplainedMatch, GoalQuery, Match } from "../matching/types";
import { slicesOf } from "../pacing";
import { SECOND } from "../time";
import { type LastShown, queueForPlaces } from "./selection";

const SPARES = 4;
const TIME_FOR_MORE_ROUNDS = 3 * SECOND;

/** Explains matches, and keeps those that may be shown: with the lowest fit or more, and a grounded reason. */
export async function explain({ matching }: Context, goal: GoalQuery, matches: readonly Match[]) {
  const explained = matches.length > 0 ? await matching.scorer.explain(goal, matches) : [];
  return explained
    .map((match) => ({
      ...match,
      reasons: groundedReasons(match.reasons, match.candidate.profile, goal).slice(0, MAX_REASONS),
    }))
    .filter(({ scores, reasons }) => fitScoreOf(scores) >= MIN_FIT && reasons.length > 0);
}

/**
 * Enough explained matches to fill a batch, from the front of the queue, in the scorer's order. It goes on past a
 * shortlist that falls short, or people who can never be explained would hold the front of the queue for good.
 */
export async function explainShortlist(
  context: Context,
  goal: GoalQuery,
  matches: readonly Match[],
  lastShown: LastShown,
): Promise<ExplainedMatch[]> {
  const deadline = context.now().getTime() + TIME_FOR_MORE_ROUNDS;
  const kept = new Map<string, ExplainedMatch>();
  for (const shortlist of slicesOf(queueForPlaces(matches, lastShown), BATCH_SIZE + SPARES)) {
    for (const match of await explain(context, goal, shortlist)) kept.set(match.candidate.id, match);
    if (kept.size >= BATCH_SIZE || context.now().getTime() > deadline) break;
  }
  return matches.flatMap(({ candidate }) => kept.get(candidate.id) ?? []);
}
