import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from "expo-haptics";

// A device with no motor rejects, which is no reason to fail the action.
const ignore = () => {};

export const feelSaved = () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore);
export const feelDismissed = () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
