import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { Circle } from "react-native-svg";

import { useColour } from "@/hooks/use-colours";

/** A field of stars centred on the origin. */
export function Stars({
  width,
  height,
  count,
}: Record<"width" | "height" | "count", number>): ReactNode {
  const ink = useColour("ink");
  // Irrational steps scatter the stars with no pattern, and alike each time.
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
