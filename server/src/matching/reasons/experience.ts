import { inIndustry } from "../findings/employer";
import { MET, PARTLY_MET } from "../findings/finding";
import { closeness } from "../findings/role";
import { industries } from "../knowledge/industries";
import { occupations } from "../knowledge/occupations";
import { currentJobIndex, fieldText } from "../profile-fields";
import { type Case, type Draft, draft, linkIn } from "./case";
import { consequence, inYears, midSentence, yearsIn } from "./wording";

/** A current job counts as experience worth a reason from this many years. */
const SETTLED_YEARS = 2;

/** An earlier job in words, from a path into it. */
function pastJob({ profile }: Case, field = "") {
  const at = Number(field.split(".")[1]);
  const job = profile.experience[at];
  if (!job) return undefined;
  const years = yearsIn(job);
  const held = years >= 2 ? `Spent ${inYears(years)} as ${job.title}` : `${job.end ? "Was" : "Is also"} ${job.title}`;
  const path = `experience.${at}`;
  return {
    job,
    path,
    held,
    heldAt: job.company ? `${held} at ${job.company}` : held,
    fields: [`${path}.title`, `${path}.company`],
  };
}

function topicReason(about: Case): Draft | undefined {
  const link = linkIn(
    about,
    about.traits.passages.filter((passage) => passage.about === "past"),
  );
  const past = pastJob(about, link?.passage.fields[0]);
  if (!link || !past) return undefined;
  const topic = midSentence(link.topic.label);
  const knows = consequence(about.ask, "knows");
  const bearing = link.isExact ? `direct experience of ${topic}` : `experience close to ${topic}`;
  const common = { kind: "experience" as const, criterion: link.topic.label, fields: past.fields };
  if (!past.job.summary) {
    const suggests = `which suggests experience ${link.isExact ? "of" : "close to"} ${topic}`;
    const wordings = [`${past.heldAt}, ${suggests}, ${knows}.`, `${past.heldAt}, ${suggests}.`];
    return draft(about, { ...common, basis: "typical", weight: 0.7 * link.value, wordings });
  }
  return draft(about, {
    ...common,
    basis: "stated",
    weight: 0.45 + 0.5 * link.value,
    quoted: { field: `${past.path}.summary`, topic: link.topic },
    wordings: [
      `${past.heldAt} ({quote}): ${bearing}, ${knows}.`,
      `${past.heldAt} ({quote}): ${bearing}.`,
      `${past.held} ({quote}): ${bearing}.`,
      `An earlier job lists {quote}: ${bearing}.`,
    ],
  });
}

function employerReason(about: Case): Draft | undefined {
  const { ask, traits, findings } = about;
  const common = { kind: "experience" as const };
  const alumnus = findings.employer?.how === "past" && pastJob(about, findings.employer.field);
  if (alumnus) {
    const wordings = [
      `${alumnus.heldAt}, a company you named, so may still know people there.`,
      `Once worked at ${alumnus.job.company}, a company you named.`,
    ];
    return draft(about, {
      ...common,
      criterion: findings.employer?.criterion ?? "",
      basis: "stated",
      weight: 0.9,
      fields: alumnus.fields,
      wordings,
    });
  }
  for (const topic of [...ask.sectors, ...ask.background]) {
    const job = traits.past.find((one) => inIndustry(one, topic.industries).value >= MET + 0.1);
    const past = pastJob(about, job?.field);
    const field = industries.get(topic.industries[0] ?? "")?.field;
    if (!past || !field) continue;
    const wordings = [
      `${past.heldAt}, so likely knows ${field} from the inside and ${consequence(ask, "knows").replace(/^so /, "")}.`.replace(
        " and which",
        ", which",
      ),
      `${past.heldAt}, so likely knows ${field}, the sector in your goal, from the inside.`,
    ];
    return draft(about, {
      ...common,
      criterion: topic.label,
      basis: "typical",
      weight: 0.5,
      fields: past.fields,
      wordings,
    });
  }
}

function roleReason(about: Case): Draft | undefined {
  const { pastRole, role } = about.findings;
  if (!pastRole || pastRole.value < PARTLY_MET) return undefined;
  const knows = consequence(about.ask, "knows");
  const common = { kind: "experience" as const, criterion: pastRole.criterion, basis: "stated" as const };
  const weight = (pastRole.role?.isFormer || role.value < MET ? 0.9 : 0.45) * pastRole.value;
  const past = pastJob(about, pastRole.field);
  if (!past) {
    const wordings = [`Goes by “${fieldText(about.profile, pastRole.field)}”: has done this work before, ${knows}.`];
    return draft(about, { ...common, weight, fields: [pastRole.field], wordings });
  }
  const plural = occupations.get(pastRole.role?.occupations[0] ?? "")?.plural;
  const work = pastRole.value >= MET ? `in the line of work you asked for` : `in work close to that of ${plural}`;
  const wordings = [`${past.heldAt}, ${work}, ${knows}.`, `${past.heldAt}, ${work}.`, `${past.held}, ${work}.`];
  const quoted =
    past.job.summary &&
    draft(about, {
      ...common,
      weight: weight + 0.05,
      fields: past.fields,
      quoted: { field: `${past.path}.summary`, topic: pastRole.role?.topic },
      wordings: [`${past.heldAt} ({quote}), ${knows}.`, `${past.held} ({quote}), ${knows}.`],
    });
  return quoted || draft(about, { ...common, weight, fields: past.fields, wordings });
}

/** The current job counts as experience too, where it is what the goal asks for. */
function tenureReason(about: Case): Draft | undefined {
  const { ask, profile, traits, findings } = about;
  const { role, employer } = findings;
  const at = currentJobIndex(profile);
  const job = profile.experience[at];
  const since = Number(job?.start?.slice(0, 4));
  const serving = role.role && !role.role.plays ? role : (employer ?? findings.background[0]);
  if (!job || !serving || serving.value < PARTLY_MET || !(new Date().getFullYear() - since >= SETTLED_YEARS))
    return undefined;
  const [held = ""] = traits.current.occupations[0] ?? [];
  const before = pastJob(
    about,
    traits.past.find((one) => one.occupations.some(([id]) => closeness(id, held) >= PARTLY_MET))?.field,
  );
  const knows = consequence(ask, "knows");
  const tenure = `Has been ${job.title} at ${job.company} since ${since}`;
  return draft(about, {
    kind: "experience",
    criterion: serving.criterion,
    basis: "stated",
    weight: 0.25,
    fields: [`experience.${at}.title`, `experience.${at}.company`, `experience.${at}.start`, before?.fields[0]],
    wordings: [
      before && `${tenure}, and was ${before.job.title} before that, ${knows}.`,
      `${tenure}, ${knows}.`,
      `Has held this job since ${since}, ${knows}.`,
    ],
  });
}

export const experienceReasons = (about: Case): (Draft | undefined)[] =>
  [topicReason, employerReason, roleReason, tenureReason].map((write) => write(about));
