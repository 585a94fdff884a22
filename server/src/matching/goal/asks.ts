import { hasCriteria } from "@networking/core";
import { employerNames } from "../knowledge/employers";
import {
  formerWords,
  functionTitles,
  type GoalKind,
  goalKinds,
  kindServedBy,
  personWords,
  type RoleFunction,
} from "../knowledge/goal-kinds";
import { industries } from "../knowledge/industries";
import { purchases, titlePhrases, workTerms } from "../knowledge/occupations";
import { type Place, readPlace } from "../knowledge/places";
import { askedLevels, levelOf, rankWords } from "../knowledge/seniority";
import { headCountIn, type Span, sizePhrases, stagesIn } from "../knowledge/stages";
import { readTitle } from "../reading/title";
import { companyKey, companyTokens } from "../respelling";
import type { SentenceModel } from "../sentence-model/vectors";
import { isPlainWord, stemText } from "../text/english";
import { phraseKey, type Token, textOf, tokenize } from "../text/words";
import type { Reading } from "../traits";
import type { GoalQuery } from "../types";
import { addChips, CHIP_LISTS, type Draft, mergeCriteria, readGoal } from "./drafts";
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
  employer?: string;
}

export interface Exclusion {
  topic: Topic;
  role: WantedRole;
  company: WantedCompany;
  places: Place[];
  /** Set where the chip names nothing but a rank: "managers", "execs". */
  level?: number;
}

/** One ask of a goal, with each chip read into what can be held against a profile. */
export interface Ask {
  kind: GoalKind;
  roles: WantedRole[];
  sectors: Topic[];
  companies: WantedCompany[];
  levels: { label: string; level: number }[];
  regions: { label: string; places: Place[]; stems: string; isIncidental: boolean }[];
  /** How far dealing with a wanted industry counts as being in it: fully for an investor, hardly for a customer. */
  sectorFocus: number;
  stage?: { label: string; stages?: Span; headCount?: Span };
  background: (Topic & { isIncidental: boolean })[];
  exclusions: Exclusion[];
  /** What the user sells or does, and the occupations that buy it or share it. */
  own?: Topic;
  offer?: string;
  counterparts: string[];
  /** Who usually decides purchases in the wanted industries. */
  sectorBuyers: string[];
  /** The whole ask as one text, for what the chips miss apart. */
  gist: Topic;
}

/** The description groups the chips into asks; a chip that the user removed goes, and one they added joins each ask. */
function applyChips({ description, criteria }: GoalQuery): Draft[] {
  const drafts = readGoal(description);
  const parsed = mergeCriteria(drafts);
  const isIn = (chips: string[], chip: string) => chips.some((other) => phraseKey(other) === phraseKey(chip));
  const edited = drafts.map((draft) => {
    const own = { ...draft.criteria };
    for (const list of CHIP_LISTS) {
      own[list] = own[list].filter((chip) => isIn(criteria[list], chip));
      if (list !== "roles")
        addChips(
          own[list],
          criteria[list].filter((chip) => !isIn(parsed[list], chip)),
        );
    }
    if (criteria.stage !== parsed.stage) own.stage = criteria.stage;
    return { ...draft, criteria: own, lostRoles: draft.criteria.roles.length > 0 && own.roles.length === 0 };
  });
  const heir = edited.find(({ lostRoles }) => lostRoles) ?? edited[0];
  if (heir)
    addChips(
      heir.criteria.roles,
      criteria.roles.filter((chip) => !isIn(parsed.roles, chip)),
    );
  const standing = edited.filter((draft) => !draft.lostRoles || draft.criteria.roles.length > 0);
  return (standing.length > 0 ? standing : edited).filter((draft) => hasCriteria(draft.criteria));
}

function toRole(label: string, employers: readonly Reading[]): WantedRole {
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
  const occupations = playing && playing.to === tokens.length ? [] : named.length > 0 ? named : anywhere;
  const qualifiers = new Set(title.qualifiers);
  const rest = tokens.filter(
    (token) =>
      (!known.has(token) ||
        qualifiers.has(token) ||
        (playing && title.known.has(token) && tokens.indexOf(token) < playing.from)) &&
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
    level: playing ? undefined : title.level,
    isFormer: tokens.length < all.length,
    specialty: hasSpecialty ? toTopic(textOf(label, rest), rest) : undefined,
  };
}

const toCompany = (label: string): WantedCompany => ({
  label,
  key: companyKey(label),
  employer: [...employerNames.exact(tokenize(label)), ...employerNames.exact(companyTokens(label))][0]?.name,
});

function toExclusion(label: string): Exclusion {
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

function toStage(label: string): Ask["stage"] {
  const tokens = tokenize(label);
  const stages = stagesIn(tokens);
  if (stages) return { label, stages: /later|\+|beyond|above/i.test(label) ? [stages[0], Infinity] : stages };
  return { label, headCount: sizePhrases.meaningsIn(tokens)[0] ?? headCountIn(label) };
}

function toAsk({ kind, criteria, incidental, own, offer }: Draft): Ask {
  const sectors = criteria.industries.map((label) => toTopic(label));
  const companies = criteria.companies.map(toCompany);
  const employerIndustries = [
    ...sectors.flatMap((sector) => sector.industries),
    ...companies.flatMap(({ label }) => employerNames.exact(tokenize(label)).map(({ industry }) => industry)),
  ];
  const background = criteria.background.map((label) => ({
    ...toTopic(label),
    isIncidental: incidental.includes(label),
  }));
  const setting = [...employerIndustries, ...background.flatMap((topic) => topic.industries)];
  const roles = criteria.roles.map((label) =>
    toRole(
      label,
      setting.map((id): Reading => [id, 1]),
    ),
  );
  const ownTokens = own.map((label) => tokenize(label));
  const counterparts = ownTokens.flatMap((tokens) =>
    kind === "job"
      ? readTitle(tokens, []).occupations.map(([id]) => id)
      : [...purchases.meaningsIn(tokens), ...(kind === "sell" ? workTerms.meaningsIn(tokens) : [])],
  );
  // Chips that the user has replaced can change what the goal is for: investors are not told of as hires.
  const served = roles.flatMap(({ occupations }) => occupations.map(kindServedBy));
  const isStale =
    goalKinds[kind].servedBy.length > 0 &&
    !["advice", "partner"].includes(kind) &&
    served.length > 0 &&
    !served.includes(kind);
  const specialties = roles.flatMap(({ specialty }) => (specialty ? [{ ...specialty, isIncidental: false }] : []));
  return {
    kind: goalKinds[isStale ? (served[0] ?? "meet") : kind],
    sectorFocus: goalKinds[kind].sectorFocus,
    roles,
    sectors,
    companies,
    levels: criteria.seniority.flatMap((label) => {
      const level = askedLevels.meaningsIn(tokenize(label))[0] ?? levelOf(tokenize(label));
      return level === undefined ? [] : [{ label, level }];
    }),
    regions: criteria.regions.map((label) => ({
      label,
      places: readPlace(label),
      stems: stemText(tokenize(label)),
      isIncidental: incidental.includes(label),
    })),
    stage: criteria.stage ? toStage(criteria.stage) : undefined,
    background: [...specialties, ...background],
    exclusions: criteria.exclude.map(toExclusion),
    own: own.length > 0 && !goalKinds[kind].usesContext ? toTopic(own.slice(0, 3).join(", ")) : undefined,
    offer,
    counterparts,
    sectorBuyers: employerIndustries.flatMap((id) => industries.get(id)?.buyers ?? []),
    gist: toTopic(
      [
        ...roles
          .filter(({ plays }) => plays?.id !== "decision-maker" && plays?.id !== "hiring-manager")
          .map(({ topic }) => topic.label),
        ...criteria.industries,
        ...criteria.background,
      ].join(", "),
    ),
  };
}

export async function asksOf(goal: GoalQuery, model?: SentenceModel): Promise<Ask[]> {
  const asks = applyChips(goal).map(toAsk);
  const topics = asks
    .flatMap((ask) =>
      [...ask.roles.map(({ topic }) => topic), ...ask.sectors, ...ask.background, ask.gist, ask.own ?? []].flat(),
    )
    .filter(({ label }) => label);
  const vectors = await model?.embed(
    topics.map(({ label }) => label),
    true,
  );
  for (const [at, topic] of topics.entries()) topic.vector = vectors?.[at];
  return asks;
}
