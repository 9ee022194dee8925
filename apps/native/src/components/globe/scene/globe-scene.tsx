import { useThree } from "@react-three/fiber/native";
import { type ReactNode, useEffect, useState } from "react";
import { Vector3 } from "three";
import { useStore } from "zustand";

import { useSceneColours, useSceneFrame } from "@/components/gl/scene-hooks";
import type { LabelPoints } from "@/components/globe/dot-labels";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject, useSelectedId } from "@/hooks/use-catalog";
import { useColour } from "@/hooks/use-colours";
import { usePlace } from "@/hooks/use-places";
import type { GlobeCamera } from "@/lib/globe/camera";
import { toScenePosition } from "@/lib/globe/camera-geometry";
import { IDLE_FRAME_MS } from "@/lib/globe/dots";
import { locateLabels } from "@/lib/globe/pick";
import { combineStops } from "@/lib/tasks";
import { sunDirectionTeme } from "@skyglint/astro/light/sun";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";

import { Atmosphere } from "./atmosphere";
import { Dots } from "./dots";
import { Earth } from "./earth";
import { RingedDot } from "./ringed-dot";
import { CloseApproach, SelectedObject } from "./selected-object";
import { useCameraRig } from "./use-camera-rig";

/** A uniform's value that follows the Sun from frame to frame. */
function useSunDirection(): Vector3 {
  const { viewTime } = useApp();
  const [direction] = useState(() => new Vector3());
  useSceneFrame(() => direction.fromArray(sunDirectionTeme(viewTime.timeMs())));
  return direction;
}

/** Asks for a frame at each change, a few a second at real speed, and every one at more than that. */
function useFrameRequests(): void {
  const { clock, globe, selection, viewTime } = useApp();
  const invalidate = useThree((scene) => scene.invalidate);

  useEffect(() => {
    const request = (): void => invalidate();
    return combineStops([
      clock.every(IDLE_FRAME_MS, request),
      ...[globe, selection, viewTime].map((store) => store.subscribe(request)),
    ]);
  }, [clock, globe, invalidate, selection, viewTime]);
  useSceneFrame(() => {
    if (viewTime.getState().speed > 1) invalidate();
  });
}

interface GlobeSceneProps {
  camera: GlobeCamera;
  labelPoints: LabelPoints;
}

export function GlobeScene({ camera, labelPoints }: GlobeSceneProps): ReactNode {
  const { globe, viewTime } = useApp();
  const ground = useColour("ground");
  const colours = useSceneColours();
  const sunDirection = useSunDirection();
  const place = usePlace();
  const dots = useStore(globe, (state) => state.dots);
  const elements = useCatalogObject(useSelectedId())?.elements;
  const orbit = elements && createOrbitUntilDecay(elements);

  useCameraRig(camera);
  useFrameRequests();
  // Beside a selected object, another's label would be taken for its name.
  useSceneFrame(() =>
    labelPoints.set(dots && !orbit ? locateLabels(dots, camera, viewTime.timeMs()) : []),
  );
  useEffect(() => () => labelPoints.set([]), [labelPoints]);

  return (
    <>
      <color attach="background" args={[ground]} />
      <Earth sunDirection={sunDirection} colours={colours} />
      <Atmosphere sunDirection={sunDirection} colours={colours} />
      {dots && (
        <Dots dots={dots} dimmed={Boolean(orbit)} sunDirection={sunDirection} colours={colours} />
      )}
      {orbit && <SelectedObject orbit={orbit} colour={colours.glint} />}
      <CloseApproach colours={[colours.glint, colours.ink]} />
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
