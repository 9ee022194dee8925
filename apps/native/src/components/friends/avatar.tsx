import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, G, Svg, Text } from "react-native-svg";

import { type ColourName, useColours } from "@/hooks/use-colours";
import type { SessionUser } from "@/lib/account/session";
import { FONTS } from "@/lib/fonts";

const HUES: ColourName[] = ["payload", "rocket-body", "debris", "good", "glint"];

/** A player's initial as a planet. Their id picks its colour and its satellite's position. */
export function Avatar({ player, size = 40 }: { player: SessionUser; size?: number }): ReactNode {
  const colours = useColours();
  const seed = Number.parseInt(player.id.slice(-6), 16);
  const hue = colours[HUES[seed % HUES.length] ?? "glint"];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-20 -20 40 40">
        <Circle r={17.5} fill="none" stroke={colours.line} strokeWidth={0.75} />
        <G transform={`rotate(${seed % 359})`}>
          <Circle r={17.5} fill="none" stroke={hue} strokeOpacity={0.6} strokeDasharray="24 100" />
          <Circle cx={17.5} r={2} fill={hue} />
        </G>
        <Circle r={13} fill={hue} fillOpacity={0.22} />
        <Text y={5} textAnchor="middle" fontFamily={FONTS.display} fontSize={15} fill={colours.ink}>
          {player.handle.charAt(0).toUpperCase()}
        </Text>
      </Svg>
    </View>
  );
}
