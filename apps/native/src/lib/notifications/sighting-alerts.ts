import { difference, Mutex, round, union, without } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { CatalogState, CatalogStore } from "@/lib/catalog/store";
import { LIMITING_MAGNITUDES, SIGHTING_WINDOW_MS } from "@/lib/passes/sightings";
import { type PlacesStore, selectPlace } from "@/lib/places/place";
import type { Settings } from "@/lib/settings";
import { awaitSlicesOrFinish } from "@/lib/slices";
import type { TimeFormat, TimeFormatStore } from "@/lib/time-format";
import type { LocalNotification } from "@/services/notifications";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { STATION_IDS } from "@skyglint/api/catalog/objects";
import { NoradId } from "@skyglint/api/fields";
import { DAY_MS } from "@skyglint/astro/time";

import { mergeAlerts, timeAlerts, toNotifications } from "./alert-rules";
import {
  type AlertedPass,
  type AlertQuery,
  searchAlerts,
  SightingAlert,
  toAlertedPass,
} from "./alert-search";
import type { RemindersStore } from "./reminders";
import type { Scheduler } from "./scheduler";

/** Each costs a search of two weeks whenever the orbits change. */
export const MAX_ADDED_OBJECTS = 30;

const SightingAlerts = z.object({
  /** For the stations and trains. */
  isOn: z.boolean().default(false),
  /** Choices for single objects, which override `isOn`. */
  addedIds: z.array(NoradId).default([]),
  mutedIds: z.array(NoradId).default([]),
  quietFromHour: z.number().nullable().default(23),
  quietUntilHour: z.number().default(7),
  /** What the latest search found, so that a launch of the app need not search again. */
  alerts: z.array(SightingAlert).default([]),
  searchedToMs: z.number().default(0),
  /** Null from a change of objects until they have been searched. */
  searchKey: z.string().nullable().default(null),
});
export type SightingAlerts = z.infer<typeof SightingAlerts>;

export interface SightingAlertsStore extends StoreApi<SightingAlerts> {
  setOn(isOn: boolean): Promise<void>;
  setObject(noradId: number, isWatched: boolean): Promise<void>;
  setQuietHours(
    hours: Partial<Pick<SightingAlerts, "quietFromHour" | "quietUntilHour">>,
  ): Promise<unknown>;
  /** Searches and reschedules, if the orbits, the place or the choices have changed. */
  refresh(): Promise<void>;
  /** For the scheduler. */
  plan(freeSlots: number): LocalNotification[];
}

interface Dependencies {
  catalog: CatalogStore;
  places: PlacesStore;
  settings: StoreApi<Settings>;
  timeFormat: TimeFormatStore;
  reminders: RemindersStore;
  scheduler: Scheduler;
}

export function listWatchedIds({ isOn, addedIds, mutedIds }: SightingAlerts): number[] {
  return union(isOn ? difference(STATION_IDS, mutedIds) : [], addedIds);
}

export function wantsAlerts({ isOn, addedIds }: SightingAlerts): boolean {
  return isOn || addedIds.length > 0;
}

/** The same for two searches that would find the same. A move of 5 km shifts a sighting by a second. */
function toSearchKey(
  query: AlertQuery,
  { catalog, marks }: CatalogState,
  times: TimeFormat,
): string {
  const { observer, fromMs, noradIds, hasTrains, maxMagnitude } = query;
  const orbits = [marks?.elementsTag, catalog?.own?.sets.map(({ elements }) => elements.epochMs)];
  const place = [round(observer.latDeg, 1), round(observer.lonDeg, 1)];
  const day = times.dateAndTime(fromMs - (fromMs % DAY_MS));
  return JSON.stringify([orbits, day, place, noradIds, hasTrains, maxMagnitude]);
}

export function createSightingAlertsStore(
  services: Services,
  { catalog, places, settings, timeFormat, reminders, scheduler }: Dependencies,
): SightingAlertsStore {
  const { clock, crashReporter, lifecycle } = services;
  const store = createStoredState(services, {
    key: "sighting-alerts",
    schema: SightingAlerts,
    initial: SightingAlerts.parse({}),
  });
  const mutex = new Mutex();

  async function searchIfChanged(): Promise<void> {
    const state = store.getState();
    const { catalog: objects, marks } = catalog.getState();
    const place = selectPlace(places.getState());
    if (!wantsAlerts(state) || !objects || !marks || !place) return;

    const times = timeFormat.getState().chosen;
    // From the last sync, so that a phone that stays offline does not stretch old orbits further.
    const fromMs = Math.min(marks.syncedAtMs, clock.nowMs());
    const query = {
      noradIds: listWatchedIds(state),
      hasTrains: state.isOn,
      observer: place.observer,
      maxMagnitude: LIMITING_MAGNITUDES[settings.getState().skyDarkness],
      fromMs,
    };
    const searchKey = toSearchKey(query, catalog.getState(), times);
    if (searchKey === state.searchKey) return;

    const found = await awaitSlicesOrFinish(searchAlerts(objects, query, times), lifecycle);
    const alerts = mergeAlerts(store.getState().alerts, found, clock.nowMs());
    store.setState({ alerts, searchedToMs: fromMs + SIGHTING_WINDOW_MS, searchKey });
    await scheduler.refresh();
  }

  async function refresh(): Promise<void> {
    await mutex.acquire();
    await searchIfChanged().catch(crashReporter.report);
    mutex.release();
  }

  function listRemindedPasses(): AlertedPass[] {
    const objects = catalog.getState().catalog;
    return reminders
      .getState()
      .reminders.filter((reminder) => "carrierId" in reminder)
      .map(({ carrierId, peakMs }) => toAlertedPass(objects, { noradId: carrierId, peakMs }));
  }

  /** What has been turned off is cancelled at once, without waiting for the search. */
  async function changeObjects(change: Partial<SightingAlerts>): Promise<void> {
    store.setState({ ...change, searchKey: null });
    await scheduler.refresh();
    await refresh();
  }

  return {
    ...store,
    setOn(isOn) {
      const addedIds = difference(store.getState().addedIds, STATION_IDS);
      return changeObjects({ isOn, addedIds, mutedIds: [] });
    },
    setObject(noradId, isWatched) {
      const { isOn, addedIds, mutedIds } = store.getState();
      const toggle = (ids: number[], isIn: boolean): number[] =>
        isIn ? union(ids, [noradId]) : without(ids, noradId);
      return changeObjects(
        isOn && STATION_IDS.includes(noradId)
          ? { mutedIds: toggle(mutedIds, !isWatched) }
          : { addedIds: toggle(addedIds, isWatched) },
      );
    },
    setQuietHours(hours) {
      store.setState(hours);
      return scheduler.refresh();
    },
    refresh,
    plan(freeSlots) {
      const state = store.getState();
      if (!wantsAlerts(state)) return [];
      const watchedIds = listWatchedIds(state);
      const wanted = state.alerts.filter(({ isTrain, noradId }) =>
        isTrain ? state.isOn : watchedIds.includes(noradId),
      );
      const phoneTimes = timeFormat.getState().local;
      const limits = { ...state, reminded: listRemindedPasses(), phoneTimes, nowMs: clock.nowMs() };
      const alerts = timeAlerts(wanted, limits);
      store.setState({ alerts });
      return toNotifications(alerts, state.searchedToMs, freeSlots, phoneTimes);
    },
  };
}
