import { windowed } from "es-toolkit";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { PixelRatio } from "react-native";
import { BackSide, BufferGeometry, type Color, Float32BufferAttribute, type Group } from "three";
import { useStore } from "zustand";

import { type SceneColours, useDisposal, useSceneFrame } from "@/components/gl/scene-hooks";
import {
  DOT_FRAGMENT_SHADER,
  MAX_POINT_SIZE,
  ShaderMaterial,
} from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import type { Sky } from "@/lib/sky/sky";
import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import type { Vector } from "@skyglint/astro/geometry/vectors";
import { listConstellationLines, listStars, type Star } from "@skyglint/astro/light/stars";

import { LAYERS, orient } from "./layers";
import { SkyLines } from "./sky-lines";

const DOME_VERTEX_SHADER = `
  varying float height;

  void main() {
    height = position.z;
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
  }
`;

const DOME_FRAGMENT_SHADER = `
  uniform vec3 colour;
  varying float height;

  void main() {
    float glow = 0.02 + 0.17 * exp(-6.0 * abs(height));
    gl_FragColor = height > 0.0 ? glow * vec4(colour, 1.0) : vec4(0.0, 0.0, 0.0, 0.5);
  }
`;

/** The star chart's ground, under a sky that pales towards the horizon. */
function Dome({ colour }: { colour: Color }): ReactNode {
  return (
    <mesh renderOrder={LAYERS.dome}>
      <sphereGeometry />
      <ShaderMaterial
        vertexShader={DOME_VERTEX_SHADER}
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

function StarPoints({ stars, colour }: { stars: Star[]; colour: Color }): ReactNode {
  const geometry = useMemo(() => {
    const positions = stars.flatMap(({ teme }) => teme);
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

export function StarChart({ sky, colours }: { sky: Sky; colours: SceneColours }): ReactNode {
  const { clock } = useApp();
  const celestialSphere = useRef<Group>(null);
  const [stars] = useState(() => listStars(clock.nowMs()));
  // Each stroke is a path of its own, since a ribbon pinches at a sharp corner.
  const [strokes] = useState(() =>
    listConstellationLines(clock.nowMs()).flatMap((line) => windowed(line, 2)),
  );
  const lights = useStore(sky.snapshot, (snapshot) => snapshot.lights);
  const bodies = lights.filter(({ kind }) => kind !== "star");

  useSceneFrame(() => {
    const toLocal = (teme: Vector): Vector =>
      toLocalDirection(sky.tracker.site, teme, clock.nowMs());
    if (celestialSphere.current)
      orient(celestialSphere.current, toLocal([0, 1, 0]), toLocal([0, 0, 1]));
  });

  return (
    <>
      <Dome colour={colours.sky} />
      <group ref={celestialSphere}>
        <SkyLines paths={strokes} colour={colours.ink} opacity={0.16} />
        <StarPoints stars={stars} colour={colours.ink} />
        <StarPoints stars={bodies} colour={colours.glint} />
      </group>
    </>
  );
}
