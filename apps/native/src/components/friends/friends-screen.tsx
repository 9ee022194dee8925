import IconUsers from "@tabler/icons-react-native/IconUsers";
import { Stack } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type TextInput, View } from "react-native";

import { PlayersOnly } from "@/components/account/players-only";
import { SearchField } from "@/components/ui/field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useDebounced } from "@/hooks/use-form";
import { useMarkAsRead, useUnreadCounts } from "@/hooks/use-notifications";
import { MAX_HANDLE_LENGTH, normaliseHandle } from "@skyglint/api/account/account";
import type { Player } from "@skyglint/api/friends";

import { FriendFeed } from "./friend-feed";
import { FriendList, PlayerSearch } from "./player-lists";
import { PlayerSheetHost } from "./player-sheet";

const SEGMENTS = [
  { label: "Friends", value: "friends" },
  { label: "Recent check-ins", value: "feed" },
] as const;

/** With room for an @ and stray spaces. */
const MAX_SEARCH_LENGTH = 2 * MAX_HANDLE_LENGTH;

/** This screen shows every request and new friend, which makes their notices read. */
function useMarkNoticesAsRead(): void {
  const { unreadFromFriends } = useUnreadCounts();
  const { mutate: markAsRead } = useMarkAsRead();
  const [hadUnread] = useState(unreadFromFriends > 0);
  useEffect(() => {
    if (hadUnread) markAsRead({ url: "/profile/orbit" });
  }, [hadUnread, markAsRead]);
}

function FriendsView({ onOpen }: { onOpen(player: Player): void }): ReactNode {
  const searchField = useRef<TextInput>(null);
  const [segment, setSegment] = useState<"friends" | "feed">("friends");
  const [typed, setTyped] = useState("");
  const handle = useDebounced(normaliseHandle(typed));
  const shown = typed && handle ? "matches" : segment;
  useMarkNoticesAsRead();

  return (
    <>
      <View className="gap-3 px-4 py-2">
        <SearchField
          ref={searchField}
          label="Search by handle"
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
        {shown !== "matches" && (
          <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />
        )}
      </View>
      {shown === "matches" && <PlayerSearch handle={handle} onOpen={onOpen} />}
      {shown === "friends" && (
        <FriendList onOpen={onOpen} onFindFriends={() => searchField.current?.focus()} />
      )}
      {shown === "feed" && <FriendFeed />}
    </>
  );
}

export function FriendsScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Orbit" }} />
      <PlayersOnly
        icon={IconUsers}
        title="Add friends to build your Orbit"
        message="Sign in to find them by handle and see what they have caught."
      >
        <PlayerSheetHost>{(open) => <FriendsView onOpen={open} />}</PlayerSheetHost>
      </PlayersOnly>
    </>
  );
}
