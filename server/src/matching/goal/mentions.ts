import { employerNames } from "../knowledge/employers";
import {
  cultureWords,
  dutyVerbs,
  formerWords,
  functionTitles,
  organisationWords,
  personWords,
} from "../knowledge/goal-kinds";
import { industryNames, sectorTerms } from "../knowledge/industries";
import { purchases, titlePhrases, workTerms } from "../knowledge/occupations";
import { placeNames, placeOfDemonym } from "../knowledge/places";
import { askedLevels, LEVEL, rankWords } from "../knowledge/seniority";
import { sizePhrases, stagePhrases } from "../knowledge/stages";
import { isEnglishWord, isEverydayWord, isGrammarWord, isPlainWord } from "../text/english";
import type { PhraseTable } from "../text/phrase-table";
import { isParted, type Token, textOf, wordSet } from "../text/words";
import type { Clause } from "./clauses";

export interface Mention {
  type: "role" | "industry" | "topic" | "company" | "region" | "stage" | "size" | "level";
  label: string;
  tokens: Token[];
  /** The word before it, or what opened its clause. */
  after: string;
}

const PLACE_LEADS = wordSet([
  "in",
  "near",
  "around",
  "across",
  "from",
  "throughout",
  "based",
  "outside",
  "greater",
  "remote",
]);
const COMPANY_LEADS = wordSet(["at", "into", "from", "ex"]);
const COMPASS = wordSet([
  "the",
  "north",
  "south",
  "east",
  "west",
  "northern",
  "southern",
  "eastern",
  "western",
  "central",
  "rural",
  "metro",
  "downtown",
  "upstate",
  "s",
  "n",
  "county",
  "co",
]);
const LIST_WORDS = wordSet(["or", "and"]);
const HEAD_COUNT_WORDS = wordSet(["employee", "staff", "people", "person", "headcount", "fte"]);
const AGENT_NOUN = /(?<=\w{3})(ist|er|or|ian|eer|man|smith|wright)$/;
const BIG_CITY = 250_000;
const TRADE_TABLES: PhraseTable<unknown>[] = [titlePhrases, functionTitles, sectorTerms, workTerms, purchases];

/** Claims the words of one clause, the least ambiguous kinds of mention first. */
class ClauseReader {
  private readonly mentions: Mention[] = [];
  private readonly owners: (Mention | undefined)[] = [];
  /** At each position, the length of the longest phrase of any trade that covers it. */
  private readonly tradeLength: number[];
  private readonly tokens: Token[];

  constructor(
    private readonly clause: Clause,
    private readonly text: string,
  ) {
    this.tokens = clause.tokens;
    this.tradeLength = this.tokens.map(() => 0);
    for (const table of TRADE_TABLES) {
      for (const from of this.tokens.keys()) {
        const to = this.endOf(table, from) ?? from;
        for (let at = from; at < to; at++) this.tradeLength[at] = Math.max(this.tradeLength[at] ?? 0, to - from);
      }
    }
  }

  read(): Mention[] {
    const steps = [
      this.stage,
      this.employer,
      this.region,
      this.headCount,
      this.unknownCompany,
      this.role,
      this.qualifier,
      this.phrase,
    ];
    for (const step of steps) {
      for (let at = 0; at < this.tokens.length; at++) if (!this.owners[at]) step.call(this, at);
    }
    return this.mentions.sort((a, b) => (a.tokens[0]?.start ?? 0) - (b.tokens[0]?.start ?? 0));
  }

  private key = (at: number): string =>
    this.tokens[at]?.key ?? (at === -1 ? (this.clause.opener.split(" ").at(-1) ?? "") : "");
  private raw = (from: number, to = from + 1): string => textOf(this.text, this.tokens.slice(from, to));
  private isCapitalised = (at: number): boolean => /^\p{Lu}/u.test(this.raw(at));
  /** Whether the word is unclaimed and runs on from the one before. */
  private runsOn = (at: number): boolean =>
    Boolean(this.tokens[at]) && !this.owners[at] && !isParted(this.tokens[at] as Token);

  private endOf(table: PhraseTable<unknown>, from: number): number | undefined {
    if (!this.tokens[from] || this.owners[from]) return undefined;
    let limit = from + 1;
    while (this.runsOn(limit)) limit++;
    return table.longestAt(this.tokens.slice(0, limit), from)?.to;
  }

  private claim(type: Mention["type"], from: number, to: number, label = this.raw(from, to)): void {
    let lead = from - 1;
    while (["a", "an", "the"].includes(this.key(lead)) || this.owners[lead]?.type === "size") lead--;
    const mention = { type, label, tokens: this.tokens.slice(from, to), after: this.key(lead) };
    this.mentions.push(mention);
    for (let at = from; at < to; at++) this.owners[at] = mention;
  }

  /** Whether the words before `from` introduce a mention of this type, or list one. */
  private isLedBy(leads: Set<string>, type: Mention["type"], from: number): boolean {
    let at = from - 1;
    while (at >= 0 && !this.owners[at] && (COMPASS.has(this.key(at)) || LIST_WORDS.has(this.key(at)))) at--;
    return leads.has(this.key(at)) || this.owners[at]?.type === type;
  }

  private stage(from: number): void {
    const to = this.endOf(stagePhrases, from);
    // Farms have seed too.
    const isMoney = /rais|round|invest|fund|\bvcs?\b|angel|stage|startup|che(ck|que)|capital|\$/i.test(this.text);
    if (to && (to - from > 1 || isMoney)) this.claim("stage", from, to);
  }

  private employer(from: number): void {
    const to = this.endOf(employerNames, from);
    if (!to || (this.tradeLength[from] ?? 0) > to - from || (this.endOf(placeNames, from) ?? 0) > to) return;
    const isLed = this.isLedBy(COMPANY_LEADS, "company", from);
    const isOrdinary = this.tokens.slice(from, to).every(({ key }) => isEnglishWord(key));
    const isAmbiguous = (this.tradeLength[from] ?? 0) === to - from || this.endOf(placeNames, from) === to;
    const standsAlone = !this.runsOn(to) || isPlainWord(this.key(to));
    const isName = this.isCapitalised(from) && (this.tokens[from]?.start ?? 0) > 0;
    if (isAmbiguous ? isLed && standsAlone : !isOrdinary || isName || (isLed && standsAlone))
      this.claim("company", from, to);
  }

  private region(from: number): void {
    for (const to of [from + 2, from + 1]) {
      const place = to <= this.tokens.length && placeOfDemonym(this.tokens.slice(from, to));
      const qualifiesSomeone = this.runsOn(to) && !isGrammarWord(this.key(to)) && !cultureWords.has(this.key(to));
      if (place && qualifiesSomeone && (this.tradeLength[from] ?? 0) <= 1) return this.claim("region", from, to, place);
    }
    let to = this.endOf(placeNames, from);
    if (!to || (this.tradeLength[from] ?? 0) > to - from) return;
    const words = this.tokens.slice(from, to);
    const meanings = placeNames.exact(words);
    const isLed = this.isLedBy(PLACE_LEADS, "region", from);
    const isBig = meanings.some(({ prominence }) => prominence >= BIG_CITY);
    const isName = this.isCapitalised(from) && (words[0]?.start ?? 0) > 0;
    const isTrade = this.tradeLength[from] === to - from;
    const isOrdinary = isTrade || words.every(({ key }) => isEnglishWord(key) || isPlainWord(key));
    const isShort = this.raw(from, to).replaceAll(".", "").length <= 2;
    const isUpper = this.raw(from, to) === this.raw(from, to).toUpperCase();
    const isPlace = isShort
      ? isBig
        ? isUpper || (!isEverydayWord(this.key(from)) && (isLed || !isOrdinary))
        : isUpper && isLed && !isTrade
      : isOrdinary
        ? (isLed && isName) ||
          (isBig && (to - from > 1 || (!isPlainWord(this.key(from)) && (isName || (isLed && !isTrade)))))
        : isBig || isLed || isName;
    if (!isPlace) return;
    // "Portland, Maine" is one place.
    const wider = this.endOf(placeNames, to);
    const holdsIt =
      wider &&
      placeNames
        .exact(this.tokens.slice(to, wider))
        .some(
          ({ parts: [outer, other] }) =>
            !other &&
            !outer?.circle &&
            meanings.some(
              ({ parts: [inner] }) =>
                inner?.circle && inner.country === outer?.country && (!outer?.state || outer.state === inner.state),
            ),
        );
    if (holdsIt && (this.isCapitalised(to) || !isEnglishWord(this.key(to)))) to = wider;
    this.claim("region", from, to);
  }

  private headCount(at: number): void {
    if (!HEAD_COUNT_WORDS.has(this.key(at)) || !/^\d+$/.test(this.key(at - 1))) return;
    let from = at - 1;
    while (from > 0 && /^(\d+|to|under|over|than|fewer|less|more)$/.test(this.key(from - 1))) from--;
    this.claim("size", from, at + 1);
  }

  private unknownCompany(from: number): void {
    if (!this.isCapitalised(from) || !this.isLedBy(COMPANY_LEADS, "company", from) || isGrammarWord(this.key(from)))
      return;
    let to = from + 1;
    while (this.runsOn(to) && (this.isCapitalised(to) || this.raw(to) === "&")) to++;
    const isTrade = this.tradeLength.slice(from, to).every((length) => length > 0);
    const qualifiesNext = this.runsOn(to) && !isPlainWord(this.key(to));
    if (!isTrade && !qualifiesNext) this.claim("company", from, to);
  }

  /** Where a run of titles, areas of work and rank words ends, and whether it amounts to a role. */
  private roleEnd(from: number): number | undefined {
    let [at, end, hasArea, hasRank] = [from, undefined as number | undefined, false, false];
    while (at === from || this.runsOn(at)) {
      const title = this.endOf(titlePhrases, at) ?? at;
      const rank = this.endOf(rankWords, at) ?? at;
      const next = Math.max(title, rank, this.endOf(functionTitles, at) ?? at);
      if (next > at && (this.endOf(industryNames, at) ?? 0) > next) break;
      if (next === at) {
        const joinsArea =
          this.key(at) === "of" && hasRank && !hasArea && this.runsOn(at + 1) && !isPlainWord(this.key(at + 1));
        if (hasArea && !end && personWords.has(this.key(at))) return at + 1;
        if (!joinsArea) break;
        end = at = this.endOf(titlePhrases, at + 1) ?? this.endOf(sectorTerms, at + 1) ?? at + 2;
        break;
      }
      const meanings = titlePhrases.exact(this.tokens.slice(at, next));
      const isArea =
        rank < next &&
        meanings.length > 0 &&
        meanings.every(({ form, at }) => form === "area" || at) &&
        meanings.some(({ form }) => form === "area");
      const isAdjective =
        rank === next &&
        /^(senior|junior|lead|chief|master|graduate|staff|student|volunteer|professional|expert)$/.test(this.key(at));
      if (isArea && end && !hasRank) break;
      if (isArea ? hasRank : !isAdjective || at > from || this.raw(at).endsWith("s")) end = next;
      hasArea ||= isArea;
      hasRank = rank === next || (hasRank && isArea);
      at = next;
    }
    const isDuty =
      hasArea && dutyVerbs.has(this.key(from - 1)) && /^(who|someone|anyone|somebody)/.test(this.clause.opener);
    return end ?? (isDuty && (this.key(from - 1) !== "in" || !this.endOf(industryNames, from)) ? at : undefined);
  }

  private role(at: number): void {
    let to = this.roleEnd(at);
    const isUnknownTrade = !this.tradeLength[at] && !isPlainWord(this.key(at)) && !isEverydayWord(this.key(at));
    if (
      !to &&
      isUnknownTrade &&
      AGENT_NOUN.test(this.key(at)) &&
      (!this.runsOn(at + 1) || isPlainWord(this.key(at + 1)))
    )
      to = at + 1;
    if (!to || (this.tradeLength[at] ?? 0) > to - at) return;
    // An industry before a title is a criterion of its own, unless the two are one known title: "hospital CIO".
    let from = at;
    const industryEnd = this.endOf(industryNames, at);
    if (
      industryEnd &&
      industryEnd < to &&
      (this.endOf(titlePhrases, at) ?? 0) <= industryEnd &&
      this.roleEnd(industryEnd) === to
    ) {
      const rest = this.tokens.slice(industryEnd, to);
      if (rankWords.exact(rest).length === 0 || !this.endOf(titlePhrases, at)) return;
    }
    const endsIndustry = (end: number) => [1, 2, 3].some((length) => this.endOf(industryNames, end - length) === end);
    while (from > 0 && this.runsOn(from) && !this.owners[from - 1] && !endsIndustry(from)) {
      const key = this.key(from - 1);
      const isSize = sizePhrases.exact(this.tokens.slice(from - 1, from)).length > 0;
      if (
        isSize ||
        /^\d+$/.test(key) ||
        this.endOf(askedLevels, from - 1) ||
        (isPlainWord(key) && (this.tradeLength[from - 1] ?? 0) < 2) ||
        isGrammarWord(key)
      )
        break;
      from--;
      if (formerWords.has(key)) break;
    }
    this.claim("role", from, to);
  }

  private qualifier(from: number): void {
    for (const [type, table] of [
      ["level", askedLevels],
      ["size", sizePhrases],
      ["level", rankWords],
    ] as const) {
      const to = this.endOf(table, from);
      if (!to || (this.tradeLength[from] ?? 0) > to - from) continue;
      const level = rankWords.exact(this.tokens.slice(from, to)).at(-1);
      if (table !== rankWords || /^(senior|junior|entry)$/.test(this.key(from)) || level === LEVEL.vp)
        return this.claim(type, from, to);
    }
  }

  /** What is left: a run of telling words. It is an industry where it names one, and else a topic. */
  private phrase(from: number): void {
    const tells = (at: number) =>
      (this.tradeLength[at] ?? 0) > 1 ||
      (/^[A-Z]{2,}$/.test(this.raw(at)) && !isGrammarWord(this.key(at))) ||
      !(isPlainWord(this.key(at)) || formerWords.has(this.key(at)) || /^\d+(\p{L}{0,2})$/u.test(this.key(at)));
    if (!tells(from)) return;
    let to = from + 1;
    const isHyphenated = (at: number) => /^[-(]$/.test(this.tokens[at]?.gap ?? "");
    while (this.tokens[to] && !this.owners[to] && (isHyphenated(to) || (this.runsOn(to) && tells(to)))) to++;
    const words = this.tokens.slice(from, to);
    const isOrganisation =
      organisationWords.has(this.key(to - 1)) || (this.runsOn(to) && organisationWords.has(this.key(to)));
    const isKnown = this.tradeLength.slice(from, to).some((length) => length > 0);
    const isVerb = to - from === 1 && !isKnown && (/(ed|ly)$/.test(this.key(from)) || this.key(from).length < 2);
    if (isVerb || (!isKnown && to - from === 1 && isEverydayWord(this.key(from)))) return;
    const isIndustry =
      industryNames.scan(words).length > 0 || (isOrganisation && !organisationWords.has(this.key(from)));
    this.claim(isIndustry ? "industry" : "topic", from, to);
  }
}

export const readMentions = (clause: Clause, text: string): Mention[] => new ClauseReader(clause, text).read();
