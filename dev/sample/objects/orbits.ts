import { round } from "es-toolkit";

import { DEG_PER_RAD, TWO_PI, wrap360 } from "@skyglint/astro/geometry/angles";
import { EARTH_GM_KM3_S2, EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { siderealRad } from "@skyglint/astro/geometry/frames";
import { DAY_MS } from "@skyglint/astro/time";

import type { Random, Spread } from "./random";
import type { SampleElements } from "./types";

/** All elements are drawn for this moment, and then moved by whole turns of the Earth. */
export const DRAWN_AT_MS = Date.parse("2027-01-02T21:00:00Z");
export const EARTH_TURN_MS = 86_164_091;

export interface OrbitShape {
  perigeeKm: Spread;
  /** How far the apogee is above the perigee. */
  climbKm?: Spread;
  inclinationDeg: Spread;
  raanDeg?: Spread;
  argPerigeeDeg?: Spread;
  meanAnomalyDeg?: Spread;
  ageDays?: Spread;
}

/** From 0 to 360, with as many decimals as CelesTrak publishes. */
export function toPublishedAngle(angleDeg: number): number {
  return round(wrap360(angleDeg), 4);
}

/** The angles of `shape` hold at `DRAWN_AT_MS`, so that a shell keeps its form at any epochs. */
export function drawElements(shape: OrbitShape, random: Random): SampleElements {
  const perigeeKm = random(shape.perigeeKm);
  const climbKm = random(shape.climbKm ?? [1, 4]);
  const axisKm = EARTH_RADIUS_KM + perigeeKm + climbKm / 2;
  const meanMotion = (Math.sqrt(EARTH_GM_KM3_S2 / axisKm ** 3) * 86_400) / TWO_PI;
  const ageDays = random(shape.ageDays ?? [0.1, 0.7]);
  const meanAnomalyDeg = random(shape.meanAnomalyDeg ?? [0, 360]) - 360 * meanMotion * ageDays;
  return {
    epochMs: Math.round(DRAWN_AT_MS - ageDays * DAY_MS),
    meanMotion: round(meanMotion, 8),
    eccentricity: round(climbKm / 2 / axisKm, 7),
    inclination: toPublishedAngle(random(shape.inclinationDeg)),
    raan: toPublishedAngle(random(shape.raanDeg ?? [0, 360])),
    argPerigee: toPublishedAngle(random(shape.argPerigeeDeg ?? [0, 360])),
    meanAnomaly: toPublishedAngle(meanAnomalyDeg),
    bstar: perigeeKm < 2000 ? round(random([2e-5, 2e-4]), 9) : 0,
    // The air thins by a factor of e about every 35 km where objects re-enter.
    meanMotionDot: round(0.02 * Math.exp((200 - perigeeKm) / 35), 8),
  };
}

/** Makes an orbit geostationary over a longitude. */
export function parkOver(lonDeg: number, elements: SampleElements): SampleElements {
  const siderealDeg = siderealRad(elements.epochMs) * DEG_PER_RAD;
  return {
    ...elements,
    meanMotion: 1.00271,
    meanAnomaly: toPublishedAngle(siderealDeg + lonDeg - elements.raan - elements.argPerigee),
  };
}
