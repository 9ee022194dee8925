import { z } from "zod";

import { NoradId } from "@skyglint/api/fields";
import { MINUTE_MS } from "@skyglint/astro/time";

import { oncePerApp } from "../once-per-app";
import type { Forecast } from "../passes/forecast";
import { isPassNear } from "../passes/identity";
import { createStoredState } from "../stored-state";

/** iOS keeps 64 waiting notifications, and silently drops the rest. */
export const MAX_REMINDERS = 50;

const Reminder = z.object({
  noradId: NoradId,
  /** A station and the craft docked to it make one pass, and share its reminder. */
  carrierId: NoradId,
  /** As it was forecast when the reminder was set. It never changes: it names the notification. */
  peakMs: z.number(),
  name: z.string(),
  /** When its notification goes off, or went off. Null while it has none. */
  dueMs: z.number().nullable(),
});
export type Reminder = z.infer<typeof Reminder>;

export const remindersStore = oncePerApp((services) =>
  createStoredState(services, {
    key: "reminders",
    schema: z.object({
      /** Soonest first. */
      reminders: z.array(Reminder),
      /** How long before the rise a reminder goes off. */
      leadMs: z.number().min(0),
      /** Android does not tell us whether exact alarms were then allowed. */
      hasOpenedAlarmSettings: z.boolean(),
    }),
    initial: { reminders: [], leadMs: 5 * MINUTE_MS, hasOpenedAlarmSettings: false },
  }),
);

export function findReminder(reminders: Reminder[], forecast: Forecast): Reminder | undefined {
  return reminders.find(
    ({ carrierId, peakMs }) => carrierId === forecast.carrierId && isPassNear(forecast, peakMs),
  );
}
