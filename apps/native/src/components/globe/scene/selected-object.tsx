import { useThree } from "@react-three/fiber/native";
import type { ReactNode } from "react";
import { type Color, DoubleSide } from "three";
import { useStore } from "zustand";

import { OFF_SCREEN, ShaderMaterial } from "@/components/gl/shader-material";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject } from "@/hooks/use-catalog";
import { focalLengthOf } from "@/lib/globe/camera-geometry";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { scale, type Vector } from "@skyglint/astro/geometry/vectors";
import { createOrbit, type Orbit, stateAt } from "@skyglint/astro/orbit/orbit";

import { Footprint } from "./footprint";
import { LAYERS, OCCLUSION_GLSL } from "./layers";
import { OrbitLines } from "./orbit-lines";
import { RingedDot } from "./ringed-dot";

/** A triangle, in points ahead of the object and to its side. */
const ARROWHEAD = new Float32Array([23, 0, 0, 13, 5, 0, 13, -5, 0]);
const NO_STATE = { positionKm: [0, 0, 0], velocityKmS: [0, 0, 0] };

const ARROW_VERTEX_SHADER = `
  uniform vec3 positionKm, velocityKmS;
  uniform float focalLength;
  ${OCCLUSION_GLSL}

  void main() {
    vec3 centre = positionKm / ${EARTH_RADIUS_KM};
    vec3 sight = centre - cameraPosition;
    vec3 aside = normalize(cross(velocityKmS, sight));
    vec3 ahead = normalize(cross(sight, aside));
    vec3 world = centre + (position.x * ahead + position.y * aside) * length(sight) / focalLength;
    bool isHidden = length(centre) == 0.0 || isBehindEarth(centre);
    gl_Position = isHidden ? ${OFF_SCREEN} : projectionMatrix * viewMatrix * vec4(world, 1.0);
  }
`;

const ARROW_FRAGMENT_SHADER = `
  uniform vec3 colour;

  void main() {
    gl_FragColor = vec4(colour, 1.0);
  }
`;

interface SelectedObjectProps {
  orbit: Orbit;
  colour: Color;
}

function DirectionArrow({ orbit, colour }: SelectedObjectProps): ReactNode {
  const { viewTime } = useApp();
  const focalLength = useThree(({ size }) => focalLengthOf(size));
  return (
    <mesh frustumCulled={false} renderOrder={LAYERS.markers}>
      <bufferGeometry>
        <bufferAttribute attach="attributes-position" args={[ARROWHEAD, 3]} />
      </bufferGeometry>
      <ShaderMaterial
        vertexShader={ARROW_VERTEX_SHADER}
        fragmentShader={ARROW_FRAGMENT_SHADER}
        side={DoubleSide}
        uniforms={{ colour, focalLength, ...NO_STATE }}
        eachFrame={() => stateAt(orbit, viewTime.timeMs()) ?? NO_STATE}
      />
    </mesh>
  );
}

function findScenePosition(orbit: Orbit, timeMs: number): Vector | null {
  const state = stateAt(orbit, timeMs);
  return state && scale(state.positionKm, 1 / EARTH_RADIUS_KM);
}

/** The object with its direction, its orbit, its track over the ground and its footprint. */
export function SelectedObject({ orbit, colour }: SelectedObjectProps): ReactNode {
  const positionAt = (timeMs: number) => findScenePosition(orbit, timeMs);
  return (
    <>
      <Footprint colour={colour} positionAt={positionAt} />
      <OrbitLines orbit={orbit} colour={colour} />
      <DirectionArrow orbit={orbit} colour={colour} />
      <RingedDot colour={colour} ringOpacity={1} positionAt={positionAt} />
    </>
  );
}

function ApproachingObject({ noradId, colour }: { noradId: number; colour: Color }): ReactNode {
  const elements = useCatalogObject(noradId)?.elements;
  if (!elements) return null;
  const orbit = createOrbit(elements);
  return (
    <>
      <OrbitLines orbit={orbit} colour={colour} />
      <DirectionArrow orbit={orbit} colour={colour} />
      <RingedDot
        colour={colour}
        ringOpacity={1}
        positionAt={(timeMs) => findScenePosition(orbit, timeMs)}
      />
    </>
  );
}

/** The two objects of a close approach, while the Globe is narrowed to them. */
export function CloseApproach({ colours }: { colours: Color[] }): ReactNode {
  const shown = useStore(useApp().globe, (state) => state.subset);
  if (!shown?.isApproach) return null;
  return shown.noradIds.map((noradId, index) => (
    <ApproachingObject key={index} noradId={noradId} colour={colours[index]!} />
  ));
}
