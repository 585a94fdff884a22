import type { ReactNode, Ref } from "react";
import { FlatList, type FlatListProps, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, size, space } from "@/theme";
import { Button } from "./Button";
import { Column, Row } from "./Layout";
import { Words } from "./Words";

interface Props {
  title?: string;
  onBack?: () => void;
  /** Takes the place of a title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays in place under the title while the body scrolls. */
  pinned?: ReactNode;
  /** Stays in reach at the foot of a screen that has no tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({ title, onBack, leading, trailing, pinned, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Row gap="xs" style={[styles.header, onBack && styles.withBack]}>
        {onBack && <Button variant="quiet" icon="chevron-left" iconOnly label="Back" onPress={onBack} />}
        <Column fill>
          {leading}
          {title && (
            <Words role="heading" variant={onBack ? "heading" : "title"} numberOfLines={2}>
              {title}
            </Words>
          )}
        </Column>
        {trailing}
      </Row>
      {pinned && <Column style={styles.pinned}>{pinned}</Column>}
      {children}
      {footer && (
        <Column gap="sm" style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
          {footer}
        </Column>
      )}
    </View>
  );
}

export function PageScroll({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { gap: space.xl, paddingBottom: insets.bottom + space.xl }]}
    >
      {children}
    </ScrollView>
  );
}

interface ListProps<T> extends Omit<FlatListProps<T>, "refreshing" | "onRefresh"> {
  pull: { busy: boolean; run: () => void };
  /** Leaves room at the end for the add button. */
  clearsAddButton?: boolean;
}

/** A `gap` would go uncounted in the list's spacers, and make a long list jitter. */
const Separator = () => <View style={styles.separator} />;

export function PageList<T extends { id: string }>({ pull, clearsAddButton, ...list }: ListProps<T>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={process.env.EXPO_OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={[styles.body, clearsAddButton && styles.clearsAddButton]}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponentStyle={styles.listFooter}
      refreshControl={
        <RefreshControl
          refreshing={pull.busy}
          onRefresh={() => pull.run()}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      {...list}
    />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Words role="heading" aria-level={2} variant="section" tone="quiet">
        {title}
      </Words>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 60, paddingHorizontal: space.lg, paddingVertical: space.sm },
  withBack: { paddingLeft: space.xs },
  pinned: { paddingHorizontal: space.lg, paddingBottom: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.outline },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  separator: { height: space.md },
  listHeader: { paddingBottom: space.md },
  listFooter: { paddingTop: space.md },
  clearsAddButton: { paddingBottom: size.addButton + space.lg * 2 },
});
