import type { ListRenderItemInfo } from "@shopify/flash-list";
import IconArrowsCross from "@tabler/icons-react-native/IconArrowsCross";
import IconMeteor from "@tabler/icons-react-native/IconMeteor";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { InboxButton } from "@/components/notifications/inbox-button";
import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { isFirm } from "@/lib/events/launches";
import { eventsQuery } from "@/lib/events/queries";
import type { EventKind, Events, EventsQuery } from "@skyglint/api/events/events";

import { ConjunctionRow, DecayRow, LaunchRow, NextLaunchCard } from "./event-rows";

type ListedEvent = Events[EventKind][number];

const SEGMENTS = [
  { label: "Launches", value: "launches" },
  { label: "Decays", value: "decays" },
  { label: "Conjunctions", value: "conjunctions" },
] as const;

const DESCRIPTIONS = {
  decays: "Objects that will soon fall out of orbit. Every date is an estimate.",
  conjunctions:
    "Close approaches between two objects, which are routine. Your favourites come first.",
};

const EMPTY_STATES = {
  launches: { icon: IconRocket, title: "No launches listed" },
  decays: { icon: IconMeteor, title: "No re-entries expected" },
  conjunctions: { icon: IconArrowsCross, title: "No close approaches" },
};

function listEvents({ launches, decays, conjunctions }: Events): ListedEvent[] {
  return [...launches, ...decays, ...conjunctions];
}

function keyOf(event: ListedEvent): string {
  return "id" in event ? event.id : String(event.noradId);
}

function renderEvent({ item, index }: ListRenderItemInfo<ListedEvent>): ReactElement {
  if ("tca" in item) return <ConjunctionRow conjunction={item} />;
  if ("predictedAt" in item) return <DecayRow decay={item} />;
  return index === 0 && isFirm(item) ? (
    <NextLaunchCard launch={item} />
  ) : (
    <LaunchRow launch={item} />
  );
}

function renderHeaderButtons(): ReactNode {
  return (
    <View className="flex-row">
      <IconButton
        icon={IconSearch}
        label="Search launches"
        onPress={() => router.push("/launch-search")}
      />
      <InboxButton />
    </View>
  );
}

export function EventsScreen(): ReactNode {
  const [kind, setKind] = useState<EventKind>("launches");
  const [when, setWhen] = useState<EventsQuery["when"]>("upcoming");
  const query = useInfiniteQuery(eventsQuery(useApp(), kind, when));

  const header = (
    <View className="gap-2 px-4 pt-2 pb-1">
      <SegmentedControl options={SEGMENTS} value={kind} onChange={setKind} />
      {kind === "launches" ? (
        <View className="flex-row flex-wrap gap-x-2">
          <Chip
            label="Upcoming"
            selected={when === "upcoming"}
            onPress={() => setWhen("upcoming")}
          />
          <Chip label="Recent" selected={when === "recent"} onPress={() => setWhen("recent")} />
        </View>
      ) : (
        <Text variant="muted" className="py-1">
          {DESCRIPTIONS[kind]}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <Stack.Screen options={{ headerRight: renderHeaderButtons }} />
      <PagedList
        query={query}
        rowsOf={listEvents}
        keyOf={keyOf}
        renderItem={renderEvent}
        header={header}
        empty={
          <EmptyState
            {...EMPTY_STATES[kind]}
            message="New ones are looked for several times a day."
            action={{ label: "Check again", onPress: query.refetch, busy: query.isFetching }}
          />
        }
      />
    </>
  );
}
