import { debounce, throttle } from "es-toolkit";

import { getEllipses } from "@/lib/catalog/ellipses";
import { runInSlices, type SlicedWork } from "@/lib/slices";
import type { ViewTimeStore } from "@/lib/view-time";
import type { Clock } from "@/services/clock";
import { refitEllipses } from "@skyglint/astro/orbit/pack-ellipses";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import type { Sky } from "./sky";
import { catchUpSky } from "./snapshot";

/** A drag changes the time in every frame, which is too often for anything but drawing. */
const DRAG_INTERVAL_MS = 150;

interface Timers {
  clock: Clock;
  viewTime: ViewTimeStore;
}

/** Calls back at an interval, at once after a jump in time, and a few times a second during a drag. */
export function followTime(
  { clock, viewTime }: Timers,
  intervalMs: number,
  update: () => void,
): () => void {
  const throttled = throttle(update, DRAG_INTERVAL_MS);
  const stops = [clock.every(intervalMs, update), viewTime.subscribe(throttled), throttled.cancel];
  return () => stops.forEach((stop) => stop());
}

export function* updateSky(sky: Sky, readTime: () => number): SlicedWork {
  yield* catchUpSky(sky, readTime);
  const timeMs = readTime();
  const ellipses = getEllipses(sky.catalog, timeMs);
  if (Math.abs(timeMs - ellipses.fittedAtMs) > DAY_MS) {
    yield* refitEllipses(ellipses, sky.catalog.elements, timeMs);
  }
}

/** Keeps arcs for the time shown, except while it is dragged or played fast: none would last. */
export function startUpdating(
  sky: Sky,
  { clock, viewTime }: Timers,
  onError: (error: unknown) => void,
): () => void {
  let cancelWork: (() => void) | undefined;

  function stopWork(): void {
    cancelWork?.();
    cancelWork = undefined;
  }

  function startWork(): void {
    if (cancelWork || viewTime.getState().speed > 1) return;
    cancelWork = runInSlices(updateSky(sky, viewTime.timeMs), { onDone: stopWork, onError });
  }

  const startAfterDrag = debounce(startWork, DRAG_INTERVAL_MS);
  const stops = [
    clock.every(SECOND_MS, startWork),
    viewTime.subscribe(stopWork),
    viewTime.subscribe(startAfterDrag),
    startAfterDrag.cancel,
    stopWork,
  ];
  startWork();
  return () => stops.forEach((stop) => stop());
}
