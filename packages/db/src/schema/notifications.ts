import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { PUSH_PLATFORMS } from "@skyglint/api/notifications/notifications";
import { ALERT_KINDS } from "@skyglint/api/notifications/subscriptions";

import { instant } from "../sql";
import { sessions, userReference } from "./account";
import { objects } from "./catalog";

/** What players have chosen. A topic with no row has its default. */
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
    index("subscriptions_topic")
      .on(table.noradId, table.kind)
      .where(sql`${table.enabled} and not ${table.favouritesOnly}`),
    index("subscriptions_muted")
      .on(table.userId)
      .where(sql`not ${table.enabled}`),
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

/** One stage of one event, with one text for all its recipients. */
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
    /** The objects whose followers are notified. */
    noradIds: integer().array().notNull(),
    /** The event's time, from which a change is measured. */
    eventAt: instant().notNull(),
    /** Only for a close approach that is still predicted. */
    missKm: doublePrecision(),
    usefulUntil: instant().notNull(),
    /** False once the event is called off, or a later stage has replaced this one. */
    active: boolean("standing").notNull(),
    /** Whether it has reached the inbox of everyone who wanted it at the time. */
    delivered: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("notices_stage").on(table.kind, table.event, table.stage),
    index("notices_standing")
      .on(table.kind, table.usefulUntil)
      .where(sql`${table.active}`),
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
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.userId] }),
    index("notifications_inbox").on(table.userId, table.createdAt),
  ],
);

/** A queue of players whose choices have changed, and who may lack notices already delivered. */
export const inboxBackfills = pgTable("inbox_backfills", {
  id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
  userId: userReference(),
});

/** The push queue. A sent push stays for a day, to count towards the limits. */
export const pushes = pgTable(
  "pushes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    noticeId: bigint({ mode: "number" }).notNull(),
    /** Those of the notice's objects that the player follows. */
    followedIds: integer().array().notNull(),
    /** The queue's order: the notice's `usefulUntil`, copied for the index. */
    deadline: instant().notNull(),
    /** The earliest time for its next try. */
    dueAt: instant().notNull(),
    failures: integer().notNull().default(0),
    sentAt: instant(),
  },
  (table) => [
    foreignKey({
      name: "pushes_notification",
      columns: [table.noticeId, table.userId],
      foreignColumns: [notifications.noticeId, notifications.userId],
    }).onDelete("cascade"),
    index("pushes_user").on(table.userId, table.noticeId),
    index("pushes_queue")
      .on(table.deadline, table.id)
      .where(sql`${table.sentAt} is null`),
  ],
);
