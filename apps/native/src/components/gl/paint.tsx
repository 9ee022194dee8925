import type { RootState } from "@react-three/fiber/native";
import { mapValues } from "es-toolkit";
import { type ReactNode, useRef } from "react";
import { FrontSide, type ShaderMaterial, type Side } from "three";

import { useSceneFrame } from "./use-scene-frame";

interface PaintProps<Uniforms> {
  vertexShader: string;
  fragmentShader: string;
  side?: Side;
  uniforms: Uniforms;
  /** Gives those of the uniforms that change from frame to frame. */
  eachFrame?(scene: RootState): Partial<NoInfer<Uniforms>>;
}

/**
 * A material that is painted over what came before it, with no depth. Its shader gives premultiplied
 * colours, as both platforms expect of a view that lies over the camera.
 */
export function Paint<Uniforms extends object>({
  side = FrontSide,
  uniforms,
  eachFrame,
  ...shaders
}: PaintProps<Uniforms>): ReactNode {
  const material = useRef<ShaderMaterial>(null);

  useSceneFrame((scene) => {
    if (!eachFrame || !material.current) return;
    for (const [name, value] of Object.entries(eachFrame(scene))) {
      material.current.uniforms[name]!.value = value;
    }
  });

  return (
    <shaderMaterial
      ref={material}
      transparent
      premultipliedAlpha
      depthTest={false}
      depthWrite={false}
      side={side}
      uniforms={mapValues(uniforms, (value) => ({ value }))}
      {...shaders}
    />
  );
}
