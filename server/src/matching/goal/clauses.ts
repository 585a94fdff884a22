import { employerNames } from "../knowledge/employers";
import { type Cue, functionTitles, goalCues, type KindId, organisationWords } from "../knowledge/goal-kinds";
import { sectorTerms } from "../knowledge/industries";
import { titlePhrases, workTerms } from "../knowledge/occupations";
import { stagePhrases } from "../knowledge/stages";
import { isGrammarWord, isPlainWord } from "../text/english";
import type { PhraseTable } from "../text/phrase-table";
import { isParted, joinKeys, splitBefore, type Token, tokenize, wordSet } from "../text/words";

/** A stretch of a goal that is about one thing. */
export interface Clause {
  about: "wanted" | "detail" | "own" | "offer" | "excluded" | "aside";
  tokens: Token[];
  /** The words that opened it, none where it merely starts a sentence, and the word that opened the next. */
  opener: string;
  closer: string;
  kind?: KindId;
  /** Opened by "need", "looking for" or the like. */
  isExplicit?: boolean;
  /** Joined on by "also" or the like, so that it adds an ask and explains no earlier one. */
  isAddition?: boolean;
}

const ARTICLES = wordSet(["a", "an", "some"]);
const FINITE_VERBS = wordSet(["is", "are", "was", "were", "has", "have", "got", "just", "keeps", "left", "quit"]);
const CONJUNCTIONS = wordSet(["so", "but", "and", "please", "definitely"]);
const NOUN_LEADS = wordSet(["of", "on", "about", "the"]);
const QUESTION_WORDS = wordSet(["who", "which", "whoever"]);
const TRADE_PHRASES: PhraseTable<unknown>[] = [sectorTerms, workTerms];
const NAMES: PhraseTable<unknown>[] = [titlePhrases, functionTitles, employerNames, stagePhrases];

function startsSentence(token: Token, text: string): boolean {
  const afterShortForm = /\b(sr|jr|dr|st|mt|[a-z]|vs|etc|approx|incl|esp)\.\s*$/i.test(text.slice(0, token.start));
  return /[!?;:\n—–]|\s-+>?\s|→/.test(token.gap) || (/\.\s/.test(token.gap) && !afterShortForm);
}

/** For each word, the length of the known phrase that it lies in. A shorter cue there is no cue: "hiring manager". */
function phraseLengths(tokens: Token[]): number[] {
  const lengths = tokens.map(() => 0);
  for (const table of [...NAMES, ...TRADE_PHRASES]) {
    for (const { from, to } of table.scan(tokens)) {
      const hasLooseEnd =
        TRADE_PHRASES.includes(table) && [from, to - 1].some((at) => isGrammarWord(tokens[at]?.key ?? ""));
      if (hasLooseEnd || tokens.slice(from + 1, to).some(isParted)) continue;
      for (let at = from; at < to; at++) lengths[at] = Math.max(lengths[at] ?? 0, to - from);
    }
  }
  return lengths;
}

/** What the words after a cue are about, given the clause that it stands in. Undefined where it changes nothing. */
function follow(
  cue: Cue,
  { about, tokens: soFar, opener, isExplicit }: Clause,
  tokens: Token[],
  at: number,
): Clause["about"] | undefined {
  const { key } = tokens[at] as Token;
  const isSelf = about === "own" || about === "offer";
  const isAsking = about === "wanted" || about === "detail";
  const isFresh = at === 0 || isParted(tokens[at] as Token) || CONJUNCTIONS.has(tokens[at - 1]?.key ?? "");
  const isBound = !isFresh && !isSelf && about !== "wanted" && !/^(i|we)('|$)/.test(key);
  switch (cue.signal) {
    case "own":
      return (about === "offer" || about === "aside") && !isFresh ? undefined : "own";
    case "offer":
      return isBound ? undefined : "offer";
    case "another":
      return "wanted";
    case "wantVerbs":
    case "want":
      return isBound ? undefined : "wanted";
    case "kind":
      // "A book on debt" asks for no loan.
      if ((isBound && about !== "detail") || (isSelf && !isFresh && NOUN_LEADS.has(tokens[at - 1]?.key ?? "")))
        return undefined;
      return isBound || (isAsking && at > 0 && /^(who|that|would)/.test(key)) ? "detail" : "wanted";
    case "detail":
      if (about === "offer" && key === "to") return "wanted";
      // The "to" of "want to meet" adds no detail.
      if (key === "to" && isExplicit && soFar.length === 0) return undefined;
      if (isFresh && QUESTION_WORDS.has(key) && (at === 0 || isSelf)) return "wanted";
      return isAsking ? "detail" : undefined;
    case "weakExclude":
      // "I'm an engineer, not clinical" goes on about the user.
      return isSelf && (!isFresh || (/^i('m| am)?$/.test(opener) && isParted(tokens[at] as Token)))
        ? "aside"
        : "excluded";
    case "exclude":
      return isSelf && !isFresh && soFar.length > 1 && !/^(do|not)/.test(key) ? "aside" : "excluded";
    case "aside":
      return "aside";
  }
}

/** A sentence with no cue that tells of the user's situation: "Opening a bakery", "The lease is up". */
function isNarrative({ tokens, closer }: Clause, text: string): boolean {
  const [first] = tokens;
  if (!first || (titlePhrases.longestAt(tokens, 0)?.to ?? 0) > 1) return false;
  if (/^(our|my)$/.test(closer) && tokens.at(-1)?.key.endsWith("ed")) return true;
  const takesObject = /^\s*((an?|the|out|to|up|of|my|our)\b|\d)/i.test(text.slice(first.end));
  const isGerund = first.key.endsWith("ing") && (isPlainWord(first.key) || takesObject);
  return isGerund || tokens.at(-1)?.key === "here" || tokens.slice(0, 4).some(({ key }) => FINITE_VERBS.has(key));
}

/** A turn that punctuation or a conjunction makes, with no cue. */
function turnAt(tokens: Token[], at: number, clauses: Clause[], text: string): Partial<Clause> | undefined {
  const token = tokens[at] as Token;
  const before = tokens[at - 1]?.key ?? "";
  const about = clauses.at(-1)?.about;
  const isAsking = about === "wanted" || about === "detail";
  if (/\s\+\s|\b[2-5][).]\s/.test(text.slice(Math.max(0, token.start - 3), token.start)))
    return { opener: "plus", isAddition: true };
  if (isAsking && before === "and" && (ARTICLES.has(token.key) || tokens[at - 1]?.gap.includes(",")))
    return { opener: before, isAddition: true };
  if (isAsking && before === "or" && (ARTICLES.has(token.key) || tokens[at - 1]?.gap.includes(",")))
    return { opener: before };
  if (token.key === "into" && about === "offer") return { opener: "into" };
  const continuesList =
    tokens.slice(at, at + 5).some(({ key }) => key === "or" || key === "nor") && !token.gap.includes(")");
  const endsHere =
    isParted(token) && !token.gap.includes("/") && (about === "aside" || (about === "excluded" && !continuesList));
  if (!endsHere) return undefined;
  return {
    opener: ",",
    about: clauses.findLast((clause) => clause.about !== "aside" && clause.about !== "excluded")?.about,
  };
}

function readSentence(tokens: Token[], text: string): Clause[] {
  const lengths = phraseLengths(tokens);
  const first: Clause = { about: "wanted", tokens: [], opener: "", closer: "" };
  const clauses = [first];
  let clause = first;
  function open({ about = "wanted", opener = "", ...rest }: Partial<Clause>) {
    const isEmpty = clause.tokens.every(({ key }) => isPlainWord(key));
    const inherited = isEmpty && { isAddition: clause.isAddition, isExplicit: clause.isExplicit };
    clause.closer = opener.split(" ")[0] ?? "";
    clause = { about, tokens: [], opener, closer: "", ...inherited, ...rest };
    clauses.push(clause);
  }

  for (let at = 0; at < tokens.length; at++) {
    const turn = turnAt(tokens, at, clauses, text);
    if (turn) open(turn);
    const hit = goalCues.longestAt(tokens, at);
    const cue = hit && hit.to - at >= (lengths[at] ?? 0) ? hit.meanings[0] : undefined;
    const about = cue && follow(cue, clause, tokens, at);
    if (!hit || !cue || !about) {
      clause.tokens.push(tokens[at] as Token);
      continue;
    }
    if (cue.signal === "wantVerbs" && clause === first) first.about = "own";
    open({
      about,
      opener: joinKeys(tokens.slice(at, hit.to)),
      ...(cue.signal === "kind" && { kind: cue.kind }),
      ...(cue.signal === "wantVerbs" && { isExplicit: true }),
      ...((cue.signal === "another" || (cue.signal === "kind" && tokens[at - 1]?.key === "and")) && {
        isAddition: true,
      }),
    });
    at = hit.to - 1;
  }

  if (first.about === "wanted" && isNarrative(first, text)) {
    const end = clauses.findIndex((one) => one !== first && (one.about !== "detail" || one.kind));
    for (const early of clauses.slice(0, end < 0 ? undefined : end)) early.about = "own";
  }
  return clauses;
}

/** "Selling my HVAC company" offers the business itself. */
function markExit(clause: Clause): void {
  const [first, ...rest] = clause.tokens.slice(0, 5).map(({ key }) => key);
  const isOwn = /^sell/.test(clause.opener) && (first === "my" || first === "our");
  if (isOwn && rest.some((key) => organisationWords.has(key))) Object.assign(clause, { about: "own", kind: "exit" });
}

export function readClauses(text: string): Clause[] {
  const sentences = splitBefore(tokenize(text), (token) => startsSentence(token, text));
  const clauses = sentences.flatMap((sentence) => readSentence(sentence, text));
  clauses.forEach(markExit);
  return clauses;
}
