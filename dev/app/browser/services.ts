import { signIn } from "@/lib/account/session";
import { placeStore } from "@/lib/places/place";
import { changeSettings } from "@/lib/settings";
import { createApi } from "@/services/api";
import { type Clock, deviceClock } from "@/services/clock";
import type { Services } from "@/services/services";
import { openStorage } from "@/services/storage";

import { API_PORT, CLOCK_OFFSET_MS, createShiftedClock, DATA_SOURCE } from "../launch";
import { createStandInNetwork, type StandInNetwork } from "../stand-ins/network";
import { createStandInPhone, type StandInPhone } from "../stand-ins/phone";
import { createStandInSecrets } from "../stand-ins/storage";
import { type LargeStorage, openLargeStorage } from "./large-storage";
import type { PreviewOptions } from "./options";
import { createBrowserSystem } from "./system";

export type BrowserServices = Services &
  StandInPhone & { catalogStorage: LargeStorage; network: StandInNetwork };

function createClock({ now, hold }: PreviewOptions): Clock {
  const startMs = now ? Date.parse(now) : Date.now() + CLOCK_OFFSET_MS;
  return hold ? { ...deviceClock, nowMs: () => startMs } : createShiftedClock(startMs - Date.now());
}

function applyOptions(services: BrowserServices, options: PreviewOptions): void {
  const { camera, location, notifications } = services;
  if (options.ready) {
    changeSettings(services, { onboarded: true });
    for (const { permission } of [camera, location, notifications]) permission.state = "granted";
  }
  if (options.night) changeSettings(services, { nightMode: true });
  if (options.fix === "none") location.permission.state = "blocked";
  else if (options.fix) {
    const [latDeg = 0, lonDeg = 0] = options.fix.split(",").map(Number);
    location.fix = { latDeg, lonDeg, heightM: 0, approximate: false };
  }
  if (options.session) void signIn(services, JSON.parse(options.session));
}

export function createBrowserServices(
  options: PreviewOptions,
  openPanel: () => void,
): BrowserServices {
  const network = createStandInNetwork(fetch);
  const services = {
    ...createStandInPhone("android", deviceClock),
    api: createApi(
      options.apiUrl ?? `http://${window.location.hostname}:${API_PORT}`,
      network.send,
    ),
    catalogStorage: openLargeStorage(`${DATA_SOURCE}-catalog`),
    clock: createClock(options),
    crashReporter: { report: console.error },
    network,
    secrets: createStandInSecrets(openStorage(`${DATA_SOURCE}-secrets`)),
    storage: openStorage(DATA_SOURCE),
    system: createBrowserSystem(openPanel),
  };
  // Stand-ins forget their permissions on a reload, which would leave the place stale each time.
  if (placeStore(services).getState().device) services.location.permission.state = "granted";
  applyOptions(services, options);
  return services;
}
