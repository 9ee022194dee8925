import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useApp } from "@/hooks/use-app";
import { useCatalogObject } from "@/hooks/use-catalog";
import { combineKnowledge, type KnownObject } from "@/lib/catalog/object-detail";
import { objectQuery } from "@/lib/catalog/queries";
import { refetchDelayMs } from "@/lib/query-client";
import type { SpaceObject } from "@skyglint/api/catalog/objects";
import { SECOND_MS } from "@skyglint/astro/time";

const DESCRIPTION_WAIT_MS = 3 * SECOND_MS;

/** What the catalog knows at once, and what the server adds when it answers. */
export function useKnownObject(noradId: number): {
  object: KnownObject | undefined;
  query: UseQueryResult<SpaceObject>;
} {
  const app = useApp();
  const cached = useCatalogObject(noradId);
  const query = useQuery({
    ...objectQuery(app.api, noradId),
    refetchInterval: ({ state }) =>
      state.data?.descriptionPending && !state.error ? DESCRIPTION_WAIT_MS : refetchDelayMs(state),
  });

  // An object can be announced before the phone has its orbit, and passes come from the catalog.
  const isCatalogBehind = Boolean(query.data?.elements) && !cached?.elements;
  useEffect(() => {
    if (isCatalogBehind) void app.catalog.sync();
  }, [isCatalogBehind, app]);

  const object = useMemo(() => combineKnowledge(cached, query.data), [cached, query.data]);
  return { object, query };
}
