import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import type { Catalog } from "@/lib/catalog/catalog";
import { listShownRows } from "@/lib/globe/dots";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";

import { useFavourites } from "./use-account";
import type { Action } from "./use-action";
import { useApp } from "./use-app";
import { useFilters } from "./use-catalog";
import { useInFront } from "./use-focus";
import { useThrowToBoundary } from "./use-throw-to-boundary";

interface EmptyReason {
  title: string;
  message: string;
  action: Action;
}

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
  // The dots change in place, so only a new `settled` says that the rows have changed.
  return useMemo(
    () => settled && { catalog: settled.dots.catalog, rows: listShownRows(settled.dots) },
    [settled],
  );
}

/** Why the Globe and its list would be empty, and the action that fills them again. */
export function useEmptyReason(): EmptyReason {
  const { filters, globe } = useApp();
  const launch = useStore(globe, (state) => state.launch);
  const { favouritesOnly } = useFilters();
  const hasFavourites = useFavourites().length > 0;
  const action = {
    label: "Show all",
    onPress: () => (launch ? globe.showLaunch(null) : filters.change(NO_FILTERS)),
  };

  if (launch) {
    return {
      title: "Nothing to show from this launch",
      message: "None of its objects has a known orbit.",
      action,
    };
  }
  if (favouritesOnly && !hasFavourites) {
    return { title: "No favourites yet", message: "Tap an object's star to keep it here.", action };
  }
  return {
    title: "No objects match",
    message: "Nothing in orbit passes all of these filters.",
    action,
  };
}
