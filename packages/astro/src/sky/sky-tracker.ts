// Keeps an arc for everything above one observer's horizon, and lets every other object sleep for as
// long as it cannot rise.

import { createSite, type Observer, type Site, type State, toLocalState } from "../geometry/frames";
import { length } from "../geometry/vectors";
import { arcExpiryMs, type ArcSamples, writeArc } from "../orbit/arcs";
import { createOrbitUntilDecay } from "../orbit/decay";
import { createMeanOrbit } from "../orbit/mean-orbit";
import { type Orbit, type OrbitElements, stateAt } from "../orbit/orbit";
import { maxAccelerationKmS2, minTimeToHorizonMs } from "../passes/horizon-bound";
import { minTimeToRiseMs } from "../passes/rise-bound";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";
import { createSkySlots, NONE, releaseSlot, type SkySlots, takeSlot } from "./sky-slots";

/** The sky reaches just under the horizon plane, as the Earth's turn is known only to a second. */
export const SKY_FLOOR_KM = -3;

/** Between samples an object covers this share of its distance from the Earth's centre. That holds 0.03°. */
const ARC_SHARE_OF_RADIUS = 0.3;
const MIN_ARC_MS = MINUTE_MS;
const MAX_ARC_MS = HOUR_MS;
const MIN_SLEEP_MS = 20 * SECOND_MS;
const NO_POSITION_SLEEP_MS = MINUTE_MS;
/** Objects fall due this much early, because the caller comes only about once a second. */
const LEAD_MS = 2 * SECOND_MS;
/** Arcs hold this long without the caller. */
const MAX_DELAY_MS = 5 * SECOND_MS;
/** After a longer pause, starting afresh is less work than catching up. */
const MAX_PAUSE_MS = 30 * MINUTE_MS;

export interface SkySource {
  count: number;
  /** Null for an object that has no orbit, or is never to be shown. */
  elementsAt(index: number): OrbitElements | null;
  observer: Observer;
  /** Told of each new or renewed arc, so that the caller can keep data of its own by slot. */
  onArc?(slot: number, index: number): void;
}

export interface SkyTracker {
  source: SkySource;
  site: Site;
  slots: SkySlots;
  /** The time from which the arcs count their seconds. It moves when the clock jumps. */
  originMs: number;
  latestMs: number;
  /** When it last had nothing left to do. */
  caughtUpMs: number;
  queue: DueQueue;
  /** A cache for the few objects that are asked for while it has not caught up. */
  orbits: Map<number, Orbit | null>;
}

/** Hands out indexes as they fall due, to the second, without looking at those that still wait. */
interface DueQueue {
  add(index: number, dueMs: number): void;
  take(nowMs: number): number | undefined;
}

/** Every index below `count` starts out due. */
function createDueQueue(count: number, startMs: number): DueQueue {
  const bySecond = new Map<number, number[]>();
  let second = Math.floor(startMs / SECOND_MS);
  let firstUntaken = 0;

  return {
    add(index, dueMs) {
      const dueSecond = Math.floor(dueMs / SECOND_MS);
      const waiting = bySecond.get(dueSecond);
      if (waiting) waiting.push(index);
      else bySecond.set(dueSecond, [index]);
    },
    take(nowMs) {
      if (firstUntaken < count) return firstUntaken++;
      for (; second * SECOND_MS <= nowMs; second++) {
        const index = bySecond.get(second)?.pop();
        if (index !== undefined) return index;
        bySecond.delete(second);
      }
      return undefined;
    },
  };
}

/** It has no arcs until `advanceSky` has made them. */
export function createSkyTracker(source: SkySource, nowMs: number): SkyTracker {
  return {
    source,
    site: createSite(source.observer),
    slots: createSkySlots(source.count),
    originMs: nowMs,
    latestMs: nowMs,
    caughtUpMs: -Infinity,
    queue: createDueQueue(source.count, nowMs),
    orbits: new Map(),
  };
}

function sleep(sky: SkyTracker, index: number, untilMs: number): void {
  releaseSlot(sky.slots, index);
  sky.queue.add(index, untilMs - LEAD_MS);
}

function arcSpanMs({ positionKm, velocityKmS }: State): number {
  const spanS = (ARC_SHARE_OF_RADIUS * length(positionKm)) / length(velocityKmS);
  return Math.max(MIN_ARC_MS, Math.min(spanS * SECOND_MS, MAX_ARC_MS));
}

function storeArc(sky: SkyTracker, index: number, teme: ArcSamples): void {
  const { site, slots, originMs } = sky;
  const { startMs, endMs } = teme;
  const start = toLocalState(site, teme.start, startMs);
  const end = toLocalState(site, teme.end, endMs);
  const slot = takeSlot(slots, index);
  writeArc({ arcs: slots.arcs, slot, originMs }, { start, end, startMs, endMs });
  sky.queue.add(index, arcExpiryMs(teme) - LEAD_MS);
  sky.source.onArc?.(slot, index);
}

/** Gives an object its next arc, unless SGP4 shows that it can sleep after all. */
function propagate(sky: SkyTracker, index: number, elements: OrbitElements, nowMs: number): void {
  const orbit = createOrbitUntilDecay(elements);
  const start = stateAt(orbit, nowMs);
  if (!start) return sleep(sky, index, nowMs + NO_POSITION_SLEEP_MS);

  const local = toLocalState(sky.site, start, nowMs);
  const upKm = local.positionKm[2] - SKY_FLOOR_KM;
  if (upKm < 0) {
    const maxKmS2 = maxAccelerationKmS2(elements, sky.site);
    const downMs = minTimeToHorizonMs(upKm, local.velocityKmS[2], maxKmS2);
    if (downMs > MIN_SLEEP_MS) return sleep(sky, index, nowMs + downMs);
  }

  const endMs = nowMs + arcSpanMs(start);
  const end = stateAt(orbit, endMs);
  if (!end) return sleep(sky, index, nowMs + NO_POSITION_SLEEP_MS);
  storeArc(sky, index, { start, end, startMs: nowMs, endMs });
}

function schedule(sky: SkyTracker, index: number, nowMs: number): void {
  const elements = sky.source.elementsAt(index);
  if (!elements) return;
  const downMs = minTimeToRiseMs(createMeanOrbit(elements), sky.site, nowMs);
  if (downMs > 0) sleep(sky, index, nowMs + downMs);
  else propagate(sky, index, elements, nowMs);
}

function needsRestart({ originMs, latestMs }: SkyTracker, nowMs: number): boolean {
  return nowMs < latestMs - LEAD_MS || nowMs > latestMs + MAX_PAUSE_MS || nowMs > originMs + DAY_MS;
}

function restart(sky: SkyTracker, nowMs: number): void {
  for (const index of sky.slots.objectIndexes) if (index !== NONE) releaseSlot(sky.slots, index);
  sky.queue = createDueQueue(sky.source.count, nowMs);
  sky.originMs = nowMs;
  sky.latestMs = nowMs;
  sky.caughtUpMs = -Infinity;
}

/** Updates one object that is due, or gives false. Call it every second until it does. */
export function advanceSky(sky: SkyTracker, nowMs: number): boolean {
  if (needsRestart(sky, nowMs)) restart(sky, nowMs);
  sky.latestMs = Math.max(sky.latestMs, nowMs);
  const index = sky.queue.take(nowMs);
  if (index !== undefined) {
    schedule(sky, index, nowMs);
    return true;
  }
  sky.caughtUpMs = nowMs;
  sky.orbits.clear();
  return false;
}

/** Whether everything that is up at this time has an arc. */
export function isCaughtUp({ latestMs, caughtUpMs }: SkyTracker, timeMs: number): boolean {
  return timeMs >= latestMs - LEAD_MS && timeMs <= caughtUpMs + MAX_DELAY_MS;
}
