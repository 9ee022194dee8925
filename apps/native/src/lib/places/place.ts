import lookUpTimeZone from "@photostructure/tz-lookup";
import { compact, uniqWith } from "es-toolkit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { formatRelative } from "@/lib/format";
import type { Fix } from "@/services/location";
import type { Services } from "@/services/services";
import { createStoredState } from "@/services/stored-state";
import { MINUTE_MS } from "@skyglint/astro/time";

/** About 200 m. A smaller move changes no pass by a second, so nothing need be worked out again. */
const MIN_MOVE_DEG = 0.002;
/** In this time a car covers 25 km, which moves a low satellite by 3°. */
const MAX_FIX_AGE_MS = 15 * MINUTE_MS;
const MAX_RECENT = 5;

export const Place = z.object({
  observer: z.object({
    latDeg: z.number().min(-90).max(90),
    lonDeg: z.number().min(-180).max(180),
    heightM: z.number(),
  }),
  source: z.enum(["device", "manual"]),
  label: z.string(),
  /** The device gives only a rough position. */
  approximate: z.boolean(),
  /** Only a city has these. "Ontario, Canada" and "America/Toronto". */
  region: z.string().optional(),
  timeZone: z.string().optional(),
});
export type Place = z.infer<typeof Place>;
export type ChosenPlace = Omit<Place, "source" | "approximate">;

const Places = z
  .object({
    followsDevice: z.boolean(),
    /** The last fix. It outlasts an "Allow once", which lapses within minutes. */
    device: Place.nullable(),
    /** When the device was last found there. Release 0.1.0 did not store it. */
    locatedAtMs: z.number().nullable().default(null),
    hasPermission: z.boolean().default(false),
    manual: Place.nullable(),
    /** The last few that were chosen, the latest first. Release 0.1.0 kept only `manual`. */
    recent: z.array(Place).optional(),
  })
  .transform((places) => ({ ...places, recent: places.recent ?? compact([places.manual]) }));
type Places = z.infer<typeof Places>;

export type FollowOutcome = "located" | "declined" | "blocked" | "no-fix";

export interface PlacesStore extends StoreApi<Places> {
  setManual(place: ChosenPlace): void;
  removeRecent(place: Place): void;
  /** Asks for permission if need be. If it is granted later, in Settings, following starts then. */
  followDevice(): Promise<FollowOutcome>;
  /** Catches up with a move, or with a permission changed in Settings. It never prompts. */
  refresh(): Promise<void>;
}

export function selectPlace({ device, manual }: Places): Place | null {
  return device ?? manual;
}

/** Null for the phone's own location, whose zone the phone knows better than a map does. */
export function timeZoneOf({ source, observer, timeZone }: Place): string | null {
  if (source === "device") return null;
  return timeZone ?? lookUpTimeZone(observer.latDeg, observer.lonDeg);
}

export function isSamePlace({ observer: a }: Place, { observer: b }: Place): boolean {
  return a.latDeg === b.latDeg && a.lonDeg === b.lonDeg;
}

/** The age of a fix that is stale, because it is old or may not be renewed. Otherwise null. */
export function formatStaleAge(places: Places, nowMs: number): string | null {
  const { device, locatedAtMs, hasPermission } = places;
  if (!device) return null;
  if (locatedAtMs === null) return "a while ago";
  // A fix lies in the future once the phone's clock has been set back.
  if (hasPermission && Math.abs(nowMs - locatedAtMs) <= MAX_FIX_AGE_MS) return null;
  return locatedAtMs > nowMs ? "a while ago" : formatRelative(locatedAtMs, nowMs);
}

function isSameSpot({ observer, approximate }: Place, fix: Fix): boolean {
  const movedDeg = Math.hypot(observer.latDeg - fix.latDeg, observer.lonDeg - fix.lonDeg);
  return movedDeg < MIN_MOVE_DEG && approximate === fix.approximate;
}

export function createPlacesStore(services: Services): PlacesStore {
  const { clock, location } = services;
  const store = createStoredState(services, {
    key: "place",
    schema: Places,
    initial: Places.parse({ followsDevice: true, device: null, manual: null }),
  });

  /** Gives whether there was a fix. Without one, the last place stays. */
  async function takeFix(): Promise<boolean> {
    const fix = await location.locate();
    if (!fix) return false;

    const { followsDevice, device } = store.getState();
    if (followsDevice) {
      const { approximate, ...observer } = fix;
      const found: Place = { observer, source: "device", label: "Your location", approximate };
      store.setState({
        device: device && isSameSpot(device, fix) ? device : found,
        locatedAtMs: clock.nowMs(),
        hasPermission: true,
      });
    }
    return true;
  }

  return {
    ...store,
    setManual(place) {
      const manual: Place = { ...place, source: "manual", approximate: false };
      const recent = uniqWith([manual, ...store.getState().recent], isSamePlace).slice(
        0,
        MAX_RECENT,
      );
      store.setState({ followsDevice: false, device: null, manual, recent });
    },
    removeRecent(place) {
      store.setState(({ recent }) => ({ recent: recent.filter((other) => other !== place) }));
    },
    async followDevice() {
      store.setState({ followsDevice: true });
      const permission = await location.permission.request();
      if (permission !== "granted") return permission === "blocked" ? "blocked" : "declined";
      return (await takeFix()) ? "located" : "no-fix";
    },
    async refresh() {
      if (!store.getState().followsDevice) return;
      const permission = await location.permission.check();
      if (permission === "granted") await takeFix();
      else if (permission === "askable") store.setState({ hasPermission: false });
      // Refusing location forgets the fix. A place chosen before it must not come back unasked.
      else if (store.getState().device) store.setState({ device: null, manual: null });
    },
  };
}
