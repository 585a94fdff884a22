import { MAX_REASON_LENGTH, MAX_REASONS, type Reason } from "@networking/core";
import { employerNames } from "./knowledge/employers";
import { industries, industryNames } from "./knowledge/industries";
import { isKindOf, occupations, titlePhrases } from "./knowledge/occupations";
import { allFields, fieldText, sourceOfField } from "./profile-fields";
import { traitsWithoutVectors } from "./reading/profile";
import { inYears, yearsIn } from "./reasons/wording";
import { isEnglishWord } from "./text/english";
import { joinKeys, phraseKey, type Token, tokenize } from "./text/words";
import type { GoalQuery, Profile } from "./types";

const FIGURE =
  /\d|^(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|thirty|forty|fifty|dozen|decade|hundred|thousand|million|billion)$/;
const CLAIMS_A_TITLE = new Set(["as", "is", "was", "been", "former", "ex"]);
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

function holdsWholeWords(text: string, quote: string): boolean {
  for (let at = text.indexOf(quote); at >= 0 && WORD_CHARACTER.test(quote); at = text.indexOf(quote, at + 1)) {
    const splitsWord = (edge: number) =>
      WORD_CHARACTER.test(text[edge - 1] ?? "") && WORD_CHARACTER.test(text[edge] ?? "");
    if (!splitsWord(at) && !splitsWord(at + quote.length)) return true;
  }
  return false;
}

/** What the knowledge says of this person's work and employers, and of what the goal names. */
function knowledgeOf(profile: Profile, goalTexts: string[]) {
  const { current, past } = traitsWithoutVectors(profile);
  const jobs = [current, ...past];
  const goalWords = goalTexts.map((text) => tokenize(text));
  const held = jobs.flatMap((job) => job.occupations.map(([id]) => id));
  const work = [...held, ...goalWords.flatMap((words) => titlePhrases.meaningsIn(words).map(({ id }) => id))];
  const sectors = [
    ...jobs.flatMap((job) => job.industries.map(([id]) => id)),
    ...goalWords.flatMap((words) => industryNames.meaningsIn(words)),
  ];
  const texts = [
    ...work
      .flatMap((id) => occupations.get(id) ?? [])
      .flatMap(({ name, plural, duty, leads = "" }) => [name, plural, duty, leads]),
    ...sectors.flatMap((id) => industries.get(id) ?? []).flatMap(({ name, one, field }) => [name, one, field]),
  ];
  return { held, says: phraseFinder(texts) };
}

/** What a reason may name. The knowledge is slow to gather and seldom needed, so it is gathered on demand. */
function supportFor(profile: Profile, { description, criteria }: GoalQuery) {
  const goal = [description, ...Object.values(criteria).flat()].filter((text) => text !== undefined);
  const facts = allFields(profile).map(([field, text]) =>
    /\.(start|end|date)$/.test(field) ? text.slice(0, 4) : text,
  );
  const states = phraseFinder([...facts, ...profile.experience.map((job) => inYears(yearsIn(job))), ...goal]);
  let gathered: ReturnType<typeof knowledgeOf> | undefined;
  const knowledge = () => {
    gathered ??= knowledgeOf(profile, goal);
    return gathered;
  };
  return {
    states,
    says: (tokens: readonly Token[]) => states(tokens) || knowledge().says(tokens),
    holds: (occupation: string) => knowledge().held.some((own) => isKindOf(own, occupation)),
  };
}

function phraseFinder(texts: string[]): (tokens: readonly Token[]) => boolean {
  const phrases = ` ${texts.map(phraseKey).join(" | ")} `;
  return (tokens) => phrases.includes(` ${joinKeys(tokens)} `);
}

function namesOnlySupported(text: string, { holds, says, states }: ReturnType<typeof supportFor>): boolean {
  const tokens = tokenize(text);
  const isCapital = (token: Token) => /\p{Lu}/u.test(text[token.start] ?? "");
  const wordsHold = tokens.every((token, at) => {
    if (FIGURE.test(token.key)) return says(tokens[at + 1]?.key === "year" ? tokens.slice(at, at + 2) : [token]);
    const opensSentence = at === 0 || /[.!?]\s/.test(token.gap);
    return !isCapital(token) || (opensSentence && isEnglishWord(token.key)) || says([token]);
  });
  const employersHold = employerNames.scan(tokens).every(({ from, to }) => {
    const name = tokens.slice(from, to);
    return !name.every(isCapital) || says(name) || (from === 0 && to === 1 && tokens[1]?.key === "at");
  });
  const titlesHold = titlePhrases
    .scan(tokens, ({ at, form }) => !at && form !== "area")
    .every(({ from, to, meanings }) => {
      const lead = tokens.slice(0, from).findLast(({ key }) => !["a", "an", "the"].includes(key));
      const isClaimed = CLAIMS_A_TITLE.has(lead?.key ?? "");
      return !isClaimed || states(tokens.slice(from, to)) || meanings.some(({ id }) => holds(id));
    });
  const quotesHold = [...text.matchAll(/[“"]([^“”"]+)[”"]/g)].every(
    ([, quote = ""]) => states(tokenize(quote)) || !WORD_CHARACTER.test(quote),
  );
  return wordsHold && employersHold && titlesHold && quotesHold;
}

/**
 * The one check on every Scorer's reasons. A reason goes if a quote is not in the stored profile, or if its text names
 * an employer, a title or a figure that neither the profile nor the goal supports.
 */
export function groundedReasons(reasons: readonly Reason[], profile: Profile, goal: GoalQuery): Reason[] {
  const support = supportFor(profile, goal);
  const isGrounded = ({ text, criterion, evidence }: Reason) =>
    text.trim() !== "" &&
    text.length <= MAX_REASON_LENGTH &&
    criterion !== "" &&
    evidence.length > 0 &&
    evidence.every(({ field, quote }) => holdsWholeWords(fieldText(profile, field) ?? "", quote)) &&
    namesOnlySupported(text, support);
  return reasons
    .filter(isGrounded)
    .slice(0, MAX_REASONS)
    .map((reason) => ({
      ...reason,
      evidence: reason.evidence.map((item) => ({ ...item, source: sourceOfField(profile, item.field) })),
    }));
}
