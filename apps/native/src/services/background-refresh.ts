import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

/** A registered task keeps its first options, so a new interval needs a new name. */
const TASK = "refresh-notifications";
const MIN_INTERVAL_MINUTES = 6 * 60;

/** The system wakes the closed app when it sees fit and has a network. It may never do so. */
export interface BackgroundRefresh {
  /** Call it as the bundle loads: a woken app mounts no component. */
  onWake(refresh: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export const deviceBackgroundRefresh: BackgroundRefresh = {
  onWake(refresh) {
    defineTask(TASK, () => refresh().then(() => BackgroundTaskResult.Success));
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK),
};
