import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PendingCheckIns } from "@/components/game/pending-check-ins";
import { InboxButton } from "@/components/notifications/inbox-button";
import { PassSettings } from "@/components/passes/pass-settings";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsSection } from "@/components/ui/settings-section";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { invalidateFriends } from "@/lib/friends/queries";
import { invalidateScores } from "@/lib/game/queries";

import { AccountSection } from "./account-section";
import { GameSection } from "./game-section";
import { GuestCard } from "./guest-card";
import { PlayerCard } from "./player-card";
import { PreferencesSection } from "./preferences-section";
import { SavedSection } from "./saved-section";
import { SessionNotice } from "./session-notice";
import { SyncNotices } from "./sync-notices";

const HEADER = { headerRight: () => <InboxButton /> };

export function ProfileScreen(): ReactNode {
  const { accountSync, queryClient } = useApp();

  const { user } = useSession();

  function refresh(): Promise<unknown> {
    return Promise.all([
      invalidateScores(queryClient),
      invalidateFriends(queryClient),
      accountSync.run(),
    ]);
  }

  return (
    <ScrollScreen onRefresh={user ? refresh : undefined}>
      <Stack.Screen options={HEADER} />
      <View className="gap-3">
        {user && <SessionNotice />}
        {user ? <PlayerCard user={user} /> : <GuestCard />}
        <PendingCheckIns />
        <SyncNotices />
      </View>
      <GameSection />
      <SavedSection />
      <PreferencesSection />
      <PassSettings />
      {user && <AccountSection key={user.id} />}
      <SettingsSection>
        <SettingsRow
          icon={IconInfoCircle}
          label="About Skyglint"
          onPress={() => router.push("/about")}
        />
      </SettingsSection>
    </ScrollScreen>
  );
}
