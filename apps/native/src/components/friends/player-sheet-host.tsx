import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";

import type { Player } from "@skyglint/api/friends";

import { PlayerSheet } from "./player-sheet";

interface PlayerSheetHostProps {
  children(open: (player: Player) => void): ReactNode;
}

/** A screen whose rows open a player's sheet. Screen readers then stay within the sheet. */
export function PlayerSheetHost({ children }: PlayerSheetHostProps): ReactNode {
  const [opened, setOpened] = useState<Player | null>(null);

  function open(player: Player): void {
    Keyboard.dismiss();
    setOpened(player);
  }

  return (
    <View className="flex-1">
      <View aria-hidden={opened !== null} collapsable={false} className="flex-1">
        {children(open)}
      </View>
      {opened && <PlayerSheet player={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}
