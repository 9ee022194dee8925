import { type ReactNode, useId } from "react";
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { useColours } from "@/hooks/use-colours";

import { Frame } from "./frame";
import { Glow } from "./glow";
import { Tag } from "./tag";
import { Trail } from "./trail";

const SKY_RADIUS = 172;
const FAR_HILLS = "M-190 96l50 -30 34 20 44 -22 62 38 52 -20 36 12 46 -32 56 34V190H-190Z";
const NEAR_HILLS = "M-190 104Q-110 100 -30 126T190 108V190H-190Z";
const PINE = "m0 -40 8 15h-4l9 14h-5l8 14h-14v10h-4v-10h-14l8 -14h-5l9 -14h-4Z";
const PINES = ["M-122 104", "M-100 114", "M112 124"].map((foot) => foot + PINE).join("");
const MOON = "M128 -66a15 15 0 1 1 -19 21a17 17 0 0 0 19 -21Z";

function Dusk(): ReactNode {
  const { payload, raised, ground, ink } = useColours();
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={payload} stopOpacity={0.03} />
          <Stop offset={0.4} stopColor={payload} stopOpacity={0.18} />
          <Stop offset={0.8} stopColor={payload} stopOpacity={0.62} />
        </LinearGradient>
        <ClipPath id={`${id}disc`}>
          <Circle r={SKY_RADIUS} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}disc)`}>
        <Circle r={SKY_RADIUS} fill={`url(#${id}sky)`} />
        <Glow colour="glint" cx={70} cy={96} rx={220} ry={80} />
        <Path d={FAR_HILLS} fill={raised} />
      </G>
      <Path d={MOON} fill={ink} opacity={0.9} />
      <Path d={NEAR_HILLS} fill={ground} />
      <Path d={PINES} fill={ground} />
    </>
  );
}

/** A phone held up to the evening sky, naming the light that crosses it. */
export function ViewfinderPicture(): ReactNode {
  const { ground, ink, muted } = useColours();
  return (
    <Frame>
      <Dusk />
      <G transform="rotate(7)">
        <Rect
          x={-78}
          y={-160}
          width={156}
          height={312}
          rx={28}
          fill={ground}
          fillOpacity={0.42}
          stroke={ground}
          strokeWidth={8}
        />
        <Rect
          x={-82}
          y={-164}
          width={164}
          height={320}
          rx={32}
          fill="none"
          stroke={muted}
          strokeWidth={1.5}
        />
        <Rect x={-20} y={-148} width={40} height={11} rx={5.5} fill={muted} opacity={0.3} />
        <Rect x={-24} y={140} width={48} height={3} rx={1.5} fill={muted} />
        <Trail from={[-170, 46]} bend={[-104, -46]} to={[0, -66]} />
        <Path
          d="M-28 -82v-12h12M16 -94h12v12M28 -50v12h-12M-16 -38h-12v-12"
          fill="none"
          stroke={ink}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Tag x={0} y={6} width={128} title="Space Station" detail="420 km up" />
      </G>
    </Frame>
  );
}
