import { BackgroundFetchResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-fetch";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";

const TASK_NAME = "catch-up";
/** Only advice: the system decides when the task runs. */
const INTERVAL_SECONDS = 6 * 60 * 60;

/** `work` says whether it reached the server. */
export function defineBackgroundTask(work: () => Promise<boolean>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      (reached) => (reached ? BackgroundFetchResult.NewData : BackgroundFetchResult.NoData),
      () => BackgroundFetchResult.Failed,
    ),
  );
}

export async function setBackgroundTask(wanted: boolean): Promise<void> {
  try {
    if (wanted === (await isTaskRegisteredAsync(TASK_NAME))) return;
    if (!wanted) return await unregisterTaskAsync(TASK_NAME);
    await registerTaskAsync(TASK_NAME, {
      minimumInterval: INTERVAL_SECONDS,
      stopOnTerminate: false,
      startOnBoot: true,
    });
  } catch {
    // Expo Go has no background fetch. The same work is done whenever the app opens.
  }
}
