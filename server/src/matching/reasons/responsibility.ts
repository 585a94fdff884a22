import { MET, PARTLY_MET } from "../findings/finding";
import { occupations } from "../knowledge/occupations";
import { LEVEL } from "../knowledge/seniority";
import { fieldText } from "../profile-fields";
import { type Case, type Draft, draft, linkIn } from "./case";
import { consequence, midSentence } from "./wording";

/** Kinds of goal where only someone senior can say yes. */
const NEEDS_AUTHORITY = new Set(["raise", "sell", "partner", "sponsor", "job"]);

export function subjectOf({ ask }: Case) {
  const isSectorSubject = ask.sectorFocus > 0.5;
  return ask.background.find(({ isIncidental }) => !isIncidental) ?? (isSectorSubject ? ask.sectors[0] : undefined);
}

/** What the person does now, in their own words where the profile has them, or else as their title usually means. */
export function responsibilityReasons(about: Case): (Draft | undefined)[] {
  const { ask, profile, traits, findings } = about;
  const { role } = findings;
  const titleField = role.passage?.fields[0];
  const title = titleField && fieldText(profile, titleField)?.trim();
  if (!title || role.value < PARTLY_MET * 0.75) return [];
  const company = traits.current.companyKey && profile.company?.name;
  const post = company ? `${title} at ${company}` : title;
  const criterion =
    role.criterion ||
    findings.employer?.criterion ||
    findings.background[0]?.criterion ||
    findings.place?.criterion ||
    "";
  const isRecruiter = role.role?.plays?.id === "hiring-manager" && role.value >= MET;
  const hasSay = !NEEDS_AUTHORITY.has(ask.kind.id) || traits.current.level >= LEVEL.senior || isRecruiter;
  const fits = role.value * role.rank >= MET && hasSay && (findings.employer?.value ?? 1) >= PARTLY_MET;
  const so = consequence(ask, fits ? "fits" : "helps", subjectOf(about));
  const common = { kind: "responsibility" as const, criterion };
  const reasons: (Draft | undefined)[] = [];

  const duties = traits.passages.filter(({ about }) => about === "duties");
  const link = linkIn(about, duties) ?? (ask.own && linkIn(about, duties, [ask.own]));
  const described = link?.passage ?? (role.role && role.value >= PARTLY_MET ? duties[0] : undefined);
  const field = described?.fields[0];
  if (field) {
    const isOwn = link?.topic === ask.own;
    const bearing = link && !isOwn && `work ${link.isExact ? "on" : "close to"} ${midSentence(link.topic.label)}`;
    const sowith = consequence(ask, fits ? "fits" : "helps", link?.topic && !isOwn ? undefined : subjectOf(about));
    reasons.push(
      draft(about, {
        ...common,
        criterion: link && !isOwn ? link.topic.label : criterion,
        basis: "stated",
        weight: link ? 0.55 + 0.45 * link.value : 0.65 * role.value,
        fields: [titleField],
        quoted: { field, topic: link?.topic ?? role.role?.topic },
        wordings: [
          bearing && `As ${title}, lists {quote}: ${bearing}, ${sowith}.`,
          `As ${title}, lists {quote}, ${so}.`,
          `Lists {quote} as current work, ${so}.`,
        ],
      }),
    );
  }

  const [first] = traits.current.occupations;
  const id = role.through ?? first?.[0];
  const isSure = traits.current.occupations.some(([held, strength]) => held === id && strength >= MET);
  const occupation = isSure ? occupations.get(id ?? "") : undefined;
  const isTitleTelling =
    role.role !== undefined || ask.kind.id !== "meet" || Boolean(linkIn(about, role.passage ? [role.passage] : []));
  const typical = { ...common, basis: "typical" as const, fields: [titleField, company && "company.name"] };
  if (occupation && isTitleTelling) {
    const leads = traits.current.level >= LEVEL.director && occupation.leads;
    const usually = leads ? `people in that seat usually ${leads}` : `${occupation.plural} usually ${occupation.duty}`;
    const briefly = `such people usually ${leads || occupation.duty}`;
    reasons.push(
      draft(about, {
        ...typical,
        weight: (role.role ? 0.6 : 0.35) * role.value,
        wordings: [
          `Is ${post}; ${usually}, ${so}.`,
          `Is ${post}; ${briefly}, ${so}.`,
          `Is ${title}; ${usually}, ${so}.`,
          `Works as ${post}, ${so}.`,
          `Works as ${title}, ${so}.`,
        ],
      }),
    );
  } else if (role.role) {
    const likeness = role.role.plays
      ? ""
      : ` a title ${role.value >= MET ? "that matches" : "close to"} “${criterion}”,`;
    const wordings = [
      `Works as ${post},${likeness} ${so}.`,
      `Works as ${title},${likeness} ${so}.`,
      `Works as ${title}, ${so}.`,
    ];
    reasons.push(draft(about, { ...typical, weight: 0.5 * role.value, wordings }));
  }
  return reasons;
}
