import { RAD_PER_DEG } from "./angles";
import { angleBetweenDeg, elevationDegOf, type Vector } from "./vectors";

/** Standard deviations. A hand errs in every direction, and a compass only from side to side. */
const HAND_ERROR_DEG = 3;
const COMPASS_ERROR_DEG = 5;
const MAX_DEVIATIONS = 2.5;
/** A light one magnitude brighter is about twice as likely to have caught the eye. */
const LOG_ODDS_PER_MAGNITUDE = 0.7;
/** Nobody overlooks a light this bright, so the Moon does not outrank the planet beside it. */
const UNMISSABLE_MAGNITUDE = -2;
const MAX_ANSWERS = 3;

export const FURTHEST_MATCH_DEG = MAX_DEVIATIONS * Math.hypot(HAND_ERROR_DEG, COMPASS_ERROR_DEG);

export interface Light {
  direction: Vector;
  magnitude: number;
}

function countDeviations(aim: Vector, direction: Vector): number {
  const elevationDeg = elevationDegOf(direction);
  const upDeg = elevationDeg - elevationDegOf(aim);
  const sidewaysDeg = Math.sqrt(Math.max(0, angleBetweenDeg(aim, direction) ** 2 - upDeg ** 2));
  const compassDeg = COMPASS_ERROR_DEG * Math.cos(elevationDeg * RAD_PER_DEG);
  return Math.hypot(upDeg / HAND_ERROR_DEG, sidewaysDeg / Math.hypot(HAND_ERROR_DEG, compassDeg));
}

/** The lights that someone aiming this way most likely means, best first. It may find none. */
export function rankLights<Candidate extends Light>(lights: Candidate[], aim: Vector): Candidate[] {
  return lights
    .flatMap((light) => {
      const deviations = countDeviations(aim, light.direction);
      const faintness = Math.max(light.magnitude, UNMISSABLE_MAGNITUDE);
      const doubt = deviations ** 2 / 2 + LOG_ODDS_PER_MAGNITUDE * faintness;
      return deviations <= MAX_DEVIATIONS ? [{ light, doubt }] : [];
    })
    .sort((a, b) => a.doubt - b.doubt)
    .slice(0, MAX_ANSWERS)
    .map(({ light }) => light);
}
