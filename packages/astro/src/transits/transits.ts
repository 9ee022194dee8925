// A transit's centre line is the path of the object's shadow: where the ray from the middle of the
// Sun or Moon through the object meets the ground.
import { Body, Equator, Horizon, KM_PER_AU, Observer as EngineObserver } from "astronomy-engine";

import { DEG_PER_RAD, wrap180 } from "../geometry/angles";
import { EARTH_FLATTENING, EARTH_RADIUS_KM } from "../geometry/earth";
import {
  createSite,
  localOffsetKm,
  type Observer,
  siderealRad,
  toLocalDirection,
  toTemeKm,
} from "../geometry/frames";
import {
  add,
  combine,
  dot,
  elevationDegOf,
  length,
  normalise,
  scale,
  subtract,
  toDirection,
  type Vector,
} from "../geometry/vectors";
import { localStateAt } from "../orbit/look";
import { type Orbit, stateAt } from "../orbit/orbit";
import { findPasses, spanWithin } from "../passes/passes";
import { findPositiveSpans, type Span, splitSpan } from "../passes/spans";
import { MINUTE_MS } from "../time";

export const TRANSIT_BODIES = ["sun", "moon"] as const;
export type TransitBody = (typeof TRANSIT_BODIES)[number];

const MIN_ELEVATION_DEG = 10;
/** For this long the Sun and Moon keep to straight lines, and climb less than `MAX_CLIMB_DEG`. */
const MAX_SPAN_MS = 15 * MINUTE_MS;
const MAX_CLIMB_DEG = 4;
const NEWTON_STEPS = 3;
const NEWTON_STEP_MS = 100;

export interface Transit {
  body: TransitBody;
  /** When the object crosses the middle of the disc, as seen from `centre`. */
  atMs: number;
  distanceKm: number;
  /** The nearest point on the centre line, at the observer's height. */
  centre: Observer;
}

/** Where the Sun or Moon appears, without refraction, in the observer's local frame. */
export function locateBodyKm(body: TransitBody, observer: Observer, timeMs: number): Vector {
  const date = new Date(timeMs);
  const place = new EngineObserver(observer.latDeg, observer.lonDeg, observer.heightM);
  const { ra, dec, dist } = Equator(body === "sun" ? Body.Sun : Body.Moon, date, place, true, true);
  const { azimuth, altitude } = Horizon(date, place, ra, dec);
  return scale(toDirection({ azimuthDeg: azimuth, elevationDeg: altitude }), dist * KM_PER_AU);
}

/** Slides a local vector along the line to `light` until it is level. */
function projectOnGround(local: Vector, light: Vector): Vector {
  return combine(local, 1, light, -local[2] / light[2]);
}

/** Both positions are in TEME. Null if the shadow misses the Earth. */
function locateShadow(
  bodyKm: Vector,
  objectKm: Vector,
  heightM: number,
  timeMs: number,
): Observer | null {
  const radiusKm = EARTH_RADIUS_KM + heightM / 1000;
  const axisRatio = 1 - (EARTH_FLATTENING * EARTH_RADIUS_KM) / radiusKm;
  // Stretched along its axis, the Earth is a sphere.
  const stretch = (vector: Vector): Vector => [vector[0], vector[1], vector[2] / axisRatio];
  const startKm = stretch(objectKm);
  const ray = normalise(stretch(subtract(objectKm, bodyKm)));
  const alongKm = -dot(startKm, ray);
  const halfChordSquared = alongKm * alongKm + radiusKm * radiusKm - dot(startKm, startKm);
  if (alongKm < 0 || halfChordSquared < 0) return null;

  const [x, y, z] = combine(startKm, 1, ray, alongKm - Math.sqrt(halfChordSquared));
  return {
    latDeg: Math.atan2(z, axisRatio * Math.hypot(x, y)) * DEG_PER_RAD,
    lonDeg: wrap180((Math.atan2(y, x) - siderealRad(timeMs)) * DEG_PER_RAD),
    heightM,
  };
}

/** By Newton's method, from a time within seconds of it. */
function findNearestPoint(
  shadowAt: (timeMs: number) => Observer | null,
  observer: Observer,
  guessMs: number,
): Omit<Transit, "body"> | null {
  let atMs = guessMs;
  for (let step = 0; ; step++) {
    const centre = shadowAt(atMs);
    const ahead = shadowAt(atMs + NEWTON_STEP_MS);
    if (!centre || !ahead) return null;
    const offsetKm = localOffsetKm(observer, centre);
    if (step === NEWTON_STEPS) return { atMs, distanceKm: length(offsetKm), centre };
    const movedKm = subtract(localOffsetKm(observer, ahead), offsetKm);
    atMs -= Math.round((NEWTON_STEP_MS * dot(offsetKm, movedKm)) / dot(movedKm, movedKm));
  }
}

function searchSpan(
  orbit: Orbit,
  observer: Observer,
  body: TransitBody,
  span: Span,
  withinKm: number,
): Transit[] {
  const { fromMs, toMs } = span;
  const firstLocalKm = locateBodyKm(body, observer, fromMs);
  if (elevationDegOf(firstLocalKm) < MIN_ELEVATION_DEG - MAX_CLIMB_DEG) return [];
  const site = createSite(observer);
  const firstKm = toTemeKm(site, firstLocalKm, fromMs);
  const lastKm = toTemeKm(site, locateBodyKm(body, observer, toMs), toMs);

  function bodyTemeKm(timeMs: number): Vector {
    const share = (timeMs - fromMs) / (toMs - fromMs);
    return combine(firstKm, 1 - share, lastKm, share);
  }

  function bodyLocalKm(timeMs: number): Vector {
    return add(toLocalDirection(site, bodyTemeKm(timeMs), timeMs), site.earthCentreKm);
  }

  function shadowAt(timeMs: number): Observer | null {
    const state = stateAt(orbit, timeMs);
    return state && locateShadow(bodyTemeKm(timeMs), state.positionKm, observer.heightM, timeMs);
  }

  /** Positive while the shadow moves away. It is taken on flat ground, which it never misses. */
  function measureRecession(timeMs: number): number {
    const local = localStateAt(orbit, site, timeMs);
    if (!local) return 0;
    const light = bodyLocalKm(timeMs);
    return dot(projectOnGround(local.positionKm, light), projectOnGround(local.velocityKmS, light));
  }

  return findPositiveSpans(measureRecession, span, MINUTE_MS)
    .map((receding) => receding.fromMs)
    .filter((timeMs) => timeMs > fromMs)
    .flatMap((timeMs) => findNearestPoint(shadowAt, observer, timeMs) ?? [])
    .filter(({ distanceKm }) => distanceKm <= withinKm)
    .filter(({ atMs }) => elevationDegOf(bodyLocalKm(atMs)) >= MIN_ELEVATION_DEG)
    .map((nearest) => ({ body, ...nearest }));
}

/**
 * Each time that the object crosses the Sun or Moon, at least 10° up, on a centre line that comes
 * within `withinKm`, in order. Only passes are searched, which covers any distance up to 500 km.
 */
export function findTransits(
  orbit: Orbit,
  observer: Observer,
  fromMs: number,
  toMs: number,
  withinKm: number,
): Transit[] {
  const transits: Transit[] = [];
  // With a margin, since a transit at an end may be bracketed from just outside it.
  const searched = { fromMs: fromMs - MINUTE_MS, toMs: toMs + MINUTE_MS };
  for (const pass of findPasses(orbit, observer, searched.fromMs, searched.toMs)) {
    for (const span of splitSpan(spanWithin(pass, searched), MAX_SPAN_MS)) {
      for (const body of TRANSIT_BODIES)
        transits.push(...searchSpan(orbit, observer, body, span, withinKm));
    }
  }
  return transits
    .filter(({ atMs }) => atMs >= fromMs && atMs < toMs)
    .sort((a, b) => a.atMs - b.atMs);
}
