import { useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useStore } from "zustand";

import { unwrap } from "@/lib/api-error";
import {
  isFriendNoticeRoute,
  isInboxRoute,
  isNotificationRoute,
  uploadPushToken,
} from "@/lib/notifications/push";
import { invalidateInbox, unreadCountQuery } from "@/lib/notifications/queries";
import {
  findReminder,
  type Reminder,
  type ReminderSubject,
} from "@/lib/notifications/reminder-kinds";
import type { Inbox, ReadMark } from "@skyglint/api/notifications/notifications";
import { MINUTE_MS } from "@skyglint/astro/time";

import { useSession } from "./use-account";
import { useApp } from "./use-app";
import { usePolling } from "./use-connection";
import { useInFront } from "./use-focus";
import { usePermission, type WatchedPermission } from "./use-permission";

/** Fetched when the screen comes into view. The tab bar polls them, for every screen above it. */
export function useUnreadCounts({ polled = false } = {}): Pick<
  Inbox,
  "unread" | "unreadFromFriends"
> {
  const signedIn = useSession().status === "signed-in";
  const enabled = useInFront() && signedIn;
  const { data, refetch } = useQuery({ ...unreadCountQuery(useApp().api), enabled });
  usePolling(refetch, { route: "/inbox", intervalMs: MINUTE_MS, enabled: enabled && polled });
  return signedIn && data ? data : { unread: 0, unreadFromFriends: 0 };
}

export function useMarkAsRead(): UseMutationResult<unknown, Error, ReadMark> {
  const { api, queryClient } = useApp();
  return useMutation({
    mutationFn: (body: ReadMark) => unwrap(api.POST("/inbox/read", { body })),
    onSuccess: () => invalidateInbox(queryClient),
  });
}

/** Opens what a notification is about, which makes it read. */
export function useOpenNotification(): (url: string) => void {
  const { session } = useApp();
  const { mutate: markAsRead } = useMarkAsRead();
  return (url) => {
    // Friends' notices are opened from the inbox, and lead to the tabs that lie under it.
    if (isFriendNoticeRoute(url)) router.dismissTo(url, { withAnchor: true });
    else if (isNotificationRoute(url)) router.navigate(url);
    else return;
    if (session.isSignedIn() && isInboxRoute(url)) markAsRead({ url });
  };
}

/** The permission to notify. Once it is given, the server learns where to push. */
export function usePushPermission(): WatchedPermission {
  const app = useApp();
  const { state, request } = usePermission(app.notifications.permission);
  return { state, request: () => request().finally(() => void uploadPushToken(app)) };
}

export function useReminder(subject: ReminderSubject): Reminder | undefined {
  return useStore(useApp().reminders, ({ reminders }) => findReminder(reminders, subject));
}
