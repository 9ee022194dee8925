import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import {
  Defs,
  Ellipse,
  type EllipseProps,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
  Text,
} from "react-native-svg";

import { Sparkle } from "@/components/drawing/stars";
import { type ColourName, useColour, useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

type Point = [x: number, y: number];

/** A square of 380 units around the origin, as large as fits its parent. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg viewBox="-190 -190 380 380" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

export function Glow({ colour, ...ellipse }: EllipseProps & { colour: ColourName }): ReactNode {
  const stopColor = useColour(colour);
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={stopColor} stopOpacity={0.36} />
          <Stop offset={0.5} stopColor={stopColor} stopOpacity={0.12} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...ellipse} fill={`url(#${id})`} />
    </>
  );
}

interface TagProps extends ScreenPoint {
  width: number;
  title: string;
  detail: string;
}

/** A label of two lines, centred on its position. */
export function Tag({ x, y, width, title, detail }: TagProps): ReactNode {
  const { raised, line, ink, muted } = useColours();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-width / 2} y={-27} width={width} height={54} rx={12} fill={raised} stroke={line} />
      <Text y={-4} textAnchor="middle" fontFamily={FONTS.medium} fontSize={15} fill={ink}>
        {title}
      </Text>
      <Text y={15} textAnchor="middle" fontFamily={FONTS.sans} fontSize={13} fill={muted}>
        {detail}
      </Text>
    </G>
  );
}

/** A satellite at `to`, with the curve that it came along fading behind it. */
export function Trail({ from, bend, to }: Record<"from" | "bend" | "to", Point>): ReactNode {
  const glint = useColour("glint");
  const id = useId();
  const [x, y] = to;
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={from[0]}
          y1={from[1]}
          x2={x}
          y2={y}
        >
          <Stop offset={0} stopColor={glint} stopOpacity={0} />
          <Stop offset={1} stopColor={glint} stopOpacity={0.95} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M${from.join()}Q${bend.join()} ${to.join()}`}
        fill="none"
        stroke={`url(#${id})`}
        strokeWidth={2.25}
      />
      <Glow colour="glint" cx={x} cy={y} rx={36} ry={36} />
      <Sparkle x={x} y={y} scale={1.3} />
    </>
  );
}
