import IconMapSearch from "@tabler/icons-react-native/IconMapSearch";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useChoosePlace } from "@/hooks/use-places";
import { findCities, NO_CITY_ADVICE } from "@/lib/places/search";

import { PlaceSearch } from "./place-search";

const NOTHING_FOUND = (
  <EmptyState
    icon={IconMapSearch}
    title="No city found"
    message={NO_CITY_ADVICE}
    action={{ label: "Enter coordinates", onPress: () => router.replace("/location/coordinates") }}
  />
);

export function CityScreen(): ReactNode {
  const choosePlace = useChoosePlace();
  return (
    <>
      <Stack.Screen options={{ title: "Find a city" }} />
      <PlaceSearch
        label="City, region or country"
        search={findCities}
        describe={({ region }) => region}
        renderEmpty={() => NOTHING_FOUND}
        onChoose={choosePlace}
      />
    </>
  );
}
