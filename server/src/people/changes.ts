import { isSameTitle } from "../matching/respelling";
import type { ProviderProfile } from "../providers/types";
import { wordsOf } from "./names";
import type { Change, Facts } from "./person";
import { isSameCompany } from "./profile";

export const MAX_REMEMBERED = 20;

export interface Position {
  title?: string;
  company?: string;
}

type Origin = Pick<Change, "source" | "installationId">;

const isSameText = (one: string, other: string) => wordsOf(one).join("") === wordsOf(other).join("");

export function isSameValue(type: Change["type"], one: string, other: string): boolean {
  if (one === other || (type !== "role" && isSameText(one, other))) return true;
  return (type === "role" && isSameTitle(one, other)) || (type === "company" && isSameCompany(one, other));
}

/** A first value, a blank and a respelling are no change. */
function changeOf(type: Change["type"], origin: Origin, oldValue?: string, newValue?: string): Change[] {
  return oldValue && newValue && !isSameValue(type, oldValue, newValue)
    ? [{ type, ...origin, oldValue, newValue }]
    : [];
}

export const movesBetween = (before: Position | undefined, after: Position, origin: Origin): Change[] => [
  ...changeOf("role", origin, before?.title, after.title),
  ...changeOf("company", origin, before?.company, after.company),
];

/** A field gone blank keeps its value, but an old title does not follow someone to a new company. */
export function positionAfter(before: Position | undefined, given: Position): Position {
  const hasLeft = before?.company && given.company && !isSameValue("company", before.company, given.company);
  return { title: given.title ?? (hasLeft ? undefined : before?.title), company: given.company ?? before?.company };
}

const newestFirst = <Item extends { date: string }>(items: Item[] = []) =>
  items.toSorted((a, b) => b.date.localeCompare(a.date));

function fundingBetween({ company: before }: ProviderProfile, { company: after }: ProviderProfile): Change[] {
  if (!before || !after || !isSameValue("company", before.name, after.name)) return [];
  const news = newestFirst(after.news).filter(({ title }) => !before.news.some((old) => old.title === title));
  return changeOf("funding_news", { source: "provider" }, before.fundingStage, after.fundingStage).map((change) => {
    const aboutIt = ({ title, summary }: (typeof news)[number]) =>
      wordsOf(`${title} ${summary}`).join("").includes(wordsOf(change.newValue).join(""));
    return { ...change, news: (news.find(aboutIt) ?? news[0])?.title };
  });
}

function postBetween(before: ProviderProfile, after: ProviderProfile): Change[] {
  const [last] = newestFirst(before.activity);
  const [post] = newestFirst(after.activity).filter(
    ({ date, text }) =>
      text && date >= (last?.date ?? "") && !before.activity?.some((old) => isSameText(old.text, text)),
  );
  return post ? [{ type: "activity", source: "provider", oldValue: last?.text, newValue: post.text }] : [];
}

const positionIn = (profile: ProviderProfile): Position => ({
  title: profile.currentRole,
  company: profile.company?.name,
});

export const changesBetween = (before: ProviderProfile, after: ProviderProfile): Change[] => [
  ...movesBetween(positionIn(before), positionIn(after), { source: "provider" }),
  ...fundingBetween(before, after),
  ...postBetween(before, after),
];

/** A person's facts after a source has spoken, and what the user should hear of it. */
export interface Revision {
  facts: Facts;
  changes: Change[];
}

/** Drops the moves that another source has announced, and remembers the rest. */
export function announce(facts: Facts, found: Change[], by: string): Revision {
  const isMove = ({ type }: Change) => type === "role" || type === "company";
  const isKnown = ({ type, newValue }: Change) =>
    facts.announced.some((earlier) => earlier.by !== by && isSameValue(type, earlier.value, newValue));
  const changes = found.filter((change) => !(isMove(change) && isKnown(change)));
  const moves = changes.filter(isMove).map(({ newValue }) => ({ value: newValue, by }));
  return { facts: { ...facts, announced: [...facts.announced, ...moves].slice(-MAX_REMEMBERED) }, changes };
}
