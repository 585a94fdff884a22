import type * as Real from "expo-notifications";
import { phone } from "../testing/phone";

const source = "../../node_modules/expo-notifications/src";
export const { SchedulableTriggerInputTypes } = jest.requireActual(`${source}/Notifications.types`);
export const { AndroidImportance } = jest.requireActual(`${source}/NotificationChannelManager.types`);

export const setNotificationHandler: typeof Real.setNotificationHandler = () => {};
export const setNotificationChannelAsync: typeof Real.setNotificationChannelAsync = async () => null;

export const getPermissionsAsync: typeof Real.getPermissionsAsync = async () => {
  const allowed = phone.alertsAllowed;
  const status = (allowed ? "granted" : allowed === false ? "denied" : "undetermined") as Real.PermissionStatus;
  return { granted: allowed === true, status, canAskAgain: allowed !== false, expires: "never" };
};

export const requestPermissionsAsync: typeof Real.requestPermissionsAsync = () => {
  phone.alertPrompts += 1;
  phone.alertsAllowed ??= phone.alertsAnswer;
  return getPermissionsAsync();
};

export const scheduleNotificationAsync: typeof Real.scheduleNotificationAsync = async (request) => {
  const id = request.identifier ?? String(Math.random());
  phone.alerts.set(id, request);
  return id;
};

export const cancelScheduledNotificationAsync: typeof Real.cancelScheduledNotificationAsync = async (id) => {
  phone.alerts.delete(id);
};

export const tapListeners = new Set<(response: Real.NotificationResponse) => void>();

export const addNotificationResponseReceivedListener: typeof Real.addNotificationResponseReceivedListener = (
  listener,
) => {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
};
