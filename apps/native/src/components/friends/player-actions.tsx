import IconBan from "@tabler/icons-react-native/IconBan";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import type { ReactNode } from "react";
import { View } from "react-native";

import { WHAT_FRIENDS_SEE } from "@/components/about/privacy";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useOrbitAction } from "@/hooks/use-friends";
import { describeError } from "@/lib/api-error";
import type { OrbitAction, Standing } from "@/lib/friends/actions";
import type { Player } from "@skyglint/api/friends";

interface Offer {
  summary: string;
  choices: { action: OrbitAction; label: string; variant: "primary" | "secondary" }[];
}

const OFFERS: Record<Standing, Offer> = {
  none: {
    summary: `Add this player to share a leaderboard. ${WHAT_FRIENDS_SEE}`,
    choices: [{ action: "request", label: "Add to Orbit", variant: "primary" }],
  },
  outgoing: {
    summary: "You have sent this player a request.",
    choices: [{ action: "cancel", label: "Cancel request", variant: "secondary" }],
  },
  incoming: {
    summary: `This player would like to join your Orbit. ${WHAT_FRIENDS_SEE}`,
    choices: [
      { action: "accept", label: "Accept request", variant: "primary" },
      { action: "decline", label: "Decline request", variant: "secondary" },
    ],
  },
  friend: {
    summary: "This player is in your Orbit.",
    choices: [{ action: "remove", label: "Remove from Orbit", variant: "secondary" }],
  },
  blocked: {
    summary: "You have blocked this player.",
    choices: [{ action: "unblock", label: "Unblock", variant: "secondary" }],
  },
};

interface PlayerActionsProps {
  player: Player;
  standing: Standing;
  onReport(): void;
}

export function PlayerActions({ player, standing, onReport }: PlayerActionsProps): ReactNode {
  const { mutate, isPending, variables, error } = useOrbitAction(player);
  const { summary, choices } = OFFERS[standing];

  function bind(action: OrbitAction): { busy: boolean; onPress(): void } {
    return { busy: isPending && variables === action, onPress: () => mutate(action) };
  }

  return (
    <>
      <Text variant="muted" aria-live="polite">
        {summary}
      </Text>
      {error && <Banner tone="danger" message={describeError(error)} />}
      {choices.map(({ action, ...look }) => (
        <Button key={action} {...look} {...bind(action)} />
      ))}
      <View className="flex-row justify-evenly">
        {standing !== "blocked" && (
          <Button label="Block" variant="plain" icon={IconBan} {...bind("block")} />
        )}
        <Button label="Report" variant="plain" icon={IconFlag} onPress={onReport} />
      </View>
    </>
  );
}
