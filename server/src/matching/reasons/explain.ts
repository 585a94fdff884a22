import { fitScoreOf, type Reason, STRONG_FIT } from "@networking/core";
import { assess } from "../findings/assess";
import type { Ask } from "../goal/asks";
import type { ExplainedMatch, Match } from "../types";
import type { Case } from "./case";
import { companyReasons } from "./company";
import type { Draft } from "./compose";
import { experienceReasons } from "./experience";
import { gapsOf } from "./gaps";
import { responsibilityReasons } from "./responsibility";

/** A reason may lead a card in place of a stronger one that the batch already has, if it is at least this telling. */
const FAIR_SECOND = 0.5;
/** A card whose best reason tells less than this has none worth the user's time. */
const WORTH_A_CARD = 0.27;
/** Beside a weaker fit's best reason, one that tells less than this is padding. */
const WORTH_ADDING = 0.6;
const NEARLY_STRONG = STRONG_FIT - 5;
const LIKELY = 46;

/** The most telling reason of each kind, the strongest first. */
function draftsFor(about: Case, fit: number): Draft[] {
  const drafts = [responsibilityReasons, experienceReasons, companyReasons]
    .flatMap((write) =>
      write(about)
        .filter((draft) => draft !== undefined)
        .sort((a, b) => b.weight - a.weight)
        .slice(0, 1),
    )
    .sort((a, b) => b.weight - a.weight);
  return drafts.filter(({ weight }, at) => fit >= NEARLY_STRONG || weight >= (at === 0 ? WORTH_A_CARD : WORTH_ADDING));
}

export function explainBatch(asks: readonly Ask[], shortlist: readonly Match[]): ExplainedMatch[] {
  const leads = new Set<string>();
  return shortlist.map((match) => {
    const { profile, traits } = match.candidate;
    const ask = asks[match.ask];
    const findings = ask && assess(ask, traits);
    if (!ask || !findings) return { ...match, reasons: [], gaps: [] };
    const fit = fitScoreOf(match.scores);
    const about = { ask, profile, traits, findings, isLikely: fit >= LIKELY };
    const drafts = draftsFor(about, fit);
    const lead =
      drafts.find(({ text, weight }) => !leads.has(text) && weight >= FAIR_SECOND * (drafts[0]?.weight ?? 0)) ??
      drafts[0];
    if (lead) leads.add(lead.text);
    const reasons = drafts
      .sort((a, b) => Number(b === lead) - Number(a === lead))
      .map(({ weight: _, ...reason }): Reason => reason);
    return { ...match, reasons, gaps: gapsOf(about) };
  });
}
