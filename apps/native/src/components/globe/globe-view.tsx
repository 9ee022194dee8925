import IconWorldOff from "@tabler/icons-react-native/IconWorldOff";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";

import { SceneCanvas } from "@/components/gl/scene-canvas";
import { EmptyState } from "@/components/ui/empty-state";
import { useServices } from "@/hooks/use-services";
import {
  drag,
  type GlobeCamera,
  pinch,
  type Point,
  resizeCamera,
  setFling,
} from "@/lib/globe/camera";
import { pickDot } from "@/lib/globe/pick";
import { swarmStore } from "@/lib/globe/swarm-store";
import { haptics } from "@/lib/haptics";
import { selectObject } from "@/lib/selection";
import { awaitSlices } from "@/lib/slices";
import type { Services } from "@/services/services";

import { GlobeScene } from "./scene/globe-scene";

const CANNOT_DRAW = (
  <EmptyState
    icon={IconWorldOff}
    title="The globe cannot be drawn"
    message="Search and the list of objects still work."
  />
);

async function selectDotAt(services: Services, camera: GlobeCamera, tap: Point): Promise<void> {
  const { swarm } = swarmStore(services).getState();
  if (!swarm) return;
  const row = await awaitSlices(pickDot(swarm, camera, tap, services.clock.nowMs()));
  if (row !== null) haptics.tap();
  selectObject(services, row === null ? null : swarm.catalog.noradId[row]!);
}

// These run on the JavaScript thread because the scene is drawn from there.
function createGestures(services: Services, camera: GlobeCamera): ComposedGesture {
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
    .onStart(({ x, y }) => void selectDotAt(services, camera, { x, y }));
  return Gesture.Race(Gesture.Simultaneous(turning, pinching), tapping);
}

export function GlobeView({ camera }: { camera: GlobeCamera }): ReactNode {
  const services = useServices();
  const gestures = useMemo(() => createGestures(services, camera), [camera, services]);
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
