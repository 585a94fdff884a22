import { setImmediate as nextTurn } from "node:timers/promises";
import { exactFit, fitScoreOf, MIN_FIT } from "@networking/core";
import { LRUCache } from "lru-cache";
import { assess } from "./findings/assess";
import { scoresOf } from "./findings/scores";
import { type Ask, asksOf } from "./goal/asks";
import { explainBatch } from "./reasons/explain";
import type { SentenceModel } from "./sentence-model/vectors";
import type { Candidate, GoalQuery, Match, Scorer } from "./types";

/** Between slices of this many people, other requests get a turn. */
const SLICE = 2000;

export function bestMatch(asks: readonly Ask[], candidate: Candidate): Match | undefined {
  let best: Match | undefined;
  for (const [at, ask] of asks.entries()) {
    const findings = assess(ask, candidate.traits);
    const scores = findings && scoresOf(ask, findings, candidate.traits);
    if (scores && (!best || exactFit(scores) > exactFit(best.scores))) best = { candidate, scores, ask: at };
  }
  return best;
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
      const asks = await asksFor(goal);
      const matches: Match[] = [];
      for (const [at, candidate] of candidates.entries()) {
        if (at % SLICE === SLICE - 1) await nextTurn();
        const match = bestMatch(asks, candidate);
        if (match && fitScoreOf(match.scores) >= MIN_FIT) matches.push(match);
      }
      return matches.sort((a, b) => exactFit(b.scores) - exactFit(a.scores));
    },
    explain: async (goal, shortlist) => explainBatch(await asksFor(goal), shortlist),
  };
}
