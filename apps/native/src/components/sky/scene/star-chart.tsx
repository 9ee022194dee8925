import { partition, windowed } from "es-toolkit";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { PixelRatio } from "react-native";
import { BackSide, BufferGeometry, type Color, Float32BufferAttribute, type Group } from "three";

import { type SceneColours, useDisposal, useSceneFrame } from "@/components/gl/scene-hooks";
import {
  DOT_FRAGMENT_SHADER,
  MAX_POINT_SIZE,
  ShaderMaterial,
  SURFACE_VERTEX_SHADER,
} from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import type { Sky } from "@/lib/sky/sky";
import { listNamedLights, roundLightsTime } from "@/lib/sky/visible-lights";
import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import type { Vector } from "@skyglint/astro/geometry/vectors";
import { listConstellationLines, listStars, type Star } from "@skyglint/astro/light/stars";

import { LAYERS, orient } from "./layers";
import { SkyLines } from "./sky-lines";

const DOME_FRAGMENT_SHADER = `
  uniform vec3 colour;
  varying vec3 surface;

  void main() {
    float glow = 0.02 + 0.17 * exp(-6.0 * abs(surface.z));
    gl_FragColor = surface.z > 0.0 ? glow * vec4(colour, 1.0) : vec4(0.0, 0.0, 0.0, 0.5);
  }
`;

/** The star chart's ground, under a sky that pales towards the horizon. */
function Dome({ colour }: { colour: Color }): ReactNode {
  return (
    <mesh renderOrder={LAYERS.dome}>
      <sphereGeometry />
      <ShaderMaterial
        vertexShader={SURFACE_VERTEX_SHADER}
        fragmentShader={DOME_FRAGMENT_SHADER}
        uniforms={{ colour }}
        side={BackSide}
      />
    </mesh>
  );
}

const STAR_VERTEX_SHADER = `
  uniform float pixelRatio;
  uniform vec3 colour;
  attribute float magnitude;
  varying vec4 dotColour;

  void main() {
    vec4 world = modelMatrix * vec4(position, 1.0);
    dotColour = vec4(colour, 1.0) * step(0.0, world.z) * min(1.5 - 0.2 * magnitude, 1.0);
    gl_PointSize = pixelRatio * min(9.0 - 1.4 * magnitude, float(${MAX_POINT_SIZE}));
    gl_Position = projectionMatrix * viewMatrix * world;
  }
`;

interface StarPoint {
  /** In the frame of the group that holds it. */
  direction: Vector;
  magnitude: number;
}

function toStarPoint({ teme, magnitude }: Star): StarPoint {
  return { direction: teme, magnitude };
}

export function StarPoints({ stars, colour }: { stars: StarPoint[]; colour: Color }): ReactNode {
  const geometry = useMemo(() => {
    const positions = stars.flatMap(({ direction }) => direction);
    const magnitudes = stars.map(({ magnitude }) => magnitude);
    return new BufferGeometry()
      .setAttribute("position", new Float32BufferAttribute(positions, 3))
      .setAttribute("magnitude", new Float32BufferAttribute(magnitudes, 1));
  }, [stars]);
  useDisposal(geometry);

  return (
    <points geometry={geometry} frustumCulled={false} renderOrder={LAYERS.stars}>
      <ShaderMaterial
        vertexShader={STAR_VERTEX_SHADER}
        fragmentShader={DOT_FRAGMENT_SHADER}
        uniforms={{ colour, pixelRatio: PixelRatio.get() }}
      />
    </points>
  );
}

function Constellations({ colour }: { colour: Color }): ReactNode {
  const { clock } = useApp();
  const [stars] = useState(() => listStars(clock.nowMs()).map(toStarPoint));
  // Each stroke is a path of its own, since a ribbon pinches at a sharp corner.
  const [strokes] = useState(() =>
    listConstellationLines(clock.nowMs()).flatMap((line) => windowed(line, 2)),
  );
  return (
    <>
      <SkyLines paths={strokes} colour={colour} opacity={0.16} />
      <StarPoints stars={stars} colour={colour} />
    </>
  );
}

interface CelestialSphereProps {
  sky: Sky;
  isChart: boolean;
  colours: SceneColours;
}

/** The whole chart, or over the camera only the lights that are named, since few show in its picture. */
export function CelestialSphere({ sky, isChart, colours }: CelestialSphereProps): ReactNode {
  const { viewTime } = useApp();
  const sphere = useRef<Group>(null);
  const [lightsAtMs, setLightsAtMs] = useState(() => roundLightsTime(viewTime.timeMs()));
  const lights = listNamedLights(sky, isChart, lightsAtMs);
  const [stars, bodies] = partition(lights, ({ kind }) => kind === "star");

  useSceneFrame(() => {
    const timeMs = viewTime.timeMs();
    const toLocal = (teme: Vector): Vector => toLocalDirection(sky.tracker.site, teme, timeMs);
    if (sphere.current) orient(sphere.current, toLocal([0, 1, 0]), toLocal([0, 0, 1]));
    if (roundLightsTime(timeMs) !== lightsAtMs) setLightsAtMs(roundLightsTime(timeMs));
  });

  return (
    <>
      {isChart && <Dome colour={colours.sky} />}
      <group ref={sphere}>
        {isChart ? (
          <Constellations colour={colours.ink} />
        ) : (
          <StarPoints stars={stars.map(toStarPoint)} colour={colours.ink} />
        )}
        <StarPoints stars={bodies.map(toStarPoint)} colour={colours.glint} />
      </group>
    </>
  );
}
