import { useThree } from "@react-three/fiber/native";
import { type ReactNode, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useSceneColours } from "@/components/gl/use-scene-colours";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject, useSelectedId } from "@/hooks/use-catalog";
import { useColour } from "@/hooks/use-colours";
import { usePlace } from "@/hooks/use-places";
import type { GlobeCamera } from "@/lib/globe/camera";
import { toScenePosition } from "@/lib/globe/viewpoint";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";

import { Atmosphere } from "./atmosphere";
import { Dots } from "./dots";
import { Earth } from "./earth";
import { Marker } from "./marker";
import { SelectedOrbit } from "./selected-orbit";
import { useCameraRig } from "./use-camera-rig";
import { useSunDirection } from "./use-sun-direction";

/** Even close up, a dot moves less than a pixel in this time, so more frames would show nothing. */
const RESTING_FRAME_MS = 200;

export function GlobeScene({ camera }: { camera: GlobeCamera }): ReactNode {
  const app = useApp();
  const invalidate = useThree((scene) => scene.invalidate);
  const ground = useColour("ground");
  const colours = useSceneColours();
  const sunDirection = useSunDirection();
  const place = usePlace();
  const swarm = useStore(app.globe, (state) => state.swarm);
  const elements = useCatalogObject(useSelectedId())?.elements;
  const orbit = useMemo(() => elements && createOrbitUntilDecay(elements), [elements]);

  useCameraRig(camera);
  useEffect(() => app.clock.every(RESTING_FRAME_MS, () => invalidate()), [invalidate, app]);
  useEffect(() => app.globe.subscribe(() => invalidate()), [invalidate, app]);

  return (
    <>
      <color attach="background" args={[ground]} />
      <Earth sunDirection={sunDirection} colours={colours} />
      <Atmosphere sunDirection={sunDirection} colours={colours} />
      {swarm && <Dots swarm={swarm} sunDirection={sunDirection} colours={colours} />}
      {orbit && <SelectedOrbit orbit={orbit} colour={colours.glint} />}
      {place && (
        <Marker
          colour={colours.ink}
          ringOpacity={0.4}
          positionAt={(timeMs) => toScenePosition(place.observer, timeMs)}
        />
      )}
    </>
  );
}
