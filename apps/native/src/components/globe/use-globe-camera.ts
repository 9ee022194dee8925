import { invalidate } from "@react-three/fiber/native";
import { useEffect, useMemo, useState } from "react";
import { Dimensions } from "react-native";

import { usePlace } from "@/hooks/use-place";
import { useSelectedId } from "@/hooks/use-selection";
import { useServices } from "@/hooks/use-services";
import { createCamera, glideTo, type GlobeCamera, type Pose, zoom } from "@/lib/globe/camera";
import { viewOfHome } from "@/lib/globe/viewpoint";
import { selectionStore } from "@/lib/selection";

/** Centres the Earth in what the object sheet leaves of the screen. */
const LIFT_OVER_SHEET = 0.14;

export interface CameraControls {
  camera: GlobeCamera;
  glide(change: Partial<Pose>): void;
  zoomBy(factor: number): void;
  recentre(): void;
}

export function useGlobeCamera(): CameraControls {
  const services = useServices();
  const { clock } = services;
  const observer = usePlace()?.observer;
  const hasSelection = useSelectedId() !== null;
  const [camera] = useState(() =>
    createCamera(viewOfHome(observer, clock.nowMs()), Dimensions.get("window")),
  );

  const controls = useMemo<CameraControls>(() => {
    function glide(change: Partial<Pose>): void {
      glideTo(camera, change);
      invalidate();
    }
    return {
      camera,
      glide,
      zoomBy(factor) {
        zoom(camera, factor);
        invalidate();
      },
      recentre: () => glide(viewOfHome(observer, clock.nowMs())),
    };
  }, [camera, clock, observer]);

  useEffect(() => {
    controls.glide({ lift: hasSelection ? LIFT_OVER_SHEET : 0 });
  }, [controls, hasSelection]);

  // A new place turns the Earth to it, unless the user is looking at an object.
  useEffect(() => {
    if (selectionStore(services).getState().noradId === null) controls.recentre();
  }, [controls, services]);

  return controls;
}
