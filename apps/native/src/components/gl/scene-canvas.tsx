import { Canvas, type CanvasProps } from "@react-three/fiber/native";
import { useIsFocused, useNavigation, useSegments } from "expo-router";
import { type ReactNode, Suspense, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Platform, View, type ViewStyle } from "react-native";

import { useApp } from "@/hooks/use-app";
import { useInFront } from "@/hooks/use-focus";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

import { useSceneFrame } from "./scene-hooks";

/**
 * An unseen background for a control that lies over a scene. Where a view has none, Android's gesture
 * handler looks through it, and a tap on the control would pick a dot as well.
 */
export const OVER_SCENE = "android:bg-ground/1";

/** Always the same array, which Reanimated then does not send to the view again. */
const OFF_SCREEN = [{ translateX: -1000 }, { translateY: -1000 }];

/** Puts a view at a point. With no point it goes off the screen, where it takes no touches. */
export function moveTo(
  point: ScreenPoint | null | undefined,
  turnRad: number = 0,
): Pick<ViewStyle, "transform"> {
  "worklet";
  if (!point) return { transform: OFF_SCREEN };
  return {
    transform: [{ translateX: point.x }, { translateY: point.y }, { rotate: `${turnRad}rad` }],
  };
}

interface SceneCanvasProps extends Pick<CanvasProps, "camera" | "children"> {
  /** Shown if the phone cannot draw the scene. */
  fallback?: ReactNode;
}

/**
 * Android drops a covered view's context without a word, so only the focused screen has one. On iOS
 * the open tab shows beneath a modal that slides in or is dragged away, so it keeps its last frame.
 */
function useHoldsContext(): boolean {
  const navigation = useNavigation();
  const segments = useSegments();
  const [isOpenTab, setIsOpenTab] = useState(false);
  useEffect(() => {
    // oxlint-disable-next-line react/set-state-in-effect -- In a render, the segments lag behind the focus.
    if (segments[0] === "(tabs)") setIsOpenTab(navigation.isFocused());
  }, [navigation, segments]);
  return useIsFocused() || (isOpenTab && Platform.OS === "ios");
}

/** Given a callback with a priority, Fiber leaves the drawing to it, and so its errors are caught. */
function DrawScene(): null {
  useSceneFrame(({ gl, scene, camera }) => gl.render(scene, camera), 1);
  return null;
}

/** A GL scene that fills its parent and takes no touches. Keep lasting state outside it. */
export function SceneCanvas({ camera, fallback = null, children }: SceneCanvasProps): ReactNode {
  const { crashReporter } = useApp();
  const inFront = useInFront();
  if (!useHoldsContext()) return null;

  return (
    // iOS loses the context for good if a wrapper is flattened away and the view changes parent.
    <View collapsable={false} className="absolute inset-0">
      <ErrorBoundary fallback={fallback} onError={(error) => crashReporter.report(error)}>
        <Canvas
          collapsable={false}
          pointerEvents="none"
          camera={camera}
          // iOS runs no GL commands while the app is inactive, and frames would pile up.
          frameloop={inFront ? "demand" : "never"}
        >
          <Suspense>{children}</Suspense>
          <DrawScene />
        </Canvas>
      </ErrorBoundary>
    </View>
  );
}
