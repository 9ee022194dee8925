import { useMemo } from "react";

import { findForecast, type Forecast } from "@/lib/passes/forecast";
import type { PassKey } from "@/lib/passes/identity";

import { useCatalog } from "./use-catalog";
import { usePlace } from "./use-place";

/** A pass, by the latest elements and from the present place. */
export function useForecast({ noradId, peakMs }: PassKey): Forecast | null {
  const catalog = useCatalog();
  const place = usePlace();
  return useMemo(
    () => catalog && place && findForecast(catalog, { noradId, peakMs }, place.observer),
    [catalog, noradId, peakMs, place],
  );
}
