import type { Feed, Goal } from "@networking/core";
import type { Profile } from "../src/matching/types";
import type { ProviderProfile } from "../src/providers/types";
import { fixedMatching, fixedProvider, testServer } from ".";
import type { TestOptions } from "./server";

/** People by name, each with the fit that they score. */
type Fits = Record<string, number>;

/** `crowd("c", 2, 70)` is c1 at 70 and c2 at 69. */
export const crowd = (prefix: string, count: number, topFit: number): Fits =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [`${prefix}${at + 1}`, topFit - at]));

export const namesIn = ({ recommendations }: Pick<Feed, "recommendations">): string[] =>
  recommendations.map(({ person }) => person.fullName);

/** Gives the title "Investor 70" a fit of 70. */
export const matchingByTitle = () =>
  fixedMatching(({ currentRole }: Profile) => {
    const share = Number(currentRole?.match(/\d+/)?.[0] ?? 0) / 100;
    return { role: share, experience: share, company: share };
  });

export const deviceContacts = (fits: Fits) =>
  Object.entries(fits).map(([fullName, fit]) => ({
    deviceContactId: fullName,
    fullName,
    jobTitle: `Investor ${fit}`,
    emails: [`${fullName}@example.com`],
  }));

export const directoryOf = (fits: Fits): ProviderProfile[] =>
  Object.entries(fits).map(([fullName, fit]) => ({
    ref: fullName,
    fullName,
    currentRole: `Investor ${fit}`,
    emails: [{ value: `${fullName}@example.com`, verified: true }],
  }));

interface Scenario extends TestOptions {
  contacts?: Fits;
  /** Absent for a server with no source of new people. */
  strangers?: Fits;
  timeZone?: string;
}

/** A user with enriched contacts and one goal, whose feed has not been asked for. */
export async function userWithGoal({ contacts = {}, strangers, timeZone, ...options }: Scenario = {}) {
  const provider = strangers ? fixedProvider(directoryOf(strangers)) : { lookUp: async () => undefined };
  const server = await testServer({ matching: matchingByTitle(), provider, ...options });
  const user = await server.signUp({ timeZone });
  const sync = (fits: Fits) =>
    user.call("POST", "/contacts/sync", { installationId: "phone", contacts: deviceContacts(fits) });
  await sync(contacts);
  await server.runJobs();
  const goal: Goal = await user.call("POST", "/goals", { description: "Raising a seed round" });
  return {
    server,
    user,
    goal,
    sync,
    feed: (date?: string): Promise<Feed> =>
      user.call("GET", `/recommendations?goalId=${goal.id}${date ? `&date=${date}` : ""}`),
    saved: (): Promise<Feed> => user.call("GET", `/recommendations/saved?goalId=${goal.id}`),
    act: (card: { id: string }, status: string, dismissReason?: string) =>
      user.call("PATCH", `/recommendations/${card.id}`, { status, dismissReason }),
    /** The days that have a batch, read without asking the feed. */
    async batchDates(): Promise<string[]> {
      const days = server.context.db.selectFrom("recommendations").select("batchDate").where("position", "=", 0);
      return (await days.orderBy("batchDate").execute()).map(({ batchDate }) => batchDate);
    },
  };
}

/** Holds every call of an async method until `release`. `reached` resolves when the first call arrives. */
export function hold<Name extends string>(owner: Record<Name, (...args: never[]) => Promise<unknown>>, name: Name) {
  const original = owner[name];
  let release = () => {};
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  const reached = new Promise<void>((resolve) => {
    owner[name] = async (...args) => {
      resolve();
      await released;
      return original(...args);
    };
  });
  return { reached, release };
}
