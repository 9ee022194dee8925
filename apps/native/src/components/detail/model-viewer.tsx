import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRotate360 from "@tabler/icons-react-native/IconRotate360";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Object3D } from "three";

import { SceneCanvas } from "@/components/gl/scene-canvas";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

import { createViewpoint, ModelScene, turn, type Viewpoint, zoom } from "./model-scene";

const CAMERA = { fov: 35, near: 0.2, far: 7 };
const SLOP_POINTS = 8;
const TURN_STEP_POINTS = 50;
const ZOOM_STEP = 1.35;

const CANNOT_DRAW = (
  <Text variant="muted" className="m-auto">
    This phone cannot draw the model.
  </Text>
);

// A drag that starts sideways takes hold of the model. One that starts up or down scrolls the page.
function createGestures(viewpoint: Viewpoint): ComposedGesture {
  return Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP_POINTS, SLOP_POINTS])
      .failOffsetY([-SLOP_POINTS, SLOP_POINTS])
      .onChange(({ changeX, changeY }) => turn(viewpoint, changeX, changeY)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoom(viewpoint, scaleChange)),
  );
}

export function ModelViewer({ model, name }: { model: Object3D; name: string }): ReactNode {
  const [viewpoint] = useState(createViewpoint);
  const [gestures] = useState(() => createGestures(viewpoint));
  return (
    <Card collapsable={false} className="p-0">
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={`A simplified 3D model of ${name}`}
          className="h-64"
        >
          <SceneCanvas camera={CAMERA} fallback={CANNOT_DRAW}>
            <ModelScene model={model} viewpoint={viewpoint} />
          </SceneCanvas>
        </View>
      </GestureDetector>
      <View className="flex-row items-center pr-1 pb-1 pl-4">
        <Text variant="caption" className="flex-1">
          Drag sideways to turn
        </Text>
        <IconButton
          repeatable
          icon={IconRotate360}
          label="Turn the model"
          colour="muted"
          onPress={() => turn(viewpoint, TURN_STEP_POINTS, 0)}
        />
        <IconButton
          repeatable
          icon={IconMinus}
          label="Zoom out of the model"
          colour="muted"
          onPress={() => zoom(viewpoint, 1 / ZOOM_STEP)}
        />
        <IconButton
          repeatable
          icon={IconPlus}
          label="Zoom in on the model"
          colour="muted"
          onPress={() => zoom(viewpoint, ZOOM_STEP)}
        />
      </View>
    </Card>
  );
}
