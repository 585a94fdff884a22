import type { CompanyFacts } from "@networking/core";
import { type Employer, employerNames } from "../knowledge/employers";
import {
  employerNameCues,
  industries,
  industryLineage,
  industryNames,
  isWithin,
  sectorTerms,
} from "../knowledge/industries";
import { companyTokens, isUnitWord } from "../respelling";
import { isEnglishWord, isPlainWord } from "../text/english";
import { isParted, type Token, tokenize, wordSet } from "../text/words";
import type { Reading } from "../traits";
import { strongest } from "./readings";

/** How surely each kind of text shows what a company is. */
const SURENESS = { label: 1, refined: 0.95, cue: 0.85, described: 0.8, hint: 0.5, term: 0.45, qualifier: 0.35 };
/** In a description, what follows these is whom the company serves: software "for hospitals" is no hospital. */
const CLIENT_MARKERS = wordSet([
  ...[
    "for",
    "to",
    "serving",
    "serves",
    "helping",
    "helps",
    "supplying",
    "supplies",
    "backing",
    "backs",
    "investing",
    "invest",
  ],
  ...[
    "used",
    "advising",
    "advises",
    "representing",
    "covering",
    "funding",
    "placing",
    "connecting",
    "selling",
    "that",
    "on",
  ],
]);

export interface CompanyReading {
  industries: Reading[];
  employer?: Employer;
  /** The description's words about the company itself, and those about whom it serves. */
  itself: Token[];
  clients: Token[];
}

export const areRelated = (one: string, other: string): boolean =>
  industryLineage(one).at(-1) === industryLineage(other).at(-1) ||
  Boolean(industries.get(one)?.near.includes(other) || industries.get(other)?.near.includes(one));

/** In "Harbour Hospital Supplies" the last cue says what the company is; in "Bank of Farming", the first. */
function readName(name: Token[]): Reading[] {
  const hits = employerNameCues.scan(name);
  const sure = hits.filter(({ meanings }) => meanings.some((cue) => cue.sure));
  const turn = name.findIndex(({ key }) => key === "of" || key === "for");
  const head = sure.findLast(({ from }) => from < turn) ?? sure.at(-1);
  const headIds = head?.meanings.filter((cue) => cue.sure).map((cue) => cue.id) ?? [];
  return hits.flatMap(({ meanings }) =>
    meanings.map(({ id, sure }): Reading => {
      if (sure && headIds.some((headId) => isWithin(id, headId))) return [id, SURENESS.cue];
      if (head && !headIds.some((headId) => isWithin(id, headId))) return [id, SURENESS.qualifier];
      // A hint that several industries share says less of each.
      return [id, SURENESS.hint / Math.sqrt(Math.min(4, meanings.length))];
    }),
  );
}

/** In "Hospital billing software" the last name says what the company is; after "of", names are its products. */
function readDescription(itself: Token[]): Reading[] {
  const terms = sectorTerms.scan(itself);
  const names = industryNames
    .scan(itself)
    .filter(
      ({ from, to }) => !terms.some((term) => term.from <= from && term.to >= to && term.to - term.from > to - from),
    );
  const isQualifier = (to: number) =>
    itself[to] !== undefined &&
    !isParted(itself[to]) &&
    !isPlainWord(itself[to].key) &&
    terms.some((term) => term.from >= to && term.from <= to + 1);
  return [
    ...names.flatMap(({ to, meanings }) =>
      meanings.map((id): Reading => [id, isQualifier(to) ? SURENESS.term : SURENESS.described]),
    ),
    ...terms.flatMap(({ meanings }) => meanings.map((id): Reading => [id, SURENESS.term])),
  ];
}

/** The well-known employer that a name is, or is a part of. "Stripe & Dot Decorators" is not a part of Stripe. */
export function wellKnownEmployer(name: string, shown: readonly string[] = []): Employer | undefined {
  const tokens = companyTokens(name);
  const [whole] = [...employerNames.exact(tokenize(name)), ...employerNames.exact(tokens)];
  const hit = employerNames.longestAt(tokens, 0);
  const employer = whole ?? hit?.meanings[0];
  if (whole || !hit || !employer) return employer;
  const rest = tokens.slice(hit.to).filter(({ key }) => !isUnitWord(key));
  const signs = [...shown, ...readName(rest).map(([id]) => id)];
  if (signs.length > 0) return signs.some((id) => areRelated(id, employer.industry)) ? employer : undefined;
  const isDistinctive = hit.to > 1 || !isEnglishWord(tokens[0]?.key ?? "");
  return rest.length === 0 || (isDistinctive && rest.length === 1) ? employer : undefined;
}

export function readCompany({ name, industry = "", description = "" }: Omit<CompanyFacts, "news">): CompanyReading {
  const words = tokenize(description);
  const marker = words.findIndex(
    ({ key, gap }, at) => at > 0 && gap !== "-" && CLIENT_MARKERS.has(key) && words[at - 1]?.key !== "not",
  );
  const itself = marker < 0 ? words : words.slice(0, marker);
  const label = tokenize(industry);
  const named = industryNames.meaningsIn(label);
  const labelled = named.length > 0 ? named : sectorTerms.meaningsIn(label);
  const employer = wellKnownEmployer(name, labelled);
  const stated = employer ? [...labelled, employer.industry] : labelled;

  const inferred = [...(employer ? [] : readName(tokenize(name))), ...readDescription(itself)].map(
    ([id, sureness]): Reading => {
      if (stated.length === 0) return [id, sureness];
      if (stated.some((wide) => isWithin(id, wide))) return [id, Math.min(SURENESS.refined, sureness + 0.25)];
      return [id, sureness * (stated.some((other) => areRelated(id, other)) ? 0.85 : 0.35)];
    },
  );
  return {
    industries: strongest([...stated.map((id): Reading => [id, SURENESS.label]), ...inferred]).slice(0, 6),
    employer,
    itself,
    clients: words.slice(itself.length),
  };
}
