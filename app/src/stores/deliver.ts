import type { Goal, Recommendation } from "@networking/core";
import type { Edit } from "@/logic/edits";
import { asFailure } from "@/logic/failure";
import { changeWithEdits, upserted } from "@/logic/with-edits";
import { forget, forgetPeople, peek, remember, revise } from "./cache-store";
import { keepUser } from "./local-account";
import { call } from "./server";

const keepGoal = (goal: Goal) => remember("goals", "", { goals: upserted(peek("goals")?.goals ?? [], goal) });

function keepCard(card: Recommendation): void {
  const replace = <T extends { recommendations: Recommendation[] }>(list: T): T => ({
    ...list,
    recommendations: list.recommendations.map((old) => (old.id === card.id ? card : old)),
  });
  revise("feed", card.goalId, replace);
  revise("personCards", card.personId, replace);
  revise("saved", card.goalId, ({ recommendations }) => ({ recommendations: upserted(recommendations, card) }));
}

async function deleteGoal(id: string): Promise<void> {
  await call("deleteGoal", { id }).catch((error) => {
    // Gone already is what was wanted.
    if (asFailure(error).code !== "not_found") throw error;
  });
  revise("goals", "", ({ goals }) => ({ goals: goals.filter((goal) => goal.id !== id) }));
  await Promise.all([forget("feed", id), forget("saved", id)]);
}

/** Sends an edit and puts its result in the cache, so that nothing flickers back when it leaves the queue. */
export async function deliver(edit: Edit): Promise<void> {
  switch (edit.call) {
    case "createGoal":
      return keepGoal(await call(edit.call, edit));
    case "updateGoal":
      return keepGoal(await call(edit.call, edit));
    case "deleteGoal":
      return deleteGoal(edit.id);
    case "updateRecommendation":
      return keepCard(await call(edit.call, edit));
    case "updateNotes":
      return remember("person", edit.id, await call(edit.call, edit));
    case "addToContacts":
      return remember("person", edit.id, await call(edit.call, edit));
    case "logOutreach":
      return void (await call(edit.call, edit));
    case "markUpdate":
      await call(edit.call, edit);
      return revise("updates", "", (list) => ({
        ...list,
        updates: list.updates.map((change) => changeWithEdits(change, [edit])),
      }));
    case "updateMe":
      return keepUser(await call(edit.call, edit));
    case "setContactAccess":
      await call(edit.call, edit);
      if (!edit.body.granted) await forgetPeople();
  }
}
