import IconX from "@tabler/icons-react-native/IconX";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { QueryView } from "@/components/ui/query-view";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useOrbitLists } from "@/hooks/use-friends";
import { findStanding } from "@/lib/friends/actions";
import type { Player } from "@skyglint/api/friends";

import { Avatar } from "./avatar";
import { PlayerActions } from "./player-actions";
import { ReportForm } from "./report-form";

function Choices({ player }: { player: Player }): ReactNode {
  const { status } = useSession();
  const lists = useOrbitLists();
  const [reporting, setReporting] = useState(false);

  if (status !== "signed-in") {
    return (
      <>
        <Text variant="muted">Sign in to add this player to your Orbit, or to report them.</Text>
        <Button {...SIGN_IN} />
      </>
    );
  }
  if (reporting) return <ReportForm playerId={player.id} onDone={() => setReporting(false)} />;
  return (
    <QueryView query={lists} skeleton={<SkeletonRows count={2} />}>
      {(data) => (
        <PlayerActions
          player={player}
          standing={findStanding(data, player.id)}
          onReport={() => setReporting(true)}
        />
      )}
    </QueryView>
  );
}

/** All that one player can do about another. */
export function PlayerSheet({ player, onClose }: { player: Player; onClose(): void }): ReactNode {
  return (
    <Sheet dimmed name={player.handle} onClose={onClose}>
      <View className="gap-3 px-4 pt-2 pb-4">
        <View className="flex-row items-center gap-3">
          <Avatar player={player} size={52} />
          <Text
            variant="section"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1"
          >
            {player.handle}
          </Text>
          <IconButton
            icon={IconX}
            label="Close"
            colour="muted"
            onPress={onClose}
            className="-mr-2"
          />
        </View>
        <Choices player={player} />
      </View>
    </Sheet>
  );
}
