import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconBell from "@tabler/icons-react-native/IconBell";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useMarkAsRead, useOpenNotification, usePushPermission } from "@/hooks/use-notifications";
import { describeError } from "@/lib/api-error";
import { formatNumber } from "@/lib/format";
import { inboxQuery } from "@/lib/notifications/queries";

import { AlertsSignIn } from "./alerts-sign-in";
import { NotificationRow } from "./notification-row";
import { PermissionBanner } from "./permission-banner";

function openSettings(): void {
  router.push("/notification-settings");
}

function renderSettingsButton(): ReactNode {
  return (
    <IconButton
      icon={IconAdjustmentsHorizontal}
      label="Notification settings"
      onPress={openSettings}
    />
  );
}

function InboxHeader({ unread }: { unread: number }): ReactNode {
  const permission = usePushPermission();
  const { mutate, error } = useMarkAsRead();
  return (
    <View className="gap-1 px-4 pt-2">
      <PermissionBanner permission={permission} />
      {unread > 0 && (
        <View className="flex-row items-center justify-between">
          <Text variant="muted">{formatNumber(unread)} unread</Text>
          <TextButton label="Mark all as read" onPress={() => mutate({})} className="-mr-2" />
        </View>
      )}
      {error && <Banner tone="danger" message={describeError(error)} />}
    </View>
  );
}

function InboxList(): ReactNode {
  const inbox = useInfiniteQuery(inboxQuery(useApp().api));
  const open = useOpenNotification();
  return (
    <PagedList
      query={inbox}
      rowsOf={(page) => page.notifications}
      keyOf={({ id }) => String(id)}
      renderItem={({ item }) => (
        <NotificationRow notification={item} onPress={() => open(item.url)} />
      )}
      header={<InboxHeader unread={inbox.data?.pages[0]?.unread ?? 0} />}
      empty={
        <EmptyState
          icon={IconBell}
          title="No alerts yet"
          message="When a favourite has a close approach or is coming down, you will read it here."
          action={{ label: "Choose alerts", onPress: openSettings }}
        />
      }
    />
  );
}

export function InboxScreen(): ReactNode {
  const signedIn = useSession().status === "signed-in";
  return (
    <>
      <Stack.Screen
        options={{ title: "Inbox", headerRight: signedIn ? renderSettingsButton : undefined }}
      />
      <AlertsSignIn>
        <InboxList />
      </AlertsSignIn>
    </>
  );
}
