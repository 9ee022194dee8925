import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import IconBell from "@tabler/icons-react-native/IconBell";
import IconConfetti from "@tabler/icons-react-native/IconConfetti";
import IconUserCheck from "@tabler/icons-react-native/IconUserCheck";
import IconUserPlus from "@tabler/icons-react-native/IconUserPlus";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { IconButton, TextButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { type Glyph, Icon } from "@/components/ui/icon";
import { PagedList } from "@/components/ui/paged-list";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { useMarkAsRead, useOpenNotification, usePushPermission } from "@/hooks/use-notifications";
import { describeError } from "@/lib/api-error";
import { formatNumber, formatRelative } from "@/lib/format";
import { inboxQuery } from "@/lib/notifications/queries";
import type { Notification } from "@skyglint/api/notifications/notifications";
import { MINUTE_MS } from "@skyglint/astro/time";

import { AlertsSignIn, PermissionBanner } from "./prompts";
import { KIND_ICONS } from "./subscriptions";

const ICONS: Record<Notification["kind"], Glyph> = {
  ...KIND_ICONS,
  friend_request: IconUserPlus,
  request_accepted: IconUserCheck,
  cheer: IconConfetti,
};

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { kind, title, body, createdAt, read } = notification;
  const nowMs = useNow(MINUTE_MS);
  // The phone's clock may run behind the server's.
  const age = formatRelative(Math.min(Date.parse(createdAt), nowMs), nowMs);
  // A newer server may have more kinds.
  const icon = ICONS[kind] ?? IconBell;
  return (
    <Pressable
      role="button"
      aria-label={`${read ? "" : "Unread. "}${title}. ${body} Received ${age}.`}
      onPress={onPress}
      className="active:bg-raised flex-row gap-3 px-4 py-3"
    >
      <View className="bg-raised size-10 items-center justify-center rounded-full">
        <Icon icon={icon} colour={read ? "muted" : "ink"} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="row" className={read ? "text-muted" : "font-medium"}>
          {title}
        </Text>
        <Text variant={read ? "muted" : "body"}>{body}</Text>
        <Text variant="caption" className="mt-0.5">
          {age}
        </Text>
      </View>
      <View className="w-2 pt-2">{!read && <View className="bg-glint size-2 rounded-full" />}</View>
    </Pressable>
  );
}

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
      keyOf={({ kind, id }) => `${kind} ${id}`}
      renderItem={({ item }) => (
        <NotificationRow notification={item} onPress={() => open(item.url)} />
      )}
      header={<InboxHeader unread={inbox.data?.pages[0]?.unread ?? 0} />}
      empty={
        <EmptyState
          icon={IconBell}
          title="No alerts yet"
          message="When a favourite has a close approach or is coming down, or a friend cheers you, you will read it here."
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
