import { employerNames } from "../../knowledge/employers";
import { cultureWords, formerWords } from "../../knowledge/goal-kinds";
import { type NamedPlace, placeNames, placeOfDemonym } from "../../knowledge/places";
import { isEnglishWord, isEverydayWord, isGrammarWord, isPlainWord } from "../../text/english";
import { wordSet } from "../../text/words";
import type { Claims } from "./claims";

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
const EMPLOYER_LEADS = new Set([...COMPANY_LEADS, "to", "like"]);
const BIG_CITY = 250_000;

/** "Ex-Google" keeps its prefix, which says that former staff are wanted. */
function claimCompany(claims: Claims, from: number, to: number): void {
  claims.claim("company", claims.isFree(from - 1) && formerWords.has(claims.key(from - 1)) ? from - 1 : from, to);
}

export function claimEmployer(claims: Claims, from: number): void {
  const to = claims.endOf(employerNames, from);
  if (!to || (claims.endOf(placeNames, from) ?? 0) > to) return;
  const isLed = claims.isLedBy(EMPLOYER_LEADS, "company", from);
  const standsAlone = !claims.runsOn(to) || isPlainWord(claims.key(to)) || formerWords.has(claims.key(from - 1));
  const isOrdinary = claims.slice(from, to).every(({ key }) => isEnglishWord(key) || key.length <= 3);
  const hasOtherMeaning = claims.tradeLength(from) >= to - from || claims.endOf(placeNames, from) === to;
  const isEmployer = hasOtherMeaning
    ? isLed && standsAlone && (claims.isName(from) || !isEverydayWord(claims.key(from)))
    : !isOrdinary || claims.isName(from) || (isLed && standsAlone && !isPlainWord(claims.key(from)));
  if (isEmployer && (claims.tradeLength(from) <= to - from || formerWords.has(claims.key(from - 1))))
    claimCompany(claims, from, to);
}

export function claimUnknownCompany(claims: Claims, from: number): void {
  if (!claims.isName(from) || !claims.isLedBy(COMPANY_LEADS, "company", from) || isGrammarWord(claims.key(from)))
    return;
  let to = from + 1;
  while (claims.runsOn(to) && (claims.isCapitalised(to) || claims.raw(to) === "&")) to++;
  const isTrade = claims.slice(from, to).every((_, at) => claims.tradeLength(from + at) > 0);
  const qualifiesNext = claims.runsOn(to) && !isPlainWord(claims.key(to)) && claims.key(from - 1) !== "ex";
  if (!isTrade && !qualifiesNext) claimCompany(claims, from, to);
}

/** Many towns share a name with a word, so the more ordinary the word, the more signs it takes. */
function isPlace(claims: Claims, from: number, to: number, meanings: NamedPlace[]): boolean {
  const key = claims.key(from);
  const written = claims.raw(from, to).replaceAll(".", "");
  const isLed = claims.isLedBy(PLACE_LEADS, "region", from);
  const isBig = meanings.some(({ prominence }) => prominence >= BIG_CITY);
  const isLand = meanings.some(({ parts }) => !parts[0]?.circle && parts.length > 0) && isBig;
  const isTrade = claims.tradeLength(from) >= to - from;
  const isOrdinary = claims.slice(from, to).every((token) => isEnglishWord(token.key) || isPlainWord(token.key));
  if (written.length <= 2) {
    const isUpper = written === written.toUpperCase();
    return isBig
      ? isUpper || (!isEverydayWord(key) && (isLed || !isOrdinary))
      : isUpper && isLed && claims.tradeLength(from) === 0;
  }
  if (isTrade)
    return isLed
      ? claims.isName(from) || (isBig && !isOrdinary)
      : isBig && (isLand ? claims.isName(from) || !isOrdinary : !isOrdinary);
  if (!isOrdinary) return isBig || isLed || claims.isName(from);
  return (
    (isLed && claims.isName(from) && !isPlainWord(key)) ||
    (isBig && (to - from > 1 || (!isPlainWord(key) && (isLed || claims.isName(from)))))
  );
}

export function claimRegion(claims: Claims, from: number): void {
  for (const to of [from + 2, from + 1]) {
    const place = claims.isFree(to - 1) && placeOfDemonym(claims.slice(from, to));
    const qualifiesSomeone = claims.runsOn(to) && !isGrammarWord(claims.key(to)) && !cultureWords.has(claims.key(to));
    if (place && qualifiesSomeone && claims.tradeLength(from) <= 1) {
      claims.claim("region", from, to, place);
      return;
    }
  }
  const to = claims.endOf(placeNames, from);
  if (!to || claims.tradeLength(from) > to - from) return;
  const meanings = placeNames.exact(claims.slice(from, to));
  if (!isPlace(claims, from, to, meanings)) return;
  // "Portland, Maine" is one place; "Boston, Maine" is two.
  const widerEnd = claims.endOf(placeNames, to) ?? to;
  const towns = meanings.flatMap(({ parts }) => parts.filter(({ circle }) => circle));
  const holdsIt = placeNames
    .exact(claims.slice(to, widerEnd))
    .some(({ parts: [outer, other] }) =>
      towns.some(
        ({ country, state }) =>
          !other && !outer?.circle && outer?.country === country && (outer.state ?? state) === state,
      ),
    );
  claims.claim("region", from, holdsIt && (claims.isCapitalised(to) || !isEnglishWord(claims.key(to))) ? widerEnd : to);
}
