import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconAt from "@tabler/icons-react-native/IconAt";
import IconBell from "@tabler/icons-react-native/IconBell";
import IconFilter from "@tabler/icons-react-native/IconFilter";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import IconLogout from "@tabler/icons-react-native/IconLogout";
import IconMail from "@tabler/icons-react-native/IconMail";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconMoon from "@tabler/icons-react-native/IconMoon";
import IconStar from "@tabler/icons-react-native/IconStar";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useMutation } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { SyncNotices } from "@/components/account/sync-status";
import { Cabinet } from "@/components/game/cabinet";
import { PendingCheckIns } from "@/components/game/pending-check-ins";
import { InboxButton } from "@/components/notifications/inbox-button";
import { RemindersRow } from "@/components/notifications/reminder-controls";
import { Banner } from "@/components/ui/banner";
import { ScrollScreen } from "@/components/ui/screen";
import { SettingsRow, SettingsSection, SwitchRow } from "@/components/ui/settings";
import { useFavourites, useMe, usePresets, useSession } from "@/hooks/use-account";
import { useApp, useSetting } from "@/hooks/use-app";
import { useFriendLists } from "@/hooks/use-friends";
import { usePlace, useStalePlaceAge } from "@/hooks/use-places";
import { useHasMotion } from "@/hooks/use-sky";
import { confirmDeletion, confirmSignOut, deleteAccount } from "@/lib/account/actions";
import { describeError, isRefusal } from "@/lib/api-error";
import { formatCount, formatNumber } from "@/lib/format";
import { invalidateFriends } from "@/lib/friends/queries";
import { invalidateScores } from "@/lib/game/queries";
import { toast } from "@/lib/toast";

import { GuestCard, PlayerCard, SessionNotice } from "./player-card";

function renderInboxButton(): ReactNode {
  return <InboxButton />;
}

function GameSection(): ReactNode {
  const lists = useFriendLists().data;
  const friends = lists?.friends.length;
  const requests = lists?.incoming.length;
  const isGuest = useSession().status === "guest";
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
      {!isGuest && (canPlay || hasPlayed) && (
        <SettingsRow
          icon={IconHistory}
          label="Your check-ins"
          onPress={() => router.push("/profile/check-ins")}
        />
      )}
    </SettingsSection>
  );
}

function countIfAny(items: unknown[]): string | undefined {
  return items.length > 0 ? formatNumber(items.length) : undefined;
}

function SavedSection(): ReactNode {
  const favourites = useFavourites();
  const presets = usePresets();
  return (
    <SettingsSection title="Saved">
      <SettingsRow
        icon={IconStar}
        label="Favourites"
        value={countIfAny(favourites)}
        onPress={() => router.push("/profile/favourites")}
      />
      <SettingsRow
        icon={IconFilter}
        label="Filter presets"
        value={countIfAny(presets)}
        onPress={() => router.push("/profile/presets")}
      />
      <RemindersRow />
    </SettingsSection>
  );
}

function PreferencesSection(): ReactNode {
  const { settings } = useApp();
  const place = usePlace();
  const staleAge = useStalePlaceAge();
  const isNight = useSetting("nightMode");
  return (
    <SettingsSection title="Settings">
      <SettingsRow
        icon={IconMapPin}
        label="Location"
        description={staleAge ? `Last found ${staleAge}` : undefined}
        value={place?.source === "device" ? "Automatic" : (place?.label ?? "Not set")}
        onPress={() => router.push("/location")}
      />
      <SettingsRow
        icon={IconBell}
        label="Notifications"
        onPress={() => router.push("/notification-settings")}
      />
      <SwitchRow
        icon={IconMoon}
        label="Night mode"
        description="Red light spares your night vision"
        value={isNight}
        onChange={(nightMode) => settings.setState({ nightMode })}
      />
      <SettingsRow
        icon={IconAdjustmentsHorizontal}
        label="Pass settings"
        onPress={() => router.push("/pass-settings")}
      />
    </SettingsSection>
  );
}

function AccountSection(): ReactNode {
  const app = useApp();
  const me = useMe().data;
  const deletion = useMutation({
    mutationFn: () => deleteAccount(app),
    onSuccess: () => toast.success("Account deleted"),
  });

  async function askToSignOut(): Promise<void> {
    if (deletion.isPending || !(await confirmSignOut(app))) return;
    await app.session.signOut();
    toast.info("Signed out");
  }

  async function askToDelete(): Promise<void> {
    if (!deletion.isPending && (await confirmDeletion(app))) deletion.mutate();
  }

  function signInAgain(): void {
    deletion.reset();
    SIGN_IN.onPress();
  }

  return (
    <View className="gap-2">
      <SettingsSection title="Account">
        {me && <SettingsRow icon={IconMail} label="Email" description={me.email} />}
        <SettingsRow
          icon={IconAt}
          label="Change handle"
          onPress={() => router.push("/profile/handle")}
        />
        <SettingsRow destructive icon={IconLogout} label="Sign out" onPress={askToSignOut} />
        <SettingsRow
          destructive
          icon={IconTrash}
          label={deletion.isPending ? "Deleting…" : "Delete account"}
          onPress={askToDelete}
        />
      </SettingsSection>
      {deletion.error && (
        <Banner
          tone="danger"
          message={`The deletion could not be confirmed. ${describeError(deletion.error)}`}
          action={
            isRefusal(deletion.error, "signed_out")
              ? { ...SIGN_IN, onPress: signInAgain }
              : undefined
          }
        />
      )}
    </View>
  );
}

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
      <Stack.Screen options={{ headerRight: user ? renderInboxButton : undefined }} />
      <View className="gap-3">
        {user && <SessionNotice />}
        {user ? <PlayerCard user={user} /> : <GuestCard />}
        <PendingCheckIns />
        <SyncNotices />
      </View>
      <Cabinet />
      <GameSection />
      <SavedSection />
      <PreferencesSection />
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
