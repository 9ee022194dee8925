import { useCallback, useEffect, useState } from "react";
import { Dimensions } from "react-native";

import { usePlace } from "@/hooks/use-place";
import { useServices } from "@/hooks/use-services";
import { createCamera, glideTo, type GlobeCamera } from "@/lib/globe/camera";
import { viewOfHome } from "@/lib/globe/viewpoint";
import { selectionStore } from "@/lib/selection";

/** Centres the Earth in what the object sheet leaves of the screen. */
const LIFT_OVER_SHEET = 0.14;

export interface CameraControls {
  camera: GlobeCamera;
  recentre(): void;
}

export function useGlobeCamera(isSheetOpen: boolean): CameraControls {
  const services = useServices();
  const { clock } = services;
  const observer = usePlace()?.observer;
  const [camera] = useState(() =>
    createCamera(viewOfHome(observer, clock.nowMs()), Dimensions.get("window")),
  );
  const recentre = useCallback(
    () => glideTo(camera, viewOfHome(observer, clock.nowMs())),
    [camera, clock, observer],
  );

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
