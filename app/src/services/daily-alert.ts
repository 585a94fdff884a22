import * as Notifications from "expo-notifications";

/** Scheduling under the same id replaces the earlier alert. Android's channel has it too. */
const ALERT_ID = "daily-recommendations";

export const hasAlerts: boolean = true;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Does nothing on iOS. Android 13 shows no permission prompt until a channel exists. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(ALERT_ID, {
    name: "Daily recommendations",
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const alertsAllowed = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

export async function askForAlerts(): Promise<boolean> {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Sets the alert for "HH:mm" on the phone's clock, or with no time, removes it. */
export async function setDailyAlert(time: string | undefined): Promise<void> {
  if (!time) return Notifications.cancelScheduledNotificationAsync(ALERT_ID);
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: ALERT_ID,
    // It shows on a locked screen, so it names no person and no goal.
    content: { title: "Today's recommendations", body: "See who can help with your goals." },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, channelId: ALERT_ID, hour, minute },
  });
}

/** A tap that launches the app needs no listener, since the app opens on the feed. */
export function watchAlertTaps(onTap: () => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(onTap);
  return () => subscription.remove();
}
