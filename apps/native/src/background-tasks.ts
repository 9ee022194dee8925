import { focusManager } from "@tanstack/react-query";
import { noop } from "es-toolkit";

import { ACCOUNT_SYNC_ROUTES } from "@/lib/account/sync";
import type { Route } from "@/lib/backoff";
import { UNDO_WINDOW_MS } from "@/lib/friends/declines";
import { collectionQuery } from "@/lib/game/queries";
import { uploadPushToken } from "@/lib/notifications/push";
import { wantsAlerts } from "@/lib/notifications/sighting-alerts";
import { selectPlace } from "@/lib/places/place";
import { combineStops, onChangeOf, startTask, type Task } from "@/lib/tasks";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import type { App } from "./create-app";

const CATALOG_ROUTES: Route[] = ["/catalog", "/elements"];
/** A sync can take a megabyte of mobile data, which a closed app should spend sparingly. */
const MIN_CLOSED_SYNC_INTERVAL_MS = 20 * HOUR_MS;

function hasPlans({ reminders, sightingAlerts }: App): boolean {
  return reminders.getState().reminders.length > 0 || wantsAlerts(sightingAlerts.getState());
}

/** Everything that runs for as long as the app does, whichever screen is open. */
function listTasks(app: App): Task[] {
  const { accountSync, api, catalog, lifecycle, network, outbox, places, session } = app;
  const { reminders, sightingAlerts } = app;
  const onChangeOfSky = [
    app.timeFormat.subscribe,
    onChangeOf(places, selectPlace),
    onChangeOf(app.settings, ({ skyDarkness }) => skyDarkness),
  ];
  return [
    { run: places.refresh, intervalMs: 5 * MINUTE_MS },
    // The zone can change with the app open, as the phone finds a network after a flight.
    { run: app.timeFormat.refresh, intervalMs: MINUTE_MS },
    { run: session.finishSignOut, routes: ["/auth/sign-out"] },
    // So that the app notices the server's return. The client records it in `api.connection`.
    {
      run: () => api.GET("/health").catch(noop),
      isNeeded: () => lifecycle.isActive() && !api.connection.getState().reachable,
      routes: ["/health"],
      intervalMs: 20 * SECOND_MS,
      triggers: [network.onConnect],
    },
    { run: catalog.sync, routes: CATALOG_ROUTES, intervalMs: 30 * MINUTE_MS },
    // A download that broke off began as a success, so no backoff retries it.
    {
      run: catalog.sync,
      isNeeded: () => lifecycle.isActive() && catalog.getState().failure !== null,
      routes: CATALOG_ROUTES,
      intervalMs: 2 * MINUTE_MS,
      triggers: [network.onConnect],
    },
    {
      run: catalog.searchIndex.refresh,
      triggers: [onChangeOf(catalog, ({ marks }) => marks?.cursor)],
    },
    {
      run: app.checkIns.flush,
      routes: ["/checkins"],
      intervalMs: 30 * SECOND_MS,
      triggers: [session.subscribe],
    },
    {
      run: app.declines.flush,
      routes: ["/orbit/requests/{playerId}/decline"],
      intervalMs: UNDO_WINDOW_MS,
    },
    // So that it is there offline without a visit. The screens that show it keep it up to date.
    {
      run: () => app.queryClient.prefetchQuery(collectionQuery(app.collection)),
      isNeeded: () => session.isSignedIn() && app.collection.getState().saved === null,
      routes: ["/me/collection"],
      triggers: [session.subscribe],
    },
    { run: accountSync.run, routes: ACCOUNT_SYNC_ROUTES, triggers: [session.subscribe] },
    {
      run: accountSync.run,
      isNeeded: () => outbox.getState().changes.length > 0,
      routes: ACCOUNT_SYNC_ROUTES,
      intervalMs: 30 * SECOND_MS,
      triggers: [outbox.subscribe],
    },
    {
      run: app.scheduler.refresh,
      triggers: [...onChangeOfSky, onChangeOf(catalog, (state) => state.catalog)],
    },
    { run: reminders.refresh, routes: ["/launches/{id}"], intervalMs: 5 * MINUTE_MS },
    {
      run: sightingAlerts.refresh,
      // The app starts with a sync, so the search neither delays the Globe nor runs twice.
      isNeeded: () => catalog.getState().step === null,
      triggers: [
        ...onChangeOfSky,
        onChangeOf(catalog, ({ step }) => step),
        app.ownElements.subscribe,
      ],
    },
    {
      run: () => app.backgroundRefresh.setEnabled(hasPlans(app)).catch(app.crashReporter.report),
      triggers: [
        onChangeOf(reminders, (state) => state.reminders.length > 0),
        onChangeOf(sightingAlerts, wantsAlerts),
      ],
    },
    {
      run: app.radio.downloadForFavourites,
      routes: ["/objects/{id}/transmitters"],
      triggers: [app.favourites.subscribe],
    },
    {
      run: () => app.radio.downloadSatellites().catch(noop),
      isNeeded: app.radio.areSatellitesStale,
      routes: ["/transmitters"],
    },
    { run: () => uploadPushToken(app), routes: ["/push-token"], triggers: [session.subscribe] },
  ];
}

/** Gives a function that stops them. */
export function startBackgroundTasks(app: App): () => void {
  const { api, lifecycle, notifications, queryClient } = app;
  focusManager.setFocused(lifecycle.isActive());
  return combineStops([
    // Queries that are stale or have failed are fetched when the user, or the server, comes back.
    lifecycle.onChange((active) => focusManager.setFocused(active)),
    api.onReachable(() => {
      void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
    }),
    ...listTasks(app).map((task) => startTask(app, task)),
    // Asking for the token calls this listener, so the listener must not ask for it.
    notifications.onPushToken((token) => void uploadPushToken(app, token)),
  ]);
}

/** What the system wakes the app for. The phone may be locked, so it needs no token and no fix. */
export async function refreshWhileClosed(app: App): Promise<void> {
  const { catalog, clock } = app;
  app.timeFormat.refresh();
  await app.reminders.refresh();
  const sinceSyncMs = clock.nowMs() - (catalog.getState().marks?.syncedAtMs ?? 0);
  if (sinceSyncMs >= MIN_CLOSED_SYNC_INTERVAL_MS) await catalog.sync();
  await app.sightingAlerts.refresh();
  await app.scheduler.refresh();
}
