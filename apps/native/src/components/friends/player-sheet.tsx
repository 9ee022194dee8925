import IconBan from "@tabler/icons-react-native/IconBan";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import IconX from "@tabler/icons-react-native/IconX";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { FriendBadges } from "@/components/game/friend-badges";
import { Banner } from "@/components/ui/banner";
import { Button, IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { SkeletonRows } from "@/components/ui/loading";
import { QueryView } from "@/components/ui/query-view";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useFriendAction, useFriendLists } from "@/hooks/use-friends";
import { describeError, unwrap } from "@/lib/api-error";
import { type FriendAction, type RelationOrBlocked, WHAT_FRIENDS_SEE } from "@/lib/friends/actions";
import { toast } from "@/lib/toast";
import {
  findRelation,
  type Player,
  type PlayerReport,
  REPORT_REASON_LABELS,
  ReportReason,
} from "@skyglint/api/friends";

import { Avatar } from "./avatar";

const MENUS: Record<RelationOrBlocked, Menu> = {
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

interface Menu {
  summary: string;
  choices: { action: FriendAction; label: string; variant: "primary" | "secondary" }[];
}

interface PlayerActionsProps {
  player: Player;
  relation: RelationOrBlocked;
  onReport(): void;
}

function PlayerActions({ player, relation, onReport }: PlayerActionsProps): ReactNode {
  const { mutate, isPending, variables, error } = useFriendAction(player);
  const { summary, choices } = MENUS[relation];

  function bind(action: FriendAction): { busy: boolean; onPress(): void } {
    return { busy: isPending && variables === action, onPress: () => mutate(action) };
  }

  return (
    <>
      <Text variant="muted" aria-live="polite">
        {summary}
      </Text>
      {relation === "friend" && <FriendBadges playerId={player.id} />}
      {error && <Banner tone="danger" message={describeError(error)} />}
      {choices.map(({ action, ...props }) => (
        <Button key={action} {...props} {...bind(action)} />
      ))}
      <View className="flex-row justify-evenly">
        {relation !== "blocked" && (
          <Button label="Block" variant="plain" icon={IconBan} {...bind("block")} />
        )}
        <Button label="Report" variant="plain" icon={IconFlag} onPress={onReport} />
      </View>
    </>
  );
}

function ReportForm({ playerId, onDone }: { playerId: string; onDone(): void }): ReactNode {
  const { api } = useApp();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: PlayerReport) => unwrap(api.POST("/orbit/reports", { body })),
    onSuccess() {
      toast.success("Report sent");
      onDone();
    },
  });

  return (
    <>
      <Text variant="muted">What is wrong? The player will not learn who reported them.</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {ReportReason.options.map((option) => (
          <Chip
            key={option}
            label={REPORT_REASON_LABELS[option]}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <View className="flex-row gap-3">
        <Button label="Back" variant="secondary" onPress={onDone} />
        <Button
          label="Send report"
          busy={isPending}
          disabled={!reason}
          onPress={() => reason && mutate({ playerId, reason })}
          className="flex-1"
        />
      </View>
    </>
  );
}

function SheetContent({ player }: { player: Player }): ReactNode {
  const { status } = useSession();
  const lists = useFriendLists();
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
          relation={
            data.blocked.some(({ id }) => id === player.id)
              ? "blocked"
              : findRelation(data, player.id)
          }
          onReport={() => setReporting(true)}
        />
      )}
    </QueryView>
  );
}

function PlayerSheet({ player, onClose }: { player: Player; onClose(): void }): ReactNode {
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
        <SheetContent player={player} />
      </View>
    </Sheet>
  );
}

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
