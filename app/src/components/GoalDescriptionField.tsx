import { MAX_GOAL_DESCRIPTION } from "@networking/core";
import { Field } from "./Field";

interface Props {
  value: string;
  error?: string;
  onChange: (description: string) => void;
}

export function GoalDescriptionField({ value, error, onChange }: Props) {
  return (
    <Field
      label="Your goal"
      multiline
      limit={MAX_GOAL_DESCRIPTION}
      placeholder="For example, I sell scheduling software and want to meet hospital CIOs in Texas"
      hint="Use your own words. A trade, a place or a stage sharpens the matches."
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}
