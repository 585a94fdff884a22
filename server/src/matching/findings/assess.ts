import type { Scores } from "@networking/core";
import type { Ask } from "../goal/asks";
import type { Traits } from "../traits";
import { findPlace, findStage } from "./circumstances";
import { type EmployerFinding, findEmployer } from "./employer";
import { isExcluded } from "./exclusion";
import { between, type Finding, ramp } from "./finding";
import { findPastRole, findRole, type RoleFinding } from "./role";
import { findTopic, similarity } from "./topic";
import { WEIGHTS } from "./weights";

/** Below this, no other finding can lift a person to the lowest fit, so none is made. */
const HOPELESS_ROLE = 0.2;

/** Everything found of one person for one ask. Scores and reasons both come from here, so they cannot disagree. */
export interface Findings {
  role: RoleFinding;
  pastRole?: RoleFinding & { field: string };
  employer?: EmployerFinding;
  /** One for each of the ask's background topics, in their order. */
  background: Finding[];
  /** What the user sells or does, in the person's own work. */
  own?: Finding;
  place?: Finding;
  stage?: Finding;
  /** How alike the whole ask and the profile are in meaning; undefined without the sentence model. */
  gist?: number;
}

const pastRoleValue = ({ pastRole }: Pick<Findings, "pastRole">): number =>
  pastRole ? pastRole.value * pastRole.rank * (pastRole.role?.isFormer ? 1 : WEIGHTS.pastRole) : 0;

function gistOf(ask: Ask, traits: Traits): number | undefined {
  if (!ask.gist.vector || traits.vectors.length === 0) return undefined;
  const [best = 0, second = best] = traits.passages
    .filter(({ vector }) => vector !== undefined)
    .map((passage) => similarity(ask.gist, passage, traits) * (passage.about === "past" ? WEIGHTS.pastPassage : 1))
    .sort((a, b) => b - a);
  return ramp((2 * best + second) / 3, WEIGHTS.gistFrom, WEIGHTS.gistTo);
}

/** Undefined for a person who is excluded or has nothing of the role. */
export function assess(ask: Ask, traits: Traits): Findings | undefined {
  const role = findRole(ask, traits);
  const pastRole = findPastRole(ask, traits);
  if (Math.max(role.value, pastRoleValue({ pastRole })) < HOPELESS_ROLE || isExcluded(ask, traits)) return undefined;
  const personal = traits.passages.filter(({ about }) => about === "title" || about === "duties");
  return {
    role,
    pastRole,
    employer: findEmployer(ask, traits),
    background: ask.background.map((topic) => findTopic(topic, traits)),
    own: ask.own && findTopic(ask.own, traits, personal),
    place: findPlace(ask, traits),
    stage: findStage(ask, traits),
    gist: gistOf(ask, traits),
  };
}

/** The best topic counts most, since a goal's topics are as often alternatives as a list. */
function backgroundValue(ask: Ask, { background }: Findings): number {
  const weights = ask.background.map(({ isIncidental }) => (isIncidental ? WEIGHTS.incidentalTopic : 1));
  const weighted = background.map(({ value }, at) => value * (weights[at] ?? 0));
  const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
  return (
    (WEIGHTS.bestTopic * Math.max(...weighted)) / Math.max(...weights) +
    ((1 - WEIGHTS.bestTopic) * sum(weighted)) / sum(weights)
  );
}

/**
 * Each side has a value of its own, scaled by how far the person serves the ask as a whole: a nurse earns nothing
 * for her hospital when the ask is hospital CIOs. A side that the ask leaves open follows the others.
 */
export function scoresOf(ask: Ask, findings: Findings, traits: Traits): Scores {
  const { role, employer, place, stage, gist, own } = findings;
  const hasTrade = ask.roles.some(({ plays }) => !plays);
  const pastRole = pastRoleValue(findings);
  const wantsFormer = role.role?.isFormer && traits.past.length > 0;
  const roleValue = Math.max(role.value * role.rank * (wantsFormer ? 0.7 : 1), pastRole);

  let whole = between(WEIGHTS.withoutRole, roleValue);
  let experience = roleValue;
  let company = roleValue;
  if (employer) {
    const isSubject = hasTrade && ask.sectorFocus > 0.8 && ask.companies.length === 0;
    const floor = !hasTrade ? WEIGHTS.withoutOnlyTopic : isSubject ? WEIGHTS.withoutSubject : WEIGHTS.withoutEmployer;
    whole *= between(floor, employer.value);
    company = employer.value;
    experience = hasTrade ? roleValue * between(floor, employer.value) : employer.value;
  }
  if (ask.background.length > 0) {
    const isAsked = ask.background.some(({ isIncidental }) => !isIncidental);
    const isAllThereIs = !hasTrade && !employer;
    // A title and a company's name alone cannot show a topic, so its absence says little.
    const isSilent =
      !isAllThereIs &&
      traits.passages.every(({ fields }) => fields.length === 1 && !fields[0]?.includes("." + "summary"));
    const topic = between(isSilent ? WEIGHTS.unknownTopic : 0, backgroundValue(ask, findings));
    const share = isAllThereIs ? 1 : WEIGHTS.topicInExperience * (isAsked ? 1 : WEIGHTS.incidentalTopic);
    whole *= between(isAllThereIs ? WEIGHTS.withoutOnlyTopic : between(WEIGHTS.withoutTopic, isAsked ? 0 : 0.5), topic);
    experience = share * topic + (1 - share) * experience;
    if (!employer) company = experience;
  }
  if (stage) {
    whole *= between(between(WEIGHTS.wrongStage, 0.5), stage.value);
    company *= between(WEIGHTS.wrongStage, stage.value);
  }
  if (place)
    whole *= between(
      ask.regions.every(({ isIncidental }) => isIncidental) ? between(WEIGHTS.wrongPlace, 0.3) : WEIGHTS.wrongPlace,
      place.value,
    );
  if (own) whole *= between(1 - WEIGHTS.ownTopic, own.value);
  if (gist !== undefined) whole *= between(WEIGHTS.withoutGist, gist);

  const side = (value: number) => Math.round(1000 * (value * whole) ** WEIGHTS.lift) / 1000;
  return { role: side(roleValue), experience: side(experience), company: side(company) };
}
