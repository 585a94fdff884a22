import type { ExpoConfig } from "expo/config";
import { AndroidConfig, type ConfigPlugin, withAndroidStyles, withEntitlementsPlist } from "expo/config-plugins";
import colors from "./src/theme/colors.json";

const DEFAULT_API_PORT = 8787;
const applicationId = process.env.APPLICATION_ID ?? "com.example.networkingassistant";

const config: ExpoConfig = {
  name: "Networking Assistant",
  slug: "networking-assistant",
  version: "0.1.0",
  // Google returns from sign-in to a scheme named after the application id.
  scheme: applicationId,
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.page,
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: applicationId },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: colors.page },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: colors.page },
  plugins: [
    [
      "expo-contacts",
      {
        contactsPermission:
          "Names, titles, companies, emails, phone numbers and links are uploaded to your account, to find who can help with your goals.",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: colors.accent }],
    "expo-background-fetch",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
  ],
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    apiPort: Number(process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT),
  },
};

/** expo-notifications claims push, which the app never uses and a free Apple account can't sign. */
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

/** Android would start on the template's placeholder picture. The colour is `backgroundColor`. */
const withPlainLaunchScreen: ConfigPlugin = (app) =>
  withAndroidStyles(app, (styles) => {
    styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: { name: "Theme.App.SplashScreen" },
      name: "android:windowBackground",
      value: "@color/activityBackground",
    });
    return styles;
  });

export default withoutPush(withPlainLaunchScreen(config));
