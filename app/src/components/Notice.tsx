import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, type IconName, radius, space, type Tone } from "@/theme";
import { Button, type ButtonProps } from "./Button";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { useSpoken } from "./use-spoken";
import { Words } from "./Words";

interface Props {
  text: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
  actions?: (ButtonProps | false | undefined)[];
}

/** A lasting state that the user should know of, and what they can do about it. */
export function Notice({ text, title, icon = "info", tone = "accent", children, actions = [] }: Props) {
  useSpoken(tone === "danger" ? text : undefined);
  const buttons = actions.filter((action) => !!action);
  return (
    <Row align="flex-start" style={[styles.notice, buttons.length > 0 && styles.withActions]}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} />
      </View>
      <Column gap="xs" fill>
        {title && <Words variant="row">{title}</Words>}
        <Words role={tone === "danger" ? "alert" : undefined} aria-live="polite">
          {text}
        </Words>
        {children}
        {buttons.length > 0 && (
          <Row wrap gap="none" style={styles.actions}>
            {buttons.map((action) => (
              <Button key={action.label} variant="quiet" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.sheet, backgroundColor: colors.raised },
  withActions: { paddingBottom: space.xs },
  icon: { paddingTop: 2 },
  actions: { marginLeft: -space.sm },
});
