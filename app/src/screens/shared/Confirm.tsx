import type { ComponentProps } from "react";
import { Confirmation } from "@/components/Sheet";
import { useTask } from "./use-task";

type Props = Omit<ComponentProps<typeof Confirmation>, "onConfirm" | "busy" | "error"> & {
  action: () => Promise<unknown>;
};

/** Asks, runs the action, and stays open to show a failure. */
export function Confirm({ action, ...question }: Props) {
  const task = useTask(() => action().then(question.onClose));
  return <Confirmation {...question} busy={task.busy} error={task.failure?.message} onConfirm={task.run} />;
}
