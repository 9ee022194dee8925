import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import type { Catalog } from "@/lib/catalog/catalog";
import { listShownRows } from "@/lib/globe/dots";

import { useApp } from "./use-app";
import { useInFront } from "./use-focus";
import { useThrowToBoundary } from "./use-throw-to-boundary";

/** Keeps the filtered set of objects current while this screen is in front. */
export function useRunningDots(): void {
  const { globe } = useApp();
  const inFront = useInFront();
  const onError = useThrowToBoundary();
  useEffect(() => (inFront ? globe.start(onError) : undefined), [inFront, onError, globe]);
}

/** How many objects pass the filters and have a position. It climbs as the dots first appear. */
export function useShownCount(): number {
  return useStore(useApp().globe, ({ shownCount }) => shownCount);
}

/** The same objects as rows. Null until all the dots have been placed. */
export function useShownRows(): { catalog: Catalog; rows: number[] } | null {
  const settled = useStore(useApp().globe, (state) => state.settled);
  return useMemo(
    () => settled && { catalog: settled.dots.catalog, rows: listShownRows(settled.dots) },
    [settled],
  );
}
