import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { leaderboardQuery } from "@/lib/game/queries";
import type { Player } from "@skyglint/api/friends";
import type { LeaderboardScope } from "@skyglint/api/game/leaderboards";

import { EntryRow } from "./entry-row";
import { OwnRank } from "./own-rank";

const CAPTIONS: Record<LeaderboardScope, string> = {
  global: "Every player’s points, of all time.",
  orbit: "Your points and your friends’, of all time.",
  weekly: "Everyone starts again on Monday at 00:00 UTC.",
};

interface BoardProps {
  scope: LeaderboardScope;
  onOpen(player: Player): void;
}

export function Board({ scope, onOpen }: BoardProps): ReactNode {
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
