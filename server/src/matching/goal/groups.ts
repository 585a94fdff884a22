import { functionTitles, goalKinds, type KindId, kindList, kindServedBy } from "../knowledge/goal-kinds";
import { industryNames } from "../knowledge/industries";
import { rankWords } from "../knowledge/seniority";
import { readTitle } from "../reading/title";

import type { Clause } from "./clauses";
import type { Mention } from "./mentions";

export interface ReadClause extends Clause {
  mentions: Mention[];
}

/** The clauses of one ask. An addition stands alone; an alternative shares the other asks' sector and background. */
export interface Group {
  clauses: ReadClause[];
  isAddition: boolean;
}

export const mentionsOf = (clauses: readonly ReadClause[], ...types: Mention["type"][]): Mention[] =>
  clauses.flatMap(({ mentions }) => mentions.filter(({ type }) => types.includes(type)));
export const about = (clauses: readonly ReadClause[], ...subjects: Clause["about"][]): ReadClause[] =>
  clauses.filter((clause) => subjects.includes(clause.about));
export const cuedKind = (clauses: readonly ReadClause[]): KindId | undefined => {
  const kinds = clauses.flatMap(({ kind }) => kind ?? []);
  return kinds.find((kind) => kind !== "advice") ?? kinds[0];
};
export const isPlural = ({ label }: Mention): boolean => /([^s]s|people|men|ppl|folks)( of .*)?$/i.test(label);
export const isBareRank = ({ tokens }: Mention): boolean =>
  rankWords.exact(tokens).length > 0 && readTitle(tokens, []).occupations.length === 0;
const namesRole = (clauses: readonly ReadClause[]): boolean =>
  mentionsOf(about(clauses, "wanted"), "role").some((role) => !isBareRank(role));

export function kindOfRole({ tokens }: Mention): KindId | undefined {
  const [occupation] = readTitle(tokens, []).occupations[0] ?? [];
  const playing = functionTitles.scan(tokens).find(({ to }) => to === tokens.length);
  return (occupation && kindServedBy(occupation)) || playing?.meanings[0]?.kind;
}

/** The roles asked for. One inside a detail ("who has hired nurses") is a topic, unless no other role is named. */
export function wantedRoles({ clauses }: Group): Mention[] {
  const named = mentionsOf(about(clauses, "wanted"), "role");
  if (named.length > 0) return named;
  const detail = about(clauses, "detail").find((clause, at) => {
    const isAboutFirms =
      mentionsOf(clauses.slice(0, at), "stage", "industry").length > 0 && !clause.opener.startsWith("who");
    return mentionsOf([clause], "role").length > 0 && !isAboutFirms;
  });
  return detail ? mentionsOf([detail], "role") : [];
}

/** What comes before an explicit ask only sets the scene, unless it names people of its own. */
export function markScene(clauses: ReadClause[]): void {
  const isAsk = (clause: ReadClause) => clause.about === "wanted" && !clause.isAddition && clause.opener !== "or";
  let first = clauses.findIndex(
    (clause) =>
      isAsk(clause) &&
      /\w/.test(clause.opener) &&
      clause.kind !== "advice" &&
      (namesRole([clause]) || (clause.isExplicit && mentionsOf([clause], "industry").length > 0)),
  );
  if (first < 0) first = clauses.findLastIndex((clause) => isAsk(clause) && clause.isExplicit && !clause.tokens.length);
  const scene = about(clauses.slice(0, Math.max(0, first)), "wanted", "detail");
  const namesPeople = about(scene, "wanted").some((clause) =>
    mentionsOf([clause], "role").some(
      (role) => isPlural(role) || clause.isExplicit || clause.kind || clause.closer === "hire",
    ),
  );
  if (namesPeople || scene.some((clause) => clause.isExplicit && mentionsOf([clause], "company").length > 0)) return;
  for (const clause of scene)
    if (!clause.kind && !cuedKind(scene.slice(0, scene.indexOf(clause)))) clause.about = "own";

  // After an explicit ask, a bare phrase such as "small jewellery label" describes and asks for nobody.
  for (const clause of first < 0 ? [] : clauses.slice(first + 1)) {
    const roles = mentionsOf([clause], "role");
    if (clause.about === "wanted" && clause.opener === "" && roles.length > 0 && !roles.some(isPlural))
      clause.about = "detail";
  }

  // "Postdoc in immunology. Hiring managers at ..." opens with the user's own job.
  const [opening] = clauses;
  const seeksHirer =
    cuedKind(clauses) === "job" || mentionsOf(clauses.slice(1), "role").some((role) => kindOfRole(role) === "job");
  if (
    opening &&
    seeksHirer &&
    clauses.slice(1).some((clause) => clause.about === "wanted" && (clause.isExplicit || clause.opener === "")) &&
    !mentionsOf([opening], "role").some(isPlural)
  )
    opening.about = "own";
}

/** In "post supervisors or post houses" the organisation is an ask of its own, not the supervisors' employer. */
function splitAlternatives(clause: ReadClause): ReadClause[] {
  const { mentions } = clause;
  const at = mentions.findIndex((mention, index) => {
    const before = mentions[index - 1];
    const isListed = ["or", "and"].includes(mention.after) || mention.tokens[0]?.gap.includes(",");
    if (clause.about !== "wanted" || !before || !isListed) return false;
    const qualifiesNext =
      mentions[index + 1]?.tokens[0]?.gap === " " && mentions[index + 1]?.after === mention.tokens.at(-1)?.key;
    const isOwnItem =
      before.type === "industry" &&
      isPlural(before) &&
      !["at", "in", "from", "for", "of"].includes(mentions.find(({ type }) => type === "industry")?.after ?? "");
    return before.type === "role"
      ? mention.type === "industry" && isPlural(mention) && !qualifiesNext && isPlural(before)
      : isOwnItem && mention.type === "role";
  });
  if (at < 0) return [clause];
  return [
    { ...clause, mentions: mentions.slice(0, at) },
    { ...clause, kind: undefined, opener: "or", isAddition: true, mentions: mentions.slice(at) },
  ];
}

export function groupAsks(clauses: ReadClause[]): Group[] {
  const groups: Group[] = [];
  for (const clause of about(clauses, "wanted", "detail").flatMap(splitAlternatives)) {
    const last = groups.at(-1);
    const lastNamesOthers =
      last && (cuedKind(last.clauses) || mentionsOf(last.clauses, "industry", "company").length > 0);
    const lastAsks = last && (namesRole(last.clauses) || (clause.isAddition && lastNamesOthers));
    const adds = clause.isAddition && (clause.kind || mentionsOf([clause], "role", "industry", "company").length > 0);
    const asks = clause.about === "wanted" && (namesRole([clause]) || adds);
    if (!last || (lastAsks && asks))
      groups.push({ clauses: [clause], isAddition: Boolean(clause.isAddition) && clause.opener !== "or" });
    else last.clauses.push(clause);
  }
  return groups.length > 0 ? groups : [{ clauses: [], isAddition: false }];
}

/** Why the user wants these people: by what they say, else by who the people are, else by what the user sells. */
export function kindOf(group: Group, all: ReadClause[]): KindId {
  const roles = wantedRoles(group);
  const byRole = roles.map(kindOfRole).find(Boolean);
  const cued = cuedKind(group.clauses) ?? cuedKind(about(all, "own"));
  const isSelling = about(all, "offer").length > 0;
  // A cue for money beside another role is the occasion, not the ask: "raising a round and need a lawyer".
  const isOccasion =
    roles.length > 0 &&
    cued !== undefined &&
    goalKinds[cued].servedBy.length > 0 &&
    !["advice", "partner", "exit"].includes(cued);
  if (cued && !isOccasion && !(byRole && ["advice", "hire"].includes(cued))) return cued;
  const isCustomer = isSelling && roles.every(isPlural) && (byRole === "advice" || byRole === "supply");
  if (byRole && !isCustomer) return byRole;
  const sought = mentionsOf(about(group.clauses, "wanted"), "industry").filter(isPlural);
  const byFirm = sought.flatMap(({ tokens }) =>
    tokens.at(-1)?.key === "fund" && !isSelling ? "venture-capital" : industryNames.meaningsIn(tokens),
  );
  const firmKind =
    roles.length === 0 && !isSelling && kindList.find(({ soughtAt }) => soughtAt.some((id) => byFirm.includes(id)));
  if (firmKind) return firmKind.id;
  const namesEmployers =
    mentionsOf(group.clauses, "size", "company").length > 0 || mentionsOf(group.clauses, "industry").some(isPlural);
  if (roles.length === 0 && mentionsOf(group.clauses, "stage").length > 0 && !(isSelling && namesEmployers))
    return "raise";
  const wantsMany =
    roles.length === 0 ||
    roles.some(
      (role) =>
        isPlural(role) || group.clauses.some(({ opener, mentions }) => opener === "who" && mentions.includes(role)),
    );
  if (isSelling && wantsMany) return "sell";
  const wantsTalk = about(group.clauses, "wanted").some(({ opener }) =>
    /^(talk|speak|chat|meet|connect|intro)/.test(opener),
  );
  return wantsMany || wantsTalk ? "meet" : "hire";
}
