import { clamp } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

const RAD_PER_POINT = 0.01;
/** The camera has no up when it is right over a pole. */
const POLE_GAP_RAD = 0.05;
const NEAREST_RADII = 1.2;
const FARTHEST_RADII = 6;

/** Where the camera stands around a model. */
export type Viewpoint = StoreApi<{ distanceRadii: number; fromPoleRad: number; aroundRad: number }>;

export function createViewpoint(): Viewpoint {
  return createStore(() => ({ distanceRadii: 2.8, fromPoleRad: 1.08, aroundRad: 0.46 }));
}

export function turn(viewpoint: Viewpoint, acrossPoints: number, downPoints: number): void {
  viewpoint.setState(({ aroundRad, fromPoleRad }) => ({
    aroundRad: aroundRad - acrossPoints * RAD_PER_POINT,
    fromPoleRad: clamp(
      fromPoleRad - downPoints * RAD_PER_POINT,
      POLE_GAP_RAD,
      Math.PI - POLE_GAP_RAD,
    ),
  }));
}

export function zoom(viewpoint: Viewpoint, factor: number): void {
  viewpoint.setState(({ distanceRadii }) => ({
    distanceRadii: clamp(distanceRadii / factor, NEAREST_RADII, FARTHEST_RADII),
  }));
}
