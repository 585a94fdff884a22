import Constants from "expo-constants";
import { Platform } from "react-native";

/** The address set at build time, else the page's own, else the machine that runs the development server. */
export function apiAddress(): string | undefined {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === "string" && extra.apiUrl) return extra.apiUrl.replace(/\/+$/, "");
  if (Platform.OS === "web") {
    const { origin, protocol, hostname } = window.location;
    return __DEV__ ? `${protocol}//${hostname}:${extra?.apiPort}` : origin;
  }
  return hostUri && `http://${new URL(`http://${hostUri}`).hostname}:${extra?.apiPort}`;
}
