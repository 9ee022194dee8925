import DataLoader from "dataloader";
import { differenceInSeconds, getUnixTime } from "date-fns";
import { uniq } from "es-toolkit";
import type { Logger } from "pino";
import { z } from "zod";

import type { DeviceToken } from "@skyglint/api/notifications/notifications";
import { SECOND_MS } from "@skyglint/astro/time";
import type {
  PushGateway,
  PushOptions,
  PushPayload,
} from "@skyglint/core/notifications/push-gateway";
import type { Database } from "@skyglint/db/client";
import {
  deletePushTokens,
  savePushToken,
  selectPushTokens,
} from "@skyglint/db/queries/notifications/push-tokens";
import { withAbortTimeout } from "@skyglint/feeds/download";

const TIMEOUT_MS = 30 * SECOND_MS;

/** gorush refuses a longer list. */
const MAX_ENTRIES_PER_REQUEST = 100;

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

/** One push to one phone. */
type Message = DeviceToken & PushPayload & PushOptions;

/** Why a message did not go through, or null if it did. */
type Failure = string | null;

/** expo-notifications finds the app's data only under `body`: an object on iOS, JSON on Android. */
function toEntry(
  { platform, token, title, body, url, expiresAt, now }: Message,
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
      expiration: getUnixTime(expiresAt),
      data: { body: { url } },
    };
  }
  // A `topic` here would be a broadcast.
  return {
    ...message,
    platform: 2,
    android: {
      priority: "high",
      ttl: `${differenceInSeconds(expiresAt, now)}s`,
      notification: { channel_id: ANDROID_CHANNEL },
    },
    data: { body: JSON.stringify({ url }) },
  };
}

function post(
  relayUrl: string,
  notifications: object[],
  signals: AbortSignal[],
): Promise<RelayReply> {
  const limits = { peer: "The push relay", timeoutMs: TIMEOUT_MS, signals };
  return withAbortTimeout(limits, async (signal) => {
    const response = await fetch(`${relayUrl}/api/push`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ notifications }),
      signal,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`The push relay answered with status ${response.status}`);
    return RelayReply.parse(JSON.parse(text));
  });
}

function isDeadToken(failure: Failure): boolean {
  return failure !== null && DEAD_TOKEN.test(failure);
}

/** Pushes through a relay that speaks gorush's format. */
export function createRelayGateway(
  db: Database,
  log: Logger,
  { url, iosBundleId }: RelaySettings,
): PushGateway {
  const register: PushGateway["register"] = (token) => savePushToken(db, token);
  if (!url) return { register, send: async () => false };

  const relay = async (messages: readonly Message[]): Promise<Failure[]> => {
    // The reply masks tokens, so each has an entry of its own and is known by its index.
    const entries = messages.map((message, index) => ({
      notif_id: `n${index}`,
      ...toEntry(message, iosBundleId),
    }));
    const { counts, logs } = await post(url, entries, uniq(messages.map(({ signal }) => signal)));
    if (counts === 0) return messages.map(() => "the phone's platform is not enabled");

    const errors = new Map(logs.map((entry) => [entry.notif_id, entry.error]));
    const failures = entries.map((entry) => errors.get(entry.notif_id) ?? null);
    const deadTokens = messages.flatMap(({ token }, index) =>
      isDeadToken(failures[index]!) ? token : [],
    );
    if (deadTokens.length > 0) {
      // Failing here would send the whole request again. The relay will report them next time too.
      await deletePushTokens(db, deadTokens).catch((err) =>
        log.warn({ err }, "Dead push tokens not dropped"),
      );
    }
    return failures;
  };

  const phonesByUser = new DataLoader((ids: readonly string[]) => selectPushTokens(db, ids), {
    cache: false,
  });
  // Only its count shows that gorush dropped a disabled platform, so no request mixes the two.
  const batching = { cache: false, maxBatchSize: MAX_ENTRIES_PER_REQUEST };
  const senders = {
    ios: new DataLoader(relay, batching),
    android: new DataLoader(relay, batching),
  };

  async function send(
    userId: string,
    payload: PushPayload,
    options: PushOptions,
  ): Promise<boolean> {
    const phones = await phonesByUser.load(userId);
    const results = await Promise.allSettled(
      phones.map(async (phone) => {
        const failure = await senders[phone.platform].load({ ...phone, ...payload, ...options });
        if (failure === null) return true;
        if (isDeadToken(failure)) return false;
        // A network error quotes Apple's address, which ends in the token.
        throw new Error(`The push relay reported: ${failure.replaceAll(phone.token, "…")}`);
      }),
    );
    // Once one phone has it, another try would show it there twice.
    if (results.some((result) => result.status === "fulfilled" && result.value)) return true;
    const failed = results.find((result) => result.status === "rejected");
    if (failed) throw failed.reason;
    return false;
  }

  return { register, send };
}
