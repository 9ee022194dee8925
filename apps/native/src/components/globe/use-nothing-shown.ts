import { useStore } from "zustand";

import type { Action } from "@/components/ui/button";
import { useFavourites } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useFilters } from "@/hooks/use-catalog";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";

interface Explanation {
  title: string;
  message: string;
  action: Action;
}

/** Why the Globe and its list would be empty, and the way out. */
export function useNothingShown(): Explanation {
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
