import { api } from "@networking/core";
import { z } from "zod";
import { create } from "zustand";
import { type Footprint, MAX_ENTRY_CHARS, overBudget } from "@/logic/cache-budget";
import { decode, readAllUnder, removeStored, userPrefix, writeStored } from "@/services/storage";

const shapes = {
  goals: api.listGoals.reply,
  feed: api.getFeed.reply,
  saved: api.listSaved.reply,
  person: api.getPerson.reply,
  personCards: api.listPersonCards.reply,
  briefs: api.listBriefs.reply,
  contacts: api.listPeople.reply,
  search: api.listPeople.reply,
  updates: api.listUpdates.reply,
  progress: api.getProgress.reply,
};
export type Kind = keyof typeof shapes;
export type Cached<K extends Kind> = z.output<(typeof shapes)[K]>;

const NEVER_STORED: string[] = ["search", "progress"] satisfies Kind[];
const ESSENTIAL: string[] = ["goals", "feed"] satisfies Kind[];

interface Entry extends Footprint {
  value: unknown;
  /** When the question was asked that this answers. */
  turn: number;
}

/** The server's last answers, by `kind/id`. `prefix` says whose they are, and is absent while nobody is signed in. */
const useCache = create<{ prefix?: string; entries: Record<string, Entry> }>(() => ({ entries: {} }));

let lastTurn = 0;
let turnWhenForgotten = 0;
/** Take a turn before asking the server, so that a slow answer can't replace a newer one. */
export const takeTurn = (): number => ++lastTurn;

const kindOf = (key: string) => key.split("/")[0] as Kind;

export const peek = <K extends Kind>(kind: K, id = "") =>
  useCache.getState().entries[`${kind}/${id}`]?.value as Cached<K> | undefined;

export const useCached = <K extends Kind>(kind: K, id = "") =>
  useCache(({ entries }) => entries[`${kind}/${id}`]?.value as Cached<K> | undefined);

function drop(keys: string[]): Promise<void> {
  const { prefix, entries } = useCache.getState();
  useCache.setState({ entries: Object.fromEntries(Object.entries(entries).filter(([key]) => !keys.includes(key))) });
  return removeStored(keys.map((key) => prefix + key)).catch(() => {});
}

export function remember<K extends Kind>(kind: K, id: string, value: Cached<K>, turn = takeTurn()): void {
  const { prefix, entries } = useCache.getState();
  const key = `${kind}/${id}`;
  const old = entries[key];
  if (!prefix || turn < Math.max(old?.turn ?? 0, turnWhenForgotten)) return;

  const savedAt = Date.now();
  const chars = NEVER_STORED.includes(kind) ? Number.POSITIVE_INFINITY : JSON.stringify(value).length;
  // A list scrolled past the limit stays in memory, and its shorter self stays on the device.
  const fits = chars <= MAX_ENTRY_CHARS;
  if (fits) void writeStored(prefix + key, { savedAt, value });
  const entry = { value, turn, savedAt, chars: fits ? chars : (old?.chars ?? 0), essential: ESSENTIAL.includes(kind) };
  useCache.setState({ entries: { ...entries, [key]: entry } });

  const surplus = overBudget(useCache.getState().entries);
  if (surplus.length > 0) void drop(surplus);
}

export function revise<K extends Kind>(kind: K, id: string, change: (value: Cached<K>) => Cached<K>): void {
  const value = peek(kind, id);
  if (value) remember(kind, id, change(value));
}

export const forget = (kind: Kind, id: string): Promise<void> => drop([`${kind}/${id}`]);

/** Drops everything that tells of people, answers still on their way included. */
export function forgetPeople(): Promise<void> {
  turnWhenForgotten = takeTurn();
  return drop(Object.keys(useCache.getState().entries).filter((key) => kindOf(key) !== "goals"));
}

export const cachePrefix = (userId: string): string => `${userPrefix(userId)}cache/`;

export async function openCache(userId: string): Promise<void> {
  const prefix = cachePrefix(userId);
  const entries: Record<string, Entry> = {};
  const damaged: string[] = [];
  for (const { key: storedKey, text } of await readAllUnder(prefix)) {
    const key = storedKey.slice(prefix.length);
    const kind = kindOf(key);
    const stored = decode(text, z.object({ savedAt: z.number(), value: shapes[kind] ?? z.never() }));
    if (stored) entries[key] = { ...stored, turn: 0, chars: text.length, essential: ESSENTIAL.includes(kind) };
    else damaged.push(key);
  }
  useCache.setState({ prefix, entries });
  await drop(damaged);
}

export const closeCache = (): void => useCache.setState({ prefix: undefined, entries: {} });
