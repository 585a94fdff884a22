import { type Employer, employerNames } from "../knowledge/employers";
import { formerWords, functionTitles, personWords, type RoleFunction } from "../knowledge/goal-kinds";
import { titlePhrases, workTerms } from "../knowledge/occupations";
import { type Place, readPlace } from "../knowledge/places";
import { askedLevels, LEVEL, levelOf, rankWords } from "../knowledge/seniority";
import { headCountIn, type Span, sizePhrases, stagesIn } from "../knowledge/stages";
import { readTitle } from "../reading/title";
import { companyKey, companyTokens } from "../respelling";
import { isPlainWord } from "../text/english";
import { type Token, textOf, tokenize } from "../text/words";
import type { Reading } from "../traits";
import { type Topic, toTopic } from "./topics";

export interface WantedRole {
  topic: Topic;
  occupations: string[];
  plays?: RoleFunction;
  level?: number;
  /** Whether someone who has left the job will do, or is even preferred. */
  isFormer: boolean;
  /** Words of the chip that no occupation accounts for: the "SBA" in "SBA lender". */
  specialty?: Topic;
}

export interface WantedCompany {
  label: string;
  key: string;
  employer?: Employer;
  /** Whether its former staff will do. */
  isFormer: boolean;
}

export interface Exclusion {
  topic: Topic;
  role: WantedRole;
  company: WantedCompany;
  places: Place[];
  /** Set where the chip names nothing but a rank: "managers", "execs". */
  level?: number;
}

export interface WantedStage {
  label: string;
  stages?: Span;
  headCount?: Span;
}

export function toRole(label: string, employers: readonly Reading[]): WantedRole {
  const all = tokenize(label);
  const tokens = all.filter(({ key }) => !formerWords.has(key));
  const title = readTitle(tokens, employers);
  const [playing] = functionTitles.scan(tokens);
  const known = new Set<Token>(title.known);
  for (const { from, to } of [...rankWords.scan(tokens), ...(playing ? [playing] : [])]) {
    for (const token of tokens.slice(from, to)) known.add(token);
  }
  const surest = title.occupations[0]?.[1] ?? 0;
  const named = title.occupations.filter(([, strength]) => strength >= surest * 0.9).map(([id]) => id);
  // A title that needs an employer to read ("pilot") takes any of its meanings where the goal names none.
  const anywhere = playing || rankWords.exact(tokens).length > 0 ? [] : titlePhrases.exact(tokens).map(({ id }) => id);
  const isPart =
    playing !== undefined &&
    playing.to === tokens.length &&
    titlePhrases.scan(tokens).every(({ from, to }) => to < tokens.length || from >= playing.from);
  const byWork = named.length + anywhere.length === 0 ? workTerms.meaningsIn(tokens).slice(0, 3) : [];
  // "Policy maker" is an occupation of its own, and no maker of policies to order from.
  const occupations = isPart ? [] : named.length > 0 ? named : [...anywhere, ...byWork];
  const qualifiers = new Set(title.qualifiers);
  const rest = tokens.filter(
    (token) =>
      (!known.has(token) ||
        qualifiers.has(token) ||
        (isPart && playing && title.known.has(token) && tokens.indexOf(token) < playing.from)) &&
      !isPlainWord(token.key) &&
      !personWords.has(token.key),
  );
  const hasSpecialty =
    rest.length > 0 &&
    anywhere.length + occupations.length + Number(Boolean(playing)) > 0 &&
    !(named.length === 0 && anywhere.length > 0);
  return {
    topic: toTopic(label, tokens),
    occupations,
    plays: occupations.length === 0 ? playing?.meanings[0] : undefined,
    // A title's "leader" leads a team; the leaders that a goal asks for head the function.
    level: isPart ? undefined : /leaders$/i.test(label) ? LEVEL.director : title.level,
    isFormer: tokens.length < all.length,
    specialty: hasSpecialty ? toTopic(textOf(label, rest), rest) : undefined,
  };
}

export function toCompany(label: string, takesAlumni = false): WantedCompany {
  const [first, second] = tokenize(label);
  const isFormer = first !== undefined && second !== undefined && formerWords.has(first.key);
  const name = isFormer ? label.slice(second.start) : label;
  const [employer] = [...employerNames.exact(tokenize(name)), ...employerNames.exact(companyTokens(name))];
  return { label, key: companyKey(name), employer, isFormer: isFormer || takesAlumni };
}

export function toExclusion(label: string): Exclusion {
  const tokens = tokenize(label);
  const topic = toTopic(label);
  const isRank = askedLevels.exact(tokens).length + rankWords.exact(tokens).length > 0;
  const isTrade = topic.sectors.length + topic.work.length > 0 || isRank;
  return {
    topic,
    role: toRole(label, []),
    company: toCompany(label),
    places: isTrade ? [] : readPlace(label),
    level: isRank ? (askedLevels.exact(tokens)[0] ?? levelOf(tokens)) : undefined,
  };
}

export function toStage(label: string): WantedStage {
  const tokens = tokenize(label);
  const stages = stagesIn(tokenize(label.replace(/(?<=series \w)(\W+|\s(?:or|to|and)\s)(?=[b-e]$)/i, " series ")));
  if (stages) return { label, stages: /later|\+|beyond|above/i.test(label) ? [stages[0], Infinity] : stages };
  return { label, headCount: sizePhrases.meaningsIn(tokens)[0] ?? headCountIn(label) };
}
