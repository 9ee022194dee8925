import IconUsers from "@tabler/icons-react-native/IconUsers";
import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";

import { PlayersOnly } from "@/components/account/players-only";
import { PlayerSheetHost } from "@/components/friends/player-sheet";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { Player } from "@skyglint/api/friends";
import type { LeaderboardScope } from "@skyglint/api/game/leaderboards";

import { Board } from "./board";

const SCOPES: { label: string; value: LeaderboardScope }[] = [
  { label: "Global", value: "global" },
  { label: "Orbit", value: "orbit" },
  { label: "Weekly", value: "weekly" },
];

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
