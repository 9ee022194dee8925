import { range } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { formatCompassPoint } from "@/lib/format/directions";
import { type Pointing, pointingStore } from "@/lib/sky/pointing";
import { project, type ScreenPoint, type Viewport } from "@skyglint/astro/projection";
import { toDirection } from "@skyglint/astro/vectors";

import { moveTo } from "./move-to";

const AZIMUTHS_DEG = range(0, 360, 45);
/** Under the horizon, where no label goes. */
const DIRECTIONS = AZIMUTHS_DEG.map((azimuthDeg) =>
  toDirection({ azimuthDeg, elevationDeg: -2.8 }),
);

interface CompassPointProps {
  index: number;
  points: SharedValue<(ScreenPoint | null)[]>;
}

function CompassPoint({ index, points }: CompassPointProps): ReactNode {
  const position = useAnimatedStyle(() => moveTo(points.get()[index]));
  return (
    <Animated.View aria-hidden style={[{ position: "absolute", pointerEvents: "none" }, position]}>
      <Text variant="section" allowFontScaling={false} className="-mt-3.5 -ml-6 w-12 text-center">
        {formatCompassPoint(AZIMUTHS_DEG[index]!)}
      </Text>
    </Animated.View>
  );
}

export function CompassPoints({ viewport }: { viewport: Viewport }): ReactNode {
  const pointing = pointingStore(useServices());
  const points = useSharedValue<(ScreenPoint | null)[]>([]);

  useEffect(() => {
    function place({ axes }: Pointing): void {
      if (axes) points.set(DIRECTIONS.map((direction) => project(direction, axes, viewport)));
    }
    return pointing.subscribe(place);
  }, [pointing, points, viewport]);

  return AZIMUTHS_DEG.map((azimuthDeg, index) => (
    <CompassPoint key={azimuthDeg} index={index} points={points} />
  ));
}
