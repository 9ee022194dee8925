import type { Notifications } from "@/services/notifications";

/** The app schedules by its shifted clock, but the phone delivers by its own. */
export function keepOnRealTime(notifications: Notifications, clockOffsetMs: number): Notifications {
  return {
    ...notifications,
    schedule: ({ atMs, ...content }) =>
      notifications.schedule({ ...content, atMs: atMs - clockOffsetMs }),
  };
}
