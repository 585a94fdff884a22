import { Button } from "@/components/Button";
import { ErrorText } from "@/components/Field";
import { GoalDescriptionField } from "@/components/GoalDescriptionField";
import { useGoalForm } from "../goals/use-goal-form";
import { Step } from "./Step";

export function GoalStep({ onNext }: { onNext: () => void }) {
  const { values, errors, change, save } = useGoalForm(undefined, onNext);
  return (
    <Step
      number={1}
      title="What are you working on?"
      body="Raising money, selling, hiring, job hunting or looking for advice: we'll find who can help."
      onSkip={onNext}
      footer={
        <>
          <ErrorText message={errors.form} />
          <Button label="Continue" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <GoalDescriptionField
        value={values.description}
        error={errors.description}
        onChange={(description) => change({ description })}
      />
    </Step>
  );
}
