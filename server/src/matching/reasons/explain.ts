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
const NEARLY_STRONG = STRONG_FIT - 5;

/** The most telling reason of each kind, the strongest first. */
function draftsFor(about: Case): Draft[] {
  const drafts = [responsibilityReasons, experienceReasons, companyReasons]
    .flatMap((write) =>
      write(about)
        .filter((draft) => draft !== undefined)
        .sort((a, b) => b.weight - a.weight)
        .slice(0, 1),
    )
    .sort((a, b) => b.weight - a.weight);
  return about.isStrong || (drafts[0]?.weight ?? 0) >= WORTH_A_CARD ? drafts : [];
}

export function explainBatch(asks: readonly Ask[], shortlist: readonly Match[]): ExplainedMatch[] {
  const leads = new Set<string>();
  return shortlist.map((match) => {
    const { profile, traits } = match.candidate;
    const ask = asks[match.ask];
    const findings = ask && assess(ask, traits);
    if (!ask || !findings) return { ...match, reasons: [], gaps: [] };
    const about = { ask, profile, traits, findings, isStrong: fitScoreOf(match.scores) >= NEARLY_STRONG };
    const drafts = draftsFor(about);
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
