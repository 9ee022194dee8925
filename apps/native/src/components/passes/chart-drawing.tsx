import { round } from "es-toolkit";
import type { ReactNode } from "react";
import {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  Polyline,
  RadialGradient,
  Stop,
  Text,
} from "react-native-svg";

import { arrowhead, disc, moonPhase } from "@/components/drawing/paths";
import { useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";
import { formatPoints } from "@/lib/format";
import { LABEL_SIZE } from "@/lib/passes/chart/labels";
import type { SkyChart } from "@/lib/passes/chart/sky-chart";

const DISC_RADIUS = 5.5;
/** From the middle of a line of text down to its baseline. */
const BASELINE_OFFSET = 4;
const LABEL_LOOKS = {
  event: { colour: "glint", font: FONTS.medium },
  minute: { colour: "glint", font: FONTS.medium },
  light: { colour: "ink", font: FONTS.display },
  constellation: { colour: "muted", font: FONTS.display },
} as const;

interface ChartProps {
  chart: SkyChart;
}

/** As part of a path, since a view for each of 450 stars would be slow to make. */
function outlineStar({ x, y, magnitude }: SkyChart["stars"][number]): string {
  return disc(x, y, round(Math.min(2.3 * 0.72 ** magnitude, 3.2), 1));
}

function Sky({ chart }: ChartProps): ReactNode {
  const { surface, raised, muted, ink, warning } = useColours();
  const { view, sun, moon, stars, constellationLines } = chart;
  // Two charts of different sizes can be on a screen at once.
  const clipId = `horizon-${view.horizonRadius}`;
  return (
    <>
      <Defs>
        <RadialGradient id="sky-glow">
          <Stop offset={0.55} stopColor={surface} />
          <Stop offset={1} stopColor={raised} />
        </RadialGradient>
        <ClipPath id={clipId}>
          <Circle r={view.horizonRadius} />
        </ClipPath>
      </Defs>
      <Circle r={view.horizonRadius} fill="url(#sky-glow)" stroke={muted} strokeOpacity={0.4} />
      <Path
        d={constellationLines.map((line) => `M${formatPoints(line)}`).join(" ")}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={muted}
        strokeOpacity={0.25}
        strokeWidth={0.75}
      />
      <Path d={stars.map(outlineStar).join(" ")} fill={ink} fillOpacity={0.85} />
      {sun && <Circle cx={sun.x} cy={sun.y} r={DISC_RADIUS} fill={warning} />}
      {moon && (
        <G transform={`translate(${moon.x} ${moon.y}) rotate(${moon.sunwardDeg})`}>
          <Circle r={DISC_RADIUS} fill={muted} fillOpacity={0.3} />
          <Path d={moonPhase(DISC_RADIUS, moon.elongationDeg)} fill={ink} />
        </G>
      )}
    </>
  );
}

function Track({ chart: { track, seenTrack, minuteMarks, fade } }: ChartProps): ReactNode {
  const { glint, muted, surface } = useColours();
  const isSeen = seenTrack.length > 0;
  const line = isSeen ? seenTrack : track;
  const colour = isSeen ? glint : muted;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Polyline
        points={formatPoints(track)}
        stroke={muted}
        strokeWidth={1.5}
        strokeDasharray="1 5"
      />
      {isSeen && <Polyline points={formatPoints(seenTrack)} stroke={glint} strokeWidth={2.5} />}
      {minuteMarks.map(({ x, y }) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.5} fill={colour} stroke={surface} />
      ))}
      <Path d={arrowhead(line, Math.floor(line.length / 2))} fill={colour} />
      {fade && (
        <Circle cx={fade.x} cy={fade.y} r={4} fill={surface} stroke={glint} strokeWidth={1.5} />
      )}
    </G>
  );
}

function Labels({ chart: { labels, compass } }: ChartProps): ReactNode {
  const colours = useColours();
  return (
    <G fontSize={LABEL_SIZE} textAnchor="middle">
      {compass.map(({ text, x, y }) => (
        <Text
          key={text}
          x={x}
          y={y + BASELINE_OFFSET}
          fill={colours.muted}
          fontFamily={FONTS.medium}
        >
          {text}
        </Text>
      ))}
      {labels.map(({ kind, text, x, y }) => (
        <G
          key={`${x} ${y}`}
          transform={`translate(${x} ${y + BASELINE_OFFSET})`}
          fontFamily={LABEL_LOOKS[kind].font}
        >
          {/* An outline first, which hides the stars behind the letters. */}
          <Text stroke={colours.surface} strokeWidth={3} strokeLinejoin="round">
            {text}
          </Text>
          <Text fill={colours[LABEL_LOOKS[kind].colour]}>{text}</Text>
        </G>
      ))}
    </G>
  );
}

/** For inside an `Svg`, around its origin. What can be seen of the pass is in gold. */
export function ChartDrawing({ chart }: ChartProps): ReactNode {
  return (
    <>
      <Sky chart={chart} />
      <Track chart={chart} />
      <Labels chart={chart} />
    </>
  );
}
