import type { Action } from "@/components/ui/button";

import { useHasMotion } from "./use-has-motion";
import { useOpenTab } from "./use-open-tab";

/** The way into SatSpot, on a phone that can play it. */
export function usePlayAction(): Action | undefined {
  const openTab = useOpenTab();
  return useHasMotion()
    ? { label: "Play SatSpot", onPress: () => openTab("/sky?spot=1") }
    : undefined;
}
