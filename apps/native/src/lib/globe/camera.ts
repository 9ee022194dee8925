import { clamp } from "es-toolkit";

import { DEG_PER_RAD, RAD_PER_DEG, wrap180 } from "@skyglint/astro/geometry/angles";

import {
  MAX_DISTANCE,
  focalLengthOf,
  MIN_DISTANCE,
  type Size,
  type CameraPosition,
} from "./camera-geometry";

/** North is up, which has no meaning over a pole. */
const MAX_LAT_DEG = 85;
const MAX_DEG_PER_POINT = 0.4;
/** In this many seconds a glide covers 63% of its way, and a fling loses as much of its speed. */
const GLIDE_S = 0.16;
const FLING_S = 0.45;
const MIN_FLING_SPEED = 4;

export interface Point {
  x: number;
  y: number;
}

export interface Pose extends CameraPosition {
  /** How far above the screen's middle the Earth is, as a share of the height. */
  lift: number;
}

/** It changes in place on every frame, and lives outside the Canvas, which Android remounts. */
export interface GlobeCamera {
  pose: Pose;
  /** Where the pose is gliding to. At rest the two are equal. */
  goal: Pose;
  /** In points a second. */
  fling: Point | null;
  size: Size;
  listeners: Set<() => void>;
}

export function createCamera(position: CameraPosition, size: Size): GlobeCamera {
  const pose = { ...position, lift: 0 };
  return { pose, goal: pose, fling: null, size, listeners: new Set() };
}

/** Calls `listener` whenever the camera is moved or set moving, until the returned function is called. */
export function subscribeToCamera(camera: GlobeCamera, listener: () => void): () => void {
  camera.listeners.add(listener);
  return () => void camera.listeners.delete(listener);
}

function notify(camera: GlobeCamera): void {
  for (const listener of camera.listeners) listener();
}

export function resizeCamera(camera: GlobeCamera, size: Size): void {
  camera.size = size;
}

export function glideTo(camera: GlobeCamera, change: Partial<Pose>): void {
  const goal = { ...camera.goal, ...change };
  camera.goal = { ...goal, latDeg: clamp(goal.latDeg, -MAX_LAT_DEG, MAX_LAT_DEG) };
  camera.fling = null;
  notify(camera);
}

function jumpTo(camera: GlobeCamera, change: Partial<Pose>): void {
  camera.pose = { ...camera.pose, ...change };
  camera.goal = { ...camera.goal, ...change };
  notify(camera);
}

/** Turns the Earth so that the ground in the middle follows a finger that moved this far. */
export function drag(camera: GlobeCamera, { x, y }: Point): void {
  const { latDeg, lonDeg, distance } = camera.pose;
  const groundDeg = ((distance - 1) / focalLengthOf(camera.size)) * DEG_PER_RAD;
  const degPerPoint = Math.min(groundDeg, MAX_DEG_PER_POINT);
  const parallel = Math.max(Math.cos(latDeg * RAD_PER_DEG), 0.5);
  jumpTo(camera, {
    latDeg: clamp(latDeg + y * degPerPoint, -MAX_LAT_DEG, MAX_LAT_DEG),
    lonDeg: wrap180(lonDeg - (x * degPerPoint) / parallel),
  });
}

export function setFling(camera: GlobeCamera, velocity: Point | null): void {
  camera.fling = velocity;
  notify(camera);
}

/** A view of a distant object may start beyond the usual limit, and must not snap back to it. */
function zoomedDistance(distance: number, factor: number): number {
  return clamp(1 + (distance - 1) / factor, MIN_DISTANCE, Math.max(distance, MAX_DISTANCE));
}

export function pinch(camera: GlobeCamera, factor: number): void {
  jumpTo(camera, { distance: zoomedDistance(camera.pose.distance, factor) });
}

export function zoom(camera: GlobeCamera, factor: number): void {
  glideTo(camera, { distance: zoomedDistance(camera.goal.distance, factor) });
}

function stepFling(camera: GlobeCamera, { x, y }: Point, seconds: number): void {
  const decay = Math.exp(-seconds / FLING_S);
  drag(camera, { x: x * seconds, y: y * seconds });
  camera.fling = Math.hypot(x, y) > MIN_FLING_SPEED ? { x: x * decay, y: y * decay } : null;
}

function stepGlide(pose: Pose, goal: Pose, seconds: number): Pose {
  const latDeg = goal.latDeg - pose.latDeg;
  const lonDeg = wrap180(goal.lonDeg - pose.lonDeg);
  const growth = Math.log(goal.distance / pose.distance);
  const lift = goal.lift - pose.lift;
  if (Math.hypot(latDeg * RAD_PER_DEG, lonDeg * RAD_PER_DEG, growth, lift) < 0.0005) return goal;

  const share = 1 - Math.exp(-seconds / GLIDE_S);
  return {
    latDeg: pose.latDeg + share * latDeg,
    lonDeg: pose.lonDeg + share * lonDeg,
    distance: pose.distance * Math.exp(share * growth),
    lift: pose.lift + share * lift,
  };
}

/** Moves the camera on, and gives whether it is still moving. */
export function stepCamera(camera: GlobeCamera, seconds: number): boolean {
  if (camera.fling) stepFling(camera, camera.fling, seconds);
  camera.pose = stepGlide(camera.pose, camera.goal, seconds);
  return camera.fling !== null || camera.pose !== camera.goal;
}

/** Ends all movement at once, for those who have asked for less motion. */
export function settleCamera(camera: GlobeCamera): void {
  camera.pose = camera.goal;
  camera.fling = null;
}
