import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Polyline, Svg } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";
import { formatPoints } from "@/lib/format";
import type { Forecast } from "@/lib/passes/forecast";
import { tracePolar } from "@/lib/passes/polar";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";

const PLOT = { horizonRadius: 18, pointCount: 13 };

/** A pass's path across the sky, in gold where it can be seen. The dot is the rise. */
export function PassThumbnail({ forecast }: { forecast: Forecast }): ReactNode {
  const { glint, muted, line, raised } = useColours();
  const path = tracePolar(forecast, spanOfPass(forecast), PLOT);
  const seen = forecast.sighting && tracePolar(forecast, forecast.sighting, PLOT);
  return (
    <View aria-hidden>
      <Svg width={42} height={42} viewBox="-21 -21 42 42">
        <Circle r={PLOT.horizonRadius} fill={raised} stroke={line} />
        <Polyline points={formatPoints(path)} fill="none" stroke={muted} strokeWidth={1.5} />
        <Circle cx={path[0]?.x} cy={path[0]?.y} r={2.5} fill={muted} />
        {seen && (
          <Polyline
            points={formatPoints(seen)}
            fill="none"
            stroke={glint}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}
