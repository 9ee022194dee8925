import { useEffect } from "react";

import { sessionStore } from "@/lib/account/session";
import type { Route } from "@/lib/backoff";
import { uploadPushToken } from "@/lib/notifications/push-token";

import { useBackgroundSync } from "./use-polling";
import { useServices } from "./use-services";

const ROUTES: Route[] = ["/push-token"];

/** Keeps the server's record of this phone in step with its token, permission and player. */
export function usePushTokenSync(): void {
  const services = useServices();
  const upload = useBackgroundSync(uploadPushToken, { routes: ROUTES });
  useEffect(() => sessionStore(services).subscribe(upload), [services, upload]);
  // Asking for the token calls this listener, so the listener must not ask for it.
  useEffect(
    () => services.notifications.onPushToken((token) => void uploadPushToken(services, token)),
    [services],
  );
}
