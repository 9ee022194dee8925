import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/loading";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { friendBadgesQuery } from "@/lib/game/queries";
import { SETS } from "@skyglint/api/game/sets";

import { SetTile } from "./set-badge";

export function FriendBadges({ playerId }: { playerId: string }): ReactNode {
  const { data, isError } = useQuery(friendBadgesQuery(useApp().api, playerId));
  if (!data) {
    if (isError) return <Text variant="muted">Their badges did not load.</Text>;
    return (
      <Skeleton>
        <SkeletonBlock className="h-20" />
      </Skeleton>
    );
  }

  const won = SETS.filter(({ id }) => data.badges.includes(id));
  if (won.length === 0) return <Text variant="muted">They have no badges yet.</Text>;
  return (
    <View aria-label="Their badges" className="flex-row flex-wrap gap-y-3 pb-1">
      {won.map((set) => (
        <SetTile key={set.id} set={set} size={52} className="w-1/4" />
      ))}
    </View>
  );
}
