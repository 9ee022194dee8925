// Estimates in magnitudes, where less is brighter. They rank lights; a satellite's may be two off,
// because its shape and the way it faces are unknown.
import { dot, type Vector } from "../geometry/vectors";

export const NAKED_EYE_MAGNITUDE = 6.5;
export const STANDARD_RANGE_KM = 1000;
/** A matt sphere that reflects a third of the light and has a cross-section of a square metre. */
const SQUARE_METRE_MAGNITUDE = 7.4;
const MAGNITUDES_PER_AIR_MASS = 0.2;
/** An anti-collision light of 400 candelas. */
const AIRCRAFT_MAGNITUDE_AT_1_KM = -5.7;
const DAYLIGHT_LIMIT_MAGNITUDE = -3.8;
const LIMIT_PER_SUN_DEG = 0.9;
/** A satellite is often this much brighter than its estimate. */
const ESTIMATE_MARGIN_MAGNITUDE = 1;

/** A standard magnitude is how bright something is when half lit and 1,000 km away. */
export function standardMagnitudeOf(crossSectionM2: number): number {
  return SQUARE_METRE_MAGNITUDE - 2.5 * Math.log10(crossSectionM2);
}

/** What the air takes away beyond what it does overhead, by Rozenberg's air mass. */
export function extinctionMagnitude(direction: Vector): number {
  const sinElevation = Math.max(0, direction[2]);
  const airMass = 1 / (sinElevation + 0.025 * Math.exp(-11 * sinElevation));
  return MAGNITUDES_PER_AIR_MASS * (airMass - 1);
}

/** For a sunlit object, taken as a matt sphere. Both vectors are unit vectors in the local frame. */
export function estimateSatelliteMagnitude(
  standardMagnitude: number,
  { direction, rangeKm }: { direction: Vector; rangeKm: number },
  sunDirection: Vector,
): number {
  const elongationRad = Math.acos(Math.max(-1, Math.min(dot(direction, sunDirection), 1)));
  const phaseFactor = Math.sin(elongationRad) - elongationRad * Math.cos(elongationRad);
  const fluxRatio = phaseFactor * (STANDARD_RANGE_KM / rangeKm) ** 2;
  return standardMagnitude - 2.5 * Math.log10(fluxRatio) + extinctionMagnitude(direction);
}

/** `estimateSatelliteMagnitude` for a vertex shader. */
export const MAGNITUDE_GLSL = `
  float estimateMagnitude(float standardMagnitude, vec3 localKm, vec3 sunDirection) {
    vec3 direction = normalize(localKm);
    float elongation = acos(clamp(dot(direction, sunDirection), -1.0, 1.0));
    float phaseFactor = max(sin(elongation) - elongation * cos(elongation), 0.0001);
    float nearness = ${STANDARD_RANGE_KM}.0 / length(localKm);
    float sinElevation = max(0.0, direction.z);
    float airMass = 1.0 / (sinElevation + 0.025 * exp(-11.0 * sinElevation));
    return standardMagnitude - 2.5 * log(phaseFactor * nearness * nearness) / log(10.0)
      + ${MAGNITUDES_PER_AIR_MASS} * (airMass - 1.0);
  }
`;

export function estimateAircraftMagnitude(rangeKm: number): number {
  return AIRCRAFT_MAGNITUDE_AT_1_KM + 5 * Math.log10(rangeKm);
}

/** The faintest star or planet that shows: only Venus by day, the first stars by the end of dusk. */
export function limitingMagnitude(sunElevationDeg: number): number {
  const gained = Math.max(0, -sunElevationDeg) * LIMIT_PER_SUN_DEG;
  return Math.min(DAYLIGHT_LIMIT_MAGNITUDE + gained, NAKED_EYE_MAGNITUDE);
}

/** The faintest estimate with which a sunlit satellite may yet show against the sky. */
export function satelliteLimitingMagnitude(sunElevationDeg: number): number {
  return Math.min(
    limitingMagnitude(sunElevationDeg) + ESTIMATE_MARGIN_MAGNITUDE,
    NAKED_EYE_MAGNITUDE,
  );
}
