import { useMemo } from "react";
import { Color, LinearSRGBColorSpace } from "three";

import { useColours } from "@/hooks/use-colours";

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
  return useMemo(
    () => ({
      types: [payload, rocketBody, debris, unknown].map(toShaderColour),
      sky: toShaderColour(payload),
      glint: toShaderColour(glint),
      ink: toShaderColour(ink),
      aircraft: toShaderColour(good),
    }),
    [payload, rocketBody, debris, unknown, glint, ink, good],
  );
}
