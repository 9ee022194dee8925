import { union } from "es-toolkit";
import { Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { SearchField } from "@/components/ui/field";
import { SkeletonRows } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useFavourites } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { type Catalog, findRows } from "@/lib/catalog/catalog";
import { HUBBLE_ID, STATION_IDS } from "@skyglint/api/catalog/objects";
import { MAX_QUERY_LENGTH } from "@skyglint/api/catalog/search/schemas";
import type { SearchIndex } from "@skyglint/api/catalog/search/search-index";

import { CatalogList } from "./catalog-list";
import { GroupTiles } from "./group-tiles";
import { SearchResults } from "./search-results";
import { CatalogMissing } from "./sync-status";

/** The last is Vanguard 1, the oldest object in orbit. */
const WELL_KNOWN_IDS = [...STATION_IDS, HUBBLE_ID, 5];

const SUGGESTIONS_HEADING = (
  <Text variant="caption" role="heading" className="px-4 pt-2 pb-1 font-medium">
    Suggestions
  </Text>
);

function useSearchIndex(): SearchIndex | null {
  const { searchIndex } = useApp().catalog;
  useEffect(() => searchIndex.load(), [searchIndex]);
  return useStore(searchIndex, ({ index }) => index);
}

function Suggestions({ catalog }: { catalog: Catalog }): ReactNode {
  // Fixed while the screen is open, so that a row does not leave when its star is tapped.
  const [favouriteIds] = useState(useFavourites());
  const rows = findRows(catalog, union(favouriteIds, WELL_KNOWN_IDS));
  return (
    <CatalogList
      catalog={catalog}
      rows={rows}
      header={SUGGESTIONS_HEADING}
      footer={<GroupTiles catalog={catalog} />}
    />
  );
}

function Search({ catalog }: { catalog: Catalog }): ReactNode {
  const [query, setQuery] = useState("");
  const index = useSearchIndex();
  const results = index ? (
    <SearchResults catalog={catalog} index={index} query={query.trim()} />
  ) : (
    <SkeletonRows />
  );
  return (
    <>
      <SearchField
        autoFocus
        label="Name or number"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        className="mx-4 my-2"
      />
      {query.trim() ? results : <Suggestions catalog={catalog} />}
    </>
  );
}

export function SearchScreen(): ReactNode {
  const catalog = useCatalog();
  return (
    <>
      <Stack.Screen options={{ title: "Search" }} />
      {catalog ? <Search catalog={catalog} /> : <CatalogMissing />}
    </>
  );
}
