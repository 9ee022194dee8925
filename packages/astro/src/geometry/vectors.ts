import { DEG_PER_RAD, RAD_PER_DEG, wrap360 } from "./angles";

/** Seen from the ground, a vector is [east, north, up]. Hermes destructures arrays slowly, so index them. */
export type Vector = [number, number, number];

export interface SkyPoint {
  azimuthDeg: number;
  elevationDeg: number;
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function add(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtract(a: Vector, b: Vector): Vector {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scale(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** `a` times one factor, plus `b` times another. */
export function combine(a: Vector, aFactor: number, b: Vector, bFactor: number): Vector {
  return [
    a[0] * aFactor + b[0] * bFactor,
    a[1] * aFactor + b[1] * bFactor,
    a[2] * aFactor + b[2] * bFactor,
  ];
}

export function length(vector: Vector): number {
  return Math.sqrt(dot(vector, vector));
}

export function normalise(vector: Vector): Vector {
  return scale(vector, 1 / length(vector));
}

/** Turns a unit vector towards another that is perpendicular to it. */
export function rotateTowards(from: Vector, towards: Vector, angleRad: number): Vector {
  return combine(from, Math.cos(angleRad), towards, Math.sin(angleRad));
}

/** Unlike an arc cosine, this stays exact for vectors that almost coincide. */
export function angleBetweenDeg(a: Vector, b: Vector): number {
  return Math.atan2(length(cross(a, b)), dot(a, b)) * DEG_PER_RAD;
}

export function toDirection({ azimuthDeg, elevationDeg }: SkyPoint): Vector {
  const azimuthRad = azimuthDeg * RAD_PER_DEG;
  const elevationRad = elevationDeg * RAD_PER_DEG;
  const level = Math.cos(elevationRad);
  return [level * Math.sin(azimuthRad), level * Math.cos(azimuthRad), Math.sin(elevationRad)];
}

export function elevationDegOf(local: Vector): number {
  return Math.atan2(local[2], Math.hypot(local[0], local[1])) * DEG_PER_RAD;
}

export function toSkyPoint(local: Vector): SkyPoint {
  return {
    azimuthDeg: wrap360(Math.atan2(local[0], local[1]) * DEG_PER_RAD),
    elevationDeg: elevationDegOf(local),
  };
}
