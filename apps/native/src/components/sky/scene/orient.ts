import type { Object3D } from "three";

import type { Vector } from "@skyglint/astro/geometry/vectors";

/** Turns something at the origin. A camera faces along its lens, and anything else along its z axis. */
export function orient(object: Object3D, up: Vector, facing: Vector): void {
  object.up.fromArray(up);
  object.lookAt(...facing);
}
