import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { Hairline } from "@/components/ui/list-row";
import { Pressable } from "@/components/ui/pressable";
import { SectionHeader } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useTimeFormat } from "@/hooks/use-clock";
import { useScrollProps } from "@/hooks/use-insets";
import { twMerge } from "@/lib/classes";
import { haptics } from "@/lib/haptics";
import type { TimetableEntry, Timetable } from "@/lib/radio/week";

import { PlannerRow } from "./planner-row";

/** So that the last sliver of one day does not count when the next has been scrolled to. */
const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

/** Without an entry, it is the day's heading. */
interface Line {
  dayIndex: number;
  startMs: number;
  entry?: TimetableEntry;
}

interface DayTabsProps {
  days: Timetable["days"];
  nowMs: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

interface TimetableListProps {
  days: Timetable["days"];
  nowMs: number;
  header: ReactElement;
  footer: ReactElement;
  empty: ReactElement;
}

function DayTabs({ days, nowMs, selectedIndex, onSelect }: DayTabsProps): ReactNode {
  const times = useTimeFormat();
  return (
    <View role="tablist" className="border-line border-b">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-2"
      >
        {days.map(({ startMs }, index) => {
          const selected = index === selectedIndex;
          const isToday = times.dayNumber(startMs) === times.dayNumber(nowMs);
          return (
            <Pressable
              key={index}
              role="tab"
              aria-label={times.day(startMs, nowMs)}
              aria-selected={selected}
              onPress={() => onSelect(index)}
              className={twMerge(
                "min-h-11 min-w-11.5 items-center justify-center border-b-2 px-1 active:opacity-70",
                selected ? "border-glint" : "border-transparent",
              )}
            >
              <Text className={twMerge("font-medium", selected ? "text-glint" : "text-muted")}>
                {isToday ? "Today" : times.weekday(startMs)}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

/** It names the zone for its rows, which have no room to. */
function DayHeading({ startMs, nowMs }: { startMs: number; nowMs: number }): ReactNode {
  const times = useTimeFormat();
  return (
    <View className="flex-row items-center px-4 pt-4 pb-2">
      <SectionHeader title={times.day(startMs, nowMs)} className="flex-1" />
      <Text variant="muted">{times.zoneLabel(startMs)}</Text>
    </View>
  );
}

function keyOf({ dayIndex, entry }: Line): string {
  return entry ? `${entry.satellite.noradId}-${entry.window.fromMs}` : String(dayIndex);
}

/** The week as one list, under tabs that jump to a day and follow the scrolling. */
export function TimetableList({
  days,
  nowMs,
  header,
  footer,
  empty,
}: TimetableListProps): ReactNode {
  const scrollProps = useScrollProps();
  const list = useRef<FlashListRef<Line>>(null);
  const [topDayIndex, setTopDayIndex] = useState(0);
  const lines = days.flatMap(({ startMs, entries }, dayIndex): Line[] => [
    { dayIndex, startMs },
    ...entries.map((entry) => ({ dayIndex, startMs, entry })),
  ]);

  function jumpTo(dayIndex: number): void {
    haptics.tick();
    setTopDayIndex(dayIndex);
    const index = lines.findIndex((line) => line.dayIndex === dayIndex);
    if (index === 0) list.current?.scrollToOffset({ offset: 0, animated: false });
    else void list.current?.scrollToIndex({ index });
  }

  function renderLine({ item: { entry, startMs } }: { item: Line }): ReactElement {
    if (!entry) return <DayHeading startMs={startMs} nowMs={nowMs} />;
    return (
      <>
        <Hairline />
        <PlannerRow entry={entry} nowMs={nowMs} />
      </>
    );
  }

  return (
    <>
      {days.length > 0 && (
        <DayTabs days={days} nowMs={nowMs} selectedIndex={topDayIndex} onSelect={jumpTo} />
      )}
      <FlashList
        {...scrollProps}
        ref={list}
        data={lines}
        keyExtractor={keyOf}
        getItemType={({ entry }) => (entry ? "entry" : "heading")}
        renderItem={renderLine}
        viewabilityConfig={MOSTLY_IN_VIEW}
        onViewableItemsChanged={({ viewableItems: [top] }) =>
          top && setTopDayIndex(top.item.dayIndex)
        }
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        // Otherwise, passes that a filter lets back in would be put above the top of the screen.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
