import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, G, Line, Path, Polyline, Svg, Text } from "react-native-svg";

import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";
import { formatCompassPoint, formatDegrees, formatPoints } from "@/lib/format";
import { describePass } from "@/lib/passes/format";
import { lookAtObject, type ObjectPass } from "@/lib/passes/passes";
import { toPolar, tracePolar } from "@/lib/passes/polar";
import { DEG_PER_RAD } from "@skyglint/astro/geometry/angles";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

const LAYER = {
  viewBox: "-144 -144 288 288",
  width: "100%",
  height: "100%",
  style: StyleSheet.absoluteFill,
};
const PLOT = { horizonRadius: 122, pointCount: 81 };
/** The points of the path that get an arrowhead. */
const ARROW_INDEXES = [26, 54];

const THUMBNAIL = { horizonRadius: 18, pointCount: 13 };

function locate(azimuthDeg: number, elevationDeg: number): ScreenPoint {
  return toPolar({ azimuthDeg, elevationDeg }, PLOT.horizonRadius);
}

function Grid(): ReactNode {
  const { surface, line, muted, ink } = useColours();
  return (
    <G fontFamily={FONTS.medium} fontSize={12}>
      <Circle r={PLOT.horizonRadius} fill={surface} stroke={muted} strokeOpacity={0.5} />
      {range(0, 360, 15).map((azimuthDeg) => {
        const from = locate(azimuthDeg, 0);
        const to = locate(azimuthDeg, azimuthDeg % 90 === 0 ? 90 : 4);
        return <Line key={azimuthDeg} x1={from.x} y1={from.y} x2={to.x} y2={to.y} stroke={line} />;
      })}
      {[30, 60].map((elevationDeg) => {
        const { y } = locate(0, elevationDeg);
        return (
          <G key={elevationDeg}>
            <Circle r={-y} fill="none" stroke={line} />
            <Text x={4} y={y - 4} fill={muted}>
              {formatDegrees(elevationDeg)}
            </Text>
          </G>
        );
      })}
      {range(0, 360, 90).map((azimuthDeg) => {
        const { x, y } = locate(azimuthDeg, -10);
        return (
          <Text key={azimuthDeg} x={x} y={y + 4.5} textAnchor="middle" fill={ink}>
            {formatCompassPoint(azimuthDeg)}
          </Text>
        );
      })}
    </G>
  );
}

function Arrowhead({ at, toward }: Record<"at" | "toward", ScreenPoint | undefined>): ReactNode {
  const { ink } = useColours();
  if (!at || !toward) return null;
  const turnDeg = Math.atan2(toward.y - at.y, toward.x - at.x) * DEG_PER_RAD;
  const transform = `translate(${at.x} ${at.y}) rotate(${turnDeg})`;
  return <Path d="M6 0 L-5 -5 L-2.5 0 L-5 5 Z" fill={ink} transform={transform} />;
}

function Track({ pass }: { pass: ObjectPass }): ReactNode {
  const { glint, muted } = useColours();
  const path = tracePolar(pass, spanOfPass(pass), PLOT);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Polyline points={formatPoints(path)} stroke={muted} strokeWidth={1.5} />
      {pass.sighting && (
        <Polyline
          points={formatPoints(tracePolar(pass, pass.sighting, PLOT))}
          stroke={glint}
          strokeWidth={3.5}
        />
      )}
      {ARROW_INDEXES.map((index) => (
        <Arrowhead key={index} at={path[index]} toward={path[index + 1]} />
      ))}
    </G>
  );
}

// A drawing of its own, so that each second's move does not redraw the plot.
function LivePosition({ pass }: { pass: ObjectPass }): ReactNode {
  const { good, ground } = useColours();
  const look = lookAtObject(pass, useNow());
  if (!look) return null;
  const { x, y } = toPolar(look, PLOT.horizonRadius);
  return (
    <Svg {...LAYER}>
      <Circle cx={x} cy={y} r={14} fill={good} fillOpacity={0.22} />
      <Circle
        testID="live-position"
        cx={x}
        cy={y}
        r={6.5}
        fill={good}
        stroke={ground}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** The sky as a compass, with the horizon at its rim. The part that can be seen is in gold. */
export function PolarPlot({ pass, isUp }: { pass: ObjectPass; isUp: boolean }): ReactNode {
  const times = useTimeFormat();
  return (
    <View
      accessible
      role="img"
      aria-label={`The path across the sky. ${describePass(pass, times)}`}
      className="w-full max-w-76 self-center"
    >
      <View className="aspect-square w-full">
        <Svg {...LAYER}>
          <Grid />
          <Track pass={pass} />
        </Svg>
        {isUp && <LivePosition pass={pass} />}
      </View>
    </View>
  );
}

/** A pass's path across the sky, in gold where it can be seen. The dot is the rise. */
export function PassThumbnail({ pass }: { pass: ObjectPass }): ReactNode {
  const { glint, muted, line, raised } = useColours();
  const path = tracePolar(pass, spanOfPass(pass), THUMBNAIL);
  const seen = pass.sighting && tracePolar(pass, pass.sighting, THUMBNAIL);
  return (
    <View aria-hidden>
      <Svg width={42} height={42} viewBox="-21 -21 42 42">
        <Circle r={THUMBNAIL.horizonRadius} fill={raised} stroke={line} />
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
