import IconCalendarStar from "@tabler/icons-react-native/IconCalendarStar";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import { sortBy, upperFirst } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { RemindButton } from "@/components/notifications/reminder-controls";
import { SightingRow } from "@/components/passes/sighting-row";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/components/ui/loading";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useClockValue, useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import type { Catalog } from "@/lib/catalog/catalog";
import { formatRelative } from "@/lib/format";
import {
  describeAppearance,
  formatSightingTime,
  nameOfSighting,
} from "@/lib/passes/describe-sighting";
import { formatPassId, routeOfPass } from "@/lib/passes/identity";
import { nameHalfOfNight, nameNight } from "@/lib/passes/nights";
import { type ObjectSighting, passOfSighting, stageOfSighting } from "@/lib/passes/sightings";
import { findLaterIssSighting, type NightQuery } from "@/lib/passes/tonight";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { Verdict } from "./use-verdict";

/** Further off, a count of whole hours would be too rough. */
const MAX_COUNTDOWN_MS = HOUR_MS;

interface NightVerdictProps extends Verdict {
  noonMs: number;
  onShowNight(noonMs: number): void;
}

interface BestSightingProps {
  sighting: ObjectSighting;
  noonMs: number;
}

function WhenBadge({ sighting, noonMs }: BestSightingProps): ReactNode {
  const day = nameHalfOfNight(sighting.fromMs, noonMs, useTimeFormat(), useStartOf(MINUTE_MS));
  const isUp = useClockValue((nowMs) => stageOfSighting(sighting, nowMs) === "up");
  const countdown = useClockValue((nowMs) =>
    sighting.fromMs - nowMs < MAX_COUNTDOWN_MS ? formatRelative(sighting.fromMs, nowMs) : null,
  );
  if (isUp) return <Badge label="Visible now" tone="good" />;
  return countdown ? <Badge label={upperFirst(countdown)} tone="glint" /> : <Badge label={day} />;
}

function BestSighting({ sighting, noonMs }: BestSightingProps): ReactNode {
  const times = useTimeFormat();
  const isComing = useClockValue((nowMs) => stageOfSighting(sighting, nowMs) === "coming");
  return (
    <View>
      <Pressable
        role="button"
        onPress={() => router.push(routeOfPass(sighting))}
        className="active:bg-raised gap-1 p-4"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption" className="font-medium tracking-wider uppercase">
            Best of the night
          </Text>
          <WhenBadge sighting={sighting} noonMs={noonMs} />
        </View>
        <Text
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-glint text-4xl"
        >
          {upperFirst(formatSightingTime(sighting, times))}
        </Text>
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="row" className="font-medium">
              {nameOfSighting(sighting)}
            </Text>
            <Text variant="muted">{upperFirst(describeAppearance(sighting))}.</Text>
          </View>
          <Icon icon={IconChevronRight} size={16} colour="muted" />
        </View>
      </Pressable>
      {isComing && (
        <View className="gap-3 px-4 pb-4">
          <RemindButton subject={{ kind: "pass", pass: passOfSighting(sighting) }} />
        </View>
      )}
    </View>
  );
}

function NothingBright({ noonMs, next, onShowNight }: NightVerdictProps): ReactNode {
  const times = useTimeFormat();
  const nowMs = useStartOf(MINUTE_MS);
  const sighting = next?.best[0];
  return (
    <RowGroup>
      <View className="gap-1 p-4">
        <Text variant="figure" role="heading">
          Nothing bright {nameNight(noonMs, times, nowMs).phrase}
        </Text>
        {next === null && (
          <Text variant="muted">Nor on any later night of the next two weeks.</Text>
        )}
      </View>
      {next === undefined && <SkeletonRows count={1} />}
      {next && sighting && (
        <ListRow
          title={nameNight(next.noonMs, times, nowMs).title}
          facts={`Next good night: ${nameOfSighting(sighting)}, ${formatSightingTime(sighting, times)}`}
          leading={<Icon icon={IconCalendarStar} colour="glint" />}
          onPress={() => onShowNight(next.noonMs)}
        />
      )}
    </RowGroup>
  );
}

/** Whether a night is worth going out for, and for what. */
export function NightVerdict(props: NightVerdictProps): ReactNode {
  if (!props.best) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-56 rounded-xl" />
      </Skeleton>
    );
  }
  const [first, ...others] = props.best;
  if (!first) return <NothingBright {...props} />;
  return (
    <RowGroup>
      <BestSighting sighting={first} noonMs={props.noonMs} />
      {sortBy(others, ["fromMs"]).map((sighting) => (
        <SightingRow key={formatPassId(sighting)} sighting={sighting} />
      ))}
    </RowGroup>
  );
}

/** What most people come to ask. It shows nothing if the answer is the night itself. */
export function NextIss({ catalog, query }: { catalog: Catalog; query: NightQuery }): ReactNode {
  const times = useTimeFormat();
  const { observer, noonMs } = query;
  const inputs = { observer, noonMs, fromMs: useStartOf(HOUR_MS) };
  const { result: sighting } = useSlicedWork(findLaterIssSighting, [catalog, inputs]);
  const nowMs = useStartOf(MINUTE_MS);
  if (!sighting) return null;
  return (
    <RowGroup>
      <ListRow
        title="Next ISS sighting"
        facts={`${times.day(sighting.fromMs, nowMs)}, ${formatSightingTime(sighting, times)}`}
        leading={<Icon icon={IconSatellite} colour="muted" />}
        onPress={() => router.push(routeOfPass(sighting))}
      />
    </RowGroup>
  );
}
