import { Text, type TextProps } from "react-native";
import { colors, type Tone, typography } from "@/theme";

/** Large text still doubles in size, which is as far as a phone's width can take a row. */
export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

/** All of the app's text. */
export function Words({ variant = "body", tone = "text", style, ...props }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[tone], flexShrink: 1 }, style]}
      {...props}
    />
  );
}
