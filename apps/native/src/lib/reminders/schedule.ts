import { difference, Mutex } from "es-toolkit";

import type { Services } from "@/services/services";
import { spanOfPass } from "@skyglint/astro/pass-list";

import { catalogStore } from "../catalog/store";
import { summarisePass } from "../format/passes";
import type { TimeFormat } from "../format/times";
import { getTimeFormat } from "../local-time";
import { oncePerApp } from "../once-per-app";
import { findForecast, type Forecast } from "../passes/forecast";
import { formatPassId, routeOfPass } from "../passes/identity";
import { placeStore, selectPlace } from "../place";
import { type Reminder, remindersStore } from "./store";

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
