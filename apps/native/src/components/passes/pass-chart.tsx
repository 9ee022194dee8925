import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Circle, Polyline, Svg } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import { formatCompassName, formatPoints } from "@/lib/format";
import { createSkyChart, type SkyChart } from "@/lib/passes/chart/sky-chart";
import { type ChartView, locateOnChart, traceOnChart } from "@/lib/passes/chart/track";
import type { ObjectPass } from "@/lib/passes/passes";
import { type ObjectSighting, nakedEyeSightingOf, spanOfSighting } from "@/lib/passes/sightings";

import { ChartDrawing } from "./chart-drawing";

const MIN_SIZE = 260;
const MAX_SIZE = 420;
/** What the headers above and the main button below take of the screen. */
const SURROUND_HEIGHT = 296;
const SIDE_MARGIN = 8;
const TRAIN_POINT_COUNT = 25;

interface PassChartProps {
  pass: ObjectPass;
  sighting: ObjectSighting | null;
  /** Marks where the object is at this second. */
  isLive: boolean;
}

function LivePosition({ pass, view }: { pass: ObjectPass; view: ChartView }): ReactNode {
  const { good, ground } = useColours();
  const point = locateOnChart(pass, useNow(), view);
  if (!point) return null;
  const centre = { cx: point.x, cy: point.y, fill: good };
  return (
    <>
      <Circle {...centre} r={14} fillOpacity={0.22} />
      <Circle {...centre} testID="live-position" r={6.5} stroke={ground} strokeWidth={2} />
    </>
  );
}

/** The stretch of its leader's track along which a train is strung out. */
function LiveTrain({
  pass,
  sighting,
  view,
}: {
  pass: ObjectPass;
  sighting: ObjectSighting;
  view: ChartView;
}): ReactNode {
  const { good } = useColours();
  const nowMs = useNow();
  const { fromMs, toMs } = sighting;
  const lagMs = spanOfSighting(sighting).toMs - toMs;
  const stretch = { fromMs: clamp(nowMs - lagMs, fromMs, toMs), toMs: clamp(nowMs, fromMs, toMs) };
  return (
    <Polyline
      points={formatPoints(traceOnChart(pass, view, TRAIN_POINT_COUNT, stretch))}
      fill="none"
      stroke={good}
      strokeWidth={14}
      strokeOpacity={0.4}
      strokeLinecap="round"
    />
  );
}

// A hook of its own, so that the React Compiler makes the chart again only when one of these changes.
function useSkyChart(pass: ObjectPass, size: number): SkyChart {
  return createSkyChart({ ...pass, sighting: nakedEyeSightingOf(pass) }, useTimeFormat(), size);
}

/** A pass among the stars of that moment, as they are seen from the ground. */
export function PassChart({ pass, sighting, isLive }: PassChartProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const room = Math.min(width - 2 * SIDE_MARGIN, height - SURROUND_HEIGHT);
  const size = clamp(Math.floor(room), MIN_SIZE, MAX_SIZE);
  const chart = useSkyChart(pass, size);
  const { view } = chart;
  const frame = { width: size, height: size, viewBox: `${-size / 2} ${-size / 2} ${size} ${size}` };
  return (
    <View className="items-center gap-1">
      <View accessible role="img" aria-label="A chart of its path across the sky">
        <Svg {...frame}>
          <ChartDrawing chart={chart} />
        </Svg>
        {/* A drawing of its own, so that each second's move does not redraw the stars. */}
        {isLive && (
          <Svg {...frame} style={StyleSheet.absoluteFill}>
            {sighting?.train ? (
              <LiveTrain pass={pass} sighting={sighting} view={view} />
            ) : (
              <LivePosition pass={pass} view={view} />
            )}
          </Svg>
        )}
      </View>
      <Text variant="caption" className="text-center">
        Face {formatCompassName(view.facingDeg)}. The middle is straight overhead.
      </Text>
    </View>
  );
}
