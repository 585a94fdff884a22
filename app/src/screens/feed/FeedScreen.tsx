import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Chip, ChipChoice } from "@/components/Chip";
import { Awaiting, EmptyState } from "@/components/EmptyState";
import { Page, PageScroll } from "@/components/Page";
import { activeGoals, goalTitle } from "@/logic/goal-form";
import { chooseGoal, useChosenGoal, useGoals } from "@/stores/goals";
import { NO_GOAL } from "../goals/GoalsScreen";
import { GoalFeed } from "./GoalFeed";

export function FeedScreen() {
  const navigation = useNavigation();
  const { data, failure, reload } = useGoals();
  const { goalId } = useChosenGoal();
  const [showsSaved, setShowsSaved] = useState(false);
  const goals = activeGoals(data ?? []);
  const goal = goals.find(({ id }) => id === goalId) ?? goals[0];

  if (!goal) {
    const addGoal = { label: "Add a goal", onPress: () => navigation.navigate("GoalEditor") };
    return (
      <Page title="Feed">
        <PageScroll>
          {data ? (
            <EmptyState {...NO_GOAL} action={addGoal} />
          ) : (
            <Awaiting what="your goals" failure={failure} onRetry={reload} />
          )}
        </PageScroll>
      </Page>
    );
  }

  return (
    <Page
      title="Feed"
      trailing={
        <Chip
          role="checkbox"
          aria-checked={showsSaved}
          selected={showsSaved}
          label="Saved"
          icon="bookmark"
          onPress={() => setShowsSaved(!showsSaved)}
        />
      }
      pinned={
        <ChipChoice
          label="Goal"
          wrap={goals.length === 1}
          options={goals.map((option) => ({ value: option.id, label: goalTitle(option) }))}
          value={goal.id}
          onChange={chooseGoal}
        />
      }
    >
      <GoalFeed key={`${goal.id}/${showsSaved}`} goal={goal} showsSaved={showsSaved} />
    </Page>
  );
}
