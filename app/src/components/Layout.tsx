import { View, type ViewProps, type ViewStyle } from "react-native";
import { space } from "@/theme";

interface Props extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = "md", fill, style, ...props }: Props) {
  return <View style={[{ gap: gap === "none" ? 0 : space[gap] }, fill && { flex: 1 }, style]} {...props} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  align?: ViewStyle["alignItems"];
  spread?: boolean;
}

export function Row({ gap = "sm", wrap, align = "center", spread, style, ...props }: RowProps) {
  const row: ViewStyle = {
    flexDirection: "row",
    alignItems: align,
    flexWrap: wrap ? "wrap" : "nowrap",
    justifyContent: spread ? "space-between" : "flex-start",
  };
  return <Column gap={gap} style={[row, style]} {...props} />;
}
