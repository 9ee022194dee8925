import { useFrame } from "@react-three/fiber/native";
import { type ReactNode, useRef } from "react";
import type { DirectionalLight, Object3D, Spherical } from "three";

import { useColour } from "@/hooks/use-colours";

export function ModelScene({
  model,
  viewpoint,
}: {
  model: Object3D;
  viewpoint: Spherical;
}): ReactNode {
  // In night mode the light is red, and so is all that it falls on.
  const light = useColour("ink");
  const lamp = useRef<DirectionalLight>(null);

  useFrame(({ camera }) => {
    camera.position.setFromSpherical(viewpoint);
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
