import type { Ask } from "../goal/asks";
import { passagesAbout, type Traits } from "../traits";
import { findPlace, findStage } from "./circumstances";
import { type EmployerFinding, findEmployer, inIndustry, isCompany } from "./employer";
import { isExcluded } from "./exclusion";
import type { Finding } from "./finding";
import { findPastRole, findRole, holdsAny, type RoleFinding } from "./role";
import { findTopic, overallSimilarity } from "./topic";

/** Below this cosine with the goal, only a known occupation, industry or employer keeps a person in the running. */
const UNRELATED = 0.2;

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
}

/** A quick look that spares most of a large network the full one. */
function isInTheRunning(ask: Ask, traits: Traits): boolean {
  const jobs = [traits.current, ...traits.past];
  const topics = [...ask.sectors, ...ask.background];
  return (
    ask.occupations.length + ask.companies.length + topics.length === 0 ||
    jobs.some(
      (job) => holdsAny(job, ask.occupations).value > 0 || ask.companies.some((company) => isCompany(company, job)),
    ) ||
    inIndustry(traits.current, ask.homes).value > 0 ||
    ask.roles.some(
      ({ plays }) =>
        plays &&
        traits.current.occupations.some(
          ([id]) => id in plays.occupations && topics.every(({ sectors }) => sectors.length === 0),
        ),
    ) ||
    topics.some(
      ({ sectors, subjects }) =>
        inIndustry(traits.current, sectors).value > 0 ||
        traits.passages.some((passage) => passage.subjects.some((subject) => subjects.includes(subject))),
    ) ||
    (overallSimilarity(ask.wording, traits) ?? 1) >= UNRELATED
  );
}

/** Undefined for a person who is excluded or has nothing to do with the ask. */
export function assess(ask: Ask, traits: Traits): Findings | undefined {
  if (!isInTheRunning(ask, traits) || isExcluded(ask, traits)) return undefined;
  return {
    role: findRole(ask, traits),
    pastRole: findPastRole(ask, traits),
    employer: findEmployer(ask, traits),
    background: ask.background.map((topic) => findTopic(topic, traits)),
    own: ask.own && findTopic(ask.own, traits, passagesAbout(traits, "title", "duties")),
    place: findPlace(ask, traits),
    stage: findStage(ask, traits),
  };
}
