import { useLayoutEffect } from "react";
import { useStore } from "zustand";

import type { Catalog } from "@/lib/catalog/catalog";
import { countDots, listShownRows } from "@/lib/globe/dots";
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
  // Before the screen is painted, so that its first frame has the right count.
  useLayoutEffect(() => (inFront ? globe.start(onError) : undefined), [inFront, onError, globe]);
}

/** How many objects pass the filters and have a position. Null until there is a catalog. */
export function useShownCount(): number | null {
  return useStore(useApp().globe, ({ dots }) => dots && countDots(dots));
}

/** The same objects as rows. */
export function useShownRows(): { catalog: Catalog; rows: number[] } | null {
  const dots = useStore(useApp().globe, (state) => state.dots);
  return dots && { catalog: dots.catalog, rows: listShownRows(dots) };
}

/** Why the Globe and its list would be empty, and the action that fills them again. */
export function useEmptyReason(): EmptyReason {
  const { filters, globe } = useApp();
  const subset = useStore(globe, (state) => state.subset);
  const { favouritesOnly } = useFilters();
  const hasFavourites = useFavourites().length > 0;
  const action = {
    label: "Show all",
    onPress: () => (subset ? globe.showSubset(null) : filters.change(NO_FILTERS)),
  };

  if (subset) {
    return {
      title: "Nothing to show",
      message: "None of these objects has a known orbit.",
      action,
    };
  }
  if (favouritesOnly && !hasFavourites) {
    return { title: "No favourites yet", message: "Tap an object’s star to keep it here.", action };
  }
  return {
    title: "No objects match",
    message: "Nothing in orbit passes all of these filters.",
    action,
  };
}
