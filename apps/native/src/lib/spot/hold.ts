import { pickMedianSample, type Score } from "@skyglint/astro/scoring";
import type { SkyPoint } from "@skyglint/astro/vectors";

import type { Course } from "../sky/course";
import type { PendingCheckIn } from "./queue";

const HOLD_S = 2;
/** A sensor that is silent for longer has stalled. The slowest gives five readings a second. */
export const STALL_S = 0.5;

export interface AimSample extends Score {
  aim: SkyPoint;
  atMs: number;
  /** On the sensor's own clock, so that a hold is made of real readings. */
  timestampS: number;
}

/** The readings since the aim last came into scoring range. */
export type Hold = readonly AimSample[];

export function extendHold(hold: Hold, sample: AimSample): Hold {
  if (sample.miss || !sample.overhead) return [];
  const last = hold[hold.length - 1];
  return last && sample.timestampS - last.timestampS <= STALL_S ? [...hold, sample] : [sample];
}

/** From 0 to 1. */
export function measureHold(hold: Hold): number {
  if (hold.length === 0) return 0;
  return Math.min((hold[hold.length - 1]!.timestampS - hold[0]!.timestampS) / HOLD_S, 1);
}

/** The check-in that a full hold stands for. The course must be plotted from the scoring observer. */
export function toCheckIn(
  hold: Hold,
  { object, orbit, observer }: Course,
  id: string,
): PendingCheckIn {
  const { aim, atMs, errorDeg, points } = pickMedianSample(hold)!;
  return {
    name: object.name,
    points,
    claim: {
      id,
      noradId: object.noradId,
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
