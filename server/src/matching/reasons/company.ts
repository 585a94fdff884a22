import { inIndustry } from "../findings/employer";
import { MET, PARTLY_MET } from "../findings/finding";
import type { Topic } from "../goal/topics";
import { industries, isWithin } from "../knowledge/industries";
import { occupations } from "../knowledge/occupations";
import { midSentence } from "../text/casing";
import { passagesAbout } from "../traits";
import { type Case, isLikeGoal, linkIn } from "./case";
import { compose, type Draft, QUOTE } from "./compose";
import { aimsOf, consequences } from "./wording";

const KIND = "company";

function namedReason(about: Case, name: string): Draft | undefined {
  const { ask, profile, findings } = about;
  const { employer, role } = findings;
  if (employer?.how !== "named" || employer.value < MET) return undefined;
  const which = role.role && role.value >= MET ? "fits" : "helps";
  const yours = name.toLowerCase().includes(employer.criterion.toLowerCase())
    ? "a company you named"
    : `which is ${employer.criterion} or a part of it`;
  return compose(about, {
    kind: KIND,
    criterion: employer.criterion,
    basis: "stated",
    weight: role.role ? 0.55 : 1,
    fields: ["company.name", !role.role && "currentRole"],
    facts: [
      !role.role && profile.currentRole && `Works as ${profile.currentRole} at ${name}, ${yours}`,
      `Works at ${name}, ${yours}`,
    ],
    endings: ask.kind.id === "meet" ? ["so could be your way in"] : consequences(about, which, { role: role.role }),
  });
}

/** Why the company's business matters: the strongest of its sector, its topics, its stage and its trade. */
function bearingOf(
  about: Case,
): { criterion: string; weight: number; endings: string[]; topic?: Topic; industry?: string } | undefined {
  const { ask, traits, findings, isLikely } = about;
  const { employer, stage, role } = findings;
  const own = passagesAbout(about.traits, "company", "clients");
  const hasStage = stage?.passage !== undefined && stage.value >= MET && own.includes(stage.passage);
  const withStage = (ending: string) =>
    hasStage ? [`${ending} and your stage, ${midSentence(stage.criterion)}`, ending] : [ending];
  const bonus = hasStage ? 0.15 : 0;

  const topic = employer?.how === "industry" ? employer.topic : undefined;
  const placed = inIndustry(traits.current, topic?.industries ?? []);
  const link = linkIn(about, own, ask.sectorFocus > 0.5 ? undefined : ask.background);
  if (
    topic &&
    placed.value >= MET &&
    !link?.isExact &&
    (isLikely || role.value >= PARTLY_MET || ask.sectorFocus <= 0.5)
  ) {
    const wanted = industries.get(topic.industries.find((wide) => isWithin(placed.through ?? "", wide)) ?? "");
    const endings =
      ask.sectorFocus > 0.8
        ? [`so should know ${wanted?.field}, which your goal concerns`]
        : [`in the sector you want to reach, ${midSentence(wanted?.name ?? topic.label)}`];
    return { criterion: topic.label, weight: 0.6 + bonus, endings, topic, industry: placed.through };
  }
  const shown =
    link ?? linkIn(about, own.slice(0, 1), employer?.how === "industry" && employer.value >= MET ? ask.sectors : []);
  if (shown) {
    const endings = withStage(`which ${shown.isExact ? "matches" : "relates to"} your interest in ${shown.name}`);
    return {
      criterion: shown.topic.label,
      weight: (shown.isExact ? 0.8 : 0.3 + 0.45 * shown.value) + bonus,
      endings,
      topic: shown.topic,
    };
  }
  if (hasStage)
    return {
      criterion: stage.criterion,
      weight: 0.65,
      endings: [`which matches your stage, ${midSentence(stage.criterion)}`],
    };

  const home = inIndustry(traits.current, ask.homes);
  const plural = occupations.get(role.role?.occupations[0] ?? "")?.plural;
  const isRelevant = isLikeGoal(about, own[0]) && isLikely && Boolean(about.profile.company?.description);
  if (isRelevant)
    return {
      criterion: role.criterion || ask.gist.label,
      weight: 0.4,
      endings: aimsOf(about, { role: role.role }).map((aim) => `a business relevant to ${aim}`),
      topic: ask.wording,
    };
  if (home.value < MET || !plural || (!isLikely && role.value < MET)) return undefined;
  return {
    criterion: role.criterion,
    weight: 0.22,
    endings: [`the kind of place to find the ${plural} you need`],
    industry: home.through,
  };
}

/** What the company says of itself, or failing that its industry, held against the goal. */
function businessReason(about: Case, name: string): Draft | undefined {
  const { profile, traits } = about;
  const bearing = bearingOf(about);
  if (!bearing) return undefined;
  const { topic, industry, ...claim } = bearing;
  const { description, industry: label } = profile.company ?? {};
  if (description) {
    const facts = [
      `Works at ${name} (${QUOTE})`,
      description.includes(name)
        ? `Works for an employer whose profile says ${QUOTE}`
        : `Works for an employer described as ${QUOTE}`,
    ];
    const excerpt = { field: "company.description", topic };
    return compose(about, { ...claim, kind: KIND, basis: "stated", fields: ["company.name"], excerpt, facts });
  }
  const one = industries.get(industry ?? "")?.one;
  const isWellKnown = traits.current.employers.length > 0;
  const what = label
    ? `listed under ${label}`
    : one && (isWellKnown ? `generally known as ${one}` : `likely ${one} going by its name`);
  return compose(about, {
    ...claim,
    kind: KIND,
    basis: label ? "stated" : "typical",
    weight: claim.weight * 0.75,
    fields: ["company.name", "company.industry"],
    facts: [what ? `Works at ${name}, ${what}` : `Works at ${name}`],
    endings: what
      ? claim.endings
      : claim.endings.map((ending) =>
          ending.replace(/^which (matches|relates to) your interest in (.*)/, "whose name suggests work related to $2"),
        ),
  });
}

function circumstanceReason(about: Case, name: string): Draft | undefined {
  const { ask, profile, findings } = about;
  const { place, stage } = findings;
  const common = { kind: KIND, basis: "stated" } as const;
  const field = ask.stage?.headCount ? "sizeRange" : "fundingStage";
  const listed = profile.company?.[field];
  if (stage && stage.value >= MET && !stage.passage && !stage.through && listed) {
    const facts = [`Works at ${name}, listed at ${listed}${field === "sizeRange" ? " staff" : ""}`];
    const endings = [`which matches the “${midSentence(stage.criterion)}” in your goal`];
    return compose(about, {
      ...common,
      criterion: stage.criterion,
      weight: 0.26,
      fields: ["company.name", `company.${field}`],
      facts,
      endings,
    });
  }
  if (!place || place.isUnknown || place.passage || place.value < 0.95 || !about.isLikely) return undefined;
  const facts = [`Works for ${name} from ${profile.location}`];
  const endings = [
    ...aimsOf(about, { role: findings.role.role, subject: null }).map((aim) => `so is in the right area for ${aim}`),
  ];
  return compose(about, {
    ...common,
    criterion: place.criterion,
    weight: 0.24,
    fields: ["company.name", "location"],
    facts,
    endings,
  });
}

export function companyReasons(about: Case): (Draft | undefined)[] {
  const name = about.traits.current.companyKey && about.profile.company?.name;
  return name ? [namedReason, businessReason, circumstanceReason].map((write) => write(about, name)) : [];
}
