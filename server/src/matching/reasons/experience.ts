import { inIndustry } from "../findings/employer";
import { MET, PARTLY_MET } from "../findings/finding";
import { closeness } from "../findings/role";
import { industries } from "../knowledge/industries";
import { currentJobIndex, fieldText } from "../profile-fields";
import { isSharedCompany } from "../respelling";
import { passagesAbout } from "../traits";
import { type Case, isLikeGoal, linkIn } from "./case";
import { compose, type Draft, QUOTE } from "./compose";
import { consequences, inYears, yearsIn } from "./wording";

/** A current job counts as experience worth a reason from this many calendar years. */
const SETTLED_YEARS = 2;
const SURE_INDUSTRY = 0.85;
const KIND = "experience";

/** An earlier job in words, from a path into it. */
function pastJob({ profile }: Case, field = "") {
  const at = Number(field.split(".")[1]);
  const job = profile.experience[at];
  if (!job) return undefined;
  const years = yearsIn(job);
  const held =
    years >= 2 ? `Spent ${inYears(years)} as ${job.title}` : `${job.end ? "Was" : "Has also worked as"} ${job.title}`;
  const path = `experience.${at}`;
  return {
    job,
    path,
    held,
    heldAt: isSharedCompany(job.company) ? `${held} at ${job.company}` : held,
    fields: [`${path}.title`, `${path}.company`],
  };
}

/** An earlier job whose summary speaks to the goal. */
function summaryReason(about: Case): Draft | undefined {
  const { ask, findings } = about;
  const summarised = passagesAbout(about.traits, "past").filter(({ fields }) => fields[0]?.endsWith(".summary"));
  const link = linkIn(about, summarised);
  const passage = link?.passage ?? summarised.find((one) => isLikeGoal(about, one));
  const past = pastJob(about, passage?.fields[0]);
  const criterion = link?.topic.label ?? (findings.role.criterion || ask.gist.label);
  if (!past) return undefined;
  const knows = consequences(about, "knows", { role: findings.role.role, subject: link?.topic });
  const bearing =
    link && `${link.isExact ? "direct experience of" : "experience related to"} ${link.name}, which your goal concerns`;
  return compose(about, {
    kind: KIND,
    criterion,
    basis: "stated",
    weight: link ? 0.45 + 0.5 * link.value : 0.6,
    fields: past.fields,
    excerpt: { field: `${past.path}.summary`, topic: link?.topic ?? ask.wording },
    facts: [`${past.heldAt} (${QUOTE})`, `${past.held} (${QUOTE})`, `An earlier job lists ${QUOTE}`],
    endings: link ? [...knows.filter((ending) => ending.includes(link.name)), bearing] : knows,
  });
}

function alumnusReason(about: Case): Draft | undefined {
  const { employer } = about.findings;
  const past = employer?.how === "past" && pastJob(about, employer.field);
  if (!past) return undefined;
  const endings = [
    "a company you named, so knows it from the inside and may still have contacts there",
    "a company you named",
  ];
  const facts = [past.heldAt, `Once worked at ${past.job.company}`];
  return compose(about, {
    kind: KIND,
    criterion: employer.criterion,
    basis: "stated",
    weight: 0.9,
    fields: past.fields,
    facts,
    endings,
  });
}

/** An earlier job whose title or employer shows a topic of the goal. */
function backgroundReason(about: Case): Draft | undefined {
  const { ask, traits } = about;
  const common = { kind: KIND, basis: "typical", weight: 0.5 } as const;
  const link = linkIn(
    about,
    passagesAbout(about.traits, "past").filter(({ fields }) => !fields[0]?.endsWith(".summary")),
  );
  const titled = link?.isExact && pastJob(about, link.passage.fields[0]);
  if (link && titled && link.topic.titles.length === 0) {
    const endings = [`so is likely to know ${link.name} first-hand, which your goal calls for`];
    return compose(about, {
      ...common,
      criterion: link.topic.label,
      fields: titled.fields,
      facts: [titled.heldAt],
      endings,
    });
  }
  for (const topic of [...ask.sectors, ...ask.background].filter(
    ({ namedShare, industries: [id = ""] }) => namedShare > 0.4 && (namedShare > 0.99 || industries.get(id)?.parent),
  )) {
    const job = traits.past.find((one) => inIndustry(one, topic.industries).value >= SURE_INDUSTRY);
    const past = pastJob(about, job?.field);
    const field = industries.get(topic.industries[0] ?? "")?.field;
    if (!past || !field) continue;
    const endings = [`so is likely to have first-hand experience of ${field}, which your goal concerns`];
    return compose(about, { ...common, criterion: topic.label, fields: past.fields, facts: [past.heldAt], endings });
  }
}

/** An earlier job in the wanted line of work. */
function roleReason(about: Case): Draft | undefined {
  const { pastRole, role } = about.findings;
  if (!pastRole || pastRole.value < (about.isLikely ? PARTLY_MET : MET)) return undefined;
  const knows = consequences(about, "knows", { role: pastRole.role });
  const past = pastJob(about, pastRole.field);
  const work = pastRole.value >= MET ? "the same line of work" : "a related line of work";
  return compose(about, {
    kind: KIND,
    criterion: pastRole.criterion,
    basis: "stated",
    weight: (pastRole.role?.isFormer || role.value < MET ? 0.8 : 0.45) * pastRole.value,
    fields: past?.fields ?? [pastRole.field],
    facts: past
      ? [role.value >= MET && `${past.heldAt}, in ${work}`, past.heldAt, past.held]
      : [`Has the title “${fieldText(about.profile, pastRole.field)}”`],
    endings: knows,
  });
}

/** The current job counts as experience too, where it is what the goal asks for. */
function tenureReason(about: Case): Draft | undefined {
  const { ask, profile, traits, findings, isLikely } = about;
  const { role, employer } = findings;
  const at = currentJobIndex(profile);
  const job = profile.experience[at];
  const since = Number(job?.start?.slice(0, 4));
  const serving = role.role && !role.role.plays ? role : (employer ?? findings.background[0] ?? role);
  const isRightPerson = serving.value >= MET && !serving.isUnknown && role.value >= MET;
  if (!job || !since || !isLikely || !(isRightPerson || role.value >= PARTLY_MET)) return undefined;
  const [held = ""] = traits.current.occupations[0] ?? [];
  const related = traits.past.find((one) => one.occupations.some(([id]) => closeness(id, held) >= PARTLY_MET));
  const before = pastJob(about, related?.field);
  const yearsBefore = before ? yearsIn(before.job) : 0;
  if (new Date().getFullYear() - since + yearsBefore < SETTLED_YEARS) return undefined;
  const tenure = `Has been ${job.title}`;
  const earlier = before && yearsBefore >= 2 && `, after ${inYears(yearsBefore)} as ${before.job.title}`;
  const named = employer?.how === "named" && employer.value >= MET ? employer.criterion : undefined;
  return compose(about, {
    kind: KIND,
    criterion: serving.criterion || ask.gist.label,
    basis: "stated",
    weight: 0.2,
    fields: [
      `experience.${at}.title`,
      `experience.${at}.company`,
      `experience.${at}.start`,
      earlier && before.fields[0],
    ],
    facts: [
      earlier && `${tenure} since ${since}${earlier}`,
      isSharedCompany(job.company) && `${tenure} at ${job.company} since ${since}`,
      `${tenure} since ${since}`,
    ],
    endings: consequences(about, "seasoned", { role: role.role, company: named }),
  });
}

export const experienceReasons = (about: Case): (Draft | undefined)[] =>
  [summaryReason, alumnusReason, backgroundReason, roleReason, tenureReason].map((write) => write(about));
