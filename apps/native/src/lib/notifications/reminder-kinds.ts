import { pick } from "es-toolkit";
import { z } from "zod";

import { formatPassId, isPassNear } from "@/lib/passes/identity";
import type { ObjectPass } from "@/lib/passes/passes";
import { hostOrOwnId } from "@skyglint/api/catalog/objects";
import { DatePrecision, LaunchStatus, type LaunchSummary } from "@skyglint/api/events/launches";
import { NoradId } from "@skyglint/api/fields";

const AnyReminder = z.object({
  name: z.string(),
  /** When its notification goes off, or went off. Null while it has none. */
  dueMs: z.number().nullable(),
});

const PassReminder = AnyReminder.extend({
  /** A watcher's or a radio amateur's. */
  kind: z.enum(["pass", "radio"]).default("pass"),
  noradId: NoradId,
  /** Its `hostOrOwnId`: a station and the craft docked to it share one reminder. */
  carrierId: NoradId,
  /** As predicted when the reminder was set. It never changes, being part of the notification's id. */
  peakMs: z.number(),
  /** Otherwise from the sighting. One stored without a kind may be for radio, and must not be late. */
  countsFromRise: z.boolean().default(true),
});
export type PassReminder = z.infer<typeof PassReminder>;

/** With the latest that the server has said. A newer one may have more precisions and statuses. */
const LaunchReminder = AnyReminder.extend({
  kind: z.literal("launch"),
  id: z.string(),
  date: z.string(),
  precision: DatePrecision.catch("month"),
  status: LaunchStatus.catch("to_be_determined"),
  vehicle: z.string(),
});
export type LaunchReminder = z.infer<typeof LaunchReminder>;

export const Reminder = z.union([PassReminder, LaunchReminder]);
export type Reminder = z.infer<typeof Reminder>;

/** What a screen can offer a reminder of. */
export type ReminderSubject =
  | { kind: PassReminder["kind"]; pass: ObjectPass }
  | { kind: "launch"; launch: LaunchSummary };

export function createReminder(subject: ReminderSubject): Reminder {
  if (subject.kind === "launch") {
    const facts = pick(subject.launch, ["id", "name", "date", "precision", "status", "vehicle"]);
    return LaunchReminder.parse({ kind: "launch", ...facts, dueMs: null });
  }
  const { kind, pass } = subject;
  return {
    kind,
    name: pass.displayName,
    noradId: pass.noradId,
    carrierId: hostOrOwnId(pass),
    peakMs: pass.peakMs,
    countsFromRise: kind === "radio",
    dueMs: null,
  };
}

function isReminderOf(reminder: Reminder, subject: ReminderSubject): boolean {
  if (subject.kind === "launch")
    return reminder.kind === "launch" && reminder.id === subject.launch.id;
  return (
    reminder.kind === subject.kind &&
    reminder.carrierId === hostOrOwnId(subject.pass) &&
    isPassNear(subject.pass, reminder.peakMs)
  );
}

export function findReminder(
  reminders: Reminder[],
  subject: ReminderSubject,
): Reminder | undefined {
  return reminders.find((reminder) => isReminderOf(reminder, subject));
}

/** Also the id of its notification. */
export function formatReminderId(reminder: Reminder): string {
  switch (reminder.kind) {
    case "pass":
      return formatPassId(reminder);
    case "radio":
      return `radio-${formatPassId(reminder)}`;
    case "launch":
      return `launch-${reminder.id}`;
  }
}
