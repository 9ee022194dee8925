import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, type TapGesture } from "react-native-gesture-handler";

import { SceneCanvas } from "@/components/gl/scene-canvas";
import type { App } from "@/create-app";
import { useApp } from "@/hooks/use-app";
import { haptics } from "@/lib/haptics";
import { findTappedId, type Layers } from "@/lib/sky/markers";
import { isAiming } from "@/lib/sky/mode";
import type { Sky } from "@/lib/sky/sky";
import { DEG_PER_RAD } from "@skyglint/astro/geometry/angles";
import { type ScreenPoint, unproject, type Viewport } from "@skyglint/astro/pointing/projection";

import { CameraPicture } from "./camera-picture";
import { SkyScene, type SkySceneProps } from "./scene/sky-scene";
import type { Backdrop } from "./use-backdrop";

const FINGER_RADIUS = 22;

interface Picture {
  sky: Sky;
  layers: Layers;
  viewport: Viewport;
}

/** Picks what is under the finger. A tap that finds nothing closes the sheet, but never ends an aim. */
function tapSky(app: App, { sky, layers, viewport }: Picture, point: ScreenPoint): void {
  const { axes } = app.pointing.getState();
  const { mode } = app.skyMode.getState();
  if (!axes || isAiming(mode)) return;

  const direction = unproject(point, axes, viewport);
  const radiusDeg = (FINGER_RADIUS / viewport.focalLength) * DEG_PER_RAD;
  const id = findTappedId(sky, layers, { direction, radiusDeg }, app.clock.nowMs());
  if (id !== undefined) {
    haptics.tap();
    app.skyMode.pick(id);
  } else if (mode.name !== "spot") {
    app.skyMode.leave();
  }
}

function createTap(app: App, picture: Picture): TapGesture {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart((point) => tapSky(app, picture, point));
}

interface SkyPictureProps extends Omit<SkySceneProps, "showsStars"> {
  backdrop: Backdrop;
  viewport: Viewport;
}

/** The camera or the star chart, with a dot for every object. */
export function SkyPicture({ sky, backdrop, viewport, ...scene }: SkyPictureProps): ReactNode {
  const app = useApp();
  const showsStars = backdrop.picture === "star-chart";
  const { aircraft } = scene;
  const tap = useMemo(
    () => createTap(app, { sky, layers: { aircraft, namesLights: showsStars }, viewport }),
    [aircraft, app, showsStars, sky, viewport],
  );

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
