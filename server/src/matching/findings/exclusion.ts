import type { Ask } from "../goal/asks";
import type { Exclusion } from "../goal/wanted";
import { isWithin } from "../knowledge/industries";
import { isKindOf } from "../knowledge/occupations";
import { LEVEL } from "../knowledge/seniority";
import type { Traits } from "../traits";
import { liesIn } from "./circumstances";
import { inIndustry, isCompany } from "./employer";
import { sharedWords } from "./topic";

const SURE = 0.85;

function isRuledOut({ topic, role, company, places, level }: Exclusion, ask: Ask, traits: Traits): boolean {
  const { current: job, place, passages } = traits;
  if (isCompany(company, job) || (place && places.some((wanted) => liesIn(place, wanted) === 1))) return true;
  const present = passages.filter(({ about }) => about === "title" || about === "company");
  const says = (passage: (typeof present)[number]) => topic.stems.length > 0 && sharedWords(topic, passage) > 0.99;
  if (level !== undefined && level >= LEVEL.senior && job.level >= Math.min(level + 1, LEVEL.vp)) return true;
  if (
    present.some(
      (passage) =>
        (passage.about === "title" || role.occupations.length + Number(level !== undefined) === 0) && says(passage),
    )
  )
    return true;

  // "Not private hospitals" must not take all hospitals with it, nor "no general lawyers" the lawyers asked for.

  const industries = topic.industries.filter(
    (id) =>
      topic.namedShare > (role.occupations.length > 0 ? 0.99 : 0.5) &&
      !ask.industries.some((wanted) => isWithin(wanted, id)),
  );
  if (inIndustry(job, industries).value >= SURE) return true;

  const roles = role.specialty
    ? []
    : role.occupations.filter((id) => !ask.occupations.some((wanted) => isKindOf(wanted, id)));
  return job.occupations.some(([id, strength]) => strength >= SURE && roles.some((wide) => isKindOf(id, wide)));
}

export const isExcluded = (ask: Ask, traits: Traits): boolean =>
  ask.exclusions.some((exclusion) => isRuledOut(exclusion, ask, traits));
