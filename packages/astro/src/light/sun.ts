import { RAD_PER_DEG } from "../geometry/angles";
import { EARTH_RADIUS_KM } from "../geometry/earth";
import {
  createSite,
  J2000_MS,
  type Observer,
  type Site,
  toLocalDirection,
} from "../geometry/frames";
import { dot, elevationDegOf, type Vector } from "../geometry/vectors";
import { DAY_MS } from "../time";

/**
 * A unit vector in TEME, by the Astronomical Almanac's short formula, which is good to 0.01°.
 * satellite.js's `sunPos` reads one constant in the wrong unit and is up to a degree off.
 */
export function sunDirectionTeme(timeMs: number): Vector {
  const days = (timeMs - J2000_MS) / DAY_MS;
  const anomalyRad = (357.528 + 0.9856003 * days) * RAD_PER_DEG;
  const centreDeg = 1.915 * Math.sin(anomalyRad) + 0.02 * Math.sin(2 * anomalyRad);
  const longitudeRad = (280.46 + 0.9856474 * days + centreDeg) * RAD_PER_DEG;
  const obliquityRad = (23.439 - 0.0000004 * days) * RAD_PER_DEG;
  const sinLongitude = Math.sin(longitudeRad);
  return [
    Math.cos(longitudeRad),
    sinLongitude * Math.cos(obliquityRad),
    sinLongitude * Math.sin(obliquityRad),
  ];
}

export function localSunDirection(site: Site, timeMs: number): Vector {
  return toLocalDirection(site, sunDirectionTeme(timeMs), timeMs);
}

export function sunElevationDeg(observer: Observer, timeMs: number): number {
  return elevationDegOf(localSunDirection(createSite(observer), timeMs));
}

/** How far the line from an object to the Sun's centre clears the Earth. Negative in shadow. */
export function shadowClearanceKm(temeKm: Vector, timeMs: number): number {
  const behindKm = Math.min(0, dot(temeKm, sunDirectionTeme(timeMs)));
  return Math.sqrt(Math.max(0, dot(temeKm, temeKm) - behindKm * behindKm)) - EARTH_RADIUS_KM;
}

export function isSunlit(temeKm: Vector, timeMs: number): boolean {
  return shadowClearanceKm(temeKm, timeMs) > 0;
}
