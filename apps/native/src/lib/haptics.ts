import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light),
  tick: (): void => void selectionAsync(),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
  error: (): void => void notificationAsync(NotificationFeedbackType.Error),
};
