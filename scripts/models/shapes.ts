import {
  BoxGeometry,
  type BufferGeometry,
  CylinderGeometry,
  Euler,
  MathUtils,
  PlaneGeometry,
  Quaternion,
  SphereGeometry,
  Vector3,
} from "three";

import type { Finish } from "./finishes";

/** In metres, with y up. */
export type Triple = [x: number, y: number, z: number];

export interface Part {
  finish: Finish;
  geometry: BufferGeometry;
}

export function box(finish: Finish, size: Triple, at: Triple = [0, 0, 0]): Part {
  return { finish, geometry: new BoxGeometry(...size).translate(...at) };
}

export function ball(finish: Finish, radius: number, at: Triple): Part {
  return { finish, geometry: new SphereGeometry(radius, 16, 10).translate(...at) };
}

/** A cylinder, or with two radii a cone. A thin one gets fewer sides. */
export function tube(
  finish: Finish,
  from: Triple,
  to: Triple,
  radius: number,
  endRadius = radius,
): Part {
  const axis = new Vector3(...to).sub(new Vector3(...from));
  const length = axis.length();
  const sides = radius < length / 12 ? 6 : 18;
  const geometry = new CylinderGeometry(endRadius, radius, length, sides)
    .translate(0, length / 2, 0)
    .applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize()))
    .translate(...from);
  return { finish, geometry };
}

/** Copies of the parts, turned about x, then y, then z, and moved. */
export function place(parts: Part[], at: Triple, [xDeg, yDeg, zDeg]: Triple = [0, 0, 0]): Part[] {
  const { degToRad } = MathUtils;
  const turn = new Euler(degToRad(xDeg), degToRad(yDeg), degToRad(zDeg), "ZYX");
  const rotation = new Quaternion().setFromEuler(turn);
  return parts.map(({ finish, geometry }) => ({
    finish,
    geometry: geometry
      .clone()
      .applyQuaternion(rotation)
      .translate(...at),
  }));
}

export function repeat(count: number, build: (index: number) => Part | Part[]): Part[] {
  return Array.from({ length: count }, (_, index) => build(index)).flat();
}

export function onBothSides(build: (side: number) => Part | Part[]): Part[] {
  return [-1, 1].flatMap((side) => build(side));
}

export interface Panel {
  width: number;
  length: number;
  columns: number;
  rows: number;
  /** How wide the lines between the cells are. */
  seam: number;
  cells?: Finish;
  seams?: Finish;
}

/**
 * A flat grid that runs from the origin along +z. The cells lie between the seams and not on a
 * backing sheet, which would flicker through them in a phone's coarse depth buffer.
 */
export function panel(shape: Panel): Part[] {
  const { width, length, columns, rows, seam, cells = "blueCells", seams = "silver" } = shape;
  const across = (width - seam) / columns;
  const along = (length - seam) / rows;

  function tile(finish: Finish, x: number, z: number, sizeX: number, sizeZ: number): Part {
    const geometry = new PlaneGeometry(sizeX, sizeZ).rotateX(-Math.PI / 2);
    return { finish, geometry: geometry.translate(x + (sizeX - width) / 2, 0, z + sizeZ / 2) };
  }

  return [
    ...repeat(columns + 1, (column) => tile(seams, column * across, 0, seam, length)),
    ...repeat(rows + 1, (row) => tile(seams, 0, row * along, width, seam)),
    ...repeat(columns, (column) =>
      repeat(rows, (row) =>
        tile(cells, column * across + seam, row * along + seam, across - seam, along - seam),
      ),
    ),
  ];
}
