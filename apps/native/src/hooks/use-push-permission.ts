import { uploadPushToken } from "@/lib/notifications/push-token";

import { usePermission, type WatchedPermission } from "./use-permission";
import { useServices } from "./use-services";

/** The permission to notify. Once it is given, the server learns where to push. */
export function usePushPermission(): WatchedPermission {
  const services = useServices();
  const { state, request } = usePermission(services.notifications.permission);
  return { state, request: () => request().finally(() => void uploadPushToken(services)) };
}
