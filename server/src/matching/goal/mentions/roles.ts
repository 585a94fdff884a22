import { dutyVerbs, formerWords, functionTitles, personWords } from "../../knowledge/goal-kinds";
import { industryNames, sectorTerms } from "../../knowledge/industries";
import { titlePhrases } from "../../knowledge/occupations";
import { askedLevels, rankWords } from "../../knowledge/seniority";
import { sizePhrases } from "../../knowledge/stages";
import { isEverydayWord, isGrammarWord, isPlainWord } from "../../text/english";
import { wordSet } from "../../text/words";
import type { Claims } from "./claims";

const AGENT_NOUN = /(?<=\w{3})(ist|er|or|ian|eer|man|smith|wright)$/;
/** Rank words that name nobody by themselves. */
const RANK_ADJECTIVES = wordSet([
  "senior",
  "junior",
  "lead",
  "chief",
  "master",
  "graduate",
  "staff",
  "professional",
  "placement",
]);
const MAX_QUALIFIERS = 3;

function isArea(claims: Claims, from: number, to: number): boolean {
  const meanings = titlePhrases.exact(claims.slice(from, to));
  return meanings.some(({ form }) => form === "area") && meanings.every(({ form, at }) => form === "area" || at);
}

/** Where a run of titles, areas of work and rank words ends, if it amounts to a role. */
function roleEnd(claims: Claims, from: number): number | undefined {
  let at = from;
  let end: number | undefined;
  let [hasArea, followsRank] = [false, false];
  while (at === from || claims.runsOn(at) || at === claims.tokens.length) {
    if (/^[Ii]t$/.test(claims.raw(at)) && !followsRank && !claims.endOf(rankWords, at + 1)) break;
    const rank = claims.endOf(rankWords, at) ?? at;
    const next = Math.max(claims.endOf(titlePhrases, at) ?? at, rank, claims.endOf(functionTitles, at) ?? at);
    if (hasArea && !end && next <= at + 1 && personWords.has(claims.key(at)))
      return Math.min(at + 1, claims.tokens.length);
    if (next === at) {
      const area = claims.endOf(titlePhrases, at + 1);
      const takesArea =
        claims.key(at) === "of" && followsRank && claims.runsOn(at + 1) && (area || !isPlainWord(claims.key(at + 1)));
      if (takesArea) return area ?? claims.endOf(sectorTerms, at + 1) ?? at + 2;
      break;
    }
    const readsAsArea = rank < next && isArea(claims, at, next);
    if ((claims.endOf(industryNames, at) ?? 0) > next || (readsAsArea && end && !followsRank)) break;
    const isAdjective =
      rank === next && RANK_ADJECTIVES.has(claims.key(at)) && at === from && !claims.raw(at).endsWith("s");
    if (readsAsArea ? followsRank : !isAdjective) end = next;
    hasArea ||= readsAsArea;
    followsRank = rank === next || (followsRank && readsAsArea);
    at = next;
  }
  const lead = claims.key(from - 1);
  const isDuty = hasArea && dutyVerbs.has(lead) && /^(who|someone|anyone|somebody)/.test(claims.clause.opener);
  return end ?? (isDuty && (lead !== "in" || !claims.endOf(industryNames, from)) ? at : undefined);
}

/** A word that no list knows but that is built like an occupation: "dendrochronologist". */
function isUnlistedTrade(claims: Claims, at: number): boolean {
  const key = claims.key(at);
  const endsPhrase = !claims.runsOn(at + 1) || isPlainWord(claims.key(at + 1));
  const isTelling =
    claims.tradeLength(at) <= 1 &&
    !claims.endOf(askedLevels, at - 1) &&
    !isPlainWord(key) &&
    !isEverydayWord(key) &&
    !claims.endOf(sectorTerms, at);
  return claims.clause.about === "wanted" && isTelling && endsPhrase && AGENT_NOUN.test(key);
}

/** How far back the words that qualify a role go: "SBA" in "SBA lender", but not the industry in "hospital CIO". */
function qualifiersStart(claims: Claims, role: number): number {
  const endsIndustry = (end: number) => [1, 2, 3].some((length) => claims.endOf(industryNames, end - length) === end);
  let from = role;
  while (role - from < MAX_QUALIFIERS && claims.isFree(from - 1) && claims.runsOn(from) && !endsIndustry(from)) {
    const key = claims.key(from - 1);
    if (formerWords.has(key)) return from - 1;
    const isOtherCriterion = claims.endOf(sizePhrases, from - 1) || claims.endOf(askedLevels, from - 1);
    const isMute = isGrammarWord(key) || /^\d+$/.test(key) || (isPlainWord(key) && claims.tradeLength(from - 1) < 2);
    if (isOtherCriterion || isMute) break;
    from--;
  }
  return from;
}

export function claimRole(claims: Claims, at: number): void {
  const to = roleEnd(claims, at) ?? (isUnlistedTrade(claims, at) ? at + 1 : undefined);
  if (
    !to ||
    (to - at > 1 && claims.endOf(askedLevels, at) === to) ||
    (claims.tradeLength(to - 1) > to - at && claims.tradeLength(to) === claims.tradeLength(to - 1))
  )
    return;
  // An industry before a title is a criterion of its own, unless the two make one line of work: "logistics manager".
  const industryEnd = claims.endOf(industryNames, at) ?? to;
  const titleEnd = claims.endOf(titlePhrases, at) ?? at;
  const isRankNext = rankWords.exact(claims.slice(industryEnd, to)).length > 0;
  if (
    industryEnd < to &&
    titleEnd <= industryEnd &&
    roleEnd(claims, industryEnd) === to &&
    !(isRankNext && titleEnd > at)
  )
    return;
  claims.claim("role", qualifiersStart(claims, at), to);
}
