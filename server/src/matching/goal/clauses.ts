import { employerNames } from "../knowledge/employers";
import { type Cue, functionTitles, goalCues, type KindId } from "../knowledge/goal-kinds";
import { sectorTerms } from "../knowledge/industries";
import { titlePhrases, workTerms } from "../knowledge/occupations";
import { stagePhrases } from "../knowledge/stages";
import { isPlainWord } from "../text/english";
import { isParted, splitBefore, type Token, tokenize, wordSet } from "../text/words";

/** A stretch of a goal that is about one thing. */
export interface Clause {
  about: "wanted" | "detail" | "own" | "offer" | "excluded" | "aside";
  tokens: Token[];
  /** The words that opened it; none where it merely starts a sentence. */
  opener: string;
  kind?: KindId;
  /** Joined on by "also" or the like, so that it adds an ask and explains no earlier one. */
  isAddition: boolean;
}

const ARTICLES = wordSet(["a", "an", "some"]);
const FINITE_VERBS = wordSet(["is", "are", "was", "were", "has", "have", "got", "just", "keeps", "left", "quit"]);
const LEADS_TO_NEGATION = wordSet(["so", "but", "and", "please", "definitely"]);
const QUESTION_WORDS = wordSet(["who", "which", "whoever"]);
const KNOWN_PHRASES = [titlePhrases, functionTitles, sectorTerms, workTerms, employerNames, stagePhrases];

function startsSentence(token: Token, text: string): boolean {
  const afterShortForm = /\b(sr|jr|dr|st|mt|[a-z]|vs|etc|approx|incl|esp)\.\s*$/i.test(text.slice(0, token.start));
  return /[!?;:\n—–]|\s-+>?\s|→/.test(token.gap) || (/\.\s/.test(token.gap) && !afterShortForm);
}

/** Positions inside a longer known phrase, where a cue is no cue: "hiring manager", "no code". */
function shielded(tokens: Token[]): number[] {
  const lengths = tokens.map(() => 0);
  for (const { from, to } of KNOWN_PHRASES.flatMap((table) => table.scan(tokens) as { from: number; to: number }[])) {
    const isWhole = to - from > 1 && !tokens.slice(from + 1, to).some(isParted);
    for (let at = from; isWhole && at < to; at++) lengths[at] = Math.max(lengths[at] ?? 0, to - from);
  }
  return lengths;
}

/** What the words after a cue are about, given the clause that it stands in. */
function follow(cue: Cue, clause: Clause, tokens: Token[], at: number): Clause["about"] | undefined {
  const token = tokens[at] as Token;
  const isSelf = clause.about === "own" || clause.about === "offer";
  const isFresh = at === 0 || isParted(token) || LEADS_TO_NEGATION.has(tokens[at - 1]?.key ?? "");
  const isBound = (clause.about === "detail" || clause.about === "excluded" || clause.about === "aside") && !isFresh;
  switch (cue.signal) {
    case "own":
      return clause.about === "offer" && !isFresh ? undefined : "own";
    case "offer":
      return isBound && !/^(i|we)/.test(token.key) ? undefined : "offer";
    case "wantVerbs":
    case "want":
    case "another":
      return isBound && cue.signal !== "another" && !/^(i|we)'/.test(token.key) ? undefined : "wanted";
    case "kind":
      return clause.about === "excluded" && !isFresh ? undefined : isBound ? "detail" : "wanted";
    case "detail":
      if (clause.about === "offer" && token.key === "to") return "wanted";
      if (isFresh && QUESTION_WORDS.has(token.key) && (at === 0 || isSelf)) return "wanted";
      return clause.about === "wanted" || clause.about === "detail" ? "detail" : undefined;
    case "weakExclude":
      return (isSelf || clause.about === "detail") && !isFresh ? "aside" : "excluded";
    case "exclude":
      return "excluded";
    case "aside":
      return "aside";
  }
}

/** A sentence with no cue that tells of the user's situation: "Opening a bakery", "Our lease is up". */
function isNarrative({ tokens }: Clause, text: string): boolean {
  const first = tokens[0];
  if (!first) return false;
  const isGerund =
    /ing$/.test(first.key) && (isPlainWord(first.key) || /^\s*(an?|the|\d|out|to|up|of)/i.test(text.slice(first.end)));
  return isGerund || tokens.at(-1)?.key === "here" || tokens.slice(0, 4).some(({ key }) => FINITE_VERBS.has(key));
}

function readSentence(tokens: Token[], text: string): Clause[] {
  const shields = shielded(tokens);
  let clause: Clause = { about: "wanted", tokens: [], opener: "", isAddition: false };
  const clauses = [clause];
  function open(about: Clause["about"], opener: string, rest: Partial<Clause> = {}) {
    const isAddition = clause.isAddition && clause.tokens.every(({ key }) => isPlainWord(key));
    clause = { about, tokens: [], opener, isAddition, ...rest };
    clauses.push(clause);
  }

  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] as Token;
    const before = tokens[at - 1]?.key ?? "";
    const isAsking = clause.about === "wanted" || clause.about === "detail";
    const continuesList = tokens.slice(at, at + 5).some(({ key }) => key === "or" || key === "nor");
    if (/\s\+\s|\b[2-5][).]\s/.test(text.slice(Math.max(0, token.start - 3), token.start)))
      open("wanted", "plus", { isAddition: true });
    else if (isAsking && ARTICLES.has(token.key) && (before === "and" || before === "or"))
      open("wanted", before, { isAddition: before === "and" });
    else if (
      isParted(token) &&
      !token.gap.includes("/") &&
      (clause.about === "aside" || (clause.about === "excluded" && !continuesList))
    ) {
      open(clauses.findLast(({ about }) => about !== "aside" && about !== "excluded")?.about ?? "wanted", ",");
    }
    if (token.key === "into" && clause.about === "offer") open("wanted", "into");

    const hit = goalCues.longestAt(tokens, at);
    const cue = hit && hit.to - at >= (shields[at] ?? 0) ? hit.meanings[0] : undefined;
    const about = cue && follow(cue, clause, tokens, at);
    if (!hit || !cue || !about) {
      clause.tokens.push(token);
      continue;
    }
    if (cue.signal === "wantVerbs" && clause === clauses[0] && clause.about === "wanted") {
      clause.about = "own";
    }
    const opener = tokens
      .slice(at, hit.to)
      .map(({ key }) => key)
      .join(" ");
    const isAddition = cue.signal === "another" || (cue.signal === "kind" && before === "and");
    open(about, opener, { ...(cue.signal === "kind" && { kind: cue.kind }), ...(isAddition && { isAddition }) });
    at = hit.to - 1;
  }

  const [first] = clauses;
  if (first?.about === "wanted" && isNarrative(first, text)) {
    for (const early of clauses) {
      if (early !== first && (early.about !== "detail" || early.kind)) break;
      early.about = "own";
    }
  }
  return clauses;
}

export function readClauses(text: string): Clause[] {
  return splitBefore(tokenize(text), (token) => startsSentence(token, text)).flatMap((sentence) =>
    readSentence(sentence, text),
  );
}
