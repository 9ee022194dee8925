import IconUsers from "@tabler/icons-react-native/IconUsers";
import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { PlayersOnly } from "@/components/account/players-only";
import { PlayerSheet } from "@/components/players/player-sheet";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { LeaderboardScope } from "@skyglint/api/leaderboards";
import type { Player } from "@skyglint/api/orbit";

import { Board } from "./board";

const SCOPES: { label: string; value: LeaderboardScope }[] = [
  { label: "Global", value: "global" },
  { label: "Orbit", value: "orbit" },
  { label: "Weekly", value: "weekly" },
];

export function LeaderboardsScreen(): ReactNode {
  const [scope, setScope] = useState<LeaderboardScope>("global");
  const [opened, setOpened] = useState<Player | null>(null);
  const board = <Board key={scope} scope={scope} onOpen={setOpened} />;

  return (
    <View className="flex-1">
      <Stack.Screen options={{ title: "Leaderboards" }} />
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
      {opened && <PlayerSheet player={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}
