import { functionTitles } from "../../knowledge/goal-kinds";
import { sectorTerms } from "../../knowledge/industries";
import { purchases, titlePhrases, workTerms } from "../../knowledge/occupations";
import { subjectTerms } from "../../knowledge/subjects";
import type { PhraseTable } from "../../text/phrase-table";
import { isParted, type Token, textOf, wordSet } from "../../text/words";
import type { Clause } from "../clauses";

export interface Mention {
  type: "role" | "industry" | "topic" | "company" | "region" | "stage" | "size" | "level";
  label: string;
  tokens: Token[];
  /** The word before it, or the last of those that opened its clause. */
  after: string;
}

const TRADE_TABLES: PhraseTable<unknown>[] = [
  titlePhrases,
  functionTitles,
  sectorTerms,
  workTerms,
  subjectTerms,
  purchases,
];
const ARTICLES = wordSet(["a", "an", "the"]);
/** Words that may stand between a name and the word that leads to it: "in rural northern Spain". */
const PASSED_OVER = wordSet([
  ...["the", "or", "and", "north", "south", "east", "west", "northern", "southern", "eastern", "western", "central"],
  ...["rural", "metro", "downtown", "upstate", "s", "n", "county", "co"],
]);

/** The words of one clause, and which mention has claimed each. Positions are token positions; `to` is exclusive. */
export class Claims {
  readonly mentions: Mention[] = [];
  readonly tokens: Token[];
  private readonly owners: (Mention | undefined)[] = [];
  private readonly tradeLengths: number[];

  constructor(
    readonly clause: Clause,
    readonly text: string,
  ) {
    this.tokens = clause.tokens;
    this.tradeLengths = this.tokens.map(() => 0);
    for (const table of TRADE_TABLES) {
      for (const from of this.tokens.keys()) {
        const to = this.endOf(table, from) ?? from;
        for (let at = from; at < to; at++) this.tradeLengths[at] = Math.max(this.tradeLength(at), to - from);
      }
    }
  }

  /** The word at a position. Just outside the clause stand the words that opened it and the next one. */
  key(at: number): string {
    if (at === -1) return this.clause.opener.split(" ").at(-1) ?? "";
    return this.tokens[at]?.key ?? (at === this.tokens.length ? this.clause.closer : "");
  }

  slice = (from: number, to: number): Token[] => this.tokens.slice(from, to);
  raw = (from: number, to = from + 1): string => textOf(this.text, this.slice(from, to));
  isFree = (at: number): boolean => at >= 0 && at < this.tokens.length && !this.owners[at];
  isCapitalised = (at: number): boolean => /^\p{Lu}/u.test(this.raw(at));
  /** A capital that the start of a sentence does not explain. */
  isName = (at: number): boolean =>
    this.isCapitalised(at) && !/(^|[.!?]\s+)$/.test(this.text.slice(0, this.tokens[at]?.start));
  /** Whether the word is free and runs on from the one before. */
  runsOn = (at: number): boolean => this.isFree(at) && !isParted(this.tokens[at] as Token);
  /** The length of the longest phrase of any trade that covers the word. */
  tradeLength = (at: number): number => this.tradeLengths[at] ?? 0;

  /** Where the table's longest phrase from here ends, within free words that run on. */
  endOf(table: PhraseTable<unknown>, from: number): number | undefined {
    if (!this.isFree(from)) return undefined;
    let limit = from + 1;
    while (this.runsOn(limit)) limit++;
    return table.longestAt(this.slice(0, limit), from)?.to;
  }

  /** Whether the words before `from` introduce a mention of this type, or list one. */
  isLedBy(leads: Set<string>, type: Mention["type"], from: number): boolean {
    let at = from - 1;
    while (this.isFree(at) && PASSED_OVER.has(this.key(at))) at--;
    return leads.has(this.key(at)) || this.owners[at]?.type === type;
  }

  claim(type: Mention["type"], from: number, to: number, label = this.raw(from, to)): void {
    let lead = from - 1;
    while (ARTICLES.has(this.key(lead)) || this.owners[lead]?.type === "size") lead--;
    const mention = { type, label, tokens: this.slice(from, to), after: this.key(lead) };
    this.mentions.push(mention);
    for (let at = from; at < to; at++) this.owners[at] = mention;
  }
}
