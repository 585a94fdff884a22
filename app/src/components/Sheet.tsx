import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, size, space } from "@/theme";
import { Button } from "./Button";
import { ErrorText } from "./Field";
import { Row } from "./Layout";
import { Words } from "./Words";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Shown for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + space.xl }]}>
        <View style={styles.sheet}>
          <Row spread style={styles.head}>
            <Words role="heading" aria-level={2} variant="heading" numberOfLines={3}>
              {title}
            </Words>
            <Button variant="quiet" icon="x" iconOnly label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface QuestionProps extends Omit<Props, "children"> {
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  busy?: boolean;
  error?: string;
}

/** Asks before something is lost. */
export function Confirmation({ body, confirmLabel, cancelLabel = "Cancel", onConfirm, ...props }: QuestionProps) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Words>{body}</Words>
      <ErrorText message={props.error} />
      <Button variant="danger" label={confirmLabel} busy={props.busy} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={props.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: colors.scrim },
  outside: { position: "absolute", inset: 0 },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: size.column,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderColor: colors.strongOutline,
    backgroundColor: colors.page,
  },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg },
});
