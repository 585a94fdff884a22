import type { Ask } from "../goal/asks";
import type { Topic } from "../goal/topics";
import type { WantedCompany } from "../goal/wanted";
import { industries, isWithin } from "../knowledge/industries";
import { occupations } from "../knowledge/occupations";
import { isUnitWord } from "../respelling";
import type { JobTraits, Traits } from "../traits";
import { closestReading } from "./closeness";
import { bestOf, between, either, type Finding, PARTLY_MET, SURE } from "./finding";
import { findTopic, topicIn } from "./topic";
import { WEIGHTS } from "./weights";

/** A title shows its employer's industry less surely than the employer's own name does. */
const SHOWN_BY_TITLE = 0.75;

export interface EmployerFinding extends Finding {
  /** Whether the employer is what was asked for, or the person only deals with it, or once worked there. */
  how: "named" | "industry" | "subject" | "past";
  topic?: Topic;
  /** The earlier job's title, for `past`. */
  field?: string;
}

export function isCompany({ key, employer }: WantedCompany, job: JobTraits): boolean {
  if (job.companyKey === key || (employer !== undefined && job.employers.includes(employer.name))) return true;
  if (employer || !job.companyKey.startsWith(`${key} `)) return false;
  const rest = job.companyKey.slice(key.length + 1).split(" ");
  return rest.filter((word) => !isUnitWord(word)).length <= 1;
}

function sectorCloseness(held: string, wanted: string): number {
  if (isWithin(held, wanted)) return 1;
  if (isWithin(wanted, held)) return WEIGHTS.broaderSector;
  const [one, other] = [industries.get(held), industries.get(wanted)];
  if (one?.near.includes(wanted) || other?.near.some((id) => isWithin(held, id))) return WEIGHTS.nearSector;
  return one?.parent && one.parent === other?.parent ? WEIGHTS.siblingSector : 0;
}

const closestIndustry = closestReading(sectorCloseness);

export function inIndustry(job: JobTraits, wanted: readonly string[]) {
  const found = closestIndustry(job.industries, wanted);
  // A sure cue in a name is as good as a label.
  found.value = Math.min(1, found.value * 1.1);
  return found;
}

/** Whether the employer's industry is known. */
export const isPlaced = (job: JobTraits): boolean => (job.industries[0]?.[1] ?? 0) >= SURE;

function findIndustry(topic: Topic, traits: Traits): EmployerFinding {
  const job = traits.current;
  const passage = traits.passages.find(({ about }) => about === "company");
  const known = inIndustry(job, topic.industries);
  const text = passage ? topicIn(topic, passage, traits) : 0;
  const placed = isPlaced(job);
  const found = { criterion: topic.label, how: "industry" as const, topic, passage, through: known.through };
  // The words of the chip settle what its industry leaves open: which of the schools are international.
  if (known.value >= SURE) return { ...found, value: known.value * between(between(0.6, topic.namedShare), text) };

  const homes = job.occupations.flatMap(([id, strength]) =>
    strength > 0.9 ? (occupations.get(id)?.industries ?? []) : [],
  );
  const byTitle =
    !placed && homes.some((home) => topic.industries.some((wide) => isWithin(home, wide))) ? SHOWN_BY_TITLE : 0;
  const isElsewhere = placed && topic.industries.length > 0 && known.value < PARTLY_MET;
  const value = Math.max(
    byTitle,
    either(known.value, text * WEIGHTS.sectorText * (isElsewhere ? 0.4 : placed ? 0.75 : 1)),
  );
  return placed || value > WEIGHTS.unknownSector
    ? { ...found, value }
    : { ...found, value: between(WEIGHTS.unknownSector, value * 0.3), isUnknown: true };
}

function findSector(topic: Topic, ask: Ask, traits: Traits): EmployerFinding | undefined {
  const subject = findTopic(
    topic,
    traits,
    traits.passages.filter(({ about }) => about !== "company" || ask.sectorFocus > 0.8),
  );
  const options: EmployerFinding[] = [
    findIndustry(topic, traits),
    { ...subject, how: "subject", topic, value: subject.value * ask.sectorFocus },
  ];
  return bestOf(options, (option) => option);
}

/** Whether the person works at a named company or in a wanted industry. Undefined where the ask names neither. */
export function findEmployer(ask: Ask, traits: Traits): EmployerFinding | undefined {
  const passage = traits.passages.find(({ about }) => about === "company");
  const named = bestOf(ask.companies, (company): EmployerFinding => {
    const criterion = company.label;
    if (isCompany(company, traits.current)) return { criterion, how: "named", value: 1, passage };
    const field = traits.past.find((job) => isCompany(company, job))?.field;
    if (field) return { criterion, how: "past", value: company.isFormer ? 1 : WEIGHTS.pastEmployer, field };
    return { criterion, how: "named", value: 0, isUnknown: !passage };
  });
  const sector = bestOf(ask.sectors, (topic) => findSector(topic, ask, traits));
  if (!named || !sector) return named ?? sector;
  // Beside named companies, an industry is a second best.
  return named.value >= sector.value * 0.6 ? named : { ...sector, value: sector.value * 0.6 };
}
