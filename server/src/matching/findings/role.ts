import type { Ask } from "../goal/asks";
import type { WantedRole } from "../goal/wanted";
import type { RoleFunction } from "../knowledge/goal-kinds";
import { industries, isWithin } from "../knowledge/industries";
import { isKindOf, occupationLineage, occupations } from "../knowledge/occupations";
import { LEVEL } from "../knowledge/seniority";
import type { JobTraits, Passage, Traits } from "../traits";
import { closestReading } from "./closeness";
import { inIndustry, isPlaced } from "./employer";
import { bestOf, between, either, type Finding, MET, ramp } from "./finding";
import { sharedWords, similarity } from "./topic";
import { WEIGHTS } from "./weights";

export interface RoleFinding extends Finding {
  role?: WantedRole;
  job: JobTraits;
  /** How far the person's rank suits the ask; `value` is the occupation alone. */
  rank: number;
  /** The title holds the very words of the chip. */
  isNamed?: boolean;
}

/** How well someone of one occupation serves an ask for another. */
export function closeness(held: string, wanted: string): number {
  if (isKindOf(held, wanted)) return 1;
  if (isKindOf(wanted, held)) return WEIGHTS.broaderRole;
  const { near = [], is: parent } = occupations.get(wanted) ?? {};
  if (occupations.get(held)?.near.includes(wanted) || near.some((id) => isKindOf(held, id))) return WEIGHTS.nearRole;
  return parent && isKindOf(held, parent) ? WEIGHTS.siblingRole : 0;
}

const closestOccupation = closestReading(closeness);
export const holdsAny = (job: JobTraits, wanted: readonly string[]) => closestOccupation(job.occupations, wanted);

function speaksForFirm({ occupations: held, level }: JobTraits): boolean {
  const isUnspecifiedLeader = level >= LEVEL.director && held.every(([, sure]) => sure < MET);
  return isUnspecifiedLeader || held.some(([id]) => isKindOf(id, "chief-executive"));
}

/** Whoever runs a plumbing firm serves someone who asks for a plumber. */
function ownsTrade(job: JobTraits, wanted: readonly string[]): number {
  if (!speaksForFirm(job)) return 0;
  // A whole sector is too wide: whoever runs a healthcare company is no nurse.
  const homes = wanted
    .flatMap((id) => occupations.get(id)?.industries ?? [])
    .filter((home) => industries.get(home)?.parent);
  return WEIGHTS.tradeOwner * (job.industries.find(([id]) => homes.some((home) => isWithin(id, home)))?.[1] ?? 0);
}

function playsFunction(plays: RoleFunction, ask: Ask, job: JobTraits) {
  const byLevel =
    job.level >= LEVEL.director ? plays.leaders : job.level === LEVEL.senior ? plays.managers : plays.others;
  const authority = job.level >= LEVEL.director ? 1 : job.level === LEVEL.senior ? 0.92 : 0.8;
  const listed = bestOf(job.occupations, ([id, strength]) => ({
    value:
      strength *
      (occupationLineage(id)
        .map((wide) => plays.occupations[wide])
        .find(Boolean) ?? 0),
    through: id,
  }));
  const counterpart = holdsAny(job, plays.id === "supplier" ? [] : ask.counterparts);
  const buyer = holdsAny(job, plays.id === "decision-maker" ? ask.sectorBuyers : []);
  const options = [
    { value: byLevel, through: undefined },
    listed,
    { ...counterpart, value: counterpart.value * authority * (plays.id === "hiring-manager" ? authority : 1) },
    { ...buyer, value: buyer.value * authority * 0.92 },
  ];
  const best = bestOf(options, (option) => option) ?? { value: byLevel, through: undefined };
  if (plays.industries.length === 0) return best;
  const inTrade = Math.max(
    inIndustry(job, plays.industries).value,
    isPlaced(job) ? 0 : Math.max(0.5, holdsAny(job, [plays.id]).value),
  );
  return { ...best, value: best.value * between(WEIGHTS.outsideTrade, inTrade) };
}

function holdsRole(role: WantedRole, ask: Ask, job: JobTraits, traits: Traits, texts: Passage[]) {
  if (role.plays) return playsFunction(role.plays, ask, job);
  const [title, ...others] = texts;
  const isRankOnly = role.occupations.length === 0 && role.level !== undefined && role.topic.stems.length <= 1;
  if (isRankOnly)
    return { value: job.level >= Math.min(role.level ?? 0, LEVEL.director) ? 0.9 : 0.3, through: undefined };

  const held = holdsAny(job, role.occupations);
  const alike = ramp(similarity(role.topic, title, traits), WEIGHTS.titleMeaningFrom, WEIGHTS.titleMeaningTo);
  const words = title ? sharedWords(role.topic, title) : 0;
  if (held.value > 0.95) return { ...held, value: 1 - WEIGHTS.exactTitle * (1 - Math.max(alike, words)) };
  // "Nurse Recruiter" looks like "nurse" in every way but the one that counts.
  const isQualifier =
    held.through !== undefined && role.occupations.some((id) => closeness(held.through ?? "", id) === 1);
  const isKnownAsOther = role.occupations.length > 0 && job.occupations.some(([, sure]) => sure >= MET);
  const trust = isKnownAsOther ? WEIGHTS.otherTitleMeaning : 1;
  const byTitle = isQualifier ? 0 : trust * Math.max(WEIGHTS.titleMeaning * alike, words > 0.99 ? 0.95 : 0);

  const describes = (passage: Passage) =>
    passage.work.some((id) => role.occupations.some((wide) => isKindOf(id, wide)));
  const duties = others.filter(({ about }) => about === "duties");
  const dutyMeaning = duties.reduce((most, passage) => Math.max(most, similarity(role.topic, passage, traits)), 0);
  const byDuties =
    (isQualifier ? WEIGHTS.otherTitleMeaning : 1) *
    Math.max(
      duties.some(describes) ? WEIGHTS.describedRole : 0,
      trust * WEIGHTS.dutyMeaning * ramp(dutyMeaning, WEIGHTS.meaningFrom, WEIGHTS.meaningTo),
    );
  const confirmation = held.value > 0 && !isQualifier && others.some(describes) ? WEIGHTS.confirmedRole : 0;
  const owner = ownsTrade(job, role.occupations);
  return {
    through: held.through,
    value: Math.max(
      either(Math.max(held.value, byTitle, owner), byDuties),
      either(held.value, confirmation * held.value),
    ),
  };
}

function rankSuits(ask: Ask, role: WantedRole | undefined, { level }: JobTraits): number {
  const asked = ask.levels.map((wanted) => wanted.level);
  const wanted = asked.length > 0 ? asked : role?.level !== undefined && role.level !== LEVEL.staff ? [role.level] : [];
  if (wanted.length === 0) {
    const ideal = ask.kind.favoursSeniors && !role?.plays ? LEVEL.director : LEVEL.staff;
    return (
      1 - WEIGHTS.seniorityStep * Math.max(0, ideal - level) - WEIGHTS.levelStep * Math.max(0, LEVEL.staff - level)
    );
  }
  const steps = wanted.map((want) => {
    if (want <= LEVEL.staff) return Math.max(0, level - want - 0.5);
    const tooSenior = ask.kind.id === "hire" && want === LEVEL.senior ? Math.max(0, level - LEVEL.director) * 0.3 : 0;
    return Math.max(0, Math.min(want, LEVEL.director) - level) + (level < want ? 0.2 : 0) + tooSenior;
  });
  return Math.max(0.2, 1 - WEIGHTS.levelStep * Math.min(...steps));
}

/** Where no role is asked for: those who do the wanted industry's own work, or lead it, serve best. */
function standing(ask: Ask, job: JobTraits): number {
  if (ask.sectors.length === 0 && ask.background.length === 0) return 1;
  const isOwnWork = job.occupations.some(([id]) =>
    occupations
      .get(id)
      ?.industries.some((home) => ask.sectors.some((sector) => sector.industries.some((wide) => isWithin(home, wide)))),
  );
  return between(WEIGHTS.openRole, isOwnWork ? 1 : ramp(job.level, LEVEL.staff, LEVEL.director));
}

export function findRole(ask: Ask, traits: Traits): RoleFinding {
  const job = traits.current;
  const [first] = traits.passages;
  const passage = first?.about === "title" ? first : undefined;
  const texts = passage ? traits.passages.filter(({ about }) => about !== "past" && about !== "activity") : [];
  const found = bestOf(ask.roles, (role) => {
    const { value, through } = holdsRole(role, ask, job, traits, texts);
    return {
      criterion: role.topic.label,
      value,
      through,
      role,
      job,
      passage,
      isUnknown: !passage,
      isNamed: passage && sharedWords(role.topic, passage) > 0.99,
      rank: rankSuits(ask, role, job),
    };
  });
  return found ?? { criterion: "", value: standing(ask, job), job, passage, rank: rankSuits(ask, undefined, job) };
}

/** The earlier job that is most like a wanted role. */
export function findPastRole(ask: Ask, traits: Traits): (RoleFinding & { field: string }) | undefined {
  return bestOf(traits.past, (job) =>
    bestOf(ask.roles, (role) => {
      const { value, through } = holdsAny(job, role.plays?.id === "hiring-manager" ? [] : role.occupations);
      if (value === 0) return undefined;
      return {
        criterion: role.topic.label,
        value,
        through,
        role,
        job,
        field: job.field,
        rank: rankSuits(ask, role, job),
      };
    }),
  );
}
