import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { moveTo } from "@/components/gl/scene-canvas";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useColours } from "@/hooks/use-colours";
import { formatCompassPoint } from "@/lib/format";
import { COMPASS_AZIMUTHS_DEG, placeCompassPoints, type SkyFrame } from "@/lib/sky/label-placement";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

export const CROSSHAIR_SIZE = 64;
const RING_RADIUS = 28;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CompassPointProps {
  index: number;
  points: SharedValue<Record<number, ScreenPoint>>;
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
        {formatCompassPoint(COMPASS_AZIMUTHS_DEG[index]!)}
      </Text>
    </Animated.View>
  );
}

function HoldRing({ progress }: { progress: SharedValue<number> }): ReactNode {
  const { ink, glint } = useColours();
  const filled = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - progress.get()) }));
  return (
    <>
      <Circle r={RING_RADIUS} stroke={ink} strokeOpacity={0.25} strokeWidth={4} />
      <AnimatedCircle
        testID="hold-ring"
        r={RING_RADIUS}
        stroke={glint}
        strokeWidth={4}
        strokeDasharray={[RING_LENGTH, RING_LENGTH]}
        transform="rotate(-90)"
        animatedProps={filled}
      />
    </>
  );
}

export function CompassPoints({ frame }: { frame: SkyFrame }): ReactNode {
  const { pointing } = useApp();
  const points = useSharedValue<Record<number, ScreenPoint>>({});

  useEffect(
    () => pointing.subscribe(({ axes }) => axes && points.set(placeCompassPoints(axes, frame))),
    [frame, pointing, points],
  );

  return COMPASS_AZIMUTHS_DEG.map((azimuthDeg, index) => (
    <CompassPoint key={azimuthDeg} index={index} points={points} />
  ));
}

/** With a `holdProgress` it has a ring, which fills as that goes from 0 to 1. */
export function Crosshair({
  holdProgress,
}: {
  holdProgress: SharedValue<number> | null;
}): ReactNode {
  const { ink } = useColours();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Svg width={CROSSHAIR_SIZE} height={CROSSHAIR_SIZE} viewBox="-32 -32 64 64" fill="none">
        <Path
          d="M-20 0h8M12 0h8M0 -20v8M0 12v8"
          stroke={ink}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        {holdProgress && <HoldRing progress={holdProgress} />}
      </Svg>
    </View>
  );
}
