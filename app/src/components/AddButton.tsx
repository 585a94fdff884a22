import { StyleSheet } from "react-native";
import { colors, radius, size, space } from "@/theme";
import { Icon } from "./Icon";
import { Touch } from "./Touch";

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touch aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" tone="page" size={26} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    width: size.addButton,
    height: size.addButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
