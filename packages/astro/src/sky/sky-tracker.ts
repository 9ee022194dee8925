// Keeps an arc for everything above one observer's horizon, and lets every other object sleep for as
// long as it cannot rise.

import { altitudeKmOf } from "../geometry/earth";
import {
  createSite,
  type Observer,
  type Site,
  type State,
  toLocalDirection,
  toLocalState,
} from "../geometry/frames";
import { length, type Vector } from "../geometry/vectors";
import {
  arcExpiryMs,
  type ArcSlot,
  type ArcSamples,
  arcTimeS,
  GLOBE_ARC_ERROR_KM,
  readArc,
  readArcSamples,
  writeArc,
} from "../orbit/arcs";
import { createOrbitUntilDecay } from "../orbit/decay";
import { createMeanOrbit } from "../orbit/mean-orbit";
import { type OrbitElements, stateAt } from "../orbit/orbit";
import { maxAccelerationKmS2, maxSpeedKmS, minTimeToHorizonMs } from "../passes/horizon-bound";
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
/** After a longer pause, starting afresh is less work than catching up. */
const MAX_PAUSE_MS = 30 * MINUTE_MS;

export interface SkySource {
  count: number;
  /** Null for an object that has no orbit, or is never to be shown. */
  elementsAt(index: number): OrbitElements | null;
  /** The object's arc on the Globe, if it has one. That spares a new sky most of its work. */
  globeArcAt?(index: number): ArcSlot | null;
  observer: Observer;
  /** Told of each new or renewed arc, so that the caller can keep data of its own by slot. */
  onArc?(slot: number, index: number, altitudeKm: number): void;
}

export interface SkyTracker {
  source: SkySource;
  site: Site;
  slots: SkySlots;
  /** The time from which the arcs count their seconds. It moves when the clock jumps. */
  originMs: number;
  latestMs: number;
  queue: DueQueue;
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

/** The sky is empty until `advanceSky` has filled it. */
export function createSkyTracker(source: SkySource, nowMs: number): SkyTracker {
  return {
    source,
    site: createSite(source.observer),
    slots: createSkySlots(source.count),
    originMs: nowMs,
    latestMs: nowMs,
    queue: createDueQueue(source.count, nowMs),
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
  sky.source.onArc?.(slot, index, altitudeKmOf(teme.start.positionKm));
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

function scheduleFromElements(sky: SkyTracker, index: number, nowMs: number): void {
  const elements = sky.source.elementsAt(index);
  if (!elements) return;
  const downMs = minTimeToRiseMs(createMeanOrbit(elements), sky.site, nowMs);
  if (downMs > 0) sleep(sky, index, nowMs + downMs);
  else propagate(sky, index, elements, nowMs);
}

/** The Globe's arc will do for an object that is well below the horizon or far away. Otherwise false. */
function scheduleFromGlobe(sky: SkyTracker, index: number, nowMs: number): boolean {
  const arc = sky.source.globeArcAt?.(index);
  if (!arc) return false;
  const temeKm: Vector = [0, 0, 0];
  if (!readArc(arc.arcs, arc.slot, arcTimeS(arc, nowMs), temeKm)) return false;

  const upKm = toLocalDirection(sky.site, temeKm, nowMs)[2] + sky.site.earthCentreKm[2];
  const depthKm = SKY_FLOOR_KM - GLOBE_ARC_ERROR_KM - upKm;
  const downMs = (depthKm / maxSpeedKmS(length(temeKm))) * SECOND_MS;
  if (downMs > MIN_SLEEP_MS) {
    sleep(sky, index, nowMs + downMs);
    return true;
  }

  const samples = readArcSamples(arc);
  const isTooCoarse = samples.endMs - samples.startMs > arcSpanMs(samples.start);
  if (isTooCoarse || arcExpiryMs(samples) < nowMs + MIN_SLEEP_MS) return false;
  storeArc(sky, index, samples);
  return true;
}

function needsRestart({ originMs, latestMs }: SkyTracker, nowMs: number): boolean {
  return nowMs < latestMs - LEAD_MS || nowMs > latestMs + MAX_PAUSE_MS || nowMs > originMs + DAY_MS;
}

function restart(sky: SkyTracker, nowMs: number): void {
  for (const index of sky.slots.objectIndexes) if (index !== NONE) releaseSlot(sky.slots, index);
  sky.queue = createDueQueue(sky.source.count, nowMs);
  sky.originMs = nowMs;
  sky.latestMs = nowMs;
}

/** Updates one object that is due, or gives false. Call it every second until it does. */
export function advanceSky(sky: SkyTracker, nowMs: number): boolean {
  if (needsRestart(sky, nowMs)) restart(sky, nowMs);
  sky.latestMs = Math.max(sky.latestMs, nowMs);
  const index = sky.queue.take(nowMs);
  if (index === undefined) return false;
  if (!scheduleFromGlobe(sky, index, nowMs)) scheduleFromElements(sky, index, nowMs);
  return true;
}
