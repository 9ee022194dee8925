import { withTimeout } from "es-toolkit";
import * as Expo from "expo-notifications";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { SECOND_MS } from "@skyglint/astro/time";

import type { CrashReporter } from "./crash-reporter";
import { adaptPermission, type Permission } from "./permission";
import type { Storage } from "./storage";
import { createStoredState } from "./stored-state";

/** The server names this channel in its pushes. */
const EVENTS_CHANNEL = "events";
const REMINDERS_CHANNEL = "reminders";
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_REMEMBERED_TAPS = 100;

export interface PushToken {
  platform: "ios" | "android";
  token: string;
}

export interface LocalNotification {
  id: string;
  title: string;
  /** Android may deliver it late, so name the time of day, never "in 5 minutes". */
  body: string;
  /** The route that a tap opens. */
  url: string;
  atMs: number;
  /** Any other is time-sensitive, and so gets through a Focus on iOS. */
  canWait?: boolean;
}

export interface Notifications {
  permission: Permission;
  /** Gives null when offline, and in a build that is not set up for pushes. */
  getPushToken(): Promise<PushToken | null>;
  onPushToken(listener: (token: PushToken) => void): () => void;
  /** Replaces any with the same id. iOS keeps 64 and silently drops the rest. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports each tap once, starting with the one that opened the app. The URL is unchecked. */
  onTap(listener: (url: string) => void): () => void;
}

async function createChannels(): Promise<void> {
  const importance = Expo.AndroidImportance.HIGH;
  await Expo.setNotificationChannelAsync(EVENTS_CHANNEL, { name: "Space events", importance });
  await Expo.setNotificationChannelAsync(REMINDERS_CHANNEL, {
    name: "Sightings and reminders",
    importance,
  });
}

function toPushToken({ type, data }: Expo.DevicePushToken): PushToken {
  return { platform: type === "ios" ? "ios" : "android", token: data };
}

function awaitPushToken(): Promise<PushToken | null> {
  return withTimeout(Expo.getDevicePushTokenAsync, TOKEN_TIMEOUT_MS).then(toPushToken, () => null);
}

async function schedule({ id, title, body, url, atMs, canWait }: LocalNotification): Promise<void> {
  const interruptionLevel = canWait ? "active" : "timeSensitive";
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: true, interruptionLevel },
    trigger: {
      type: Expo.SchedulableTriggerInputTypes.DATE,
      date: atMs,
      channelId: REMINDERS_CHANNEL,
    },
  });
}

/**
 * The tap that opened the app can arrive both ways. Android also reports it again whenever it
 * restores the app from Recents, so the taps already handled are kept in storage.
 */
function onTap(handled: StoreApi<{ taps: string[] }>, listener: (url: string) => void): () => void {
  function report(response: Expo.NotificationResponse | null): void {
    if (!response) return;
    const { request, date } = response.notification;
    Expo.clearLastNotificationResponse();
    const tap = `${request.identifier} ${date}`;
    const { taps } = handled.getState();
    if (taps.includes(tap)) return;
    handled.setState({ taps: [...taps, tap].slice(-MAX_REMEMBERED_TAPS) });
    const url = request.content.data?.url;
    if (typeof url === "string") listener(url);
  }

  const subscription = Expo.addNotificationResponseReceivedListener(report);
  report(Expo.getLastNotificationResponse());
  return () => subscription.remove();
}

export function startNotifications(storage: Storage, crashReporter: CrashReporter): Notifications {
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android neither prompts nor issues a token until a channel exists.
  const channels = createChannels();
  const handledTaps = createStoredState(
    { storage, crashReporter },
    {
      key: "notification-taps",
      schema: z.object({ taps: z.array(z.string()) }),
      initial: { taps: [] },
    },
  );

  return {
    permission: adaptPermission(Expo.getPermissionsAsync, () =>
      channels.then(() => Expo.requestPermissionsAsync()),
    ),
    getPushToken: () => channels.then(awaitPushToken),
    onPushToken(listener) {
      const subscription = Expo.addPushTokenListener((token) => listener(toPushToken(token)));
      return () => subscription.remove();
    },
    schedule: (notification) => channels.then(() => schedule(notification)),
    cancel: Expo.cancelScheduledNotificationAsync,
    async listScheduledIds() {
      const requests = await Expo.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    onTap: (listener) => onTap(handledTaps, listener),
  };
}
