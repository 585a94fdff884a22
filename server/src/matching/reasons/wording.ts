import type { Job } from "@networking/core";
import { MET } from "../findings/finding";
import type { Ask } from "../goal/asks";
import type { Topic } from "../goal/topics";
import type { WantedRole } from "../goal/wanted";
import { industries } from "../knowledge/industries";
import { occupations } from "../knowledge/occupations";
import { midSentence } from "../text/casing";
import type { Case } from "./case";

const SHOWN = 0.55;
const NUMBER_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"];

/** A chip can be any words at all, and in quotation marks it fits any sentence. */
export const quoted = ({ said }: Topic): string => `“${said}”`;

/** An industry's own name where the chip names nothing else, and otherwise the user's words. */
export function nameOf(topic: Topic): string {
  const [only, other] = topic.industries;
  const name = topic.namedShare > 0.99 && !other && industries.get(only ?? "")?.name;
  return name ? midSentence(name) : quoted(topic);
}

/** "Seed" and "Seed stage" both read "seed round" after "your". */
function roundOf(stage: string): string {
  const name = stage.replace(/\s+(stage|round|funding)$/i, "");
  return /^series/i.test(name)
    ? name.replace(/\b[a-z]$/, (letter) => letter.toUpperCase())
    : `${midSentence(name)} round`;
}

const withArticle = (noun: string): string =>
  `${/^([aeio]|u(?!ni|s[ea]|ti|r[ao])|[AEFHILMNORSX][A-Z&])/.test(noun) ? "an" : "a"} ${noun}`;

function rolePhrases(role: WantedRole | undefined) {
  if (!role || role.plays) return {};
  const label = role.topic.said;
  const known = role.occupations.length === 1 ? occupations.get(role.occupations[0] ?? "") : undefined;
  const isPlural = /([^s]s|people)( of .*)?$/.test(label);
  const isTitle = role.topic.titles.length > 0 || role.level !== undefined;
  return {
    aRole:
      isTitle && !isPlural
        ? withArticle(label)
        : isPlural
          ? label
          : known
            ? withArticle(midSentence(known.name))
            : withArticle(label),
    roles: isPlural ? label : (known?.plural ?? (isTitle ? withArticle(label) : undefined)),
  };
}

export interface Slant {
  role?: WantedRole;
  /** The topic to name; `null` where the sentence has named one already. */
  subject?: Topic | null;
  company?: string;
}

/** What the user is after, as a sentence can name it, from the most specific wording to the shortest. */
export function aimsOf({ ask, findings }: Case, { role, subject, company }: Slant): string[] {
  const [sector] = ask.sectors;
  // A topic that the profile does not show must not be claimed for the person.
  const shown = ask.background.filter(
    ({ isSpecialty, isNounPhrase, titles }, at) =>
      isNounPhrase &&
      titles.length === 0 &&
      (!isSpecialty || ask.kind.id === "supply") &&
      (findings.background[at]?.value ?? 0) >= SHOWN,
  );
  const usual =
    shown[0] ??
    (ask.sectorFocus > 0.5 && (findings.employer?.value ?? 0) >= SHOWN ? findings.employer?.topic : undefined);
  const topic = subject === null ? undefined : (subject ?? usual);
  const isOneSector =
    sector &&
    ask.sectors.length === 1 &&
    subject !== null &&
    (ask.kind.id === "raise" || (findings.employer?.value ?? 0) >= MET);
  const values: Record<string, string | undefined> = {
    ...rolePhrases(role ?? ask.roles[0]),
    stage:
      ask.stage?.stages && /^(pre.?)?seed|^series \w$/i.test(ask.stage.label) ? roundOf(ask.stage.label) : undefined,
    offer: ask.offer && `your ${ask.offer}`,

    subject: topic && nameOf(topic),
    sector:
      isOneSector && sector.namedShare > 0.99 && (ask.kind.id !== "raise" || sector.stems.length === 1)
        ? ask.kind.id === "raise"
          ? sector.said
          : nameOf(sector)
        : undefined,
    sectors: isOneSector && sector.label.endsWith("s") ? sector.said : undefined,
    company,
  };
  return ask.kind.aims
    .filter((aim) => [...aim.matchAll(/\{(\w+)\}/g)].every(([, name = ""]) => values[name]))
    .map((aim) => aim.replace(/\{(\w+)\}/g, (_, name: string) => values[name] ?? ""));
}

/** Clauses that say why a fact matters for this goal. */
export const consequences = (about: Case, which: keyof Ask["kind"]["says"], slant: Slant): string[] =>
  aimsOf(about, slant).map((aim) => about.ask.kind.says[which].replace("{aim}", () => aim));

const monthsOf = (date: string): number => Number(date.slice(0, 4)) * 12 + (Number(date.slice(5, 7)) || 1);

/** Whole years in a job that has ended. */
export function yearsIn({ start, end }: Job): number {
  return start && end ? Math.floor((monthsOf(end) - monthsOf(start)) / 12) || 0 : 0;
}

export const inYears = (years: number): string => `${NUMBER_WORDS[years - 1] ?? years} years`;
