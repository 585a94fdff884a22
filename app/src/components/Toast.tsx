import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { colors, radius, size, space } from "@/theme";
import { Button, type ButtonProps } from "./Button";
import { Row } from "./Layout";
import { Words } from "./Words";

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTIONS_MS = 8000;

interface Props {
  text: string;
  actions: ButtonProps[];
  onHide: () => void;
}

export function Toast({ text, actions, onHide }: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onHide, actions.length > 0 ? SHOWN_WITH_ACTIONS_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [text, actions, onHide]);

  return (
    <Row role="status" gap="xs" style={[styles.toast, actions.length === 0 && styles.plain]}>
      <Words numberOfLines={3} style={styles.text}>
        {text}
      </Words>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          variant="quiet"
          label={label}
          onPress={() => {
            onHide();
            onPress();
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: size.touch + space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.strongOutline,
    backgroundColor: colors.raised,
  },
  // Leaves the add button in sight, and whatever lies beneath in reach.
  plain: { marginRight: size.addButton + space.sm, pointerEvents: "none" },
  text: { flex: 1, marginVertical: space.sm },
});
