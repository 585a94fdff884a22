import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ActivityIndicator, Appearance, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppFrame } from "@/navigation/AppFrame";
import { AppNavigator } from "@/navigation/AppNavigator";
import { useFontsSettled } from "@/services/fonts";
import { restore } from "@/stores/catch-up";
import { ownerKey, useSession } from "@/stores/session-store";
import { colors } from "@/theme";

// Android ignores the config's `userInterfaceStyle`, and would draw its pickers and navigation bar light.
if (Platform.OS === "android") Appearance.setColorScheme("dark");

export function App() {
  const fontsSettled = useFontsSettled();
  const restored = useSession((state) => state.restored);
  const owner = useSession(ownerKey);
  useEffect(() => void restore(), []);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {fontsSettled && restored ? (
          <AppFrame>
            {/* The key makes every screen forget what it held for the last user. */}
            <AppNavigator key={owner} />
          </AppFrame>
        ) : (
          <ActivityIndicator aria-label="Starting" color={colors.accent} style={styles.fill} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.page },
});
