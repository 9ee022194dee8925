import type { ReactNode } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { WorldMap } from "@/components/drawing/earth";
import { Sparkle } from "@/components/drawing/stars";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import { drawGroundTrack, MAP_HEIGHT, MAP_WIDTH } from "@/lib/catalog/ground-track";
import type { Orbit } from "@skyglint/astro/orbit/orbit";
import { SECOND_MS } from "@skyglint/astro/time";

/** The fastest objects cross one point of the map in this time. */
const REDRAW_MS = 15 * SECOND_MS;

function Track({ orbit }: { orbit: Orbit }): ReactNode {
  const { ground, glint } = useColours();
  const track = drawGroundTrack(orbit, useNow(REDRAW_MS));
  if (!track) return null;
  return (
    <>
      <Path d={track.night} fill={ground} opacity={0.5} />
      <Path d={track.behind} fill="none" stroke={glint} strokeOpacity={0.6} strokeDasharray="2 3" />
      <Path d={track.ahead} fill="none" stroke={glint} strokeWidth={1.5} strokeLinecap="round" />
      <Sparkle {...track.position} />
    </>
  );
}

/** A map of the world, with the object's path over it if it has an orbit. It fills its parent. */
export function GroundTrack({ orbit }: { orbit: Orbit | null }): ReactNode {
  return (
    <View className="flex-1 px-4 pb-3">
      <View aria-hidden className="flex-1">
        <Svg viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`} width="100%" height="100%">
          <WorldMap />
          {orbit && <Track orbit={orbit} />}
        </Svg>
      </View>
      {orbit && (
        <Text variant="caption" className="text-center">
          Where it is now, and its next orbit
        </Text>
      )}
    </View>
  );
}
