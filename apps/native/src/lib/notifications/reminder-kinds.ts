import { pick } from "es-toolkit";
import { z } from "zod";

import { type Catalog, factsAt, findObject, type ObjectFacts } from "@/lib/catalog/catalog";
import { findTrains } from "@/lib/catalog/trains";
import { nameTransit } from "@/lib/events/describe-transit";
import { formatTransitId, isSameTransit, type ObjectTransit } from "@/lib/events/transits";
import { formatPassId, isPassNear } from "@/lib/passes/identity";
import type { ObjectPass } from "@/lib/passes/passes";
import { hostOrOwnId, isCatalogued } from "@skyglint/api/catalog/objects";
import { DatePrecision, LaunchStatus, type LaunchSummary } from "@skyglint/api/events/launches";
import { NoradId } from "@skyglint/api/fields";
import { TRANSIT_BODIES } from "@skyglint/astro/transits/transits";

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
  /** By which an early orbit is found again once it has been catalogued. */
  launchDate: z.string().nullable().default(null),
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

const TransitReminder = AnyReminder.extend({
  kind: z.literal("transit"),
  noradId: NoradId,
  body: z.enum(TRANSIT_BODIES),
  /** As predicted when the reminder was set. */
  atMs: z.number(),
});
export type TransitReminder = z.infer<typeof TransitReminder>;

export const Reminder = z.union([PassReminder, LaunchReminder, TransitReminder]);
export type Reminder = z.infer<typeof Reminder>;

/** What a screen can offer a reminder of. */
export type ReminderSubject =
  | { kind: PassReminder["kind"]; pass: ObjectPass }
  | { kind: "launch"; launch: LaunchSummary }
  | { kind: "transit"; transit: ObjectTransit };

export function createReminder(subject: ReminderSubject): Reminder {
  if (subject.kind === "launch") {
    const facts = pick(subject.launch, ["id", "name", "date", "precision", "status", "vehicle"]);
    return LaunchReminder.parse({ kind: "launch", ...facts, dueMs: null });
  }
  if (subject.kind === "transit") {
    const key = pick(subject.transit, ["noradId", "body", "atMs"]);
    return { kind: "transit", name: nameTransit(subject.transit), ...key, dueMs: null };
  }
  const { kind, pass } = subject;
  return {
    kind,
    name: pass.displayName,
    noradId: pass.noradId,
    carrierId: hostOrOwnId(pass),
    peakMs: pass.peakMs,
    launchDate: pass.launchDate,
    countsFromRise: kind === "radio",
    dueMs: null,
  };
}

function isReminderOf(reminder: Reminder, subject: ReminderSubject): boolean {
  if (subject.kind === "launch")
    return reminder.kind === "launch" && reminder.id === subject.launch.id;
  if (subject.kind === "transit")
    return reminder.kind === "transit" && isSameTransit(reminder, subject.transit);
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
    case "transit":
      return `transit-${formatTransitId(reminder)}`;
  }
}

export function timeMsOfReminder(reminder: Reminder): number {
  if (reminder.kind === "launch") return Date.parse(reminder.date);
  return reminder.kind === "transit" ? reminder.atMs : reminder.peakMs;
}

/** A temporary number may since have been given to another object. */
export function hasLeftCatalog({ noradId, name }: PassReminder, catalog: Catalog): boolean {
  const object = findObject(catalog, noradId);
  return !object?.elements || (!isCatalogued(noradId) && object.displayName !== name);
}

/** The same satellite, or else the head of its train. */
function findSuccessor(reminder: PassReminder, catalog: Catalog): ObjectFacts | undefined {
  const ownSet = catalog.own?.sets.find(({ ownId }) => ownId === reminder.noradId);
  if (ownSet) return findObject(catalog, ownSet.noradId);
  const members = findTrains(catalog, reminder.peakMs)
    .filter(({ launchDate }) => launchDate === reminder.launchDate)
    .flatMap(({ rows }) => rows.map((row) => factsAt(catalog, row)));
  return members.find(({ displayName }) => displayName === reminder.name) ?? members[0];
}

/** Keeps a reminder for an early orbit, or for one of the user's own objects, once that is catalogued. */
export function followRenumbering(reminder: Reminder, catalog: Catalog): Reminder {
  if (!("carrierId" in reminder) || isCatalogued(reminder.noradId)) return reminder;
  if (!hasLeftCatalog(reminder, catalog)) return reminder;
  const successor = findSuccessor(reminder, catalog);
  if (!successor) return reminder;
  const { noradId, displayName } = successor;
  return { ...reminder, noradId, carrierId: noradId, name: displayName };
}
