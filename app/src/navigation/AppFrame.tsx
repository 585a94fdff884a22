import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StatusStrip } from "@/components/StatusStrip";
import { Toast } from "@/components/Toast";
import { useOnline } from "@/stores/connection-store";
import { useWaitingEdits } from "@/stores/queue-store";
import { useSession } from "@/stores/session-store";
import { hideToast, useToast } from "@/stores/toast-store";
import { useUpkeep } from "@/stores/use-upkeep";
import { colors, size, space } from "@/theme";
import { counted } from "@/utils/words";
import { TAB_BAR_HEIGHT } from "./Tabs";

/** What surrounds every screen: the safe area, room for the keyboard, the banners and the toast. */
export function AppFrame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const isDemo = useSession(({ serverInfo }) => serverInfo?.demo !== undefined);
  const waiting = useWaitingEdits().length;
  const { toast } = useToast();
  useUpkeep();

  const offlineDetail = waiting > 0 ? `${counted(waiting, "edit")} will sync later` : "Can't reach the server";
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View role="main" style={[styles.column, { paddingTop: insets.top }]}>
        {isDemo && (
          <StatusStrip icon="flask-conical" tone="attention" label="Demo" detail="Everyone here is fictional" />
        )}
        {!online && <StatusStrip icon="wifi-off" tone="caution" label="Offline" detail={offlineDetail} />}
        {children}
        {toast && (
          <View style={[styles.toast, { bottom: insets.bottom + TAB_BAR_HEIGHT + space.sm }]}>
            <Toast {...toast} onHide={hideToast} />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignItems: "center", backgroundColor: colors.page },
  column: { flex: 1, width: "100%", maxWidth: size.column },
  toast: { position: "absolute", left: space.lg, right: space.lg, pointerEvents: "box-none" },
});
