import { RAD_PER_DEG } from "../geometry/angles";
import { angleBetweenDeg, elevationDegOf, type Vector } from "../geometry/vectors";

/** Standard deviations. A hand errs in every direction, and a compass only from side to side. */
const HAND_ERROR_DEG = 3;
const COMPASS_ERROR_DEG = 5;
const MAX_DEVIATIONS = 2.5;
/** Some aims are all but exact: the compass is aligned, or the crosshair is put on a dot. */
const EXACT_AIM_SHARE = 0.3;
const EXACT_AIM_ERROR_DEG = 0.5;
/** A light one magnitude brighter is about twice as likely to have caught the eye. */
const LOG_ODDS_PER_MAGNITUDE = 0.7;
/** Nobody overlooks a light this bright, so the Moon does not outrank the planet beside it. */
const UNMISSABLE_MAGNITUDE = -2;
const MAX_ANSWERS = 3;

export const MAX_MATCH_DEG = MAX_DEVIATIONS * Math.hypot(HAND_ERROR_DEG, COMPASS_ERROR_DEG);

export interface Light {
  direction: Vector;
  magnitude: number;
}

/** Of a normal distribution in two dimensions, per square degree. */
function normalDensity(deviations: number, acrossDeg: number, alongDeg: number): number {
  return Math.exp(-(deviations ** 2) / 2) / (2 * Math.PI * acrossDeg * alongDeg);
}

/** How likely this aim is from someone who means the light. Zero if it is too far off. */
function aimLikelihood(aim: Vector, { direction }: Light): number {
  const errorDeg = angleBetweenDeg(aim, direction);
  const elevationDeg = elevationDegOf(direction);
  const upDeg = elevationDeg - elevationDegOf(aim);
  const sidewaysDeg = Math.sqrt(Math.max(0, errorDeg ** 2 - upDeg ** 2));
  const compassDeg = COMPASS_ERROR_DEG * Math.cos(elevationDeg * RAD_PER_DEG);
  const sidewaysErrorDeg = Math.hypot(HAND_ERROR_DEG, compassDeg);
  const deviations = Math.hypot(upDeg / HAND_ERROR_DEG, sidewaysDeg / sidewaysErrorDeg);
  if (deviations > MAX_DEVIATIONS) return 0;

  const ordinary = normalDensity(deviations, HAND_ERROR_DEG, sidewaysErrorDeg);
  const exact = normalDensity(
    errorDeg / EXACT_AIM_ERROR_DEG,
    EXACT_AIM_ERROR_DEG,
    EXACT_AIM_ERROR_DEG,
  );
  return (1 - EXACT_AIM_SHARE) * ordinary + EXACT_AIM_SHARE * exact;
}

function priorOdds({ magnitude }: Light): number {
  return Math.exp(-LOG_ODDS_PER_MAGNITUDE * Math.max(magnitude, UNMISSABLE_MAGNITUDE));
}

/** The lights that someone aiming this way most likely means, best first. It may find none. */
export function rankLights<Candidate extends Light>(lights: Candidate[], aim: Vector): Candidate[] {
  return lights
    .map((light) => ({ light, odds: aimLikelihood(aim, light) * priorOdds(light) }))
    .filter(({ odds }) => odds > 0)
    .sort((a, b) => b.odds - a.odds)
    .slice(0, MAX_ANSWERS)
    .map(({ light }) => light);
}
