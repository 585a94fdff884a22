import { type Criteria, hasCriteria, MAX_CHIP_LENGTH, MAX_CHIPS_PER_KIND } from "@networking/core";
import { functionTitles, goalKinds, type KindId, kindServedBy } from "../knowledge/goal-kinds";
import { sectorTerms } from "../knowledge/industries";
import { occupations, workTerms } from "../knowledge/occupations";
import { readTitle } from "../reading/title";
import { capitalize, phraseKey } from "../text/words";
import { type Clause, readClauses } from "./clauses";
import { type Mention, readMentions } from "./mentions";
import { isEnglish, mendSpelling } from "./spelling";

const MAX_CONTEXT_CHIPS = 3;
export const CHIP_LISTS = [
  "roles",
  "industries",
  "seniority",
  "regions",
  "companies",
  "background",
  "exclude",
] as const;

/** One ask of a goal, in chips, with what the goal says of the user. */
export interface Draft {
  kind: KindId;
  criteria: Criteria;
  /** Chips taken from the user's account of their own situation, which weigh less than those asked for. */
  incidental: string[];
  /** What the user sells, or the work that they do. */
  own: string[];
  /** What the user says outright that they sell. */
  offer?: string;
}

interface ReadClause extends Clause {
  mentions: Mention[];
}

interface Group {
  clauses: ReadClause[];
  /** An addition stands alone; an alternative shares what the other asks say of sector and background. */
  isAddition: boolean;
}

export const emptyCriteria = (): Criteria => ({
  roles: [],
  industries: [],
  seniority: [],
  regions: [],
  companies: [],
  background: [],
  exclude: [],
});

export function addChips(chips: string[], labels: readonly string[]): void {
  for (const label of labels) {
    const chip = capitalize(label.replace(/\s+/g, " ").slice(0, MAX_CHIP_LENGTH).trim());
    if (chips.length < MAX_CHIPS_PER_KIND && !chips.some((other) => phraseKey(other) === phraseKey(chip)))
      chips.push(chip);
  }
}

const mentionsOf = (clauses: ReadClause[], ...types: Mention["type"][]): Mention[] =>
  clauses.flatMap(({ mentions }) => mentions.filter(({ type }) => types.includes(type)));
const labelsOf = (mentions: Mention[]): string[] => mentions.map(({ label }) => label);
const about = (clauses: ReadClause[], ...subjects: Clause["about"][]) =>
  clauses.filter((clause) => subjects.includes(clause.about));
const cuedKind = (clauses: ReadClause[]): KindId | undefined => clauses.find(({ kind }) => kind)?.kind;
const isPlural = ({ label }: Mention): boolean => /(s|people|men)( of .*)?$/i.test(label) && !/ss$/.test(label);

function kindOfRole({ tokens }: Mention): KindId | undefined {
  const [occupation] = readTitle(tokens, []).occupations[0] ?? [];
  return (occupation && kindServedBy(occupation)) || functionTitles.meaningsIn(tokens)[0]?.kind;
}

/** The roles asked for. One inside a detail ("who has hired nurses") is a topic, unless no other role is named. */
function wantedRoles({ clauses }: Group): Mention[] {
  const named = mentionsOf(about(clauses, "wanted"), "role");
  if (named.length > 0) return named;
  const details = about(clauses, "detail");
  return mentionsOf(
    details.filter((clause) => clause === details.find((first) => mentionsOf([first], "role").length > 0)),
    "role",
  );
}

/** Opening sentences that only set the scene for a later, explicit ask. */
function markScene(clauses: ReadClause[]): void {
  const firstAsk = clauses.findIndex(
    (clause) =>
      clause.about === "wanted" &&
      /\w/.test(clause.opener) &&
      !/^(and|or)$/.test(clause.opener) &&
      !clause.isAddition &&
      mentionsOf([clause], "role").length > 0,
  );
  const scene = about(clauses.slice(0, Math.max(0, firstAsk)), "wanted", "detail");
  const hasTarget =
    mentionsOf(about(scene, "wanted"), "role").some(isPlural) ||
    scene.some(({ opener }) => /^(need|want|looking|seek|anyone|someone)/.test(opener));
  if (!hasTarget && !cuedKind(scene)) for (const clause of scene) clause.about = "own";
}

function groupAsks(clauses: ReadClause[]): Group[] {
  const groups: Group[] = [];
  for (const clause of about(clauses, "wanted", "detail")) {
    const last = groups.at(-1);
    const hasRole = (some: ReadClause[]) => mentionsOf(about(some, "wanted"), "role").length > 0;
    const lastAsks =
      last &&
      (hasRole(last.clauses) ||
        (clause.isAddition && (cuedKind(last.clauses) || mentionsOf(last.clauses, "industry", "company").length > 0)));
    const asks =
      clause.about === "wanted" &&
      (hasRole([clause]) || (clause.isAddition && (clause.kind || clause.mentions.length > 0)));
    if (!last || (lastAsks && asks)) groups.push({ clauses: [clause], isAddition: clause.isAddition });
    else last.clauses.push(clause);
  }
  return groups.length > 0 ? groups : [{ clauses: [], isAddition: false }];
}

function kindOf(group: Group, all: ReadClause[]): KindId {
  const roles = wantedRoles(group);
  const byRole = roles.map(kindOfRole).find(Boolean);
  const cued = cuedKind(group.clauses);
  const isSelling = about(all, "offer").length > 0;
  // A cue for money beside another role is the occasion, not the ask: "raising a round and need a lawyer".
  const isOccasion =
    cued && roles.length > 0 && goalKinds[cued].servedBy.length > 0 && !["advice", "partner"].includes(cued);
  if (cued && !isOccasion && !(byRole && ["advice", "hire"].includes(cued))) return cued;
  if (byRole && !(byRole === "advice" && isSelling && roles.every(isPlural))) return byRole;
  if (cued && roles.length === 0) return cued;
  if (
    roles.length === 0 &&
    mentionsOf(group.clauses, "stage").length > 0 &&
    mentionsOf(group.clauses, "size").length === 0 &&
    !isSelling
  )
    return "raise";
  if (isSelling && (roles.length === 0 || roles.some(isPlural))) return "sell";
  return roles.length > 0 && !roles.some(isPlural) ? "hire" : "meet";
}

/** The occupation whose work a request for help describes: "help with GDPR". */
function roleForTopics(topics: Mention[]): string[] {
  const [id, ...others] = new Set(topics.flatMap(({ tokens }) => workTerms.meaningsIn(tokens)));
  return id && others.length <= 1 ? [id, ...others].flatMap((one) => occupations.get(one)?.name ?? []) : [];
}

function toDraft(group: Group, all: ReadClause[]): Draft {
  const kind = kindOf(group, all);
  const { usesContext, sectorFocus, roles: usualRoles } = goalKinds[kind];
  const criteria = emptyCriteria();
  const roles = wantedRoles(group);
  const context = about(all, "own", "offer");
  const own = mentionsOf(context, "role", "industry", "topic");

  for (const clause of group.clauses) {
    for (const mention of clause.mentions) {
      const { type, label, after } = mention;
      const isEmployer = clause.about === "wanted" || ["at", "in", "from", "or", "and"].includes(after);
      const isOwnUse = clause.opener === "for" && !isPlural(mention) && ["sell", "job"].includes(kind);
      if (roles.includes(mention)) {
        const isJobSought = kind === "job" && !isPlural(mention) && !kindOfRole(mention) && !/recruit/i.test(label);
        if (isJobSought || /\b(job|role|position)s?$/i.test(label)) own.unshift(mention);
        else addChips(criteria.roles, [label]);
      } else if (type === "region") addChips(criteria.regions, [label]);
      else if (type === "level") addChips(criteria.seniority, [label]);
      else if (type === "stage") criteria.stage ??= capitalize(label);
      else if (type === "size")
        criteria.stage ??= sectorFocus < 0.9 && clause.opener !== "for" ? capitalize(label) : undefined;
      else if (type === "company" && (isEmployer || after === "to" || kind === "job"))
        addChips(criteria.companies, [label]);
      else if (isOwnUse) own.push(mention);
      else if (type === "industry" && (isEmployer || sectorFocus >= 0.9 || criteria.industries.length === 0))
        addChips(criteria.industries, [label]);
      else addChips(criteria.background, [label]);
    }
  }

  const isEmployerOpen = criteria.companies.length + criteria.industries.length === 0;
  if (criteria.roles.length === 0 && isEmployerOpen && ["advice", "hire", "meet"].includes(kind)) {
    addChips(criteria.roles, roleForTopics(mentionsOf(group.clauses, "topic")));
  }
  const hasAsk = hasCriteria(criteria) || cuedKind(group.clauses) || own.length > 0;
  const isReferral = kind === "job" && criteria.companies.length > 0;
  if (criteria.roles.length === 0 && hasAsk && !isReferral) addChips(criteria.roles, usualRoles);

  const incidental: string[] = [];
  if (usesContext && (hasCriteria(criteria) || cuedKind(group.clauses))) {
    const telling = own.filter(
      ({ type, tokens }) =>
        type !== "role" && (sectorTerms.scan(tokens).length > 0 || workTerms.scan(tokens).length > 0),
    );
    addChips(
      incidental,
      labelsOf((telling.length > 0 ? telling : own.filter(({ type }) => type !== "role")).slice(0, MAX_CONTEXT_CHIPS)),
    );
    addChips(criteria.background, incidental);
    if (kind === "raise") criteria.stage ??= mentionsOf(context, "stage").map(({ label }) => capitalize(label))[0];
  }
  if (
    criteria.regions.length === 0 &&
    hasCriteria(criteria) &&
    !["raise", "press", "interview", "supply", "partner"].includes(kind)
  ) {
    const near = labelsOf(mentionsOf(context, "region").slice(-1));
    addChips(criteria.regions, near);
    addChips(incidental, near);
  }
  addChips(criteria.exclude, labelsOf(about(all, "excluded").flatMap(({ mentions }) => mentions)));
  return {
    kind,
    criteria,
    incidental,
    own: labelsOf(own),
    offer: mentionsOf(about(all, "offer"), "industry", "topic")[0]?.label,
  };
}

/** Reads a goal's text into its asks. Text that is not English gives an ask with no chips. */
export function readGoal(description: string): Draft[] {
  const text = mendSpelling(description);
  const clauses = (isEnglish(text) ? readClauses(text) : []).map((clause) => ({
    ...clause,
    mentions: readMentions(clause, text),
  }));
  markScene(clauses);
  const groups = groupAsks(clauses);
  const drafts = groups.map((group) => toDraft(group, clauses));
  for (const [at, { criteria }] of drafts.entries()) {
    const hasAdditions = groups.some((group, other) => other > 0 && group.isAddition);
    for (const list of hasAdditions ? (["regions"] as const) : (["regions", "industries", "background"] as const)) {
      const others = drafts.filter((_, other) => other !== at).flatMap((draft) => draft.criteria[list]);
      if (criteria[list].length === 0) addChips(criteria[list], others);
    }
  }
  return drafts;
}

export function mergeCriteria(drafts: readonly Draft[]): Criteria {
  const merged = emptyCriteria();
  for (const { criteria } of drafts) {
    for (const list of CHIP_LISTS) addChips(merged[list], criteria[list]);
    if (criteria.stage) merged.stage ??= criteria.stage.slice(0, MAX_CHIP_LENGTH);
  }
  return merged;
}
