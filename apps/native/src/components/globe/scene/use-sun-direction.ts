import { useFrame } from "@react-three/fiber/native";
import { useState } from "react";
import { Vector3 } from "three";

import { useServices } from "@/hooks/use-services";
import { sunDirectionTeme } from "@skyglint/astro/sun";

/** A uniform's value that follows the Sun from frame to frame. */
export function useSunDirection(): Vector3 {
  const { clock } = useServices();
  const [direction] = useState(() => new Vector3());
  useFrame(() => direction.fromArray(sunDirectionTeme(clock.nowMs())));
  return direction;
}
