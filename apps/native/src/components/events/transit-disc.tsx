import { range } from "es-toolkit";
import { type ReactNode, useId } from "react";
import { View } from "react-native";
import { Circle, Defs, G, Path, RadialGradient, Stop, Svg } from "react-native-svg";

import { moonPhase } from "@/components/drawing/paths";
import { Text } from "@/components/ui/text";
import { useColours } from "@/hooks/use-colours";
import { isInStrip, type ObjectTransit } from "@/lib/events/transits";
import { wrap360 } from "@skyglint/astro/geometry/angles";

const RADIUS = 100;
const PATH_END = 128;
const HALF_SIZE = 136;
/** A station with its solar panels, flying upwards. It is drawn far larger than it looks. */
const STATION = "m-1.5 -5h3v4h3v-5h4.5v12h-4.5v-5h-3v4h-3v-4h-3v5h-4.5v-12h4.5v5h3z";
/** As in a photograph made of several frames. */
const STATIONS = range(-2, 3)
  .map((index) => `M0 ${index * 38}${STATION}`)
  .join("");

function Disc({ transit }: { transit: ObjectTransit }): ReactNode {
  const { glint, ink, muted } = useColours();
  if (transit.body === "sun") return <Circle r={RADIUS} fill={glint} />;
  return (
    <G transform={`rotate(${transit.sunwardDeg})`}>
      <Circle r={RADIUS} fill={muted} fillOpacity={0.3} />
      <Path d={moonPhase(RADIUS, transit.elongationDeg)} fill={ink} />
    </G>
  );
}

export function TransitThumbnail({ transit }: { transit: ObjectTransit }): ReactNode {
  const { surface } = useColours();
  return (
    <Svg width={32} height={32} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Disc transit={transit} />
      <Path
        d={`M0 ${RADIUS}V${-RADIUS}`}
        transform={`rotate(${transit.headingDeg})`}
        stroke={surface}
        strokeWidth={12}
      />
    </Svg>
  );
}

/** The disc the right way up, and the path across it from the centre line and from the observer. */
export function TransitPicture({ transit }: { transit: ObjectTransit }): ReactNode {
  const { glint, ink, ground, muted } = useColours();
  const id = useId();
  const { body, headingDeg, offsetRadii } = transit;
  const glow =
    body === "sun" ? { stopColor: glint, stopOpacity: 0.3 } : { stopColor: ink, stopOpacity: 0.08 };
  const oClock = Math.round(wrap360(headingDeg) / 30) || 12;

  return (
    <View
      accessible
      role="img"
      aria-label={`It crosses the disc towards ${oClock} o’clock.`}
      className="items-center"
    >
      <Svg
        width={208}
        height={208}
        viewBox={`${-HALF_SIZE} ${-HALF_SIZE} ${2 * HALF_SIZE} ${2 * HALF_SIZE}`}
      >
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={RADIUS / HALF_SIZE} {...glow} />
            <Stop offset={1} {...glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={HALF_SIZE} fill={`url(#${id})`} />
        <Disc transit={transit} />
        <G transform={`rotate(${headingDeg})`} fill="none" strokeWidth={2} strokeLinecap="round">
          <Path
            d={`M0 ${PATH_END}V${RADIUS + 6}M0 ${-RADIUS - 6}V${-PATH_END}m-6 7l6 -7l6 7`}
            stroke={muted}
          />
          <Path d={STATIONS} fill={ground} />
          {isInStrip(transit) && (
            <Path
              d={`M${(offsetRadii * RADIUS).toFixed(1)} ${RADIUS}V${-RADIUS}`}
              stroke={ground}
              strokeDasharray="5 7"
            />
          )}
        </G>
      </Svg>
      {isInStrip(transit) && <Text variant="caption">Dashed: its path from where you are</Text>}
    </View>
  );
}
