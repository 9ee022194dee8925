import type { Logger } from "pino";
import { z } from "zod";

import type { DeviceToken } from "@skyglint/api/notifications";
import { SECOND_MS } from "@skyglint/astro/time";
import type { PushGateway, PushPayload } from "@skyglint/core/push-gateway";
import type { Database } from "@skyglint/db/client";
import { deletePushToken, savePushToken, selectPushTokens } from "@skyglint/db/queries/push-tokens";

const TIMEOUT_MS = 15 * SECOND_MS;

/** The app creates this channel. */
const ANDROID_CHANNEL = "events";

/** Not `BadDeviceToken`: Apple says that of every token when the relay is set to the wrong environment. */
const DEAD_TOKEN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i;

/** gorush answers 200 even if every push failed, and lists only the failures. */
const RelayReply = z.object({
  counts: z.int(),
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() })),
});
type RelayReply = z.infer<typeof RelayReply>;

export interface RelaySettings {
  /** Without one, nothing is pushed. */
  url: string | undefined;
  iosBundleId: string;
}

/** expo-notifications finds the app's data only under `body`: an object on iOS, JSON on Android. */
function toEntry(
  { platform, token }: DeviceToken,
  { title, body, url }: PushPayload,
  iosBundleId: string,
): object {
  const message = { tokens: [token], title, message: body };
  if (platform === "ios") {
    return {
      ...message,
      platform: 1,
      topic: iosBundleId,
      push_type: "alert",
      priority: "high",
      sound: "default",
      data: { body: { url } },
    };
  }
  // A `topic` here would be a broadcast.
  return {
    ...message,
    platform: 2,
    android: { priority: "high", notification: { channel_id: ANDROID_CHANNEL } },
    data: { body: JSON.stringify({ url }) },
  };
}

async function post(relayUrl: string, notifications: object[]): Promise<RelayReply> {
  const response = await fetch(`${relayUrl}/api/push`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`The push relay answered with status ${response.status}`);
  return RelayReply.parse(JSON.parse(text));
}

/** Fit for the log. A network error quotes Apple's address, which ends in the token. */
function explain(errors: string[], phones: DeviceToken[]): string {
  if (errors.length === 0) return "the phone's platform is not enabled in its configuration";
  return phones.reduce((text, { token }) => text.replaceAll(token, "…"), errors.join("; "));
}

/** Pushes through a relay that speaks gorush's format. */
export function createRelayGateway(
  db: Database,
  log: Logger,
  { url, iosBundleId }: RelaySettings,
): PushGateway {
  async function send(userId: string, payload: PushPayload): Promise<boolean> {
    if (!url) return false;
    const phones = await selectPushTokens(db, userId);
    if (phones.length === 0) return false;

    // The reply masks tokens, so each has an entry of its own and is known by its place.
    const entries = phones.map((phone, place) => ({
      notif_id: `n${place}`,
      ...toEntry(phone, payload, iosBundleId),
    }));
    const { counts, logs } = await post(url, entries);
    const errors = new Map(logs.map((failure) => [failure.notif_id, failure.error]));

    const dead = phones.filter((_, place) => DEAD_TOKEN.test(errors.get(`n${place}`) ?? ""));
    for (const { platform, token } of dead) {
      await deletePushToken(db, token);
      log.debug({ platform }, "Dropped a dead push token");
    }

    // Once one phone has it, another try would show it there twice.
    if (counts > errors.size) return true;
    if (dead.length === phones.length) return false;
    throw new Error(`The push relay delivered nothing: ${explain([...errors.values()], phones)}`);
  }

  return { register: (token) => savePushToken(db, token), send };
}
