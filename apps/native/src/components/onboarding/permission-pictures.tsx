import { type ReactNode, useId } from "react";
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop, Text } from "react-native-svg";

import { Pin } from "@/components/drawing/earth";
import { useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";

import { Frame, Glow, Tag, Trail } from "./picture-parts";

const RADIUS = 168;
const COMPASS = {
  N: { x: 0, y: -66 },
  E: { x: 148, y: 5 },
  S: { x: 0, y: 49 },
  W: { x: -148, y: 5 },
};

const BELL =
  "M-27 18q8 -7 8 -24a19 19 0 0 1 14 -18.3a5 5 0 0 1 10 0a19 19 0 0 1 14 18.3q0 17 8 24ZM-8 23a8 8 0 0 0 16 0Z";
const RIPPLE_RADII = [58, 84, 112];

/** The sky over one place, with passes across it. */
export function DomePicture(): ReactNode {
  const { payload, surface, line, muted, debris } = useColours();
  const id = useId();
  return (
    <Frame>
      <G transform="translate(0 62)">
        <Defs>
          <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={RADIUS}>
            <Stop offset={0.3} stopColor={payload} stopOpacity={0.03} />
            <Stop offset={0.85} stopColor={payload} stopOpacity={0.14} />
            <Stop offset={1} stopColor={payload} stopOpacity={0.34} />
          </RadialGradient>
        </Defs>
        <Path d={`M${-RADIUS} 0A${RADIUS} ${RADIUS} 0 0 1 ${RADIUS} 0`} fill={`url(#${id})`} />
        <Ellipse rx={RADIUS} ry={58} fill={surface} stroke={payload} strokeOpacity={0.55} />
        <Glow colour="payload" rx={RADIUS} ry={58} />
        <G fill="none">
          <Ellipse rx={104} ry={32} stroke={line} />
          <Path d="M-134 0H134" stroke={line} />
          <Path
            d="M-64 -54C-30 -150 96 -160 140 -32M-150 -26C-130 -120 -70 -160 -22 -58"
            stroke={muted}
            strokeOpacity={0.5}
            strokeDasharray="2 5"
          />
        </G>
        <Circle cx={117} cy={-79} r={3.5} fill={payload} />
        <Circle cx={-96.5} cy={-115.5} r={3} fill={debris} />
        {Object.entries(COMPASS).map(([point, position]) => (
          <Text
            key={point}
            {...position}
            textAnchor="middle"
            fontFamily={FONTS.medium}
            fontSize={13}
            fill={muted}
          >
            {point}
          </Text>
        ))}
        <Trail from={[-122, 40]} bend={[-96, -138]} to={[44, -140]} />
        <Pin scale={1.45} />
      </G>
    </Frame>
  );
}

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
        detail="21:42, high in the west, four minutes"
      />
    </Frame>
  );
}
