import { type Finding, MET, PARTLY_MET } from "../findings/finding";
import { midSentence } from "../text/casing";
import type { Case } from "./case";
import { quoted } from "./wording";

const anyOf = (labels: string[]): string =>
  labels.slice(0, 3).join(" or ") + (labels.length > 3 ? " or the others" : "");
const fallsShort = (finding: Finding | undefined): finding is Finding =>
  finding !== undefined && (finding.value < MET || Boolean(finding.isUnknown));

function roleGap({ ask, findings: { role, pastRole } }: Case): string | undefined {
  if (role.role && role.isUnknown) return "Role not known";
  if (role.role && role.value < MET) {
    if (pastRole && pastRole.value >= MET)
      return pastRole.role?.isFormer ? undefined : "Held this role before, not now";
    if (role.role.plays) return "May not be the right person there";
    return role.value >= PARTLY_MET
      ? `Role is close to ${quoted(role.role.topic)}, not the same`
      : `Title doesn't show ${quoted(role.role.topic)}`;
  }
  const asksRank = ask.levels.length > 0 || role.role?.level !== undefined;
  return asksRank && role.rank < 0.85 ? "Seniority differs from what you asked for" : undefined;
}

function employerGap({ ask, findings: { employer } }: Case): string | undefined {
  if (!fallsShort(employer)) return undefined;
  if (employer.how === "past") return `No longer at ${employer.criterion}`;
  if (ask.companies.length > 0)
    return employer.isUnknown ? "Company not known" : `Not at ${anyOf(ask.companies.map(({ label }) => label))}`;
  const sectors = anyOf(ask.sectors.map(quoted));
  if (employer.isUnknown) return "Company's industry not known";
  return employer.value >= PARTLY_MET ? `Only a partial match for ${sectors}` : `No sign of ${sectors}`;
}

function placeGap({ ask, profile, findings: { place } }: Case): string | undefined {
  if (!fallsShort(place)) return undefined;
  const wanted = anyOf(ask.regions.map(({ label }) => label));
  if (!profile.location) return "Location not known";
  return place.isUnknown || place.value > 0.5
    ? `In ${profile.location}; you asked for ${wanted}`
    : `In ${profile.location}, not ${wanted}`;
}

function stageGap({ ask, findings: { stage } }: Case): string | undefined {
  if (!fallsShort(stage)) return undefined;
  const what = ask.stage?.headCount ? "Company size" : "Stage";
  return stage.isUnknown ? `${what} not known` : `${what} differs from ${midSentence(stage.criterion)}`;
}

/** The criteria that are unmet or unknown. */
export function gapsOf(about: Case): string[] {
  const missing = about.ask.background.filter(
    ({ isIncidental }, at) => !isIncidental && (about.findings.background[at]?.value ?? 0) < PARTLY_MET,
  );
  const topics = missing.length > 0 ? `No sign of ${anyOf(missing.map(quoted))}` : undefined;
  return [roleGap(about), employerGap(about), topics, placeGap(about), stageGap(about)].filter(
    (gap) => gap !== undefined,
  );
}
