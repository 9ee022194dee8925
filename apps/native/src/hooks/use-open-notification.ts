import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { isNotificationRoute } from "@/lib/notifications/routes";

import { useMarkAsRead } from "./use-inbox";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** Opens what a notification is about, which makes it read. */
export function useOpenNotification(): (url: string) => void {
  const signedIn = useSession().status === "signed-in";
  const markAsRead = useMarkAsRead();
  return (url) => {
    if (!isNotificationRoute(url)) return;
    router.navigate(url);
    if (signedIn) markAsRead.mutate({ url });
  };
}

/** Call it beside the root navigator: the tap that started the app is reported at once. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const open = useEffectEvent(useOpenNotification());
  useEffect(() => notifications.onTap((url) => open(url)), [notifications]);
}
