import { difference, Mutex, sortBy } from "es-toolkit";
import { z } from "zod";

import { catalogStore } from "@/lib/catalog/store";
import { oncePerApp } from "@/lib/once-per-app";
import { placeStore, selectPlace } from "@/lib/places/place";
import { createStoredState } from "@/lib/stored-state";
import { getTimeFormat, type TimeFormat } from "@/lib/time-format";
import type { Services } from "@/services/services";
import { NoradId } from "@skyglint/api/fields";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { MINUTE_MS } from "@skyglint/astro/time";

import { findForecast, type Forecast } from "./forecast";
import { summarisePass } from "./format";
import { formatPassId, isPassNear, routeOfPass } from "./identity";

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

const turnOf = oncePerApp(() => new Mutex());

function replaceReminder(services: Services, old: Reminder, replacement: Reminder | null): void {
  remindersStore(services).setState(({ reminders }) => ({
    reminders: reminders.flatMap((reminder) => (reminder === old ? (replacement ?? []) : reminder)),
  }));
}

/** When it is too late for the whole lead, a reminder keeps its time, or goes off at the rise. */
function chooseDueMs(services: Services, { dueMs }: Reminder, { riseMs }: Forecast): number | null {
  if (riseMs === null) return null;
  const { leadMs } = remindersStore(services).getState();
  const choicesMs = [riseMs - leadMs, Math.min(dueMs ?? riseMs, riseMs)];
  return choicesMs.find((timeMs) => timeMs > services.clock.nowMs()) ?? null;
}

async function renew(
  services: Services,
  reminder: Reminder,
  forecast: Forecast | null,
  times: TimeFormat,
): Promise<void> {
  const { clock, notifications } = services;
  const hasGoneOff = reminder.dueMs !== null && reminder.dueMs <= clock.nowMs();
  if (hasGoneOff) return;

  const dueMs = forecast && chooseDueMs(services, reminder, forecast);
  if (forecast && dueMs !== null) {
    await notifications.schedule({
      id: formatPassId(reminder),
      title: `${forecast.name} passes over`,
      body: summarisePass(forecast, times),
      url: routeOfPass(reminder),
      atMs: dueMs,
    });
  }
  if (dueMs !== reminder.dueMs) replaceReminder(services, reminder, { ...reminder, dueMs });
}

async function renewAll(services: Services): Promise<void> {
  const { catalog } = catalogStore(services).getState();
  const place = selectPlace(placeStore(services).getState());
  // With nothing to forecast from, what is already scheduled is the best that is known.
  if (!catalog || !place) return;

  const isAllowed = (await services.notifications.permission.check()) === "granted";
  const times = getTimeFormat(services);
  for (const reminder of remindersStore(services).getState().reminders) {
    const forecast = findForecast(catalog, reminder, place.observer);
    const endMs = forecast ? spanOfPass(forecast).toMs : reminder.peakMs;
    if (endMs <= services.clock.nowMs()) replaceReminder(services, reminder, null);
    else if (isAllowed) await renew(services, reminder, forecast, times);
  }
}

async function cancelUnwanted(services: Services): Promise<void> {
  const scheduledIds = await services.notifications.listScheduledIds();
  const { reminders } = remindersStore(services).getState();
  const wantedIds = reminders.filter(({ dueMs }) => dueMs !== null).map(formatPassId);
  for (const id of difference(scheduledIds, wantedIds)) await services.notifications.cancel(id);
}

/** Makes the phone's waiting notifications agree with the reminders, the elements and the place. */
export async function scheduleReminders(services: Services): Promise<void> {
  const turn = turnOf(services);
  await turn.acquire();
  try {
    await renewAll(services).finally(() => cancelUnwanted(services));
  } finally {
    turn.release();
  }
}

type ReminderOutcome = "set" | "too-many" | "failed";

export function refreshReminders(services: Services): Promise<void> {
  return scheduleReminders(services).catch(services.crashReporter.report);
}

export function cancelReminder(services: Services, cancelled: Reminder): Promise<void> {
  remindersStore(services).setState(({ reminders }) => ({
    reminders: reminders.filter((reminder) => formatPassId(reminder) !== formatPassId(cancelled)),
  }));
  return refreshReminders(services);
}

/** A pass that has a reminder gets no second one. */
export async function setReminder(
  services: Services,
  forecast: Forecast,
): Promise<ReminderOutcome> {
  const store = remindersStore(services);
  const { reminders } = store.getState();
  if (findReminder(reminders, forecast)) return "set";
  if (reminders.length >= MAX_REMINDERS) return "too-many";

  const { noradId, carrierId, peakMs, name } = forecast;
  const reminder = { noradId, carrierId, peakMs, name, dueMs: null };
  store.setState({ reminders: sortBy([...reminders, reminder], ["peakMs"]) });
  try {
    await scheduleReminders(services);
    return "set";
  } catch (error) {
    services.crashReporter.report(error);
    await cancelReminder(services, reminder);
    return "failed";
  }
}

export function changeReminderLead(services: Services, leadMs: number): Promise<void> {
  remindersStore(services).setState({ leadMs });
  return refreshReminders(services);
}
