import { z } from "zod";

import { Instant, NextOffset, PageQuery, typedText } from "../fields";
import { ALERT_KINDS } from "./subscriptions";

export const MAX_PUSHES_PER_DAY = 5;

export const PUSH_PLATFORMS = ["ios", "android"] as const;

export const DeviceToken = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  token: z.string().regex(/^[!-~]{1,1024}$/, "This is not a token from Apple or Firebase."),
});
export type DeviceToken = z.infer<typeof DeviceToken>;

export const FRIEND_NOTICE_KINDS = ["friend_request", "request_accepted", "cheer"] as const;
export type FriendNoticeKind = (typeof FRIEND_NOTICE_KINDS)[number];

export const Notification = z
  .object({
    id: z.int().describe("No two of one kind have the same."),
    kind: z.enum([...ALERT_KINDS, ...FRIEND_NOTICE_KINDS]),
    title: z.string(),
    body: z.string(),
    url: z.string().describe("The app's route for the event."),
    createdAt: Instant,
    read: z.boolean(),
  })
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof Notification>;

export const InboxQuery = PageQuery.extend({
  // They have to be asked for, since the app of 0.1.0 fails on a kind that it does not know.
  friends: z.stringbool().optional().describe("Includes friend requests, acceptances and cheers."),
});
export type InboxQuery = z.infer<typeof InboxQuery>;

export const Inbox = z
  .object({
    notifications: z.array(Notification).describe("Latest first."),
    unread: z.int().describe("In the whole inbox."),
    unreadFromFriends: z.int().describe("How many of those are requests, acceptances or cheers."),
    nextOffset: NextOffset,
  })
  .meta({ id: "Inbox" });
export type Inbox = z.infer<typeof Inbox>;

export const ReadMark = z.object({
  url: typedText(200).min(1).optional().describe("Marks only the notifications about this event."),
});
export type ReadMark = z.infer<typeof ReadMark>;
