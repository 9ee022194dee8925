import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { Circle, G, Path, Rect, Text } from "react-native-svg";

import { Sparkle } from "@/components/drawing/sparkle";
import { useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";

import { Frame } from "./frame";
import { Glow } from "./glow";

const FRIENDS = [
  { initial: "V", colour: "payload", x: -126, y: -88 },
  { initial: "K", colour: "debris", x: 145, y: -53 },
  { initial: "A", colour: "rocket-body", x: -109, y: 109 },
] as const;

function Friends(): ReactNode {
  const colours = useColours();
  return (
    <>
      <Circle r={154} fill="none" stroke={colours.line} />
      {FRIENDS.map(({ initial, colour, x, y }) => (
        <G key={initial} transform={`translate(${x} ${y})`}>
          <Circle r={20} fill={colours.raised} stroke={colours[colour]} strokeWidth={1.25} />
          <Text
            y={6.5}
            textAnchor="middle"
            fontFamily={FONTS.display}
            fontSize={19}
            fill={colours[colour]}
          >
            {initial}
          </Text>
        </G>
      ))}
    </>
  );
}

/** A satellite held in the crosshair, with friends in orbit around it. */
export function TargetPicture(): ReactNode {
  const { line, muted, ink, glint, "on-glint": onGlint } = useColours();
  return (
    <Frame>
      <Glow colour="payload" rx={185} ry={185} />
      <Friends />
      <G fill="none" strokeLinecap="round">
        {range(0, 360, 6).map((angleDeg) => (
          <Path
            key={angleDeg}
            d={`M0 -116v${angleDeg % 30 === 0 ? 10 : 4}`}
            transform={`rotate(${angleDeg})`}
            stroke={muted}
            strokeOpacity={0.6}
          />
        ))}
        <Circle r={84} stroke={line} strokeWidth={8} />
        <Path d="M0 -84A84 84 0 1 1 -72.7 -42" stroke={glint} strokeWidth={8} />
        <Path d="M-64 0h20M44 0h20M0 -64v20M0 44v20" stroke={ink} strokeWidth={2} />
      </G>
      <Glow colour="glint" rx={60} ry={60} />
      <Sparkle x={0} y={0} scale={2.5} />
      <Rect x={34} y={106} width={124} height={40} rx={20} fill={glint} />
      <Text
        x={96}
        y={132.5}
        textAnchor="middle"
        fontFamily={FONTS.display}
        fontSize={20}
        fill={onGlint}
      >
        +96 points
      </Text>
    </Frame>
  );
}
