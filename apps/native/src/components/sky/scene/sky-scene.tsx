import { useThree } from "@react-three/fiber/native";
import { range } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import type { Color, PerspectiveCamera } from "three";

import { useSceneColours, useSceneFrame } from "@/components/gl/scene-hooks";
import { useApp } from "@/hooks/use-app";
import type { Layers } from "@/lib/sky/markers";
import type { Sky } from "@/lib/sky/sky";
import type { TrackedObject } from "@/lib/sky/tracked-object";
import { toDirection } from "@skyglint/astro/geometry/vectors";
import { createViewport, verticalFieldDeg } from "@skyglint/astro/pointing/projection";

import { AircraftSymbols } from "./aircraft-symbols";
import { orient } from "./layers";
import { SatelliteDots } from "./satellite-dots";
import { SkyLines } from "./sky-lines";
import { CelestialSphere, StarPoints } from "./star-chart";

const TICKS_DEG = range(48).map((index) => index * 7.5);
const HORIZON = [
  [...TICKS_DEG, 360].map((azimuthDeg) => toDirection({ azimuthDeg, elevationDeg: 0 })),
  ...TICKS_DEG.map((azimuthDeg) => [
    toDirection({ azimuthDeg, elevationDeg: 0 }),
    toDirection({ azimuthDeg, elevationDeg: azimuthDeg % 22.5 === 0 ? -1.2 : -0.5 }),
  ]),
];
/** A minute mark is drawn as large as a star of this magnitude. */
const MINUTE_MARK_MAGNITUDE = -1;

/** Draws a frame for each reading of the sensors and each drag of time, through a camera like the phone's own. */
function usePhoneCamera(): void {
  const { pointing, viewTime } = useApp();
  const invalidate = useThree((state) => state.invalidate);
  useEffect(() => pointing.subscribe(() => invalidate()), [invalidate, pointing]);
  useEffect(() => viewTime.subscribe(() => invalidate()), [invalidate, viewTime]);

  useSceneFrame(({ camera, scene, size }) => {
    const { axes } = pointing.getState();
    const view = camera as PerspectiveCamera;
    view.position.set(0, 0, 0);
    view.fov = verticalFieldDeg(createViewport(size.width, size.height));
    view.updateProjectionMatrix();
    scene.visible = axes !== null;
    if (axes) orient(view, axes.up, axes.forward);
  });
}

function PassPath({ tracked, colour }: { tracked: TrackedObject; colour: Color }): ReactNode {
  const { viewTime } = useApp();
  const { track, minuteMarks } = tracked;
  const paths = [track.map(({ direction }) => direction)];
  const marks = minuteMarks.map(({ direction }) => ({
    direction,
    magnitude: MINUTE_MARK_MAGNITUDE,
  }));
  const riseMs = track[0]!.timeMs;
  const setMs = track.at(-1)!.timeMs;
  const readProgress = (): number => (viewTime.timeMs() - riseMs) / (setMs - riseMs);
  return (
    <>
      <SkyLines paths={paths} colour={colour} opacity={0.8} readProgress={readProgress} />
      <StarPoints stars={marks} colour={colour} />
    </>
  );
}

export interface SkySceneProps {
  sky: Sky;
  layers: Layers;
  tracked: TrackedObject | null;
}

export function SkyScene({ sky, layers, tracked }: SkySceneProps): ReactNode {
  const { aircraft, isChart, faintObjects } = layers;
  const colours = useSceneColours();
  usePhoneCamera();

  return (
    <>
      <CelestialSphere sky={sky} isChart={isChart} colours={colours} />
      <SkyLines paths={HORIZON} colour={colours.ink} opacity={0.45} />
      {tracked && tracked.track.length > 1 && <PassPath tracked={tracked} colour={colours.glint} />}
      <SatelliteDots sky={sky} faintObjects={faintObjects} colours={colours} />
      {aircraft.length > 0 && (
        <AircraftSymbols aircraft={aircraft} observer={sky.observer} colour={colours.aircraft} />
      )}
    </>
  );
}
