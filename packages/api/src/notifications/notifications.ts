import { z } from "zod";

import { Instant, NextOffset, typedText } from "../fields";
import { AlertKind } from "./subscriptions";

export const MAX_PUSHES_PER_DAY = 5;

export const PUSH_PLATFORMS = ["ios", "android"] as const;

export const DeviceToken = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  token: z.string().regex(/^[!-~]{1,1024}$/, "This is not a token from Apple or Firebase."),
});
export type DeviceToken = z.infer<typeof DeviceToken>;

export const Notification = z
  .object({
    id: z.int(),
    kind: AlertKind,
    title: z.string(),
    body: z.string(),
    url: z.string().describe("The app's route for the event."),
    createdAt: Instant,
    read: z.boolean(),
  })
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof Notification>;

export const Inbox = z
  .object({
    notifications: z.array(Notification).describe("Latest first."),
    unread: z.int().describe("In the whole inbox."),
    nextOffset: NextOffset,
  })
  .meta({ id: "Inbox" });
export type Inbox = z.infer<typeof Inbox>;

export const ReadMark = z.object({
  url: typedText(200).min(1).optional().describe("Marks only the notifications about this event."),
});
export type ReadMark = z.infer<typeof ReadMark>;
