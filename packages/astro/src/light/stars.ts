// The data is cut from d3-celestial by scripts/derive-stars.ts, and carries its licence.
import { Rotation_EQJ_EQD } from "astronomy-engine";

import { RAD_PER_DEG } from "../geometry/angles";
import { rotateTowards, type Vector } from "../geometry/vectors";
import data from "./stars.generated.json";

export interface Star {
  /** A unit vector. */
  teme: Vector;
  magnitude: number;
}

export interface NamedStar extends Star {
  name: string;
  constellation: string;
}

export interface Constellation {
  name: string;
  teme: Vector;
}

/** Positions are right ascension and declination for 2000, and have since moved a third of a degree. */
function createPrecession(timeMs: number): (positionDeg: number[]) => Vector {
  const [xAxis, yAxis, zAxis] = Rotation_EQJ_EQD(new Date(timeMs)).rot as [Vector, Vector, Vector];
  return (positionDeg) => {
    const onEquator = rotateTowards(xAxis, yAxis, positionDeg[0]! * RAD_PER_DEG);
    return rotateTowards(onEquator, zAxis, positionDeg[1]! * RAD_PER_DEG);
  };
}

/** Down to magnitude 4.5, brightest first. */
export function listStars(timeMs: number): Star[] {
  const precess = createPrecession(timeMs);
  return data.positionsDeg.map((positionDeg, index) => ({
    teme: precess(positionDeg),
    magnitude: data.magnitudes[index]!,
  }));
}

/** Down to magnitude 3, brightest first. */
export function listNamedStars(timeMs: number): NamedStar[] {
  const precess = createPrecession(timeMs);
  return data.namedStars.map(({ index, name, constellation }) => ({
    name,
    constellation,
    teme: precess(data.positionsDeg[index]!),
    magnitude: data.magnitudes[index]!,
  }));
}

/** Each line runs from star to star, as unit vectors in TEME. */
export function listConstellationLines(timeMs: number): Vector[][] {
  const precess = createPrecession(timeMs);
  return data.constellationLinesDeg.map((line) => line.map(precess));
}

/** Where a chart writes each one's name, as a unit vector in TEME. */
export function listConstellations(timeMs: number): Constellation[] {
  const precess = createPrecession(timeMs);
  return data.constellations.map(({ name, positionDeg }) => ({ name, teme: precess(positionDeg) }));
}
