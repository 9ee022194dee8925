import { median, partition, round } from "es-toolkit";

import type { Catalog } from "@/lib/catalog/catalog";
import type { ObservedObject } from "@/lib/passes/passes";
import type { SkyPoint } from "@skyglint/astro/geometry/vectors";
import { pickMedianSample, type Score } from "@skyglint/astro/pointing/scoring";

import { toCatch } from "./catches";
import type { NewCheckIn } from "./check-ins";

const HOLD_S = 2;
/** A check-in uses up the pass, so an aim that is merely in scoring range must not make one. */
const MAX_START_ERROR_DEG = 3;
/** Leaves room for a trembling hand. */
const MAX_HOLD_ERROR_DEG = 4;
const MIN_CLOSING_DEG = 0.2;
const MAX_CLOSING_PROGRESS = 0.9;
/** A sensor that is silent for longer has stalled. The slowest gives five readings a second. */
export const STALL_S = 0.5;

export interface AimSample extends Score {
  aim: SkyPoint;
  atMs: number;
  /** On the sensor's own clock, so that a hold is made of real readings. */
  timestampS: number;
}

/** The last two seconds, at most, of the readings since the aim came close. */
export type Hold = readonly AimSample[];

export function extendHold(hold: Hold, sample: AimSample): Hold {
  const last = hold.at(-1);
  const isUnderWay = last !== undefined && sample.timestampS - last.timestampS <= STALL_S;
  const maxErrorDeg = isUnderWay ? MAX_HOLD_ERROR_DEG : MAX_START_ERROR_DEG;
  // Rounded as the panel shows it.
  if (!sample.overhead || round(sample.errorDeg, 1) > maxErrorDeg) return [];
  if (!isUnderWay) return [sample];

  // One reading that is old enough stays, so that the hold spans the whole two seconds.
  const [old, recent] = partition(
    hold,
    ({ timestampS }) => sample.timestampS - timestampS >= HOLD_S,
  );
  return [...old.slice(-1), ...recent, sample];
}

/** Whether the error is shrinking. Medians ignore a tremble; the last reading catches a late move. */
function isClosingIn(hold: Hold): boolean {
  const errorsDeg = hold.map(({ errorDeg }) => errorDeg);
  const half = Math.floor(errorsDeg.length / 2);
  const lateDeg = Math.min(median(errorsDeg.slice(half)), errorsDeg.at(-1)!);
  return median(errorsDeg.slice(0, half)) - lateDeg >= MIN_CLOSING_DEG;
}

/** From 0 to 1. It stops short of 1 for as long as the aim is closing in. */
export function measureHold(hold: Hold): number {
  if (hold.length === 0) return 0;
  const progress = Math.min((hold.at(-1)!.timestampS - hold[0]!.timestampS) / HOLD_S, 1);
  return progress > MAX_CLOSING_PROGRESS && isClosingIn(hold) ? MAX_CLOSING_PROGRESS : progress;
}

/** A full hold's median sample. The observer must be the `scoringObserver`, as on the server. */
export function toCheckIn(
  hold: Hold,
  target: ObservedObject,
  catalog: Catalog,
  id: string,
): NewCheckIn {
  const { noradId, displayName, orbit, observer } = target;
  const { aim, atMs, errorDeg, elevationDeg, visible, points } = pickMedianSample(hold)!;
  const circumstances = { atMs, lonDeg: observer.lonDeg, elevationDeg, visible };
  return {
    name: displayName,
    points,
    caught: toCatch(catalog, target, orbit.elements, circumstances),
    claim: {
      id,
      noradId,
      at: new Date(atMs).toISOString(),
      lat: observer.latDeg,
      lon: observer.lonDeg,
      aimAzimuthDeg: aim.azimuthDeg,
      aimElevationDeg: aim.elevationDeg,
      errorDeg,
      elementsEpochMs: orbit.elements.epochMs,
    },
  };
}
