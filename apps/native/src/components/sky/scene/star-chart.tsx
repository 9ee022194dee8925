import { windowed } from "es-toolkit";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { PixelRatio } from "react-native";
import { BufferGeometry, type Color, Float32BufferAttribute, type Group } from "three";
import { useStore } from "zustand";

import { DOT_FRAGMENT_SHADER, LARGEST_POINT_SIZE } from "@/components/gl/glsl";
import { Paint } from "@/components/gl/paint";
import { useDisposal } from "@/components/gl/use-disposal";
import type { SceneColours } from "@/components/gl/use-scene-colours";
import { useSceneFrame } from "@/components/gl/use-scene-frame";
import { useApp } from "@/hooks/use-app";
import type { Sky } from "@/lib/sky/sky";
import { toLocalDirection } from "@skyglint/astro/geometry/frames";
import type { Vector } from "@skyglint/astro/geometry/vectors";
import { listConstellationLines, listStars, type Star } from "@skyglint/astro/light/stars";

import { Dome } from "./dome";
import { LAYERS } from "./layers";
import { orient } from "./orient";
import { SkyLines } from "./sky-lines";

const VERTEX_SHADER = `
  uniform float pixelRatio;
  uniform vec3 colour;
  attribute float magnitude;
  varying vec4 paint;

  void main() {
    vec4 place = modelMatrix * vec4(position, 1.0);
    paint = vec4(colour, 1.0) * step(0.0, place.z) * min(1.5 - 0.2 * magnitude, 1.0);
    gl_PointSize = pixelRatio * min(9.0 - 1.4 * magnitude, float(${LARGEST_POINT_SIZE}));
    gl_Position = projectionMatrix * viewMatrix * place;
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
      <Paint
        vertexShader={VERTEX_SHADER}
        fragmentShader={DOT_FRAGMENT_SHADER}
        uniforms={{ colour, pixelRatio: PixelRatio.get() }}
      />
    </points>
  );
}

export function StarChart({ sky, colours }: { sky: Sky; colours: SceneColours }): ReactNode {
  const { clock } = useApp();
  const heavens = useRef<Group>(null);
  const [stars] = useState(() => listStars(clock.nowMs()));
  // Each stroke is a path of its own, since a ribbon pinches at a sharp corner.
  const [strokes] = useState(() =>
    listConstellationLines(clock.nowMs()).flatMap((line) => windowed(line, 2)),
  );
  const lights = useStore(sky.survey, (survey) => survey.lights);
  const bodies = useMemo(() => lights.filter(({ kind }) => kind !== "star"), [lights]);

  useSceneFrame(() => {
    const toLocal = (teme: Vector): Vector =>
      toLocalDirection(sky.tracker.site, teme, clock.nowMs());
    if (heavens.current) orient(heavens.current, toLocal([0, 1, 0]), toLocal([0, 0, 1]));
  });

  return (
    <>
      <Dome colour={colours.sky} />
      <group ref={heavens}>
        <SkyLines paths={strokes} colour={colours.ink} opacity={0.16} />
        <StarPoints stars={stars} colour={colours.ink} />
        <StarPoints stars={bodies} colour={colours.glint} />
      </group>
    </>
  );
}
