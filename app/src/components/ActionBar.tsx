import { StyleSheet } from "react-native";
import { colors, type IconName, space, type Tone } from "@/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Touch } from "./Touch";
import { Words } from "./Words";

export interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
  spoken?: string;
  tone?: Tone;
  disabled?: boolean;
}

/** The actions along the foot of a card. */
export function ActionBar({ actions, divided = true }: { actions: Action[]; divided?: boolean }) {
  return (
    <Row gap="none" wrap align="stretch" style={divided && styles.divided}>
      {actions.map(({ label, icon, onPress, spoken = label, tone = "quiet", disabled }) => (
        <Touch
          key={icon}
          aria-label={spoken}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.action, disabled && styles.disabled]}
        >
          <Icon name={icon} tone={disabled ? "quiet" : tone} />
          <Words variant="label" tone={disabled ? "quiet" : tone}>
            {label}
          </Words>
        </Touch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderColor: colors.outline },
  action: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: space.sm, paddingHorizontal: space.xs },
  disabled: { opacity: 0.6 },
});
