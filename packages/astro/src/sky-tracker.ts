// Keeps an arc for everything above one observer's horizon, and lets every other object sleep for as
// long as it cannot rise.
import { writeArc } from "./arcs";
import { createDueQueue, type DueQueue } from "./due-queue";
import { altitudeKmOf } from "./earth";
import { createSite, toLocalState, type Observer, type Site, type State } from "./frames";
import { accelerationCeilingKmS2, timeToHorizonMs } from "./horizon";
import { localStateAt } from "./look";
import { createOrbit, stateAt, type OrbitElements } from "./orbit";
import { timeOutOfSightMs } from "./out-of-sight";
import { createRoughOrbit } from "./rough-orbit";
import { createSkySlots, NONE, releaseSlot, takeSlot, type SkySlots } from "./sky-slots";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "./time";
import { length } from "./vectors";

/** The sky reaches just under the horizon plane, as the Earth's turn is known only to a second. */
export const SKY_FLOOR_KM = -3;

/** An arc covers this share of the object's distance from the Earth's centre, which holds 0.03°. */
const ARC_SHARE_OF_RADIUS = 0.2;
const MIN_ARC_MS = MINUTE_MS;
const MAX_ARC_MS = 30 * MINUTE_MS;
const MIN_SLEEP_MS = 20 * SECOND_MS;
const NO_POSITION_SLEEP_MS = MINUTE_MS;
/** Objects fall due this much early, because the caller comes only about once a second. */
const LEAD_MS = 2 * SECOND_MS;
/** After a longer pause, starting afresh is less work than catching up. */
const MAX_PAUSE_MS = 30 * MINUTE_MS;

/** Work is counted in rough checks. A step is well under a twentieth of propagating the catalog. */
const STEP_WORK = 1500;
const SGP4_WORK = 20;

export interface SkySource {
  count: number;
  /** Null for an object that has no orbit, or is never to be shown. */
  elementsAt(index: number): OrbitElements | null;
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

/** Gives an object its next arc, unless SGP4 shows that it can sleep after all. */
function follow(sky: SkyTracker, index: number, elements: OrbitElements, nowMs: number): void {
  const orbit = createOrbit(elements);
  const teme = stateAt(orbit, nowMs);
  if (!teme) return sleep(sky, index, nowMs + NO_POSITION_SLEEP_MS);

  const start = toLocalState(sky.site, teme, nowMs);
  const upKm = start.positionKm[2] - SKY_FLOOR_KM;
  if (upKm < 0) {
    const ceilingKmS2 = accelerationCeilingKmS2(elements, sky.site);
    const downMs = timeToHorizonMs(upKm, start.velocityKmS[2], ceilingKmS2);
    if (downMs > MIN_SLEEP_MS) return sleep(sky, index, nowMs + downMs);
  }

  const spanMs = arcSpanMs(teme);
  const end = localStateAt(orbit, sky.site, nowMs + spanMs);
  if (!end) return sleep(sky, index, nowMs + NO_POSITION_SLEEP_MS);
  const slot = takeSlot(sky.slots, index);
  writeArc(sky.slots.arcs, slot, start, end, skyTimeS(sky, nowMs), spanMs / SECOND_MS);
  sky.queue.add(index, nowMs + spanMs - LEAD_MS);
  sky.source.onArc?.(slot, index, altitudeKmOf(teme.positionKm));
}

/** Returns the work that it took. */
function visit(sky: SkyTracker, index: number, nowMs: number): number {
  const elements = sky.source.elementsAt(index);
  if (!elements) return 1;
  const downMs = timeOutOfSightMs(createRoughOrbit(elements), sky.site, nowMs);
  if (downMs > 0) {
    sleep(sky, index, nowMs + downMs);
    return 1;
  }
  follow(sky, index, elements, nowMs);
  return SGP4_WORK;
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

/**
 * Does one bounded step of the work that is due, and says whether more is left. Call it every second,
 * and again on the next frame for as long as it returns true.
 */
export function advanceSky(sky: SkyTracker, nowMs: number): boolean {
  if (needsRestart(sky, nowMs)) restart(sky, nowMs);
  sky.latestMs = Math.max(sky.latestMs, nowMs);
  for (let work = 0; work < STEP_WORK;) {
    const index = sky.queue.take(nowMs);
    if (index === undefined) return false;
    work += visit(sky, index, nowMs);
  }
  return true;
}

/** A time as the arcs count it. */
export function skyTimeS(sky: SkyTracker, timeMs: number): number {
  return (timeMs - sky.originMs) / SECOND_MS;
}
