import type * as Real from "expo-linking";
import { phone } from "../testing/phone";

export const openURL: typeof Real.openURL = async (url) => {
  phone.openedLinks.push(url);
  return true;
};

export const openSettings: typeof Real.openSettings = async () => {
  phone.settingsOpened += 1;
};
