import { formerWords } from "../knowledge/goal-kinds";
import { industryLineage, isWithin } from "../knowledge/industries";
import { isKindOf, occupations, type TitleMeaning, titlePhrases } from "../knowledge/occupations";
import { LEVEL, levelOf, rankWords } from "../knowledge/seniority";
import { isGrammarWord } from "../text/english";
import type { PhraseHit } from "../text/phrase-table";
import { isParted, splitBefore, type Token, tokenize, wordSet } from "../text/words";
import type { Reading } from "../traits";
import { strongest } from "./readings";

/** What is left of an occupation that only qualifies another: the nurse in "Nurse Recruiter". */
const QUALIFIER = 0.35;
/** What is left of the occupation that an assistant serves. */
const SERVED = 0.1;
const ASSISTANT: Reading = ["executive-assistant", 1];
/** How surely the employer's industry must be known to settle a bare rank, and a word of that industry's own. */
const SURE = 0.75;
const SURE_WITH_OWN_WORD = 0.35;
/** Occupations so broad that a word beside them names the real work: "Marketing Consultant". */
const BROAD = new Set([
  ...["chief-executive", "founder", "business-owner", "board-member", "consultant", "adviser", "interim-manager"],
  ...[
    "operations",
    "strategy",
    "engineer",
    "researcher",
    "student",
    "administrator",
    "project-manager",
    "programme-manager",
  ],
]);
const SERVES_ANOTHER = wordSet(["assistant", "pa", "ea", "secretary", "advisor", "staff", "aide", "reporting"]);
const NOT_YET = wordSet(["aspiring", "future", "seeking", "wannabe"]);

export interface TitleReading {
  occupations: Reading[];
  level?: number;
  /** The words that named an occupation. */
  known: Set<Token>;
  /** Those among them that only qualify the job. */
  qualifiers: Token[];
}

interface Mention {
  tokens: Token[];
  readings: Reading[];
  form: TitleMeaning["form"];
  /** A rank word that names an occupation only through the employer: "Principal" at a school. */
  isBareRank: boolean;
}

const fitOf = ({ at }: TitleMeaning, industries: readonly Reading[]): number =>
  at ? Math.max(0, ...industries.filter(([id]) => at.some((wide) => isWithin(id, wide))).map(([, sure]) => sure)) : 1;

function toMention(tokens: Token[], { from, to, meanings }: PhraseHit<TitleMeaning>, industries: readonly Reading[]) {
  const depth = ({ at = [] }: TitleMeaning) =>
    Math.max(
      ...at.filter((wide) => industries.some(([id]) => isWithin(id, wide))).map((id) => industryLineage(id).length),
    );
  const [local] = meanings
    .filter(({ at }) => at)
    .sort((a, b) => fitOf(b, industries) - fitOf(a, industries) || depth(b) - depth(a));
  const words = tokens.slice(from, to);
  const isRank = rankWords.exact(words).length > 0;
  const isOwnWord =
    !isRank && (local?.form === "area" || meanings.every(({ at }) => at)) && tokens.length > words.length;
  const sureness = local ? Math.min(1, fitOf(local, industries) / (isOwnWord ? SURE_WITH_OWN_WORD : SURE)) : 0;
  // A farm's owner is a farmer and still an owner.
  const plain = meanings.filter(({ at, id }) => !at && (sureness < 1 || isKindOf(id, "chief-executive")));
  const chosen = local ? [local, ...plain] : plain;
  return {
    tokens: words,
    readings: chosen.map(({ id, at }): Reading => [id, at ? sureness : 1]),
    form: chosen.some(({ form }) => form === "head") ? "head" : (chosen[0]?.form ?? "title"),
    isBareRank: Boolean(local) && isRank,
  } satisfies Mention;
}

/** "Engineer, Software" and "Teacher of Physics" in the usual order, where that makes one known phrase of both parts. */
function uninvert(tokens: Token[], applies: (meaning: TitleMeaning) => boolean): Token[] {
  const turn = tokens.findIndex((token, at) => at > 0 && (isParted(token) || token.key === "of"));
  if (turn < 0 || titlePhrases.scan(tokens, applies).some(({ from, to }) => from < turn && to > turn)) return tokens;
  const tail = tokens.slice(tokens[turn]?.key === "of" ? turn + 1 : turn);
  const head = tokens.slice(0, turn);
  const turned = [...tail, ...head];
  const joins = titlePhrases.scan(turned, applies).some(({ from, to }) => from === 0 && to > tail.length);
  return joins ? turned : tokens;
}

const idOf = (mention: Mention): string => mention.readings[0]?.[0] ?? "";
const isSpecific = (mention: Mention): boolean => !mention.isBareRank && !BROAD.has(idOf(mention));
const areKin = (one: string, other: string): boolean =>
  isKindOf(one, other) || isKindOf(other, one) || Boolean(occupations.get(one)?.near.includes(other));

/** How far a mention names the job itself, and not what the job deals with. */
function weightOf(mention: Mention, all: Mention[], tokens: Token[]): number {
  const rivals = all.filter((other) => other !== mention && isSpecific(other) && !areKin(idOf(mention), idOf(other)));
  const position = (token?: Token) => tokens.indexOf(token as Token);
  const runsInto = (first: Mention, second: Mention) => {
    const step = position(second.tokens[0]) - position(first.tokens.at(-1));
    return all.indexOf(first) < all.indexOf(second) && step <= 1 && !isParted(second.tokens[0] as Token);
  };
  if (mention.isBareRank) {
    const beside = (other: Mention) => isSpecific(other) && (runsInto(other, mention) || runsInto(mention, other));
    if (all.some(beside)) return 0;
    if (rivals.length === 0) return 1;
    return levelOf(mention.tokens) === LEVEL.chief ? 0.8 : QUALIFIER;
  }
  const isJoinedTo = (rival: Mention) => {
    const [first, second] = [position(rival.tokens.at(-1)), position(mention.tokens[0])];
    const between = tokens.slice(first + 1, second + 1);
    return first < second && between.length <= 2 && between.some(({ key, gap }) => key === "and" || gap.includes("/"));
  };
  if (rivals.some((rival) => runsInto(mention, rival) && (mention.form === "area" || rival.form !== "area"))) {
    return QUALIFIER;
  }
  const joined = rivals.find(isJoinedTo);
  if (joined) return weightOf(joined, all, tokens);
  // "Recruiter, Nurses" recruits them; "Nurse, Author" is both, but less surely the second.
  const isListedAfter = (rival: Mention) =>
    rival.form !== "area" && all.indexOf(rival) < all.indexOf(mention) && isSpecific(mention);
  const next = tokens[position(mention.tokens.at(-1)) + 1];
  const qualifiesNoun = next && !isParted(next) && !isGrammarWord(next.key) && rankWords.exact([next]).length === 0;
  const followsTitle = tokens.slice(1, position(mention.tokens[0]) + 1).some(isParted) && all.indexOf(mention) > 0;
  if (mention.form !== "area") return rivals.some(isListedAfter) || (qualifiesNoun && followsTitle) ? QUALIFIER : 1;
  const outranks = (rival: Mention) => {
    const isLater = all.indexOf(rival) > all.indexOf(mention);
    if (isLater) return rival.form !== "area" && tokens[position(mention.tokens.at(-1)) + 1]?.key !== "and";
    return rival.form !== "area" || !runsInto(rival, mention);
  };
  return rivals.some(outranks) ? QUALIFIER : 1;
}

/** Reads one job's title with its employer's industries. */
export function readTitle(words: readonly Token[], industries: readonly Reading[]): TitleReading {
  const served = words.findIndex(
    ({ key }, at) =>
      (key === "to" && SERVES_ANOTHER.has(words[at - 1]?.key ?? "")) ||
      (key === "the" && words[at - 2]?.key === "office"),
  );
  const applies = (meaning: TitleMeaning) => fitOf(meaning, industries) > 0;
  const own = served < 0 ? [...words] : words.slice(0, served);
  const tokens = uninvert(own, applies);
  const hits = titlePhrases.scan(tokens, applies);
  const mentions = hits.map((hit) => toMention(tokens, hit, industries));
  const weights = mentions.map((mention) => weightOf(mention, mentions, tokens));
  const readings = mentions.flatMap((mention, at) =>
    mention.readings.map(([id, strength]): Reading => [id, strength * (weights[at] ?? 0)]),
  );
  const servedOccupations = titlePhrases
    .scan(words.slice(own.length), applies)
    .flatMap(({ meanings }) => meanings.map(({ id }): Reading => [id, SERVED]));
  const ranked = levelOf(own);
  const isDeputy = own.some(({ key }) => ["deputy", "assistant", "associate", "vice"].includes(key));
  const isHead = mentions.some(({ form }) => form === "head");
  return {
    occupations: strongest([...(served > 0 && readings.length === 0 ? [ASSISTANT] : readings), ...servedOccupations]),
    level: isHead ? (isDeputy ? LEVEL.director : LEVEL.chief) : ranked,
    known: new Set(mentions.flatMap((mention) => mention.tokens)),
    qualifiers: mentions.filter((_, at) => weights[at] === QUALIFIER).flatMap((mention) => mention.tokens),
  };
}

/** Parts a title such as "Founder | Ex-nurse" into the jobs held now and those left behind. */
export function splitTitle(title: string): { now: Token[][]; before: Token[][] } {
  const jobs = splitBefore(
    tokenize(title),
    ({ key, gap }) => /[|;•·]/.test(gap) || (formerWords.has(key) && /[,&]/.test(gap)),
  );
  const held = jobs.filter((job) => !job.some(({ key }) => NOT_YET.has(key)));
  const isPast = (job: Token[]) => job.some(({ key }) => formerWords.has(key));
  return { now: held.filter((job) => !isPast(job)), before: held.filter(isPast) };
}
