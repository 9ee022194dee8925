import { range } from "es-toolkit";
import { type ReactNode, useEffect, useId } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from "react-native-svg";

import { EarthMap } from "@/components/drawing/earth";
import { Sparkle } from "@/components/drawing/stars";
import { type ColourName, useColour, useColours } from "@/hooks/use-colours";
import { FONTS } from "@/lib/fonts";
import { TWO_PI } from "@skyglint/astro/geometry/angles";
import { MINUTE_MS } from "@skyglint/astro/time";

import { Frame, Glow, Tag, Trail } from "./picture-parts";

const EARTH_RADIUS = 112;
const ATLANTIC = { latDeg: 22, lonDeg: -22 };
const CYCLE_MS = 8 * MINUTE_MS;

const SKY_RADIUS = 172;
const FAR_HILLS = "M-190 96l50 -30 34 20 44 -22 62 38 52 -20 36 12 46 -32 56 34V190H-190Z";
const NEAR_HILLS = "M-190 104Q-110 100 -30 126T190 108V190H-190Z";
const PINE = "m0 -40 8 15h-4l9 14h-5l8 14h-14v10h-4v-10h-14l8 -14h-5l9 -14h-4Z";
const PINES = ["M-122 104", "M-100 114", "M112 124"].map((foot) => foot + PINE).join("");
const MOON = "M128 -66a15 15 0 1 1 -19 21a17 17 0 0 0 19 -21Z";

const FRIENDS = [
  { initial: "V", colour: "payload", x: -126, y: -88 },
  { initial: "K", colour: "debris", x: 145, y: -53 },
  { initial: "A", colour: "rocket-body", x: -109, y: 109 },
] as const;

interface DotsProps {
  colour: ColourName;
  count: number;
  size: number;
}

/** One path for all the dots of a colour. Like the real ones, most are in low orbits. */
function Dots({ colour, count, size }: DotsProps): ReactNode {
  const dots = range(count, 2 * count).map((n) => {
    const angleRad = ((n * n * Math.SQRT2) % 1) * TWO_PI;
    const radius = EARTH_RADIUS + 6 + 12 * ((n * Math.E) % 1) + 56 * ((n * n * Math.LN2) % 1) ** 3;
    return `M${(radius * Math.cos(angleRad)).toFixed(1)} ${(radius * Math.sin(angleRad)).toFixed(1)}h.1`;
  });
  return (
    <Path
      d={dots.join("")}
      stroke={useColour(colour)}
      strokeWidth={size}
      strokeOpacity={0.85}
      strokeLinecap="round"
    />
  );
}

/** Turns its drawing slowly, unless motion is reduced. */
function Orbiting({
  turnsPerCycle,
  children,
}: {
  turnsPerCycle: number;
  children: ReactNode;
}): ReactNode {
  const turns = useSharedValue(0);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${turns.get() * 360}deg` }] }));
  useEffect(() => {
    turns.set(
      withRepeat(withTiming(turnsPerCycle, { duration: CYCLE_MS, easing: Easing.linear }), -1),
    );
  }, [turns, turnsPerCycle]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, turned]}>
      <Frame>{children}</Frame>
    </Animated.View>
  );
}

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

function Friends(): ReactNode {
  const colours = useColours();
  return (
    <>
      <Circle r={154} fill="none" stroke={colours.line} />
      {FRIENDS.map(({ initial, colour, x, y }) => (
        <G key={initial} transform={`translate(${x} ${y})`}>
          <Circle r={20} fill={colours.raised} stroke={colours[colour]} strokeWidth={1.25} />
          <Text
            y={6.5}
            textAnchor="middle"
            fontFamily={FONTS.display}
            fontSize={19}
            fill={colours[colour]}
          >
            {initial}
          </Text>
        </G>
      ))}
    </>
  );
}

export function GlobePicture(): ReactNode {
  return (
    <>
      <Frame>
        <EarthMap centre={ATLANTIC} radius={EARTH_RADIUS} />
      </Frame>
      <Orbiting turnsPerCycle={-2}>
        <Dots colour="debris" count={170} size={1.7} />
        <Dots colour="payload" count={380} size={1.1} />
      </Orbiting>
      <Orbiting turnsPerCycle={3}>
        <Dots colour="payload" count={84} size={2.4} />
        <Dots colour="rocket-body" count={36} size={2.6} />
      </Orbiting>
      <Frame>
        <Trail from={[-150, 84]} bend={[30, 84]} to={[140, -66]} />
      </Frame>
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

/** A satellite held in the crosshair, with friends in orbit around it. */
export function TargetPicture(): ReactNode {
  const { line, muted, ink, glint, "on-glint": onGlint } = useColours();
  return (
    <Frame>
      <Glow colour="payload" rx={185} ry={185} />
      <Friends />
      <G fill="none" strokeLinecap="round">
        {range(0, 360, 6).map((angleDeg) => (
          <Path
            key={angleDeg}
            d={`M0 -116v${angleDeg % 30 === 0 ? 10 : 4}`}
            transform={`rotate(${angleDeg})`}
            stroke={muted}
            strokeOpacity={0.6}
          />
        ))}
        <Circle r={84} stroke={line} strokeWidth={8} />
        <Path d="M0 -84A84 84 0 1 1 -72.7 -42" stroke={glint} strokeWidth={8} />
        <Path d="M-64 0h20M44 0h20M0 -64v20M0 44v20" stroke={ink} strokeWidth={2} />
      </G>
      <Glow colour="glint" rx={60} ry={60} />
      <Sparkle x={0} y={0} scale={2.5} />
      <Rect x={34} y={106} width={124} height={40} rx={20} fill={glint} />
      <Text
        x={96}
        y={132.5}
        textAnchor="middle"
        fontFamily={FONTS.display}
        fontSize={20}
        fill={onGlint}
      >
        +96 points
      </Text>
    </Frame>
  );
}
