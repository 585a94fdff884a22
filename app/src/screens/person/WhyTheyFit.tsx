import type { Person, Recommendation } from "@networking/core";
import { useState } from "react";
import { Card } from "@/components/Card";
import { ChipChoice } from "@/components/Chip";
import { FitBreakdown } from "@/components/FitScore";
import { IconLine } from "@/components/IconLine";
import { Column } from "@/components/Layout";
import { Section } from "@/components/Page";
import { ReasonCard } from "@/components/ReasonCard";
import { Words } from "@/components/Words";
import { goalTitle } from "@/logic/goal-form";
import { useCached } from "@/stores/cache-store";
import { useResource } from "@/stores/use-resource";

/** The person's card for each goal, with the one that was opened first. */
export function usePersonCards(personId: string, goalId: string | undefined): Recommendation[] {
  const lists = [
    useCached("feed", goalId),
    useCached("saved", goalId),
    useResource("personCards", { id: personId }).data,
  ];
  const cards = lists.flatMap((list) => list?.recommendations ?? []).filter((card) => card.personId === personId);
  return cards.filter((card, index) => cards.findIndex((other) => other.goalId === card.goalId) === index);
}

export function WhyTheyFit({ cards, goalId, person }: { cards: Recommendation[]; goalId?: string; person?: Person }) {
  const goals = useCached("goals")?.goals ?? [];
  const [chosenGoalId, setChosenGoalId] = useState(goalId);
  const card = cards.find((other) => other.goalId === chosenGoalId) ?? cards[0];
  if (!card) return null;

  const options = goals.flatMap((goal) =>
    cards.some((other) => other.goalId === goal.id) ? { value: goal.id, label: goalTitle(goal) } : [],
  );
  return (
    <Section title="Why they fit">
      {options.length > 1 && (
        <ChipChoice label="Goal" options={options} value={card.goalId} onChange={setChosenGoalId} />
      )}
      {options.length === 1 && <Words tone="quiet">{`For “${options[0]?.label}”`}</Words>}
      <FitBreakdown fitScore={card.fitScore} scores={card.scores} />
      {card.reasons.map((reason) => (
        <ReasonCard key={card.goalId + reason.text} reason={reason} person={person} />
      ))}
      {card.gaps.length > 0 && (
        <Card>
          <Column gap="sm">
            <Words role="heading" aria-level={3} variant="label" tone="quiet">
              Gaps
            </Words>
            {card.gaps.map((gap) => (
              <IconLine key={gap} icon="circle-dashed" iconTone="caution" text={gap} />
            ))}
          </Column>
        </Card>
      )}
    </Section>
  );
}
