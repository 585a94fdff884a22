import { View } from "react-native";
import type { IconName, Tone } from "@/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Words } from "./Words";

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
  iconTone?: Tone;
}

/** Text with an icon beside its first line. */
export function IconLine({ icon, text, tone, iconTone }: Props) {
  return (
    <Row align="flex-start">
      <View style={{ paddingTop: 3 }}>
        <Icon name={icon} tone={iconTone} size={15} />
      </View>
      <Words tone={tone}>{text}</Words>
    </Row>
  );
}
