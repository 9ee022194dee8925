import type { RootState } from "@react-three/fiber/native";
import { mapValues } from "es-toolkit";
import { type ReactNode, useRef } from "react";
import { FrontSide, type ShaderMaterial as Material, type Side } from "three";

import { useSceneFrame } from "./scene-hooks";

/** A vertex that is put here is not drawn. */
export const OFF_SCREEN = "vec4(2.0, 2.0, 2.0, 1.0)";

/** In points. On the densest screens this is still under the 64 pixels that every driver allows. */
export const MAX_POINT_SIZE = 18;

/** For a mesh that never moves. It gives the fragment shader each point of its `surface`. */
export const SURFACE_VERTEX_SHADER = `
  varying vec3 surface;

  void main() {
    surface = position;
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
  }
`;

/** A round dot of the vertex shader's `dotColour`. Its rim is soft, as Android has no antialiasing. */
export const DOT_FRAGMENT_SHADER = `
  varying vec4 dotColour;

  void main() {
    gl_FragColor = dotColour * (1.0 - smoothstep(0.35, 1.0, 2.0 * length(gl_PointCoord - 0.5)));
  }
`;

interface ShaderMaterialProps<Uniforms> {
  vertexShader: string;
  fragmentShader: string;
  side?: Side;
  uniforms: Uniforms;
  /** Gives those of the uniforms that change from frame to frame. */
  eachFrame?(scene: RootState): Partial<NoInfer<Uniforms>>;
}

/**
 * A material that is drawn over what came before it, with no depth. Its shader gives premultiplied
 * colours, as both platforms expect of a view that lies over the camera.
 */
export function ShaderMaterial<Uniforms extends object>({
  side = FrontSide,
  uniforms,
  eachFrame,
  ...shaders
}: ShaderMaterialProps<Uniforms>): ReactNode {
  const material = useRef<Material>(null);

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
