import { FlashList } from "@shopify/flash-list";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconUserPlus from "@tabler/icons-react-native/IconUserPlus";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import IconUserSearch from "@tabler/icons-react-native/IconUserSearch";
import IconX from "@tabler/icons-react-native/IconX";
import { useQuery } from "@tanstack/react-query";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { Glyph } from "@/components/ui/icon";
import { Hairline, ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/loading";
import { QueryView, SavedCopyBanner } from "@/components/ui/query-view";
import { ScrollScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import type { ColourName } from "@/hooks/use-colours";
import { useDeclinedIds, useFriendAction, useFriendLists } from "@/hooks/use-friends";
import { useScrollProps } from "@/hooks/use-insets";
import { describeError } from "@/lib/api-error";
import { formatCount } from "@/lib/format";
import { type FriendAction, type RelationOrBlocked, WHAT_FRIENDS_SEE } from "@/lib/friends/actions";
import { playerSearchQuery } from "@/lib/friends/queries";
import type { FriendLists, Player, PlayerMatches, Relation } from "@skyglint/api/friends";

import { Avatar } from "./avatar";

/** The likeliest actions take one tap. The rest are in the player's sheet. */
const SHORTCUTS: Partial<Record<RelationOrBlocked, Shortcut[]>> = {
  none: [{ action: "request", verb: "Add", icon: IconUserPlus, colour: "glint" }],
  incoming: [
    { action: "decline", verb: "Decline", icon: IconX, colour: "muted" },
    { action: "accept", verb: "Accept", icon: IconCheck, colour: "glint" },
  ],
};

const GROUPS: { list: keyof FriendLists; relation: RelationOrBlocked; title: string }[] = [
  { list: "incoming", relation: "incoming", title: "Requests" },
  { list: "friends", relation: "friend", title: "In your Orbit" },
  { list: "outgoing", relation: "outgoing", title: "Waiting for an answer" },
  { list: "blocked", relation: "blocked", title: "Blocked" },
];

const NOTES: Partial<Record<Relation, string>> = {
  friend: "In your Orbit",
  incoming: "Has asked you",
  outgoing: "Request sent",
};

interface Shortcut {
  action: FriendAction;
  verb: string;
  icon: Glyph;
  colour: ColourName;
}

interface Row {
  player: Player;
  relation: RelationOrBlocked;
  /** Only the first row of a group has one. */
  heading: string | null;
}

interface PlayerRowProps {
  player: Player;
  relation: RelationOrBlocked;
  /** Shown before the points. */
  note?: string;
  onOpen(player: Player): void;
}

/** It keeps its action's state, so a list that recycles rows must give it a key. */
function PlayerRow({ player, relation, note, onOpen }: PlayerRowProps): ReactNode {
  const { mutate, isPending, error } = useFriendAction(player);
  const shortcuts = SHORTCUTS[relation]?.map(({ action, verb, ...props }) => (
    <IconButton
      key={action}
      {...props}
      variant="floating"
      label={`${verb} ${player.handle}`}
      onPress={() => mutate(action)}
      className="mr-2"
    />
  ));
  const spinner = (
    <View className="mr-2 size-11 items-center justify-center">
      <Spinner />
    </View>
  );

  return (
    <View>
      <ListRow
        title={player.handle}
        facts={[note, formatCount(player.points, "point")].filter(Boolean).join(" · ")}
        leading={<Avatar player={player} />}
        actions={isPending ? spinner : shortcuts}
        onPress={() => onOpen(player)}
      />
      {error && <Banner tone="danger" message={describeError(error)} className="mx-4 mb-3" />}
    </View>
  );
}

function listRows(lists: FriendLists): Row[] {
  return GROUPS.flatMap(({ list, relation, title }) =>
    lists[list].map((player, index) => ({ player, relation, heading: index === 0 ? title : null })),
  );
}

interface FriendListProps {
  onOpen(player: Player): void;
  onFindFriends(): void;
}

export function FriendList({ onOpen, onFindFriends }: FriendListProps): ReactNode {
  const query = useFriendLists();
  const scrollProps = useScrollProps(query.refetch);

  function renderRow({ item: { heading, ...row } }: { item: Row }): ReactElement {
    return (
      <>
        {heading ? <SectionHeader title={heading} className="px-4 pt-4 pb-1" /> : <Hairline />}
        {heading && row.relation === "incoming" && (
          <Text variant="muted" className="px-4 pb-1">
            {WHAT_FRIENDS_SEE}
          </Text>
        )}
        <PlayerRow key={row.player.id} {...row} onOpen={onOpen} />
      </>
    );
  }

  function renderHeader({ friends, incoming, outgoing }: FriendLists): ReactElement {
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
          keyExtractor={({ player, relation }) => `${relation} ${player.id}`}
          renderItem={renderRow}
          // Otherwise a new request would arrive above the top of the screen.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={renderHeader(lists)}
        />
      )}
    </QueryView>
  );
}

interface PlayerSearchProps {
  handle: string;
  onOpen(player: Player): void;
}

export function PlayerSearch({ handle, onOpen }: PlayerSearchProps): ReactNode {
  const { api } = useApp();
  const query = useQuery(playerSearchQuery(api, handle));
  const declinedIds = useDeclinedIds();

  function renderMatch(match: PlayerMatches["players"][number], index: number): ReactNode {
    const isDeclined = match.relation === "incoming" && declinedIds.includes(match.id);
    const relation = isDeclined ? "none" : match.relation;
    return (
      <Fragment key={match.id}>
        {index > 0 && <Hairline />}
        <PlayerRow player={match} relation={relation} note={NOTES[relation]} onOpen={onOpen} />
      </Fragment>
    );
  }

  function renderMatches({ players }: PlayerMatches): ReactNode {
    if (players.length === 0) {
      return (
        <EmptyState
          icon={IconUserSearch}
          title="No players found"
          message="Check the spelling. A search matches the start of a handle."
        />
      );
    }
    return (
      <>
        <Text variant="muted" className="px-4 py-1">
          {WHAT_FRIENDS_SEE}
        </Text>
        {players.map(renderMatch)}
      </>
    );
  }

  return (
    <ScrollScreen className="gap-0 px-0 pt-0">
      <QueryView query={query}>{renderMatches}</QueryView>
    </ScrollScreen>
  );
}
