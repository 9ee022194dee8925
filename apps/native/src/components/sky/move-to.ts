import type { ViewStyle } from "react-native";

import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

/** Always the same array, which Reanimated then does not send to the view again. */
const PARKED = [{ translateX: -1000 }, { translateY: -1000 }];

/** Puts a view at a point. With no point it is parked off the screen, where it takes no touches. */
export function moveTo(
  point: ScreenPoint | null | undefined,
  turnRad: number = 0,
): Pick<ViewStyle, "transform"> {
  "worklet";
  if (!point) return { transform: PARKED };
  return {
    transform: [{ translateX: point.x }, { translateY: point.y }, { rotate: `${turnRad}rad` }],
  };
}
