import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { isGoalDraft } from "@/logic/drafts";
import { changeWithEdits } from "@/logic/with-edits";
import { ContactsScreen } from "@/screens/contacts/ContactsScreen";
import { FeedScreen } from "@/screens/feed/FeedScreen";
import { GoalsScreen } from "@/screens/goals/GoalsScreen";
import { PreferencesScreen } from "@/screens/settings/PreferencesScreen";
import { UpdatesScreen } from "@/screens/UpdatesScreen";
import { watchAlertTaps } from "@/services/daily-alert";
import { useCached } from "@/stores/cache-store";
import { useDrafts, useWaitingEdits } from "@/stores/queue-store";
import { colors, fonts, type IconName } from "@/theme";
import type { TabRoutes } from "./routes";

export const TAB_BAR_HEIGHT = 56;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Feed: "layers",
  Goals: "target",
  Contacts: "users",
  Updates: "bell",
  Settings: "settings",
};

const Tab = createBottomTabNavigator<TabRoutes>();

function useBadges(): Partial<Record<keyof TabRoutes, number>> {
  const drafts = useDrafts();
  const edits = useWaitingEdits();
  const goalDrafts = drafts.filter(isGoalDraft).length;
  return {
    Goals: goalDrafts,
    Settings: drafts.length - goalDrafts,
    Updates: useCached("updates")?.updates.filter((change) => !changeWithEdits(change, edits).read).length,
  };
}

export function Tabs() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const badges = useBadges();
  useEffect(() => watchAlertTaps(() => navigation.navigate("Tabs", { screen: "Feed" }, { pop: true })), [navigation]);

  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarAccessibilityLabel: badges[name] ? `${name}, ${badges[name]} to look at` : name,
        tabBarBadge: badges[name] || undefined,
        tabBarBadgeStyle: {
          backgroundColor: colors.accent,
          color: colors.page,
          fontFamily: fonts.semibold,
          fontSize: 11,
        },
        tabBarIcon: ({ focused }) => <Icon name={ICONS[name]} tone={focused ? "accent" : "quiet"} size={22} />,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Goals" component={GoalsScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="Updates" component={UpdatesScreen} />
      <Tab.Screen name="Settings" component={PreferencesScreen} />
    </Tab.Navigator>
  );
}
