import type { ExpoConfig } from "expo/config";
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

export default config;
