import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Svg, { Defs, LinearGradient, Polygon, Rect, Stop } from "react-native-svg";
import { useStore } from "zustand";

import type { Camera } from "@/services/camera";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { toDirection } from "@skyglint/astro/geometry/vectors";
import { createViewport, project, type Viewport } from "@skyglint/astro/pointing/projection";

import { axesOfPose, type Pose, type StandInMotion } from "./motion";

const HILL_COLOUR = "#05060b";
const DUSK = [
  { elevationDeg: 0, colour: "#a8623f" },
  { elevationDeg: 5, colour: "#5d3f55" },
  { elevationDeg: 14, colour: "#232a52" },
  { elevationDeg: 35, colour: "#0e1633" },
  { elevationDeg: 90, colour: "#070b1c" },
];

function hillHeightDeg(azimuthDeg: number): number {
  const wave = (crests: number): number => Math.sin(crests * azimuthDeg * RAD_PER_DEG);
  return 1.4 + 0.8 * wave(7) + 0.4 * wave(19) + 0.12 * wave(53);
}

function outlineHills(pose: Pose, viewport: Viewport): string {
  const axes = axesOfPose(pose);
  const facingDeg = Math.round(pose.azimuthDeg);
  const ridge = range(facingDeg - 80, facingDeg + 81).flatMap((azimuthDeg) => {
    const direction = toDirection({ azimuthDeg, elevationDeg: hillHeightDeg(azimuthDeg) });
    return project(direction, axes, viewport) ?? [];
  });
  const foot = Math.max(viewport.height, ...ridge.map(({ y }) => y));
  return [...ridge.map(({ x, y }) => `${x},${y}`), `${viewport.width},${foot} 0,${foot}`].join(" ");
}

/** Hills at dusk, as the camera of the stand-in phone would see them. */
export function createStandInCameraView(motion: StandInMotion): Camera["View"] {
  return function DuskView(): ReactNode {
    const { width, height } = useWindowDimensions();
    const held = useStore(motion.pose);
    const pose = { ...held, rollDeg: held.rollDeg + motion.screenRotationDeg };
    const viewport = createViewport(width, height);
    const heightOf = (elevationDeg: number): number =>
      height / 2 + viewport.focalLength * (pose.elevationDeg - elevationDeg) * RAD_PER_DEG;

    return (
      <Svg testID="camera" width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient
            id="dusk"
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={0}
            y1={heightOf(0)}
            y2={heightOf(90)}
          >
            {DUSK.map(({ elevationDeg, colour }) => (
              <Stop key={colour} offset={elevationDeg / 90} stopColor={colour} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#dusk)" />
        <Polygon points={outlineHills(pose, viewport)} fill={HILL_COLOUR} />
      </Svg>
    );
  };
}
