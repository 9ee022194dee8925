import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { useColour } from "@/hooks/use-colours";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

/** A field of stars centred on the origin. */
export function Stars({
  width,
  height,
  count,
}: Record<"width" | "height" | "count", number>): ReactNode {
  const ink = useColour("ink");
  // Irrational steps scatter the stars with no pattern, and the same way at every render.
  return range(1, count + 1).map((n) => (
    <Circle
      key={n}
      cx={(((n * n * Math.SQRT2) % 1) - 0.5) * width}
      cy={(((n * n * Math.PI) % 1) - 0.5) * height}
      r={0.5 + ((n * Math.E) % 1) * 0.6}
      opacity={0.15 + ((n * Math.LN2) % 1) * 0.5}
      fill={ink}
    />
  ));
}

export function Sparkle({ x, y, scale = 1 }: ScreenPoint & { scale?: number }): ReactNode {
  const glint = useColour("glint");
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={glint}>
      <Circle r={9} opacity={0.18} />
      <Path d="M0 -11 Q1.2 -1.2 11 0 Q1.2 1.2 0 11 Q-1.2 1.2 -11 0 Q-1.2 -1.2 0 -11" />
    </G>
  );
}
