import { range } from "es-toolkit";
import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import {
  Circle,
  Defs,
  Ellipse,
  G,
  Path,
  Polyline,
  RadialGradient,
  Stop,
  Svg,
} from "react-native-svg";

import { useColours } from "@/hooks/use-colours";
import {
  AXIS_TILT_DEG,
  type OrbitSketch,
  type SketchedOrbit,
  sketchOrbit,
} from "@/lib/detail/orbit-sketch";
import { formatPoints } from "@/lib/format/drawing";
import { RAD_PER_DEG } from "@skyglint/astro/angles";
import type { ScreenPoint } from "@skyglint/astro/projection";

const BOX = { width: 290, height: 196 };
const UNKNOWN_ORBIT: SketchedOrbit = { meanMotion: 12, eccentricity: 0, inclination: 0 };
/** The points of the near half that trail behind the object. */
const TRAIL_INDEXES = range(18, 46, 4);
const OBJECT_INDEX = 47;

// Irrational steps scatter the stars with no pattern, and alike each time.
const STARS = range(1, 48).map((n) => ({
  cx: ((n * n * Math.SQRT2) % 1) * 440 - 220,
  cy: ((n * n * Math.PI) % 1) * 220 - 110,
  r: 0.5 + ((n * Math.E) % 1) * 0.6,
  opacity: 0.15 + ((n * Math.LN2) % 1) * 0.5,
}));

function Earth({ x, y, radius }: OrbitSketch["earth"]): ReactNode {
  const { ground, payload } = useColours();
  const id = useId();
  return (
    <G transform={`translate(${x} ${y}) rotate(${AXIS_TILT_DEG})`}>
      <Defs>
        <RadialGradient id={`${id}air`}>
          <Stop offset={0.78} stopColor={payload} stopOpacity={0.32} />
          <Stop offset={0.86} stopColor={payload} stopOpacity={0.08} />
          <Stop offset={1} stopColor={payload} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}day`} cx="28%" cy="22%" fx="28%" fy="22%" r="85%">
          <Stop offset={0} stopColor={payload} stopOpacity={0.7} />
          <Stop offset={0.55} stopColor={payload} stopOpacity={0.22} />
          <Stop offset={1} stopColor={payload} stopOpacity={0.02} />
        </RadialGradient>
      </Defs>
      <Circle r={radius * 1.25} fill={`url(#${id}air)`} />
      <Circle r={radius} fill={ground} />
      <Circle r={radius} fill={`url(#${id}day)`} />
      <G fill="none" stroke={payload} strokeOpacity={0.22} strokeWidth={0.75}>
        {[15, 45, 75].map((lonDeg) => (
          <Ellipse key={lonDeg} rx={radius * Math.sin(lonDeg * RAD_PER_DEG)} ry={radius} />
        ))}
        {range(-60, 90, 30).map((latDeg) => {
          const half = radius * Math.cos(latDeg * RAD_PER_DEG);
          const level = radius * Math.sin(latDeg * RAD_PER_DEG);
          return (
            <Path key={latDeg} d={`M${-half} ${level} Q0 ${level + half / 4} ${half} ${level}`} />
          );
        })}
      </G>
    </G>
  );
}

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
      <G transform={`translate(${x} ${y})`} fill={glint}>
        <Circle r={9} opacity={0.18} />
        <Path d="M0 -11 Q1.2 -1.2 11 0 Q1.2 1.2 0 11 Q-1.2 1.2 -11 0 Q-1.2 -1.2 0 -11" />
      </G>
    </>
  );
}

/** The Earth with an object on its orbit, filling its parent. With no orbit, the ring is empty. */
export function OrbitDrawing({ orbit }: { orbit: SketchedOrbit | null }): ReactNode {
  const { glint, ink, muted } = useColours();
  const { earth, near, far } = sketchOrbit(orbit ?? UNKNOWN_ORBIT, BOX);
  const ring = orbit ? { stroke: glint } : { stroke: muted, strokeDasharray: "3 6" };
  return (
    <Svg
      viewBox="-220 -115 440 230"
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={ink} />
      ))}
      <Polyline {...ring} points={formatPoints(far)} fill="none" strokeOpacity={0.35} />
      <Earth {...earth} />
      <Polyline {...ring} points={formatPoints(near)} fill="none" strokeOpacity={0.65} />
      {orbit && <Glint path={near} />}
    </Svg>
  );
}
