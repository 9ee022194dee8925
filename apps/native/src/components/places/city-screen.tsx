import { FlashList, type FlashListRef } from "@shopify/flash-list";
import IconMapSearch from "@tabler/icons-react-native/IconMapSearch";
import { router, Stack } from "expo-router";
import { type ReactNode, useRef, useState } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/field";
import { Hairline, ListRow } from "@/components/ui/list-row";
import { useScrollProps } from "@/hooks/use-insets";
import { useChoosePlace } from "@/hooks/use-places";
import { type City, loadCities, searchCities } from "@/lib/places/cities";

const NOTHING_FOUND = (
  <EmptyState
    icon={IconMapSearch}
    title="No city found"
    message="Check the spelling, or try the nearest town."
    action={{ label: "Enter coordinates", onPress: () => router.replace("/location/coordinates") }}
  />
);

export function CityScreen(): ReactNode {
  const choosePlace = useChoosePlace();
  const scrollProps = useScrollProps();
  const list = useRef<FlashListRef<City>>(null);
  const [query, setQuery] = useState("");
  const cities = searchCities(loadCities(), query);

  function search(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <Stack.Screen options={{ title: "Find a city" }} />
      <SearchField
        autoFocus
        label="City, region or country"
        maxLength={60}
        value={query}
        onChangeText={search}
        className="mx-4 my-2"
      />
      <FlashList
        {...scrollProps}
        ref={list}
        data={cities}
        renderItem={({ item: { name, ...city } }) => (
          <ListRow
            title={name}
            facts={city.region}
            onPress={() => choosePlace({ ...city, label: name })}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={NOTHING_FOUND}
      />
    </>
  );
}
