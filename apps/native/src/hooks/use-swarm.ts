import { useEffect, useMemo } from "react";

import type { Catalog } from "@/lib/catalog/catalog";
import { listShownRows } from "@/lib/globe/swarm";
import { runSwarm, swarmStore } from "@/lib/globe/swarm-store";

import { useAppStore } from "./use-app-store";
import { useInFront } from "./use-in-front";
import { useServices } from "./use-services";
import { useThrowToBoundary } from "./use-throw-to-boundary";

/** Keeps the filtered set of objects current while this screen is in front. */
export function useRunningSwarm(): void {
  const services = useServices();
  const inFront = useInFront();
  const onError = useThrowToBoundary();
  useEffect(
    () => (inFront ? runSwarm(services, onError) : undefined),
    [inFront, onError, services],
  );
}

/** How many objects pass the filters and have a position. It climbs as the dots first appear. */
export function useShownCount(): number {
  return useAppStore(swarmStore, ({ shownCount }) => shownCount);
}

/** The same objects as rows. Null until all the dots have been placed. */
export function useShownRows(): { catalog: Catalog; rows: number[] } | null {
  const settled = useAppStore(swarmStore, (state) => state.settled);
  return useMemo(
    () => settled && { catalog: settled.swarm.catalog, rows: listShownRows(settled.swarm) },
    [settled],
  );
}
