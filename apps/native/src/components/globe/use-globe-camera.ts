import { useCallback, useEffect, useState } from "react";
import { Dimensions } from "react-native";

import { useApp } from "@/hooks/use-app";
import { usePlace } from "@/hooks/use-places";
import { createCamera, glideTo, type GlobeCamera } from "@/lib/globe/camera";
import { viewOfHome } from "@/lib/globe/camera-geometry";

/** Centres the Earth in what the object sheet leaves of the screen. */
const LIFT_OVER_SHEET = 0.14;

export interface CameraControls {
  camera: GlobeCamera;
  recentre(): void;
}

export function useGlobeCamera(isSheetOpen: boolean): CameraControls {
  const app = useApp();
  const observer = usePlace()?.observer;
  const findHome = useCallback(() => {
    const { local } = app.timeFormat.getState();
    return viewOfHome(observer, local.utcOffsetMs(app.clock.nowMs()));
  }, [observer, app]);
  const [camera] = useState(() => createCamera(findHome(), Dimensions.get("window")));
  const recentre = useCallback(() => glideTo(camera, findHome()), [camera, findHome]);

  useEffect(
    () => glideTo(camera, { lift: isSheetOpen ? LIFT_OVER_SHEET : 0 }),
    [camera, isSheetOpen],
  );

  // A new place turns the Earth to it, unless the user is looking at an object.
  useEffect(() => {
    if (app.selection.getState().noradId === null) recentre();
  }, [recentre, app]);

  return { camera, recentre };
}
