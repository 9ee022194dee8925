import IconWorld from "@tabler/icons-react-native/IconWorld";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { ObjectRow } from "@/components/catalog/object-row";
import { RelatedNews } from "@/components/news/related-news";
import { RemindButton } from "@/components/notifications/reminder-controls";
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
import { useReminder } from "@/hooks/use-notifications";
import { findRows, hasOrbit } from "@/lib/catalog/catalog";
import { formatLaunchDate, hasFlown, isFirm, mayBeInOrbit } from "@/lib/events/launches";
import { launchQuery } from "@/lib/events/queries";
import { formatCount } from "@/lib/format";
import { LAUNCH_LEAD_MS } from "@/lib/notifications/reminder-forecast";
import { UTC_FORMAT } from "@/lib/time-format";
import {
  isGoodToTheHour,
  type LaunchDetail,
  type LaunchObject,
} from "@skyglint/api/events/launches";
import { MINUTE_MS } from "@skyglint/astro/time";

import { Countdown, EventHeading, LAUNCH_BADGES, toStatusBadge } from "./event-status";
import { LaunchSightingSection } from "./launch-sighting";
import { LaunchSite } from "./launch-site";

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
  const { vehicle, provider, orbit, designatorPrefix } = launch;
  const isTimeLocal = !useSetting("utcTimes") && isGoodToTheHour(launch.precision);
  return (
    <FactGrid>
      <Fact label="Vehicle" value={vehicle} />
      {designatorPrefix !== null && <Fact label="Designator" value={designatorPrefix} mono />}
      {orbit !== null && <Fact label="Bound for" value={orbit} />}
      {provider !== null && <Fact label="Launch provider" value={provider} className="w-full" />}
      {isTimeLocal && (
        <Fact label="Time in UTC" value={formatLaunchDate(launch, UTC_FORMAT)} className="w-full" />
      )}
    </FactGrid>
  );
}

function LaunchReminder({ launch }: { launch: LaunchDetail }): ReactNode {
  const { reminders } = useApp();
  const subject = { kind: "launch", launch } as const;
  const reminder = useReminder(subject);
  const isBehind =
    reminder?.kind === "launch" &&
    (reminder.date !== launch.date || reminder.status !== launch.status);

  // The page may hear of a change before the reminder does.
  useEffect(() => {
    if (isBehind) void reminders.refresh();
  }, [isBehind, reminders]);

  return (
    <>
      <RemindButton subject={subject} />
      <Text variant="caption" className="-mt-1 text-center">
        {formatCount(LAUNCH_LEAD_MS / MINUTE_MS, "minute")} before liftoff, even if it moves.
      </Text>
    </>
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
      <View className="gap-3">
        <Card className="p-0">
          {isFirm(launch) && (
            <View className="items-center px-4 pt-4">
              <Text variant="caption">Countdown to liftoff</Text>
              <Countdown date={launch.date} variant="figure" />
            </View>
          )}
          <LaunchSite launch={launch} />
        </Card>
        {!hasFlown(launch) && <LaunchReminder launch={launch} />}
      </View>
      {mayBeInOrbit(launch) && <LaunchSightingSection launch={launch} />}
      <View className="gap-3">
        <Facts launch={launch} />
        <GlobeButton launch={launch} />
      </View>
      {launch.description !== null && <Text variant="row">{launch.description}</Text>}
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
    <ObjectRow object={item} facts={decayed ? `${intlDesignator} · Came down` : intlDesignator} />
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
      {count > 0 && (
        <View className="gap-1">
          <SectionHeader title={formatCount(count, "object")} />
          {isPartial && query.isError && (
            <Text variant="muted">Only those still in orbit can be listed without the server.</Text>
          )}
        </View>
      )}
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
