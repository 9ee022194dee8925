import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useScrollProps } from "@/hooks/use-insets";

import { Banner } from "./banner";
import { Hairline } from "./list-row";
import { SkeletonRows, Spinner } from "./loading";
import { QueryFailure, SavedCopyBanner } from "./query-view";

type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

interface PagedListProps<Page, Row> extends Pick<
  FlashListProps<Row>,
  "renderItem" | "getItemType" | "ItemSeparatorComponent"
> {
  query: PagedQuery<Page>;
  rowsOf(page: Page): Row[];
  keyOf(row: Row): string;
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactNode;
  empty: ReactNode;
}

function Footer({ query }: { query: PagedQuery<unknown> }): ReactNode {
  if (query.isFetchingNextPage) {
    return (
      <View className="p-6">
        <Spinner />
      </View>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="warning"
      message="The rest did not load."
      action={{ label: "Try again", onPress: query.fetchNextPage }}
      className="m-4"
    />
  );
}

/** A whole screen's list of an infinite query, in all its states. */
export function PagedList<Page, Row>({
  query,
  rowsOf,
  keyOf,
  header,
  empty,
  ...listProps
}: PagedListProps<Page, Row>): ReactNode {
  const { data, isError, isFetching, hasNextPage, isFetchNextPageError } = query;
  const scrollProps = useScrollProps(query.refetch);
  // A row that is added on the server pushes another onto the next page, where it comes again.
  const all = data?.pages.flatMap((page) => rowsOf(page)) ?? [];
  const rows = [...new Map(all.map((row) => [keyOf(row), row])).values()];

  function loadMore(): void {
    if (hasNextPage && !isFetching && !isFetchNextPageError) void query.fetchNextPage();
  }

  const placeholder = isError ? <QueryFailure query={query} /> : <SkeletonRows />;
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // Otherwise rows that a refresh adds at the top would arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={
        <>
          {header}
          {data && !isFetchNextPageError && <SavedCopyBanner query={query} className="mx-4 my-2" />}
        </>
      }
      ListEmptyComponent={<>{data ? empty : placeholder}</>}
      ListFooterComponent={<Footer query={query} />}
      {...scrollProps}
      {...listProps}
    />
  );
}
