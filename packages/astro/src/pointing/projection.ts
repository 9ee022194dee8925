import { DEG_PER_RAD, RAD_PER_DEG } from "../geometry/angles";
import { add, dot, normalise, scale, type Vector } from "../geometry/vectors";
import type { CameraAxes } from "./pointing";

/** No phone reports its field of view. Main cameras span 67° to 72° along the picture's long side. */
const CAMERA_FIELD_DEG = 68;
const CAMERA_ASPECT = 4 / 3;

/** In points. The camera's picture lies the same way up, and is cropped to fill it. */
export interface Viewport {
  width: number;
  height: number;
  focalLength: number;
}

/** In points from the viewport's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface EdgeArrow extends ScreenPoint {
  /** Clockwise from straight up the screen. */
  turnRad: number;
}

export function createViewport(width: number, height: number): Viewport {
  const pictureLength = Math.max(width, height, Math.min(width, height) * CAMERA_ASPECT);
  const focalLength = pictureLength / 2 / Math.tan((CAMERA_FIELD_DEG / 2) * RAD_PER_DEG);
  return { width, height, focalLength };
}

export function verticalFieldDeg({ height, focalLength }: Viewport): number {
  return 2 * Math.atan(height / 2 / focalLength) * DEG_PER_RAD;
}

/** Null for what is behind the camera. The vector may have any length. */
export function project(local: Vector, axes: CameraAxes, viewport: Viewport): ScreenPoint | null {
  // The dot products are written out, as this runs for each label in each frame and Hermes inlines nothing.
  const { forward, right, up } = axes;
  const east = local[0];
  const north = local[1];
  const height = local[2];
  const depth = east * forward[0] + north * forward[1] + height * forward[2];
  if (depth <= 0) return null;
  const zoom = viewport.focalLength / depth;
  return {
    x: viewport.width / 2 + zoom * (east * right[0] + north * right[1] + height * right[2]),
    y: viewport.height / 2 - zoom * (east * up[0] + north * up[1] + height * up[2]),
  };
}

export function unproject({ x, y }: ScreenPoint, axes: CameraAxes, viewport: Viewport): Vector {
  const across = scale(axes.right, x - viewport.width / 2);
  const above = scale(axes.up, viewport.height / 2 - y);
  return normalise(add(scale(axes.forward, viewport.focalLength), add(across, above)));
}

export function isInside({ x, y }: ScreenPoint, box: ScreenBox): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function areWithin(gap: number, a: ScreenBox, b: ScreenBox): boolean {
  return (
    a.top < b.bottom + gap &&
    b.top < a.bottom + gap &&
    a.left < b.right + gap &&
    b.left < a.right + gap
  );
}

function distanceToEdge(from: number, step: number, low: number, high: number): number {
  return step === 0 ? Infinity : ((step > 0 ? high : low) - from) / step;
}

/** An arrow on the edge of a box that shows the shortest turn to something, even if it is behind. */
export function placeEdgeArrow(
  local: Vector,
  axes: CameraAxes,
  viewport: Viewport,
  box: ScreenBox,
): EdgeArrow {
  const turnRad = Math.atan2(dot(local, axes.right), dot(local, axes.up));
  const across = Math.sin(turnRad);
  const down = -Math.cos(turnRad);
  const x = Math.max(box.left, Math.min(viewport.width / 2, box.right));
  const y = Math.max(box.top, Math.min(viewport.height / 2, box.bottom));
  const distance = Math.min(
    distanceToEdge(x, across, box.left, box.right),
    distanceToEdge(y, down, box.top, box.bottom),
  );
  return { x: x + distance * across, y: y + distance * down, turnRad };
}
