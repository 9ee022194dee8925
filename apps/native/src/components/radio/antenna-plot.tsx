import { range } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { Circle, G, Line, Path, Polyline, Svg, Text as SvgText } from "react-native-svg";

import { arrowhead } from "@/components/drawing/paths";
import { TextButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import { useHasMotion, useIsPointing, usePointingSensors } from "@/hooks/use-sky";
import { FONTS } from "@/lib/fonts";
import { formatCompassPoint, formatDegrees, formatPoints } from "@/lib/format";
import { toPolar, tracePolar } from "@/lib/passes/chart/polar";
import { lookAtObject, type ObjectPass, type PassStage, stageOfPass } from "@/lib/passes/passes";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { toLocator } from "@skyglint/astro/geometry/locator";
import { type SkyPoint, toSkyPoint } from "@skyglint/astro/geometry/vectors";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import { isAlwaysUp } from "@skyglint/astro/passes/passes";

/** Room outside the horizon for the points of the compass. */
const RIM = 22;
const MIN_LABELLED_RADIUS = 90;
const POINT_COUNT = 61;
/** The points of the path that get an arrowhead. */
const ARROW_INDEXES = [15, 45];
/** Within this angle of its boom, a hand-held Yagi loses next to nothing. */
const BEAM_RADIUS_DEG = 15;

/** The radius is the horizon's, in points. */
interface LayerProps {
  radius: number;
}

type Aim = SharedValue<SkyPoint>;

/**
 * Where the phone's top edge points. A phone lies along a boom, and that edge keeps its aim while
 * the antenna is twisted to match the signal's polarisation.
 */
function useBoomAim(observer: Observer, isAimed: boolean): Aim {
  const { pointing } = useApp();
  const aim = useSharedValue<SkyPoint>({ azimuthDeg: 0, elevationDeg: 0 });

  useEffect(
    () => pointing.subscribe(({ axes }) => axes && aim.set(toSkyPoint(axes.up))),
    [aim, pointing],
  );
  usePointingSensors(observer, isAimed);
  return aim;
}

/** A drawing over the whole plot, with its origin overhead. */
function Layer({ radius, children }: LayerProps & { children: ReactNode }): ReactNode {
  const size = 2 * (radius + RIM);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

function HeightRings({ radius }: LayerProps): ReactNode {
  const { surface, line, muted } = useColours();
  return (
    <Layer radius={radius}>
      <Circle r={radius} fill={surface} stroke={muted} strokeOpacity={0.5} />
      {[30, 60].map((elevationDeg) => {
        const { y } = toPolar({ azimuthDeg: 180, elevationDeg }, radius);
        return (
          <G key={elevationDeg} fontFamily={FONTS.medium} fontSize={12}>
            <Circle r={y} fill="none" stroke={line} />
            {radius >= MIN_LABELLED_RADIUS && (
              <SvgText x={4} y={y - 4} fill={muted}>
                {formatDegrees(elevationDeg)}
              </SvgText>
            )}
          </G>
        );
      })}
    </Layer>
  );
}

function Bearings({ radius }: LayerProps): ReactNode {
  const { line } = useColours();
  return range(0, 360, 15).map((azimuthDeg) => {
    const from = toPolar({ azimuthDeg, elevationDeg: 0 }, radius);
    const to = toPolar({ azimuthDeg, elevationDeg: azimuthDeg % 90 === 0 ? 90 : 4 }, radius);
    return <Line key={azimuthDeg} x1={from.x} y1={from.y} x2={to.x} y2={to.y} stroke={line} />;
  });
}

function Track({ pass, radius }: LayerProps & { pass: ObjectPass }): ReactNode {
  const { muted, ink } = useColours();
  if (isAlwaysUp(pass)) return null;
  const path = tracePolar(pass, spanOfPass(pass), {
    horizonRadius: radius,
    pointCount: POINT_COUNT,
  });
  return (
    <>
      <Polyline points={formatPoints(path)} fill="none" stroke={muted} strokeWidth={2} />
      <Path d={ARROW_INDEXES.map((index) => arrowhead(path, index)).join("")} fill={ink} />
    </>
  );
}

/** Until it is up, it waits as an outline where it will rise. */
function Satellite({ pass, radius }: LayerProps & { pass: ObjectPass }): ReactNode {
  const { glint, ground } = useColours();
  const nowMs = useNow();
  const stage = stageOfPass(pass, nowMs);
  const look = lookAtObject(pass, Math.max(nowMs, pass.riseMs ?? nowMs));
  if (!look || stage === "over") return null;
  const { x, y } = toPolar(look, radius);
  return (
    <Layer radius={radius}>
      <Circle
        testID="satellite"
        cx={x}
        cy={y}
        r={7}
        fill={stage === "up" ? glint : ground}
        stroke={glint}
        strokeWidth={2}
      />
    </Layer>
  );
}

/** It goes round with the plot, and stays upright. */
function CompassPoint({
  azimuthDeg,
  radius,
  aim,
}: LayerProps & { azimuthDeg: number; aim: Aim }): ReactNode {
  const { x, y } = toPolar({ azimuthDeg, elevationDeg: 0 }, radius + RIM / 2);
  const [left, top] = [x, y].map((offset) => radius + RIM / 2 + offset);
  const upright = useAnimatedStyle(() => ({
    transform: [{ rotate: `${aim.get().azimuthDeg.toFixed(1)}deg` }],
  }));
  return (
    <Animated.View style={[{ position: "absolute", left, top, width: RIM, height: RIM }, upright]}>
      <Text
        allowFontScaling={false}
        className="text-center font-medium"
        style={{ lineHeight: RIM }}
      >
        {formatCompassPoint(azimuthDeg)}
      </Text>
    </Animated.View>
  );
}

/** The line ahead, and on it a ring as wide as the antenna's beam, at the boom's height. */
function Boom({ radius, aim }: LayerProps & { aim: Aim }): ReactNode {
  const { good } = useColours();
  const raised = useAnimatedStyle(() => ({
    transform: [{ translateY: (radius * Math.max(aim.get().elevationDeg, 0)) / 90 }],
  }));
  const beamRadius = (radius * BEAM_RADIUS_DEG) / 90;
  const ring = {
    left: RIM + radius - beamRadius,
    top: RIM - beamRadius,
    width: 2 * beamRadius,
    height: 2 * beamRadius,
  };
  return (
    <>
      <Layer radius={radius}>
        <Line y2={-radius} stroke={good} strokeOpacity={0.6} strokeDasharray="2 4" />
      </Layer>
      <Animated.View testID="boom" style={[{ position: "absolute", ...ring }, raised]}>
        <View className="border-good bg-good/10 flex-1 rounded-full border-2" />
      </Animated.View>
    </>
  );
}

/**
 * The sky as a compass card, as large as there is room for. It turns to keep what is ahead at the
 * top, so that left and right are the operator's own. With no sensors, north stays at the top.
 */
function CompassCard({ pass, isAimed }: { pass: ObjectPass; isAimed: boolean }): ReactNode {
  const [size, setSize] = useState(2 * RIM);
  const radius = size / 2 - RIM;
  const aim = useBoomAim(pass.observer, isAimed);
  const isPointing = useIsPointing();
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-aim.get().azimuthDeg).toFixed(1)}deg` }],
  }));

  return (
    // The figures above it say the same to a screen reader.
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.max(Math.min(layout.width, layout.height), 2 * RIM))
      }
      className="pointer-events-none min-h-40 grow items-center justify-center overflow-hidden"
    >
      <View className="absolute" style={{ width: size, height: size }}>
        <HeightRings radius={radius} />
        <Animated.View testID="compass-card" style={[StyleSheet.absoluteFill, turned]}>
          <Layer radius={radius}>
            <Bearings radius={radius} />
            <Track pass={pass} radius={radius} />
          </Layer>
          {range(0, 360, 90).map((azimuthDeg) => (
            <CompassPoint key={azimuthDeg} azimuthDeg={azimuthDeg} radius={radius} aim={aim} />
          ))}
          <Satellite pass={pass} radius={radius} />
        </Animated.View>
        {isPointing && <Boom radius={radius} aim={aim} />}
      </View>
    </View>
  );
}

/** The compass card, with a note in each of the corners that it leaves free at its foot. */
export function AntennaPlot({ pass, stage }: { pass: ObjectPass; stage: PassStage }): ReactNode {
  const isAimed = useHasMotion() && stage !== "over";
  return (
    <View className="grow">
      <CompassCard pass={pass} isAimed={isAimed} />
      <View className="-mt-9 -mb-2 flex-row items-center justify-end gap-1.5">
        {isAimed && (
          <>
            <View className="border-good size-3.5 rounded-full border-2" />
            <Text variant="caption" className="grow">
              {"Phone’s\ntop edge"}
            </Text>
          </>
        )}
        {/* Stations swap locators in every contact, and someone out on a hill may not know theirs. */}
        <TextButton
          label={toLocator(pass.observer)}
          onPress={() => router.push("/location")}
          className="-mr-2"
        />
      </View>
    </View>
  );
}
