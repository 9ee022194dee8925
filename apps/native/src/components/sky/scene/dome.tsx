import type { ReactNode } from "react";
import { BackSide, type Color } from "three";

import { Paint } from "@/components/gl/paint";

import { LAYERS } from "./layers";

const VERTEX_SHADER = `
  varying float height;

  void main() {
    height = position.z;
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = `
  uniform vec3 colour;
  varying float height;

  void main() {
    float glow = 0.02 + 0.17 * exp(-6.0 * abs(height));
    gl_FragColor = height > 0.0 ? glow * vec4(colour, 1.0) : vec4(0.0, 0.0, 0.0, 0.5);
  }
`;

/** The star chart's ground, under a sky that pales towards the horizon. */
export function Dome({ colour }: { colour: Color }): ReactNode {
  return (
    <mesh renderOrder={LAYERS.dome}>
      <sphereGeometry />
      <Paint
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{ colour }}
        side={BackSide}
      />
    </mesh>
  );
}
