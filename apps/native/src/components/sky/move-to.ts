import type { ViewStyle } from "react-native";

import type { ScreenPoint } from "@skyglint/astro/projection";

/** Puts a view at a point. With no point it is parked off the screen, where it takes no touches. */
export function moveTo(
  point: ScreenPoint | null | undefined,
  turnRad: number = 0,
): Pick<ViewStyle, "transform"> {
  "worklet";
  const { x, y } = point ?? { x: -1000, y: -1000 };
  return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${turnRad}rad` }] };
}
