// oxlint-disable-next-line no-restricted-imports -- This is the one place that may.
import { type RenderCallback, useFrame } from "@react-three/fiber/native";
import { useEffect } from "react";
import { Color, LinearSRGBColorSpace } from "three";

import { useColours } from "@/hooks/use-colours";
import { useThrowToBoundary } from "@/hooks/use-throw-to-boundary";

/** Fiber's `useFrame`, except that an error brings up the canvas's fallback. */
export function useSceneFrame(onFrame: RenderCallback, priority?: number): void {
  const throwToBoundary = useThrowToBoundary();
  useFrame((scene, elapsedS) => {
    try {
      onFrame(scene, elapsedS);
    } catch (error) {
      throwToBoundary(error);
    }
  }, priority);
}

/** Frees a geometry or texture when it is replaced, or its component goes. */
export function useDisposal(resource: { dispose(): void }): void {
  useEffect(() => () => resource.dispose(), [resource]);
}

export interface SceneColours {
  /** In the order of `OBJECT_TYPES`. */
  types: Color[];
  sky: Color;
  glint: Color;
  ink: Color;
  aircraft: Color;
}

/** Our shaders write their colours straight to the screen, so three must not convert these. */
function toShaderColour(hex: string): Color {
  return new Color().setStyle(hex, LinearSRGBColorSpace);
}

/** The theme, as uniforms for shaders of our own. */
export function useSceneColours(): SceneColours {
  const { payload, "rocket-body": rocketBody, debris, unknown, glint, ink, good } = useColours();
  return {
    types: [payload, rocketBody, debris, unknown].map(toShaderColour),
    sky: toShaderColour(payload),
    glint: toShaderColour(glint),
    ink: toShaderColour(ink),
    aircraft: toShaderColour(good),
  };
}
