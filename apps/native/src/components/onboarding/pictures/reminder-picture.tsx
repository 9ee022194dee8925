import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";

import { Frame } from "./frame";
import { Glow } from "./glow";
import { Tag } from "./tag";
import { Trail } from "./trail";

const BELL =
  "M-27 18q8 -7 8 -24a19 19 0 0 1 14 -18.3a5 5 0 0 1 10 0a19 19 0 0 1 14 18.3q0 17 8 24ZM-8 23a8 8 0 0 0 16 0Z";
const RIPPLE_RADII = [58, 84, 112];

/** A ringing bell, a satellite on its way, and the reminder of it. */
export function ReminderPicture(): ReactNode {
  const { surface, raised, line, payload, glint } = useColours();
  return (
    <Frame>
      <G transform="translate(0 -28)">
        <Glow colour="payload" rx={160} ry={160} />
        <Circle r={RIPPLE_RADII[0]} fill={raised} />
        {RIPPLE_RADII.map((radius, index) => (
          <Circle
            key={radius}
            r={radius}
            fill="none"
            stroke={payload}
            strokeOpacity={0.6 / 2 ** index}
          />
        ))}
        <Path d={BELL} fill={glint} transform="rotate(12)" />
        <Trail from={[-172, 40]} bend={[-130, -150]} to={[84, -112]} />
      </G>
      <Path
        d="M-126 130v11a12 12 0 0 0 12 12h228a12 12 0 0 0 12 -12v-11"
        fill={surface}
        stroke={line}
      />
      <Tag
        x={0}
        y={116}
        width={284}
        title="The Space Station passes over"
        detail="Look west at 21:42"
      />
    </Frame>
  );
}
