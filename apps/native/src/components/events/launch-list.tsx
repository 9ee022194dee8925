import type { ListRenderItemInfo } from "@shopify/flash-list";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import { useInfiniteQuery } from "@tanstack/react-query";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { Horizon } from "@/components/drawing/horizon";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { PagedList } from "@/components/ui/paged-list";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { twMerge } from "@/lib/classes";
import {
  formatBesideBlock,
  formatLaunchDate,
  hasUsualStatus,
  isFirm,
  toDateBlock,
} from "@/lib/events/launches";
import { launchesQuery } from "@/lib/events/queries";
import { formatCount } from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import type { EventsQuery } from "@skyglint/api/events/events";
import type { Launch } from "@skyglint/api/events/launches";
import { HOUR_MS } from "@skyglint/astro/time";

import { Countdown, LAUNCH_BADGES, toStatusBadge } from "./event-status";
import { EventName, EventRow, NoEvents, type SegmentOptions } from "./list-parts";

interface LaunchRowProps {
  launch: Launch;
  /** In place of the user's own. */
  format?: TimeFormat;
}

/** Filled for a known day, and only outlined for anything vaguer. */
function DateBlock({ launch, format }: Required<LaunchRowProps>): ReactNode {
  const { caption, figure, isDay } = toDateBlock(launch, format);
  return (
    <View
      aria-label={formatLaunchDate(launch, format)}
      className={twMerge(
        "border-continuous min-h-14 min-w-14 items-center justify-center rounded-xl border px-1",
        isDay ? "border-edge bg-raised" : "border-line",
      )}
    >
      <Text variant="caption" className="font-medium">
        {caption}
      </Text>
      <Text variant="section" className={twMerge("-mt-0.5", !isDay && "text-muted")}>
        {figure}
      </Text>
    </View>
  );
}

export function LaunchRow({ launch, format }: LaunchRowProps): ReactNode {
  const ownFormat = useTimeFormat();
  const nowMs = useNow(HOUR_MS);
  const { id, name, date, status, vehicle, site, objectIds } = launch;
  const objects = objectIds.length > 0 && formatCount(objectIds.length, "object");
  const time = formatBesideBlock(launch, format ?? ownFormat, nowMs);
  return (
    <EventRow
      href={`/launch/${id}`}
      leading={<DateBlock launch={launch} format={format ?? ownFormat} />}
    >
      <EventName name={name} />
      <Text variant="muted" numberOfLines={1}>
        {compact([vehicle, objects, site]).join(" · ")}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {time !== "" && <Text variant="caption">{time}</Text>}
        {isFirm(launch) && <Countdown date={date} variant="caption" />}
        {!hasUsualStatus(launch) && <Badge {...toStatusBadge(LAUNCH_BADGES, status)} />}
      </View>
    </EventRow>
  );
}

function NextLaunchCard({ launch }: { launch: Launch }): ReactNode {
  const format = useTimeFormat();
  return (
    <Card onPress={() => router.push(`/launch/${launch.id}`)} className="mx-4 mt-1 mb-4 p-0">
      <View className="gap-0.5 px-4 pt-4">
        <Text variant="caption" className="font-medium">
          Next launch · {formatLaunchDate(launch, format)}
        </Text>
        <Text variant="figure">{launch.name}</Text>
        <Text variant="muted" className="mb-2">
          {launch.vehicle} · {launch.site}
        </Text>
        <Countdown date={launch.date} variant="figure" />
      </View>
      <Horizon trail="ascent" />
    </Card>
  );
}

function renderLaunch({ item, index }: ListRenderItemInfo<Launch>): ReactElement {
  return index === 0 && isFirm(item) ? (
    <NextLaunchCard launch={item} />
  ) : (
    <LaunchRow launch={item} />
  );
}

export function useLaunchList({ header, isShown }: SegmentOptions): ReactElement {
  const [when, setWhen] = useState<EventsQuery["when"]>("upcoming");
  const query = useInfiniteQuery({ ...launchesQuery(useApp(), when), enabled: isShown });
  return (
    <PagedList
      query={query}
      rowsOf={({ launches }) => launches}
      keyOf={({ id }) => id}
      renderItem={renderLaunch}
      header={
        <>
          {header}
          <View className="flex-row flex-wrap gap-x-2 px-4 pb-1">
            <Chip
              label="Upcoming"
              selected={when === "upcoming"}
              onPress={() => setWhen("upcoming")}
            />
            <Chip label="Recent" selected={when === "recent"} onPress={() => setWhen("recent")} />
          </View>
        </>
      }
      empty={<NoEvents icon={IconRocket} title="No launches listed" query={query} />}
    />
  );
}
