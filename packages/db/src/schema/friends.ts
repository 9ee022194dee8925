import {
  bigint,
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";

import { FRIEND_NOTICE_KINDS } from "@skyglint/api/notifications/notifications";

import { instant } from "../sql";
import { userReference } from "./account";

/** An inbox entry about another player. It outlives what it tells of, so that a repeat makes no new one. */
export const friendNotices = pgTable(
  "friend_notices",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference(),
    fromId: userReference(),
    kind: text({ enum: FRIEND_NOTICE_KINDS }).notNull(),
    /** In UTC. */
    day: date().notNull(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex("friend_notices_daily").on(table.userId, table.fromId, table.kind, table.day),
    index("friend_notices_from").on(table.fromId),
  ],
);

/** A request and what came of it. Two friends have one accepted row, whoever asked. */
export const friendships = pgTable(
  "friendships",
  {
    fromId: userReference(),
    toId: userReference(),
    state: text({ enum: ["pending", "accepted", "declined"] }).notNull(),
    requestedAt: instant().notNull(),
    /** A declined request outlives its cancelling, or its sender could ask again at once. */
    cancelled: boolean().notNull().default(false),
    /** That of the request, and then that of its acceptance. */
    noticeId: bigint({ mode: "number" }).references(() => friendNotices.id, {
      onDelete: "set null",
    }),
  },
  (table) => [
    primaryKey({ columns: [table.fromId, table.toId] }),
    index("friendships_to").on(table.toId),
    index("friendships_notice").on(table.noticeId),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    userId: userReference(),
    blockedId: userReference(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index("blocks_blocked").on(table.blockedId),
  ],
);
