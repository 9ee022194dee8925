import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";

export const CROSSHAIR_SIZE = 64;
const RING_RADIUS = 28;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function HoldRing({ progress }: { progress: SharedValue<number> }): ReactNode {
  const { ink, glint } = useColours();
  const filled = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - progress.get()) }));
  return (
    <>
      <Circle r={RING_RADIUS} stroke={ink} strokeOpacity={0.25} strokeWidth={4} />
      <AnimatedCircle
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
