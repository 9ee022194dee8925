import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconStar from "@tabler/icons-react-native/IconStar";
import { compact } from "es-toolkit";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TypeDot } from "@/components/catalog/object-status";
import { Horizon } from "@/components/drawing/horizon";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { toKnownType, TYPE_LABELS } from "@/lib/catalog/describe-object";
import { conjunctionStatusAt } from "@/lib/events/conjunctions";
import { formatOutlook } from "@/lib/events/decays";
import { formatLaunchDate, isFirm } from "@/lib/events/launches";
import { formatCount, formatDistance, formatDuration, formatSpeed } from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import type { ListedConjunction } from "@skyglint/api/events/conjunctions";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Launch } from "@skyglint/api/events/launches";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { Countdown, LAUNCH_BADGES, toStatusBadge } from "./event-status";

interface EventRowProps {
  href: Href;
  when: string;
  badge?: ReactNode;
  /** One or two lines that name the event. */
  children: ReactNode;
  facts: string;
}

function EventRow({ href, when, badge, children, facts }: EventRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(href)}
      className="active:bg-raised flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1 gap-0.5">
        <View className="min-h-5 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" className="font-medium">
            {when}
          </Text>
          {badge}
        </View>
        {children}
        <Text variant="muted" numberOfLines={2}>
          {facts}
        </Text>
      </View>
      <Icon icon={IconChevronRight} size={16} colour="muted" />
    </Pressable>
  );
}

function EventName({ name, leading }: { name: string; leading?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      {leading}
      <Text variant="row" numberOfLines={1} className="shrink font-medium">
        {name}
      </Text>
    </View>
  );
}

interface LaunchRowProps {
  launch: Launch;
  /** In place of the user's own. */
  format?: TimeFormat;
}

export function LaunchRow({ launch, format }: LaunchRowProps): ReactNode {
  const ownFormat = useTimeFormat();
  const { id, name, status, vehicle, site, objectIds } = launch;
  const objects = objectIds.length > 0 && formatCount(objectIds.length, "object");
  // Nearly every launch succeeds, so a row marks only those that did something else.
  const badge = status !== "success" && <Badge {...toStatusBadge(LAUNCH_BADGES, status)} />;
  return (
    <EventRow
      href={`/launch/${id}`}
      when={formatLaunchDate(launch, format ?? ownFormat)}
      badge={isFirm(launch) ? <Countdown date={launch.date} variant="caption" /> : badge}
      facts={compact([vehicle, objects, site]).join(" · ")}
    >
      <EventName name={name} />
    </EventRow>
  );
}

export function NextLaunchCard({ launch }: { launch: Launch }): ReactNode {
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

export function DecayRow({ decay }: { decay: DecayPrediction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  const day = format.day(Date.parse(decay.predictedAt), nowMs);
  const leeway = formatDuration(decay.windowHours * HOUR_MS);
  const type = toKnownType(decay.type);
  return (
    <EventRow
      href={`/decay/${decay.noradId}`}
      when={formatOutlook(decay, nowMs)}
      facts={`${TYPE_LABELS[type]} · ${day}, give or take ${leeway}`}
    >
      <EventName name={decay.displayName} leading={<TypeDot type={type} />} />
    </EventRow>
  );
}

export function ConjunctionRow({ conjunction }: { conjunction: ListedConjunction }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  const { id, primary, secondary, tca, missKm, relativeSpeedKmS, favourite } = conjunction;
  return (
    <EventRow
      href={`/conjunction/${id}`}
      when={format.dayAndTime(Date.parse(tca), nowMs)}
      badge={
        <>
          {favourite && <Badge label="Favourite" tone="glint" icon={IconStar} />}
          {conjunctionStatusAt(conjunction, nowMs) === "past" && <Badge label="Past" />}
        </>
      }
      facts={`${formatDistance(missKm)} apart, at ${formatSpeed(relativeSpeedKmS)}`}
    >
      <EventName name={primary.displayName} leading={<TypeDot type={primary.type} />} />
      <EventName name={secondary.displayName} leading={<TypeDot type={secondary.type} />} />
    </EventRow>
  );
}
