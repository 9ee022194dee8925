import { sgp4 } from "satellite.js";

import { DEG_PER_RAD, RAD_PER_DEG, TWO_PI } from "../geometry/angles";
import { EARTH_GM_KM3_S2, EARTH_RADIUS_KM, J2 } from "../geometry/earth";
import type { State } from "../geometry/frames";
import { cross, dot, length, normalise, type Vector } from "../geometry/vectors";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../time";
import { createOrbitUntilDecay } from "./decay";
import {
  ELLIPSE_FLOATS,
  ELLIPSE_REACH_MS,
  type Ellipses,
  ellipseTimeS,
  FOREVER_S,
  hasEllipse,
} from "./ellipses";
import { createOrbit, type Orbit, type OrbitElements, stateAt } from "./orbit";

const REACH_S = ELLIPSE_REACH_MS / SECOND_MS;
const ROWS_PER_STEP = 1024;
const RAD_S_PER_REV_DAY = (TWO_PI * SECOND_MS) / DAY_MS;
const GM_RADII3_S2 = EARTH_GM_KM3_S2 / EARTH_RADIUS_KM ** 3;
/** SGP4 adds the Moon and Sun to a slower orbit. */
const MIN_NEAR_EARTH_REV_DAY = 6.4;
const DENSE_AIR_KM = 100;
/** Shares of an object's height above the dense air, which drag may take before an ellipse ends. */
const MAX_UNPERTURBED_LOSS = 0.01;
const MAX_SAFE_LOSS = 0.12;

/** By row. NaN for an object with no orbit. */
export type ElementColumns = Record<keyof OrbitElements, ArrayLike<number>>;

function readElements(columns: ElementColumns, row: number): OrbitElements {
  return {
    epochMs: columns.epochMs[row]!,
    meanMotion: columns.meanMotion[row]!,
    eccentricity: columns.eccentricity[row]!,
    inclination: columns.inclination[row]!,
    raan: columns.raan[row]!,
    argPerigee: columns.argPerigee[row]!,
    meanAnomaly: columns.meanAnomaly[row]!,
    bstar: columns.bstar[row]!,
  };
}

function toColumns(elements: OrbitElements): ElementColumns {
  return Object.fromEntries(
    Object.entries(elements).map(([field, value]) => [field, [value]]),
  ) as Record<keyof OrbitElements, number[]>;
}

/**
 * Gives a function that writes the elements at an index to a row, all but their life, and returns the
 * share of the height that drag may take. It holds up the first frame, so it allocates nothing.
 */
function createWriter(
  { values, originMs }: Ellipses,
  columns: ElementColumns,
): (row: number, index: number) => number {
  const { epochMs, meanMotion, inclination, raan, argPerigee, meanAnomaly, bstar } = columns;
  const { abs, cbrt, cos, sqrt } = Math;

  return (row, index) => {
    const eccentricity = columns.eccentricity[index]!;
    const motionRadS = meanMotion[index]! * RAD_S_PER_REV_DAY;
    const tiltRad = inclination[index]! * RAD_PER_DEG;
    const cosTilt = cos(tiltRad);
    const tiltFactor = 3 * cosTilt * cosTilt - 1;
    const axisRatioSquared = 1 - eccentricity * eccentricity;
    const keplerSemiMajor = cbrt(GM_RADII3_S2 / (motionRadS * motionRadS));
    const semiLatus = keplerSemiMajor * axisRatioSquared;
    const bulge = (0.75 * J2) / (semiLatus * semiLatus);
    const semiMajor = keplerSemiMajor * (1 + (bulge * sqrt(axisRatioSquared) * tiltFactor) / 1.5);

    // SGP4's air thins as the fourth power of the height above a floor, which a low perigee lowers.
    const semiMajorKm = semiMajor * EARTH_RADIUS_KM;
    const perigeeKm = semiMajorKm * (1 - eccentricity) - EARTH_RADIUS_KM;
    const floorKm = perigeeKm > 156 ? 78 : Math.max(perigeeKm - 78, 20);
    const heightKm = semiMajorKm - EARTH_RADIUS_KM - floorKm;
    const eta = (semiMajorKm * eccentricity) / heightKm;
    const eta2 = eta * eta;
    const thinning = (120 - floorKm) / (heightKm * (1 - eta2));
    const density = thinning * thinning * thinning * thinning * sqrt(1 - eta2);
    const shapeTerm = semiMajor * (1 + 1.5 * eta2 + eccentricity * eta * (4 + eta2));
    const bulgeTerm =
      (J2 * EARTH_RADIUS_KM * tiltFactor * (3 + 1.125 * eta2 * (8 + eta2))) /
      (heightKm * (1 - eta2));
    const dragPerS = bstar[index]! * density * (shapeTerm + bulgeTerm) * motionRadS;

    // The angles are carried to the origin in 64 bits, so that the shader's 32 need cover only days.
    const ageS = (originMs - epochMs[index]!) / SECOND_MS;
    const drag = dragPerS * ageS;
    const speedUp = 1 + 3 * drag;
    const shrinkage = 1 + drag / speedUp;
    const perigeeRadS = bulge * motionRadS * (5 * cosTilt * cosTilt - 1);
    const nodeRadS = -2 * bulge * motionRadS * cosTilt;
    const at = row * ELLIPSE_FLOATS;
    values[at] = semiMajor / (shrinkage * shrinkage);
    values[at + 1] = eccentricity;
    values[at + 2] = tiltRad;
    values[at + 3] = dragPerS / speedUp;
    values[at + 4] =
      (meanAnomaly[index]! * RAD_PER_DEG + motionRadS * ageS * (1 + 1.5 * drag)) % TWO_PI;
    values[at + 5] = argPerigee[index]! * RAD_PER_DEG + perigeeRadS * ageS;
    values[at + 6] = raan[index]! * RAD_PER_DEG + nodeRadS * ageS;
    values[at + 7] = motionRadS * speedUp;
    values[at + 8] = perigeeRadS;
    values[at + 9] = nodeRadS;

    const lossKm = 2 * semiMajorKm * abs(dragPerS * (ageS < 0 ? ageS - REACH_S : ageS + REACH_S));
    return perigeeKm > DENSE_AIR_KM ? lossKm / (perigeeKm - DENSE_AIR_KM) : Infinity;
  };
}

/** By bisection, the furthest time toward `limitMs` at which an object still has a position. */
function findLifeEndMs(orbit: Orbit, aliveMs: number, limitMs: number): number {
  if (stateAt(orbit, limitMs)) return Math.sign(limitMs - aliveMs) * FOREVER_S * SECOND_MS;
  let insideMs = aliveMs;
  let outsideMs = limitMs;
  while (Math.abs(outsideMs - insideMs) > MINUTE_MS) {
    const middleMs = (insideMs + outsideMs) / 2;
    if (stateAt(orbit, middleMs)) insideMs = middleMs;
    else outsideMs = middleMs;
  }
  return outsideMs;
}

/** Asks SGP4, so that a dot goes when the object's sheet says that it has no position. */
function writeLife(ellipses: Ellipses, row: number, elements: OrbitElements): void {
  const { values, originMs } = ellipses;
  const orbit = createOrbitUntilDecay(elements);
  const fromMs = originMs - ELLIPSE_REACH_MS;
  const toMs = originMs + ELLIPSE_REACH_MS;
  const nearEpochMs = Math.max(fromMs + 1, Math.min(elements.epochMs, toMs - 1));
  const aliveMs = [originMs, nearEpochMs].find((timeMs) => stateAt(orbit, timeMs));
  if (aliveMs === undefined) return;
  values[row * ELLIPSE_FLOATS + 10] = ellipseTimeS(ellipses, findLifeEndMs(orbit, aliveMs, fromMs));
  values[row * ELLIPSE_FLOATS + 11] = ellipseTimeS(ellipses, findLifeEndMs(orbit, aliveMs, toMs));
}

function packRows(ellipses: Ellipses, columns: ElementColumns, fromRow: number): void {
  const { values } = ellipses;
  const write = createWriter(ellipses, columns);
  const toRow = Math.min(fromRow + ROWS_PER_STEP, columns.epochMs.length);
  for (let row = fromRow; row < toRow; row++) {
    const meanMotion = columns.meanMotion[row]!;
    if (!(meanMotion > 0)) continue;
    const loss = write(row, row);
    if (loss > MAX_UNPERTURBED_LOSS || meanMotion < MIN_NEAR_EARTH_REV_DAY) {
      ellipses.perturbedRows.push(row);
    }
    if (loss < MAX_SAFE_LOSS) {
      values[row * ELLIPSE_FLOATS + 10] = -FOREVER_S;
      values[row * ELLIPSE_FLOATS + 11] = FOREVER_S;
    } else {
      writeLife(ellipses, row, readElements(columns, row));
    }
  }
}

/** An ellipse for every row, in small steps. SGP4 is set up only for the few that may come down. */
export function* packEllipses(
  columns: ElementColumns,
  originMs: number,
): Generator<void, Ellipses, void> {
  const size = columns.epochMs.length;
  const values = new Float32Array(size * ELLIPSE_FLOATS);
  const ellipses: Ellipses = { values, originMs, perturbedRows: [], fittedAtMs: -Infinity };
  for (let row = 0; row < size; row += ROWS_PER_STEP) {
    packRows(ellipses, columns, row);
    yield;
  }
  return ellipses;
}

/** The ellipse of a given size that passes through a position, in the direction of its velocity. */
function fitEllipse(
  { positionKm, velocityKmS }: State,
  semiMajorKm: number,
): Partial<OrbitElements> {
  const pole = normalise(cross(positionKm, velocityKmS));
  const nodeRad = Math.atan2(pole[0], -pole[1]);
  const node: Vector = [Math.cos(nodeRad), Math.sin(nodeRad), 0];
  const fromNodeRad = Math.atan2(dot(positionKm, cross(pole, node)), dot(positionKm, node));
  const eCos = 1 - length(positionKm) / semiMajorKm;
  const eSin = dot(positionKm, velocityKmS) / Math.sqrt(EARTH_GM_KM3_S2 * semiMajorKm);
  const eSquared = eCos * eCos + eSin * eSin;
  const trueAnomalyRad = Math.atan2(Math.sqrt(1 - eSquared) * eSin, eCos - eSquared);
  return {
    eccentricity: Math.sqrt(eSquared),
    inclination: Math.acos(pole[2]) * DEG_PER_RAD,
    raan: nodeRad * DEG_PER_RAD,
    argPerigee: (fromNodeRad - trueAnomalyRad) * DEG_PER_RAD,
    meanAnomaly: (Math.atan2(eSin, eCos) - eSin) * DEG_PER_RAD,
  };
}

/** The elements that SGP4 arrives at, with all of its drag terms and the Moon and Sun. */
function advanceElements(elements: OrbitElements, timeMs: number): OrbitElements | null {
  const orbit = createOrbit(elements);
  const mean = sgp4(orbit.satrec, (timeMs - elements.epochMs) / MINUTE_MS)?.meanElements;
  if (!mean) return null;
  // Its mean elements leave out the monthly and yearly swings that the Moon and Sun cause.
  const state = elements.meanMotion < MIN_NEAR_EARTH_REV_DAY && stateAt(orbit, timeMs);
  return {
    epochMs: timeMs,
    meanMotion: (elements.meanMotion * mean.nm) / orbit.satrec.no,
    eccentricity: mean.em,
    inclination: mean.im * DEG_PER_RAD,
    raan: mean.Om * DEG_PER_RAD,
    argPerigee: mean.om * DEG_PER_RAD,
    meanAnomaly: mean.mm * DEG_PER_RAD,
    bstar: elements.bstar,
    ...(state && fitEllipse(state, mean.am * EARTH_RADIUS_KM)),
  };
}

/** Brings the perturbed rows back to SGP4 at a time. It yields after each. */
export function* refitEllipses(
  ellipses: Ellipses,
  columns: ElementColumns,
  timeMs: number,
): Generator<void, void, void> {
  for (const row of ellipses.perturbedRows) {
    if (!hasEllipse(ellipses, row, ellipseTimeS(ellipses, timeMs))) continue;
    const elements = advanceElements(readElements(columns, row), timeMs);
    if (elements) createWriter(ellipses, toColumns(elements))(row, 0);
    yield;
  }
  ellipses.fittedAtMs = timeMs;
}
