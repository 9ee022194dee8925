// The mean elements as a Kepler ellipse whose node and perigee precess at the secular rates of J2
// (Vallado, Fundamentals of Astrodynamics and Applications). It costs a twentieth of setting up
// SGP4, and is enough to show that most objects are below the horizon.
import { RAD_PER_DEG, TWO_PI, wrapTwoPi } from "../geometry/angles";
import { EARTH_RADIUS_KM, J2 } from "../geometry/earth";
import { semiMajorAxisKm, type OrbitElements } from "./orbit";

/** Below this the Moon's pull is too strong to leave out, and the observer overtakes the object. */
const MIN_MEAN_MOTION = 0.95;
/** Below this SGP4 changes its model of the air. */
const MIN_PERIGEE_KM = 160;
const KEPLER_TOLERANCE_RAD = 1e-5;

export interface MeanOrbit {
  elements: OrbitElements;
  semiMajorKm: number;
  sinInclination: number;
  cosInclination: number;
  motionRadDay: number;
  nodeRadDay: number;
  perigeeRadDay: number;
  /** A bound on the along-track error from drag, which grows with the square of the time. */
  dragRadDay2: number;
}

/** Null for the few orbits whose error under this model has no useful bound. */
export function createMeanOrbit(elements: OrbitElements): MeanOrbit | null {
  const { meanMotion, eccentricity } = elements;
  const semiMajorKm = semiMajorAxisKm(meanMotion);
  const perigeeKm = semiMajorKm * (1 - eccentricity) - EARTH_RADIUS_KM;
  if (meanMotion < MIN_MEAN_MOTION || perigeeKm < MIN_PERIGEE_KM) return null;

  const inclinationRad = elements.inclination * RAD_PER_DEG;
  const cosInclination = Math.cos(inclinationRad);
  const motionRadDay = meanMotion * TWO_PI;
  const semiMajorRadii = semiMajorKm / EARTH_RADIUS_KM;
  const semiLatusRadii = semiMajorRadii * (1 - eccentricity * eccentricity);
  const j2RadDay = (0.75 * J2 * motionRadDay) / (semiLatusRadii * semiLatusRadii);
  // SGP4's air density and its drag term C1 (Spacetrack Report 3), as if always at perigee.
  const density = (42 / (perigeeKm - 78)) ** 4;
  const c1PerDay = Math.abs(elements.bstar) * density * semiMajorRadii * motionRadDay;
  return {
    elements,
    semiMajorKm,
    sinInclination: Math.sin(inclinationRad),
    cosInclination,
    motionRadDay,
    nodeRadDay: -2 * j2RadDay * cosInclination,
    perigeeRadDay: j2RadDay * (5 * cosInclination * cosInclination - 1),
    // Twice SGP4's leading term, to cover the later ones.
    dragRadDay2: 3 * c1PerDay * motionRadDay,
  };
}

/** Solves Kepler's equation by Newton's method, which always converges from apogee. */
export function eccentricAnomalyRad({ elements, motionRadDay }: MeanOrbit, days: number): number {
  const { eccentricity } = elements;
  const meanRad = wrapTwoPi(elements.meanAnomaly * RAD_PER_DEG + motionRadDay * days);
  let anomalyRad = Math.PI;
  let errorRad = anomalyRad - meanRad;
  while (Math.abs(errorRad) > KEPLER_TOLERANCE_RAD) {
    anomalyRad -= errorRad / (1 - eccentricity * Math.cos(anomalyRad));
    errorRad = anomalyRad - eccentricity * Math.sin(anomalyRad) - meanRad;
  }
  return anomalyRad;
}
