import type { Ask } from "../goal/asks";
import { passagesAbout, type Traits } from "../traits";
import { findPlace, findStage } from "./circumstances";
import { type EmployerFinding, findEmployer } from "./employer";
import { isExcluded } from "./exclusion";
import type { Finding } from "./finding";
import { findPastRole, findRole, type RoleFinding } from "./role";
import { findTopic } from "./topic";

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

/** Undefined for a person who is excluded. */
export function assess(ask: Ask, traits: Traits): Findings | undefined {
  if (isExcluded(ask, traits)) return undefined;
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
