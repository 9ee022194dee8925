import { range } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { formatCompassPoint } from "@/lib/format";
import type { SkyFrame } from "@/lib/sky/label-placement";
import type { Pointing } from "@/lib/sky/pointing";
import { toDirection } from "@skyglint/astro/geometry/vectors";
import { isInside, project, type ScreenPoint } from "@skyglint/astro/pointing/projection";

import { moveTo } from "./move-to";

/** All sixteen, since the screen is only some 35° across. */
const AZIMUTHS_DEG = range(16).map((index) => index * 22.5);
/** Under the horizon, where no label goes. */
const DIRECTIONS = AZIMUTHS_DEG.map((azimuthDeg) =>
  toDirection({ azimuthDeg, elevationDeg: -2.8 }),
);
/** Lets a name slide wholly off the screen before it is parked. */
const MARGIN = 24;

interface CompassPointProps {
  index: number;
  points: SharedValue<(ScreenPoint | null)[]>;
}

function CompassPoint({ index, points }: CompassPointProps): ReactNode {
  const position = useAnimatedStyle(() => moveTo(points.get()[index]));
  return (
    <Animated.View aria-hidden style={[{ position: "absolute", pointerEvents: "none" }, position]}>
      <Text
        variant={index % 2 === 0 ? "section" : "caption"}
        allowFontScaling={false}
        className="-mt-3.5 -ml-6 w-12 text-center leading-7"
      >
        {formatCompassPoint(AZIMUTHS_DEG[index]!)}
      </Text>
    </Animated.View>
  );
}

export function CompassPoints({ frame }: { frame: SkyFrame }): ReactNode {
  const { pointing } = useApp();
  const points = useSharedValue<(ScreenPoint | null)[]>([]);

  useEffect(() => {
    const box = {
      left: -MARGIN,
      top: -MARGIN,
      right: frame.clear.right + MARGIN,
      bottom: frame.clear.bottom,
    };

    function place({ axes }: Pointing): void {
      if (!axes) return;
      const projected = DIRECTIONS.map((direction) => project(direction, axes, frame.viewport));
      points.set(projected.map((point) => (point && isInside(point, box) ? point : null)));
    }

    return pointing.subscribe(place);
  }, [frame, pointing, points]);

  return AZIMUTHS_DEG.map((azimuthDeg, index) => (
    <CompassPoint key={azimuthDeg} index={index} points={points} />
  ));
}
