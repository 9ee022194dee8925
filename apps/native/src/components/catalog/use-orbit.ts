import { useMemo } from "react";

import { useClockValue } from "@/hooks/use-clock";
import {
  createOrbitUntilDecay,
  orbitStatusAt,
  type OrbitStatus,
} from "@skyglint/astro/orbit/decay";
import type { Orbit, OrbitElements } from "@skyglint/astro/orbit/orbit";

interface PresentOrbit {
  /** Null unless it gives a position now. */
  orbit: Orbit | null;
  /** Null without elements. */
  status: OrbitStatus | null;
}

export function useOrbit(elements: OrbitElements | null): PresentOrbit {
  const orbit = useMemo(() => elements && createOrbitUntilDecay(elements), [elements]);
  const status = useClockValue((nowMs) => orbit && orbitStatusAt(orbit, nowMs));
  return { orbit: status === "in-orbit" ? orbit : null, status };
}
