import IconBell from "@tabler/icons-react-native/IconBell";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-clock";
import { formatRelative } from "@/lib/format";
import type { Notification } from "@skyglint/api/notifications/notifications";
import { MINUTE_MS } from "@skyglint/astro/time";

import { KIND_ICONS } from "./kind-icons";

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { kind, title, body, createdAt, read } = notification;
  const nowMs = useNow(MINUTE_MS);
  // The phone's clock may run behind the server's.
  const age = formatRelative(Math.min(Date.parse(createdAt), nowMs), nowMs);
  // A newer server may have more kinds.
  const icon = KIND_ICONS[kind] ?? IconBell;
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
