import type { ContactSearch } from "@/logic/contact-list";
import { waitingEdits } from "@/logic/edits";
import { unreachable } from "@/logic/failure";
import { type Cached, type Kind, peek, remember, revise, takeTurn } from "./cache-store";
import { queued } from "./queue-store";
import { replay } from "./replay";
import { call } from "./server";

const PEOPLE_PAGE_SIZE = 200;

type PagedKind = "contacts" | "search" | "updates";
type Page = { nextCursor: string | null };

export const searchId = (search: ContactSearch): string => JSON.stringify(search);

interface Pager<P> {
  fetch(id: string, cursor?: string): Promise<P>;
  join(earlier: P, next: P): P;
  count(list: P): number;
}

const peoplePager: Pager<Cached<"contacts">> = {
  fetch: (id, cursor) => call("listPeople", { query: { ...JSON.parse(id || "{}"), limit: PEOPLE_PAGE_SIZE, cursor } }),
  join: (earlier, next) => ({ ...next, people: [...earlier.people, ...next.people] }),
  count: ({ people }) => people.length,
};

const pagers: { [K in PagedKind]: Pager<Cached<K> & Page> } = {
  contacts: peoplePager,
  search: peoplePager,
  updates: {
    fetch: (_, cursor) => call("listUpdates", { query: { cursor } }),
    join: (earlier, next) => ({ ...next, updates: [...earlier.updates, ...next.updates] }),
    count: ({ updates }) => updates.length,
  },
};

/** Fetches as much of a list as is on show, so that a refresh doesn't lose the user's place. */
async function fetchPages<K extends PagedKind>(kind: K, id: string): Promise<Cached<K>> {
  const { fetch, join, count } = pagers[kind];
  let list = await fetch(id);
  while (list.nextCursor && count(list) < count(peek(kind, id) ?? list)) {
    list = join(list, await fetch(id, list.nextCursor));
  }
  return list;
}

export async function loadMore<K extends PagedKind>(kind: K, id: string): Promise<void> {
  const cursor = peek(kind, id)?.nextCursor;
  if (!cursor) return;
  const next = await pagers[kind].fetch(id, cursor);
  revise(kind, id, (list) => (list.nextCursor === cursor ? pagers[kind].join(list, next) : list));
}

const fetchers: { [K in Kind]: (id: string) => Promise<Cached<K>> } = {
  goals: () => call("listGoals", {}),
  feed: (goalId) => call("getFeed", { query: { goalId } }),
  saved: (goalId) => call("listSaved", { query: { goalId } }),
  person: (id) => call("getPerson", { id }),
  personCards: (id) => call("listPersonCards", { id }),
  briefs: (personId) => call("listBriefs", { query: { personId } }),
  contacts: (id) => fetchPages("contacts", id),
  search: (id) => fetchPages("search", id),
  updates: (id) => fetchPages("updates", id),
  progress: () => call("getProgress", {}),
};

const isHidingContacts = () =>
  waitingEdits(queued()).some((edit) => edit.call === "setContactAccess" && !edit.body.granted);

/** Until the server has heard of a revoked permission, its answers hold what must be hidden. */
async function reportRevocation(): Promise<void> {
  await replay();
  if (isHidingContacts()) throw unreachable();
}

/** Asks the server, and caches its answer. */
export async function load<K extends Kind>(kind: K, id = ""): Promise<Cached<K>> {
  if (kind !== "goals" && isHidingContacts()) await reportRevocation();
  const turn = takeTurn();
  const value = await fetchers[kind](id);
  remember(kind, id, value, turn);
  return value;
}

/** Fetches the people on these cards or updates, so that each opens offline. */
export async function keepPeopleOf(cards: { personId: string }[]): Promise<void> {
  for (const { personId } of cards) if (!peek("person", personId)) await load("person", personId);
}
