import { Text } from "react-native";
import { colors, fonts, glyphs, type IconName, type Tone } from "@/theme";

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = "quiet", size = 18 }: Props) {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: fonts.icons, fontSize: size, lineHeight: size, color: colors[tone] }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
