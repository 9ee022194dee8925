import { FlashList, type FlashListRef } from "@shopify/flash-list";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import { TrainRow } from "@/components/passes/train-row";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useRetryAction } from "@/hooks/use-action";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { useReachable } from "@/hooks/use-connection";
import { useDebounced } from "@/hooks/use-form";
import { useScrollProps } from "@/hooks/use-insets";
import type { Catalog } from "@/lib/catalog/catalog";
import { describeFate } from "@/lib/catalog/describe-object";
import { isOwnObject } from "@/lib/catalog/own-elements";
import { objectSearchQuery } from "@/lib/catalog/queries";
import {
  listSearchItems,
  matchedNameAt,
  MAX_SEARCH_RESULTS,
  searchCatalog,
  type SearchItem,
  searchTrains,
} from "@/lib/catalog/search";
import type { SearchIndex } from "@skyglint/api/catalog/search/search-index";
import { HOUR_MS } from "@skyglint/astro/time";

import { CatalogRow } from "./catalog-list";
import { GroupRow } from "./group-tiles";
import { ObjectRow } from "./object-row";

const NOTHING_FOUND = (
  <EmptyState
    icon={IconSearch}
    title="Nothing found"
    message="Try a name, a kind such as weather, a catalog number such as 25544, or a designator such as 1998-067A."
  />
);

const MORE_MATCHES = (
  <Text variant="muted" className="text-center">
    These are the best matches. Type more to narrow them down.
  </Text>
);

interface SearchResultsProps {
  catalog: Catalog;
  index: SearchIndex;
  query: string;
}

function keyOf(item: SearchItem): string {
  if (item.kind === "group") return item.group.id;
  if (item.kind === "train") return `train ${item.train.leaderId}`;
  return item.kind === "in-orbit" ? `row ${item.row}` : `object ${item.object.noradId}`;
}

function ServerFailure({ refetch }: Pick<UseQueryResult, "refetch">): ReactNode {
  const reachable = useReachable();
  return (
    <Banner
      icon={IconCloudOff}
      tone="warning"
      message={
        reachable
          ? "Could not search what has come down or left Earth orbit."
          : "Offline. Searching only what is in Earth orbit."
      }
      action={useRetryAction(refetch)}
      className="mx-4 mb-2"
    />
  );
}

/** The phone's own matches show at once. The server's join them after a pause in the typing. */
export function SearchResults({ catalog, index, query }: SearchResultsProps): ReactNode {
  const { api } = useApp();
  const scrollProps = useScrollProps();
  const list = useRef<FlashListRef<SearchItem>>(null);
  useEffect(() => {
    if (query) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const matches = searchCatalog(catalog, index, query);
  const trains = searchTrains(catalog, query, useNow(HOUR_MS));

  // The name and number of one of the user's own objects stay on the phone.
  const isOwn = matches.hits.length > 0 && isOwnObject(catalog.noradId[matches.hits[0]!.row]!);
  const sentQuery = useDebounced(query);
  const isSent = sentQuery === query && !isOwn;
  const server = useQuery({ ...objectSearchQuery(api, sentQuery), enabled: isSent });
  const outOfOrbit = isSent ? server.data : undefined;
  const reachable = useReachable();
  const hasFailed = !outOfOrbit && !isOwn && (server.isError || !reachable);
  const isWaiting = !outOfOrbit && !isOwn && !hasFailed;

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    if (item.kind === "group") return <GroupRow catalog={catalog} group={item.group} />;
    if (item.kind === "train") return <TrainRow train={item.train} />;
    if (item.kind === "in-orbit") {
      const otherName = matchedNameAt(catalog, item.row, matches.words);
      return <CatalogRow catalog={catalog} row={item.row} otherName={otherName} />;
    }
    const { object } = item;
    return (
      <ObjectRow object={object} otherName={object.matchedName} facts={describeFate(object)} />
    );
  }

  return (
    <FlashList
      {...scrollProps}
      ref={list}
      data={listSearchItems(matches, outOfOrbit ?? [], trains)}
      keyExtractor={keyOf}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      // Otherwise a better match would be put in above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={hasFailed ? <ServerFailure refetch={server.refetch} /> : null}
      ListEmptyComponent={isWaiting ? null : NOTHING_FOUND}
      ListFooterComponent={
        <View className="gap-4 p-4">
          {isWaiting && <Spinner />}
          {matches.hits.length === MAX_SEARCH_RESULTS && MORE_MATCHES}
        </View>
      }
    />
  );
}
