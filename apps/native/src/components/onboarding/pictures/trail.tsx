import { type ReactNode, useId } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { Sparkle } from "@/components/drawing/sparkle";
import { useColour } from "@/hooks/use-colours";

import { Glow } from "./glow";

type Point = [x: number, y: number];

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
