import { useCallback, useEffect, useState } from "react";
import { Dimensions } from "react-native";

import { usePlace } from "@/hooks/use-place";
import { useServices } from "@/hooks/use-services";
import { createCamera, glideTo, type GlobeCamera } from "@/lib/globe/camera";
import { viewOfHome } from "@/lib/globe/viewpoint";
import { selectionStore } from "@/lib/selection";
import { localTimeStore } from "@/lib/time-format";

/** Centres the Earth in what the object sheet leaves of the screen. */
const LIFT_OVER_SHEET = 0.14;

export interface CameraControls {
  camera: GlobeCamera;
  recentre(): void;
}

export function useGlobeCamera(isSheetOpen: boolean): CameraControls {
  const services = useServices();
  const observer = usePlace()?.observer;
  const findHome = useCallback(() => {
    const { format } = localTimeStore(services).getState();
    return viewOfHome(observer, format.utcOffsetMs(services.clock.nowMs()));
  }, [observer, services]);
  const [camera] = useState(() => createCamera(findHome(), Dimensions.get("window")));
  const recentre = useCallback(() => glideTo(camera, findHome()), [camera, findHome]);

  useEffect(
    () => glideTo(camera, { lift: isSheetOpen ? LIFT_OVER_SHEET : 0 }),
    [camera, isSheetOpen],
  );

  // A new place turns the Earth to it, unless the user is looking at an object.
  useEffect(() => {
    if (selectionStore(services).getState().noradId === null) recentre();
  }, [recentre, services]);

  return { camera, recentre };
}
