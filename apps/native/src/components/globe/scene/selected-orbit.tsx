import { useThree } from "@react-three/fiber/native";
import { type ReactNode, useMemo, useState } from "react";
import { type Color, DoubleSide } from "three";

import { createRibbons } from "@/components/gl/geometry";
import { useDisposal, useSceneFrame } from "@/components/gl/scene-hooks";
import { ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import { focalLengthOf } from "@/lib/globe/camera-geometry";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { scale, type Vector } from "@skyglint/astro/geometry/vectors";
import { type Orbit, stateAt } from "@skyglint/astro/orbit/orbit";
import { traceOrbitRing } from "@skyglint/astro/orbit/tracks";
import { MINUTE_MS } from "@skyglint/astro/time";

import { LAYERS, OCCLUSION_GLSL } from "./layers";
import { RingedDot } from "./ringed-dot";

/** In points. */
const HALF_WIDTH = 1.3;

const VERTEX_SHADER = `
  uniform float halfWidthRad;
  attribute vec3 pathTangent;
  varying vec3 world;
  varying vec2 ribbonPoint;

  void main() {
    vec3 sight = position - cameraPosition;
    world = position + normalize(cross(pathTangent, sight)) * uv.y * halfWidthRad * length(sight);
    ribbonPoint = uv;
    gl_Position = projectionMatrix * viewMatrix * vec4(world, 1.0);
  }
`;

const FRAGMENT_SHADER = `
  uniform vec3 colour;
  varying vec3 world;
  varying vec2 ribbonPoint;
  ${OCCLUSION_GLSL}

  void main() {
    if (isBehindEarth(world)) discard;
    // The ends fade, as they do not quite meet: an orbit's plane turns a little each time round.
    vec2 fade = 1.0 - smoothstep(vec2(0.5, 0.3), vec2(1.25, 1.0), abs(ribbonPoint));
    gl_FragColor = vec4(colour, 1.0) * fade.x * fade.y;
  }
`;

function toEarthRadii(positionKm: Vector): Vector {
  return scale(positionKm, 1 / EARTH_RADIUS_KM);
}

export function SelectedOrbit({ orbit, colour }: { orbit: Orbit; colour: Color }): ReactNode {
  const { clock } = useApp();
  const focalLength = useThree(({ size }) => focalLengthOf(size));
  const [tracedAtMs, setTracedAtMs] = useState(clock.nowMs);
  const ribbon = useMemo(
    () => createRibbons([traceOrbitRing(orbit, tracedAtMs).map(toEarthRadii)]),
    [orbit, tracedAtMs],
  );
  useDisposal(ribbon);
  useSceneFrame(() => {
    if (Math.abs(clock.nowMs() - tracedAtMs) > MINUTE_MS) setTracedAtMs(clock.nowMs());
  });

  function positionAt(timeMs: number): Vector | null {
    const state = stateAt(orbit, timeMs);
    return state && toEarthRadii(state.positionKm);
  }

  return (
    <>
      <mesh geometry={ribbon} frustumCulled={false} renderOrder={LAYERS.orbit}>
        <ShaderMaterial
          vertexShader={VERTEX_SHADER}
          fragmentShader={FRAGMENT_SHADER}
          uniforms={{ colour, halfWidthRad: HALF_WIDTH / focalLength }}
          side={DoubleSide}
        />
      </mesh>
      <RingedDot colour={colour} ringOpacity={1} positionAt={positionAt} />
    </>
  );
}
