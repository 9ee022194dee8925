import { Canvas, type CanvasProps } from "@react-three/fiber/native";
import { useIsFocused } from "expo-router";
import { type ReactNode, Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";

import { useAppActive } from "@/hooks/use-app-active";
import { useServices } from "@/hooks/use-services";

interface SceneCanvasProps extends Pick<CanvasProps, "camera" | "children"> {
  frameloop?: "demand" | "always";
  /** Shown if the phone cannot draw the scene. */
  fallback?: ReactNode;
}

/** A GL scene that fills its parent and takes no touches. Keep lasting state outside it. */
export function SceneCanvas({
  camera,
  frameloop = "demand",
  fallback = null,
  children,
}: SceneCanvasProps): ReactNode {
  const { crashReporter } = useServices();
  const active = useAppActive();
  // Android drops a hidden view's context without a word, so a hidden screen keeps none.
  if (!useIsFocused()) return null;

  return (
    // iOS loses the context for good if a wrapper is flattened away and the view changes parent.
    <View collapsable={false} className="absolute inset-0">
      <ErrorBoundary fallback={fallback} onError={(error) => crashReporter.report(error)}>
        <Canvas
          collapsable={false}
          pointerEvents="none"
          camera={camera}
          // iOS runs no GL commands while the app is inactive, and frames would pile up.
          frameloop={active ? frameloop : "never"}
        >
          <Suspense>{children}</Suspense>
        </Canvas>
      </ErrorBoundary>
    </View>
  );
}
