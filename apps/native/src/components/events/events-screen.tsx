import IconSearch from "@tabler/icons-react-native/IconSearch";
import { router, Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { InboxButton } from "@/components/notifications/inbox-button";
import { IconButton } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { EventKind } from "@skyglint/api/events/events";

import { ConjunctionHighlightList } from "./conjunction-lists";
import { DecayList } from "./decay-list";
import { LaunchList } from "./launch-list";

const SEGMENTS = [
  { label: "Launches", value: "launches" },
  { label: "Decays", value: "decays" },
  { label: "Conjunctions", value: "conjunctions" },
] as const;

const LISTS = { launches: LaunchList, decays: DecayList, conjunctions: ConjunctionHighlightList };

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
  const List = LISTS[kind];
  return (
    <>
      <Stack.Screen options={{ headerRight: renderHeaderButtons }} />
      <List
        header={
          <SegmentedControl
            options={SEGMENTS}
            value={kind}
            onChange={setKind}
            className="mx-4 my-2"
          />
        }
      />
    </>
  );
}
