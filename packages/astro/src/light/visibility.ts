// An object is visible when it is sunlit and under 2,000 km high, with the Sun at −6° or lower.
import { altitudeKmOf, EARTH_RADIUS_KM } from "../geometry/earth";
import type { Observer } from "../geometry/frames";
import type { Vector } from "../geometry/vectors";
import { orbitShape, stateAt, type Orbit } from "../orbit/orbit";
import { findPositiveSpans, type Span } from "../passes/spans";
import { MINUTE_MS } from "../time";
import { isSunlit, shadowClearanceKm, sunElevationDeg } from "./sun";

export const MAX_ALTITUDE_KM = 2000;
export const MAX_SUN_ELEVATION_DEG = -6;
/** An object strays less than this above the apogee of its mean elements. */
const APOGEE_MARGIN_KM = 100;
/** A shadow or a night that is over within a step only grazes its limit: by 12 km, or 0.02°. */
const ORBIT_STEP_MS = 5 * MINUTE_MS;
const SUN_STEP_MS = 15 * MINUTE_MS;

function darknessDeg(observer: Observer, timeMs: number): number {
  return MAX_SUN_ELEVATION_DEG - sunElevationDeg(observer, timeMs);
}

function altitudeMarginKm(temeKm: Vector): number {
  return MAX_ALTITUDE_KM - altitudeKmOf(temeKm);
}

export function isDark(observer: Observer, timeMs: number): boolean {
  return darknessDeg(observer, timeMs) >= 0;
}

/** Whether the object is above the horizon is a separate question. */
export function isVisible(temeKm: Vector, observer: Observer, timeMs: number): boolean {
  return altitudeMarginKm(temeKm) > 0 && isSunlit(temeKm, timeMs) && isDark(observer, timeMs);
}

export function isVisibleAt(orbit: Orbit, observer: Observer, timeMs: number): boolean {
  const state = stateAt(orbit, timeMs);
  return state !== null && isVisible(state.positionKm, observer, timeMs);
}

function findOrbitSpans(
  orbit: Orbit,
  marginKm: (temeKm: Vector, timeMs: number) => number,
  span: Span,
): Span[] {
  function measure(timeMs: number): number {
    const state = stateAt(orbit, timeMs);
    return state ? marginKm(state.positionKm, timeMs) : -EARTH_RADIUS_KM;
  }
  return findPositiveSpans(measure, span, ORBIT_STEP_MS);
}

export function findDarkSpans(observer: Observer, span: Span): Span[] {
  return findPositiveSpans((timeMs) => darknessDeg(observer, timeMs), span, SUN_STEP_MS);
}

export function findSunlitSpans(orbit: Orbit, span: Span): Span[] {
  return findOrbitSpans(orbit, shadowClearanceKm, span);
}

/** Spares a search of passes that can last weeks. The margin is wide, as the Moon moves such a perigee. */
export function staysTooHigh({ elements }: Pick<Orbit, "elements">): boolean {
  return orbitShape(elements).perigeeKm > 5 * MAX_ALTITUDE_KM;
}

/** The parts of a span in which `isVisible` holds. */
export function findVisibleSpans(orbit: Orbit, observer: Observer, span: Span): Span[] {
  if (staysTooHigh(orbit)) return [];
  const spans = findDarkSpans(observer, span).flatMap((dark) => findSunlitSpans(orbit, dark));
  const staysLow = orbitShape(orbit.elements).apogeeKm + APOGEE_MARGIN_KM < MAX_ALTITUDE_KM;
  return staysLow
    ? spans
    : spans.flatMap((sunlit) => findOrbitSpans(orbit, altitudeMarginKm, sunlit));
}
