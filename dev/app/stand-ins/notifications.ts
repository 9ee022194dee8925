import type { LocalNotification, Notifications, PushToken } from "@/services/notifications";

import { createStandInPermission, type StandInPermission } from "./permission";
import { createSignal } from "./signal";

export interface StandInNotifications extends Notifications {
  permission: StandInPermission;
  scheduled: Map<string, LocalNotification>;
  changePushToken(token: string): void;
  /** A tap while the app is closed is kept until it opens. */
  tap(url: string): void;
}

export function createStandInNotifications(platform: PushToken["platform"]): StandInNotifications {
  const scheduled = new Map<string, LocalNotification>();
  const taps = createSignal<string>();
  const tokens = createSignal<PushToken>();
  let pushToken = { platform, token: Math.random().toString(16).slice(2).padEnd(64, "0") };
  let openingTap: string | null = null;

  return {
    permission: createStandInPermission("askable"),
    scheduled,
    getPushToken: async () => pushToken,
    onPushToken: tokens.listen,
    changePushToken(token) {
      pushToken = { platform, token };
      tokens.emit(pushToken);
    },
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    listScheduledIds: async () => [...scheduled.keys()],
    onTap(listener) {
      if (openingTap !== null) listener(openingTap);
      openingTap = null;
      return taps.listen(listener);
    },
    tap(url) {
      if (!taps.emit(url)) openingTap = url;
    },
  };
}
