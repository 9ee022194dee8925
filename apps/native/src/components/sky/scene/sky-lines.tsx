import { type ReactNode, useMemo } from "react";
import { type Color, DoubleSide } from "three";

import { createRibbons } from "@/components/gl/geometry";
import { useDisposal } from "@/components/gl/scene-hooks";
import { ShaderMaterial } from "@/components/gl/shader-material";
import type { Vector } from "@skyglint/astro/geometry/vectors";

import { LAYERS } from "./layers";

/** About a point on a phone. */
const HALF_WIDTH_RAD = 0.0018;

const VERTEX_SHADER = `
  attribute vec3 pathTangent;
  varying vec2 ribbonPoint;
  varying float height;

  void main() {
    vec3 sideways = normalize(cross(pathTangent, position)) * uv.y * ${HALF_WIDTH_RAD};
    vec4 world = modelMatrix * vec4(position + sideways, 1.0);
    ribbonPoint = uv;
    height = world.z;
    gl_Position = projectionMatrix * viewMatrix * world;
  }
`;

const FRAGMENT_SHADER = `
  uniform vec3 colour;
  uniform float opacity, progress;
  varying vec2 ribbonPoint;
  varying float height;

  void main() {
    float edge = 1.0 - smoothstep(0.3, 1.0, abs(ribbonPoint.y));
    float aboveGround = smoothstep(-0.04, 0.0, height);
    float ahead = (ribbonPoint.x + 1.0) / 2.0 < progress ? 0.3 : 1.0;
    gl_FragColor = vec4(colour, 1.0) * opacity * edge * aboveGround * ahead;
  }
`;

interface SkyLinesProps {
  /** Of unit vectors. */
  paths: Vector[][];
  colour: Color;
  opacity: number;
  /** The share of each path, from its start, that is drawn fainter. */
  readProgress?(): number;
}

export function SkyLines({ paths, colour, opacity, readProgress }: SkyLinesProps): ReactNode {
  const geometry = useMemo(() => createRibbons(paths), [paths]);
  useDisposal(geometry);

  return (
    <mesh geometry={geometry} frustumCulled={false} renderOrder={LAYERS.lines}>
      <ShaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{ colour, opacity, progress: 0 }}
        eachFrame={readProgress && (() => ({ progress: readProgress() }))}
        side={DoubleSide}
      />
    </mesh>
  );
}
