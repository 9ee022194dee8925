import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useInfiniteQuery } from "@tanstack/react-query";
import { minBy } from "es-toolkit";
import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { PlayersOnly, SIGN_IN } from "@/components/account/players-only";
import { Avatar } from "@/components/friends/avatar";
import { PlayerSheetHost } from "@/components/friends/player-sheet";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Pressable } from "@/components/ui/pressable";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { usePlayAction } from "@/hooks/use-game";
import { twMerge } from "@/lib/classes";
import { formatCount, formatNumber } from "@/lib/format";
import { leaderboardQuery } from "@/lib/game/queries";
import type { Player } from "@skyglint/api/friends";
import type {
  Leaderboard,
  LeaderboardEntry,
  LeaderboardScope,
} from "@skyglint/api/game/leaderboards";

const PODIUM_PLACES = 3;

const CAPTIONS: Record<LeaderboardScope, string> = {
  global: "Every player’s points, of all time.",
  orbit: "Your points and your friends’, of all time.",
  weekly: "Everyone starts again on Monday at 00:00 UTC.",
};

const SCOPES: { label: string; value: LeaderboardScope }[] = [
  { label: "Global", value: "global" },
  { label: "Orbit", value: "orbit" },
  { label: "Weekly", value: "weekly" },
];

interface EntryRowProps {
  entry: LeaderboardEntry;
  leaderPoints: number;
  isOwn: boolean;
  onPress(): void;
}

/** The trail under a handle is as long as the player's share of the leader's points. */
function EntryRow({ entry, leaderPoints, isOwn, onPress }: EntryRowProps): ReactNode {
  const { rank, handle, points } = entry;
  const onPodium = rank <= PODIUM_PLACES && points > 0;
  return (
    <Pressable
      role={isOwn ? undefined : "button"}
      aria-label={`Rank ${rank}, ${isOwn ? "you" : handle}, ${formatCount(points, "point")}`}
      onPress={isOwn ? undefined : onPress}
      className={twMerge(
        "min-h-14 flex-row items-center gap-3 px-4 py-2.5",
        isOwn ? "bg-glint/8" : "active:bg-raised",
      )}
    >
      <Text
        className={twMerge(
          "min-w-7 text-center",
          onPodium ? "font-display text-glint text-2xl" : "text-muted font-medium",
        )}
      >
        {formatNumber(rank)}
      </Text>
      <Avatar player={entry} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-baseline gap-3">
          <Text variant="row" numberOfLines={1} className="flex-1 font-medium">
            {handle}
          </Text>
          <Text variant="row">{formatNumber(points)}</Text>
        </View>
        <View
          className={twMerge("h-0.5 rounded-full", onPodium ? "bg-glint/70" : "bg-muted/40")}
          style={{ width: `${(100 * points) / Math.max(1, leaderPoints)}%` }}
        />
      </View>
    </Pressable>
  );
}

function describeGap(me: LeaderboardEntry, entries: LeaderboardEntry[]): string | null {
  if (me.rank === 1) return me.points > 0 ? "Nobody is ahead of you" : null;
  // Until the pages reach the player's own score, the nearest rival may not be among them.
  if (!entries.some(({ points }) => points <= me.points)) return null;
  const ahead = entries.filter(({ points }) => points > me.points);
  const rival = minBy(ahead, ({ points }) => points);
  return rival ? `${formatNumber(rival.points - me.points)} behind ${rival.handle}` : null;
}

function OwnRank({ pages }: { pages: Leaderboard[] }): ReactNode {
  const { status } = useSession();
  const play = usePlayAction();
  const me = pages[0]?.me;

  if (!me && !play) return null;
  if (status !== "signed-in") {
    return (
      <Banner icon={IconTrophy} tone="glint" message="Take your place here." action={SIGN_IN} />
    );
  }
  if (!me) {
    return (
      <Banner
        icon={IconTrophy}
        tone="glint"
        message="One check-in puts you on this board."
        action={play}
      />
    );
  }

  const points = formatCount(me.points, "point");
  const gap = describeGap(
    me,
    pages.flatMap(({ entries }) => entries),
  );
  return (
    <Card
      accessible
      aria-label={[`Your rank: ${me.rank}`, points, gap].filter(Boolean).join(", ")}
      className="border-glint/30 bg-raised flex-row items-center gap-4 py-2.5"
    >
      <Text variant="figure" className="text-glint">
        #{formatNumber(me.rank)}
      </Text>
      <View className="flex-1">
        <Text variant="row" className="font-medium">
          You have {points}
        </Text>
        {gap && (
          <Text variant="muted" numberOfLines={1}>
            {gap}
          </Text>
        )}
      </View>
    </Card>
  );
}

interface BoardProps {
  scope: LeaderboardScope;
  onOpen(player: Player): void;
}

function Board({ scope, onOpen }: BoardProps): ReactNode {
  const { api } = useApp();
  const { status, user } = useSession();
  const query = useInfiniteQuery(leaderboardQuery(api, scope, status));
  const pages = query.data?.pages;
  const leaderPoints = pages?.[0]?.entries[0]?.points ?? 0;

  return (
    <>
      {pages && (
        <View className="px-4 pt-1 pb-2">
          <OwnRank pages={pages} />
        </View>
      )}
      <PagedList
        query={query}
        rowsOf={(page) => page.entries}
        keyOf={(entry) => entry.id}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            leaderPoints={leaderPoints}
            isOwn={item.id === user?.id}
            onPress={() => onOpen(item)}
          />
        )}
        header={
          <Text variant="caption" className="px-4 py-2">
            {CAPTIONS[scope]}
          </Text>
        }
        empty={
          <EmptyState
            icon={IconTrophy}
            title="No scores yet"
            message="The first check-in takes first place."
          />
        }
      />
    </>
  );
}

function Boards({ onOpen }: { onOpen(player: Player): void }): ReactNode {
  const [scope, setScope] = useState<LeaderboardScope>("global");
  const board = <Board key={scope} scope={scope} onOpen={onOpen} />;

  return (
    <>
      <SegmentedControl options={SCOPES} value={scope} onChange={setScope} className="mx-4 my-2" />
      {scope === "orbit" ? (
        <PlayersOnly
          icon={IconUsers}
          title="Race your friends"
          message="Sign in for a leaderboard of just you and your Orbit."
        >
          {board}
        </PlayersOnly>
      ) : (
        board
      )}
    </>
  );
}

export function LeaderboardsScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Leaderboards" }} />
      <PlayerSheetHost>{(open) => <Boards onOpen={open} />}</PlayerSheetHost>
    </>
  );
}
