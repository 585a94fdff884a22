import { useEffect } from "react";
import { AppState } from "react-native";
import { setBackgroundTask } from "@/services/background-task";
import { setDailyAlert } from "@/services/daily-alert";
import { watchNetwork } from "@/services/network";
import { loadServerInfo, useUser } from "./account";
import { reviewAlerts, useAlerts } from "./alerts-store";
import { catchUp } from "./catch-up";
import { setOnline, useOnline } from "./connection-store";
import { useWaitingEdits } from "./queue-store";
import { replay } from "./replay";

const RETRY_MS = 5000;

const probe = () => void loadServerInfo().catch(() => {});

function useRepeated(work: () => unknown, enabled: boolean): void {
  useEffect(() => {
    if (!enabled) return;
    const timer = setInterval(work, RETRY_MS);
    return () => clearInterval(timer);
  }, [work, enabled]);
}

/** Keeps the queue, the cache, the daily alert and the background task in step while the app is open. */
export function useUpkeep(): void {
  const user = useUser();
  const online = useOnline();
  const { allowed } = useAlerts();
  const isSignedIn = user !== undefined;
  const alertTime = allowed && user?.notificationsOn && user.onboardingDone ? user.dailyTime : undefined;

  useRepeated(probe, !online);
  useRepeated(replay, useWaitingEdits().length > 0 && online);
  useEffect(() => watchNetwork((connected) => (connected ? probe() : setOnline(false))), []);

  useEffect(() => {
    void setBackgroundTask(isSignedIn);
    if (online) void catchUp();
  }, [online, isSignedIn]);

  useEffect(() => {
    void reviewAlerts();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void Promise.all([reviewAlerts(), catchUp()]);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (allowed !== undefined) setDailyAlert(alertTime).catch(() => {});
  }, [allowed, alertTime]);
}
