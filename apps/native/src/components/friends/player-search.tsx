import IconUserSearch from "@tabler/icons-react-native/IconUserSearch";
import { useQuery } from "@tanstack/react-query";
import { Fragment, type ReactNode } from "react";

import { WHAT_FRIENDS_SEE } from "@/components/about/privacy";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline } from "@/components/ui/hairline";
import { QueryView } from "@/components/ui/query-view";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { playerSearchQuery } from "@/lib/friends/queries";
import type { Player, PlayerMatches, Relation } from "@skyglint/api/friends";

import { PlayerRow } from "./player-row";

const NOTES: Partial<Record<Relation, string>> = {
  friend: "In your Orbit",
  incoming: "Has asked you",
  outgoing: "Request sent",
};

interface PlayerSearchProps {
  handle: string;
  onOpen(player: Player): void;
}

export function PlayerSearch({ handle, onOpen }: PlayerSearchProps): ReactNode {
  const { api } = useApp();
  const query = useQuery(playerSearchQuery(api, handle));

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
        {players.map(({ relation, ...player }, index) => (
          <Fragment key={player.id}>
            {index > 0 && <Hairline />}
            <PlayerRow player={player} standing={relation} note={NOTES[relation]} onOpen={onOpen} />
          </Fragment>
        ))}
      </>
    );
  }

  return (
    <ScrollScreen className="gap-0 px-0 pt-0">
      <QueryView query={query}>{renderMatches}</QueryView>
    </ScrollScreen>
  );
}
