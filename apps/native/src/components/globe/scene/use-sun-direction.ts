import { useState } from "react";
import { Vector3 } from "three";

import { useSceneFrame } from "@/components/gl/use-scene-frame";
import { useApp } from "@/hooks/use-app";
import { sunDirectionTeme } from "@skyglint/astro/light/sun";

/** A uniform's value that follows the Sun from frame to frame. */
export function useSunDirection(): Vector3 {
  const { clock } = useApp();
  const [direction] = useState(() => new Vector3());
  useSceneFrame(() => direction.fromArray(sunDirectionTeme(clock.nowMs())));
  return direction;
}
