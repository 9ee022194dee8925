import { useEffect, useState } from "react";

import { useFavourites } from "@/hooks/use-account";
import { useThrowToBoundary } from "@/hooks/use-throw-to-boundary";
import type { Catalog } from "@/lib/catalog/catalog";
import type { Forecast } from "@/lib/passes/forecast";
import { searchTonight, type TonightKind } from "@/lib/passes/tonight";
import { runInSlices } from "@/lib/slices";
import type { Observer } from "@skyglint/astro/geometry/frames";
import type { PassQuery } from "@skyglint/astro/passes/pass-list";

export interface TonightSetting {
  catalog: Catalog;
  observer: Observer;
  kind: TonightKind;
}

/** Null until the first search ends. During a later one, the last answer stays. */
export function useTonight(
  { catalog, observer, kind }: TonightSetting,
  query: PassQuery,
): Forecast[] | null {
  const favouriteIds = useFavourites();
  const [found, setFound] = useState<Forecast[] | null>(null);
  const onError = useThrowToBoundary();
  useEffect(
    () =>
      runInSlices(searchTonight(catalog, { ...query, kind, favouriteIds, observer }), {
        onDone: setFound,
        onError,
      }),
    [catalog, favouriteIds, kind, observer, onError, query],
  );
  return found;
}
