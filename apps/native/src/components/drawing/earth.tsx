import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { useColour } from "@/hooks/use-colours";
import { AXIS_TILT_DEG, type OrbitSketch } from "@/lib/catalog/orbit-sketch";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";

import { Sphere } from "./sphere";

/** The Earth as a tilted grid, with no land. */
export function Earth({ x, y, radius }: OrbitSketch["earth"]): ReactNode {
  const payload = useColour("payload");
  return (
    <G transform={`translate(${x} ${y}) rotate(${AXIS_TILT_DEG})`}>
      <Sphere radius={radius} />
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
