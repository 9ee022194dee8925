import { sessionStore } from "@/lib/account/session";
import { reportUnexpected } from "@/lib/api-error";
import type { PushToken } from "@/services/notifications";
import type { Services } from "@/services/services";

/** Has the server push to this phone for as long as the player's session lasts. */
export async function uploadPushToken(services: Services, known?: PushToken): Promise<void> {
  const { api, notifications, crashReporter } = services;
  if (sessionStore(services).getState().status !== "signed-in") return;
  try {
    if ((await notifications.permission.check()) !== "granted") return;
    const body = known ?? (await notifications.getPushToken());
    if (body) await api.PUT("/push-token", { body });
  } catch (error) {
    reportUnexpected(crashReporter, error);
  }
}
