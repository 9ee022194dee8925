import IconWorld from "@tabler/icons-react-native/IconWorld";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ObjectRow } from "@/components/catalog/object-row";
import { Horizon } from "@/components/drawing/horizon";
import { RelatedNews } from "@/components/news/related-news";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Fact, FactGrid } from "@/components/ui/facts";
import { SkeletonRows } from "@/components/ui/loading";
import { PagedList } from "@/components/ui/paged-list";
import { SectionHeader } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp, useSetting } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useTimeFormat } from "@/hooks/use-clock";
import { useOpenTab } from "@/hooks/use-navigation";
import { findRows, hasOrbit } from "@/lib/catalog/catalog";
import { explainNoObjects, formatLaunchDate, isFirm } from "@/lib/events/launches";
import { launchQuery } from "@/lib/events/queries";
import { formatCount } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import {
  isGoodToTheHour,
  type LaunchDetail,
  type LaunchObject,
} from "@skyglint/api/events/launches";

import { Countdown, EventHeading, LAUNCH_BADGES, toStatusBadge } from "./event-status";

function GlobeButton({ launch }: { launch: LaunchDetail }): ReactNode {
  const catalog = useCatalog();
  const openTab = useOpenTab();
  const hasDots =
    catalog && findRows(catalog, launch.objectIds).some((row) => hasOrbit(catalog, row));
  if (!hasDots) return null;
  return (
    <Button
      label="Show on the Globe"
      icon={IconWorld}
      onPress={() =>
        openTab(`/?launch=${launch.designatorPrefix}&objects=${launch.objectIds.join()}`)
      }
    />
  );
}

function Facts({ launch }: { launch: LaunchDetail }): ReactNode {
  const { vehicle, provider, site, pad, orbit, designatorPrefix } = launch;
  const isTimeLocal = !useSetting("utcTimes") && isGoodToTheHour(launch.precision);
  return (
    <FactGrid>
      <Fact label="Vehicle" value={vehicle} />
      {designatorPrefix !== null && <Fact label="Designator" value={designatorPrefix} mono />}
      {orbit !== null && <Fact label="Bound for" value={orbit} />}
      {provider !== null && <Fact label="Launch provider" value={provider} className="w-full" />}
      <Fact label="Site" value={pad ? `${site} (${pad})` : site} className="w-full" />
      {isTimeLocal && (
        <Fact label="Time in UTC" value={formatLaunchDate(launch, UTC_FORMAT)} className="w-full" />
      )}
    </FactGrid>
  );
}

function LaunchOverview({ launch }: { launch: LaunchDetail }): ReactNode {
  const format = useTimeFormat();
  return (
    <>
      <EventHeading
        status={toStatusBadge(LAUNCH_BADGES, launch.status)}
        title={launch.name}
        summary={formatLaunchDate(launch, format)}
      />
      {isFirm(launch) && (
        <Card className="p-0">
          <View className="px-4 pt-4">
            <Text variant="caption">Countdown to liftoff</Text>
            <Countdown date={launch.date} variant="figure" />
          </View>
          <Horizon trail="ascent" />
        </Card>
      )}
      {launch.description !== null && <Text variant="row">{launch.description}</Text>}
      <View className="gap-3">
        <Facts launch={launch} />
        <GlobeButton launch={launch} />
      </View>
      <RelatedNews launchId={launch.id} />
    </>
  );
}

function listObjects({ objects }: LaunchDetail): LaunchObject[] {
  return objects;
}

function keyOf({ noradId }: LaunchObject): string {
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
      keyOf={keyOf}
      renderItem={renderObject}
      header={header}
      empty={isPartial && query.isFetching && <SkeletonRows count={3} />}
    />
  );
}
