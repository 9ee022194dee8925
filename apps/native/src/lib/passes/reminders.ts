import { difference, Mutex, sortBy } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { CatalogStore } from "@/lib/catalog/store";
import { type PlacesStore, selectPlace } from "@/lib/places/place";
import type { TimeFormatStore } from "@/lib/time-format";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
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

const RemindersState = z.object({
  /** Soonest first. */
  reminders: z.array(Reminder),
  /** How long before the rise a reminder goes off. */
  leadMs: z.number().min(0),
  /** Android does not tell us whether exact alarms were then allowed. */
  hasOpenedAlarmSettings: z.boolean(),
});

export interface RemindersStore extends StoreApi<z.infer<typeof RemindersState>> {
  /** A pass that has a reminder gets no second one. */
  add(forecast: Forecast): Promise<"set" | "too-many" | "failed">;
  remove(reminder: Reminder): Promise<void>;
  setLead(leadMs: number): Promise<void>;
  /** Makes the phone's waiting notifications agree with the reminders, the elements and the place. */
  refresh(): Promise<void>;
}

interface Dependencies {
  catalog: CatalogStore;
  places: PlacesStore;
  timeFormat: TimeFormatStore;
}

export function findReminder(reminders: Reminder[], forecast: Forecast): Reminder | undefined {
  return reminders.find(
    ({ carrierId, peakMs }) => carrierId === forecast.carrierId && isPassNear(forecast, peakMs),
  );
}

export function createRemindersStore(services: Services, sources: Dependencies): RemindersStore {
  const { clock, crashReporter, notifications } = services;
  const store = createStoredState(services, {
    key: "reminders",
    schema: RemindersState,
    initial: { reminders: [], leadMs: 5 * MINUTE_MS, hasOpenedAlarmSettings: false },
  });
  const mutex = new Mutex();

  function replace(old: Reminder, replacement: Reminder | null): void {
    store.setState(({ reminders }) => ({
      reminders: reminders.flatMap((reminder) =>
        reminder === old ? (replacement ?? []) : reminder,
      ),
    }));
  }

  /** When it is too late for the whole lead, a reminder keeps its time, or goes off at the rise. */
  function chooseDueMs({ dueMs }: Reminder, { riseMs }: Forecast): number | null {
    if (riseMs === null) return null;
    const choicesMs = [riseMs - store.getState().leadMs, Math.min(dueMs ?? riseMs, riseMs)];
    return choicesMs.find((timeMs) => timeMs > clock.nowMs()) ?? null;
  }

  async function scheduleOne(reminder: Reminder, forecast: Forecast | null): Promise<void> {
    const hasGoneOff = reminder.dueMs !== null && reminder.dueMs <= clock.nowMs();
    if (hasGoneOff) return;

    const dueMs = forecast && chooseDueMs(reminder, forecast);
    if (forecast && dueMs !== null) {
      await notifications.schedule({
        id: formatPassId(reminder),
        title: `${forecast.name} passes over`,
        body: summarisePass(forecast, sources.timeFormat.getState().chosen),
        url: routeOfPass(reminder),
        atMs: dueMs,
      });
    }
    if (dueMs !== reminder.dueMs) replace(reminder, { ...reminder, dueMs });
  }

  async function scheduleAll(): Promise<void> {
    const { catalog } = sources.catalog.getState();
    const place = selectPlace(sources.places.getState());
    // With nothing to forecast from, what is already scheduled is the best that is known.
    if (!catalog || !place) return;

    const isAllowed = (await notifications.permission.check()) === "granted";
    for (const reminder of store.getState().reminders) {
      const forecast = findForecast(catalog, reminder, place.observer);
      const endMs = forecast ? spanOfPass(forecast).toMs : reminder.peakMs;
      if (endMs <= clock.nowMs()) replace(reminder, null);
      else if (isAllowed) await scheduleOne(reminder, forecast);
    }
  }

  async function cancelUnwanted(): Promise<void> {
    const scheduledIds = await notifications.listScheduledIds();
    const { reminders } = store.getState();
    const wantedIds = reminders.filter(({ dueMs }) => dueMs !== null).map(formatPassId);
    for (const id of difference(scheduledIds, wantedIds)) await notifications.cancel(id);
  }

  async function reschedule(): Promise<void> {
    await mutex.acquire();
    try {
      await scheduleAll().finally(cancelUnwanted);
    } finally {
      mutex.release();
    }
  }

  function refresh(): Promise<void> {
    return reschedule().catch(crashReporter.report);
  }

  function remove(removed: Reminder): Promise<void> {
    store.setState(({ reminders }) => ({
      reminders: reminders.filter((reminder) => formatPassId(reminder) !== formatPassId(removed)),
    }));
    return refresh();
  }

  return {
    ...store,
    async add(forecast) {
      const { reminders } = store.getState();
      if (findReminder(reminders, forecast)) return "set";
      if (reminders.length >= MAX_REMINDERS) return "too-many";

      const { noradId, carrierId, peakMs, name } = forecast;
      const reminder = { noradId, carrierId, peakMs, name, dueMs: null };
      store.setState({ reminders: sortBy([...reminders, reminder], ["peakMs"]) });
      try {
        await reschedule();
        return "set";
      } catch (error) {
        crashReporter.report(error);
        await remove(reminder);
        return "failed";
      }
    },
    remove,
    setLead(leadMs) {
      store.setState({ leadMs });
      return refresh();
    },
    refresh,
  };
}
