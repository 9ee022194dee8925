import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { PUSH_PLATFORMS } from "@skyglint/api/notifications";
import { ALERT_KINDS } from "@skyglint/api/subscriptions";

import { instant } from "../columns";
import { objects } from "./catalog";
import { sessions, userReference } from "./users";

/** What players have chosen. A topic with no row stands at its default. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    /** Keeps a player's objects in the order in which they were chosen. */
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference(),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    noradId: integer().references(() => objects.noradId),
    favouritesOnly: boolean().notNull(),
    enabled: boolean().notNull(),
  },
  (table) => [
    index("subscriptions_user").on(table.userId),
    index("subscriptions_topic").on(table.noradId, table.kind),
  ],
);

/** One phone's address. It belongs to the session on that phone, and ends with it. */
export const pushTokens = pgTable("push_tokens", {
  token: text().primaryKey(),
  platform: text({ enum: PUSH_PLATFORMS }).notNull(),
  sessionId: uuid()
    .notNull()
    .unique("push_tokens_session")
    .references(() => sessions.id, { onDelete: "cascade" }),
});

/** One stage of one event, worded once for all who are told of it. */
export const notices = pgTable(
  "notices",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    /** The event's id among those of its kind. */
    event: text().notNull(),
    stage: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    url: text().notNull(),
    /** The objects whose followers are told. */
    noradIds: integer().array().notNull(),
    usefulUntil: instant().notNull(),
    /** False once the event is over or called off, or a later stage has replaced this one. */
    standing: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("notices_stage").on(table.kind, table.event, table.stage),
    index("notices_standing").on(table.kind, table.standing),
  ],
);

/** A notice in one player's inbox. */
export const notifications = pgTable(
  "notifications",
  {
    userId: userReference(),
    noticeId: bigint({ mode: "number" })
      .notNull()
      .references(() => notices.id, { onDelete: "cascade" }),
    /** About a favourite, or an object that the player subscribed to. */
    followed: boolean().notNull(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
    /** A push waits until the daily cap has either queued or skipped it. A failed one waits again. */
    push: text({ enum: ["waiting", "queued", "sent", "skipped"] })
      .notNull()
      .default("waiting"),
    /** When the push was sent, or else the earliest time for its next try. */
    pushAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.userId] }),
    index("notifications_inbox").on(table.userId, table.createdAt),
    index("notifications_sent")
      .on(table.userId, table.pushAt)
      .where(sql`${table.push} = 'sent'`),
    index("notifications_unsent")
      .on(table.push, table.followed, table.noticeId)
      .where(sql`${table.push} in ('waiting', 'queued')`),
  ],
);
