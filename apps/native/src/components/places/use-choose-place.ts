import { router } from "expo-router";

import { useApp } from "@/hooks/use-app";
import { haptics } from "@/lib/haptics";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";

/** Saves a place at sea level and returns to the Location screen, whose map would show a slip. */
export function useChoosePlace(): (point: GroundPoint, label: string) => void {
  const { places } = useApp();
  return ({ latDeg, lonDeg }, label) => {
    places.setManual({ observer: { latDeg, lonDeg, heightM: 0 }, label });
    haptics.success();
    router.dismissTo("/location");
  };
}
