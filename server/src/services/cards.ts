import { fitScoreOf, type Recommendation, type RecommendationPatch, type User } from "@networking/core";
import type { Context } from "../context";
import type { Db } from "../db/connection";
import { listGoals } from "../db/goals";
import { findCards, type StoredCard, setCardStatus } from "../db/recommendations";
import { writeAs } from "../db/write-as";
import { summaryOf } from "../people/view";
import { notFound } from "../refusal";
import { withoutRevoked } from "./device-facts";
import { requirePerson } from "./people";

async function present(db: Db, userId: string, cards: StoredCard[]): Promise<Recommendation[]> {
  return (await withoutRevoked(db, userId, cards)).map(([card, person]) => ({
    ...card,
    fitScore: fitScoreOf(card.scores),
    source: person.isContact ? "contact" : "new",
    person: summaryOf(person),
  }));
}

/** Each person's first card in the list, for each goal. */
const firstOfEach = (cards: StoredCard[]) =>
  cards.filter((card) => card === cards.find((one) => one.personId === card.personId && one.goalId === card.goalId));

/** Without dismissed cards. Contacts come first, by fit, even one who was new when the batch was made. */
export async function cardsOfDay(db: Db, userId: string, batchDate: string, goalId?: string) {
  const stored = await findCards(db, userId, goalId ? { batchDate, goalId } : { batchDate });
  const cards = await present(
    db,
    userId,
    stored.filter(({ status }) => status !== "dismissed"),
  );
  return cards.sort((a, b) => Number(a.source === "new") - Number(b.source === "new") || b.fitScore - a.fitScore);
}

export async function savedCards(db: Db, userId: string, goalId: string): Promise<Recommendation[]> {
  return present(db, userId, firstOfEach(await findCards(db, userId, { goalId, status: "saved" })));
}

export async function cardsOfPerson({ db }: Context, user: User, id: string): Promise<Recommendation[]> {
  const person = await requirePerson(db, user.id, id);
  const active = (await listGoals(db, user.id, "active")).map((goal) => goal.id);
  const cards = (await findCards(db, user.id, { personId: person.id })).filter(({ goalId }) => active.includes(goalId));
  return present(db, user.id, firstOfEach(cards));
}

/** The status is the person's for the goal, so an action replayed on yesterday's card reaches today's too. */
export async function updateCard({ db, now }: Context, user: User, id: string, patch: RecommendationPatch) {
  const updated = await writeAs(db, user, async (tx) => {
    const [card] = await findCards(tx, user.id, { id });
    if (card) await setCardStatus(tx, card, patch, now().toISOString());
    return findCards(tx, user.id, { id });
  });
  const [shown] = await present(db, user.id, updated);
  if (!shown) throw notFound("recommendation");
  return shown;
}
