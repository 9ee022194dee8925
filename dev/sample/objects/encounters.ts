import { round } from "es-toolkit";

import { DEG_PER_RAD } from "@skyglint/astro/geometry/angles";
import { createSite, type State, toTemeKm } from "@skyglint/astro/geometry/frames";
import {
  cross,
  dot,
  length,
  normalise,
  scale,
  type Vector,
} from "@skyglint/astro/geometry/vectors";
import { findDarkSpans } from "@skyglint/astro/light/visibility";
import { createOrbit, stateAt } from "@skyglint/astro/orbit/orbit";
import { DAY_MS, MINUTE_MS } from "@skyglint/astro/time";

import { DRAWN_AT_MS, toPublishedAngle } from "./orbits";
import { createRandom } from "./random";
import type { SampleElements, SampleObject } from "./types";

const WELL_KNOWN_TARGETS = new Set([20580, 27386, 27607, 43017, 49260]);
const OTHER_TARGETS_ONE_IN = 90;

/** Where the browser preview says that the phone is. */
const PREVIEW_PLACE = { latDeg: 52, lonDeg: 5, heightM: 0 };
/** Dark enough on the ground, and still sunlit overhead. */
const AFTER_DUSK_MS = 45 * MINUTE_MS;

/** How far an orbit's plane must turn, and the object move along it, to pass over a point going north. */
function measureOffsetsDeg(state: State, pointKm: Vector): { raanDeg: number; alongDeg: number } {
  const { positionKm, velocityKmS } = state;
  const pole = normalise(cross(positionKm, velocityKmS));
  const node = normalise(cross([0, 0, 1], pole));
  const alongRad = Math.atan2(dot(cross(pole, node), positionKm), dot(node, positionKm));

  const [x, y, z] = normalise(pointKm);
  const wantedAlongRad = Math.asin(z / Math.hypot(pole[0], pole[1]));
  const wantedRaanRad = Math.atan2(y, x) - Math.atan(pole[2] * Math.tan(wantedAlongRad));
  return {
    raanDeg: (wantedRaanRad - Math.atan2(node[1], node[0])) * DEG_PER_RAD,
    alongDeg: (wantedAlongRad - alongRad) * DEG_PER_RAD,
  };
}

/** Elements that come closer to being at the point at that time. A few rounds reach it. */
function steer(elements: SampleElements, pointKm: Vector, timeMs: number): SampleElements {
  const state = stateAt(createOrbit(elements), timeMs)!;
  const { raanDeg, alongDeg } = measureOffsetsDeg(state, pointKm);
  const meanMotion = elements.meanMotion * (length(state.positionKm) / length(pointKm)) ** 1.5;
  const gainedDeg =
    (360 * (meanMotion - elements.meanMotion) * (timeMs - elements.epochMs)) / DAY_MS;
  return {
    ...elements,
    meanMotion: round(meanMotion, 8),
    raan: toPublishedAngle(elements.raan + raanDeg),
    meanAnomaly: toPublishedAngle(elements.meanAnomaly + alongDeg - gainedDeg),
  };
}

function aimAt(target: SampleObject, debris: SampleObject): SampleObject {
  const random = createRandom(debris.noradId);
  const timeMs = Math.round(DRAWN_AT_MS + random([1, 6]) * DAY_MS);
  const { positionKm } = stateAt(createOrbit(target.elements!), timeMs)!;
  // The debris does not fly right over the poles.
  if (Math.abs(normalise(positionKm)[2]) > 0.97) return debris;

  const justAboveKm = scale(positionKm, 1 + random([0.08, 0.95]) / length(positionKm));
  let elements = { ...debris.elements!, eccentricity: 0.001 };
  for (let step = 0; step < 8; step++) elements = steer(elements, justAboveKm, timeMs);
  return {
    ...debris,
    elements,
    meets: { noradId: target.noradId, afterEpochMs: timeMs - elements.epochMs },
  };
}

function isTarget({ noradId, active, hostId, elements }: SampleObject): boolean {
  const isLow = elements !== null && elements.meanMotion > 14 && elements.meanMotion < 15.4;
  return (
    WELL_KNOWN_TARGETS.has(noradId) ||
    (active && !hostId && isLow && noradId % OTHER_TARGETS_ONE_IN === 0)
  );
}

/** Redirects some debris, so that each piece really passes a satellite closely in the coming week. */
export function arrangeEncounters(objects: SampleObject[]): SampleObject[] {
  const targets = objects.filter(isTarget);
  const polarDebris = objects.filter(
    ({ type, elements }) => type === "debris" && elements && elements.inclination > 85,
  );
  const stride = Math.floor(polarDebris.length / targets.length);
  const targetOf = new Map(targets.map((target, index) => [polarDebris[index * stride], target]));
  return objects.map((object) => {
    const target = targetOf.get(object);
    return target ? aimAt(target, object) : object;
  });
}

/** Turns a train's orbit so that it flies over the preview's place at the first dusk after a time. */
export function steerOverPreviewPlace(train: SampleObject[], afterMs: number): SampleObject[] {
  const nights = findDarkSpans(PREVIEW_PLACE, { fromMs: afterMs, toMs: afterMs + 2 * DAY_MS });
  const timeMs = nights.find(({ fromMs }) => fromMs > afterMs)!.fromMs + AFTER_DUSK_MS;
  const { raanDeg, alongDeg } = measureOffsetsDeg(
    stateAt(createOrbit(train[0]!.elements!), timeMs)!,
    toTemeKm(createSite(PREVIEW_PLACE), [0, 0, 0], timeMs),
  );
  return train.map(({ elements, ...object }) => ({
    ...object,
    elements: elements && {
      ...elements,
      raan: toPublishedAngle(elements.raan + raanDeg),
      meanAnomaly: toPublishedAngle(elements.meanAnomaly + alongDeg),
    },
  }));
}
