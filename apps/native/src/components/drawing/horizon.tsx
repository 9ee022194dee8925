import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";

const EARTH = { cx: 180, cy: 604 };
const EARTH_RADIUS = 520;
const AIR_HEIGHTS = [3, 7, 13];
const STARS = "M22 30h.1M58 62h.1M96 14h.1M141 41h.1M187 12h.1M246 54h.1M281 10h.1M341 58h.1";

const TRAILS = {
  ascent: { d: "M150 85C156 44 220 22 310 24", cx: 310, cy: 24 },
  orbit: { d: "M0 74Q130 18 268 34", cx: 268, cy: 34 },
};

/** A strip of decoration: one glint over the edge of the Earth. */
export function Horizon({ trail }: { trail: keyof typeof TRAILS }): ReactNode {
  const { raised, muted, payload, glint } = useColours();
  const { d, ...tip } = TRAILS[trail];
  return (
    <View aria-hidden className="aspect-[3/1] w-full">
      <Svg width="100%" height="100%" viewBox="0 0 360 120">
        <Path d={STARS} stroke={muted} strokeWidth={1.6} strokeLinecap="round" />
        {AIR_HEIGHTS.map((height) => (
          <Circle key={height} {...EARTH} r={EARTH_RADIUS + height} fill={payload} opacity={0.08} />
        ))}
        <Circle {...EARTH} r={EARTH_RADIUS} fill={raised} stroke={payload} strokeOpacity={0.6} />
        <Path d={d} fill="none" stroke={glint} strokeOpacity={0.6} strokeWidth={1.25} />
        <Circle {...tip} r={9} fill={glint} opacity={0.16} />
        <Circle {...tip} r={3} fill={glint} />
      </Svg>
    </View>
  );
}
