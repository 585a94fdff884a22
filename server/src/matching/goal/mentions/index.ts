import { alumniWords, formerWords, organisationWords } from "../../knowledge/goal-kinds";
import { industryNames } from "../../knowledge/industries";
import { askedLevels, rankWords } from "../../knowledge/seniority";
import { sizePhrases, stagePhrases } from "../../knowledge/stages";
import { isEverydayWord, isGrammarWord, isPlainWord } from "../../text/english";
import { wordSet } from "../../text/words";
import type { Clause } from "../clauses";
import { Claims, type Mention } from "./claims";
import { claimEmployer, claimRegion, claimUnknownCompany } from "./names";
import { claimRole } from "./roles";

export type { Mention };

const HEAD_COUNT_WORDS = wordSet(["employee", "staff", "people", "person", "headcount", "fte"]);
const ABOUT_MONEY = /rais|round|invest|\bfund|\bvcs?\b|angel|stage|startup|che(ck|que)|capital|[$£€]/i;

function claimStage(claims: Claims, from: number): void {
  const to = claims.endOf(stagePhrases, from);
  // Farms have seed too.
  if (!to || (to - from === 1 && !ABOUT_MONEY.test(claims.text))) return;
  const isRange =
    /^[b-e]$/.test(claims.key(to)) ||
    (/^(or|to|and)$/.test(claims.key(to)) && /^([b-e]|later)$/.test(claims.key(to + 1)));
  claims.claim("stage", from, isRange ? to + (claims.key(to).length === 1 ? 1 : 2) : to);
}

function claimHeadCount(claims: Claims, at: number): void {
  if (!HEAD_COUNT_WORDS.has(claims.key(at)) || !/^\d+$/.test(claims.key(at - 1))) return;
  let from = at - 1;
  while (claims.isFree(from - 1) && /^(\d+|to|under|over|than|fewer|less|more)$/.test(claims.key(from - 1))) from--;
  const sign = /[<>]\s*$/.exec(claims.tokens[from]?.gap ?? "")?.[0] ?? "";
  claims.claim("size", from, at + 1, sign + claims.raw(from, at + 1));
}

function claimSizeOrLevel(claims: Claims, from: number): void {
  const size = claims.endOf(sizePhrases, from);
  const isGrade = /^(senior|junior|entry)$/.test(claims.key(from));
  const level = claims.endOf(askedLevels, from) ?? (isGrade ? claims.endOf(rankWords, from) : undefined);
  const to = level ?? size;
  if (to && claims.tradeLength(from) <= to - from) claims.claim(level ? "level" : "size", from, to);
}

/** What is left: a run of telling words. It is an industry where it names one, and else a topic. */
function claimPhrase(claims: Claims, from: number): void {
  function tells(at: number): boolean {
    const key = claims.key(at);
    const isAcronym =
      /^[A-Z]{2,}$/.test(claims.raw(at)) &&
      (!isGrammarWord(key) || key === "it") &&
      !/^[A-Z]{4,}$/.test(claims.raw(at));
    const isMute =
      isPlainWord(key) ||
      (/ly$/.test(key) && claims.tradeLength(at) === 0) ||
      formerWords.has(key) ||
      alumniWords.has(key) ||
      /^\d+\p{L}{0,2}$/u.test(key);
    const isInsidePhrase =
      claims.tradeLength(at) > 1 && (!isGrammarWord(key) || (at > from && claims.tradeLength(at + 1) > 1));
    const opensWithIndustry =
      at === 0 && claims.endOf(industryNames, at) !== undefined && !claims.isFree(at + 1) && claims.tokens.length > 1;
    return isInsidePhrase || opensWithIndustry || isAcronym || !isMute;
  }
  if (!tells(from)) return;
  let to = from + 1;
  while (claims.isFree(to) && (/^[-(]$/.test(claims.tokens[to]?.gap ?? "") || (claims.runsOn(to) && tells(to)))) to++;
  const words = claims.slice(from, to);
  const isKnown = words.some((_, at) => claims.tradeLength(from + at) > 0);
  const isLoose = words.every(({ key }) => isEverydayWord(key) || /(ed|ly)$/.test(key) || key.length <= 2);
  if (!isKnown && isLoose) return;
  const isOrganisation = [claims.key(to - 1), claims.runsOn(to) ? claims.key(to) : ""].some((key) =>
    organisationWords.has(key),
  );
  const isIndustry =
    industryNames.scan(words).length > 0 || (isOrganisation && !organisationWords.has(claims.key(from)));
  claims.claim(isIndustry ? "industry" : "topic", from, to);
}

/** The least ambiguous kinds of mention claim their words first. */
const STEPS = [
  claimStage,
  claimEmployer,
  claimRegion,
  claimHeadCount,
  claimUnknownCompany,
  claimRole,
  claimSizeOrLevel,
  claimPhrase,
];

export function readMentions(clause: Clause, text: string): Mention[] {
  const claims = new Claims(clause, text);
  for (const step of STEPS) {
    for (const at of clause.tokens.keys()) if (claims.isFree(at)) step(claims, at);
  }
  return claims.mentions.sort((a, b) => (a.tokens[0]?.start ?? 0) - (b.tokens[0]?.start ?? 0));
}
