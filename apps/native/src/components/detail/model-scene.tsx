import { useThree } from "@react-three/fiber/native";
import { clamp } from "es-toolkit";
import { type ReactNode, useEffect, useRef } from "react";
import type { DirectionalLight, Object3D } from "three";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useSceneFrame } from "@/components/gl/scene-hooks";
import { useColour } from "@/hooks/use-colours";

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

export function ModelScene({
  model,
  viewpoint,
}: {
  model: Object3D;
  viewpoint: Viewpoint;
}): ReactNode {
  // In night mode the light is red, and so is all that it falls on.
  const light = useColour("ink");
  const lamp = useRef<DirectionalLight>(null);
  const invalidate = useThree((scene) => scene.invalidate);
  useEffect(() => viewpoint.subscribe(() => invalidate()), [invalidate, viewpoint]);

  useSceneFrame(({ camera }) => {
    const { distanceRadii, fromPoleRad, aroundRad } = viewpoint.getState();
    camera.position.setFromSphericalCoords(distanceRadii, fromPoleRad, aroundRad);
    camera.lookAt(0, 0, 0);
    lamp.current?.position.set(-0.5, 0.7, 1).applyQuaternion(camera.quaternion);
  });

  return (
    <>
      <ambientLight color={light} intensity={0.9} />
      <directionalLight ref={lamp} color={light} intensity={2.6} />
      <primitive object={model} />
    </>
  );
}
