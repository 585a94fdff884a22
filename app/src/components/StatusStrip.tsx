import { StyleSheet } from "react-native";
import { colors, type IconName, space, type Tone } from "@/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { useSpoken } from "./use-spoken";
import { Words } from "./Words";

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  detail: string;
}

/** A line across the top of every screen. */
export function StatusStrip({ icon, tone, label, detail }: Props) {
  useSpoken(label);
  return (
    <Row role="status" aria-live="polite" style={styles.strip}>
      <Icon name={icon} tone={tone} size={14} />
      <Words variant="label" tone={tone} style={styles.label}>
        {label}
      </Words>
      <Words variant="note" tone="quiet">
        {detail}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: 6, backgroundColor: colors.raised },
  label: { flexShrink: 0 },
});
