import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import { createOutbox, type Outbox } from "@/lib/account/outbox";
import {
  createFavouritesStore,
  createPresetsStore,
  type FavouritesStore,
  type PresetsStore,
} from "@/lib/account/saved-items";
import { createSessionStore, type SessionStore } from "@/lib/account/session";
import { type AccountSync, createAccountSync } from "@/lib/account/sync";
import { type Api, createApi } from "@/lib/api";
import { createFiltersStore, type FiltersStore } from "@/lib/catalog/filters";
import { createOwnElementsStore, type OwnElementsStore } from "@/lib/catalog/own-elements";
import {
  type CatalogStore,
  createCatalogStore,
  createSelectionStore,
  type SelectionStore,
} from "@/lib/catalog/store";
import { invalidateConjunctions } from "@/lib/events/queries";
import { createDeclineQueue, type DeclineQueue } from "@/lib/friends/declines";
import { forgetRequest, invalidateFriends } from "@/lib/friends/queries";
import { type CheckInQueue, createCheckInQueue } from "@/lib/game/check-ins";
import { type CollectionStore, createCollectionStore } from "@/lib/game/collection";
import { invalidateScores } from "@/lib/game/queries";
import { createGlobeStore, type GlobeStore } from "@/lib/globe/store";
import { invalidateInbox } from "@/lib/notifications/queries";
import { createRemindersStore, type RemindersStore } from "@/lib/notifications/reminders";
import { createScheduler, type Scheduler } from "@/lib/notifications/scheduler";
import {
  createSightingAlertsStore,
  type SightingAlertsStore,
} from "@/lib/notifications/sighting-alerts";
import { createPlacesStore, type PlacesStore } from "@/lib/places/place";
import {
  createQueryClient,
  createQueryPersistence,
  type QueryPersistence,
} from "@/lib/query-client";
import { withOwnTransmitters } from "@/lib/radio/own-transmitters";
import { createPlannerStore, type PlannerFilters } from "@/lib/radio/planner";
import { rereadTransmitters } from "@/lib/radio/queries";
import { createRadioCache, type RadioCache } from "@/lib/radio/transmitters";
import { createTunerStore, type TunerStore } from "@/lib/radio/tuner";
import { createSettingsStore, type Settings } from "@/lib/settings";
import {
  createSkyModeStore,
  createSkyOptionsStore,
  type SkyModeStore,
  type SkyOptions,
} from "@/lib/sky/mode";
import { createPointingStore, type PointingStore } from "@/lib/sky/pointing";
import { createTimeFormatStore, type TimeFormatStore } from "@/lib/time-format";
import { createViewTimeStore, type ViewTimeStore } from "@/lib/view-time";
import type { Services } from "@/services/services";

/** The services, and all that is built on them. Components get it from `useApp`. */
export interface App extends Services {
  api: Api;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  settings: StoreApi<Settings>;
  timeFormat: TimeFormatStore;
  viewTime: ViewTimeStore;
  places: PlacesStore;
  session: SessionStore;
  outbox: Outbox;
  favourites: FavouritesStore;
  presets: PresetsStore;
  accountSync: AccountSync;
  ownElements: OwnElementsStore;
  catalog: CatalogStore;
  filters: FiltersStore;
  selection: SelectionStore;
  globe: GlobeStore;
  skyMode: SkyModeStore;
  skyOptions: StoreApi<SkyOptions>;
  pointing: PointingStore;
  scheduler: Scheduler;
  reminders: RemindersStore;
  sightingAlerts: SightingAlertsStore;
  radio: RadioCache;
  tuner: TunerStore;
  planner: StoreApi<PlannerFilters>;
  collection: CollectionStore;
  checkIns: CheckInQueue;
  declines: DeclineQueue;
}

/** Builds the API client and every store, and links them. Timers start in `background-tasks.ts`. */
export function createApp(services: Services): App {
  const api = createApi(services);
  const session = createSessionStore(services, api);
  api.use(session.middleware);
  const queryClient = createQueryClient(services);
  const queryPersistence = createQueryPersistence(services, queryClient);

  const settings = createSettingsStore(services);
  const places = createPlacesStore(services);
  const timeFormat = createTimeFormatStore(services, { settings, places });
  const viewTime = createViewTimeStore(services);

  const outbox = createOutbox(services, { api, session });
  const favourites = createFavouritesStore(services, outbox);
  const presets = createPresetsStore(services, outbox);
  const accountSync = createAccountSync(services, { api, session, outbox, favourites, presets });

  const ownElements = createOwnElementsStore(services);
  const catalog = createCatalogStore(services, { api, ownElements });
  const filters = createFiltersStore(services);
  const selection = createSelectionStore();
  const globe = createGlobeStore(services, { catalog, filters, favourites, viewTime });
  const skyMode = createSkyModeStore(selection, viewTime);
  const skyOptions = createSkyOptionsStore(services);
  const pointing = createPointingStore(services);

  // In order of their claim on the phone's slots.
  const scheduler: Scheduler = createScheduler(services, [
    () => reminders.plan(),
    (freeSlots) => sightingAlerts.plan(freeSlots),
  ]);
  const forPlanning = { catalog, places, settings, timeFormat, scheduler };
  const reminders = createRemindersStore(services, { ...forPlanning, api });
  const sightingAlerts = createSightingAlertsStore(services, { ...forPlanning, reminders });
  const radio = withOwnTransmitters(createRadioCache(services, { api, favourites }), {
    catalog,
    ownElements,
  });
  const planner = createPlannerStore(services);
  const tuner = createTunerStore(services);
  const collection = createCollectionStore(services, { api, session });
  const checkIns = createCheckInQueue(services, {
    api,
    session,
    collection,
    // A refusal, too, may mean that another phone has checked in.
    onSettled: () => invalidateScores(queryClient),
  });
  const declines = createDeclineQueue(services, {
    api,
    session,
    onSent(playerId) {
      forgetRequest(queryClient, playerId);
      void invalidateFriends(queryClient);
      void invalidateInbox(queryClient);
    },
  });

  session.subscribe(({ status, user }, previous) => {
    // An account's data leaves the phone when it signs out, or when another signs in.
    if (previous.user && previous.user.id !== user?.id) {
      queryPersistence.clear();
      accountSync.clear();
      checkIns.clear();
      declines.clear();
      collection.clear();
      skyMode.enter({ name: "look" });
    }
    if (previous.status === "guest") {
      accountSync.mergeGuestItems();
      // A trial gives way to the same aim, which then counts.
      checkIns.closeResult();
    }
    if (status === "signed-in" && previous.status !== status) void queryClient.invalidateQueries();
  });
  settings.subscribe(timeFormat.refresh);
  places.subscribe(timeFormat.refresh);
  favourites.subscribe(() => void invalidateConjunctions(queryClient));
  ownElements.subscribe(() => rereadTransmitters(queryClient, radio));
  // A subset on the Globe would hide a filter's effect.
  filters.subscribe(() => globe.showSubset(null));
  // A result card belongs to the target that was aimed at.
  skyMode.subscribe(checkIns.closeResult);

  return {
    ...services,
    api,
    queryClient,
    queryPersistence,
    settings,
    timeFormat,
    viewTime,
    places,
    session,
    outbox,
    favourites,
    presets,
    accountSync,
    ownElements,
    catalog,
    filters,
    selection,
    globe,
    skyMode,
    skyOptions,
    pointing,
    scheduler,
    reminders,
    sightingAlerts,
    radio,
    planner,
    tuner,
    collection,
    checkIns,
    declines,
  };
}
