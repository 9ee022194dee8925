import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, G, Polyline, Svg } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";
import { formatPoints } from "@/lib/format";
import { createChartView, traceOnChart } from "@/lib/passes/chart/track";
import type { ObjectPass } from "@/lib/passes/passes";

const HORIZON_RADIUS = 18;
const POINT_COUNT = 13;

/** The sky chart in small: a pass's path, in gold where it can be seen. The dot is the rise. */
export function PassThumbnail({ pass }: { pass: ObjectPass }): ReactNode {
  const { glint, muted, line, raised } = useColours();
  const view = createChartView(pass, HORIZON_RADIUS);
  const path = traceOnChart(pass, view, POINT_COUNT);
  const seen = pass.sighting && traceOnChart(pass, view, POINT_COUNT, pass.sighting);
  return (
    <View aria-hidden>
      <Svg width={42} height={42} viewBox="-21 -21 42 42">
        <Circle r={HORIZON_RADIUS} fill={raised} stroke={line} />
        <Circle cx={path[0]?.x} cy={path[0]?.y} r={2} fill={muted} />
        <G fill="none" strokeLinecap="round">
          <Polyline points={formatPoints(path)} stroke={muted} />
          {seen && <Polyline points={formatPoints(seen)} stroke={glint} strokeWidth={2.5} />}
        </G>
      </Svg>
    </View>
  );
}
