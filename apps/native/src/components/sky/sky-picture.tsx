import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, type TapGesture } from "react-native-gesture-handler";

import { SceneCanvas } from "@/components/gl/scene-canvas";
import { useServices } from "@/hooks/use-services";
import { haptics } from "@/lib/haptics";
import { isAiming, leaveMode, pickObject, skyModeStore } from "@/lib/sky/mode";
import { pointingStore } from "@/lib/sky/pointing";
import { hasDot, listRowsNear, type Sky } from "@/lib/sky/sky";
import type { Services } from "@/services/services";
import { DEG_PER_RAD } from "@skyglint/astro/angles";
import { type ScreenPoint, unproject, type Viewport } from "@skyglint/astro/projection";

import { CameraPicture } from "./camera-picture";
import { SkyScene, type SkySceneProps } from "./scene/sky-scene";
import type { Backdrop } from "./use-backdrop";

const FINGER_RADIUS = 22;

/** Picks the nearest dot. A tap that finds none closes the sheet, but never ends an aim. */
function tapSky(services: Services, sky: Sky, viewport: Viewport, point: ScreenPoint): void {
  const { axes } = pointingStore(services).getState();
  const { mode } = skyModeStore(services).getState();
  if (!axes || isAiming(mode)) return;

  const reachDeg = (FINGER_RADIUS / viewport.focalLength) * DEG_PER_RAD;
  const near = listRowsNear(
    sky,
    unproject(point, axes, viewport),
    reachDeg,
    services.clock.nowMs(),
  );
  const row = near.find((candidate) => hasDot(sky, candidate));
  if (row !== undefined) {
    haptics.tap();
    pickObject(services, sky.catalog.noradId[row]!);
  } else if (mode.name !== "spot") {
    leaveMode(services);
  }
}

function createTap(services: Services, sky: Sky, viewport: Viewport): TapGesture {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart((point) => tapSky(services, sky, viewport, point));
}

interface SkyPictureProps extends Omit<SkySceneProps, "showsStars"> {
  backdrop: Backdrop;
  viewport: Viewport;
}

/** The camera or the star chart, with a dot for every object. */
export function SkyPicture({ sky, backdrop, viewport, ...scene }: SkyPictureProps): ReactNode {
  const services = useServices();
  const showsStars = backdrop.picture === "star-chart";
  const tap = useMemo(() => createTap(services, sky, viewport), [services, sky, viewport]);

  return (
    <GestureDetector gesture={tap}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={showsStars ? "Star chart" : "Camera view of the sky"}
        className="absolute inset-0"
      >
        {backdrop.picture === "camera" && <CameraPicture onFailure={backdrop.reportFailure} />}
        <SceneCanvas>
          <SkyScene {...scene} sky={sky} showsStars={showsStars} />
        </SceneCanvas>
      </View>
    </GestureDetector>
  );
}
