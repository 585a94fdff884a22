import type { ReactNode } from "react";
import { Switch } from "react-native";
import { colors } from "@/theme";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Words } from "./Words";

interface Props {
  label: string;
  helper: string;
  children: ReactNode;
}

export function SettingRow({ label, helper, children }: Props) {
  return (
    <Card>
      <Column gap="xs">
        <Row gap="md" spread>
          <Words variant="row">{label}</Words>
          {children}
        </Row>
        <Words variant="note" tone="quiet">
          {helper}
        </Words>
      </Column>
    </Card>
  );
}

interface ToggleProps extends Omit<Props, "children"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** react-native-web has its own name for the thumb's colour when on. */
const thumb = { thumbColor: colors.white, activeThumbColor: colors.white };

export function ToggleRow({ value, onChange, ...row }: ToggleProps) {
  return (
    <SettingRow {...row}>
      <Switch
        accessibilityLabel={row.label}
        value={value}
        onValueChange={onChange}
        hitSlop={8}
        trackColor={{ false: colors.strongOutline, true: colors.accent }}
        ios_backgroundColor={colors.strongOutline}
        style={process.env.EXPO_OS === "web" && { height: 24 }}
        {...thumb}
      />
    </SettingRow>
  );
}
