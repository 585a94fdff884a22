import { create } from "zustand";
import { alertsAllowed, askForAlerts } from "@/services/daily-alert";

/** Whether the system lets the app show notifications. */
export const useAlerts = create<{ allowed?: boolean }>(() => ({}));

export async function reviewAlerts(): Promise<void> {
  useAlerts.setState({ allowed: await alertsAllowed().catch(() => false) });
}

export async function requestAlerts(): Promise<boolean> {
  const allowed = await askForAlerts().catch(() => false);
  useAlerts.setState({ allowed });
  return allowed;
}
