import { getPathFromState, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { StackRoutes } from "./routes";

/** Screens live in the query, as in /?/goals, because paths such as /goals are the API's. */
const MARK = "/?";

/** Makes a browser's Back and Reload work. A phone takes no links. */
export const browserHistory = (isOnboarded: boolean): LinkingOptions<StackRoutes> => ({
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    initialRouteName: isOnboarded ? "Tabs" : "Onboarding",
    screens: {
      Tabs: { screens: { Feed: "", Goals: "goals", Contacts: "contacts", Updates: "updates", Settings: "settings" } },
      GoalEditor: "goal/:goalId?",
      Person: "person/:personId/:goalId?",
      Brief: "brief/:personId/:goalId?",
    },
  },
  getStateFromPath: (path, config) =>
    isOnboarded && path.startsWith(`${MARK}/`) ? getStateFromPath(path.slice(MARK.length), config) : undefined,
  getPathFromState(state, config) {
    const path = isOnboarded ? getPathFromState(state, config) : "/";
    return path === "/" ? path : MARK + path;
  },
});
