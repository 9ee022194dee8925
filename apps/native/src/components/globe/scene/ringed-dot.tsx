import { type ReactNode, useRef } from "react";
import { PixelRatio } from "react-native";
import type { Color, Points } from "three";

import { useSceneFrame } from "@/components/gl/scene-hooks";
import { MAX_POINT_SIZE, OFF_SCREEN, ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import type { Vector } from "@skyglint/astro/geometry/vectors";

import { LAYERS, OCCLUSION_GLSL } from "./layers";

const ONE_POINT = new Float32Array(3);

const VERTEX_SHADER = `
  uniform float sizePx;
  ${OCCLUSION_GLSL}

  void main() {
    vec4 world = modelMatrix * vec4(position, 1.0);
    gl_Position = isBehindEarth(world.xyz) ? ${OFF_SCREEN} : projectionMatrix * viewMatrix * world;
    gl_PointSize = sizePx;
  }
`;

const FRAGMENT_SHADER = `
  uniform vec3 colour;
  uniform float ringOpacity;

  void main() {
    float radius = 2.0 * length(gl_PointCoord - 0.5);
    float core = 1.0 - smoothstep(0.34, 0.42, radius);
    float ring = 1.0 - smoothstep(0.04, 0.11, abs(radius - 0.85));
    float ink = max(core, ring * ringOpacity);
    float shade = 0.55 * (1.0 - smoothstep(0.85, 1.0, radius));
    gl_FragColor = vec4(colour * ink, max(ink, shade));
  }
`;

interface RingedDotProps {
  colour: Color;
  ringOpacity: number;
  positionAt(timeMs: number): Vector | null;
}

/** A dot in a ring, the same size at any distance. */
export function RingedDot({ colour, ringOpacity, positionAt }: RingedDotProps): ReactNode {
  const { viewTime } = useApp();
  const points = useRef<Points>(null);

  useSceneFrame(() => {
    if (!points.current) return;
    const position = positionAt(viewTime.timeMs());
    points.current.visible = position !== null;
    if (position) points.current.position.fromArray(position);
  });

  return (
    <points ref={points} frustumCulled={false} renderOrder={LAYERS.markers}>
      <bufferGeometry>
        <bufferAttribute attach="attributes-position" args={[ONE_POINT, 3]} />
      </bufferGeometry>
      <ShaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{ colour, ringOpacity, sizePx: MAX_POINT_SIZE * PixelRatio.get() }}
      />
    </points>
  );
}
