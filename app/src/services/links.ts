import * as Linking from "expo-linking";

/** Rejects where no app can open the link. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const openSystemSettings = (): Promise<void> => Linking.openSettings();
