import { useEffect } from "react";

import { uploadPushToken } from "@/lib/notifications/push-token";
import { sessionStore } from "@/lib/session";

import { useOnForeground } from "./use-on-foreground";
import { useOnServerBack } from "./use-reachable";
import { useServices } from "./use-services";

/** Keeps the server's record of this phone in step with its token, permission and player. */
export function usePushTokenSync(): void {
  const services = useServices();
  useOnForeground(() => void uploadPushToken(services));
  useOnServerBack(() => void uploadPushToken(services));
  useEffect(
    () => sessionStore(services).subscribe(() => void uploadPushToken(services)),
    [services],
  );
  // Asking for the token calls this listener, so the listener must not ask for it.
  useEffect(
    () => services.notifications.onPushToken((token) => void uploadPushToken(services, token)),
    [services],
  );
}
