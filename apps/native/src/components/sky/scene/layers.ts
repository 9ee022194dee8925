/** Everything lies on the unit sphere around the camera, in [east, north, up], and is drawn in order. */
export const LAYERS = { dome: 0, lines: 1, stars: 2, satellites: 3, aircraft: 4 };

import type { Object3D } from "three";

import type { Vector } from "@skyglint/astro/geometry/vectors";

/** Turns something at the origin. A camera faces along its −z axis, and anything else along +z. */
export function orient(object: Object3D, up: Vector, facing: Vector): void {
  object.up.fromArray(up);
  object.lookAt(...facing);
}
