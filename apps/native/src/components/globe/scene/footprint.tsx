import type { ReactNode } from "react";
import { PixelRatio } from "react-native";
import type { Color } from "three";

import { ShaderMaterial, SURFACE_VERTEX_SHADER } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import type { Vector } from "@skyglint/astro/geometry/vectors";

import { LAYERS } from "./layers";

const EARTH_CENTRE: Vector = [0, 0, 0];

const FRAGMENT_SHADER = `
  uniform vec3 colour, object;
  uniform float pixelRatio;
  varying vec3 surface;

  void main() {
    float overHorizon = dot(normalize(surface), object) - 1.0;
    float insidePoints = overHorizon / max(pixelRatio * fwidth(overHorizon), 1e-7);
    float rim = 1.0 - smoothstep(0.2, 1.0, abs(insidePoints));
    gl_FragColor = vec4(colour, 1.0) * max(0.13 * step(0.0, insidePoints), 0.6 * rim);
  }
`;

interface FootprintProps {
  colour: Color;
  positionAt(timeMs: number): Vector | null;
}

/** Tints the ground from which an object is above the horizon. */
export function Footprint({ colour, positionAt }: FootprintProps): ReactNode {
  const { viewTime } = useApp();
  return (
    <mesh renderOrder={LAYERS.footprint}>
      <sphereGeometry args={[1, 96, 48]} />
      <ShaderMaterial
        vertexShader={SURFACE_VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{ colour, pixelRatio: PixelRatio.get(), object: EARTH_CENTRE }}
        eachFrame={() => ({ object: positionAt(viewTime.timeMs()) ?? EARTH_CENTRE })}
      />
    </mesh>
  );
}
