import type { Action } from "@/components/ui/button";
import { useAppStore } from "@/hooks/use-app-store";
import { useFavourites } from "@/hooks/use-favourites";
import { useFilters } from "@/hooks/use-filters";
import { useServices } from "@/hooks/use-services";
import { changeFilters } from "@/lib/catalog/filters";
import { showLaunch, shownLaunchStore } from "@/lib/globe/shown-launch";
import { NO_FILTERS } from "@skyglint/api/catalog/filters";

interface Explanation {
  title: string;
  message: string;
  action: Action;
}

/** Why the Globe and its list would be empty, and the way out. */
export function useNothingShown(): Explanation {
  const services = useServices();
  const launch = useAppStore(shownLaunchStore, (state) => state.launch);
  const { favouritesOnly } = useFilters();
  const hasFavourites = useFavourites().length > 0;
  const action = {
    label: "Show all",
    onPress: () => (launch ? showLaunch(services, null) : changeFilters(services, NO_FILTERS)),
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
