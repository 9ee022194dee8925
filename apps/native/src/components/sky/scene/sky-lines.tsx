import { type ReactNode, useMemo } from "react";
import { type Color, DoubleSide } from "three";

import { Paint } from "@/components/gl/paint";
import { createRibbons } from "@/components/gl/ribbon";
import { useDisposal } from "@/components/gl/use-disposal";
import type { Vector } from "@skyglint/astro/geometry/vectors";

import { LAYERS } from "./layers";

/** About a point on a phone. */
const HALF_WIDTH_RAD = 0.0018;

const VERTEX_SHADER = `
  attribute vec3 heading;
  varying vec2 ribbonPoint;
  varying float height;

  void main() {
    vec3 sideways = normalize(cross(heading, position)) * uv.y * ${HALF_WIDTH_RAD};
    vec4 place = modelMatrix * vec4(position + sideways, 1.0);
    ribbonPoint = uv;
    height = place.z;
    gl_Position = projectionMatrix * viewMatrix * place;
  }
`;

const FRAGMENT_SHADER = `
  uniform vec3 colour;
  uniform float opacity, spent;
  varying vec2 ribbonPoint;
  varying float height;

  void main() {
    float edge = 1.0 - smoothstep(0.3, 1.0, abs(ribbonPoint.y));
    float aboveGround = smoothstep(-0.04, 0.0, height);
    float ahead = (ribbonPoint.x + 1.0) / 2.0 < spent ? 0.3 : 1.0;
    gl_FragColor = vec4(colour, 1.0) * opacity * edge * aboveGround * ahead;
  }
`;

interface SkyLinesProps {
  /** Of unit vectors. */
  paths: Vector[][];
  colour: Color;
  opacity: number;
  /** The share of each path, from its start, that is drawn fainter. */
  readSpent?(): number;
}

export function SkyLines({ paths, colour, opacity, readSpent }: SkyLinesProps): ReactNode {
  const geometry = useMemo(() => createRibbons(paths), [paths]);
  useDisposal(geometry);

  return (
    <mesh geometry={geometry} frustumCulled={false} renderOrder={LAYERS.lines}>
      <Paint
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{ colour, opacity, spent: 0 }}
        eachFrame={readSpent && (() => ({ spent: readSpent() }))}
        side={DoubleSide}
      />
    </mesh>
  );
}
