import { StyleSheet, View } from "react-native";
import { colors, radius, type Tone } from "@/theme";

/** `share` runs from 0 to 1. Its parent says in words what it shows. */
export function Bar({ share, tone = "accent" }: { share: number; tone?: Tone }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.outline },
  fill: { height: "100%", borderRadius: radius.round },
});
