import { StyleSheet } from "react-native";
import { colors, type IconName, radius, space, type Tone } from "@/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Words } from "./Words";

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "quiet", icon }: TagProps) {
  return (
    <Row gap="xs" style={styles.tag}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Words variant="label" tone={tone}>
        {label}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
});
