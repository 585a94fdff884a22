import type { Recommendation, RecommendationPatch } from "@networking/core";
import { feelDismissed, feelSaved } from "@/services/haptics";
import { today } from "@/utils/calendar";
import { submitQuietly } from "./replay";
import { call } from "./server";
import { showToast } from "./toast-store";

export const updateCard = (card: Recommendation, body: RecommendationPatch) =>
  void submitQuietly({ call: "updateRecommendation", id: card.id, body }, card.person.fullName);

export function toggleSaved(card: Recommendation): void {
  feelSaved();
  updateCard(card, { status: card.status === "saved" ? "new" : "saved" });
}

export function toggleContacted(card: Recommendation): void {
  updateCard(card, { status: card.status === "contacted" ? "new" : "contacted" });
  if (card.status !== "contacted") showToast("Marked contacted, and left out of this goal's next 30 days.");
}

export function dismissCard(card: Recommendation, askWhy: () => void): void {
  feelDismissed();
  updateCard(card, { status: "dismissed" });
  showToast(
    `Dismissed ${card.person.fullName}`,
    { label: "Say why", onPress: askWhy },
    { label: "Undo", onPress: () => updateCard(card, { status: card.status }) },
  );
}

/** Naming the date makes the day's batch ahead of the daily time. */
export const requestTodaysBatch = (goalId: string) => call("getFeed", { query: { goalId, date: today() } });
