import { inIndustry } from "../findings/employer";
import { MET, PARTLY_MET } from "../findings/finding";
import { similarity } from "../findings/topic";
import { industries } from "../knowledge/industries";
import { occupations } from "../knowledge/occupations";
import { type Case, type Draft, draft, linkIn } from "./case";
import { consequence, midSentence } from "./wording";

/** From this cosine up, a company's description is about the same thing as the ask. */
const ALIKE = 0.3;

function namedReason(about: Case, name: string): Draft | undefined {
  const { employer, role } = about.findings;
  if (employer?.how !== "named" || employer.value < MET) return undefined;
  const title = about.profile.currentRole;
  const so =
    about.ask.kind.id === "meet"
      ? "so could be your way in"
      : consequence(about.ask, role.value >= MET && role.role ? "fits" : "helps");
  return draft(about, {
    kind: "company",
    criterion: employer.criterion,
    basis: "stated",
    weight: role.role ? 0.7 : 1,
    fields: ["company.name", "currentRole"],
    wordings: [
      title && !role.role && `Works at ${name}, which you named, as ${title}, ${so}.`,
      `Works at ${name}, which you named, ${so}.`,
    ],
  });
}

/** What the company says of itself, or failing that its industry, held against the goal's sector, topics and stage. */
function businessReason(about: Case, name: string): Draft | undefined {
  const { ask, profile, traits, findings } = about;
  const { employer, stage } = findings;
  const own = traits.passages.filter((passage) => passage.about === "company" || passage.about === "clients");
  const isInSector = employer?.how === "industry" && !employer.isUnknown && employer.value >= PARTLY_MET;
  const link = linkIn(about, own, ask.sectorFocus > 0.5 ? undefined : ask.background);
  const topic = isInSector && !(link?.isExact && employer.value < MET) ? employer.topic : link?.topic;
  const isExact =
    topic === link?.topic && link?.isExact
      ? true
      : isInSector &&
        employer.value >= MET &&
        inIndustry(traits.current, topic?.industries ?? []).value >= MET &&
        (topic?.namedShare ?? 0) > 0.99;
  const hasStage = stage && stage.value >= MET && stage.passage && own.includes(stage.passage);
  const homes = ask.roles.flatMap((role) => role.occupations.flatMap((id) => occupations.get(id)?.industries ?? []));
  const home = inIndustry(traits.current, homes);
  const isAlike = similarity(ask.gist, own[0], traits) >= ALIKE;
  if (!topic && !hasStage && home.value < MET && !isAlike) return undefined;

  const sector =
    topic &&
    (isExact
      ? `a match for your focus on ${midSentence(topic.label)}`
      : `close to your focus on ${midSentence(topic.label)}`);
  const stageMatch = hasStage && `a match for your stage, ${midSentence(stage.criterion)}`;
  const trade = `a business in the field you asked about`;
  const bearing = sector && hasStage ? `${sector} and at your stage` : sector || stageMatch || trade;
  const criterion = topic?.label ?? (hasStage ? stage.criterion : findings.role.criterion || ask.gist.label);
  const weight = topic || hasStage ? (isExact ? 0.8 : 0.6) + (hasStage ? 0.15 : 0) : 0.3;
  const common = { kind: "company" as const, criterion };
  if (profile.company?.description) {
    return draft(about, {
      ...common,
      basis: "stated",
      weight,
      fields: ["company.name"],
      quoted: { field: "company.description", topic },
      wordings: [
        `Works at ${name} ({quote}), ${bearing}.`,
        `${name}: {quote}, ${bearing}.`,
        `The company's profile reads {quote}, ${bearing}.`,
      ],
    });
  }
  const label = profile.company?.industry;
  const industry = industries.get((isInSector ? employer.through : home.through) ?? "");
  const isSure = traits.current.industries.some(([id, sureness]) => id === industry?.id && sureness >= PARTLY_MET);
  const what = label
    ? `listed under ${label}`
    : industry && isSure
      ? `${traits.current.employers.length > 0 ? "known as" : "which by its name is likely"} ${industry.one}`
      : topic && "going by its name";
  if (!what) return undefined;
  return draft(about, {
    ...common,
    basis: label ? "stated" : "typical",
    weight: weight * 0.7,
    fields: ["company.name", "company.industry"],
    wordings: [
      `Works at ${name}, ${what}${what.startsWith("going") ? "" : ":"} ${bearing}.`,
      `Works at ${name}, likely ${bearing}.`,
    ],
  });
}

function circumstanceReason(about: Case, name: string): Draft | undefined {
  const { ask, profile, findings } = about;
  const { place, stage } = findings;
  const common = { kind: "company" as const, basis: "stated" as const };
  const field = ask.stage?.headCount ? "sizeRange" : "fundingStage";
  const listed = profile.company?.[field];
  if (stage && stage.value >= MET && !stage.passage && !stage.through && listed) {
    const fact = field === "sizeRange" ? `${listed} staff, the size` : `${listed}, the stage`;
    const wordings = [`${name} is listed at ${fact} you asked for.`];
    return draft(about, {
      ...common,
      criterion: stage.criterion,
      weight: 0.28,
      fields: ["company.name", `company.${field}`],
      wordings,
    });
  }
  if (!place || place.isUnknown || place.passage || place.value < 0.95) return undefined;
  const wordings = [`Works for ${name} from ${profile.location}, inside the area in your goal.`];
  return draft(about, {
    ...common,
    criterion: place.criterion,
    weight: 0.2,
    fields: ["company.name", "location"],
    wordings,
  });
}

export function companyReasons(about: Case): (Draft | undefined)[] {
  const name = about.traits.current.companyKey && about.profile.company?.name;
  return name ? [namedReason, businessReason, circumstanceReason].map((write) => write(about, name)) : [];
}
