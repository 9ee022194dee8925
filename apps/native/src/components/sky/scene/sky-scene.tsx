import { useThree } from "@react-three/fiber/native";
import { range } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import type { Color, PerspectiveCamera } from "three";

import { useSceneColours, useSceneFrame } from "@/components/gl/scene-hooks";
import { useApp } from "@/hooks/use-app";
import type { Sky } from "@/lib/sky/sky";
import type { Aircraft } from "@skyglint/api/sky";
import { toDirection } from "@skyglint/astro/geometry/vectors";
import type { TrackPoint } from "@skyglint/astro/orbit/tracks";
import { createViewport, verticalFieldDeg } from "@skyglint/astro/pointing/projection";

import { AircraftSymbols } from "./aircraft-symbols";
import { orient } from "./layers";
import { SatelliteDots } from "./satellite-dots";
import { SkyLines } from "./sky-lines";
import { StarChart } from "./star-chart";

const TICKS_DEG = range(48).map((index) => index * 7.5);
const HORIZON = [
  [...TICKS_DEG, 360].map((azimuthDeg) => toDirection({ azimuthDeg, elevationDeg: 0 })),
  ...TICKS_DEG.map((azimuthDeg) => [
    toDirection({ azimuthDeg, elevationDeg: 0 }),
    toDirection({ azimuthDeg, elevationDeg: azimuthDeg % 22.5 === 0 ? -1.2 : -0.5 }),
  ]),
];

/** Draws a frame for each reading of the sensors, through a camera like the phone's own. */
function usePhoneCamera(): void {
  const { pointing } = useApp();
  const invalidate = useThree((state) => state.invalidate);
  useEffect(() => pointing.subscribe(() => invalidate()), [invalidate, pointing]);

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

function PassPath({ track, colour }: { track: TrackPoint[]; colour: Color }): ReactNode {
  const { clock } = useApp();
  const paths = [track.map(({ direction }) => direction)];
  const riseMs = track[0]!.timeMs;
  const setMs = track.at(-1)!.timeMs;
  const readProgress = (): number => (clock.nowMs() - riseMs) / (setMs - riseMs);
  return <SkyLines paths={paths} colour={colour} opacity={0.8} readProgress={readProgress} />;
}

export interface SkySceneProps {
  sky: Sky;
  aircraft: Aircraft[];
  showsStars: boolean;
  /** The selected object's. */
  track: TrackPoint[] | undefined;
}

export function SkyScene({ sky, aircraft, showsStars, track }: SkySceneProps): ReactNode {
  const colours = useSceneColours();
  usePhoneCamera();

  return (
    <>
      {showsStars && <StarChart sky={sky} colours={colours} />}
      <SkyLines paths={HORIZON} colour={colours.ink} opacity={0.45} />
      {track && track.length > 1 && <PassPath track={track} colour={colours.glint} />}
      <SatelliteDots sky={sky} typeColours={colours.types} />
      {aircraft.length > 0 && (
        <AircraftSymbols aircraft={aircraft} observer={sky.observer} colour={colours.aircraft} />
      )}
    </>
  );
}
