import type { Ask } from "../goal/asks";
import type { Traits } from "../traits";
import { liesIn } from "./circumstances";
import { inIndustry, isCompany } from "./employer";
import { holdsAny } from "./role";
import { overallSimilarity, sharedWords } from "./topic";

/** Below this cosine with the goal, only a known occupation, industry, subject or employer keeps a person in the running. */
const UNRELATED = 0.2;

/**
 * A quick estimate of a person's fit, which spares most of a large network the full assessment. 0 for someone who has
 * nothing to do with the ask. The weights are roughly the fitted ones.
 */
export function promiseOf(ask: Ask, traits: Traits): number {
  const { current, past, passages, place } = traits;
  const { wording, occupations, companies, roles, regions } = ask;
  let held = holdsAny(current, occupations).value;
  for (const job of past) held = Math.max(held, 0.6 * holdsAny(job, occupations).value);
  const plays = roles.some(
    ({ plays }) =>
      plays && current.occupations.some(([id]) => id in plays.occupations || ask.counterparts.includes(id)),
  );
  const named = companies.some((company) => isCompany(company, current) || past.some((job) => isCompany(company, job)));
  const industry = inIndustry(current, ask.industries).value;
  const related = Math.max(inIndustry(current, wording.sectors).value, inIndustry(current, ask.homes).value);
  const sharesSubject = passages.some(({ subjects }) => subjects.some((subject) => wording.subjects.includes(subject)));
  const likeness = overallSimilarity(wording, traits);

  const known = 2.5 * held + Number(plays) + 6 * Number(named) + 2.5 * industry + related + 1.5 * Number(sharesSubject);
  const isOpen = occupations.length + companies.length + ask.sectors.length + ask.background.length === 0;
  if (known === 0 && !isOpen && (likeness ?? 1) < UNRELATED) return 0;
  const isNear =
    !place ||
    regions.length === 0 ||
    regions.some(({ places }) => places.some((wanted) => liesIn(place, wanted) > 0.5));
  const likenessOrWords =
    likeness ?? passages.reduce((most, passage) => Math.max(most, sharedWords(wording, passage) / 2), 0);
  return 1 + known + 8 * Math.max(0, likenessOrWords) + 3 * Number(isNear) + current.level / 6;
}
