import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconAntenna from "@tabler/icons-react-native/IconAntenna";
import IconStar from "@tabler/icons-react-native/IconStar";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useQuery } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { CatalogMissing } from "@/components/catalog/sync-status";
import { PlaceNeeded, StalePlaceBanner } from "@/components/places/device-location";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { SkeletonRows } from "@/components/ui/loading";
import { QueryFailure } from "@/components/ui/query-view";
import { Text } from "@/components/ui/text";
import { useFavourites } from "@/hooks/use-account";
import { useApp, useSetting } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useClockValue, useTimeFormat } from "@/hooks/use-clock";
import { useSpanTime } from "@/hooks/use-passes";
import { usePlace } from "@/hooks/use-places";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import type { Catalog } from "@/lib/catalog/catalog";
import { formatDegrees } from "@/lib/format";
import { routeOfRadio } from "@/lib/passes/identity";
import { listOwnTransmitters } from "@/lib/radio/own-transmitters";
import { chooseSatellites, filterSatellites, type PlannerSatellite } from "@/lib/radio/planner";
import { radioSatellitesQuery } from "@/lib/radio/queries";
import { arrangeWeek, searchWeek, type TimetableEntry } from "@/lib/radio/week";
import type { RadioSatellite } from "@skyglint/api/radio";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { DAY_MS } from "@skyglint/astro/time";

import { ModeChips, PlaceChips } from "./planner-filters";
import { TimetableList } from "./timetable";

interface PlannerProps {
  catalog: Catalog;
  observer: Observer;
  listed: RadioSatellite[];
}

function NoPasses(): ReactNode {
  const { favouritesOnly, station } = useStore(useApp().planner);
  const hasFavourites = useFavourites().length > 0;

  if (favouritesOnly && !hasFavourites) {
    return (
      <EmptyState
        icon={IconStar}
        title="No favourites yet"
        message="Star the satellites that you follow, and their passes gather here."
        action={{ label: "Find a satellite", onPress: () => router.push("/search") }}
      />
    );
  }
  if (station) {
    return (
      <EmptyState
        icon={IconUsers}
        title="No shared passes this week"
        message={`None of these satellites is up for you and ${station.label} at once.`}
        action={{ label: "Try another station", onPress: () => router.push("/planner/station") }}
      />
    );
  }
  return (
    <EmptyState
      icon={IconAntenna}
      title="No passes this week"
      message="There may be some in another mode, at other hours or closer to the horizon."
      action={{ label: "Change the filters", onPress: () => router.push("/planner/filters") }}
    />
  );
}

/** A geostationary satellite has no passes, so it takes one chip and not a row each day. */
function AlwaysUp({ entries }: { entries: TimetableEntry[] }): ReactNode {
  const { clock } = useApp();
  if (entries.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-2 px-4"
    >
      <Text variant="muted">Always up</Text>
      {entries.map(({ satellite: { noradId, name }, window: { peakDeg, otherPeakDeg } }) => {
        const there = otherPeakDeg === null ? "" : `, ${formatDegrees(otherPeakDeg)} there`;
        return (
          <Chip
            key={noradId}
            label={`${name} · ${formatDegrees(peakDeg)}${there}`}
            onPress={() => router.push(routeOfRadio({ noradId, peakMs: clock.nowMs() }))}
          />
        );
      })}
    </ScrollView>
  );
}

/** When the screen was opened. It moves on only once a day, since a new search empties the list. */
function useWeekStart(): number {
  const { clock } = useApp();
  const [openedMs] = useState(clock.nowMs);
  return useClockValue((nowMs) => nowMs - ((nowMs - openedMs) % DAY_MS));
}

function useSatellites(catalog: Catalog, listed: RadioSatellite[]): PlannerSatellite[] {
  const { ownElements, planner, radio } = useApp();
  const favouritesOnly = useStore(planner, (filters) => filters.favouritesOnly);
  const favourites = useFavourites();
  const saved = useStore(radio, ({ latestFirst }) => latestFirst);
  const own = listOwnTransmitters(catalog, useStore(ownElements));
  const favouriteIds = favouritesOnly ? favourites : null;
  return chooseSatellites(catalog, { listed, saved, own, favouriteIds });
}

function Planner({ catalog, observer, listed }: PlannerProps): ReactNode {
  const times = useTimeFormat();
  const filters = useStore(useApp().planner);
  const satellites = useSatellites(catalog, listed);

  // Every satellite is searched, so that a change of mode or hours needs no new search.
  const noradIds = satellites.map(({ noradId }) => noradId);
  const fromMs = useWeekStart();
  const minPeakDeg = useSetting("leastPeakElevationDeg");
  const query = { observer, other: filters.station?.observer ?? null, fromMs, minPeakDeg };
  const { result: week = [], isDone } = useSlicedWork(searchWeek, [catalog, noradIds, query]);
  const nowMs = useSpanTime(week);
  const shown = filterSatellites(satellites, filters);
  const { alwaysUp, days } = arrangeWeek(week, shown, { hours: filters, times, nowMs });

  return (
    <TimetableList
      days={days}
      nowMs={nowMs}
      header={
        <View className="pt-2">
          <StalePlaceBanner className="mx-4 mb-2" />
          <PlaceChips />
          <AlwaysUp entries={alwaysUp} />
        </View>
      }
      footer={
        <Text variant="caption" className="px-4 pt-4">
          {days.length > 0 && "Downlinks in MHz, from SatNOGS DB, CC BY-SA 4.0."}
        </Text>
      }
      empty={isDone ? <NoPasses /> : <SkeletonRows />}
    />
  );
}

function PlannerBody(): ReactNode {
  const { planner, radio } = useApp();
  const catalog = useCatalog();
  const place = usePlace();
  const satellites = useQuery(radioSatellitesQuery(radio));
  const favouritesOnly = useStore(planner, (filters) => filters.favouritesOnly);

  if (!catalog) return <CatalogMissing />;
  if (!place) return <PlaceNeeded />;
  // The favourites' passes need no download.
  const listed = satellites.data ?? (favouritesOnly ? [] : undefined);
  return (
    <>
      <ModeChips />
      {listed && <Planner catalog={catalog} observer={place.observer} listed={listed} />}
      {!listed && (satellites.isError ? <QueryFailure query={satellites} /> : <SkeletonRows />)}
    </>
  );
}

function renderFiltersButton(): ReactNode {
  return (
    <IconButton
      icon={IconAdjustmentsHorizontal}
      label="Planner filters"
      onPress={() => router.push("/planner/filters")}
    />
  );
}

export function PlannerScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Radio planner", headerRight: renderFiltersButton }} />
      <PlannerBody />
    </>
  );
}
