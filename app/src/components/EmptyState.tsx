import { ActivityIndicator, StyleSheet } from "react-native";
import type { Failure } from "@/logic/failure";
import { colors, space } from "@/theme";
import { Button, type ButtonProps, NEEDS_CONNECTION } from "./Button";
import { Column, Row } from "./Layout";
import { Words } from "./Words";

interface Props {
  title: string;
  body: string;
  action?: ButtonProps;
}

export function EmptyState({ title, body, action }: Props) {
  return (
    <Column gap="sm" style={styles.room}>
      <Words role="heading" aria-level={2} variant="heading">
        {title}
      </Words>
      <Words tone="quiet">{body}</Words>
      {action && (
        <Row style={styles.action}>
          <Button {...action} />
        </Row>
      )}
    </Column>
  );
}

export function Busy({ label }: { label: string }) {
  return (
    <Row gap="md" accessible role="progressbar" aria-label={label} style={styles.busy}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Words tone="quiet">{label}</Words>
    </Row>
  );
}

interface AwaitingProps {
  /** What is being fetched, such as "your goals". */
  what: string;
  failure?: Failure;
  onRetry: () => void;
}

/** Stands in for something that isn't on hand: on its way, out of reach, or failed. */
export function Awaiting({ what, failure, onRetry }: AwaitingProps) {
  if (!failure) return <Busy label={`Loading ${what}`} />;
  const title = failure.code === "unreachable" ? NEEDS_CONNECTION : `Couldn't load ${what}`;
  const action = { label: "Try again", variant: "secondary", onPress: onRetry } as const;
  return <EmptyState title={title} body={failure.message} action={action} />;
}

const styles = StyleSheet.create({
  room: { paddingVertical: space.xl },
  busy: { paddingVertical: space.md },
  action: { marginTop: space.sm },
});
