import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, type IconName, radius, space, type Tone } from "@/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Touch } from "./Touch";
import { Words } from "./Words";

export const NEEDS_CONNECTION = "Needs connection";

const VARIANTS = {
  primary: { tone: "page", fill: colors.accent, outline: colors.accent },
  secondary: { tone: "text", outline: colors.strongOutline },
  danger: { tone: "danger", outline: colors.danger },
  quiet: { tone: "accent" },
  disabled: { tone: "quiet", fill: colors.card, outline: colors.outline },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, "disabled">;
  icon?: IconName;
  /** Shows only the icon, and speaks the label. */
  iconOnly?: boolean;
  /** Spoken in place of the label, where that alone wouldn't say whom it concerns. */
  spoken?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why. */
  offline?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({ label, onPress, variant = "primary", icon, iconOnly, spoken, ...state }: ButtonProps) {
  const disabled = state.disabled || state.offline;
  const { tone, fill, outline }: { tone: Tone; fill?: string; outline?: string } =
    VARIANTS[disabled ? "disabled" : variant];
  const name = spoken ?? label;
  return (
    <Touch
      aria-label={state.offline ? `${name}. ${NEEDS_CONNECTION}` : name}
      aria-busy={state.busy}
      disabled={disabled || state.busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: outline, borderWidth: outline ? 1 : 0 },
        !iconOnly && (outline ? styles.labelled : styles.bare),
        state.grow && styles.grow,
      ]}
    >
      <Row style={styles.content}>
        {state.busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {!state.busy && icon && <Icon name={icon} tone={tone} size={iconOnly ? 22 : 18} />}
        {!iconOnly && (
          <Words variant="row" tone={tone} style={styles.label}>
            {label}
          </Words>
        )}
      </Row>
      {state.offline && (
        <Words variant="note" tone="caution">
          {NEEDS_CONNECTION}
        </Words>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.control, maxWidth: "100%" },
  labelled: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  bare: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  content: { maxWidth: "100%" },
  label: { textAlign: "center" },
});
