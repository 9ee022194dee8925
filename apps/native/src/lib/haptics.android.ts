import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

// The system's own effects follow the user's touch-feedback setting, which the vibrator ignores.
function perform(effect: AndroidHaptics): void {
  // Older versions of Android lack some effects, and then there is simply no feedback.
  performAndroidHapticsAsync(effect).catch(() => {});
}

export const haptics = {
  tap: (): void => perform(AndroidHaptics.Context_Click),
  tick: (): void => perform(AndroidHaptics.Clock_Tick),
  success: (): void => perform(AndroidHaptics.Confirm),
  error: (): void => perform(AndroidHaptics.Reject),
};
