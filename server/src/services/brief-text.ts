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

function describeJob({ title, company, start, end }: Job): string {
  const years = new Set(present([start, end]).map((month) => month.slice(0, 4)));
  return `${clip(title)} at ${clip(company)} (${start ? "" : "until "}${[...years].join("–")})`;
}

function introduce({ fullName, profile: { currentRole, company } }: BriefMaterial): string {
  const name = clip(fullName);
  if (currentRole && company) return `${name} is ${clip(currentRole)} at ${clip(company.name)}`;
  if (currentRole) return `${name} works as ${clip(currentRole)}`;
  if (company) return `${name} works at ${clip(company.name)}, in a role that isn't known`;
  return `No role or company is known for ${name}`;
}

function describeCompany({ name, industry, sizeRange, fundingStage }: CompanyFacts): string | undefined {
  const facts = present([industry, sizeRange && `size ${sizeRange}`, fundingStage && `stage ${fundingStage}`]);
  return facts.length > 0 ? `${name}: ${facts.join(", ")}` : undefined;
}

function summarise(material: BriefMaterial): string {
  const { profile, goal } = material;
  const [bestReason] = goal?.reasons ?? [];
  const earlier = pastJobs(profile).slice(0, 3).map(describeJob);
  const opening = sentence(introduce(material));
  const closing = profile.company?.news.length ? "" : "No company updates are known.";
  const details = present([
    profile.location && `Based in ${profile.location}`,
    profile.headline !== profile.currentRole && profile.headline && `Headline: ${quote(profile.headline)}`,
    profile.company && describeCompany(profile.company),
    earlier.length > 0 && `Earlier: ${earlier.join("; ")}`,
    goal && bestReason && `For your goal “${goal.title}”: ${bestReason.text}`,
  ]).map(sentence);

  const write = () => present([opening, ...details, closing]).join(" ");
  // The reason comes last, and is the last to go.
  while (wordsOf(write()).length > MAX_SUMMARY_WORDS && details.length > 0) details.shift();
  return write();
}

/** What is known on each topic, to lead into a question. */
function leadsOf({ profile, goal }: BriefMaterial): [Topic, string | undefined][] {
  const { currentRole, company } = profile;
  // The best reason is in the summary already.
  const reasonOn = (kind: Reason["kind"]) => goal?.reasons.slice(1).find((reason) => reason.kind === kind)?.text;
  const duties = profile.experience.find((job) => !job.end && job.title === currentRole)?.summary;
  const role = currentRole && (duties ? `As ${clip(currentRole)}: ${quote(duties)}` : `Works as ${clip(currentRole)}`);
  const employer = company?.description
    ? `About ${clip(company.name)}: ${quote(company.description)}`
    : company && `Works at ${clip(company.name)}`;
  const [lastJob] = pastJobs(profile);
  const [news] = newestFirst(company?.news);
  const [post] = newestFirst(profile.activity);
  return [
    ["responsibility", reasonOn("responsibility") ?? role],
    ["company", reasonOn("company") ?? employer],
    ["experience", reasonOn("experience") ?? (lastJob && `Was ${describeJob(lastJob)}`)],
    ["news", news && `Company news of ${news.date}: ${quote(news.title)}`],
    ["activity", post && `Posted on ${post.date}: ${quote(post.text)}`],
  ];
}

function suggestTalkingPoints(material: BriefMaterial): string[] {
  const questions = BRIEF_QUESTIONS[material.meetingType];
  const inTurn = (choices: readonly string[]) => {
    const first = material.edition % choices.length;
    return [...choices.slice(first), ...choices.slice(0, first)];
  };
  const specific = present(
    leadsOf(material).map(([topic, lead]) => lead && `${sentence(lead)} Ask: ${inTurn(questions[topic])[0]}`),
  );
  return [...specific, ...inTurn(questions.open)].slice(0, Math.max(MIN_TALKING_POINTS, specific.length));
}

/** Every statement in a brief is a stored fact or a grounded reason. The rest is questions. */
export function writeBrief(material: BriefMaterial): Pick<Brief, "summary" | "talkingPoints" | "companyUpdates"> {
  return {
    summary: summarise(material),
    talkingPoints: suggestTalkingPoints(material),
    companyUpdates: newestFirst(material.profile.company?.news)
      .slice(0, MAX_COMPANY_UPDATES)
      .map(({ title, date, summary }) => present([`${date}: ${sentence(title)}`, clip(summary, 60)]).join(" ")),
  };
}
