import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";

/** A map pin, with its point on the origin. */
export function Pin({ scale }: { scale: number }): ReactNode {
  const colours = useColours();
  return (
    <G transform={`scale(${scale})`} fill={colours.glint}>
      <Ellipse rx={20} ry={6} opacity={0.12} />
      <Ellipse rx={10} ry={3} opacity={0.3} />
      <Path d="M0 0C-4 -8 -12 -13 -12 -22a12 12 0 0 1 24 0C12 -13 4 -8 0 0" />
      <Circle cy={-22} r={4.5} fill={colours["on-glint"]} />
    </G>
  );
}
