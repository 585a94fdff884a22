import { type Criteria, hasCriteria } from "@networking/core";
import { alumniWords, formerWords, functionTitles, goalKinds, type KindId, leftWords } from "../knowledge/goal-kinds";
import { sectorTerms } from "../knowledge/industries";
import { occupations, titlePhrases, workTerms } from "../knowledge/occupations";
import { subjectTerms } from "../knowledge/subjects";
import { midSentence } from "../text/casing";
import { isGrammarWord, isPlainWord } from "../text/english";
import { isParted, splitBefore, textOf } from "../text/words";
import { addChips, emptyCriteria, hasChip, toChip } from "./chips";
import { readClauses } from "./clauses";
import {
  about,
  cuedKind,
  type Group,
  groupAsks,
  isBareRank,
  isPlural,
  kindOf,
  kindOfRole,
  markScene,
  mentionsOf,
  type ReadClause,
  wantedRoles,
} from "./groups";
import { type Mention, readMentions } from "./mentions";
import { isEnglish, mendSpelling } from "./spelling";

const MAX_CONTEXT_CHIPS = 3;
/** Kinds of goal that look beyond the place where the user says they are. */
const LOOKS_AFAR: KindId[] = ["raise", "press", "interview", "sell"];

/** One ask of a goal, in chips, with what the goal says of the user. */
export interface Draft {
  kind: KindId;
  criteria: Criteria;
  /** Chips taken from the user's account of their own situation, which weigh less than those asked for. */
  incidental: string[];
  /** What the user is, has or does. */
  own: string[];
  /** What the user says outright that they sell. */
  offer?: string;
  /** The goal's words for this ask, without the other asks and what it rules out. */
  wording: string;
  /** Whether a named company's former staff will do. */
  takesAlumni: boolean;
  /** The goal says what it is for, and the kind is no guess from the role. */
  isKindStated: boolean;
}

const labelsOf = (mentions: Mention[]): string[] => mentions.map(({ label }) => label);
const isTelling = ({ tokens }: Mention): boolean =>
  [sectorTerms, workTerms, subjectTerms, titlePhrases].some((table) => table.scan(tokens).length > 0);

function roleChip(role: Mention, group: Group): string {
  const [playing] = functionTitles.exact(role.tokens);
  if (playing && role.tokens.some(({ key }) => isPlainWord(key))) return playing.name;
  const hasLeft = about(group.clauses, "detail").some(
    ({ opener, tokens }) => /^who/.test(opener) && tokens.slice(0, 2).some(({ key }) => leftWords.has(key)),
  );
  return hasLeft && !formerWords.has(role.tokens[0]?.key ?? "") ? `Former ${midSentence(role.label)}` : role.label;
}

/** Sorts an ask's mentions into chips. Those that turn out to describe the user are added to `own`. */
function toCriteria(group: Group, kind: KindId, own: Mention[], text: string): Criteria {
  const { sectorFocus } = goalKinds[kind];
  const criteria = emptyCriteria();
  const roles = wantedRoles(group);
  const hasTrade = roles.some((role) => !isBareRank(role));
  for (const clause of group.clauses) {
    // Everyday words can still tell a story: "whose startup failed".
    const isStory =
      /^(who|that)/.test(clause.opener) &&
      clause.mentions.every(({ type }) => type === "size") &&
      clause.tokens.filter(({ key }) => !isGrammarWord(key)).length >= 2 &&
      !clause.tokens.every(({ key }) => isPlainWord(key));
    if (isStory)
      addChips(criteria.background, [
        textOf(text, clause.tokens.slice(clause.tokens.findIndex(({ key }) => !isGrammarWord(key)))),
      ]);
    for (const mention of isStory ? [] : clause.mentions) {
      const { type, label, after, tokens } = mention;
      const isEmployer = clause.about === "wanted" || ["at", "in", "from", "or", "and"].includes(after);
      const isOwnUse = clause.opener === "for" && !isPlural(mention) && ["sell", "job"].includes(kind);
      const isJobSought =
        kind === "job" &&
        type === "role" &&
        !kindOfRole(mention) &&
        !/recruit/i.test(label) &&
        (!isPlural(mention) || clause.opener === "who hire");
      if (isJobSought || (type === "role" && /\b(job|role|position)s?$/i.test(label))) own.unshift(mention);
      else if (roles.includes(mention) && hasTrade && isBareRank(mention) && !isPlural(mention))
        addChips(criteria.seniority, [label]);
      else if (roles.includes(mention)) addChips(criteria.roles, [roleChip(mention, group)]);
      else if (type === "region") addChips(criteria.regions, [label]);
      else if (type === "level") addChips(criteria.seniority, [label]);
      else if (type === "stage" && (kind === "raise" || isEmployer)) criteria.stage ??= toChip(label);
      else if (type === "size") {
        const isPrecise = /\d/.test(label) && !/\d/.test(criteria.stage ?? "");
        if (sectorFocus < 0.9 && (isEmployer || isPrecise) && (!criteria.stage || isPrecise))
          criteria.stage = toChip(label);
      } else if (
        type === "company" &&
        (clause.about === "wanted" ||
          kind === "job" ||
          roles.length === 0 ||
          clause.tokens.some(({ key }) => /^work/.test(key)) ||
          formerWords.has(tokens[0]?.key ?? ""))
      )
        addChips(criteria.companies, [label]);
      else if (isOwnUse) own.push(mention);
      else if (
        type === "industry" &&
        (isEmployer ||
          (sectorFocus === 1 && clause.opener !== "who") ||
          clause.opener === "for" ||
          (kind === "sell" && isPlural(mention)) ||
          (kind === "job" && clause.opener === "with"))
      )
        addChips(criteria.industries, [label]);
      else addChips(criteria.background, [label]);
    }
  }
  return criteria;
}

/** Whom to look for where the goal names no role, or only a vague one such as "buyers". */
function addUsualRoles(criteria: Criteria, group: Group, kind: KindId, own: Mention[]): void {
  const named = wantedRoles(group);
  const isVague = named.length > 0 && kind === "exit" && !named.some(kindOfRole);
  if (isVague) criteria.roles = [];
  if (criteria.roles.length > 0 || (kind === "job" && criteria.companies.length > 0)) return;
  addChips(criteria.roles, goalKinds[kind].roles);
  if (criteria.roles.length + criteria.companies.length + criteria.industries.length > 0) return;
  // "Help with GDPR" needs those whose work that is.
  const asked = mentionsOf(group.clauses, "topic");
  const topics = asked.length > 0 ? asked : own.filter(({ type }) => type === "topic");
  const doers = new Set(topics.flatMap(({ tokens }) => workTerms.meaningsIn(tokens)));
  if (
    doers.size <= 3 &&
    group.clauses.some(({ opener }) => /^(help|need|hire|hiring|advice|who (can|do|should))/.test(opener))
  ) {
    addChips(
      criteria.roles,
      [...doers].flatMap((id) => occupations.get(id)?.name ?? []),
    );
  }
}

/** One chip for each thing ruled out, whole: "private hospitals", not "private" and "hospitals". */
function exclusions(all: ReadClause[], text: string): string[] {
  return about(all, "excluded").flatMap(({ mentions }) =>
    splitBefore(
      mentions,
      ({ tokens: [first], after }) => !first || isParted(first) || ["or", "and", "nor"].includes(after),
    ).map((run) =>
      textOf(
        text,
        run.flatMap(({ tokens }) => tokens),
      ),
    ),
  );
}

function wordingOf(group: Group, all: ReadClause[], text: string): string {
  const kept = all.map(
    (clause) =>
      clause.about === "own" ||
      clause.about === "offer" ||
      group.clauses.some(({ tokens }) => tokens === clause.tokens),
  );
  let end = 0;
  const parts = all.map(({ tokens }, at) => {
    const start = end;
    end = tokens.at(-1)?.end ?? end;
    return kept[at] ? text.slice(start, end) : "";
  });
  return parts.join("").trim();
}

function toDraft(group: Group, all: ReadClause[], text: string): Draft {
  const kind = kindOf(group, all);
  const context = about(all, "own", "offer");
  const own = mentionsOf(context, "role", "industry", "topic");
  const criteria = toCriteria(group, kind, own, text);
  const isAsking = hasCriteria(criteria) || cuedKind(all) !== undefined || about(all, "offer").length > 0;
  if (isAsking) addUsualRoles(criteria, group, kind, own);

  const incidental: string[] = [];
  const hasSubject = criteria.industries.length + criteria.background.length + criteria.companies.length > 0;
  const hasSpecialty = wantedRoles(group).some(
    ({ tokens }) => kind === "supply" && functionTitles.exact(tokens).length === 0,
  );
  const needsSubject =
    !hasSubject &&
    !hasSpecialty &&
    (goalKinds[kind].usesContext || !criteria.roles.some((role) => !goalKinds[kind].roles.includes(role)));
  if (needsSubject && (isAsking || (all.some(({ isExplicit }) => isExplicit) && own.length > 1))) {
    addChips(
      incidental,
      labelsOf(
        own
          .filter(
            (mention) => isTelling(mention) && !isBareRank(mention) && !formerWords.has(mention.tokens[0]?.key ?? ""),
          )
          .slice(0, MAX_CONTEXT_CHIPS),
      ),
    );
    addChips(criteria.background, incidental);
  }
  if (kind === "raise") criteria.stage ??= labelsOf(mentionsOf(context, "stage")).map(toChip)[0];
  const askStart = group.clauses.find(({ mentions }) => mentions.length > 0)?.mentions[0]?.tokens[0]?.start ?? 0;
  const purposes = context.filter(
    ({ opener, tokens }) => /^(my|our)$/.test(opener) && (tokens[0]?.start ?? 0) > askStart,
  );
  if (criteria.regions.length === 0 && hasCriteria(criteria)) {
    const near = labelsOf(mentionsOf(LOOKS_AFAR.includes(kind) ? purposes : context, "region").slice(-3));
    addChips(criteria.regions, near);
    addChips(incidental, near);
  }
  // "We're launching in Japan. Who has done that?" points back at the user's own situation.
  if (!hasCriteria(criteria) && group.clauses.some(({ opener }) => /^(who|anyone|someone|somebody)/.test(opener))) {
    addChips(criteria.background, labelsOf(mentionsOf(context, "industry", "topic", "region", "company")));
  }
  // With no subject to go by, someone who asks for a mentor is asking for those who call themselves one.
  if (!hasCriteria(criteria) && group.clauses.some(({ opener }) => /^(advisor|mentor)$/.test(opener)))
    addChips(criteria.roles, ["Adviser"]);
  const wanted = [...criteria.roles, ...criteria.industries];
  addChips(
    criteria.exclude,
    exclusions(all, text).filter((label) => !hasChip(wanted, label)),
  );
  return {
    kind,
    criteria,
    incidental,
    own: labelsOf(own),
    offer: mentionsOf(
      all.filter(
        (clause, at) => clause.about === "offer" || (/^(my|our)$/.test(clause.opener) && all[at - 1]?.opener === "for"),
      ),
      "industry",
      "topic",
    )[0]?.label,
    wording: wordingOf(group, all, text),
    isKindStated: cuedKind(all) === kind,
    takesAlumni: all.some(({ tokens }) => tokens.some(({ key }) => alumniWords.has(key))),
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
  const drafts = groups.map((group) => toDraft(group, clauses, text));
  const areAlternatives = !groups.some(({ isAddition }, at) => at > 0 && isAddition);
  for (const { criteria, incidental } of drafts) {
    const shared = areAlternatives ? (["regions", "background"] as const) : (["regions"] as const);
    addChips(
      incidental,
      drafts.flatMap((other) => other.incidental),
    );
    for (const list of shared) {
      if (criteria[list].length === 0)
        addChips(
          criteria[list],
          drafts.flatMap((other) => other.criteria[list]),
        );
    }
  }
  return drafts;
}
