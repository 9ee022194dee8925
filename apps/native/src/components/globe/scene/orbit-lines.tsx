import { useThree } from "@react-three/fiber/native";
import { type ReactNode, type Ref, useRef } from "react";
import { type Color, DoubleSide, type Mesh } from "three";

import { createRibbons } from "@/components/gl/geometry";
import { useSceneFrame } from "@/components/gl/scene-hooks";
import { ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import { focalLengthOf } from "@/lib/globe/camera-geometry";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { siderealRad } from "@skyglint/astro/geometry/frames";
import { normalise, scale, type Vector } from "@skyglint/astro/geometry/vectors";
import type { Orbit } from "@skyglint/astro/orbit/orbit";
import { type RingPoint, traceOrbitRing } from "@skyglint/astro/orbit/tracks";
import { MINUTE_MS } from "@skyglint/astro/time";

import { LAYERS, OCCLUSION_GLSL } from "./layers";

const RETRACE_INTERVAL_MS = MINUTE_MS;

const VERTEX_SHADER = `
  uniform float halfWidthRad;
  attribute vec3 pathTangent;
  varying vec3 world;
  varying vec2 ribbonPoint;

  void main() {
    vec3 centre = mat3(modelMatrix) * position;
    vec3 sight = centre - cameraPosition;
    vec3 aside = normalize(cross(mat3(modelMatrix) * pathTangent, sight));
    world = centre + aside * uv.y * halfWidthRad * length(sight);
    ribbonPoint = uv;
    gl_Position = projectionMatrix * viewMatrix * vec4(world, 1.0);
  }
`;

const FRAGMENT_SHADER = `
  uniform vec3 colour;
  uniform float dashCount;
  varying vec3 world;
  varying vec2 ribbonPoint;
  ${OCCLUSION_GLSL}

  void main() {
    if (isBehindEarth(world) || fract(0.5 * ribbonPoint.x * dashCount) > 0.55) discard;
    // The ends fade, as they do not quite meet: an orbit's plane turns a little each time round.
    vec2 fade = 1.0 - smoothstep(vec2(0.5, 0.3), vec2(1.25, 1.0), abs(ribbonPoint));
    gl_FragColor = vec4(colour, 1.0) * fade.x * fade.y;
  }
`;

interface LineProps {
  ref: Ref<Mesh>;
  colour: Color;
  /** In points. */
  halfWidth: number;
  dashCount?: number;
}

function Line({ ref, colour, halfWidth, dashCount = 0 }: LineProps): ReactNode {
  const focalLength = useThree(({ size }) => focalLengthOf(size));
  return (
    <mesh ref={ref} frustumCulled={false} renderOrder={LAYERS.orbit}>
      <ShaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={{ colour, dashCount, halfWidthRad: halfWidth / focalLength }}
        side={DoubleSide}
      />
    </mesh>
  );
}

/** Fiber frees the last geometry with its mesh. */
function setPath(mesh: Mesh, path: Vector[]): void {
  mesh.geometry.dispose();
  mesh.geometry = createRibbons([path]);
}

/** The ground beneath a point, in the Earth-fixed frame. */
function toGround({ timeMs, positionKm }: RingPoint): Vector {
  const [x, y, z] = normalise(positionKm);
  const turnRad = siderealRad(timeMs);
  const cos = Math.cos(turnRad);
  const sin = Math.sin(turnRad);
  return [x * cos + y * sin, y * cos - x * sin, z];
}

/** One revolution, and its dashed track over the ground. Dragging time retraces them with no render. */
export function OrbitLines({ orbit, colour }: { orbit: Orbit; colour: Color }): ReactNode {
  const { viewTime } = useApp();
  const ring = useRef<Mesh>(null);
  const groundTrack = useRef<Mesh>(null);
  const traced = useRef<{ orbit: Orbit; atMs: number }>(null);

  useSceneFrame(() => {
    if (!ring.current || !groundTrack.current) return;
    const timeMs = viewTime.timeMs();
    groundTrack.current.rotation.set(0, 0, siderealRad(timeMs));
    const last = traced.current;
    if (last?.orbit === orbit && Math.abs(timeMs - last.atMs) < RETRACE_INTERVAL_MS) return;

    traced.current = { orbit, atMs: timeMs };
    const points = traceOrbitRing(orbit, timeMs);
    setPath(
      ring.current,
      points.map(({ positionKm }) => scale(positionKm, 1 / EARTH_RADIUS_KM)),
    );
    setPath(groundTrack.current, points.map(toGround));
  });

  return (
    <>
      <Line ref={groundTrack} colour={colour} halfWidth={0.9} dashCount={150} />
      <Line ref={ring} colour={colour} halfWidth={1.3} />
    </>
  );
}
