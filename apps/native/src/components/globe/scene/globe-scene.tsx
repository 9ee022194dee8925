import { useThree } from "@react-three/fiber/native";
import { type ReactNode, useEffect, useState } from "react";
import { Vector3 } from "three";
import { useStore } from "zustand";

import { useSceneColours, useSceneFrame } from "@/components/gl/scene-hooks";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject, useSelectedId } from "@/hooks/use-catalog";
import { useColour } from "@/hooks/use-colours";
import { usePlace } from "@/hooks/use-places";
import type { GlobeCamera } from "@/lib/globe/camera";
import { toScenePosition } from "@/lib/globe/camera-geometry";
import { sunDirectionTeme } from "@skyglint/astro/light/sun";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";

import { Atmosphere } from "./atmosphere";
import { Dots } from "./dots";
import { Earth } from "./earth";
import { RingedDot } from "./ringed-dot";
import { SelectedOrbit } from "./selected-orbit";
import { useCameraRig } from "./use-camera-rig";

/** Even close up, a dot moves less than a pixel in this time, so more frames would show nothing. */
const IDLE_FRAME_MS = 200;

/** A uniform's value that follows the Sun from frame to frame. */
function useSunDirection(): Vector3 {
  const { clock } = useApp();
  const [direction] = useState(() => new Vector3());
  useSceneFrame(() => direction.fromArray(sunDirectionTeme(clock.nowMs())));
  return direction;
}

export function GlobeScene({ camera }: { camera: GlobeCamera }): ReactNode {
  const app = useApp();
  const invalidate = useThree((scene) => scene.invalidate);
  const ground = useColour("ground");
  const colours = useSceneColours();
  const sunDirection = useSunDirection();
  const place = usePlace();
  const dots = useStore(app.globe, (state) => state.dots);
  const elements = useCatalogObject(useSelectedId())?.elements;
  const orbit = elements && createOrbitUntilDecay(elements);

  useCameraRig(camera);
  useEffect(() => app.clock.every(IDLE_FRAME_MS, () => invalidate()), [invalidate, app]);
  useEffect(() => app.globe.subscribe(() => invalidate()), [invalidate, app]);

  return (
    <>
      <color attach="background" args={[ground]} />
      <Earth sunDirection={sunDirection} colours={colours} />
      <Atmosphere sunDirection={sunDirection} colours={colours} />
      {dots && <Dots dots={dots} sunDirection={sunDirection} colours={colours} />}
      {orbit && <SelectedOrbit orbit={orbit} colour={colours.glint} />}
      {place && (
        <RingedDot
          colour={colours.ink}
          ringOpacity={0.4}
          positionAt={(timeMs) => toScenePosition(place.observer, timeMs)}
        />
      )}
    </>
  );
}
