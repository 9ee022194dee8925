import { type ReactNode, useMemo, useState } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector, type TapGesture } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { SceneCanvas } from "@/components/gl/scene-canvas";
import type { App } from "@/create-app";
import { useApp, useSetting } from "@/hooks/use-app";
import { useInFront } from "@/hooks/use-focus";
import { usePermission } from "@/hooks/use-permission";
import { haptics } from "@/lib/haptics";
import { findTappedId, type Layers } from "@/lib/sky/markers";
import { isAiming } from "@/lib/sky/mode";
import type { Sky } from "@/lib/sky/sky";
import type { CameraViewProps } from "@/services/camera";
import { DEG_PER_RAD } from "@skyglint/astro/geometry/angles";
import { type ScreenPoint, unproject, type Viewport } from "@skyglint/astro/pointing/projection";

import { SkyScene, type SkySceneProps } from "./scene/sky-scene";

/** Each one's message, and the label of the button that mends it. */
export const CAMERA_PROBLEMS: Record<CameraProblem, { message: string; label: string }> = {
  "not-asked": { message: "See the real sky with your camera.", label: "Allow" },
  denied: { message: "Star chart: camera access is off.", label: "Settings" },
  failed: { message: "The camera could not start.", label: "Retry" },
};

const FINGER_RADIUS = 22;

type CameraProblem = "not-asked" | "denied" | "failed";

export interface Backdrop {
  /** Null until the system has said whether the camera is allowed. */
  picture: "camera" | "star-chart" | null;
  /** Why the star chart shows, unless that is by choice. */
  problem: CameraProblem | null;
  wantsCamera: boolean;
  chooseCamera(wanted: boolean): Promise<void>;
  reportFailure(): void;
}

interface TapContext {
  sky: Sky;
  layers: Layers;
  viewport: Viewport;
}

function RedFilter(): ReactNode {
  // Android shows the camera through a hole in the window. Nothing can blend with it there, and a
  // blend mode would fill the hole, so the best it allows is a dark red veil.
  if (Platform.OS === "android") return <View className="bg-raised/85 absolute inset-0" />;
  return <View className="bg-muted absolute inset-0" style={{ mixBlendMode: "multiply" }} />;
}

function CameraPicture({ onFailure }: CameraViewProps): ReactNode {
  const { camera } = useApp();
  const nightMode = useSetting("nightMode");
  if (!useInFront()) return null;
  return (
    <>
      <camera.View onFailure={onFailure} />
      {/* This lets dots show against a daytime sky, and takes the glare out of lamps. */}
      <View className="bg-ground/35 absolute inset-0" />
      {nightMode && <RedFilter />}
    </>
  );
}

/** Picks what is under the finger. A tap that finds nothing closes the sheet, but never ends an aim. */
function tapSky(app: App, { sky, layers, viewport }: TapContext, point: ScreenPoint): void {
  const { axes } = app.pointing.getState();
  const { mode } = app.skyMode.getState();
  if (!axes || isAiming(mode)) return;

  const direction = unproject(point, axes, viewport);
  const radiusDeg = (FINGER_RADIUS / viewport.focalLength) * DEG_PER_RAD;
  const id = findTappedId(sky, layers, { direction, radiusDeg }, app.viewTime.timeMs());
  if (id !== undefined) {
    haptics.tap();
    app.skyMode.pick(id);
  } else if (mode.name !== "spot") {
    app.skyMode.leave();
  }
}

function createTap(app: App, picture: TapContext): TapGesture {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart((point) => tapSky(app, picture, point));
}

export function useBackdrop(): Backdrop {
  const { camera, skyOptions } = useApp();
  const { state, request } = usePermission(camera.permission);
  const wantsCamera = useStore(skyOptions, (options) => options.camera);
  const [hasFailed, setHasFailed] = useState(false);
  // After one refusal Android would still ask again, so its answer looks the same as before.
  const [hasAsked, setHasAsked] = useState(false);

  function findProblem(): CameraProblem | null {
    if (!wantsCamera || state === null) return null;
    if (state === "granted") return hasFailed ? "failed" : null;
    return state === "askable" && !hasAsked ? "not-asked" : "denied";
  }

  async function chooseCamera(wanted: boolean): Promise<void> {
    skyOptions.setState({ camera: wanted });
    setHasFailed(false);
    if (!wanted) return;
    await request();
    setHasAsked(true);
  }

  const problem = findProblem();
  return {
    picture: !wantsCamera || problem ? "star-chart" : state && "camera",
    problem,
    wantsCamera,
    chooseCamera,
    reportFailure: () => setHasFailed(true),
  };
}

interface SkyPictureProps extends SkySceneProps {
  backdrop: Backdrop;
  viewport: Viewport;
}

/** The camera or the star chart, with a dot for every object. */
export function SkyPicture({
  sky,
  layers,
  tracked,
  backdrop,
  viewport,
}: SkyPictureProps): ReactNode {
  const app = useApp();
  const tap = useMemo(
    () => createTap(app, { sky, layers, viewport }),
    [app, layers, sky, viewport],
  );

  return (
    <GestureDetector gesture={tap}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={layers.isChart ? "Star chart" : "Camera view of the sky"}
        className="absolute inset-0"
      >
        {backdrop.picture === "camera" && <CameraPicture onFailure={backdrop.reportFailure} />}
        <SceneCanvas>
          <SkyScene sky={sky} layers={layers} tracked={tracked} />
        </SceneCanvas>
      </View>
    </GestureDetector>
  );
}
