import { MAX_ACTIVE_GOALS } from "@networking/core";
import { useNavigation } from "@react-navigation/native";
import { AddButton } from "@/components/AddButton";
import { Awaiting, EmptyState } from "@/components/EmptyState";
import { GoalRow } from "@/components/GoalRow";
import { Page, PageList } from "@/components/Page";
import { Words } from "@/components/Words";
import { isGoalDraft } from "@/logic/drafts";
import { activeGoals } from "@/logic/goal-form";
import { useGoals } from "@/stores/goals";
import { useDrafts } from "@/stores/queue-store";
import { DraftList } from "../shared/DraftList";
import { useTask } from "../shared/use-task";
import { useGoalActions } from "./use-goal-actions";

export const NO_GOAL = {
  title: "No goal yet, add one",
  body: "Say what you're working on, and we'll find the people who can help.",
};

export function GoalsScreen() {
  const navigation = useNavigation();
  const { data, failure, reload } = useGoals();
  const drafts = useDrafts().filter(isGoalDraft);
  const { toggleArchived, askToDelete, sheets } = useGoalActions();
  const active = activeGoals(data ?? []);
  const goals = [...active, ...(data ?? []).filter(({ status }) => status === "archived")];

  return (
    <Page
      title="Goals"
      trailing={
        goals.length > 0 && (
          <Words variant="label" tone="quiet">{`${active.length} of ${MAX_ACTIVE_GOALS} active`}</Words>
        )
      }
    >
      <PageList
        data={goals}
        pull={useTask(reload)}
        clearsAddButton
        renderItem={({ item: goal }) => (
          <GoalRow
            goal={goal}
            onOpen={() => navigation.navigate("GoalEditor", { goalId: goal.id })}
            onToggleArchived={() => toggleArchived(goal)}
            onDelete={() => askToDelete(goal)}
          />
        )}
        ListHeaderComponent={drafts.length > 0 ? <DraftList drafts={drafts} /> : null}
        ListEmptyComponent={
          data ? <EmptyState {...NO_GOAL} /> : <Awaiting what="your goals" failure={failure} onRetry={reload} />
        }
        ListFooterComponent={
          goals.length > 0 ? (
            <Words variant="note" tone="quiet">
              Swipe a goal left to archive or delete it.
            </Words>
          ) : null
        }
      />
      <AddButton label="Add goal" onPress={() => navigation.navigate("GoalEditor")} />
      {sheets}
    </Page>
  );
}
