// oxlint-disable-next-line no-restricted-imports -- This is the one place that may.
import { type RenderCallback, useFrame } from "@react-three/fiber/native";

import { useThrowToBoundary } from "@/hooks/use-throw-to-boundary";

/** Fiber's `useFrame`, except that an error brings up the canvas's fallback. */
export function useSceneFrame(onFrame: RenderCallback, priority?: number): void {
  const throwToBoundary = useThrowToBoundary();
  useFrame((scene, elapsedS) => {
    try {
      onFrame(scene, elapsedS);
    } catch (error) {
      throwToBoundary(error);
    }
  }, priority);
}
