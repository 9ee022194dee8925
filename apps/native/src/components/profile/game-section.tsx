import IconHistory from "@tabler/icons-react-native/IconHistory";
import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { useMe } from "@/hooks/use-account";
import { useOrbitLists } from "@/hooks/use-friends";
import { useHasMotion } from "@/hooks/use-sky";
import { formatCount } from "@/lib/format";

export function GameSection(): ReactNode {
  const lists = useOrbitLists().data;
  const friends = lists?.friends.length;
  const requests = lists?.incoming.length;
  const canPlay = useHasMotion();
  // On another phone, if not on this one.
  const hasPlayed = Boolean(useMe().data?.points);
  return (
    <SettingsSection title={canPlay ? "The game" : "Community"}>
      <SettingsRow
        icon={IconTrophy}
        label="Leaderboards"
        onPress={() => router.push("/profile/leaderboards")}
      />
      <SettingsRow
        icon={IconUsers}
        label="Orbit"
        description={friends ? formatCount(friends, "friend") : "Your circle of friends"}
        value={requests ? formatCount(requests, "request") : undefined}
        onPress={() => router.push("/profile/orbit")}
      />
      {(canPlay || hasPlayed) && (
        <SettingsRow
          icon={IconHistory}
          label="Your check-ins"
          onPress={() => router.push("/profile/check-ins")}
        />
      )}
    </SettingsSection>
  );
}
