import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { size } from "@/theme";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** A larger target for a control that is announced elsewhere. Screen readers read its contents instead. */
  silent?: boolean;
}

/** Anything that can be pressed: big enough for a thumb, and dimmed while held. */
export function Touch({ style, silent, ...props }: Props) {
  return (
    <Pressable
      {...(silent ? { accessible: false, focusable: false, tabIndex: -1 } : { role: "button" })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
});
