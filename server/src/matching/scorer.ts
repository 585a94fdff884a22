import { setImmediate as nextTurn } from "node:timers/promises";
import { exactFit, fitScoreOf, MIN_FIT } from "@networking/core";
import { LRUCache } from "lru-cache";
import { assess } from "./findings/assess";
import { promiseOf } from "./findings/promise";
import { scoresOf } from "./findings/scores";
import { type Ask, asksOf } from "./goal/asks";
import { explainBatch } from "./reasons/explain";
import type { SentenceModel } from "./sentence-model/vectors";
import type { Candidate, GoalQuery, Match, Scorer } from "./types";

/** For each ask, the most promising this many people are assessed in full, or this share of a larger network. */
const ASSESSED = 500;
const ASSESSED_SHARE = 0.04;
/** Between slices of this many people, other requests get a turn. */
const QUICK_SLICE = 5000;
const FULL_SLICE = 500;

async function mostPromising(ask: Ask, candidates: readonly Candidate[]): Promise<Candidate[]> {
  const promises = new Float64Array(candidates.length);
  for (const [at, { traits }] of candidates.entries()) {
    if (at > 0 && at % QUICK_SLICE === 0) await nextTurn();
    promises[at] = promiseOf(ask, traits);
  }
  const places = Math.max(ASSESSED, Math.round(ASSESSED_SHARE * candidates.length));
  const lowest = Math.max(Number.MIN_VALUE, promises.toSorted().at(-places) ?? 0);
  return candidates.filter((_, at) => (promises[at] ?? 0) >= lowest);
}

/** Each person's best match over the asks. */
async function matchesFor(asks: readonly Ask[], candidates: readonly Candidate[]): Promise<Match[]> {
  const best = new Map<Candidate, Match>();
  for (const [position, ask] of asks.entries()) {
    for (const [at, candidate] of (await mostPromising(ask, candidates)).entries()) {
      if (at > 0 && at % FULL_SLICE === 0) await nextTurn();
      const findings = assess(ask, candidate.traits);
      const scores = findings && scoresOf(ask, findings, candidate.traits);
      const earlier = best.get(candidate);
      if (scores && (!earlier || exactFit(scores) > exactFit(earlier.scores)))
        best.set(candidate, { candidate, scores, ask: position });
    }
  }
  return [...best.values()];
}

export function createScorer(model?: SentenceModel): Scorer {
  // A batch scores contacts and new people and then explains them, all for one goal.
  const recentAsks = new LRUCache<string, Ask[], GoalQuery>({
    max: 50,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => asksOf(context, model),
  });
  const asksFor = ({ description, criteria }: GoalQuery) =>
    recentAsks.forceFetch(JSON.stringify([description, criteria]), { context: { description, criteria } });

  return {
    async score(goal, candidates) {
      const all = await matchesFor(await asksFor(goal), candidates);
      const matches = all.filter(({ scores }) => fitScoreOf(scores) >= MIN_FIT);
      return matches.sort((a, b) => exactFit(b.scores) - exactFit(a.scores));
    },
    explain: async (goal, shortlist) => explainBatch(await asksFor(goal), shortlist),
  };
}
