import { hasCriteria } from "@networking/core";
import { type Employer, employerNames } from "../knowledge/employers";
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
import { occupations as occupationsById, purchases, titlePhrases, workTerms } from "../knowledge/occupations";
import { type Place, readPlace } from "../knowledge/places";
import { askedLevels, levelOf, rankWords } from "../knowledge/seniority";
import { headCountIn, type Span, sizePhrases, stagesIn } from "../knowledge/stages";
import { readTitle } from "../reading/title";
import { companyKey, companyTokens } from "../respelling";
import type { SentenceModel } from "../sentence-model/vectors";
import { midSentence } from "../text/casing";
import { isPlainWord, stemText } from "../text/english";
import { type Token, textOf, tokenize } from "../text/words";
import type { Reading } from "../traits";
import type { GoalQuery } from "../types";
import { addChips, CHIP_LISTS, hasChip, mergeCriteria } from "./chips";
import { type Draft, readGoal } from "./drafts";
import { type Topic, toTopic } from "./topics";

const MAX_CONTEXT = 4;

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

/** One ask of a goal, with each chip read into what can be held against a profile. */
export interface Ask {
  kind: GoalKind;
  roles: WantedRole[];
  /** Those of all its roles, and the industries where such people work. */
  occupations: string[];
  homes: string[];
  sectors: Topic[];
  companies: WantedCompany[];
  levels: { label: string; level: number }[];
  regions: { label: string; places: Place[]; stems: string; isIncidental: boolean }[];
  /** How far dealing with a wanted industry counts as being in it: fully for an investor, hardly for a customer. */
  sectorFocus: number;
  stage?: { label: string; stages?: Span; headCount?: Span };
  background: (Topic & { isIncidental: boolean; isSpecialty?: boolean })[];
  exclusions: Exclusion[];
  /** What the user sells or does, and the occupations that buy it or share it. */
  own?: Topic;
  /** The same, phrase by phrase, for reasons to refer to. */
  context: Topic[];
  /** What a profile says of someone who is open to this kind of goal. */
  readiness?: Topic;
  offer?: string;
  counterparts: string[];
  /** Who usually decides purchases in the wanted industries. */
  sectorBuyers: string[];
  /** The chips as one text, for what they miss apart. */
  gist: Topic;
  /** The goal's own words for the ask, or the chips again once the user has edited them. */
  wording: Topic;
  /** The user's own occupations and industries: a peer is seldom whom they need. */
  peers: { occupations: string[]; industries: string[] };
}

/** The description groups the chips into asks; a chip that the user removed goes, and one they added joins each ask. */
function applyChips({ description, criteria }: GoalQuery): Draft[] {
  const drafts = readGoal(description);
  const parsed = mergeCriteria(drafts);
  const isEdited =
    parsed.stage !== criteria.stage || CHIP_LISTS.some((list) => parsed[list].join() !== criteria[list].join());
  const edited = drafts.map((draft) => {
    const own = { ...draft.criteria };
    for (const list of CHIP_LISTS) {
      own[list] = own[list].filter((chip) => hasChip(criteria[list], chip));
      if (list !== "roles")
        addChips(
          own[list],
          criteria[list].filter((chip) => !hasChip(parsed[list], chip)),
        );
    }
    if (criteria.stage !== parsed.stage) own.stage = criteria.stage;
    return {
      ...draft,
      ...(isEdited && { wording: "" }),
      criteria: own,
      lostRoles: draft.criteria.roles.length > 0 && own.roles.length === 0,
    };
  });
  const heir = edited.find(({ lostRoles }) => lostRoles) ?? edited[0];
  if (heir)
    addChips(
      heir.criteria.roles,
      criteria.roles.filter((chip) => !hasChip(parsed.roles, chip)),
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
  const isPart =
    playing !== undefined &&
    playing.to === tokens.length &&
    titlePhrases.scan(tokens).every(({ from, to }) => to < tokens.length || from >= playing.from);
  const byWork = named.length + anywhere.length === 0 ? workTerms.meaningsIn(tokens).slice(0, 3) : [];
  const occupations = isPart ? [] : named.length > 0 ? named : [...anywhere, ...byWork];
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
    level: isPart ? undefined : title.level,
    isFormer: tokens.length < all.length,
    specialty: hasSpecialty ? toTopic(textOf(label, rest), rest) : undefined,
  };
}

function toCompany(label: string, takesAlumni = false): WantedCompany {
  const [first, second] = tokenize(label);
  const isFormer = first !== undefined && second !== undefined && formerWords.has(first.key);
  const name = isFormer ? label.slice(second.start) : label;
  const [employer] = [...employerNames.exact(tokenize(name)), ...employerNames.exact(companyTokens(name))];
  return { label, key: companyKey(name), employer, isFormer: isFormer || takesAlumni };
}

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
  const stages = stagesIn(tokenize(label.replace(/(?<=series \w)(\W+|\s(?:or|to|and)\s)(?=[b-e]$)/i, " series ")));
  if (stages) return { label, stages: /later|\+|beyond|above/i.test(label) ? [stages[0], Infinity] : stages };
  return { label, headCount: sizePhrases.meaningsIn(tokens)[0] ?? headCountIn(label) };
}

function toAsk({ kind, criteria, incidental, own, offer, wording, takesAlumni }: Draft): Ask {
  const sectors = criteria.industries.map((label) => toTopic(label));
  const companies = criteria.companies.map((label) => toCompany(label, takesAlumni));
  const employerIndustries = [
    ...sectors.flatMap((sector) => sector.industries),
    ...companies.flatMap(({ employer }) => employer?.industry ?? []),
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
  const specialties = roles.flatMap(({ specialty }) =>
    specialty ? [{ ...specialty, isIncidental: false, isSpecialty: true }] : [],
  );
  const trades = roles
    .filter(({ plays }) => !plays || !["sell", "job"].includes(plays.kind))
    .map(({ topic }) => topic.label);
  const gist = toTopic(
    [...trades, ...criteria.industries, ...criteria.companies, ...criteria.background].join(", ") ||
      criteria.roles.join(", "),
  );
  return {
    kind: goalKinds[isStale ? (served[0] ?? "meet") : kind],
    sectorFocus: goalKinds[kind].sectorFocus,
    roles,
    occupations: roles.flatMap((role) => role.occupations),
    homes: roles.flatMap(
      (role) => role.plays?.industries ?? role.occupations.flatMap((id) => occupationsById.get(id)?.industries ?? []),
    ),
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
    offer: offer && midSentence(offer),
    context: own
      .slice(0, MAX_CONTEXT)
      .filter((label) => !hasChip(criteria.background, label))
      .map((label) => toTopic(label))
      .filter(({ sectors, subjects, namesTitle }) => !namesTitle && sectors.length + subjects.length > 0),
    readiness: goalKinds[kind].signs ? toTopic(goalKinds[kind].signs) : undefined,
    counterparts,
    sectorBuyers: employerIndustries.flatMap((id) => industries.get(id)?.buyers ?? []),
    gist,
    wording: wording ? toTopic(wording) : gist,
    peers: {
      occupations: own.flatMap((label) => toTopic(label).titles),
      industries: own.flatMap((label) => toTopic(label).industries),
    },
  };
}

export async function asksOf(goal: GoalQuery, model?: SentenceModel): Promise<Ask[]> {
  const asks = applyChips(goal).map(toAsk);
  const topics = asks
    .flatMap((ask) =>
      [
        ...ask.roles.map(({ topic }) => topic),
        ...ask.sectors,
        ...ask.background,
        ...ask.context,
        ask.gist,
        ask.wording,
        ask.own ?? [],
        ask.readiness ?? [],
      ].flat(),
    )
    .filter(({ label }) => label);
  const vectors = await model?.embed(
    topics.map(({ label }) => label),
    true,
  );
  for (const [at, topic] of topics.entries()) {
    topic.vector = vectors?.[at];
    // A chip always starts with a capital; one inside the goal's own sentence shows a name.
    if (/[^.!?]\s$/.test(goal.description.slice(0, Math.max(0, goal.description.indexOf(topic.label)))))
      topic.said = topic.label;
  }
  return asks;
}
