import type * as Real from "expo-haptics";
import { phone } from "../testing/phone";

export const { ImpactFeedbackStyle, NotificationFeedbackType } = jest.requireActual(
  "../../node_modules/expo-haptics/src/Haptics.types",
);

export const impactAsync: typeof Real.impactAsync = async (style) => void phone.haptics.push(`impact ${style}`);
export const notificationAsync: typeof Real.notificationAsync = async (type) => void phone.haptics.push(`${type}`);
