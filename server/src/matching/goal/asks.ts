import { ramp } from "../findings/finding";
import { type GoalKind, goalKinds, kindServedBy } from "../knowledge/goal-kinds";
import { industries } from "../knowledge/industries";
import { homesOf, purchases, workTerms } from "../knowledge/occupations";
import { type Place, readPlace } from "../knowledge/places";
import { askedLevels, levelOf } from "../knowledge/seniority";
import { readTitle } from "../reading/title";
import { cosine, type SentenceModel } from "../sentence-model/vectors";
import { midSentence } from "../text/casing";
import { stemText } from "../text/english";
import { tokenize } from "../text/words";
import type { Reading } from "../traits";
import type { GoalQuery } from "../types";
import { hasChip } from "./chips";
import type { Draft } from "./drafts";
import { applyChips } from "./edits";
import { type Topic, toTopic } from "./topics";
import {
  type Exclusion,
  toCompany,
  toExclusion,
  toRole,
  toStage,
  type WantedCompany,
  type WantedRole,
  type WantedStage,
} from "./wanted";

const MAX_CONTEXT = 4;

/** One ask of a goal, with each chip read into what can be held against a profile. */
export interface Ask {
  kind: GoalKind;
  roles: WantedRole[];
  /** Those of all its roles, and the industries where such people work. */
  occupations: string[];
  homes: string[];
  sectors: Topic[];
  /** Those of all its sectors. */
  industries: string[];
  companies: WantedCompany[];
  levels: { label: string; level: number }[];
  regions: { label: string; places: Place[]; stems: string; isIncidental: boolean }[];
  /** How far dealing with a wanted industry counts as being in it: fully for an investor, hardly for a customer. */
  sectorFocus: number;
  stage?: WantedStage;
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
  /** From 0 to 1: how far the chips have strayed from the wording, as they do where the parser has misread it. */
  doubt: number;
}

function toAsk({ kind, criteria, incidental, own, offer, wording, takesAlumni, isKindStated }: Draft): Ask {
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
  const purpose = goalKinds[isStale ? (served[0] ?? "meet") : kind];
  // A lawyer may be wanted as a co-founder or a customer, so reasons speak of advice only where the goal does.
  const isAdviceGuessed = purpose.id === "advice" && !isKindStated;
  const { aims, says } = goalKinds.hire;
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
    kind: isAdviceGuessed ? { ...purpose, aims, says } : purpose,
    sectorFocus: goalKinds[kind].sectorFocus,
    roles,
    occupations: roles.flatMap((role) => role.occupations),
    homes: roles.flatMap((role) => role.plays?.industries ?? role.occupations.flatMap(homesOf)),
    sectors,
    industries: sectors.flatMap((sector) => sector.industries),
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
      .filter(({ isNounPhrase, titles }) => isNounPhrase && titles.length === 0),
    readiness: goalKinds[kind].signs ? toTopic(goalKinds[kind].signs) : undefined,
    counterparts,
    sectorBuyers: employerIndustries.flatMap((id) => industries.get(id)?.buyers ?? []),
    gist,
    wording: wording ? toTopic(wording) : gist,
    doubt: 0,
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
  for (const ask of asks) {
    const { gist, wording } = ask;
    if (gist.vector && wording.vector) ask.doubt = 1 - ramp(cosine(gist.vector, wording.vector, 0), 0.3, 0.85);
  }
  return asks;
}
