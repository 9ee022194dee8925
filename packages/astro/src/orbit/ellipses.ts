// Each object's mean elements, as an ellipse that turns and shrinks: SGP4's largest terms (Spacetrack
// Report 3), in a form that a vertex shader can evaluate for any time. It places dots, never figures.
import { TWO_PI } from "../geometry/angles";
import { EARTH_RADIUS_KM, J2 } from "../geometry/earth";
import type { Vector } from "../geometry/vectors";
import { DAY_MS, SECOND_MS } from "../time";

/** −J3 / 2 J2. The Earth's pear shape moves the centre of every orbit south by this much. */
const J3_OFFSET = 0.001172535;
/** Enough for an eccentricity of 0.99. */
const MAX_KEPLER_STEPS = 8;
const KEPLER_TOLERANCE_RAD = 1e-5;

/** Ellipses hold this far to either side of their origin. */
export const ELLIPSE_REACH_MS = 4 * DAY_MS;
/** The end of a life that outlasts the reach. A shader need not understand Infinity. */
export const FOREVER_S = 2 ** 100;
/** The most that the Earth's bulge takes an altitude below a plain ellipse's, and above it. */
const MAX_DIP_KM = 11;
const MAX_RISE_KM = 29;

export const ELLIPSE_FLOATS = 12;

/** A row's floats as interleaved attributes, in Earth radii, radians and seconds from `originMs`. */
export const ELLIPSE_ATTRIBUTES = [
  // The semi-major axis, eccentricity, inclination and SGP4's drag term C1.
  { name: "ellipseShape", size: 4, offset: 0 },
  // The mean anomaly, argument of perigee and node.
  { name: "ellipseAngles", size: 3, offset: 4 },
  { name: "ellipseRates", size: 3, offset: 7 },
  // The object has a position between these two times.
  { name: "ellipseLife", size: 2, offset: 10 },
] as const;

export interface Ellipses {
  /** `ELLIPSE_FLOATS` for each row. An object with no orbit has zeros. */
  values: Float32Array;
  /** Times count from here, as 32 bits cannot hold a date. */
  originMs: number;
  /** The rows that stray from SGP4, through strong drag or the pull of the Moon and Sun. */
  perturbedRows: number[];
  /** When `refitEllipses` last brought those back to it. */
  fittedAtMs: number;
}

/** `readEllipse` for a vertex shader. */
export const ELLIPSE_GLSL = `
  attribute vec4 ellipseShape;
  attribute vec3 ellipseAngles, ellipseRates;
  attribute vec2 ellipseLife;

  // A GPU's sines are accurate only from -π to π.
  vec2 cosSin(float rad) {
    float wrapped = rad - ${TWO_PI} * floor(rad / ${TWO_PI} + 0.5);
    return vec2(cos(wrapped), sin(wrapped));
  }

  bool readEllipse(float timeS, out vec3 temeKm) {
    temeKm = vec3(0.0);
    if (timeS <= ellipseLife.x || timeS >= ellipseLife.y) return false;

    float drag = ellipseShape.w * timeS;
    float semiMajor = ellipseShape.x * (1.0 - drag) * (1.0 - drag);
    float eccentricity = ellipseShape.y;
    float semiLatus = semiMajor * (1.0 - eccentricity * eccentricity);
    vec3 angles = ellipseAngles + ellipseRates * timeS * vec3(1.0 + 1.5 * drag, 1.0, 1.0);
    vec2 tilt = cosSin(ellipseShape.z);
    vec2 e = eccentricity * cosSin(angles.y) + vec2(0.0, ${J3_OFFSET} * tilt.y / semiLatus);

    float mean = mod(angles.x + angles.y, ${TWO_PI});
    float lead = 0.85 * eccentricity * sign(cosSin(angles.x).y);
    vec2 phase = cosSin(mean + lead);
    for (int i = 0; i < ${MAX_KEPLER_STEPS}; i++) {
      lead += (e.x * phase.y - e.y * phase.x - lead) / (1.0 - dot(e, phase));
      phase = cosSin(mean + lead);
    }
    float share = 1.0 - dot(e, phase);
    vec2 u = (phase - e + vec2(e.y, -e.x) * lead / (1.0 + sqrt(1.0 - dot(e, e)))) / share;

    float bulge = ${J2 / 4} / (semiLatus * semiLatus);
    float radius = semiMajor * share * (1.0 - bulge * sqrt(1.0 - dot(e, e)) * (9.0 * tilt.x * tilt.x - 3.0))
      + bulge * semiLatus * tilt.y * tilt.y * (u.x * u.x - u.y * u.y);
    float across = -3.0 * bulge * tilt.x * tilt.y * u.y;
    vec2 node = cosSin(angles.z);
    float y = u.y * tilt.x - across * tilt.y;
    temeKm = radius * ${EARTH_RADIUS_KM}
      * vec3(u.x * node.x - y * node.y, u.x * node.y + y * node.x, u.y * tilt.y + across * tilt.x);
    return true;
  }
`;

/** A time as `readEllipse` takes it. */
export function ellipseTimeS({ originMs }: Ellipses, timeMs: number): number {
  return (timeMs - originMs) / SECOND_MS;
}

export function coversTime({ originMs }: Ellipses, timeMs: number): boolean {
  return Math.abs(timeMs - originMs) <= ELLIPSE_REACH_MS;
}

/** Whether an object has a position at every time that is covered. */
export function hasLastingEllipse({ values }: Ellipses, row: number): boolean {
  const at = row * ELLIPSE_FLOATS;
  return values[at + 10] === -FOREVER_S && values[at + 11] === FOREVER_S;
}

/** Bounds on an object's altitude, over all the time that is covered. */
export function findAltitudeRangeKm(
  { values }: Ellipses,
  row: number,
): { minKm: number; maxKm: number } {
  const at = row * ELLIPSE_FLOATS;
  const semiMajorKm = values[at]! * EARTH_RADIUS_KM;
  const semiLatus = values[at]! * (1 - values[at + 1]! ** 2);
  const eccentricity = values[at + 1]! + J3_OFFSET / semiLatus;
  const drag = (Math.abs(values[at + 3]!) * ELLIPSE_REACH_MS) / SECOND_MS;
  return {
    minKm:
      semiMajorKm * (1 - drag) * (1 - drag) * (1 - eccentricity) - EARTH_RADIUS_KM - MAX_DIP_KM,
    maxKm:
      semiMajorKm * (1 + drag) * (1 + drag) * (1 + eccentricity) - EARTH_RADIUS_KM + MAX_RISE_KM,
  };
}

/** False for an object with no orbit, or one that has probably come down. */
export function hasEllipse({ values }: Ellipses, row: number, timeS: number): boolean {
  const at = row * ELLIPSE_FLOATS;
  return timeS > values[at + 10]! && timeS < values[at + 11]!;
}

/** Puts the position into `temeKm`. False if the object has none at that time. */
export function readEllipse(
  ellipses: Ellipses,
  row: number,
  timeS: number,
  temeKm: Vector,
): boolean {
  if (!hasEllipse(ellipses, row, timeS)) return false;
  const { values } = ellipses;
  const { sin, cos } = Math;
  const at = row * ELLIPSE_FLOATS;

  const drag = values[at + 3]! * timeS;
  const semiMajor = values[at]! * (1 - drag) * (1 - drag);
  const eccentricity = values[at + 1]!;
  const semiLatus = semiMajor * (1 - eccentricity * eccentricity);
  const anomalyRad = values[at + 4]! + values[at + 7]! * timeS * (1 + 1.5 * drag);
  const perigeeRad = values[at + 5]! + values[at + 8]! * timeS;
  const nodeRad = values[at + 6]! + values[at + 9]! * timeS;
  const cosTilt = cos(values[at + 2]!);
  const sinTilt = sin(values[at + 2]!);
  // In the orbit's plane, x points to the ascending node.
  const ex = eccentricity * cos(perigeeRad);
  const ey = eccentricity * sin(perigeeRad) + (J3_OFFSET * sinTilt) / semiLatus;

  // Kepler's equation by Newton's method, for the eccentric anomaly's lead over the mean one.
  let leadRad = (sin(anomalyRad) < 0 ? -0.85 : 0.85) * eccentricity;
  let cosPhase = 0;
  let sinPhase = 0;
  let share = 1;
  for (let step = 0; step <= MAX_KEPLER_STEPS; step++) {
    cosPhase = cos(anomalyRad + perigeeRad + leadRad);
    sinPhase = sin(anomalyRad + perigeeRad + leadRad);
    share = 1 - ex * cosPhase - ey * sinPhase;
    const errorRad = (ex * sinPhase - ey * cosPhase - leadRad) / share;
    if (errorRad < KEPLER_TOLERANCE_RAD && errorRad > -KEPLER_TOLERANCE_RAD) break;
    leadRad += errorRad;
  }
  const axisRatio = Math.sqrt(1 - ex * ex - ey * ey);
  const ux = (cosPhase - ex + (ey * leadRad) / (1 + axisRatio)) / share;
  const uy = (sinPhase - ey - (ex * leadRad) / (1 + axisRatio)) / share;

  // Within each turn, the bulge moves an object a few kilometres up and down, and out of its plane.
  const bulge = J2 / 4 / (semiLatus * semiLatus);
  const radiusKm =
    EARTH_RADIUS_KM *
    (semiMajor * share * (1 - bulge * axisRatio * (9 * cosTilt * cosTilt - 3)) +
      bulge * semiLatus * sinTilt * sinTilt * (ux * ux - uy * uy));
  const across = -3 * bulge * cosTilt * sinTilt * uy;
  const cosNode = cos(nodeRad);
  const sinNode = sin(nodeRad);
  const y = uy * cosTilt - across * sinTilt;
  temeKm[0] = radiusKm * (ux * cosNode - y * sinNode);
  temeKm[1] = radiusKm * (ux * sinNode + y * cosNode);
  temeKm[2] = radiusKm * (uy * sinTilt + across * cosTilt);
  return true;
}
