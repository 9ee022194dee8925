import { FlashList } from "@shopify/flash-list";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import type { ReactElement, ReactNode } from "react";

import { WHAT_FRIENDS_SEE } from "@/components/about/privacy";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline } from "@/components/ui/hairline";
import { SavedCopyBanner } from "@/components/ui/query-failure";
import { QueryView } from "@/components/ui/query-view";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useOrbitLists } from "@/hooks/use-friends";
import { useScrollProps } from "@/hooks/use-insets";
import type { Standing } from "@/lib/friends/actions";
import type { OrbitLists, Player } from "@skyglint/api/friends";

import { PlayerRow } from "./player-row";

const GROUPS: { list: keyof OrbitLists; standing: Standing; title: string }[] = [
  { list: "incoming", standing: "incoming", title: "Requests" },
  { list: "friends", standing: "friend", title: "In your Orbit" },
  { list: "outgoing", standing: "outgoing", title: "Waiting for an answer" },
  { list: "blocked", standing: "blocked", title: "Blocked" },
];

interface Row {
  player: Player;
  standing: Standing;
  /** Only the first row of a group has one. */
  heading: string | null;
}

function listRows(lists: OrbitLists): Row[] {
  return GROUPS.flatMap(({ list, standing, title }) =>
    lists[list].map((player, index) => ({ player, standing, heading: index === 0 ? title : null })),
  );
}

interface FriendListProps {
  onOpen(player: Player): void;
  onFindFriends(): void;
}

export function FriendList({ onOpen, onFindFriends }: FriendListProps): ReactNode {
  const query = useOrbitLists();
  const scrollProps = useScrollProps(query.refetch);

  function renderRow({ item: { heading, ...row } }: { item: Row }): ReactElement {
    return (
      <>
        {heading ? <SectionHeader title={heading} className="px-4 pt-4 pb-1" /> : <Hairline />}
        {heading && row.standing === "incoming" && (
          <Text variant="muted" className="px-4 pb-1">
            {WHAT_FRIENDS_SEE}
          </Text>
        )}
        <PlayerRow key={row.player.id} {...row} onOpen={onOpen} />
      </>
    );
  }

  function renderHeader({ friends, incoming, outgoing }: OrbitLists): ReactElement {
    return (
      <>
        <SavedCopyBanner query={query} className="mx-4 mt-2" />
        {friends.length + incoming.length + outgoing.length === 0 && (
          <EmptyState
            icon={IconUsers}
            title="Add friends to build your Orbit"
            message="Race them on your own leaderboard, and cheer their check-ins."
            action={{ label: "Find a friend", onPress: onFindFriends }}
          />
        )}
      </>
    );
  }

  return (
    <QueryView query={query}>
      {(lists) => (
        <FlashList
          {...scrollProps}
          data={listRows(lists)}
          keyExtractor={({ player, standing }) => `${standing} ${player.id}`}
          renderItem={renderRow}
          // Otherwise a new request would arrive above the top of the screen.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={renderHeader(lists)}
        />
      )}
    </QueryView>
  );
}
