// A closed page can't raise a notification without a push service.
export const hasAlerts = false;
export const alertsAllowed = async (): Promise<boolean> => false;
export const askForAlerts = alertsAllowed;
export async function setDailyAlert(): Promise<void> {}
export const watchAlertTaps = () => () => {};
