import IconMapSearch from "@tabler/icons-react-native/IconMapSearch";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router, Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { PlaceSearch } from "@/components/places/place-search";
import { EmptyState } from "@/components/ui/empty-state";
import { useApp } from "@/hooks/use-app";
import { usePlace } from "@/hooks/use-places";
import { formatCoordinates, formatDistance } from "@/lib/format";
import type { ChosenPlace } from "@/lib/places/place";
import { explainNoPlace, findLocatorOrCities } from "@/lib/places/search";
import { measureGroundDistanceKm } from "@skyglint/astro/geometry/ground";

function search(query: string): ChosenPlace[] {
  return query.trim() ? findLocatorOrCities(query) : [];
}

function renderEmpty(query: string): ReactElement {
  return query.trim() ? (
    <EmptyState icon={IconMapSearch} title="No such place" message={explainNoPlace(query)} />
  ) : (
    <EmptyState
      icon={IconUsers}
      title="Where is the other station?"
      message="The planner will list the times when a satellite is up for you both."
    />
  );
}

/** Chooses the station to share windows with. The user's own place stays as it is. */
export function StationScreen(): ReactNode {
  const { planner } = useApp();
  const here = usePlace();

  function describe({ region, observer }: ChosenPlace): string {
    const where = region ?? formatCoordinates(observer);
    if (!here) return where;
    return `${where} · ${formatDistance(measureGroundDistanceKm(here.observer, observer))} away`;
  }

  function choose({ label, observer }: ChosenPlace): void {
    planner.setState({ station: { label, observer } });
    router.dismissTo("/planner");
  }

  return (
    <>
      <Stack.Screen options={{ title: "Other station" }} />
      <PlaceSearch
        label="Locator or city"
        search={search}
        describe={describe}
        renderEmpty={renderEmpty}
        onChoose={choose}
      />
    </>
  );
}
