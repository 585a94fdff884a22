import { criteriaSchema, exactFit, fitScoreOf, MIN_FIT, type Reason, type Scores } from "@networking/core";
import type { Matching, Profile } from "../src/matching/types";

export const FIT_58: Scores = { role: 1, experience: 0.5, company: 0 };

function quoteTitle({ currentRole, sources }: Profile): Reason[] {
  if (!currentRole) return [];
  const evidence = [{ field: "currentRole", quote: currentRole, source: sources.currentRole ?? "provider" }];
  const text = `Works as ${currentRole}, so can help with your goal.`;
  return [{ kind: "responsibility", text, criterion: "Investor", basis: "stated", evidence }];
}

/** Parses every goal to the role "Investor", and gives everyone with a title fixed scores and one grounded reason. */
export function fixedMatching(scoresFor: (profile: Profile) => Scores = () => FIT_58): Matching {
  return {
    reader: { version: "fixed", read: async (profiles) => profiles.map(() => ({}) as never) },
    parser: {
      parse: async (description) => ({
        title: description.slice(0, 30).trim(),
        criteria: criteriaSchema.parse({ roles: ["Investor"] }),
      }),
    },
    scorer: {
      score: async (_, candidates) =>
        candidates
          .filter(({ profile }) => profile.currentRole)
          .map((candidate) => ({ candidate, scores: scoresFor(candidate.profile), ask: 0 }))
          .filter(({ scores }) => fitScoreOf(scores) >= MIN_FIT)
          .sort((a, b) => exactFit(b.scores) - exactFit(a.scores)),
      explain: async (_, shortlist) =>
        shortlist.map((match) => ({ ...match, reasons: quoteTitle(match.candidate.profile), gaps: [] })),
    },
    sentenceModel: "absent",
    close: async () => {},
  };
}
