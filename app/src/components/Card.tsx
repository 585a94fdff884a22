import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/theme";
import { Touch } from "./Touch";

interface Props extends Omit<ComponentProps<typeof Touch>, "children" | "style"> {
  children?: ReactNode;
  /** Runs edge to edge under the body, and isn't part of its press. */
  footer?: ReactNode;
}

export function Card({ children, footer, testID, ...press }: Props) {
  return (
    <View testID={testID} style={styles.card}>
      {press.onPress ? (
        <Touch style={styles.body} {...press}>
          {children}
        </Touch>
      ) : (
        children && <View style={styles.body}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, borderColor: colors.outline, backgroundColor: colors.card },
  body: { padding: space.md, gap: space.md },
});
