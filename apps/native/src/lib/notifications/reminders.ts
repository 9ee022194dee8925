import { compact, isEqual, sortBy, uniqBy } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { Api } from "@/lib/api";
import { reportUnexpected, unwrap } from "@/lib/api-error";
import type { CatalogStore } from "@/lib/catalog/store";
import { LIMITING_MAGNITUDES } from "@/lib/passes/sightings";
import { type PlacesStore, selectPlace } from "@/lib/places/place";
import type { Settings } from "@/lib/settings";
import { awaitSlicesOrFinish, type SlicedWork } from "@/lib/slices";
import type { TimeFormatStore } from "@/lib/time-format";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import type { LaunchSummary } from "@skyglint/api/events/launches";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import {
  chooseDueMs,
  type ReminderForecast,
  forecastReminder,
  LAUNCH_LEAD_MS,
} from "./reminder-forecast";
import {
  createReminder,
  findReminder,
  followRenumbering,
  formatReminderId,
  Reminder,
  type ReminderSubject,
  timeMsOfReminder,
} from "./reminder-kinds";
import type { Planned, Scheduler } from "./scheduler";

/** This leaves some of the phone's slots to sighting alerts. */
export const MAX_REMINDERS = 50;
/** A launch that slips further is a new attempt, so its reminder goes off again. */
const MAX_SLIP_MS = HOUR_MS;

const RemindersState = z.object({
  /** Soonest first. */
  reminders: z.array(Reminder),
  /** How long before a pass its reminder goes off. */
  leadMs: z.number().min(0),
  /** Android does not tell us whether exact alarms were then allowed. */
  hasOpenedAlarmSettings: z.boolean(),
});

export interface RemindersStore extends StoreApi<z.infer<typeof RemindersState>> {
  /** A subject that has a reminder gets no second one. */
  add(subject: ReminderSubject): Promise<"set" | "too-many" | "failed">;
  remove(reminder: Reminder): Promise<unknown>;
  setLead(leadMs: number): Promise<unknown>;
  /** Asks the server about each launch, and reschedules if it has changed. */
  refresh(): Promise<void>;
  /** For the scheduler. It also drops the reminders of what is over. */
  plan(): Promise<Planned[]>;
}

interface Dependencies {
  api: Api;
  catalog: CatalogStore;
  places: PlacesStore;
  settings: StoreApi<Settings>;
  timeFormat: TimeFormatStore;
  scheduler: Scheduler;
}

export function createRemindersStore(
  services: Services,
  { api, catalog, places, settings, timeFormat, scheduler }: Dependencies,
): RemindersStore {
  const { clock, crashReporter, lifecycle } = services;
  const store = createStoredState(services, {
    key: "reminders",
    schema: RemindersState,
    initial: { reminders: [], leadMs: 5 * MINUTE_MS, hasOpenedAlarmSettings: false },
  });

  function save(reminders: Reminder[]): void {
    store.setState({ reminders: sortBy(uniqBy(reminders, formatReminderId), [timeMsOfReminder]) });
  }

  function findById(id: string): Reminder | undefined {
    return store.getState().reminders.find((reminder) => formatReminderId(reminder) === id);
  }

  function replace(id: string, replacement: Reminder | null): void {
    const { reminders } = store.getState();
    save(compact(reminders.map((old) => (formatReminderId(old) === id ? replacement : old))));
  }

  function planOne(id: string, { url, endMs, announcement }: ReminderForecast): Planned | null {
    const nowMs = clock.nowMs();
    // It may have been removed between slices.
    const reminder = findById(id);
    if (!reminder) return null;
    if (endMs <= nowMs) {
      replace(id, null);
      return null;
    }
    // One that is due is not cancelled, since Android may be late in delivering it.
    const isDue = reminder.dueMs !== null && reminder.dueMs <= nowMs;
    if (isDue || announcement === "unknown") return { id };

    const dueMs = announcement && chooseDueMs(reminder.dueMs, announcement, nowMs);
    if (dueMs !== reminder.dueMs) replace(id, { ...reminder, dueMs });
    if (!announcement || dueMs === null) return null;
    return { id, title: announcement.title, body: announcement.body, url, atMs: dueMs };
  }

  function* planAll(): SlicedWork<Planned[]> {
    const inputs = {
      catalog: catalog.getState().catalog,
      observer: selectPlace(places.getState())?.observer,
      times: timeFormat.getState().chosen,
      maxMagnitude: LIMITING_MAGNITUDES[settings.getState().skyDarkness],
      leadMs: store.getState().leadMs,
      nowMs: clock.nowMs(),
    };
    const plan: (Planned | null)[] = [];
    for (const stored of store.getState().reminders) {
      const reminder = inputs.catalog ? followRenumbering(stored, inputs.catalog) : stored;
      if (reminder !== stored) replace(formatReminderId(stored), reminder);
      plan.push(planOne(formatReminderId(reminder), yield* forecastReminder(reminder, inputs)));
      yield;
    }
    return compact(plan);
  }

  /** The launch has a new id if the server has merged it with another. */
  async function followLaunch(id: string, launch: LaunchSummary): Promise<void> {
    const latest = createReminder({ kind: "launch", launch });
    const old = findById(id);
    if (!old || isEqual(latest, { ...old, dueMs: null })) return;
    const isNewAttempt = timeMsOfReminder(latest) - LAUNCH_LEAD_MS > (old.dueMs ?? 0) + MAX_SLIP_MS;
    replace(id, isNewAttempt ? latest : { ...latest, dueMs: old.dueMs });
    await scheduler.refresh();
  }

  function remove(reminder: Reminder): Promise<unknown> {
    replace(formatReminderId(reminder), null);
    return scheduler.refresh();
  }

  return {
    ...store,
    async add(subject) {
      const { reminders } = store.getState();
      if (findReminder(reminders, subject)) return "set";
      if (reminders.length >= MAX_REMINDERS) return "too-many";

      const reminder = createReminder(subject);
      save([...reminders, reminder]);
      const refusedIds = await scheduler.refresh();
      if (!refusedIds.includes(formatReminderId(reminder))) return "set";
      await remove(reminder);
      return "failed";
    },
    remove,
    setLead(leadMs) {
      store.setState({ leadMs });
      return scheduler.refresh();
    },
    async refresh() {
      for (const reminder of store.getState().reminders) {
        if (reminder.kind !== "launch") continue;
        const params = { path: { id: reminder.id }, query: { limit: 1 } };
        await unwrap(api.GET("/launches/{id}", { params }))
          .then((launch) => followLaunch(formatReminderId(reminder), launch))
          .catch((error) => reportUnexpected(crashReporter, error));
      }
    },
    plan: () => awaitSlicesOrFinish(planAll(), lifecycle),
  };
}
