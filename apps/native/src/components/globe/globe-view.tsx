import IconWorldOff from "@tabler/icons-react-native/IconWorldOff";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { Dimensions, View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { SceneCanvas } from "@/components/gl/scene-canvas";
import { EmptyState } from "@/components/ui/empty-state";
import type { App } from "@/create-app";
import { useApp } from "@/hooks/use-app";
import { useIsShortScreen } from "@/hooks/use-insets";
import { usePlace } from "@/hooks/use-places";
import {
  createCamera,
  drag,
  glideTo,
  type GlobeCamera,
  pinch,
  type Point,
  resizeCamera,
  setFling,
} from "@/lib/globe/camera";
import { viewOfHome } from "@/lib/globe/camera-geometry";
import { pickLabel, pickObject } from "@/lib/globe/pick";
import { haptics } from "@/lib/haptics";
import { awaitSlices } from "@/lib/slices";

import { DotLabels, type LabelPoints } from "./dot-labels";
import { GlobeScene } from "./scene/globe-scene";

/** Centres the Earth in the space above the object sheet. */
const LIFT_OVER_SHEET = { tall: 0.14, short: 0.29 };

const CANNOT_DRAW = (
  <EmptyState
    icon={IconWorldOff}
    title="The globe cannot be drawn"
    message="Search and the list of objects still work."
  />
);

export interface CameraControls {
  camera: GlobeCamera;
  recentre(): void;
}

async function selectDotAt(
  app: App,
  camera: GlobeCamera,
  labelPoints: LabelPoints,
  tap: Point,
): Promise<void> {
  const { dots } = app.globe.getState();
  if (!dots) return;
  const noradId =
    pickLabel(dots.labels, labelPoints.get(), tap) ??
    (await awaitSlices(pickObject(dots, camera, tap, app.viewTime.timeMs())));
  if (noradId !== null) haptics.tap();
  app.selection.setState({ noradId });
}

// These run on the JavaScript thread because the scene is drawn from there.
function createGestures(app: App, camera: GlobeCamera, labelPoints: LabelPoints): ComposedGesture {
  const turning = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => setFling(camera, null))
    .onChange(({ changeX, changeY }) => drag(camera, { x: changeX, y: changeY }))
    .onEnd(({ velocityX, velocityY }) => setFling(camera, { x: velocityX, y: velocityY }));
  const pinching = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => pinch(camera, scaleChange));
  const tapping = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => void selectDotAt(app, camera, labelPoints, { x, y }));
  return Gesture.Race(Gesture.Simultaneous(turning, pinching), tapping);
}

export function useGlobeCamera(isSheetOpen: boolean): CameraControls {
  const { clock, selection, timeFormat } = useApp();
  const observer = usePlace()?.observer;
  const findHome = useCallback(() => {
    const { local } = timeFormat.getState();
    return viewOfHome(observer, local.utcOffsetMs(clock.nowMs()));
  }, [clock, observer, timeFormat]);
  const [camera] = useState(() => createCamera(findHome(), Dimensions.get("window")));
  const recentre = useCallback(() => glideTo(camera, findHome()), [camera, findHome]);

  const lift = LIFT_OVER_SHEET[useIsShortScreen() ? "short" : "tall"];
  useEffect(() => glideTo(camera, { lift: isSheetOpen ? lift : 0 }), [camera, isSheetOpen, lift]);

  // A new place turns the Earth to it, unless the user is looking at an object.
  useEffect(() => {
    if (selection.getState().noradId === null) recentre();
  }, [recentre, selection]);

  return { camera, recentre };
}

export function GlobeView({ camera }: { camera: GlobeCamera }): ReactNode {
  const app = useApp();
  const labelPoints = useSharedValue<(Point | null)[]>([]);
  const gestures = createGestures(app, camera, labelPoints);
  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label="The Earth, with a dot for each object in orbit"
        accessibilityHint="The list of objects holds the same ones."
        onLayout={({ nativeEvent }) => resizeCamera(camera, nativeEvent.layout)}
        className="absolute inset-0"
      >
        <SceneCanvas fallback={CANNOT_DRAW}>
          <GlobeScene camera={camera} labelPoints={labelPoints} />
        </SceneCanvas>
        <DotLabels points={labelPoints} />
      </View>
    </GestureDetector>
  );
}
