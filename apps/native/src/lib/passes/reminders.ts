import { difference, Mutex, sortBy } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { CatalogStore } from "@/lib/catalog/store";
import { type PlacesStore, selectPlace } from "@/lib/places/place";
import type { TimeFormatStore } from "@/lib/time-format";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { hostOrOwnId } from "@skyglint/api/catalog/objects";
import { NoradId } from "@skyglint/api/fields";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { MINUTE_MS } from "@skyglint/astro/time";

import { summarisePass } from "./format";
import { formatPassId, isPassNear, routeOfPass } from "./identity";
import { findObjectPass, type ObjectPass } from "./passes";

/** iOS keeps 64 waiting notifications, and silently drops the rest. */
export const MAX_REMINDERS = 50;

const Reminder = z.object({
  noradId: NoradId,
  /** Its `hostOrOwnId`: a station and the craft docked to it share one reminder. */
  carrierId: NoradId,
  /** As predicted when the reminder was set. It never changes, being part of the notification's id. */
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
  add(pass: ObjectPass): Promise<"set" | "too-many" | "failed">;
  remove(reminder: Reminder): Promise<void>;
  setLead(leadMs: number): Promise<void>;
  /** Reschedules every notification by the latest elements and place. A background task calls it. */
  refresh(): Promise<void>;
}

interface Dependencies {
  catalog: CatalogStore;
  places: PlacesStore;
  timeFormat: TimeFormatStore;
}

export function findReminder(reminders: Reminder[], pass: ObjectPass): Reminder | undefined {
  return reminders.find(
    ({ carrierId, peakMs }) => carrierId === hostOrOwnId(pass) && isPassNear(pass, peakMs),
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
  function chooseDueMs({ dueMs }: Reminder, { riseMs }: ObjectPass): number | null {
    if (riseMs === null) return null;
    const choicesMs = [riseMs - store.getState().leadMs, Math.min(dueMs ?? riseMs, riseMs)];
    return choicesMs.find((timeMs) => timeMs > clock.nowMs()) ?? null;
  }

  async function scheduleOne(reminder: Reminder, pass: ObjectPass | null): Promise<void> {
    const hasGoneOff = reminder.dueMs !== null && reminder.dueMs <= clock.nowMs();
    if (hasGoneOff) return;

    // If the object does not rise here then, the reminder is kept but loses its notification.
    const dueMs = pass && chooseDueMs(reminder, pass);
    if (pass && dueMs !== null) {
      await notifications.schedule({
        id: formatPassId(reminder),
        title: `${pass.displayName} passes over`,
        body: summarisePass(pass, sources.timeFormat.getState().chosen),
        url: routeOfPass(reminder),
        atMs: dueMs,
      });
    }
    if (dueMs !== reminder.dueMs) replace(reminder, { ...reminder, dueMs });
  }

  async function scheduleAll(): Promise<void> {
    const { catalog } = sources.catalog.getState();
    const place = selectPlace(sources.places.getState());
    // No pass can be predicted, so the scheduled notifications are left as they are.
    if (!catalog || !place) return;

    const isAllowed = (await notifications.permission.check()) === "granted";
    for (const reminder of store.getState().reminders) {
      const pass = findObjectPass(catalog, reminder, place.observer);
      const endMs = pass ? spanOfPass(pass).toMs : reminder.peakMs;
      if (endMs <= clock.nowMs()) replace(reminder, null);
      else if (isAllowed) await scheduleOne(reminder, pass);
    }
  }

  async function cancelOrphans(): Promise<void> {
    const scheduledIds = await notifications.listScheduledIds();
    const { reminders } = store.getState();
    const wantedIds = reminders.filter(({ dueMs }) => dueMs !== null).map(formatPassId);
    for (const id of difference(scheduledIds, wantedIds)) await notifications.cancel(id);
  }

  async function reschedule(): Promise<void> {
    await mutex.acquire();
    try {
      await scheduleAll().finally(cancelOrphans);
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
    async add(pass) {
      const { reminders } = store.getState();
      if (findReminder(reminders, pass)) return "set";
      if (reminders.length >= MAX_REMINDERS) return "too-many";

      const { noradId, peakMs, displayName: name } = pass;
      const reminder = { noradId, carrierId: hostOrOwnId(pass), peakMs, name, dueMs: null };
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
