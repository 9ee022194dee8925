import { useThree } from "@react-three/fiber/native";
import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { PerspectiveCamera } from "three";

import { useSceneFrame } from "@/components/gl/scene-hooks";
import { useApp } from "@/hooks/use-app";
import {
  type GlobeCamera,
  type Pose,
  settleCamera,
  stepCamera,
  subscribeToCamera,
} from "@/lib/globe/camera";
import { cameraFrameAt, type Size, verticalFieldDegOf } from "@/lib/globe/camera-geometry";

/** The first frame after a rest would otherwise count the whole rest as movement. */
const MAX_STEP_S = 0.05;

function aim(view: PerspectiveCamera, pose: Pose, size: Size, timeMs: number): void {
  const { width, height } = size;
  const { position, up } = cameraFrameAt(pose, timeMs);
  view.position.fromArray(position);
  view.up.fromArray(up);
  view.lookAt(0, 0, 0);
  view.fov = verticalFieldDegOf(size);
  view.setViewOffset(width, height, 0, pose.lift * height, width, height);
}

/** Puts three's camera where ours is, and keeps frames coming while ours is moving. */
export function useCameraRig(camera: GlobeCamera): void {
  const { viewTime } = useApp();
  const reducedMotion = useReducedMotion();
  const invalidate = useThree((scene) => scene.invalidate);

  useEffect(() => subscribeToCamera(camera, invalidate), [camera, invalidate]);
  useSceneFrame((scene, elapsedS) => {
    if (reducedMotion) settleCamera(camera);
    else if (stepCamera(camera, Math.min(elapsedS, MAX_STEP_S))) invalidate();
    aim(scene.camera as PerspectiveCamera, camera.pose, scene.size, viewTime.timeMs());
  });
}
