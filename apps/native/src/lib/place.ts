import { z } from "zod";

import type { Fix } from "@/services/location";
import type { Services } from "@/services/services";

import { oncePerApp } from "./once-per-app";
import { createStoredState } from "./stored-state";

/** About 200 m. A smaller move changes no pass by a second, so nothing need be worked out again. */
const LEAST_MOVE_DEG = 0.002;

const Place = z.object({
  observer: z.object({
    latDeg: z.number().min(-90).max(90),
    lonDeg: z.number().min(-180).max(180),
    heightM: z.number(),
  }),
  source: z.enum(["device", "manual"]),
  label: z.string(),
  /** The device gives only a rough position. */
  approximate: z.boolean(),
});
export type Place = z.infer<typeof Place>;

const Places = z.object({
  followsDevice: z.boolean(),
  device: Place.nullable(),
  manual: Place.nullable(),
});
type Places = z.infer<typeof Places>;

export const placeStore = oncePerApp((services) =>
  createStoredState(services, {
    key: "place",
    schema: Places,
    initial: { followsDevice: true, device: null, manual: null },
  }),
);

export function selectPlace({ device, manual }: Places): Place | null {
  return device ?? manual;
}

export function setManualPlace(services: Services, place: Pick<Place, "observer" | "label">): void {
  const manual: Place = { ...place, source: "manual", approximate: false };
  placeStore(services).setState({ followsDevice: false, device: null, manual });
}

function isSameSpot({ observer, approximate }: Place, fix: Fix): boolean {
  const movedDeg = Math.hypot(observer.latDeg - fix.latDeg, observer.lonDeg - fix.lonDeg);
  return movedDeg < LEAST_MOVE_DEG && approximate === fix.approximate;
}

/** Gives whether there was a fix. Without one, the last place stays. */
async function takeFix(services: Services): Promise<boolean> {
  const fix = await services.location.locate();
  if (!fix) return false;

  const store = placeStore(services);
  const { followsDevice, device } = store.getState();
  if (followsDevice && !(device && isSameSpot(device, fix))) {
    const { approximate, ...observer } = fix;
    store.setState({ device: { observer, source: "device", label: "Your location", approximate } });
  }
  return true;
}

export type FollowOutcome = "located" | "declined" | "blocked" | "no-fix";

/** Asks for permission if need be. If it is granted later, in Settings, the wish still holds. */
export async function followDevice(services: Services): Promise<FollowOutcome> {
  placeStore(services).setState({ followsDevice: true });
  const permission = await services.location.permission.request();
  if (permission !== "granted") return permission === "blocked" ? "blocked" : "declined";
  return (await takeFix(services)) ? "located" : "no-fix";
}

/** Catches up with a move, or with a permission changed in Settings. It never prompts. */
export async function refreshPlace(services: Services): Promise<void> {
  const store = placeStore(services);
  if (!store.getState().followsDevice) return;
  if ((await services.location.permission.check()) === "granted") await takeFix(services);
  else store.setState({ device: null });
}
