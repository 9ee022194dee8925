import type { SessionStore } from "@/lib/account/session";
import type { Api } from "@/lib/api";
import { reportUnexpected } from "@/lib/api-error";
import type { PushToken } from "@/services/notifications";
import type { Services } from "@/services/services";

type Dependencies = Services & { api: Api; session: SessionStore };

/** Has the server push to this phone for as long as the player's session lasts. */
export async function uploadPushToken(
  { api, session, notifications, crashReporter }: Dependencies,
  known?: PushToken,
): Promise<void> {
  if (!session.isSignedIn()) return;
  try {
    if ((await notifications.permission.check()) !== "granted") return;
    const body = known ?? (await notifications.getPushToken());
    if (body) await api.PUT("/push-token", { body });
  } catch (error) {
    reportUnexpected(crashReporter, error);
  }
}

export type NotificationRoute =
  | `/${"conjunction" | "decay" | "launch" | "object" | "pass" | "radio" | "transit"}/${string}`
  | "/tonight";

const INBOX_ROUTE = /^\/((conjunction|launch)\/[\w-]+|(decay|object)\/\d+)$/;
const LOCAL_ROUTE = /^\/((pass|radio)\/[\d-]+|transit\/[\w-]+|tonight)$/;

/** The server hears of no other, since the time of a pass gives the user's place away. */
export function isInboxRoute(url: string): boolean {
  return INBOX_ROUTE.test(url);
}

/** A push's data comes from outside the app, and the router would follow any address in it. */
export function isNotificationRoute(url: string): url is NotificationRoute {
  return isInboxRoute(url) || LOCAL_ROUTE.test(url);
}

export function isFriendNoticeRoute(url: string): url is "/profile/orbit" | "/profile/check-ins" {
  return url === "/profile/orbit" || url === "/profile/check-ins";
}
