import { FlashList } from "@shopify/flash-list";
import IconSun from "@tabler/icons-react-native/IconSun";
import { partition } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { TransitsSection } from "@/components/events/transits-section";
import { RemindersRow } from "@/components/notifications/reminder-controls";
import { SightingAlertsOffer } from "@/components/notifications/sighting-alerts";
import { SightingRow } from "@/components/passes/sighting-row";
import { SkyDarknessControl } from "@/components/passes/sky-darkness";
import { EarlierRow } from "@/components/sky/earlier-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline, RowGroup } from "@/components/ui/list-row";
import { SkeletonRows, Spinner } from "@/components/ui/loading";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useStartOf, useTimeFormat } from "@/hooks/use-clock";
import { useScrollProps } from "@/hooks/use-insets";
import type { Catalog } from "@/lib/catalog/catalog";
import { twMerge } from "@/lib/classes";
import { formatCount, formatNumber } from "@/lib/format";
import { formatPassId } from "@/lib/passes/identity";
import { findDarkHours, findEndOfPolarDayMs, findMidnightMs } from "@/lib/passes/nights";
import { dropEndedSightings, type ObjectSighting } from "@/lib/passes/sightings";
import { type NightQuery, pickBrightest, searchNight } from "@/lib/passes/tonight";
import { ISS_ID } from "@skyglint/api/catalog/objects";
import { MINUTE_MS } from "@skyglint/astro/time";

import { NextIss, NightVerdict } from "./night-verdict";
import { useFirstNoonMs, useNightSearch, useVerdict } from "./use-verdict";

/** An evening can have hundreds, nearly all faint, which would bury the good ones and the morning. */
const MAX_FOLDED_ROWS = 6;

type Half = "Evening" | "Morning";

type ListItem =
  | { type: "heading"; half: Half; fromMs: number }
  | { type: "sighting"; sighting: ObjectSighting }
  | { type: "more"; half: Half; count: number };

interface NightPageProps {
  catalog: Catalog;
  query: NightQuery;
  /** A page that waits beside the one in view looks only for its verdict. */
  isInView: boolean;
  onShowNight(noonMs: number): void;
}

function listHalf(half: Half, sightings: ObjectSighting[], unfolded: Half[]): ListItem[] {
  if (!sightings[0]) return [];
  // A button for one more row would take the room of that row.
  const isFolded = !unfolded.includes(half) && sightings.length > MAX_FOLDED_ROWS + 1;
  const shown = isFolded ? pickBrightest(sightings, MAX_FOLDED_ROWS) : sightings;
  const items: ListItem[] = [
    { type: "heading", half, fromMs: sightings[0].fromMs },
    ...shown.map((sighting): ListItem => ({ type: "sighting", sighting })),
  ];
  return isFolded
    ? [...items, { type: "more", half, count: sightings.length - shown.length }]
    : items;
}

function keyOf(item: ListItem): string {
  return item.type === "sighting" ? formatPassId(item.sighting) : `${item.type}-${item.half}`;
}

function HalfHeading({ half, fromMs }: { half: Half; fromMs: number }): ReactNode {
  return (
    <View className="flex-row items-baseline justify-between gap-3 px-4 pt-5 pb-2">
      <Text variant="section" role="heading">
        {half}
      </Text>
      <Text variant="muted">{useTimeFormat().day(fromMs, useStartOf(MINUTE_MS))}</Text>
    </View>
  );
}

/** The count is left out during a search. */
function SkyChoice({ count }: { count: number | undefined }): ReactNode {
  return (
    <View className="gap-2 pt-3">
      <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="font-medium">How dark is your sky?</Text>
        {count === undefined ? (
          <Spinner />
        ) : (
          <Text variant="muted">{formatCount(count, "sighting")}</Text>
        )}
      </View>
      <SkyDarknessControl />
    </View>
  );
}

function NightFooter({ className }: { className?: string }): ReactNode {
  return (
    <View className={twMerge("gap-6", className)}>
      <TransitsSection />
      <RowGroup>
        <EarlierRow />
        <RemindersRow />
      </RowGroup>
    </View>
  );
}

function PolarDay({ observer, noonMs }: NightQuery): ReactNode {
  const date = useTimeFormat().date(findEndOfPolarDayMs(observer, noonMs));
  return (
    <ScrollScreen>
      <EmptyState
        icon={IconSun}
        title="It does not get dark"
        message={`The sky here stays too bright for satellites until ${date}.`}
      />
      <NightFooter />
    </ScrollScreen>
  );
}

function DarkNight({ catalog, query, isInView, onShowNight }: NightPageProps): ReactNode {
  const { observer, noonMs, maxMagnitude } = query;
  const scrollProps = useScrollProps();
  const nowMs = useStartOf(MINUTE_MS);
  const isFirstNight = useFirstNoonMs(observer) === noonMs;
  const midnightMs = findMidnightMs(noonMs, useTimeFormat());
  const verdict = useVerdict(catalog, query);
  const [unfolded, setUnfolded] = useState<Half[]>([]);

  // The long search waits for the verdict, and is not dropped if the page is swiped away.
  const [isListWanted, setIsListWanted] = useState(false);
  if (!isListWanted && isInView && verdict.best) setIsListWanted(true);
  const { sightings, isDone } = useNightSearch(searchNight, isListWanted ? catalog : null, query);

  const listed = dropEndedSightings(sightings ?? [], nowMs).filter(
    ({ magnitude }) => magnitude <= maxMagnitude,
  );
  const [evening, morning] = partition(listed, ({ fromMs }) => fromMs < midnightMs);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === "heading") return <HalfHeading {...item} />;
    return (
      <>
        <Hairline />
        {item.type === "sighting" ? (
          <SightingRow sighting={item.sighting} />
        ) : (
          <Button
            variant="plain"
            label={`${formatNumber(item.count)} fainter in the ${item.half.toLowerCase()}`}
            onPress={() => setUnfolded([...unfolded, item.half])}
          />
        )}
      </>
    );
  }

  return (
    <FlashList<ListItem>
      {...scrollProps}
      data={[...listHalf("Evening", evening, unfolded), ...listHalf("Morning", morning, unfolded)]}
      scrollsToTop={isInView}
      keyExtractor={keyOf}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={
        <View className="gap-3 px-4 pt-1">
          <NightVerdict {...verdict} noonMs={noonMs} onShowNight={onShowNight} />
          {isFirstNight && verdict.next?.best[0]?.noradId !== ISS_ID && (
            <NextIss catalog={catalog} query={query} />
          )}
          {isFirstNight && <SightingAlertsOffer />}
          <SkyChoice count={isDone ? listed.length : undefined} />
        </View>
      }
      ListEmptyComponent={isDone ? null : <SkeletonRows />}
      ListFooterComponent={
        isFirstNight && verdict.best ? <NightFooter className="px-4 pt-6" /> : null
      }
      // Otherwise, sightings that a darker sky lets in would be put above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

/** One night: its verdict, and then all that can be seen in its evening and its morning. */
export function NightPage(props: NightPageProps): ReactNode {
  const { observer, noonMs } = props.query;
  return findDarkHours(observer, noonMs) ? <DarkNight {...props} /> : <PolarDay {...props.query} />;
}
