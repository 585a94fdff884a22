import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { avatarFills, radius, size } from "@/theme";
import { initialsOf, stableChoice } from "@/utils/words";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Words } from "./Words";

export function Avatar({ name }: { name: string }) {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: stableChoice(name, avatarFills) }]}>
      {initials ? (
        <Words variant="heading" tone="white" allowFontScaling={false}>
          {initials}
        </Words>
      ) : (
        <Icon name="phone" tone="white" />
      )}
    </View>
  );
}

interface Props {
  name: string;
  details: (string | undefined)[];
  /** How many lines the name and each detail may take. */
  lines?: number;
  trailing?: ReactNode;
}

/** A person at the head of a card. */
export function Identity({ name, details, lines = 2, trailing }: Props) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column gap="none" fill>
        <Words variant="row" numberOfLines={lines}>
          {name}
        </Words>
        {[...new Set(details)].filter(Boolean).map((detail) => (
          <Words key={detail} variant="note" tone="quiet" numberOfLines={lines}>
            {detail}
          </Words>
        ))}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.avatar,
    height: size.avatar,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
