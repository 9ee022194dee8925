import { range } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";

import { EarthMap } from "@/components/drawing/earth-map";
import { type ColourName, useColour } from "@/hooks/use-colours";
import { TWO_PI } from "@skyglint/astro/geometry/angles";
import { MINUTE_MS } from "@skyglint/astro/time";

import { Frame } from "./frame";
import { Trail } from "./trail";

const EARTH_RADIUS = 112;
const ATLANTIC = { latDeg: 22, lonDeg: -22 };
const CYCLE_MS = 8 * MINUTE_MS;

interface DotsProps {
  colour: ColourName;
  count: number;
  size: number;
}

/** One path for all the dots of a colour. Like the real ones, most are in low orbits. */
function Dots({ colour, count, size }: DotsProps): ReactNode {
  const dots = range(count, 2 * count).map((n) => {
    const angleRad = ((n * n * Math.SQRT2) % 1) * TWO_PI;
    const radius = EARTH_RADIUS + 6 + 12 * ((n * Math.E) % 1) + 56 * ((n * n * Math.LN2) % 1) ** 3;
    return `M${(radius * Math.cos(angleRad)).toFixed(1)} ${(radius * Math.sin(angleRad)).toFixed(1)}h.1`;
  });
  return (
    <Path
      d={dots.join("")}
      stroke={useColour(colour)}
      strokeWidth={size}
      strokeOpacity={0.85}
      strokeLinecap="round"
    />
  );
}

/** Turns its drawing slowly, unless motion is reduced. */
function Orbiting({
  turnsPerCycle,
  children,
}: {
  turnsPerCycle: number;
  children: ReactNode;
}): ReactNode {
  const turns = useSharedValue(0);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360}deg` }] }));
  useEffect(() => {
    turns.set(
      withRepeat(withTiming(turnsPerCycle, { duration: CYCLE_MS, easing: Easing.linear }), -1),
    );
  }, [turns, turnsPerCycle]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, turned]}>
      <Frame>{children}</Frame>
    </Animated.View>
  );
}

export function GlobePicture(): ReactNode {
  return (
    <>
      <Frame>
        <EarthMap centre={ATLANTIC} radius={EARTH_RADIUS} />
      </Frame>
      <Orbiting turnsPerCycle={-2}>
        <Dots colour="debris" count={170} size={1.7} />
        <Dots colour="payload" count={380} size={1.1} />
      </Orbiting>
      <Orbiting turnsPerCycle={3}>
        <Dots colour="payload" count={84} size={2.4} />
        <Dots colour="rocket-body" count={36} size={2.6} />
      </Orbiting>
      <Frame>
        <Trail from={[-150, 84]} bend={[30, 84]} to={[140, -66]} />
      </Frame>
    </>
  );
}
