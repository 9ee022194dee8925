import IconWorldOff from "@tabler/icons-react-native/IconWorldOff";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";

import { SceneCanvas } from "@/components/gl/scene-canvas";
import { EmptyState } from "@/components/ui/empty-state";
import type { App } from "@/create-app";
import { useApp } from "@/hooks/use-app";
import {
  drag,
  type GlobeCamera,
  pinch,
  type Point,
  resizeCamera,
  setFling,
} from "@/lib/globe/camera";
import { pickDot } from "@/lib/globe/pick";
import { haptics } from "@/lib/haptics";
import { awaitSlices } from "@/lib/slices";

import { GlobeScene } from "./scene/globe-scene";

const CANNOT_DRAW = (
  <EmptyState
    icon={IconWorldOff}
    title="The globe cannot be drawn"
    message="Search and the list of objects still work."
  />
);

async function selectDotAt(app: App, camera: GlobeCamera, tap: Point): Promise<void> {
  const { dots } = app.globe.getState();
  if (!dots) return;
  const row = await awaitSlices(pickDot(dots, camera, tap, app.clock.nowMs()));
  if (row !== null) haptics.tap();
  app.selection.setState({ noradId: row === null ? null : dots.catalog.noradId[row]! });
}

// These run on the JavaScript thread because the scene is drawn from there.
function createGestures(app: App, camera: GlobeCamera): ComposedGesture {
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
    .onStart(({ x, y }) => void selectDotAt(app, camera, { x, y }));
  return Gesture.Race(Gesture.Simultaneous(turning, pinching), tapping);
}

export function GlobeView({ camera }: { camera: GlobeCamera }): ReactNode {
  const app = useApp();
  const gestures = useMemo(() => createGestures(app, camera), [camera, app]);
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
          <GlobeScene camera={camera} />
        </SceneCanvas>
      </View>
    </GestureDetector>
  );
}
