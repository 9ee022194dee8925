import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "@/hooks/use-services";
import { type PassStage, stageOfPass } from "@/lib/passes/stage";
import type { Pass } from "@skyglint/astro/passes";
import { SECOND_MS } from "@skyglint/astro/time";

/** Renders again only at the rise and at the set. */
export function usePassStage(pass: Pass): PassStage {
  const { clock } = useServices();
  const subscribe = useCallback((check: () => void) => clock.every(SECOND_MS, check), [clock]);
  return useSyncExternalStore(subscribe, () => stageOfPass(pass, clock.nowMs()));
}
