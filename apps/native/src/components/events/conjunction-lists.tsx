import IconArrowsCross from "@tabler/icons-react-native/IconArrowsCross";
import IconStar from "@tabler/icons-react-native/IconStar";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { TypeDot } from "@/components/catalog/object-status";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFavourites } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { conjunctionStatusAt } from "@/lib/events/conjunctions";
import { conjunctionHighlightsQuery, conjunctionsQuery } from "@/lib/events/queries";
import { formatCount, formatDistance, formatNumber } from "@/lib/format";
import type {
  Conjunction,
  ConjunctionHighlights,
  ListedConjunction,
} from "@skyglint/api/events/conjunctions";
import { MINUTE_MS } from "@skyglint/astro/time";

import { EventName, EventRow, NoEvents, type SegmentOptions } from "./list-parts";

const NONE = { icon: IconArrowsCross, title: "No close approaches" };

interface ConjunctionRowProps {
  conjunction: Conjunction;
  isFavourite?: boolean;
}

function ConjunctionRow({ conjunction, isFavourite }: ConjunctionRowProps): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const format = useTimeFormat();
  const { id, primary, secondary, tca, missKm } = conjunction;
  return (
    <EventRow
      href={`/conjunction/${id}`}
      trailing={
        <View className="items-end">
          <Text variant="section">{formatDistance(missKm)}</Text>
          <Text variant="caption">apart</Text>
        </View>
      }
    >
      <EventName name={primary.displayName} leading={<TypeDot type={primary.type} />} />
      <EventName name={secondary.displayName} leading={<TypeDot type={secondary.type} />} />
      <View className="flex-row flex-wrap items-center gap-x-2 pl-4">
        <Text variant="muted">{format.dayAndTime(Date.parse(tca), nowMs)}</Text>
        {isFavourite && <Badge label="Favourite" tone="glint" icon={IconStar} />}
        {conjunctionStatusAt(conjunction, nowMs) === "past" && <Badge label="Past" />}
      </View>
    </EventRow>
  );
}

function ConjunctionGroup({ conjunctions }: { conjunctions: Conjunction[] }): ReactNode {
  return (
    <RowGroup>
      {conjunctions.map((conjunction) => (
        <ConjunctionRow key={conjunction.id} conjunction={conjunction} />
      ))}
    </RowGroup>
  );
}

function openAll(): void {
  router.push("/conjunctions");
}

function Highlights({
  favourites,
  favouriteCount,
  closest,
  total,
}: ConjunctionHighlights): ReactNode {
  const hasFavourites = useFavourites().length > 0;
  const seeAll = { label: `See all ${formatNumber(favouriteCount)}`, onPress: openAll };
  return (
    <View className="gap-6 px-4 pt-4">
      <Section
        title="Your favourites"
        action={favouriteCount > favourites.length ? seeAll : undefined}
      >
        {favourites.length > 0 ? (
          <ConjunctionGroup conjunctions={favourites} />
        ) : (
          <Text variant="muted" className="-mt-2">
            {hasFavourites
              ? "Nothing is due to come close to any of them."
              : "Tap an object’s star, and whatever comes close to it shows here."}
          </Text>
        )}
      </Section>
      {closest.length > 0 && (
        <Section title="Closest this week">
          <ConjunctionGroup conjunctions={closest} />
        </Section>
      )}
      {total > favourites.length + closest.length && (
        <Button
          variant="secondary"
          label={`All ${formatCount(total, "close approach", "close approaches")}`}
          onPress={openAll}
        />
      )}
    </View>
  );
}

export function useConjunctionList({ header, isShown }: SegmentOptions): ReactElement {
  const query = useInfiniteQuery({ ...conjunctionHighlightsQuery(useApp()), enabled: isShown });
  return (
    <PagedList
      query={query}
      rowsOf={(highlights) => (highlights.total > 0 ? [highlights] : [])}
      keyOf={() => "highlights"}
      renderItem={({ item }) => <Highlights {...item} />}
      header={
        <>
          {header}
          <Text variant="muted" className="px-4 pt-1">
            Objects pass close to one another all day, and almost never collide.
          </Text>
        </>
      }
      empty={<NoEvents {...NONE} query={query} />}
    />
  );
}

function renderConjunction({ item }: { item: ListedConjunction }): ReactElement {
  return <ConjunctionRow conjunction={item} isFavourite={item.favourite} />;
}

export function ConjunctionsScreen(): ReactNode {
  const query = useInfiniteQuery(conjunctionsQuery(useApp()));
  return (
    <>
      <Stack.Screen options={{ title: "Close approaches" }} />
      <PagedList
        query={query}
        rowsOf={({ conjunctions }) => conjunctions}
        keyOf={({ id }) => id}
        renderItem={renderConjunction}
        empty={<NoEvents {...NONE} query={query} />}
      />
    </>
  );
}
