import IconSearch from "@tabler/icons-react-native/IconSearch";
import { union } from "es-toolkit";
import { Stack } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/field";
import { SkeletonRows } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useFavourites } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useThrowToBoundary } from "@/hooks/use-throw-to-boundary";
import { type Catalog, findRows } from "@/lib/catalog/catalog";
import {
  buildSearchIndex,
  SEARCH_LIMIT,
  searchCatalog,
  type SearchIndex,
} from "@/lib/catalog/search";
import { runInSlices } from "@/lib/slices";

import { CatalogList } from "./catalog-list";
import { CatalogMissing } from "./sync-status";

/** The ISS, Tiangong, Hubble, and Vanguard 1, the oldest object in orbit. */
const WELL_KNOWN_IDS = [25_544, 48_274, 20_580, 5];

const NOTHING_FOUND = (
  <EmptyState
    icon={IconSearch}
    title="Nothing found"
    message="Try a name, a catalog number such as 25544, or a designator such as 1998-067A."
  />
);

const SUGGESTIONS_HEADING = (
  <Text variant="caption" role="heading" className="px-4 pt-2 pb-1 font-medium">
    Suggestions
  </Text>
);

const MORE_MATCHES = (
  <Text variant="muted" className="p-4 text-center">
    These are the best {SEARCH_LIMIT}. Type more to narrow them down.
  </Text>
);

/** Built when first needed. After a sync, the older catalog's index serves until the new is ready. */
function useSearchIndex(catalog: Catalog): SearchIndex | null {
  const { searchIndex } = useApp();
  const onError = useThrowToBoundary();

  useEffect(() => {
    if (searchIndex.getState().index?.catalog === catalog) return undefined;
    return runInSlices(buildSearchIndex(catalog), {
      onDone: (index) => searchIndex.setState({ index }),
      onError,
    });
  }, [catalog, onError, searchIndex]);

  return useStore(searchIndex, ({ index }) => index);
}

function Suggestions({ catalog }: { catalog: Catalog }): ReactNode {
  // Fixed while the screen is open, so that a row does not leave when its star is tapped.
  const [favouriteIds] = useState(useFavourites());
  const rows = findRows(catalog, union(favouriteIds, WELL_KNOWN_IDS));
  return (
    <CatalogList catalog={catalog} rows={rows} header={SUGGESTIONS_HEADING} empty={NOTHING_FOUND} />
  );
}

function Results({ index, query }: { index: SearchIndex; query: string }): ReactNode {
  const rows = searchCatalog(index, query);
  return (
    <CatalogList
      catalog={index.catalog}
      rows={rows}
      resetKey={query}
      empty={NOTHING_FOUND}
      footer={rows.length === SEARCH_LIMIT ? MORE_MATCHES : undefined}
    />
  );
}

function Search({ catalog }: { catalog: Catalog }): ReactNode {
  const [query, setQuery] = useState("");
  const index = useSearchIndex(catalog);
  const results = index ? <Results index={index} query={query} /> : <SkeletonRows />;
  return (
    <>
      <SearchField
        autoFocus
        label="Name, number or designator"
        maxLength={100}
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
