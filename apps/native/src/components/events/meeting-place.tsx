import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Circle, G, Line, Path, type PathProps, Svg } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useColours } from "@/hooks/use-colours";
import {
  DISC_RADIUS,
  drawMeeting,
  type MeetingDrawing,
  TRACK_REACH_MS,
} from "@/lib/events/meeting";
import { formatCoordinates, formatDistance, formatDuration } from "@/lib/format";
import type { Conjunction } from "@skyglint/api/events/conjunctions";
import { createOrbit } from "@skyglint/astro/orbit/orbit";

const HALO_RADIUS = DISC_RADIUS + 4;
const VIEW_BOX = `${-HALO_RADIUS} ${-HALO_RADIUS} ${2 * HALO_RADIUS} ${2 * HALO_RADIUS}`;

/** The second is dashed, since night mode leaves no difference of colour. */
function useTrackStrokes(): Pick<PathProps, "stroke" | "strokeWidth" | "strokeDasharray">[] {
  const { glint, ink } = useColours();
  return [
    { stroke: glint, strokeWidth: 2 },
    { stroke: ink, strokeWidth: 2, strokeDasharray: "5 4" },
  ];
}

function Earth({ drawing }: { drawing: MeetingDrawing }): ReactNode {
  const { ground, raised, payload, line, glint } = useColours();
  const strokes = useTrackStrokes();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={HALO_RADIUS} fill={payload} opacity={0.14} />
      <Circle r={DISC_RADIUS} fill={raised} />
      <Path d={drawing.land} fill={payload} opacity={0.4} />
      <Path d={drawing.grid} fill="none" stroke={line} strokeWidth={0.6} />
      <Path d={drawing.night} fill={ground} opacity={0.5} />
      {drawing.tracks.map(({ path, start }, index) => (
        <G key={index}>
          <Path d={path} fill="none" {...strokes[index]} />
          <Circle cx={start.x} cy={start.y} r={4} fill={strokes[index]!.stroke} />
        </G>
      ))}
      <Circle r={11} fill={glint} fillOpacity={0.2} stroke={glint} />
    </Svg>
  );
}

function Legend({ names }: { names: string[] }): ReactNode {
  const strokes = useTrackStrokes();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {names.map((name, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <Svg width={23} height={2}>
            <Line x2={23} y1={1} y2={1} {...strokes[index]} />
          </Svg>
          <Text variant="caption" className="text-ink shrink">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The feed gives no place, so it is worked out from the orbits in the phone's catalog. */
export function MeetingPlace({ conjunction }: { conjunction: Conjunction }): ReactNode {
  const { primary, secondary, tca } = conjunction;
  const first = useCatalogObject(primary.noradId)?.elements;
  const second = useCatalogObject(secondary.noradId)?.elements;
  const drawing = useMemo(
    () =>
      first && second && drawMeeting([createOrbit(first), createOrbit(second)], Date.parse(tca)),
    [first, second, tca],
  );
  if (!drawing) return null;

  const { place } = drawing;
  return (
    <Section title="Where the paths cross">
      <Card className="items-center gap-3">
        <View
          accessible
          role="img"
          aria-label="The two paths over the Earth"
          className="w-full max-w-80"
        >
          <View className="aspect-square w-full">
            <Earth drawing={drawing} />
          </View>
        </View>
        <Legend names={[primary.name, secondary.name]} />
        <View className="gap-1">
          <Text className="text-center font-medium">
            {formatDistance(place.altitudeKm)} above {formatCoordinates(place)}
          </Text>
          <Text variant="caption" className="text-center">
            The dots show each object {formatDuration(TRACK_REACH_MS)} earlier. Night is shaded.
          </Text>
        </View>
      </Card>
    </Section>
  );
}
