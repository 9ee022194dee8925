import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { G, Polyline, Svg } from "react-native-svg";

import { Earth } from "@/components/drawing/earth";
import { Sparkle, Stars } from "@/components/drawing/stars";
import { useColours } from "@/hooks/use-colours";
import { type SketchedOrbit, sketchOrbit } from "@/lib/catalog/orbit-sketch";
import { formatPoints } from "@/lib/format";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

const BOX = { width: 290, height: 196 };
const UNKNOWN_ORBIT: SketchedOrbit = { meanMotion: 12, eccentricity: 0, inclination: 0 };
/** The points of the near half that trail behind the object. */
const TRAIL_INDEXES = range(18, 46, 4);
const OBJECT_INDEX = 47;

function Glint({ path }: { path: ScreenPoint[] }): ReactNode {
  const { glint } = useColours();
  const { x, y } = path[OBJECT_INDEX]!;
  return (
    <>
      <G fill="none" stroke={glint} strokeOpacity={0.22} strokeWidth={2.5}>
        {TRAIL_INDEXES.map((index) => (
          <Polyline key={index} points={formatPoints(path.slice(index, OBJECT_INDEX + 1))} />
        ))}
      </G>
      <Sparkle x={x} y={y} />
    </>
  );
}

/** The Earth with an object on its orbit, filling its parent. With no orbit, the ring is empty. */
export function OrbitDrawing({ orbit }: { orbit: SketchedOrbit | null }): ReactNode {
  const { glint, muted } = useColours();
  const { earth, near, far } = sketchOrbit(orbit ?? UNKNOWN_ORBIT, BOX);
  const ring = orbit ? { stroke: glint } : { stroke: muted, strokeDasharray: "3 6" };
  return (
    <Svg
      viewBox="-220 -115 440 230"
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
    >
      <Stars width={440} height={220} count={47} />
      <Polyline {...ring} points={formatPoints(far)} fill="none" strokeOpacity={0.35} />
      <Earth {...earth} />
      <Polyline {...ring} points={formatPoints(near)} fill="none" strokeOpacity={0.65} />
      {orbit && <Glint path={near} />}
    </Svg>
  );
}
