import IconSearch from "@tabler/icons-react-native/IconSearch";
import { router, Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { InboxButton } from "@/components/notifications/inbox-button";
import { IconButton } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { EventKind } from "@skyglint/api/events/events";

import { useConjunctionList } from "./conjunction-lists";
import { useDecayList } from "./decay-list";
import { useLaunchList } from "./launch-list";

const SEGMENTS = [
  { label: "Launches", value: "launches" },
  { label: "Decays", value: "decays" },
  { label: "Conjunctions", value: "conjunctions" },
] as const;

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
  const header = (
    <SegmentedControl options={SEGMENTS} value={kind} onChange={setKind} className="mx-4 my-2" />
  );
  // Each gives a `PagedList`, so React keeps the one scroll view, which iOS's large title follows.
  // Three components would also take a screen reader's focus off the control at every change.
  const lists = {
    launches: useLaunchList({ header, isShown: kind === "launches" }),
    decays: useDecayList({ header, isShown: kind === "decays" }),
    conjunctions: useConjunctionList({ header, isShown: kind === "conjunctions" }),
  };
  return (
    <>
      <Stack.Screen options={{ headerRight: renderHeaderButtons }} />
      {lists[kind]}
    </>
  );
}
