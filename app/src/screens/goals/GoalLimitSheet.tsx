import { MAX_ACTIVE_GOALS } from "@networking/core";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorText } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Words } from "@/components/Words";
import { activeGoals, goalTitle } from "@/logic/goal-form";
import type { LocalGoal } from "@/logic/with-edits";
import { setGoalStatus, useGoals } from "@/stores/goals";
import { useTask } from "../shared/use-task";

interface Props {
  /** Tries again what the limit stopped. */
  onArchived: () => void;
  onClose: () => void;
}

export function GoalLimitSheet({ onArchived, onClose }: Props) {
  const goals = activeGoals(useGoals().data ?? []);
  const archive = useTask(async (goal?: LocalGoal) => {
    if (goal) await setGoalStatus(goal, "archived");
    onClose();
    onArchived();
  });
  return (
    <Sheet title="Archive a goal first" onClose={onClose}>
      <Words>{`You can have ${MAX_ACTIVE_GOALS} active goals. Archive one to make room; you can restore it later.`}</Words>
      <ErrorText message={archive.failure?.message} />
      {goals.map((goal) => (
        <Card key={goal.id}>
          <Row spread>
            <Words variant="row" numberOfLines={2}>
              {goalTitle(goal)}
            </Words>
            <Button
              variant="secondary"
              label="Archive"
              spoken={`Archive ${goalTitle(goal)} to make room`}
              disabled={archive.busy}
              onPress={() => archive.run(goal)}
            />
          </Row>
        </Card>
      ))}
      {goals.length < MAX_ACTIVE_GOALS && (
        <Button label="There's room now: try again" busy={archive.busy} onPress={archive.run} />
      )}
    </Sheet>
  );
}
