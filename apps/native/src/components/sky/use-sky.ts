import { useEffect, useMemo } from "react";

import { useFavourites } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { useInFront } from "@/hooks/use-focus";
import { useThrowToBoundary } from "@/hooks/use-throw-to-boundary";
import type { Catalog } from "@/lib/catalog/catalog";
import { createRowFilter } from "@/lib/catalog/row-filter";
import { createSky, findSkyRow, restyleSky, type Sky } from "@/lib/sky/sky";
import { catchUpSky } from "@/lib/sky/snapshot";
import { runInSlices } from "@/lib/slices";
import type { Clock } from "@/services/clock";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { SECOND_MS } from "@skyglint/astro/time";

function keepUp(sky: Sky, clock: Clock, onError: (error: unknown) => void): () => void {
  let cancelWork = runInSlices(catchUpSky(sky, clock.nowMs), { onError });
  const stopTicks = clock.every(SECOND_MS, () => {
    cancelWork();
    cancelWork = runInSlices(catchUpSky(sky, clock.nowMs), { onError });
  });
  return () => {
    stopTicks();
    cancelWork();
  };
}

export function useFavouriteRows(catalog: Catalog): number[] {
  const noradIds = useFavourites();
  return useMemo(
    () => noradIds.flatMap((id) => findSkyRow(catalog, id) ?? []),
    [catalog, noradIds],
  );
}

/** Runs the sky and the sensors, and keeps the display on, while the screen is in front. */
export function useSky(catalog: Catalog, observer: Observer): Sky {
  const { clock, globe, pointing, system } = useApp();
  const inFront = useInFront();
  const onError = useThrowToBoundary();
  const filters = useFilters();
  const favouriteRows = useFavouriteRows(catalog);

  const sky = useMemo(
    () => createSky(catalog, observer, () => globe.getState().dots, clock.nowMs()),
    [catalog, clock, globe, observer],
  );

  useEffect(() => {
    if (!inFront) return undefined;
    const nowMs = clock.nowMs();
    const favouriteIds = favouriteRows.map((row) => sky.catalog.noradId[row]!);
    restyleSky(sky, createRowFilter(sky.catalog, filters, favouriteIds, nowMs), nowMs);
    return keepUp(sky, clock, onError);
  }, [clock, favouriteRows, filters, inFront, onError, sky]);

  useEffect(() => (inFront ? pointing.start(observer) : undefined), [inFront, observer, pointing]);
  useEffect(() => (inFront ? system.keepAwake() : undefined), [inFront, system]);
  return sky;
}
