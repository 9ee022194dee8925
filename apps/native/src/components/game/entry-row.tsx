import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/friends/avatar";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { twMerge } from "@/lib/classes";
import { formatCount, formatNumber } from "@/lib/format";
import type { LeaderboardEntry } from "@skyglint/api/game/leaderboards";

const PODIUM_PLACES = 3;

interface EntryRowProps {
  entry: LeaderboardEntry;
  leaderPoints: number;
  isOwn: boolean;
  onPress(): void;
}

/** The trail under a handle is as long as the player's share of the leader's points. */
export function EntryRow({ entry, leaderPoints, isOwn, onPress }: EntryRowProps): ReactNode {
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
