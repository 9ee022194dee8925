import { router } from "expo-router";

import { useServices } from "@/hooks/use-services";
import { haptics } from "@/lib/haptics";
import { setManualPlace } from "@/lib/places/place";
import type { GroundPoint } from "@skyglint/astro/geometry/ground";

/** Saves a place at sea level and returns to the Location screen, whose map would show a slip. */
export function useChoosePlace(): (point: GroundPoint, label: string) => void {
  const services = useServices();
  return ({ latDeg, lonDeg }, label) => {
    setManualPlace(services, { observer: { latDeg, lonDeg, heightM: 0 }, label });
    haptics.success();
    router.dismissTo("/location");
  };
}
