import type { Brief, CompanyFacts, Job, MeetingType, Reason } from "@networking/core";
import type { Profile } from "../matching/types";
import { BRIEF_QUESTIONS, type Topic } from "./brief-questions";

const MAX_SUMMARY_WORDS = 150;
const MIN_TALKING_POINTS = 3;
const MAX_COMPANY_UPDATES = 3;

export interface BriefMaterial {
  fullName: string;
  profile: Profile;
  meetingType: MeetingType;
  /** The goal's title, and the scorer's grounded reasons for it, best first. */
  goal?: { title: string; reasons: readonly Reason[] };
  /** How many briefs of this type the person already has. */
  edition: number;
}

const wordsOf = (text: string) => text.split(/\s+/).filter(Boolean);
const present = (parts: (string | false | undefined)[]) => parts.filter((part): part is string => Boolean(part));
const sentence = (text: string) => (/[.!?…]”?$/.test(text) ? text : `${text}.`);
const newestFirst = <T extends { date: string }>(items: readonly T[] = []) =>
  items.toSorted((a, b) => b.date.localeCompare(a.date));

function clip(text: string, maxWords = 25): string {
  const words = wordsOf(text);
  return words.length > maxWords ? `${words.slice(0, maxWords).join(" ")}…` : words.join(" ");
}

const quote = (text: string) => `“${clip(text)}”`;

const pastJobs = ({ experience }: Profile) =>
  experience.filter((job) => job.end).toSorted((a, b) => (b.end ?? "").localeCompare(a.end ?? ""));

const currentJob = ({ experience, currentRole }: Profile) =>
  experience.find((job) => !job.end && job.title === currentRole);

const listed = (items: string[]) => new Intl.ListFormat("en-GB").format(items);
const dayFormat = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeZone: "UTC" });

/** Sources give dates in other forms too, which are kept as they came. */
function dayLabel(date: string): string {
  const instant = Date.parse(`${date}T00:00:00Z`);
  return date.length === "YYYY-MM-DD".length && !Number.isNaN(instant) ? dayFormat.format(instant) : date;
}

function describeJob({ title, company, start, end }: Job): string {
  const years = new Set(present([start, end]).map((month) => month.slice(0, 4)));
  return `${clip(title)} at ${clip(company)} (${start ? "" : "until "}${[...years].join("–")})`;
}

function introduce({ fullName, profile }: BriefMaterial): string {
  const { currentRole, company, location } = profile;
  const name = clip(fullName);
  const place = location && clip([...new Set(location.split(", "))].join(", "));
  const based = place ? `, based in ${place}` : "";
  if (!currentRole && !company) return `No role or company is known for ${name}${based}`;
  const employer = company ? ` at ${clip(company.name)}` : "";
  if (!currentRole) return `${name} works${employer} in a role that isn't known${based}`;
  const year = currentJob(profile)?.start?.slice(0, 4);
  const role = `${clip(currentRole)}${employer}`;
  return year ? `${name} has been ${role} since ${year}${based}` : `${name} is ${role}${based}`;
}

function describeCompany({ name, industry, sizeRange, fundingStage }: CompanyFacts): string | undefined {
  const facts = present([
    // Acronyms and names such as "SaaS" keep their capitals.
    industry && `is in ${industry.replace(/\b[A-Z][a-z]+\b/g, (word) => word.toLowerCase())}`,
    sizeRange && (/^[\d\s,+–-]+$/.test(sizeRange) ? `has ${sizeRange} people` : `gives its size as ${sizeRange}`),
    fundingStage && `is at the ${fundingStage} stage`,
  ]);
  return facts.length > 0 ? `${name} ${listed(facts)}` : undefined;
}

function summarise(material: BriefMaterial): string {
  const { profile, goal } = material;
  const [bestReason] = goal?.reasons ?? [];
  const earlier = pastJobs(profile).slice(0, 3).map(describeJob);
  const opening = sentence(introduce(material));
  const closing = profile.company?.news.length ? "" : "No company updates are known.";
  const details = present([
    // A headline mostly says the role again.
    !profile.currentRole && profile.headline && `The profile's headline is ${quote(profile.headline)}`,
    earlier.length > 0 && `Earlier work includes time as ${listed(earlier)}`,
    profile.company && describeCompany(profile.company),
  ]).map(sentence);

  const why = goal && bestReason && sentence(`What matters for your goal “${goal.title}”: ${bestReason.text}`);

  const paragraphs = () => present([present([opening, ...details, closing]).join(" "), why]);
  const isTooLong = () => wordsOf(paragraphs().join(" ")).length > MAX_SUMMARY_WORDS;
  while (isTooLong() && details.length > 0) details.pop();
  return paragraphs()
    .slice(0, isTooLong() ? 1 : 2)
    .join("\n");
}

/** Leads into a question on each topic: with a fact that the summary doesn't give, or else by naming the topic. */
function leadsOf({ profile, goal }: BriefMaterial): [Topic, string | undefined][] {
  const { currentRole, company } = profile;
  const [summarised, ...otherReasons] = goal?.reasons ?? [];
  const stating = (fact: string | undefined) => fact && `${sentence(fact)} Ask:`;

  function lead(kind: Reason["kind"], topic: string | undefined, words?: string): [Topic, string | undefined] {
    const reason = otherReasons.find((other) => other.kind === kind);
    const isNew = topic && words && summarised?.kind !== kind;
    const fact = reason?.text ?? (isNew ? `On ${topic}, the profile says ${quote(words)}` : undefined);
    return [kind, stating(fact) ?? (topic && `On ${topic}, ask:`)];
  }

  const [lastJob] = pastJobs(profile);
  const [news] = newestFirst(company?.news);
  const [post] = newestFirst(profile.activity);
  return [
    lead("responsibility", currentRole && `the ${clip(currentRole)} role`, currentJob(profile)?.summary),
    lead("company", company && clip(company.name), company?.description),
    lead("experience", lastJob && `the time at ${clip(lastJob.company)}`, lastJob?.summary),
    ["news", stating(news && `In the news on ${dayLabel(news.date)}: ${quote(news.title)}`)],
    ["activity", stating(post && `Posted on ${dayLabel(post.date)}: ${quote(post.text)}`)],
  ];
}

function suggestTalkingPoints(material: BriefMaterial): string[] {
  const questions = BRIEF_QUESTIONS[material.meetingType];
  const inTurn = (choices: readonly string[]) => {
    const first = material.edition % choices.length;
    return [...choices.slice(first), ...choices.slice(0, first)];
  };
  const specific = present(leadsOf(material).map(([topic, lead]) => lead && `${lead} ${inTurn(questions[topic])[0]}`));
  return [...specific, ...inTurn(questions.open)].slice(0, Math.max(MIN_TALKING_POINTS, specific.length));
}

/** Every statement in a brief is a stored fact or a grounded reason. The rest is questions. */
export function writeBrief(material: BriefMaterial): Pick<Brief, "summary" | "talkingPoints" | "companyUpdates"> {
  return {
    summary: summarise(material),
    talkingPoints: suggestTalkingPoints(material),
    companyUpdates: newestFirst(material.profile.company?.news)
      .slice(0, MAX_COMPANY_UPDATES)
      .map(({ title, date, summary }) =>
        present([`${dayLabel(date)}: ${sentence(title)}`, clip(summary, 60)]).join(" "),
      ),
  };
}
