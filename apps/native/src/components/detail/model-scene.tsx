import { useThree } from "@react-three/fiber/native";
import { type ReactNode, useEffect, useRef } from "react";
import type { DirectionalLight, Object3D } from "three";

import { useSceneFrame } from "@/components/gl/use-scene-frame";
import { useColour } from "@/hooks/use-colours";
import type { Viewpoint } from "@/lib/detail/viewpoint";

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
