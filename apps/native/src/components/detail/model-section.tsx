import { useThree } from "@react-three/fiber/native";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRotate360 from "@tabler/icons-react-native/IconRotate360";
import { useQuery } from "@tanstack/react-query";
import { clamp } from "es-toolkit";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler";
import type { DirectionalLight, Object3D } from "three";
import { createStore, type StoreApi } from "zustand/vanilla";

import { SceneCanvas } from "@/components/gl/scene-canvas";
import { useSceneFrame } from "@/components/gl/scene-hooks";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/loading";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useColour } from "@/hooks/use-colours";
import { modelQuery } from "@/lib/catalog/queries";

const RAD_PER_POINT = 0.01;
/** The camera has no up when it is right over a pole. */
const POLE_GAP_RAD = 0.05;
const MIN_DISTANCE_RADII = 1.2;
const MAX_DISTANCE_RADII = 6;

const CAMERA = { fov: 35, near: 0.2, far: 7 };
const SLOP_POINTS = 8;
const TURN_STEP_POINTS = 50;
const ZOOM_STEP = 1.35;

const CANNOT_DRAW = (
  <Text variant="muted" className="m-auto">
    This phone cannot draw the model.
  </Text>
);

/** Where the camera stands around a model. */
type CameraPose = StoreApi<{
  distanceRadii: number;
  fromPoleRad: number;
  aroundRad: number;
}>;

function createCameraPose(): CameraPose {
  return createStore(() => ({ distanceRadii: 2.8, fromPoleRad: 1.08, aroundRad: 0.46 }));
}

function rotate(pose: CameraPose, acrossPoints: number, downPoints: number): void {
  pose.setState(({ aroundRad, fromPoleRad }) => ({
    aroundRad: aroundRad - acrossPoints * RAD_PER_POINT,
    fromPoleRad: clamp(
      fromPoleRad - downPoints * RAD_PER_POINT,
      POLE_GAP_RAD,
      Math.PI - POLE_GAP_RAD,
    ),
  }));
}

function zoom(pose: CameraPose, factor: number): void {
  pose.setState(({ distanceRadii }) => ({
    distanceRadii: clamp(distanceRadii / factor, MIN_DISTANCE_RADII, MAX_DISTANCE_RADII),
  }));
}

function ModelScene({ model, pose }: { model: Object3D; pose: CameraPose }): ReactNode {
  // In night mode the light is red, and so is all that it falls on.
  const light = useColour("ink");
  const lamp = useRef<DirectionalLight>(null);
  const invalidate = useThree((scene) => scene.invalidate);
  useEffect(() => pose.subscribe(() => invalidate()), [invalidate, pose]);

  useSceneFrame(({ camera }) => {
    const { distanceRadii, fromPoleRad, aroundRad } = pose.getState();
    camera.position.setFromSphericalCoords(distanceRadii, fromPoleRad, aroundRad);
    camera.lookAt(0, 0, 0);
    lamp.current?.position.set(-0.5, 0.7, 1).applyQuaternion(camera.quaternion);
  });

  return (
    <>
      <ambientLight color={light} intensity={0.9} />
      <directionalLight ref={lamp} color={light} intensity={2.6} />
      <primitive object={model} />
    </>
  );
}

// A drag that starts sideways takes hold of the model. One that starts up or down scrolls the page.
function createGestures(pose: CameraPose): ComposedGesture {
  return Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP_POINTS, SLOP_POINTS])
      .failOffsetY([-SLOP_POINTS, SLOP_POINTS])
      .onChange(({ changeX, changeY }) => rotate(pose, changeX, changeY)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoom(pose, scaleChange)),
  );
}

function ModelViewer({ model, name }: { model: Object3D; name: string }): ReactNode {
  const [pose] = useState(createCameraPose);
  const [gestures] = useState(() => createGestures(pose));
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
            <ModelScene model={model} pose={pose} />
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
          onPress={() => rotate(pose, TURN_STEP_POINTS, 0)}
        />
        <IconButton
          repeatable
          icon={IconMinus}
          label="Zoom out of the model"
          colour="muted"
          onPress={() => zoom(pose, 1 / ZOOM_STEP)}
        />
        <IconButton
          repeatable
          icon={IconPlus}
          label="Zoom in on the model"
          colour="muted"
          onPress={() => zoom(pose, ZOOM_STEP)}
        />
      </View>
    </Card>
  );
}

export function ModelSection({ modelUrl, name }: { modelUrl: string; name: string }): ReactNode {
  const query = useQuery(modelQuery(useApp().api, modelUrl));

  return (
    <Section title="3D model">
      {query.isPending && (
        <Skeleton>
          <SkeletonBlock className="h-76 rounded-xl" />
        </Skeleton>
      )}
      {query.isLoadingError && (
        <Banner
          icon={IconCloudOff}
          tone="warning"
          message="The model is not downloaded yet."
          action={{ label: "Try again", onPress: query.refetch }}
        />
      )}
      {query.data && (
        <>
          <ModelViewer model={query.data} name={name} />
          <Text variant="caption" className="px-1">
            Simplified, and drawn from published dimensions.
          </Text>
        </>
      )}
    </Section>
  );
}
