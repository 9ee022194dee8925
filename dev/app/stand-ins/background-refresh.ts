import type { BackgroundRefresh } from "@/services/background-refresh";

export interface StandInBackgroundRefresh extends BackgroundRefresh {
  isEnabled: boolean;
  /** As the system does while the app is closed. */
  wake(): Promise<void>;
}

export function createStandInBackgroundRefresh(): StandInBackgroundRefresh {
  const standIn: StandInBackgroundRefresh = {
    isEnabled: false,
    wake: async () => {},
    onWake(refresh) {
      standIn.wake = refresh;
    },
    async setEnabled(isEnabled) {
      standIn.isEnabled = isEnabled;
    },
  };
  return standIn;
}
