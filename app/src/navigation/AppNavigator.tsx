import { NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { BriefScreen } from "@/screens/BriefScreen";
import { GoalEditorScreen } from "@/screens/goals/GoalEditorScreen";
import { OnboardingScreen } from "@/screens/onboarding/OnboardingScreen";
import { PersonScreen } from "@/screens/person/PersonScreen";
import { SignInScreen } from "@/screens/sign-in/SignInScreen";
import { useUser } from "@/stores/account";
import { withdrawOffer } from "@/stores/toast-store";
import { colors, fonts } from "@/theme";
import { browserHistory } from "./browser-history";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

/** Each weight is a font of its own, which the system must not embolden again. */
const face = (fontFamily: string) => ({ fontFamily, fontWeight: "normal" as const });

const theme: Theme = {
  dark: true,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.outline,
    notification: colors.accent,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.semibold),
    bold: face(fonts.bold),
    heavy: face(fonts.bold),
  },
};

const documentTitle = { formatter: () => "Networking Assistant" };

export function AppNavigator() {
  const user = useUser();
  const isOnboarded = user?.onboardingDone ?? false;
  const linking = useMemo(() => browserHistory(isOnboarded), [isOnboarded]);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle} onStateChange={withdrawOffer}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!user && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {user && !isOnboarded && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {isOnboarded && <Stack.Screen name="Tabs" component={Tabs} />}
        {user && (
          <>
            <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
            <Stack.Screen name="Person" component={PersonScreen} />
            <Stack.Screen name="Brief" component={BriefScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
