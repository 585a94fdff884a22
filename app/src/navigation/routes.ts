import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = Record<"Feed" | "Goals" | "Contacts" | "Updates" | "Settings", undefined>;

export type StackRoutes = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  GoalEditor: { goalId?: string } | undefined;
  Person: { personId: string; goalId?: string };
  Brief: { personId: string; goalId?: string };
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
