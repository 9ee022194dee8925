import { type App, createApp } from "@/create-app";
import { type Clock, createDeviceClock } from "@/services/clock";
import type { Services } from "@/services/services";
import { openStorage } from "@/services/storage";

import { API_PORT, CLOCK_OFFSET_MS, DATA_SOURCE, shiftClock } from "../launch";
import { createStandInNetwork, type StandInNetwork } from "../stand-ins/network";
import { createStandInPhone, type StandInPhone } from "../stand-ins/phone";
import { createStandInSecrets } from "../stand-ins/storage";
import { type LargeStorage, openLargeStorage } from "./large-storage";
import type { PreviewOptions } from "./options";
import { createBrowserSystem } from "./system";

export type BrowserServices = Services &
  StandInPhone & { catalogStorage: LargeStorage; network: StandInNetwork };

const crashReporter = { report: console.error };
const deviceClock = createDeviceClock(crashReporter);

function createClock({ now, hold }: PreviewOptions): Clock {
  const startMs = now ? Date.parse(now) : Date.now() + CLOCK_OFFSET_MS;
  return hold
    ? { ...deviceClock, nowMs: () => startMs }
    : shiftClock(deviceClock, startMs - Date.now());
}

/** Waits for the catalog's storage, which a browser cannot read at once. */
export async function startBrowserApp(
  services: BrowserServices,
  options: PreviewOptions,
): Promise<App> {
  await services.catalogStorage.loaded;
  const app = createApp(services);
  const { camera, location, notifications } = services;
  // Stand-ins forget their permissions on a reload, which would leave the place stale each time.
  if (app.places.getState().device) location.permission.state = "granted";
  if (options.ready) {
    app.settings.setState({ onboarded: true });
    for (const { permission } of [camera, location, notifications]) permission.state = "granted";
  }
  if (options.night) app.settings.setState({ nightMode: true });
  if (options.fix === "none") location.permission.state = "blocked";
  else if (options.fix) {
    const [latDeg = 0, lonDeg = 0] = options.fix.split(",").map(Number);
    location.fix = { latDeg, lonDeg, heightM: 0, approximate: false };
  }
  if (options.session) await app.session.signIn(JSON.parse(options.session));
  return app;
}

export function createBrowserServices(
  options: PreviewOptions,
  openPanel: () => void,
): BrowserServices {
  return {
    ...createStandInPhone("android", deviceClock),
    apiUrl: options.apiUrl ?? `http://${window.location.hostname}:${API_PORT}`,
    catalogStorage: openLargeStorage(`${DATA_SOURCE}-catalog`),
    clock: createClock(options),
    crashReporter,
    network: createStandInNetwork(fetch),
    secrets: createStandInSecrets(openStorage(`${DATA_SOURCE}-secrets`)),
    storage: openStorage(DATA_SOURCE),
    system: createBrowserSystem(openPanel),
  };
}
