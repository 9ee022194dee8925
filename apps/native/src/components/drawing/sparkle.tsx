import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { useColour } from "@/hooks/use-colours";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

export function Sparkle({ x, y, scale = 1 }: ScreenPoint & { scale?: number }): ReactNode {
  const glint = useColour("glint");
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={glint}>
      <Circle r={9} opacity={0.18} />
      <Path d="M0 -11 Q1.2 -1.2 11 0 Q1.2 1.2 0 11 Q-1.2 1.2 -11 0 Q-1.2 -1.2 0 -11" />
    </G>
  );
}
