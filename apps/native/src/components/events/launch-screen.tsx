import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ObjectRow } from "@/components/catalog/object-row";
import { PagedList } from "@/components/ui/paged-list";
import { SectionHeader } from "@/components/ui/section-header";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { explainNoObjects } from "@/lib/events/launches";
import { launchQuery } from "@/lib/events/queries";
import { formatCount } from "@/lib/format";
import type { LaunchDetail, LaunchObject } from "@skyglint/api/events/launches";

import { LaunchOverview } from "./launch-overview";

function listObjects({ objects }: LaunchDetail): LaunchObject[] {
  return objects;
}

function identify({ noradId }: LaunchObject): string {
  return String(noradId);
}

function renderObject({ item }: { item: LaunchObject }): ReactElement {
  const { intlDesignator, decayed } = item;
  return (
    <ObjectRow object={item} facts={decayed ? `${intlDesignator} · Decayed` : intlDesignator} />
  );
}

export function LaunchScreen({ id }: { id: string }): ReactNode {
  const query = useInfiniteQuery(launchQuery(useApp(), id));
  const launch = query.data?.pages[0];
  const count = launch?.objectIds.length ?? 0;
  // A launch that is known only from its row lacks the objects that have left the catalog.
  const isPartial = launch?.nextOffset === null && launch.objects.length < count;

  const header = launch && (
    <View className="gap-6 px-4 pt-4 pb-1">
      <LaunchOverview launch={launch} />
      <View className="gap-1">
        <SectionHeader title={count > 0 ? formatCount(count, "object") : "Objects"} />
        {count === 0 && <Text variant="muted">{explainNoObjects(launch)}</Text>}
        {isPartial && query.isError && (
          <Text variant="muted">Only those still in orbit can be listed without the server.</Text>
        )}
      </View>
    </View>
  );

  return (
    <PagedList
      query={query}
      rowsOf={listObjects}
      keyOf={identify}
      renderItem={renderObject}
      header={header}
      empty={isPartial && query.isFetching && <SkeletonRows count={3} />}
    />
  );
}
