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

import { useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";
import { formatPoints } from "@/lib/format";
import { LABEL_SIZE } from "@/lib/passes/chart/labels";
import type { SkyChart } from "@/lib/passes/chart/sky-chart";
import { headingDeg } from "@/lib/passes/chart/track";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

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
  const radius = Math.min(2.3 * 0.72 ** magnitude, 3.2);
  const arc = `a${radius.toFixed(1)},${radius.toFixed(1)} 0 1,0`;
  const width = 2 * Number(radius.toFixed(1));
  return `M${formatPoints([{ x: x - radius, y }])} ${arc} ${width},0 ${arc} ${-width},0`;
}

/** Lit from the right: half a circle, closed by the half ellipse between its day and its night. */
function outlineMoon(litShare: number): string {
  const limb = `M0,${-DISC_RADIUS} A${DISC_RADIUS},${DISC_RADIUS} 0 0,1 0,${DISC_RADIUS}`;
  const halfWidth = (Math.abs(2 * litShare - 1) * DISC_RADIUS).toFixed(2);
  return `${limb} A${halfWidth},${DISC_RADIUS} 0 0,${litShare > 0.5 ? 1 : 0} 0,${-DISC_RADIUS}`;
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
          <Path d={outlineMoon(moon.litShare)} fill={ink} />
        </G>
      )}
    </>
  );
}

/** At the middle point of a line. */
function Arrowhead({ line, fill }: { line: ScreenPoint[]; fill: string }): ReactNode {
  const [from, to] = line.slice(line.length / 2);
  if (!from || !to) return null;
  const transform = `translate(${from.x} ${from.y}) rotate(${headingDeg(from, to)})`;
  return <Path d="M7 0 L-5 -6 L-2 0 L-5 6 Z" fill={fill} transform={transform} />;
}

function Track({ chart: { track, seenTrack, minuteMarks, fade } }: ChartProps): ReactNode {
  const { glint, muted, surface } = useColours();
  const isSeen = seenTrack.length > 0;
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
      <Arrowhead line={isSeen ? seenTrack : track} fill={colour} />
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
