import { type EmptyCause, type Feed, type Recommendation, STRONG_FIT } from "@networking/core";
import { NOT_UNDERSTOOD } from "./chips";
import type { Edit } from "./edits";
import { cardWithEdits, upserted } from "./with-edits";

export type FeedRemedy = "editGoal" | "contacts" | "importFile";
export interface EmptyFeed {
  title: string;
  body: string;
  remedy?: FeedRemedy;
}

export const NO_MATCH = "No matches today; try broadening your goal";

const EMPTY_FEEDS: Record<Exclude<EmptyCause, "enriching">, EmptyFeed> = {
  no_criteria: {
    title: "Say whom you need",
    body: NOT_UNDERSTOOD,
    remedy: "editGoal",
  },
  no_contacts: {
    title: "No contacts yet",
    body: "Matching starts with people you know. Bring in your contacts, or try broadening your goal.",
    remedy: "contacts",
  },
  few_known_roles: {
    title: "Too few contacts have a known role",
    body: "Phone books rarely hold job titles. A connections export from your professional network does.",
    remedy: "importFile",
  },
  no_new_people_source: {
    title: NO_MATCH,
    body: "None of your contacts fit, and this server has no source of new people.",
    remedy: "editGoal",
  },
  no_match: { title: NO_MATCH, body: "Remove a chip or add another role, and we'll look again.", remedy: "editGoal" },
};

const ALL_DISMISSED: EmptyFeed = { title: "That's everyone for now", body: "New recommendations arrive every day." };

/** Undefined while contacts are being enriched, when the feed shows progress instead. */
export function emptyFeedOf({ emptyCause }: Feed): EmptyFeed | undefined {
  if (emptyCause === "enriching") return undefined;
  return emptyCause ? EMPTY_FEEDS[emptyCause] : ALL_DISMISSED;
}

export const dailyCards = (cards: Recommendation[], edits: Edit[]): Recommendation[] =>
  cards.map((card) => cardWithEdits(card, edits)).filter(({ status }) => status !== "dismissed");

/** Includes daily cards that were saved since the list was last fetched. */
export const savedCards = (saved: Recommendation[], daily: Recommendation[], edits: Edit[]): Recommendation[] =>
  daily
    .reduce(upserted, saved)
    .map((card) => cardWithEdits(card, edits))
    .filter(({ status }) => status === "saved");

/** A pull asks for a batch only where today's is missing. */
export const lacksToday = (feed: Feed | undefined, today: string): boolean =>
  feed !== undefined && (feed.emptyCause !== undefined || feed.batchDate < today);

export const isStrongFit = (fitScore: number): boolean => fitScore >= STRONG_FIT;
